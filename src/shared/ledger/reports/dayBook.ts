import groupBy from 'lodash-es/groupBy';
import sortBy from 'lodash-es/sortBy';
import { perObject } from '../../utils/memo';
import { movesBooks } from '../costing/bookEntries';
import type { Day } from '../model/ledger';
import { lists } from '../model/lists';
import { recordsOn } from '../model/lookup';
import { kindLabels, kinds, type StoredRecord } from '../model/records';

// A day's book is every record that `movementOf` says moves its figures. The calendar's marks, its
// counts and its list all come from here, so none of them can leave a record out.

/** What has a mark of its own in the month, and a place in a day's filter. */
export const dayKinds = [...kinds, 'refund', 'other'] as const;
export type DayKind = (typeof dayKinds)[number];

export const dayKindLabels: Record<DayKind, { one: string; many: string }> = {
  sale: { one: kindLabels.sale, many: 'Sales' },
  buyin: { one: kindLabels.buyin, many: 'Buy-ins' },
  tradein: { one: kindLabels.tradein, many: 'Trade-ins' },
  refund: { one: 'Refund', many: 'Refunds' },
  other: { one: 'Cost or other', many: 'Costs and other' },
};

export function dayKindOf([list, record]: StoredRecord): DayKind {
  return list === 'orders' || list === 'deals' || list === 'refunds' ? record.kind : 'other';
}

/** What a seller calls a record: "Sale", "Loss", "Daily cost". */
export function nounOf(stored: StoredRecord): string {
  const [list, record] = stored;
  if (list === 'stockChanges') return record.kind === 'lost' ? 'Loss' : 'Stock payment';
  const kind = dayKindOf(stored);
  return kind === 'other' ? lists[list].label : dayKindLabels[kind].one;
}

/** In no order, which is all that a month's marks need. */
const movingOn = perObject((day: Day) => recordsOn(day).filter(movesBooks));

/** Oldest first, in the same order on every device. */
export const bookOf = perObject((day: Day): StoredRecord[] =>
  sortBy(
    movingOn(day),
    ([, record]) => record.createdAt,
    ([, record]) => record.id,
  ),
);

/** In the order of `dayKinds`. */
export const kindsOn = perObject((day: Day): DayKind[] => {
  const present = new Set(movingOn(day).map(dayKindOf));
  return dayKinds.filter(kind => present.has(kind));
});

/** "3 sales", "1 buy-in", "2 losses". */
export const countsOn = perObject((day: Day): string[] => {
  const byNoun = Object.entries(groupBy(movingOn(day), nounOf));
  const place = ([, [first]]: (typeof byNoun)[number]) =>
    first && dayKinds.indexOf(dayKindOf(first));
  return sortBy(byNoun, place, 0).map(([noun, { length: count }]) => {
    const ending = count === 1 ? '' : noun.endsWith('s') ? 'es' : 's';
    return `${count} ${noun.toLowerCase()}${ending}`;
  });
});
