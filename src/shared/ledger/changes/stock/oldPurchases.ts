import uniq from 'lodash-es/uniq';
import { eventsOf } from '../../costing/stock/stockMoves';
import type { Ledger } from '../../model/ledger';
import { isLive, type StockChange, type StoredRecord } from '../../model/records';

// Format 2 stored a purchase at a new price as two changes: the price, which every copy held then
// took, and the purchase. One save made both, so they are a millisecond or two apart.

const SAME_SAVE_MS = 2;

/** A version that every phone makes alike, and that loses to whatever a seller does to it. */
const justNewer = <T extends StockChange>(change: T): T => ({
  ...change,
  updatedAt: new Date(Date.parse(change.updatedAt) + 1).toISOString(),
});

const lacksCost = (change: StockChange) =>
  change.kind === 'bought' && change.paidCents === undefined && isLive(change);

/** The records that turn each such pair, among these changes' cards, into a purchase at that price. */
export function oldPurchases(ledger: Ledger, changes: readonly StockChange[]): StockChange[] {
  const itemIds = uniq(changes.filter(lacksCost).map(change => change.itemId));
  return itemIds.flatMap(itemId => {
    // The same save may have put a recount between the two.
    const events = eventsOf(ledger, itemId).filter(event => event.kind !== 'recount');
    return events.flatMap((bought, at): StockChange[] => {
      const price = events[at - 1];
      if (bought.kind !== 'bought' || !lacksCost(bought) || price?.kind !== 'price') return [];
      const apart = Date.parse(bought.createdAt) - Date.parse(price.createdAt);
      const together = price.deviceId === bought.deviceId && Math.abs(apart) <= SAME_SAVE_MS;
      if (!together || price.correctsPast) return [];
      return [
        { ...justNewer(bought), paidCents: bought.units * price.buyCents },
        { ...justNewer(price), deletedAt: price.createdAt },
      ];
    });
  });
}

/** The same, for a whole ledger. */
export const allOldPurchases = (ledger: Ledger) =>
  oldPurchases(
    ledger,
    ledger.days.values().flatMap(day => [...day.stockChanges.values()]),
  );

/** Whether a record was folded into a purchase, which is no deletion of the seller's. */
export const wasFolded = ([list, record]: StoredRecord) =>
  list === 'stockChanges' && record.kind === 'price' && record.deletedAt === record.createdAt;
