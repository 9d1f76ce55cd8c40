import { dayKeyAt, type DayKey } from '../../../utils/dates/days';
import { Refusal } from '../../../utils/refusal';
import { costToPlace } from '../../costing/profit';
import { claimsOn, spreadOver } from '../../costing/spread';
import { dealOf, holdingOf } from '../../costing/stock/holding';
import { eventsOn } from '../../model/itemEvents';
import type { Ledger } from '../../model/ledger';
import { withRecords } from '../../model/ledgerEdit';
import type {
  CardCost,
  InventoryItem,
  LinkedLine,
  StockChange,
  StoredRecord,
} from '../../model/records';
import { momentAfter, stamp, type Moment } from '../../model/stamps';

export type StockChangeInput = { id: string } & (
  | { kind: 'lost' | 'recount'; units: number }
  | { kind: 'price'; buyCents: number; correctsPast?: boolean }
  | { kind: 'bought'; dayKey: DayKey; units: number; paidCents: number; fromBox?: boolean }
  | { kind: 'paid'; dayKey: DayKey; paidCents: number }
  | Pick<CardCost, 'kind' | 'units' | 'label' | 'amountCents' | 'fromBox' | 'toItemId'>
);

/** The live stock change of a card that has this id. */
export function findChange(ledger: Ledger, itemId: string, id: string): StockChange | undefined {
  const found = eventsOn(ledger.itemEvents.get(itemId)).find(event => event.id === id);
  return found && 'itemId' in found ? found : undefined;
}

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

/** A change to an item's units or cost, made now unless it has a day. The item itself is not rewritten. */
export function changeStock(
  ledger: Ledger,
  item: InventoryItem,
  input: StockChangeInput,
  moment: Moment,
): StoredRecord[] {
  const today = dayKeyAt(moment.now);
  // A write that seemed to fail may have landed, and a record never leaves its day.
  const dayKey =
    findChange(ledger, item.id, input.id)?.dayKey ?? ('dayKey' in input ? input.dayKey : today);
  const events = eventsOn(ledger.itemEvents.get(item.id));
  const overruledBy = input.kind === 'price' ? 'price' : 'recount';
  const later = events.find(event => event.kind === overruledBy && event.dayKey > today);
  if (later) {
    throw new Refusal(
      `This card has a change dated ${later.dayKey}, so a clock is wrong. Undo that change in its history first`,
    );
  }
  const onDay = events.filter(event => event.dayKey === dayKey);
  const current = ledger.days.get(dayKey)?.stockChanges.get(input.id);
  const stamps = stamp(input.id, current, momentAfter(moment, onDay));
  const change: StockChange = { ...stamps, ...input, dayKey, itemId: item.id };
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
