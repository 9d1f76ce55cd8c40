import { dayKeyAt } from '../../utils/days';
import { share } from '../../utils/money';
import { Refusal } from '../../utils/refusal';
import { Correction, unknownMark, withLines } from '../costing/recost';
import { costOfUnits, linesOf, stockOf } from '../costing/stock';
import type { Ledger } from '../model/ledger';
import { findTransaction } from '../model/lookup';
import {
  asStored,
  isLive,
  type StoredRecord,
  type Kind,
  type Line,
  type Method,
  type Transaction,
  type TransactionRef,
} from '../model/records';
import { stamp, tombstone, type Moment } from '../model/stamps';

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
  cardNames: string[];
  /** The stock that a sale sold or a trade gave away. */
  links: Link[];
  otherCostCents?: number;
  notes: string;
  addedLater?: boolean;
}

function cameFrom(
  ledger: Ledger,
  itemId: string,
  dealId: string,
  seen = new Set<string>(),
): boolean {
  const source = ledger.items.get(itemId)?.dealId;
  if (source === undefined || seen.has(source)) return false;
  seen.add(source);
  const given = ledger.deals.get(source)?.lines ?? [];
  return source === dealId || given.some(line => cameFrom(ledger, line.itemId, dealId, seen));
}

function heldLine(ledger: Ledger, ref: TransactionRef, itemId: string): Line | undefined {
  const record = findTransaction(ledger, ref);
  if (!record || !isLive(record)) return undefined;
  return linesOf(ledger, record).find(line => line.itemId === itemId);
}

/** The most units of an item that this record may link: those left, and those it already holds. */
export function linkableUnits(ledger: Ledger, ref: TransactionRef, itemId: string): number {
  const item = ledger.items.get(itemId);
  const held = heldLine(ledger, ref, itemId)?.units ?? 0;
  if (!item || cameFrom(ledger, itemId, ref.id)) return held;
  return held + stockOf(ledger, item).left;
}

/** A line that is not changed keeps the cost that it was saved with. */
function lineFor(ledger: Ledger, ref: TransactionRef, { itemId, units }: Link): Line {
  const held = heldLine(ledger, ref, itemId);
  if (held?.units === units) return held;
  const item = ledger.items.get(itemId);
  const most = linkableUnits(ledger, ref, itemId);
  if (held && units < held.units) {
    return { ...held, units, costCents: share(held.costCents, units, held.units) };
  }
  if (!item || units > most) {
    const name = item?.name ?? held?.name ?? 'that card';
    throw new Refusal(
      most > 0 ? `Only ${most} of ${name} left in stock` : `No ${name} left in stock`,
    );
  }
  const added = costOfUnits(item, units - (held?.units ?? 0), stockOf(ledger, item));
  return {
    itemId,
    name: item.name,
    units,
    costCents: (held?.costCents ?? 0) + added,
    ...unknownMark(item.costUnknown || held?.costUnknown),
  };
}

/** One link per item, so that each is checked against the stock once. */
function merged(links: readonly Link[]): Link[] {
  const totals = new Map<string, number>();
  for (const { itemId, units } of links) totals.set(itemId, (totals.get(itemId) ?? 0) + units);
  return [...totals].flatMap(([itemId, units]) => (units > 0 ? [{ itemId, units }] : []));
}

/** The record that saving this input would store. */
export function buildTransaction(
  ledger: Ledger,
  input: TransactionInput,
  moment: Moment,
): Transaction {
  const { id, kind, dayKey, amountCents, method, cardCount, cardNames, notes } = input;
  const previous = findTransaction(ledger, input);
  if (!previous && input.addedLater && dayKey > dayKeyAt(moment.now)) {
    throw new Refusal('A future day cannot take a record');
  }
  const gives = kind !== 'buyin';
  const common = {
    ...previous,
    ...stamp(id, previous, moment),
    dayKey,
    method,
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
  const lines = gives ? merged(input.links).map(link => lineFor(ledger, input, link)) : [];
  return withLines(record, lines);
}

/** A new or edited record, then whatever its corrected cost changes. */
export function saveTransaction(
  ledger: Ledger,
  input: TransactionInput,
  moment: Moment,
): StoredRecord[] {
  const record = buildTransaction(ledger, input, moment);
  if (!ledger.dealItems.get(record.id)) return [asStored(record)];
  const correction = new Correction(ledger, moment);
  correction.putTransaction(record);
  return correction.entries;
}

/** Stock follows from the tombstone: linked units return, and a deal's unsold items leave. */
export function deleteTransaction(
  ledger: Ledger,
  ref: TransactionRef,
  moment: Moment,
): StoredRecord[] {
  const record = findTransaction(ledger, ref);
  return record && isLive(record) ? [asStored(tombstone(record, moment))] : [];
}
