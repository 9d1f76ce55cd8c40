import { derivedId } from '../../../utils/derivedId';
import { Refusal } from '../../../utils/refusal';
import { stockOf } from '../../costing/stock/stock';
import { eventsOf, stockMovesOf, unitsTakenBy } from '../../costing/stock/stockMoves';
import type { Ledger } from '../../model/ledger';
import { withRecords } from '../../model/ledgerEdit';
import { storedVersion } from '../../model/lookup';
import {
  asStored,
  isLive,
  type CardCost,
  type StockChange,
  type StoredRecord,
} from '../../model/records';
import { revised, tombstone, type Moment } from '../../model/stamps';
import { deleteRecord } from '../change';
import { deleteItem } from './items';
import { changeStock } from './stockChanges';

/** A stock change, or the batch that Bought more made. */
export type StockHistoryRecord = Extract<StoredRecord, ['stockChanges' | 'inventory', unknown]>;

type Loss = Extract<StockChange, { kind: 'lost' }>;

/** The copies are in stock again, even if their card was deleted, or another phone lost them too. */
function undoLoss(ledger: Ledger, loss: Loss, moment: Moment): StoredRecord[] {
  const records = [asStored(tombstone(loss, moment))];
  const item = ledger.items.get(loss.itemId);
  if (!item) return records;
  for (const { event, ...move } of stockMovesOf(withRecords(ledger, records), item).moves) {
    if (event.kind !== 'lost' || move.does !== 'take' || move.units <= unitsTakenBy(event)) {
      continue;
    }
    const units = unitsTakenBy(event);
    records.push(
      asStored(units > 0 ? revised(event, { units }, moment) : tombstone(event, moment)),
    );
  }
  const { left, dealDeleted } = stockOf(ledger, item);
  const units = left + unitsTakenBy(loss);
  if (isLive(item) || dealDeleted || units === left) return records;
  const revived = revised(item, {}, moment);
  records.push(['inventory', revived]);
  const after = withRecords(ledger, records);
  if (stockOf(after, revived).left === units) return records;
  // Its other copies were deleted as a mistake, and stay so.
  const recount = { id: derivedId(loss.id, revived.updatedAt), kind: 'recount', units } as const;
  return [...records, ...changeStock(after, revived, recount, moment)];
}

/** The copies go back to their row. Once anything else has happened to them, only the cost goes. */
function undoCost(ledger: Ledger, cost: CardCost, moment: Moment): StoredRecord[] {
  const row = ledger.items.get(cost.toItemId ?? '');
  if (!row) return [asStored(tombstone(cost, moment))];
  const parent = ledger.items.get(cost.itemId);
  if (eventsOf(ledger, row.id).length === 1 && parent && isLive(parent)) {
    return [asStored(tombstone(cost, moment)), ...deleteRecord(ledger, ['inventory', row], moment)];
  }
  if (cost.amountCents === 0) {
    throw new Refusal('These copies cannot go back, since they or their old row have changed');
  }
  return [asStored(revised(cost, { amountCents: 0, fromBox: undefined }, moment))];
}

/** Takes back one entry of a card's history. */
export function undoStockChange(
  ledger: Ledger,
  stored: StockHistoryRecord,
  moment: Moment,
): StoredRecord[] {
  const current = storedVersion(ledger, stored);
  if (!current || !isLive(current[1])) return [];
  const [list, record] = current;
  if (list === 'inventory') return deleteItem(ledger, record, moment);
  if (record.kind === 'lost') return undoLoss(ledger, record, moment);
  if (record.kind === 'cost') return undoCost(ledger, record, moment);
  const records = deleteRecord(ledger, current, moment);
  const item = ledger.items.get(record.itemId);
  if (
    record.kind === 'price' &&
    item?.owner !== undefined &&
    stockOf(withRecords(ledger, records), item).buyCents > stockOf(ledger, item).buyCents
  ) {
    throw new Refusal(
      `It is ${item.owner}’s, so it costs you nothing. To make it your own, edit the card`,
    );
  }
  return records;
}
