import sumBy from 'lodash-es/sumBy';
import { allocate } from '../../utils/money';
import type { Ledger } from '../model/ledger';
import type { Line, Transaction } from '../model/records';
import { itemIdsOf } from '../model/itemEvents';

/** What a record took from stock. An imported order with no lines takes its items whole. */
export function linesOf(ledger: Ledger, record: Transaction): Line[] {
  if (record.lines) return record.lines;
  if (record.kind !== 'sale' || record.inventoryItemIds.length === 0) return [];
  const linked = itemIdsOf(record).map(id => ({ id, ...ledger.items.get(id) }));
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

export function costOfLines(lines: readonly Line[]): number {
  return sumBy(lines, line => line.costCents);
}

/** The cost that a line of a card added by hand was saved with. */
export const savedCostOf = (line: Line) => line.savedCents ?? line.costCents;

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
