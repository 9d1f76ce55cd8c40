import maxBy from 'lodash-es/maxBy';
import type { DayKey } from '../../utils/days';
import { derivedId } from '../../utils/derivedId';
import type { Day, Ledger } from '../model/ledger';
import { isLive, type CashCount, type StoredRecord } from '../model/records';
import { stamp, type Moment } from '../model/stamps';

export type BoxField = 'floatCents' | 'countedCents';

function holdersOf(day: Day | undefined, field: BoxField): CashCount[] {
  return [...(day?.cashCounts.values() ?? [])].filter(each => isLive(each) && each[field] !== null);
}

/** A day's float or count as it was last typed, on any device. */
export function typedInBox(day: Day | undefined, field: BoxField): number | null {
  return maxBy(holdersOf(day, field), each => each.updatedAt + each.id)?.[field] ?? null;
}

export interface BoxInput {
  dayKey: DayKey;
  field: BoxField;
  /** Null clears it. */
  cents: number | null;
}

/**
 * A day's float and its count are a record each, with the same id on every device. So one phone
 * can take the float and another the count, and a merge keeps both.
 */
export function saveBoxField(ledger: Ledger, input: BoxInput, moment: Moment): StoredRecord[] {
  const { dayKey, field, cents } = input;
  const day = ledger.days.get(dayKey);
  if (typedInBox(day, field) === cents) return [];
  const holders = holdersOf(day, field);
  const ids = holders.length > 0 ? holders.map(each => each.id) : [derivedId(field, dayKey)];
  return ids.map(id => {
    const previous = day?.cashCounts.get(id);
    const kept = previous && isLive(previous) ? previous : { floatCents: null, countedCents: null };
    return ['cashCounts', { ...kept, ...stamp(id, previous, moment), dayKey, [field]: cents }];
  });
}
