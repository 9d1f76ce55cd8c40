import difference from 'lodash-es/difference';
import groupBy from 'lodash-es/groupBy';
import mapValues from 'lodash-es/mapValues';
import sum from 'lodash-es/sum';
import sumBy from 'lodash-es/sumBy';
import { sameJson } from '../../utils/json';
import { share } from '../../utils/money';
import type { Ledger } from '../model/ledger';
import { linesOf, unitsOf } from '../model/lines';
import { estimateOf, findTransaction, refundsOf } from '../model/lookup';
import {
  asStored,
  isLive,
  type Order,
  type Refund,
  type StoredRecord,
  type TransactionRef,
} from '../model/records';
import { cancelledDebts } from './consignment';
import { costBasisOf, costOfLines, isConsignedSale, type CostedLine } from './lineCosts';
import { taxIn, withCharges } from './rates';
import { linkedBack, returnsOf, returnsOfSale } from './returns';
import { updated } from './updated';

// What a sale and its refunds work out from each other. Each function gives only the records that moved.

function liveSale(ledger: Ledger, ref: TransactionRef): Order | undefined {
  const sale = findTransaction(ledger, ref);
  return sale?.kind === 'sale' && isLive(sale) ? sale : undefined;
}

/** A sale's refunds with the linked cards that they bring back, before those are costed. */
export function relinkedRefunds(ledger: Ledger, ref: TransactionRef): Refund[] {
  const refunds = refundsOf(ledger, ref.id);
  const sale = refunds.length > 0 && liveSale(ledger, ref);
  if (!sale) return [];
  const { byRefund } = returnsOf(linesOf(ledger, sale), refunds);
  return refunds.flatMap((refund, at) => {
    const lines = linkedBack(refund.lines, byRefund[at] ?? []);
    return sameJson(lines, refund.lines) ? [] : { ...refund, lines };
  });
}

/** A sale with its tax and fees, what its estimate says, and the cost that follows. */
export function withSaleCosts(ledger: Ledger, sale: Order): Order {
  const record = estimateOf(ledger, sale);
  const estimate = record && { rate: record.rate, stickers: record.stickers };
  const estimated = withCharges(
    ledger,
    sameJson(estimate, sale.estimate) ? sale : { ...sale, estimate },
  );
  return updated(estimated, { costBasisCents: costBasisOf(estimated) });
}

/** Copies that come back take their share of what is left of their line's cost. */
function withReturnedCosts(ledger: Ledger, sale: Order, refunds: Refund[]): Refund[] {
  const { lines, byRefund } = returnsOfSale(ledger, sale, refunds);
  const unlisted = lines.filter(line => line.itemId === undefined && line.units > 0);
  // One Other cost for all of a sale's unlisted cards is one pool.
  const poolOf = (line: CostedLine) => (!sale.unlisted && line.source === 'typed' ? '' : line.id);
  const pools = mapValues(groupBy(unlisted, poolOf), pooled => ({
    units: unitsOf(pooled),
    cents: sumBy(pooled, 'costCents'),
  }));
  const cancelled = isConsignedSale(sale) ? cancelledDebts(lines, refunds, byRefund) : [];
  let refunded = 0;
  return refunds.map((refund, at) => {
    const back = byRefund[at] ?? [];
    const owedCents = sum(cancelled[at]) || undefined;
    // Rounded as a running sum, so that refunds of the whole total return the whole tax.
    const taxCents =
      sale.taxRate &&
      taxIn(refunded + refund.amountCents, sale.taxRate) - taxIn(refunded, sale.taxRate);
    refunded += refund.amountCents;
    let costBasisCents = costOfLines(refund.lines) + (owedCents ?? 0);
    const others = back.filter(({ line }) => line.itemId === undefined);
    for (const [key, some] of Object.entries(groupBy(others, ({ line }) => poolOf(line)))) {
      const pool = pools[key] ?? { units: 1, cents: 0 };
      const cents = share(pool.cents, unitsOf(some), pool.units);
      pool.units -= unitsOf(some);
      pool.cents -= cents;
      costBasisCents += cents;
    }
    const unknownBack = unitsOf(back.filter(({ line }) => line.source === 'unknown')) || undefined;
    return updated(refund, { costBasisCents, owedCents, taxCents, unknownBack, voided: undefined });
  });
}

/** A sale and its refunds, once their linked cards are costed. */
export function recostedSale(ledger: Ledger, ref: TransactionRef): StoredRecord[] {
  const [stored, refunds] = [liveSale(ledger, ref), refundsOf(ledger, ref.id)];
  const sale = stored && withSaleCosts(ledger, stored);
  const costed =
    sale && refunds.length > 0
      ? withReturnedCosts(ledger, sale, refunds)
      : refunds.map(refund =>
          updated(refund, {
            costBasisCents: 0,
            owedCents: undefined,
            taxCents: undefined,
            unknownBack: undefined,
            voided: true,
          }),
        );
  const unknownBack = sumBy(costed, refund => refund.unknownBack ?? 0) || undefined;
  const now = sale && updated(sale, { unknownBack });
  return [...(now && now !== stored ? [now] : []), ...difference(costed, refunds)].map(asStored);
}
