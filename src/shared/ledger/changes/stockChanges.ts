import { dayKeyAt, type DayKey } from '../../utils/days';
import { Refusal } from '../../utils/refusal';
import { dealOf, holdingOf } from '../costing/holding';
import { costToPlace } from '../costing/profit';
import { claimsOn, spreadOver } from '../costing/spread';
import { eventsOn } from '../model/itemEvents';
import type { Ledger } from '../model/ledger';
import { withRecords } from '../model/ledgerEdit';
import type { InventoryItem, LinkedLine, StockChange, StoredRecord } from '../model/records';
import { momentAfter, stamp, type Moment } from '../model/stamps';

export type StockChangeInput = { id: string } & (
  | { kind: 'bought' | 'lost' | 'recount'; units: number }
  | { kind: 'price'; buyCents: number; correctsPast?: boolean }
);

function refuseOverDeal(ledger: Ledger, item: InventoryItem, change: StockChange): void {
  const deal = dealOf(ledger, item);
  if (!deal) return;
  const [before = 0, after = 0] = [ledger, withRecords(ledger, [['stockChanges', change]])].map(
    each => spreadOver(costToPlace(deal), claimsOn(each, deal.id)).overCents,
  );
  if (after > before) {
    throw new Refusal('The costs would add up to more than the deal cost. Edit the deal first');
  }
}

/** A change to an item's units or buy price, made now. The item itself is not rewritten. */
export function changeStock(
  ledger: Ledger,
  item: InventoryItem,
  input: StockChangeInput,
  moment: Moment,
): StoredRecord[] {
  const dayKey = dayKeyAt(moment.now);
  const events = eventsOn(ledger.itemEvents.get(item.id));
  const overruledBy = input.kind === 'price' ? 'price' : 'recount';
  const later = events.find(event => event.kind === overruledBy && event.dayKey > dayKey);
  if (later) {
    throw new Refusal(
      `This card has a change dated ${later.dayKey}, so a clock is wrong. Undo that change in its history first`,
    );
  }
  const today = events.filter(event => event.dayKey === dayKey);
  const current = ledger.days.get(dayKey)?.stockChanges.get(input.id);
  const stamps = stamp(input.id, current, momentAfter(moment, today));
  const change: StockChange = { ...stamps, dayKey, itemId: item.id, ...input };
  if (change.kind === 'lost') change.listedCents = item.sellCents;
  if (change.kind === 'price') refuseOverDeal(ledger, item, change);
  if (change.kind === 'recount' && events.some(event => event.dayKey > dayKey)) {
    // What a fast clock has dated after today has already left the shelf.
    const { onHand } = holdingOf(withRecords(ledger, [['stockChanges', change]]), item).count;
    return [['stockChanges', { ...change, units: Math.max(0, 2 * change.units - onHand) }]];
  }
  return [['stockChanges', change]];
}

/** The moment for a record that moves these lines. On a slow clock, a recount would swallow it. */
export function afterStockChanges(
  ledger: Ledger,
  { lines, dayKey }: { lines: readonly LinkedLine[]; dayKey: DayKey },
  moment: Moment,
): Moment {
  const seen = lines
    .flatMap(line => ledger.items.get(line.itemId) ?? [])
    .flatMap(item => holdingOf(ledger, item).lastChange ?? []);
  return momentAfter(
    moment,
    seen.filter(change => change.dayKey === dayKey),
  );
}
