import { perObject } from '../../utils/memo';
import type { Search } from '../../utils/search/search';
import {
  keyList,
  mergedKey,
  nameKey,
  searchKey,
  type SearchKey,
} from '../../utils/search/searchKey';
import { paymentsOf } from '../costing/profit';
import { itemIdsOf } from '../model/itemEvents';
import type { Day, Ledger } from '../model/ledger';
import { saleOf } from '../model/lookup';
import { methodLabels, type InventoryItem, type Refund, type Transaction } from '../model/records';
import { dayKindLabels } from './dayBook';
import { listedOn, refundsOn, type Listed } from './dayRecords';
import { refundedNames } from './recordText';

const printingKey = perObject((item: InventoryItem) =>
  searchKey(item.setName, item.number, item.variant),
);

/** Whether a search tells two versions of a card apart. */
const readAlike = (was?: InventoryItem, now?: InventoryItem) =>
  was === now ||
  (!!was && !!now && was.name === now.name && printingKey(was).spaced === printingKey(now).spaced);

/** The keys of a day's records, and what they took from records elsewhere. */
interface DayIndex {
  keys: SearchKey;
  items: Ledger['items'];
  linked: Map<string, InventoryItem | undefined>;
  sales: (Transaction | undefined)[];
}

const salesRefunded = (ledger: Ledger, day: Day) =>
  refundsOn(day).map(refund => saleOf(ledger, refund));

function indexDay(ledger: Ledger, day: Day): DayIndex {
  const linked: DayIndex['linked'] = new Map();

  function transactionKey(record: Transaction): SearchKey {
    const { cardNames, lines = [], notes } = record;
    const given = lines.map(line => line.name).filter(name => !cardNames.includes(name));
    const methods = paymentsOf(record).map(({ method }) => methodLabels[method]);
    const keys = cardNames.concat(given, methods).map(name => nameKey(name));
    if (notes) keys.push(searchKey(notes));
    for (const itemId of itemIdsOf(record)) {
      const item = ledger.items.get(itemId);
      linked.set(itemId, item);
      if (!item) continue;
      keys.push(printingKey(item));
      // It was renamed, or sold before it had a name.
      if (!cardNames.includes(item.name) && !given.includes(item.name)) {
        keys.push(nameKey(item.name));
      }
    }
    return mergedKey(keys);
  }

  const refundKey = (refund: Refund) =>
    searchKey(
      ...refundedNames(ledger, refund),
      dayKindLabels.refund.one,
      methodLabels[refund.method],
    );

  const keys = listedOn(day).map(record =>
    record.kind === 'refund' ? refundKey(record) : transactionKey(record),
  );
  return {
    keys: keyList(keys),
    items: ledger.items,
    linked,
    sales: salesRefunded(ledger, day),
  };
}

const indexes = new WeakMap<Day, DayIndex>();

/** A day is indexed again only when it changes, or a card that it links or a sale that it refunds. */
export function searchKeysOn(ledger: Ledger, day: Day): SearchKey {
  const known = indexes.get(day);
  const sales = salesRefunded(ledger, day);
  const stands =
    known?.sales.every((sale, at) => sale === sales[at]) &&
    (known.items === ledger.items ||
      [...known.linked].every(([itemId, item]) => readAlike(item, ledger.items.get(itemId))));
  const index = known && stands ? known : indexDay(ledger, day);
  index.items = ledger.items;
  indexes.set(day, index);
  return index.keys;
}

/** A day's live records that match, oldest first. */
export function matchesOn(ledger: Ledger, day: Day, search: Search): Listed[] {
  if (search.words.length === 0) return listedOn(day);
  const places = search.placesIn(searchKeysOn(ledger, day));
  if (places.length === 0) return [];
  const records = listedOn(day);
  return places.flatMap(place => records[place] ?? []);
}
