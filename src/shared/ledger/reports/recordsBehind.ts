import { movementOf, type Figures } from '../costing/bookEntries';
import type { Ledger } from '../model/ledger';
import { isDated, type DatedRecord } from '../model/lists';
import { inOrderMade, recordsOn } from '../model/lookup';
import { daysOf, type Period } from './periods';

/** A record, and what it adds to one figure. */
export interface Contribution {
  stored: DatedRecord;
  cents: number;
}

/** The records behind a figure, newest first, in whole days until there are `enough`. */
export function recordsBehind(
  ledger: Ledger,
  period: Period,
  figure: keyof Figures,
  enough: number,
) {
  const days = daysOf(ledger, period);
  const rows: Contribution[] = [];
  for (let day = days.pop(); day; day = rows.length < enough ? days.pop() : undefined) {
    for (const stored of inOrderMade(recordsOn(day)).reverse()) {
      const cents = movementOf(stored)?.figures[figure];
      if (cents && isDated(stored)) rows.push({ stored, cents });
    }
  }
  return { rows, more: days.length > 0 };
}
