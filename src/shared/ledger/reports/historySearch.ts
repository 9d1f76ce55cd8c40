import { perObject } from '../../utils/memo';
import { searchKey, type Search } from '../../utils/search';
import { linesOf } from '../costing/lines';
import { paymentsOf } from '../costing/profit';
import type { Day, Ledger } from '../model/ledger';
import { transactionsOf } from '../model/lookup';
import { methodLabels, type InventoryItem, type Transaction } from '../model/records';

const printingKey = perObject((item: InventoryItem) =>
  searchKey(item.setName, item.number, item.variant),
);

function printingOf(ledger: Ledger, itemId: string): string {
  const item = ledger.items.get(itemId);
  return item ? printingKey(item) : '';
}

/** The keys of a day's records, a line each, and what they took from the cards that they link. */
interface DayIndex {
  text: string;
  items: Ledger['items'];
  itemIds: string[];
  printings: string[];
}

function indexDay(ledger: Ledger, day: Day): DayIndex {
  const printings = new Map<string, string>();
  const keys = transactionsOf(day).map(record => {
    const lines = linesOf(ledger, record);
    const given = record.kind === 'tradein' ? lines.map(line => line.name) : [];
    const paid = paymentsOf(record).map(({ method }) => methodLabels[method]);
    let key = searchKey(...record.cardNames, ...given, ...paid, record.notes);
    for (const { itemId } of lines) {
      const printing = printingOf(ledger, itemId);
      printings.set(itemId, printing);
      key += ` ${printing}`;
    }
    return key;
  });
  return {
    text: keys.join('\n'),
    items: ledger.items,
    itemIds: [...printings.keys()],
    printings: [...printings.values()],
  };
}

const indexes = new WeakMap<Day, DayIndex>();

/** An edit of a card costs only the days that sold it, and only when its set changed. */
export function searchText(ledger: Ledger, day: Day): string {
  const known = indexes.get(day);
  const stands =
    known &&
    (known.items === ledger.items ||
      known.itemIds.every((id, at) => printingOf(ledger, id) === known.printings[at]));
  const index = stands ? known : indexDay(ledger, day);
  index.items = ledger.items;
  indexes.set(day, index);
  return index.text;
}

/** A day's live records that match, oldest first. */
export function matchesOn(ledger: Ledger, day: Day, search: Search): Transaction[] {
  if (search.words.length === 0) return transactionsOf(day);
  const text = searchText(ledger, day);
  if (!search.matches(text)) return [];
  const keys = text.split('\n');
  return transactionsOf(day).filter((_, at) => search.matches(keys[at] ?? ''));
}
