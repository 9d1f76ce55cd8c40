import type { Table, TableEdit } from '../../utils/table';
import { isLive, type LinkedLine, type StockEvent } from './records';

/** An item's events, the last to arrive first. One more is added without a copy of the rest. */
export interface ItemEvents {
  event: StockEvent;
  earlier: ItemEvents | null;
}

/** In the order in which they arrived. */
export function eventsOn(history: ItemEvents | null | undefined): StockEvent[] {
  const events: StockEvent[] = [];
  for (let at = history; at; at = at.earlier) events.push(at.event);
  return events.reverse();
}

/** Two lines can be of one item. */
function itemsOn(lines: readonly LinkedLine[]): string[] {
  const ids = lines.map(line => line.itemId);
  return ids.length > 1 ? [...new Set(ids)] : ids;
}

export function itemIdsOf(event: StockEvent): string[] {
  switch (event.kind) {
    case 'sale':
      return event.lines ? itemsOn(event.lines) : [...new Set(event.inventoryItemIds)];
    case 'buyin':
    case 'tradein':
    case 'refund':
      return itemsOn(event.lines ?? []);
    case 'cost':
      return event.toItemId === undefined ? [event.itemId] : [event.itemId, event.toItemId];
    case 'bought':
    case 'paid':
    case 'lost':
    case 'recount':
    case 'price':
      return [event.itemId];
  }
}

/** A run of changes to the trails, which rebuilds each of them at most once. */
export class ItemEventsEdit {
  private readonly itemEvents: TableEdit<ItemEvents | null>;
  private readonly replaced = new Set<StockEvent>();
  private readonly toRebuild = new Set<string>();

  constructor(itemEvents: Table<ItemEvents | null>) {
    this.itemEvents = itemEvents.edit();
  }

  replace(old: StockEvent | undefined, event: StockEvent): void {
    if (old && isLive(old)) {
      this.replaced.add(old);
      for (const itemId of itemIdsOf(old)) this.toRebuild.add(itemId);
    }
    if (!isLive(event)) return;
    this.replaced.delete(event);
    for (const itemId of itemIdsOf(event)) {
      this.itemEvents.set(itemId, { event, earlier: this.itemEvents.get(itemId) ?? null });
    }
  }

  done(): Table<ItemEvents | null> {
    for (const itemId of this.toRebuild) {
      let history: ItemEvents | null = null;
      for (const event of new Set(eventsOn(this.itemEvents.get(itemId)))) {
        if (!this.replaced.has(event)) history = { event, earlier: history };
      }
      this.itemEvents.set(itemId, history);
    }
    return this.itemEvents.done();
  }
}
