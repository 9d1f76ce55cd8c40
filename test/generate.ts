import memoize from 'lodash-es/memoize';
import {
  conditions,
  mainMethods,
  type StoredRecord,
  type InventoryItem,
  type LinkedLine,
} from '../src/shared/ledger/model/records';
import { addDays, utcOf, type DayKey } from '../src/shared/utils/dates/days';

/* eslint-disable no-bitwise */
/** Mulberry32: the same numbers in [0, 1) for the same seed. */
export function seededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}
/* eslint-enable no-bitwise */

const HEADS = 'Ember Tidal Gloom Storm Élan Iron Frost Verdant Astral Hollow Gilded Feral'.split(
  ' ',
);
const BODIES = 'Drake Golem Sprite Warden Serpent Oracle Knight Wisp Titan Lynx Héron'.split(' ');
const TAILS = ['', '', ' ex', ' V', ' Prime', ', the Unbound', ' of the Deep', '’s Rival'];
const NOTES = ['', '', '', '', '', 'Regular customer', 'Bundle discount', 'Hold until Sunday'];

export interface LedgerSize {
  orders: number;
  /** The newest day. */
  today: DayKey;
  items?: number;
  photos?: number;
  ordersPerDay?: number;
  seed?: number;
}

/**
 * A made-up shop's history, newest day first. A fifth of its sales link stock while any is left,
 * and each day has a few deals and a cost. Photos are rows only, with no files.
 */
export function generateRecords(size: LedgerSize): StoredRecord[] {
  const { orders, today, items = 0, photos = 0, ordersPerDay = 100, seed = 1 } = size;
  const random = seededRandom(seed);
  const below = (limit: number) => Math.floor(random() * limit);
  const pick = <T>(list: readonly T[]) => list[below(list.length)] as T;
  const cardName = () => `${pick(HEADS)} ${pick(BODIES)}${pick(TAILS)}`;
  const hex = (digits: number) =>
    below(16 ** digits)
      .toString(16)
      .padStart(digits, '0');
  const uuid = () => `${hex(8)}-${hex(4)}-4${hex(3)}-a${hex(3)}-${hex(6)}${hex(6)}`;
  const deviceId = uuid();
  const daysAgo = memoize((days: number) => addDays(today, -days));
  const opening = memoize((dayKey: DayKey) => utcOf(dayKey) + 14 * 3_600_000);
  const stamps = (dayKey: DayKey) => {
    const createdAt = new Date(opening(dayKey) + below(8 * 3_600_000)).toISOString();
    return { id: uuid(), createdAt, updatedAt: createdAt, deletedAt: null, deviceId };
  };

  const stock = Array.from({ length: items }, () => {
    const acquiredAt = daysAgo(below(120));
    const buyCents = 50 * (1 + below(80));
    const item: InventoryItem = {
      ...stamps(acquiredAt),
      name: cardName(),
      setName: `${pick(HEADS)} Skies`,
      condition: pick(conditions),
      buyCents,
      sellCents: 2 * buyCents,
      quantity: 2 + below(10),
      acquiredAt,
      status: 'in_stock',
      soldOrderId: null,
      notes: '',
    };
    return { item, left: item.quantity };
  });
  const entries: StoredRecord[] = [];

  function takeLines(): LinkedLine[] {
    const shelf = random() < 0.2 ? stock[below(items)] : undefined;
    if (!shelf || shelf.left === 0) return [];
    shelf.left -= 1;
    const { id: itemId, name, buyCents: costCents } = shelf.item;
    return [{ itemId, name, units: 1, costCents }];
  }

  for (let index = 0; index < orders; index += 1) {
    const dayKey = daysAgo(Math.floor(index / ordersPerDay));
    const [line] = takeLines();
    const cardNames = line ? [line.name] : Array.from({ length: below(3) }, cardName);
    const rung = { dayKey, cardNames, notes: pick(NOTES), method: pick(mainMethods) };
    const sale = stamps(dayKey);
    entries.push([
      'orders',
      {
        ...sale,
        ...rung,
        kind: 'sale',
        cardCount: line ? 1 : Math.max(1, cardNames.length + below(3)),
        totalCents: line ? 2 * line.costCents : 100 * (1 + below(90)),
        inventoryItemIds: line ? [line.itemId] : [],
        costBasisCents: line?.costCents ?? 0,
        ...(line && { lines: [line] }),
      },
    ]);
    if (Math.floor(((index + 1) * photos) / orders) > Math.floor((index * photos) / orders)) {
      const photo = stamps(dayKey);
      const file = { fileName: `${photo.id}.jpg`, width: 1536, height: 2048 };
      entries.push(['photos', { ...photo, ...file, dayKey, ownerType: 'order', ownerId: sale.id }]);
    }
    if (index % 20 === 19) {
      const amount = 100 * (1 + below(150));
      const money =
        index % 40 === 19
          ? ({ kind: 'buyin', paidCents: amount, tradeDiffCents: 0 } as const)
          : ({ kind: 'tradein', paidCents: 0, tradeDiffCents: amount - 10_000 } as const);
      entries.push(['deals', { ...stamps(dayKey), ...rung, ...money, cardCount: 2 + below(20) }]);
    }
    if (index % ordersPerDay === 0) {
      entries.push([
        'dailyCosts',
        { ...stamps(dayKey), dayKey, label: 'Table', amountCents: 7500 },
      ]);
    }
  }
  return [...entries, ...stock.map(({ item }): StoredRecord => ['inventory', item])];
}
