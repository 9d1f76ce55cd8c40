import type { DayKey } from '../../utils/dates/days';
import { allocate } from '../../utils/money';
import { itemIdsOf } from '../model/itemEvents';
import type { Ledger } from '../model/ledger';
import { withRecords } from '../model/ledgerEdit';
import { saleRefOf, storedVersion } from '../model/lookup';
import {
  asStored,
  isDeal,
  isLive,
  type InventoryItem,
  type LinkedLine,
  type StockEvent,
  type StoredRecord,
  type TransactionRef,
} from '../model/records';
import { debtFor } from './consignment';
import { withShares, withStockedCards } from './dealCosts';
import { costBasisOf, savedCostOf } from './lineCosts';
import { withCharges } from './rates';
import { recostedSale, relinkedRefunds } from './saleCosts';
import { closesCircle, firstRowOf } from './stock/ancestry';
import { replay } from './stock/holding';
import type { Cost } from './stock/pool';
import { updated } from './updated';

function mapLines<T extends StockEvent>(event: T, update: (line: LinkedLine) => LinkedLine): T {
  const existing: StockEvent = event;
  if (!('lines' in existing) || !existing.lines) return event;
  const lines = existing.lines.map(update);
  if (lines.every((line, at) => line === existing.lines?.[at])) return event;
  const next = { ...existing, lines };
  return (next.kind === 'sale' ? { ...next, costBasisCents: costBasisOf(next) } : next) as T;
}

/** An event with the cost of its units of one item. */
export function withCost<T extends StockEvent>(event: T, item: InventoryItem, cost: Cost): T {
  const caches = { costCents: cost.cents, costUnknown: cost.unknown || undefined };
  const existing: StockEvent = event;
  const takenUnits = 'units' in existing && cost.units !== existing.units ? cost.units : undefined;
  if (existing.kind === 'cost') {
    const moved = { ...caches, takenUnits, addedCents: cost.addedCents };
    return existing.toItemId === undefined ? event : (updated(existing, moved) as T);
  }
  if (existing.kind === 'lost') {
    const debt = debtFor(item, existing, { ...existing, units: takenUnits ?? existing.units });
    return updated(existing, {
      ...caches,
      ...debt,
      takenUnits,
      costCents: cost.cents + (debt.owedCents ?? 0),
    }) as T;
  }
  const keepsSaved = item.dealId === undefined && event.kind !== 'refund';
  const own =
    ('lines' in existing && existing.lines?.filter(line => line.itemId === item.id)) || [];
  const costs =
    own.length > 1
      ? allocate(
          cost.cents,
          own.map(line => line.units),
        )
      : [cost.cents];
  return mapLines(event, line => {
    const fromStock = costs[own.indexOf(line)];
    if (fromStock === undefined) return line;
    const debt = debtFor(item, event, line);
    const costCents = fromStock + (debt.owedCents ?? 0);
    // A line that had no cost has none to keep, when another phone's copy of its card brings one.
    const saved = line.costUnknown ? item.buyCents * line.units : savedCostOf(line);
    const savedCents = keepsSaved ? saved : costCents;
    return updated(line, {
      ...caches,
      ...debt,
      costCents,
      savedCents: savedCents === costCents ? undefined : savedCents,
    });
  });
}

/** The ids of what may be out of date. */
export interface Scope {
  items: Iterable<string>;
  deals: Iterable<string>;
  sales: Iterable<TransactionRef>;
  /** The days whose rates may have changed. */
  days: Iterable<DayKey>;
}

export interface Recosted {
  ledger: Ledger;
  /** The records whose caches changed. Their stamps are as they were. */
  refreshed: StoredRecord[];
  /** The ids of the items that were worked out again. */
  reached: Set<string>;
}

/**
 * Brings the caches in a scope up to date, and all that depends on them. A deal's cost passes to
 * its cards, theirs to the trades that gave them away, and so on until nothing moves.
 */
export function recost(start: Ledger, scope: Scope): Recosted {
  let ledger = start;
  const refreshed = new Map<string, StoredRecord>();
  const reached = new Set<string>();
  const [items, deals] = [new Set(scope.items), new Set(scope.deals)];
  const sales = new Map([...scope.sales].map(sale => [sale.id, sale]));
  const storedDeals = () => [...deals].flatMap(id => ledger.deals.get(id) ?? []);

  function put(records: StoredRecord[]) {
    if (records.length === 0) return;
    ledger = withRecords(ledger, records);
    for (const stored of records) refreshed.set(stored[1].id, stored);
  }

  const onDays = [...scope.days].flatMap(dayKey => [
    ...(ledger.days.get(dayKey)?.transactions.values() ?? []),
  ]);
  const recharged = [...onDays, ...storedDeals()].filter(isLive).flatMap(record => {
    const charged = withCharges(ledger, record);
    return charged === record ? [] : charged;
  });
  put(recharged.filter(isDeal).map(asStored));
  for (const record of recharged) if (record.kind === 'sale') sales.set(record.id, record);

  const cut = storedDeals()
    .filter(isLive)
    .map(deal =>
      mapLines(deal, line =>
        updated(line, { circular: closesCircle(ledger, deal, line) || undefined }),
      ),
    )
    .filter(deal => deal !== ledger.deals.get(deal.id));
  put(cut.map(asStored));
  for (const deal of cut) deal.lines?.forEach(line => items.add(line.itemId));
  const relinked = [...sales.values()].flatMap(sale => relinkedRefunds(ledger, sale));
  for (const stored of relinked.map(asStored)) {
    for (const version of [stored, storedVersion(ledger, stored)]) {
      if (version?.[0] === 'refunds') itemIdsOf(version[1]).forEach(id => items.add(id));
    }
  }
  put(relinked.map(asStored));
  for (const id of items) deals.add(ledger.items.get(id)?.dealId ?? '');

  while (items.size + deals.size > 0) {
    const respread = storedDeals()
      .flatMap(deal => withShares(ledger, deal))
      .filter(item => item !== ledger.items.get(item.id));
    put(respread.map(item => ['inventory', item]));
    for (const item of respread) items.add(item.id);
    put(
      storedDeals()
        .flatMap(deal => withStockedCards(ledger, deal))
        .map(asStored),
    );
    deals.clear();

    const events = new Map<string, StockEvent>();
    const splitRows: string[] = [];
    for (const item of [...items].flatMap(id => ledger.items.get(id) ?? [])) {
      reached.add(item.id);
      const { moves, costs } = replay(ledger, item);
      for (const { event } of moves) {
        const cost = costs.get(event.id);
        const costed = cost && withCost(events.get(event.id) ?? event, item, cost);
        if (costed && costed !== event) events.set(event.id, costed);
        const row = event.kind === 'cost' && ledger.items.get(event.toItemId ?? '');
        if (row && row.splitFrom === item.id && firstRowOf(ledger, row)) splitRows.push(row.id);
      }
    }
    items.clear();
    for (const id of splitRows) items.add(id);
    put([...events.values()].map(asStored));
    for (const event of events.values()) {
      if (isDeal(event)) deals.add(event.id);
      else if (event.kind === 'refund') sales.set(event.orderId, saleRefOf(event));
      else if (event.kind === 'sale') sales.set(event.id, event);
    }
  }

  put([...sales.values()].flatMap(sale => recostedSale(ledger, sale)));
  return { ledger, refreshed: [...refreshed.values()], reached };
}
