import type { Table, TableEdit } from '../../utils/table';
import { isLive, type StockEvent } from './records';

/** An item's events, the last to arrive first. One more is added without a copy of the rest. */
export interface Trail {
  event: StockEvent;
  earlier: Trail | null;
}

/** In the order in which they arrived. */
export function eventsOn(trail: Trail | null | undefined): StockEvent[] {
  const events: StockEvent[] = [];
  for (let at = trail; at; at = at.earlier) events.push(at.event);
  return events.reverse();
}

export function itemIdsOf(event: StockEvent): string[] {
  switch (event.kind) {
    case 'sale':
      return event.lines?.map(line => line.itemId) ?? [...new Set(event.inventoryItemIds)];
    case 'buyin':
    case 'tradein':
    case 'refund':
      return event.lines?.map(line => line.itemId) ?? [];
    case 'bought':
    case 'lost':
    case 'recount':
    case 'price':
      return [event.itemId];
  }
}

/** A run of changes to the trails, which rebuilds each of them at most once. */
export class TrailsEdit {
  private readonly trails: TableEdit<Trail | null>;
  private readonly replaced = new Set<StockEvent>();
  private readonly toRebuild = new Set<string>();

  constructor(trails: Table<Trail | null>) {
    this.trails = trails.edit();
  }

  replace(old: StockEvent | undefined, event: StockEvent): void {
    if (old && isLive(old)) {
      this.replaced.add(old);
      for (const itemId of itemIdsOf(old)) this.toRebuild.add(itemId);
    }
    if (!isLive(event)) return;
    this.replaced.delete(event);
    for (const itemId of itemIdsOf(event)) {
      this.trails.set(itemId, { event, earlier: this.trails.get(itemId) ?? null });
    }
  }

  done(): Table<Trail | null> {
    for (const itemId of this.toRebuild) {
      let trail: Trail | null = null;
      for (const event of new Set(eventsOn(this.trails.get(itemId)))) {
        if (!this.replaced.has(event)) trail = { event, earlier: trail };
      }
      this.trails.set(itemId, trail);
    }
    return this.trails.done();
  }
}
