import orderBy from 'lodash-es/orderBy';
import sortBy from 'lodash-es/sortBy';
import uniqBy from 'lodash-es/uniqBy';
import type { CsvCell } from '../../utils/csv';
import { perObject } from '../../utils/memo';
import { foldText } from '../../utils/text';
import { cancelledDebts } from '../costing/consignment';
import { isConsignedSale } from '../costing/lineCosts';
import { returnsOfSale } from '../costing/returns';
import { stockOf } from '../costing/stock/stock';
import { eventsOn } from '../model/itemEvents';
import type { Ledger } from '../model/ledger';
import { unitsOf } from '../model/lines';
import type { DatedRecord } from '../model/lists';
import { inTimeOrder, payoutsIn, refundsOf } from '../model/lookup';
import {
  asStored,
  isDeal,
  isLive,
  methodLabels,
  type Order,
  type StockEvent,
} from '../model/records';

// What the owners of consigned cards are due, and what they have been paid.

/** One line of an owner's statement. */
export interface OwedEntry {
  stored: DatedRecord;
  owner: string;
  /** The card's name. A payout has none. */
  name?: string;
  /** Below zero for copies that came back. */
  units?: number;
  /** For a sale: what the copies went for, less tax. */
  soldCents?: number;
  ownerRate?: number;
  /** Below zero for what lowers the debt. */
  cents: number;
}

export interface Owner {
  /** The same however the name is capitalised or accented. */
  key: string;
  name: string;
  balanceCents: number;
  /** Their copies that are in stock. */
  held: number;
  /** Oldest first. */
  entries: OwedEntry[];
}

const everConsigned = perObject((items: Ledger['items']) =>
  items.values().filter(item => item.owner !== undefined || item.earlierTerms),
);

export const usesConsignment = (ledger: Ledger) =>
  everConsigned(ledger.items).some(item => isLive(item) || ledger.itemEvents.get(item.id)) ||
  payoutsIn(ledger).length > 0;

/** The owners that cards in inventory have, each once, with the percentage of their latest card. */
export const knownTerms = (ledger: Ledger) =>
  uniqBy(
    inTimeOrder(everConsigned(ledger.items))
      .reverse()
      .flatMap(({ owner, ownerRate = 0 }) => (owner === undefined ? [] : { owner, ownerRate })),
    terms => foldText(terms.owner),
  );

function saleEntries(ledger: Ledger, sale: Order): OwedEntry[] {
  if (!isConsignedSale(sale)) return [];
  const refunds = refundsOf(ledger, sale.id);
  const { lines, byRefund } = returnsOfSale(ledger, sale, refunds);
  const cancelled = cancelledDebts(lines, refunds, byRefund);
  return lines.flatMap((line, at): OwedEntry[] => {
    const { owner, name, units, owedCents } = line;
    if (owner === undefined) return [];
    const soldCents = line.shareCents - line.taxCents;
    const ownerRate = sale.lines?.[at]?.ownerRate;
    const returns = refunds.flatMap((refund, nth): OwedEntry[] => {
      const back = unitsOf((byRefund[nth] ?? []).filter(each => each.line === line));
      const cents = 0 - (cancelled[nth]?.[at] ?? 0);
      return back === 0 && cents === 0
        ? []
        : [{ stored: ['refunds', refund], owner, name, units: 0 - back, cents }];
    });
    return [
      { stored: ['orders', sale], owner, name, units, soldCents, ownerRate, cents: owedCents },
      ...returns,
    ];
  });
}

function entriesOf(ledger: Ledger, event: StockEvent): OwedEntry[] {
  if (event.kind === 'sale') return saleEntries(ledger, event);
  const taken = isDeal(event) ? (event.lines ?? []) : event.kind === 'lost' ? [event] : [];
  const stored = asStored(event) as DatedRecord;
  return taken.flatMap(({ owner, ownerRate, itemId, units, owedCents = 0 }) =>
    owner === undefined
      ? []
      : { stored, owner, ownerRate, name: ledger.items.get(itemId)?.name, units, cents: owedCents },
  );
}

/** Everyone whose cards are or were on consignment, those who are owed most first. */
export const ownersOf = perObject((ledger: Ledger): Owner[] => {
  const items = everConsigned(ledger.items);
  const events = new Set(items.flatMap(item => eventsOn(ledger.itemEvents.get(item.id))));
  const paid = payoutsIn(ledger).map((payout): OwedEntry => ({
    stored: ['payouts', payout],
    owner: payout.owner,
    cents: 0 - payout.amountCents,
  }));
  const entries = sortBy(
    [...[...events].flatMap(event => entriesOf(ledger, event)), ...paid],
    ({ stored: [, record] }) => `${record.dayKey} ${record.createdAt} ${record.id}`,
  );
  const owners = new Map<string, Owner>();
  function ownerNamed(name: string): Owner {
    const key = foldText(name);
    const owner = owners.get(key) ?? { key, name, balanceCents: 0, held: 0, entries: [] };
    owners.set(key, owner);
    return owner;
  }
  for (const entry of entries) {
    const owner = ownerNamed(entry.owner);
    owner.entries.push(entry);
    owner.balanceCents += entry.cents;
  }
  for (const item of items) {
    const { left } = stockOf(ledger, item);
    if (item.owner !== undefined && left > 0) ownerNamed(item.owner).held += left;
  }
  return orderBy([...owners.values()], ['balanceCents', 'key'], ['desc', 'asc']);
});

/** "Sold", "Came back", "Paid by Venmo". */
export function owedEntryText({ stored: [list, record], units }: OwedEntry): string {
  if (list === 'payouts') return `Paid by ${methodLabels[record.method]}`;
  if (list === 'refunds') return units === 0 ? 'Partly refunded' : 'Came back';
  return list === 'orders' ? 'Sold' : list === 'deals' ? 'Traded' : 'Lost';
}

/** An owner's statement. It holds nothing of the seller's own cards, costs or notes. */
export function statementRows({ entries }: Owner): CsvCell[][] {
  let balanceCents = 0;
  const rows = entries.map((entry): CsvCell[] => {
    balanceCents += entry.cents;
    return [
      entry.stored[1].dayKey,
      owedEntryText(entry),
      entry.name,
      entry.units || null,
      entry.soldCents === undefined ? null : { cents: entry.soldCents },
      entry.ownerRate,
      { cents: entry.cents },
      { cents: balanceCents },
    ];
  });
  return [
    ['Date', 'What', 'Card', 'Copies', 'Sold for, less tax', 'Owner’s %', 'Amount', 'Balance'],
    ...rows,
  ];
}
