import sumBy from 'lodash-es/sumBy';
import type { DayKey } from '../../../utils/dates/days';
import { untrackedOf } from '../../costing/profit';
import type { Ledger } from '../../model/ledger';
import { daysIn, transactionsOf } from '../../model/lookup';
import type { Deal } from '../../model/records';

export interface UntrackedDeal {
  deal: Deal;
  cents: number;
}

/** The deals behind a range's "Spent on untracked stock", newest first. */
export function untrackedIn(ledger: Ledger, from: DayKey, to: DayKey) {
  const deals = daysIn(ledger, from, to)
    .flatMap(transactionsOf)
    .flatMap((deal): UntrackedDeal[] =>
      deal.kind === 'sale' ? [] : [{ deal, cents: untrackedOf(ledger, deal) }],
    )
    .filter(({ cents }) => cents > 0)
    .reverse();
  return { deals, cents: sumBy(deals, ({ cents }) => cents) };
}
