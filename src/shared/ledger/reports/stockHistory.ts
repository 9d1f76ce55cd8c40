import orderBy from 'lodash-es/orderBy';
import { perObject } from '../../utils/memo';
import type { Table } from '../../utils/table';
import { eventsOf } from '../costing/stockMoves';
import type { Ledger } from '../model/ledger';
import {
  asStored,
  isLive,
  type InventoryItem,
  type StoredRecord,
  type Transaction,
} from '../model/records';

/** A stock change, or the batch that buying more of a deal's card made. */
export type StockHistoryRecord = Extract<StoredRecord, ['stockChanges' | 'inventory', unknown]>;

const batches = perObject((items: Table<InventoryItem>) =>
  items.values().filter(item => item.restockOf !== undefined && isLive(item)),
);

/** What has changed an item's quantity or buy price, newest first. */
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
