import orderBy from 'lodash-es/orderBy';
import type { DayKey } from '../../../utils/dates/days';
import { perObject } from '../../../utils/memo';
import { share } from '../../../utils/money';
import type { Table } from '../../../utils/table';
import type { StockHistoryRecord } from '../../changes/stock/stockUndo';
import { costedAtStickers, returnsOf } from '../../costing/returns';
import { eventsOf } from '../../costing/stock/stockMoves';
import type { Ledger } from '../../model/ledger';
import { daysIn, inTimeOrder, refundsOf } from '../../model/lookup';
import {
  asStored,
  isLive,
  type InventoryItem,
  type StockChange,
  type Transaction,
} from '../../model/records';

const batches = perObject((items: Table<InventoryItem>) =>
  items.values().filter(item => item.restockOf !== undefined && isLive(item)),
);

/** What has changed an item's quantity or cost, newest first. */
export function stockHistory(ledger: Ledger, { id }: InventoryItem) {
  const rows: { stored: StockHistoryRecord; dayKey: string }[] = [
    ...eventsOf(ledger, id)
      .map(asStored)
      .flatMap(stored =>
        stored[0] === 'stockChanges' ? { stored, dayKey: stored[1].dayKey } : [],
      ),
    ...batches(ledger.items)
      .filter(batch => batch.restockOf === id)
      .map(batch => ({
        stored: ['inventory', batch] as StockHistoryRecord,
        dayKey: batch.acquiredAt,
      })),
  ];
  return orderBy(rows, [row => row.dayKey, row => row.stored[1].createdAt], ['desc', 'desc']);
}

/** The sales and trades that took units of an item, newest first. */
export function salesAndTrades(ledger: Ledger, { id }: InventoryItem): Transaction[] {
  return eventsOf(ledger, id)
    .filter(event => 'cardNames' in event)
    .reverse();
}

/** The losses from `from` to `to`, newest first, those of deleted cards included. */
export function lossesIn(ledger: Ledger, from: DayKey, to: DayKey): StockChange[] {
  return daysIn(ledger, from, to)
    .flatMap(day => inTimeOrder(day.stockChanges.values()))
    .filter(change => change.kind === 'lost')
    .reverse();
}

/** The last sale of a card that still stands, and what a copy went for in it. */
export function lastSaleOf(ledger: Ledger, { id }: InventoryItem) {
  for (const sale of eventsOf(ledger, id).reverse()) {
    if (sale.kind !== 'sale') continue;
    const lines = costedAtStickers(ledger, sale);
    const { byLine } = returnsOf(lines, refundsOf(ledger, sale.id));
    const line = lines.find(each => each.itemId === id && each.units > (byLine.get(each.id) ?? 0));
    if (line) return { dayKey: sale.dayKey, eachCents: share(line.shareCents, 1, line.units) };
  }
  return undefined;
}
