import sumBy from 'lodash-es/sumBy';
import { costedLines, takesItemsWhole } from '../costing/lineCosts';
import type { Ledger } from '../model/ledger';
import { idOfLinked, stickerOf } from '../model/lines';
import { estimateIdOf, findTransaction } from '../model/lookup';
import { isLive, type Order, type StoredRecord, type TransactionRef } from '../model/records';
import { stamp, type Moment } from '../model/stamps';

/** What an estimate at this rate says of a sale. */
function termsFor(ledger: Ledger, sale: Order, rate: number) {
  const stickers = (sale.lines ?? []).flatMap(line => {
    const valueCents = line.valueCents === undefined && stickerOf(ledger, line);
    return valueCents ? { lineId: idOfLinked(line), valueCents } : [];
  });
  return { rate, stickers: stickers.length > 0 ? stickers : undefined };
}

/** The cost that a rate gives a sale's cards of unknown cost. Null where it can give them none. */
export function costAtRate(ledger: Ledger, sale: Order, rate: number): number | null {
  if (sale.estimate || takesItemsWhole(sale)) return null;
  const lines = costedLines({ ...sale, estimate: termsFor(ledger, sale, rate) });
  const estimated = lines.filter(line => line.source === 'estimated');
  return estimated.length > 0 ? sumBy(estimated, 'costCents') : null;
}

/** Whether a percentage can give a sale a cost. Most that need one are a single unlisted line. */
export const canBeEstimated = (ledger: Ledger, sale: Order) =>
  sale.lines || sale.unlisted
    ? costAtRate(ledger, sale, 100) !== null
    : sale.totalCents > 0 && !sale.estimate;

/** Counts a sale's unlisted cards at a percentage of their price. The sale itself is not rewritten. */
export function estimateSale(
  ledger: Ledger,
  ref: TransactionRef,
  rate: number,
  moment: Moment,
): StoredRecord[] {
  const sale = findTransaction(ledger, ref);
  if (sale?.kind !== 'sale' || !isLive(sale) || costAtRate(ledger, sale, rate) === null) return [];
  const { id: orderId, dayKey } = sale;
  const id = estimateIdOf(orderId);
  const stamps = stamp(id, ledger.days.get(dayKey)?.estimates.get(id), moment);
  return [['estimates', { ...stamps, dayKey, orderId, ...termsFor(ledger, sale, rate) }]];
}
