import clamp from 'lodash-es/clamp';
import { priceOfUnits } from '../../../shared/ledger/costing/pricing';
import type { InventoryItem } from '../../../shared/ledger/model/records';
import type { MoneyText } from '../../../shared/utils/moneyText';
import { sameName } from '../../../shared/utils/text';
import { typedCents, typedCount } from '../../../shared/utils/typedText';
import { followPricing } from '../DealCards/pricing';
import { listedCards, withUnitOf, type EntryValues } from './entryForm';

export interface Surroundings {
  money: MoneyText;
  /** The most copies of an item that the record may link. */
  most: (itemId: string) => number;
  /** The toggle, as the seller last left it for each kind of deal. */
  addToInventory: Record<'buyin' | 'tradein', boolean>;
}

type Patch = Partial<EntryValues>;

/** With one item linked to a sale, Card count moves its copies, as far as there are any. */
function copiesFor({ kind, count, links, names }: EntryValues, { most }: Surroundings): Patch {
  const [only, ...others] = links;
  const cards = typedCount(count);
  if (kind !== 'sale' || !only || others.length > 0 || cards === undefined) return {};
  const units = clamp(cards - names.length, 1, Math.max(1, most(only.itemId), only.units));
  return { links: [{ ...only, units }] };
}

/** The count follows the cards until the seller sets it, and still rises with them after that. */
function countFor(before: EntryValues, values: EntryValues): Patch {
  const listed = listedCards(values);
  if (!values.countSet) return { count: String(Math.max(1, listed)) };
  const least = listed - values.uncountedUnits;
  const outgrown = listed > listedCards(before) && least > (typedCount(values.count) ?? 0);
  return outgrown ? { count: String(least) } : {};
}

/** What was typed as paid for a buy-in is still paid by the seller once it becomes a trade. */
function kindFor({ kind, amount }: EntryValues, { addToInventory }: Surroundings): Patch {
  if (kind === 'sale') return {};
  const paid = kind === 'tradein' && amount !== '';
  return { addToInventory: addToInventory[kind], ...(paid && { direction: 'paid' }) };
}

/** The values after a change, with all that follows from it. */
export function afterChange(before: EntryValues, patch: Patch, around: Surroundings): EntryValues {
  const values = { ...before, ...patch };
  if (patch.kind !== undefined) Object.assign(values, kindFor(values, around));
  if (patch.count === undefined) Object.assign(values, countFor(before, values));
  else Object.assign(values, { countSet: true }, copiesFor(values, around));
  if (!values.amountSet && values.kind === 'sale') {
    const price = priceOfUnits(values.links);
    values.amount = price > 0 ? around.money.typed(price) : '';
  }
  return Object.assign(values, followPricing(before, values, around.money));
}

/** One more copy of a card. On a sale it takes the place of its name, if that was typed before. */
export function withCard({ kind, names, links }: EntryValues, item: InventoryItem): Patch {
  const typed = kind === 'sale' ? names.findIndex(name => sameName(name, item.name)) : -1;
  return { links: withUnitOf(links, item), names: names.filter((_, at) => at !== typed) };
}

/**
 * A tap on a stock chip. On a new sale, a price that found the chip was that card's sticker, so the
 * total goes on to follow the cards. A pinned item takes a count that was typed before it.
 */
export function withChip(
  values: EntryValues,
  item: InventoryItem,
  { money, most, pinned }: { money: MoneyText; most: number; pinned: boolean },
): Patch {
  const linked = values.links.find(link => link.itemId === item.id)?.units ?? 0;
  const takesCount = pinned && values.countSet && listedCards(values) === 0;
  const wasSticker =
    values.updatedAt === null && typedCents(money, values.amount) === item.sellCents;
  return {
    ...(linked < most && withCard(values, item)),
    ...(takesCount ? { count: values.count } : wasSticker && { amountSet: false }),
  };
}

/** A chip's X. The price that found the only card stays, so that the right one is a tap away. */
export function withoutChip(values: EntryValues, item: InventoryItem, pinned: boolean): Patch {
  const links = values.links.filter(link => link.itemId !== item.id);
  return { links, ...(links.length === 0 && !pinned && { amountSet: true }) };
}
