import groupBy from 'lodash-es/groupBy';
import sumBy from 'lodash-es/sumBy';
import type { InventoryItem, Line, Order, StoredRecord } from './records';

function withOneLinePerItem<T extends { lines?: Line[] }>(record: T): T {
  const { lines } = record;
  if (!lines || lines.length < 2) return record;
  const groups = Object.values(groupBy(lines, line => `item ${line.itemId}`));
  if (groups.length === lines.length) return record;
  const joined = groups.map(group => ({
    ...group[0],
    units: sumBy(group, 'units'),
    costCents: sumBy(group, 'costCents'),
  }));
  return { ...record, lines: joined };
}

/** A cost basis that no linked card explains was typed in. */
function withTypedCost(order: Order): Order {
  const { inventoryItemIds, lines, costBasisCents, otherCostCents } = order;
  const explained = inventoryItemIds.length > 0 || !!lines?.length;
  if (explained || costBasisCents === (otherCostCents ?? 0)) return order;
  const typed = costBasisCents || (otherCostCents ?? 0);
  return { ...order, otherCostCents: typed, costBasisCents: typed };
}

function asFirstTyped(exported: InventoryItem): InventoryItem {
  const { firstQuantity, firstBuyCents, dealId, lotCents } = exported;
  const lacksLot = dealId !== undefined && lotCents === undefined;
  if (firstQuantity === undefined && firstBuyCents === undefined && !lacksLot) return exported;
  const quantity = firstQuantity ?? exported.quantity;
  const item = { ...exported, quantity, buyCents: firstBuyCents ?? exported.buyCents };
  delete item.firstQuantity;
  delete item.firstBuyCents;
  return lacksLot ? { ...item, lotCents: item.buyCents * quantity } : item;
}

/** A record of any format, from a file or from storage, in the one form that the rules know. */
export function upgraded(stored: StoredRecord): StoredRecord {
  const [list, record] = stored;
  if (list === 'orders') return [list, withTypedCost(withOneLinePerItem(record))];
  if (list === 'deals') return [list, withOneLinePerItem(record)];
  if (list === 'refunds') return [list, withOneLinePerItem(record)];
  return list === 'inventory' ? [list, asFirstTyped(record)] : stored;
}
