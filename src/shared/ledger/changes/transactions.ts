import maxBy from 'lodash-es/maxBy';
import sumBy from 'lodash-es/sumBy';
import { dayKeyAt } from '../../utils/days';
import { share } from '../../utils/money';
import { Refusal } from '../../utils/refusal';
import { cameFrom } from '../costing/ancestry';
import { costBasisOf, savedCostOf } from '../costing/lineCosts';
import { costedAsLatest, settle } from '../costing/settle';
import { stockOf } from '../costing/stock';
import type { Ledger } from '../model/ledger';
import { linkedLinesOf } from '../model/lines';
import { findTransaction, refundsOf } from '../model/lookup';
import {
  asStored,
  isLive,
  methods,
  type Kind,
  type LinkedLine,
  type Method,
  type Payment,
  type StoredRecord,
  type Transaction,
  type TransactionRef,
} from '../model/records';
import { stamp, type Moment } from '../model/stamps';
import { afterStockChanges } from './stockChanges';

export interface Link {
  itemId: string;
  units: number;
}

/** A sale, buy-in or trade-in as the seller entered it. */
export interface TransactionInput extends TransactionRef {
  kind: Kind;
  cardCount: number;
  /** The total price, the amount paid, or the signed trade difference. */
  amountCents: number;
  method: Method;
  /** The parts of a split payment, which then stand in for `method`. */
  payments?: Payment[];
  cardNames: string[];
  /** The stock that a sale sold or a trade gave away. */
  links: Link[];
  otherCostCents?: number;
  notes: string;
  addedLater?: boolean;
}

function storedLine(ledger: Ledger, ref: TransactionRef, itemId: string): LinkedLine | undefined {
  const record = findTransaction(ledger, ref);
  if (!record || !isLive(record)) return undefined;
  return linkedLinesOf(ledger, record).find(line => line.itemId === itemId);
}

/** The most units of an item that this record may link: those left, and those it already holds. */
export function linkableUnits(ledger: Ledger, ref: TransactionRef, itemId: string): number {
  const item = ledger.items.get(itemId);
  const current = storedLine(ledger, ref, itemId)?.units ?? 0;
  if (!item || cameFrom(ledger, itemId, ref.id)) return current;
  return current + stockOf(ledger, item).left;
}

/** A line is saved at its card's own buy price, and the costing works out the rest. */
function lineFor(ledger: Ledger, ref: TransactionRef, { itemId, units }: Link): LinkedLine {
  const current = storedLine(ledger, ref, itemId);
  if (current?.units === units) return current;
  if (current && units < current.units) {
    const costCents = share(savedCostOf(current), units, current.units);
    return { ...current, units, costCents, savedCents: undefined };
  }
  const item = ledger.items.get(itemId);
  const most = linkableUnits(ledger, ref, itemId);
  if (!item || units > most) {
    const name = item?.name ?? current?.name ?? 'that card';
    throw new Refusal(
      most > 0 ? `Only ${most} of ${name} left in stock` : `No ${name} left in stock`,
    );
  }
  const costCents =
    (current ? savedCostOf(current) : 0) + item.buyCents * (units - (current?.units ?? 0));
  return { itemId, name: current?.name ?? item.name, units, costCents };
}

/** One link per item, so that each is checked against the stock once. */
export function mergedLinks(links: readonly Link[]): Link[] {
  const totals = new Map<string, number>();
  for (const { itemId, units } of links) totals.set(itemId, (totals.get(itemId) ?? 0) + units);
  return [...totals].flatMap(([itemId, units]) => (units > 0 ? [{ itemId, units }] : []));
}

/** One part for each method that was used. A split with one part left is a plain payment. */
function paidBy({ method, payments, amountCents }: TransactionInput) {
  if (!payments) return { method, payments };
  const parts = methods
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

function typedRecord(ledger: Ledger, input: TransactionInput, moment: Moment): Transaction {
  const { id, kind, dayKey, amountCents, cardCount, cardNames, notes } = input;
  const previous = findTransaction(ledger, input);
  if (!previous && input.addedLater && dayKey > dayKeyAt(moment.now)) {
    throw new Refusal('A future day cannot take a record');
  }
  const gives = kind !== 'buyin';
  const lines = gives ? mergedLinks(input.links).map(link => lineFor(ledger, input, link)) : [];
  const common = {
    ...previous,
    ...stamp(id, previous, afterStockChanges(ledger, { lines, dayKey }, moment)),
    ...paidBy(input),
    dayKey,
    cardCount,
    cardNames,
    notes,
    otherCostCents: gives ? input.otherCostCents : undefined,
    addedLater: previous ? previous.addedLater : input.addedLater || undefined,
  };
  const record: Transaction =
    kind === 'sale'
      ? { ...common, kind, totalCents: amountCents, inventoryItemIds: [], costBasisCents: 0 }
      : {
          ...common,
          kind,
          paidCents: kind === 'buyin' ? amountCents : 0,
          tradeDiffCents: kind === 'tradein' ? amountCents : 0,
        };
  const linked = { ...record, lines: lines.length > 0 ? lines : undefined };
  if (linked.kind !== 'sale') return linked;
  const sale = { ...linked, inventoryItemIds: lines.map(line => line.itemId) };
  return { ...sale, costBasisCents: costBasisOf(sale) };
}

/** The record that saving this input would store, with its costs worked out. */
export function buildTransaction(
  ledger: Ledger,
  input: TransactionInput,
  moment: Moment,
): Transaction {
  const record = typedRecord(ledger, input, moment);
  const [lines, current] = [record.lines ?? [], findTransaction(ledger, record)?.lines ?? []];
  if (lines.length === current.length && lines.every(line => current.includes(line))) return record;
  return (
    costedAsLatest(ledger, record) ??
    findTransaction(settle(ledger, [asStored(record)]).ledger, record) ??
    record
  );
}

export function saveTransaction(
  ledger: Ledger,
  input: TransactionInput,
  moment: Moment,
): StoredRecord[] {
  const previous = findTransaction(ledger, input);
  const lowered = previous?.kind === 'sale' && input.amountCents < previous.totalCents;
  if (lowered && input.amountCents < sumBy(refundsOf(ledger, input.id), 'amountCents')) {
    throw new Refusal('More than this has been refunded. Delete the refund first');
  }
  return [asStored(typedRecord(ledger, input, moment))];
}
