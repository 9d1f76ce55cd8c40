import sumBy from 'lodash-es/sumBy';
import { addDays, type DayKey } from '../../../utils/dates/days';
import { perObject } from '../../../utils/memo';
import { searchFor } from '../../../utils/search/search';
import { keyList, searchKey } from '../../../utils/search/searchKey';
import type { Steps } from '../../../utils/steps';
import type { Table } from '../../../utils/table';
import { compareText } from '../../../utils/text';
import { stockOf, type Stock } from '../../costing/stock/stock';
import type { Ledger } from '../../model/ledger';
import type { InventoryItem } from '../../model/records';
import { byAge, byName, sortByName } from './nameOrder';

const STALE_AFTER_DAYS = 60;

export interface StockView {
  filter: 'all' | 'inStock' | 'sold' | 'stale';
  sort: 'age' | 'name' | 'price' | 'profit';
  query: string;
}

export const searchKeyOf = perObject((item: InventoryItem) =>
  searchKey(item.name, item.setName, item.number, item.variant, item.notes),
);

/** With no cost or no price, what a card would make is not known. */
const lacksPotential = ({ costUnknown, item }: Stock) => costUnknown || item.sellCents === 0;

const orders: Record<Exclude<StockView['sort'], 'name'>, (a: Stock, b: Stock) => number> = {
  age: (a, b) => compareText(a.heldSince, b.heldSince) || byAge(a.item, b.item),
  price: (a, b) => b.item.sellCents - a.item.sellCents,
  // Those whose profit cannot be told come last.
  profit: (a, b) =>
    Number(lacksPotential(a)) - Number(lacksPotential(b)) || b.potentialCents - a.potentialCents,
};

/** Tells whether stock has been held too long, as of a day. */
export function staleOn(today: DayKey): (stock: Stock) => boolean {
  const oldestFresh = addDays(today, -STALE_AFTER_DAYS);
  return stock => stock.left > 0 && stock.heldSince < oldestFresh;
}

const keysByName = perObject((items: Table<InventoryItem>) =>
  keyList(byName(items).map(searchKeyOf)),
);

/** Sorts the cards and works out their stock and keys, so that no screen or keystroke has to. */
export function* prepareStock(ledger: Ledger): Steps<void> {
  yield* sortByName(ledger.items, [0, 0.9], item => {
    searchKeyOf(item);
    stockOf(ledger, item);
  });
  yield 0.9;
  keysByName(ledger.items);
}

const stockByName = perObject((ledger: Ledger) =>
  byName(ledger.items).map(item => stockOf(ledger, item)),
);

const listedStock = perObject((ledger: Ledger) =>
  stockByName(ledger).filter(stock => stock.listed),
);

function matchingStock(ledger: Ledger, query: string): Stock[] {
  const { words, placesIn } = searchFor(query);
  if (words.length === 0) return listedStock(ledger);
  const all = stockByName(ledger);
  return placesIn(keysByName(ledger.items))
    .map(place => all[place])
    .filter((stock): stock is Stock => !!stock?.listed);
}

export function countItems(ledger: Ledger): number {
  return listedStock(ledger).length;
}

export function listStock(ledger: Ledger, view: StockView & { today: DayKey }): Stock[] {
  const passes = {
    all: () => true,
    inStock: (stock: Stock) => stock.left > 0,
    sold: ({ item, left, sold, traded }: Stock) =>
      left === 0 && (sold + traded > 0 || item.status === 'sold'),
    stale: staleOn(view.today),
  }[view.filter];
  const rows = matchingStock(ledger, view.query).filter(passes);
  return view.sort === 'name' ? rows : rows.sort(orders[view.sort]);
}

/** A card with no cost or no price adds nothing to the potential profit, and is counted apart. */
export function stockTotals(rows: readonly Stock[]) {
  return {
    units: sumBy(rows, stock => stock.left),
    costCents: sumBy(rows, stock => stock.leftCents),
    potentialCents: sumBy(rows, stock => (lacksPotential(stock) ? 0 : stock.potentialCents)),
    uncostedUnits: sumBy(rows, stock => (stock.costUnknown ? stock.left : 0)),
    leftOutUnits: sumBy(rows, stock => (lacksPotential(stock) ? stock.left : 0)),
  };
}

/** In-stock items that match what was typed, by rank and then by name. */
export function suggestStock(ledger: Ledger, typed: string, limit = Infinity): Stock[] {
  const { words, tiers, placesIn } = searchFor(typed);
  const items = byName(ledger.items);
  const seen = new Uint8Array(items.length);
  const found: Stock[] = [];
  for (const tier of tiers) {
    const places = words.length > 0 ? placesIn(keysByName(ledger.items), tier) : items.keys();
    for (const place of places) {
      const item = items[place];
      if (!item || seen[place]) continue;
      seen[place] = 1;
      const stock = stockOf(ledger, item);
      if (stock.left > 0 && found.push(stock) >= limit) return found;
    }
  }
  return found;
}
