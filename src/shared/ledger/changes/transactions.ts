import maxBy from 'lodash-es/maxBy';
import sumBy from 'lodash-es/sumBy';
import uniq from 'lodash-es/uniq';
import { bounds } from '../../utils/bounds';
import { dayKeyAt } from '../../utils/dates/days';
import { sameJson } from '../../utils/json';
import { Refusal } from '../../utils/refusal';
import { returnsOf } from '../costing/returns';
import { withSaleCosts } from '../costing/saleCosts';
import { costedAsLatest, settle } from '../costing/settle';
import type { Ledger } from '../model/ledger';
import { linesOf, withLines, type Line } from '../model/lines';
import { findTransaction, refundsOf } from '../model/lookup';
import {
  asStored,
  isLive,
  methodOf,
  type Kind,
  type Method,
  type Order,
  type Payment,
  type StoredRecord,
  type Transaction,
  type TransactionRef,
} from '../model/records';
import { stamp, type Moment } from '../model/stamps';
import {
  incomingFields,
  itemIdsFor,
  stockDeal,
  type IncomingLine,
  type Stocking,
} from './dealCards';
import { linkedLinesFor } from './links';
import { afterStockChanges } from './stock/stockChanges';

/** A sale, buy-in or trade-in as the seller entered it. */
export interface TransactionInput extends TransactionRef {
  kind: Kind;
  /** The total price, the amount paid, or the signed trade difference. */
  amountCents: number;
  method: Method;
  /** The parts of a split payment, which then stand in for `method`. */
  payments?: Payment[];
  /** The cards that a sale sold or a trade gave. */
  lines: Line[];
  /** The cards that came in a deal. */
  theirs?: IncomingLine[];
  /** Adds those of them that are not in inventory yet. */
  stocking?: Stocking;
  /** For a sale: the rate of the tax that was added to make `amountCents`. */
  addedRate?: number;
  taxFree?: boolean;
  feeOff?: boolean;
  notes: string;
  addedLater?: boolean;
}

/** One part for each method that was used, in the order given. A split with one part left is a plain payment. */
function paidBy({ method, payments, amountCents }: TransactionInput) {
  if (!payments) return { method, payments };
  const parts = uniq(payments.map(part => part.method))
    .map(each => ({
      method: each,
      cents: sumBy(payments, part => (part.method === each ? part.cents : 0)),
    }))
    .filter(part => part.cents > 0);
  if (sumBy(parts, 'cents') !== Math.abs(amountCents)) {
    throw new Refusal('The parts of the split must add up to the total');
  }
  const largest = maxBy(parts, 'cents')?.method ?? method;
  return { method: largest, payments: parts.length > 1 ? parts : undefined };
}

/** Whether the record that is stored has just these lines. Its count and names then stay as they are. */
function hasLines(ledger: Ledger, record: Transaction, lines: readonly Line[]): boolean {
  const stored = linesOf(ledger, record);
  // A form shows the sticker of a linked line that has no value, which is no change.
  const given = lines.map((line, at) =>
    line.itemId !== undefined && stored[at]?.valueCents === undefined
      ? { ...line, valueCents: undefined }
      : line,
  );
  return isLive(record) && sameJson(given, stored);
}

function typedRecord(ledger: Ledger, input: TransactionInput, moment: Moment): Transaction {
  const { id, kind, dayKey, amountCents, notes } = input;
  const previous = findTransaction(ledger, input);
  if (!previous && input.addedLater && dayKey > dayKeyAt(moment.now)) {
    throw new Refusal('A future day cannot take a record');
  }
  const lines = kind === 'buyin' ? [] : input.lines;
  const same = previous && hasLines(ledger, previous, lines);
  const linked = same ? [] : linkedLinesFor(ledger, input, lines);
  const paid = paidBy(input);
  const common = {
    cardCount: 1,
    cardNames: [],
    ...previous,
    ...stamp(id, previous, afterStockChanges(ledger, { lines: linked, dayKey }, moment)),
    ...paid,
    dayKey,
    notes,
    feeOff: input.feeOff || undefined,
    addedLater: previous ? previous.addedLater : input.addedLater || undefined,
  };
  const record: Transaction =
    kind === 'sale'
      ? {
          inventoryItemIds: [],
          costBasisCents: 0,
          ...common,
          kind,
          totalCents: amountCents,
          addedRate: input.addedRate,
          taxFree: input.taxFree || undefined,
        }
      : {
          ...common,
          ...incomingFields(ledger, input),
          kind,
          // An imported deal may have no method, which is cash.
          method: previous && methodOf(previous) === paid.method ? previous.method : paid.method,
          paidCents: kind === 'buyin' ? amountCents : 0,
          tradeDiffCents: kind === 'tradein' ? amountCents : 0,
        };
  const lined = same
    ? record
    : withLines(
        record,
        linked,
        lines.filter(line => line.itemId === undefined),
      );
  if (lined.cardCount < 1 || lined.cardCount > bounds.maxCards) {
    throw new Refusal('A record holds from 1 to 9,999 cards');
  }
  return lined.kind === 'sale' ? withSaleCosts(ledger, lined) : lined;
}

/** The record that saving this input would store, with its costs worked out. */
export function buildTransaction(
  ledger: Ledger,
  input: TransactionInput,
  moment: Moment,
): Transaction {
  const record = typedRecord(ledger, input, moment);
  if (record.lines === findTransaction(ledger, record)?.lines) return record;
  return (
    costedAsLatest(ledger, record) ??
    findTransaction(settle(ledger, [asStored(record)]).ledger, record) ??
    record
  );
}

/** An edit may not leave a refund with more money or cards than the sale has. */
function refuseUnderRefunds(ledger: Ledger, sale: Order, input: TransactionInput): void {
  const refunds = refundsOf(ledger, sale.id);
  if (input.amountCents < Math.min(sale.totalCents, sumBy(refunds, 'amountCents'))) {
    throw new Refusal('More than this has been refunded. Delete the refund first');
  }
  if (
    returnsOf(input.lines, refunds).unmatched > returnsOf(linesOf(ledger, sale), refunds).unmatched
  ) {
    throw new Refusal(
      'A card that came back in a refund would not be on this sale. Keep it, or delete the refund first',
    );
  }
}

/** A sale or a deal, and the cards that a deal adds to inventory, as one change. */
export function saveTransaction(
  ledger: Ledger,
  input: TransactionInput,
  moment: Moment,
): StoredRecord[] {
  const previous = findTransaction(ledger, input);
  if (previous?.kind === 'sale' && ledger.orderRefunds.get(input.id)?.length) {
    refuseUnderRefunds(ledger, previous, input);
  }
  const saved = [asStored(typedRecord(ledger, input, moment))];
  if (input.kind === 'sale' || !input.stocking) return saved;
  const ids = itemIdsFor(ledger, input);
  return [...saved, ...stockDeal(settle(ledger, saved).ledger, input, ids, moment)];
}
