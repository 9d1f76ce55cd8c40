import groupBy from 'lodash-es/groupBy';
import sumBy from 'lodash-es/sumBy';
import { lists } from './lists';
import {
  isLive,
  mainMethods,
  methodOf,
  type InventoryItem,
  type Line,
  type Method,
  type Order,
  type StoredRecord,
} from './records';

/** The newest format that this version reads. */
export const NEWEST_FORMAT = 2;

const isMain = (method: Method) => (mainMethods as readonly Method[]).includes(method);

/** The oldest format that can say all that a record says. */
function formatOf([list, record]: StoredRecord): number {
  if (list === 'orders' || list === 'deals') {
    const recosted = record.lines?.some(line => line.savedCents !== undefined);
    return record.payments || recosted || !isMain(methodOf(record)) ? 2 : 1;
  }
  if (list === 'inventory') return record.fixedCents !== undefined && isLive(record) ? 2 : 1;
  if (list === 'dailyCosts') return record.fromBox ? 2 : 1;
  return lists[list].format;
}

export function formatOfAll(records: readonly StoredRecord[]): number {
  return records.reduce((format, stored) => Math.max(format, formatOf(stored)), 1);
}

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
