import sumBy from 'lodash-es/sumBy';
import { sameJson } from '../../utils/json';
import { share } from '../../utils/money';
import type { Ledger } from '../model/ledger';
import { withRecords } from '../model/ledgerEdit';
import { linkedLinesOf } from '../model/lines';
import { estimateOf, findTransaction, refundsOf, saleOf, saleRefOf } from '../model/lookup';
import {
  asStored,
  isDeal,
  isLive,
  type Deal,
  type InventoryItem,
  type LinkedLine,
  type Order,
  type Refund,
  type StockEvent,
  type StoredRecord,
  type TransactionRef,
} from '../model/records';
import { closesCircle } from './ancestry';
import { replay } from './holding';
import { costBasisOf, costOfLines, savedCostOf } from './lineCosts';
import type { Cost } from './pool';
import { certaintyOf, costToPlace } from './profit';
import { claimsOn, fixedWhenStocked, spreadOver } from './spread';

// Each function here gives back the very record that it was handed while its caches are right.

function updated<T extends object>(record: T, caches: Partial<T>): T {
  const stale = (Object.keys(caches) as (keyof T)[]).some(name => record[name] !== caches[name]);
  return stale ? { ...record, ...caches } : record;
}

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
  if (existing.kind === 'lost') return updated(existing, caches) as T;
  const keepsSaved = item.dealId === undefined && event.kind !== 'refund';
  return mapLines(event, line => {
    if (line.itemId !== item.id) return line;
    // A line that had no cost has none to keep, when another phone's copy of its card brings one.
    const saved = line.costUnknown ? item.buyCents * line.units : savedCostOf(line);
    const savedCents = keepsSaved ? saved : cost.cents;
    return updated(line, {
      ...caches,
      savedCents: savedCents === cost.cents ? undefined : savedCents,
    });
  });
}

/** A deal's items with their shares of its cost. */
function withShares(ledger: Ledger, deal: Deal): InventoryItem[] {
  const claims = claimsOn(ledger, deal.id);
  const { costs } = spreadOver(costToPlace(deal), claims);
  const unknown = certaintyOf(deal) !== 'known';
  return claims.map(({ item, units, fixedCents }, at) => {
    const lotCents = costs[at] ?? 0;
    const typed = fixedWhenStocked(item);
    return updated(item, {
      lotCents,
      buyCents: units > 0 ? share(lotCents, 1, units) : 0,
      fixedCents: typed === lotCents ? undefined : typed,
      // A cost that the seller typed is known.
      costUnknown: (unknown && fixedCents === undefined) || undefined,
    });
  });
}

/** A sale's refunds with the cost that each returns. Unlinked cards share the sale's other cost. */
function withReturnedCosts(ledger: Ledger, orderId: string): Refund[] {
  const refunds = refundsOf(ledger, orderId);
  const sale = refunds[0] && saleOf(ledger, refunds[0]);
  if (!sale || !isLive(sale)) {
    return refunds.map(each =>
      updated(each, { costBasisCents: 0, costUnknown: undefined, voided: true }),
    );
  }
  let cards = Math.max(0, sale.cardCount - sumBy(linkedLinesOf(ledger, sale), 'units'));
  let cents = sale.costBasisCents - costOfLines(linkedLinesOf(ledger, sale));
  return refunds.map(refund => {
    const back = Math.min(cards, Math.max(0, refund.cardCount - sumBy(refund.lines, 'units')));
    const otherCents = back > 0 ? share(cents, back, cards) : 0;
    cards -= back;
    cents -= otherCents;
    return updated(refund, {
      costBasisCents: costOfLines(refund.lines) + otherCents,
      costUnknown: certaintyOf(sale) !== 'known' || undefined,
      voided: undefined,
    });
  });
}

/** A sale with what its estimate says, and the cost that follows. */
export function withEstimate(ledger: Ledger, sale: Order): Order {
  const record = estimateOf(ledger, sale);
  const estimate = record && { rate: record.rate, stickers: record.stickers };
  const estimated = sameJson(estimate, sale.estimate) ? sale : { ...sale, estimate };
  return updated(estimated, { costBasisCents: costBasisOf(estimated) });
}

/** The ids of what may be out of date. */
export interface Scope {
  items: Iterable<string>;
  deals: Iterable<string>;
  sales: Iterable<TransactionRef>;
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
  for (const id of items) deals.add(ledger.items.get(id)?.dealId ?? '');

  while (items.size + deals.size > 0) {
    const respread = storedDeals()
      .flatMap(deal => withShares(ledger, deal))
      .filter(item => item !== ledger.items.get(item.id));
    put(respread.map(item => ['inventory', item]));
    for (const item of respread) items.add(item.id);
    deals.clear();

    const events = new Map<string, StockEvent>();
    for (const item of [...items].flatMap(id => ledger.items.get(id) ?? [])) {
      reached.add(item.id);
      const { moves, costs } = replay(ledger, item);
      for (const { event } of moves) {
        const cost = costs.get(event.id);
        const costed = cost && withCost(events.get(event.id) ?? event, item, cost);
        if (costed && costed !== event) events.set(event.id, costed);
      }
    }
    items.clear();
    put([...events.values()].map(asStored));
    for (const event of events.values()) {
      if (isDeal(event)) deals.add(event.id);
      else if (event.kind === 'refund') sales.set(event.orderId, saleRefOf(event));
      else if (event.kind === 'sale') sales.set(event.id, event);
    }
  }

  put(
    [...sales.values()].flatMap((ref): StoredRecord[] => {
      const sale = findTransaction(ledger, ref);
      const costed = sale?.kind === 'sale' && isLive(sale) && withEstimate(ledger, sale);
      return costed && costed !== sale ? [['orders', costed]] : [];
    }),
  );
  const refunds = [...sales.keys()].flatMap(id => {
    const existing = ledger.orderRefunds.get(id);
    return existing
      ? withReturnedCosts(ledger, id).filter(refund => !existing.includes(refund))
      : [];
  });
  put(refunds.map(asStored));
  return { ledger, refreshed: [...refreshed.values()], reached };
}
