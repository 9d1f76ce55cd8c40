import groupBy from 'lodash-es/groupBy';
import omit from 'lodash-es/omit';
import sumBy from 'lodash-es/sumBy';
import { agreesWithLines, unitsOf } from './lines';
import type {
  InventoryItem,
  LinkedLine,
  Order,
  Refund,
  StoredRecord,
  Transaction,
} from './records';

function withOneLinePerItem<T extends { lines?: LinkedLine[] }>(record: T): T {
  const { lines } = record;
  if (!lines || lines.length < 2) return record;
  const groups = Object.values(groupBy(lines, line => `line ${line.id ?? line.itemId}`));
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
  const explained = inventoryItemIds.length > 0 || !!lines?.length || !!order.estimate;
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

/** A price with no stamp, or one that another program has changed, is as new as its card. */
function withPricedAt(given: InventoryItem): InventoryItem {
  const { pricedAt, pricedCents, repricedAt = '', sellCents, updatedAt } = given;
  if (pricedAt !== undefined && pricedCents === undefined) return given;
  const item = { ...given };
  delete item.pricedCents;
  delete item.repricedAt;
  if (pricedAt !== undefined && pricedCents === sellCents) return item;
  delete item.pricedBy;
  item.pricedAt = repricedAt > updatedAt ? repricedAt : updatedAt;
  return item;
}

/** Unlisted lines count only while the spec's fields follow from them: another program edits those alone. */
function withSoundLines<T extends Transaction>(record: T): T {
  return !record.unlisted || agreesWithLines(record) ? record : { ...record, unlisted: undefined };
}

/** Format 2 named a refund's linked cards by their items, and only counted the others. */
function withReturned(refund: Refund): Refund {
  if (refund.returned) return refund;
  const others = refund.cardCount - unitsOf(refund.lines);
  const returned = [
    ...refund.lines.map(({ itemId, units }) => ({ lineId: itemId, units })),
    ...(others > 0 ? [{ units: others }] : []),
  ];
  return { ...omit(refund, 'costUnknown'), returned } as Refund;
}

/** A record of any format, from a file or from storage, in the one form that the rules know. */
export function upgraded(stored: StoredRecord): StoredRecord {
  const [list, record] = stored;
  if (list === 'orders') return [list, withSoundLines(withTypedCost(withOneLinePerItem(record)))];
  if (list === 'deals') return [list, withSoundLines(withOneLinePerItem(record))];
  if (list === 'refunds') return [list, withReturned(withOneLinePerItem(record))];
  return list === 'inventory' ? [list, withPricedAt(asFirstTyped(record))] : stored;
}
