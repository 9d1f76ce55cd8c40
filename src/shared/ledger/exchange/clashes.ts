import { inSlices, type Steps } from '../../utils/steps';
import { isOverRefunded } from '../changes/refunds';
import { dealOf, holdingOf } from '../costing/stock/holding';
import { stockOf, type Stock } from '../costing/stock/stock';
import { eventsOn } from '../model/itemEvents';
import type { Ledger } from '../model/ledger';
import { findTransaction, saleOf } from '../model/lookup';
import { isLive, type InventoryItem, type Order } from '../model/records';

/** What two devices' work comes to together, and did not before the import. */
export interface Clashes {
  oversold: Stock[];
  /** Cards that one device recorded as lost, and that had gone on the other too. */
  notLost: Stock[];
  /** Sales of cards whose deal is deleted. */
  fromDeletedDeals: Order[];
  overRefunded: Order[];
}

function salesOfDeletedDeal(ledger: Ledger, item: InventoryItem | undefined): Order[] {
  if (!item || !dealOf(ledger, item)?.deletedAt) return [];
  return eventsOn(ledger.itemEvents.get(item.id)).filter(event => event.kind === 'sale');
}

export function* clashesBetween(
  before: Ledger,
  after: Ledger,
  span: [number, number],
): Steps<Clashes> {
  const oversold: Stock[] = [];
  const notLost: Stock[] = [];
  const fromDeletedDeals = new Set<Order>();
  yield* inSlices(after.items.values(), span, items => {
    for (const item of items.filter(({ id }) => after.itemEvents.get(id))) {
      const old = before.items.get(item.id);
      const stock = stockOf(after, item);
      const known = stock.oversold > 0 && old ? stockOf(before, old).oversold : 0;
      if (stock.listed && stock.oversold > known) oversold.push(stock);
      const overLost = holdingOf(after, item).count.notLost;
      if (overLost > 0 && overLost > (old ? holdingOf(before, old).count.notLost : 0)) {
        notLost.push(stock);
      }
      const seen = new Set(salesOfDeletedDeal(before, old).map(sale => sale.id));
      for (const sale of salesOfDeletedDeal(after, item)) {
        if (!seen.has(sale.id)) fromDeletedDeals.add(sale);
      }
    }
  });
  const overRefunded = after.orderRefunds
    .values()
    .flatMap(([refund]) => (refund && saleOf(after, refund)) ?? [])
    .filter(sale => isLive(sale) && isOverRefunded(after, sale))
    .filter(sale => {
      const old = findTransaction(before, sale);
      return old?.kind !== 'sale' || !isOverRefunded(before, old);
    });
  return { oversold, notLost, fromDeletedDeals: [...fromDeletedDeals], overRefunded };
}
