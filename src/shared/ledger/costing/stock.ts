import sumBy from 'lodash-es/sumBy';
import { allocate, share } from '../../utils/money';
import type { Ledger } from '../model/ledger';
import { inTimeOrder } from '../model/lookup';
import { isLive, type InventoryItem, type Line, type Transaction } from '../model/records';

export interface Stock {
  item: InventoryItem;
  left: number;
  /** Units sold beyond the quantity, as when two phones each sell the last copy. */
  oversold: number;
  taken: number;
  takenCents: number;
  /** The cost of the units left. */
  leftCents: number;
  potentialCents: number;
  /** Shown in inventory: not deleted, and not an unsold item of a deleted deal. */
  listed: boolean;
}

/** What a record took from stock. An imported order with no lines takes its items whole. */
export function linesOf(ledger: Ledger, record: Transaction): Line[] {
  if (record.lines) return record.lines;
  if (record.kind !== 'sale' || record.inventoryItemIds.length === 0) return [];
  const linked = [...new Set(record.inventoryItemIds)].map(id => ({ id, ...ledger.items.get(id) }));
  const costs = allocate(
    record.costBasisCents,
    linked.map(item => item.buyCents ?? 0),
  );
  return linked.map((item, index) => ({
    itemId: item.id,
    name: item.name ?? 'Card not on this device',
    units: item.quantity ?? 1,
    costCents: costs[index] ?? 0,
  }));
}

/** An item's stock, worked out from the live lines, leaving out those of the record `exceptId`. */
export function stockOf(ledger: Ledger, item: InventoryItem, exceptId?: string): Stock {
  let taken = 0;
  let takenCents = 0;
  for (const record of ledger.takers.get(item.id) ?? []) {
    if (record.id === exceptId) continue;
    for (const line of linesOf(ledger, record)) {
      if (line.itemId !== item.id) continue;
      taken += line.units;
      takenCents += line.costCents;
    }
  }
  const deal = item.dealId === undefined ? undefined : ledger.deals.get(item.dealId);
  const dealDeleted = deal !== undefined && !isLive(deal);
  const gone = !isLive(item) || dealDeleted || item.status === 'sold';
  const left = gone ? 0 : Math.max(0, item.quantity - taken);
  const leftCents = costOfUnits(item, left, { left, takenCents });
  return {
    item,
    left,
    oversold: Math.max(0, taken - item.quantity),
    taken,
    takenCents,
    leftCents,
    potentialCents: item.sellCents * left - leftCents,
    listed: isLive(item) && (!dealDeleted || taken > 0),
  };
}

/** The cost of the next units. In a lot they take their share of what is left, the last the rest. */
export function costOfUnits(
  item: InventoryItem,
  units: number,
  { left, takenCents }: Pick<Stock, 'left' | 'takenCents'>,
): number {
  if (item.lotCents === undefined) return item.buyCents * units;
  if (units === 0) return 0;
  return share(Math.max(0, item.lotCents - takenCents), units, Math.max(left, units));
}

/** The live sales and trades that took units of an item, oldest first. */
export function takersOf(ledger: Ledger, itemId: string): Transaction[] {
  return inTimeOrder(ledger.takers.get(itemId) ?? []);
}

/** The item with `status` and `soldOrderId` as they follow from its lines, for an export. */
export function withStatus(ledger: Ledger, item: InventoryItem): InventoryItem {
  if (item.status === 'sold') return item;
  const last = takersOf(ledger, item.id).at(-1);
  if (!last || stockOf(ledger, item).left > 0) return item;
  return { ...item, status: 'sold', soldOrderId: last.id };
}

export function costOfLines(lines: readonly Line[]): number {
  return sumBy(lines, line => line.costCents);
}
