import { perObject } from '../../utils/memo';
import { searchKey, type Search } from '../../utils/search/search';
import { paymentsOf } from '../costing/profit';
import type { Day, Ledger } from '../model/ledger';
import { saleOf } from '../model/lookup';
import {
  methodLabels,
  methods,
  type InventoryItem,
  type Refund,
  type Transaction,
} from '../model/records';
import { itemIdsOf } from '../model/itemEvents';
import { listedLabels, listedOn, refundsOn, type Listed } from './dayRecords';

const methodKeys = new Map(methods.map(method => [method, searchKey(methodLabels[method])]));
const printingKey = perObject((item: InventoryItem) =>
  searchKey(item.setName, item.number, item.variant),
);

function printingOf(ledger: Ledger, itemId: string): string {
  const item = ledger.items.get(itemId);
  return item ? printingKey(item) : '';
}

/** The keys of a day's records, a line each, and what they took from records elsewhere. */
interface DayIndex {
  text: string;
  items: Ledger['items'];
  printings: Map<string, string>;
  sales: (Transaction | undefined)[];
}

const salesRefunded = (ledger: Ledger, day: Day) =>
  refundsOn(day).map(refund => saleOf(ledger, refund));

function indexDay(ledger: Ledger, day: Day): DayIndex {
  const printings = new Map<string, string>();

  function transactionKey(record: Transaction): string {
    const { cardNames, lines = [], notes } = record;
    const linked = lines.map(line => line.name).filter(name => !cardNames.includes(name));
    const keys = paymentsOf(record).map(({ method }) => methodKeys.get(method));
    for (const itemId of itemIdsOf(record)) {
      printings.set(itemId, printingOf(ledger, itemId));
      keys.push(printings.get(itemId));
    }
    return `${searchKey(...cardNames, ...linked, notes)} ${keys.join(' ')}`;
  }

  const refundKey = (refund: Refund) =>
    searchKey(
      ...(saleOf(ledger, refund)?.cardNames ?? []),
      listedLabels.refund,
      methodLabels[refund.method],
    );

  const keys = listedOn(day).map(record =>
    record.kind === 'refund' ? refundKey(record) : transactionKey(record),
  );
  return {
    text: keys.join('\n'),
    items: ledger.items,
    printings,
    sales: salesRefunded(ledger, day),
  };
}

const indexes = new WeakMap<Day, DayIndex>();

/** A day is indexed again only when it changes, or a card that it links or a sale that it refunds. */
export function searchText(ledger: Ledger, day: Day): string {
  const known = indexes.get(day);
  const sales = salesRefunded(ledger, day);
  const stands =
    known?.sales.every((sale, at) => sale === sales[at]) &&
    (known.items === ledger.items ||
      [...known.printings].every(([itemId, key]) => printingOf(ledger, itemId) === key));
  const index = known && stands ? known : indexDay(ledger, day);
  index.items = ledger.items;
  indexes.set(day, index);
  return index.text;
}

/** A day's live records that match, oldest first. */
export function matchesOn(ledger: Ledger, day: Day, search: Search): Listed[] {
  if (search.words.length === 0) return listedOn(day);
  const text = searchText(ledger, day);
  if (!search.matches(text)) return [];
  const keys = text.split('\n');
  return listedOn(day).filter((_, at) => search.matches(keys[at] ?? ''));
}
