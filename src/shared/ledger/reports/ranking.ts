import orderBy from 'lodash-es/orderBy';
import type { DayKey } from '../../utils/days';
import { perObject } from '../../utils/memo';
import { equalPart } from '../../utils/money';
import { foldText } from '../../utils/text';
import { certaintyOf, profitOf } from '../costing/profit';
import type { Day, Ledger } from '../model/ledger';
import { daysIn } from '../model/lookup';
import { isLive } from '../model/records';

export interface CardEarnings {
  key: string;
  /** Empty on the one row that holds the sales with no names. */
  name: string;
  profitCents: number;
  /** Some of its sales have a cost that is wholly or partly unknown. */
  uncertain: boolean;
}

function add(rows: Map<string, CardEarnings>, earnings: CardEarnings): void {
  const row = rows.get(earnings.key);
  if (!row) {
    rows.set(earnings.key, { ...earnings });
    return;
  }
  row.profitCents += earnings.profitCents;
  row.uncertain ||= earnings.uncertain;
  // Of two spellings, the one with capitals reads better.
  if (earnings.name < row.name) row.name = earnings.name;
}

const dayEarnings = perObject((day: Day) => {
  const rows = new Map<string, CardEarnings>();
  for (const order of day.transactions.values()) {
    if (order.kind !== 'sale' || !isLive(order)) continue;
    const names = order.cardNames.length > 0 ? order.cardNames : [''];
    const uncertain = certaintyOf(order) !== 'known';
    names.forEach((name, index) => {
      const profitCents = equalPart(profitOf(order), names.length, index);
      add(rows, { key: foldText(name), name, profitCents, uncertain });
    });
  }
  return [...rows.values()];
});

/** Card names by the profit of their sales, highest first. The rows add up to gross profit. */
export function rankCards(ledger: Ledger, from: DayKey, to: DayKey): CardEarnings[] {
  const rows = new Map<string, CardEarnings>();
  for (const day of daysIn(ledger, from, to)) dayEarnings(day).forEach(row => add(rows, row));
  return orderBy([...rows.values()], ['profitCents', 'key'], ['desc', 'asc']);
}
