import difference from 'lodash-es/difference';
import groupBy from 'lodash-es/groupBy';
import isEqual from 'lodash-es/isEqual';
import sortBy from 'lodash-es/sortBy';
import { allocate, share } from '../../utils/money';
import { withRecords, type Ledger } from '../model/ledger';
import { findTransaction } from '../model/lookup';
import {
  asStored,
  isLive,
  type Deal,
  type StoredRecord,
  type InventoryItem,
  type Line,
  type Transaction,
} from '../model/records';
import { revised, type Moment } from '../model/stamps';
import { certaintyOf, costToPlace, placedOn } from './profit';
import { settleClaims } from './spread';
import { costOfLines, costOfUnits, linesOf, stockOf, takersOf } from './stock';

/** The record with these lines, and an order's summary of them to match. */
export function withLines<T extends Transaction>(record: T, lines: Line[]): T {
  const linked = { ...record, lines: lines.length > 0 ? lines : undefined };
  if (record.kind !== 'sale') return linked;
  return {
    ...linked,
    inventoryItemIds: lines.map(line => line.itemId),
    costBasisCents: costOfLines(lines) + (record.otherCostCents ?? 0),
  };
}

export function lotFields(lotCents: number, quantity: number) {
  return { lotCents, buyCents: quantity > 0 ? share(lotCents, 1, quantity) : 0 };
}

export const unknownMark = (unknown: boolean | undefined) => (unknown ? { costUnknown: true } : {});

/** One atomic change that follows a corrected cost into the items, sales and trades it reached. */
export class Correction {
  private ledger: Ledger;
  private readonly moment: Moment;
  private readonly changed = new Map<string, StoredRecord>();
  /** Deals being corrected now. Merged edits could make two trades feed each other. */
  private readonly path = new Set<string>();

  constructor(ledger: Ledger, moment: Moment) {
    this.ledger = ledger;
    this.moment = moment;
  }

  get entries(): StoredRecord[] {
    return [...this.changed.values()];
  }

  put(entry: StoredRecord): void {
    this.changed.set(entry[1].id, entry);
    this.ledger = withRecords(this.ledger, [entry]);
  }

  /** Stores a sale or deal. A deal whose cost has changed spreads it again. */
  putTransaction(record: Transaction): void {
    const before = findTransaction(this.ledger, record);
    this.put(asStored(record));
    if (record.kind === 'sale' || !before || before.kind === 'sale') return;
    const same =
      costToPlace(before) === costToPlace(record) && certaintyOf(before) === certaintyOf(record);
    if (same || this.path.has(record.id)) return;
    this.path.add(record.id);
    this.respread(record);
    this.path.delete(record.id);
  }

  /** Stores an item and gives the units already taken its cost. */
  putItemAndRecost(item: InventoryItem): void {
    this.put(['inventory', item]);
    const stock = { left: item.quantity, takenCents: 0 };
    for (const taker of takersOf(this.ledger, item.id)) {
      const record = findTransaction(this.ledger, taker) ?? taker;
      const before = linesOf(this.ledger, record);
      const lines = before.map(line => {
        if (line.itemId !== item.id) return line;
        const next = { ...line, costCents: costOfUnits(item, line.units, stock) };
        delete next.costUnknown;
        stock.left -= line.units;
        stock.takenCents += next.costCents;
        return { ...next, ...unknownMark(item.costUnknown) };
      });
      if (isEqual(lines, before)) continue;
      this.putTransaction(revised(withLines(record, lines), {}, this.moment));
    }
  }

  private respread(deal: Deal): void {
    const all = sortBy(this.ledger.dealItems.get(deal.id) ?? [], ['createdAt', 'id']);
    const batches = Object.values(groupBy(all, item => item.batchId));
    const live = batches.filter(batch => batch.some(isLive));
    // Clearing out a deal's items does not cut their sales off from its cost.
    const current = live.length > 0 ? live : batches.slice(-1);
    const replaced = difference(batches, current).flat();
    const restCents = costToPlace(deal) - placedOn(this.ledger, replaced);
    if (restCents < 0) this.shrinkSold(replaced, costToPlace(deal));
    const unknown = certaintyOf(deal) !== 'known';
    for (const batch of current) {
      const lots = settleClaims(
        Math.max(0, restCents),
        batch.map(({ lotWeight, lotCents = 0 }) =>
          lotWeight === undefined ? { fixedCents: lotCents } : { weight: lotWeight },
        ),
      );
      batch.forEach((item, index) => {
        const lotCents = lots[index] ?? 0;
        // A cost that the seller typed stays known.
        const costUnknown = unknown && (item.lotWeight !== undefined || item.costUnknown);
        if (lotCents === item.lotCents && !costUnknown === !item.costUnknown) return;
        this.recostLot(item, lotCents, { costUnknown: costUnknown || undefined });
      });
    }
  }

  /** Fits the units that deleted items sold into a deal that now cost less than they did. */
  private shrinkSold(deleted: InventoryItem[], totalCents: number): void {
    const stocks = deleted.map(item => stockOf(this.ledger, item));
    const lots = allocate(
      totalCents,
      stocks.map(stock => stock.takenCents),
    );
    stocks.forEach(({ item, taken }, index) =>
      this.recostLot({ ...item, quantity: taken }, lots[index] ?? 0),
    );
  }

  private recostLot(item: InventoryItem, lotCents: number, more?: Partial<InventoryItem>): void {
    const fields = { ...lotFields(lotCents, item.quantity), ...more };
    this.putItemAndRecost({ ...revised(item, fields, this.moment), deletedAt: item.deletedAt });
  }
}
