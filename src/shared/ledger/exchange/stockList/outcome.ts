import { share } from '../../../utils/money';
import { recountProblem } from '../../changes/stock/items';
import type { PriceChange } from '../../changes/stock/prices';
import { sourceDealOf } from '../../costing/stock/ancestry';
import type { Stock } from '../../costing/stock/stock';
import { eventsOf } from '../../costing/stock/stockMoves';
import type { Ledger } from '../../model/ledger';
import type { InventoryItem } from '../../model/records';
import type { ListedCard } from './reading/readCards';
import type { Batch } from './reading/rowReader';

/** Copies that become a row. */
export interface Addition {
  card: ListedCard;
  batch: Batch;
  /** Its place among its card's batches, from which its id follows. */
  index: number;
  sellCents: number;
}

export interface Recount {
  stock: Stock;
  units: number;
  /** The count is that of the moment just after this. */
  after: { dayKey: string; createdAt: string };
  /** For a count that was edited in a shared list. */
  sharedAt?: string;
  /** What is left once the sales since then are taken off. */
  left: number;
}

/** Other details for a card. In both, null is a field that is empty. */
export type CardEdit = [
  itemId: string,
  from: Record<string, string | null>,
  to: Record<string, string | null>,
];

/** What importing a list would do, once it is known what the list is. */
export interface ListOutcome {
  additions: Addition[];
  /** The new copies: how many, and those that the list gives no price. */
  fresh: { copies: number; pricedAtCost: number; unpriced: number };
  /** The listed copies of cards that are already here. */
  heldCopies: number;
  /** The list's price for each card that is here, changed or not. */
  prices: [item: InventoryItem, priceCents: number][];
  recounts: Recount[];
  /** Cards in stock whose cost is unknown, with a copy's cost where the list has one. */
  uncosted: { item: InventoryItem; copies: number; priceCents: number; buyCents?: number }[];
  /** What the cards cost that this same list brought before: all of them, and those that it has no cost for. */
  earlier: { allCents: number; unlistedCents: number };
  /** From a shared list. */
  edits: CardEdit[];
  buyPrices: PriceChange[];
  /** What the list says and the import leaves, each in a sentence that names its card. */
  notApplied: string[];
}

export const noOutcome = (): ListOutcome => ({
  additions: [],
  fresh: { copies: 0, pricedAtCost: 0, unpriced: 0 },
  heldCopies: 0,
  prices: [],
  recounts: [],
  uncosted: [],
  earlier: { allCents: 0, unlistedCents: 0 },
  edits: [],
  buyPrices: [],
  notApplied: [],
});

/** What one copy costs, to the nearest cent. */
export function costOfEach(cents: number | undefined, copies: number): number | undefined {
  if (cents === undefined) return undefined;
  // BigInt is slow on Hermes, and most lists divide exactly.
  return cents % copies === 0 ? cents / copies : share(cents, 1, copies);
}

/** The list's price, or else its cost, or else none. */
export const startingPrice = ({ priceCents, costCents, quantity }: Batch) =>
  priceCents ?? costOfEach(costCents, quantity) ?? 0;

export function addBatch(
  { additions, fresh }: ListOutcome,
  card: ListedCard,
  batch: Batch,
  index: number,
) {
  const sellCents = startingPrice(batch);
  additions.push({ card, batch, index, sellCents });
  fresh.copies += batch.quantity;
  if (sellCents === 0) fresh.unpriced += batch.quantity;
  else if (batch.priceCents === undefined) fresh.pricedAtCost += batch.quantity;
}

/** Notes a card that the list may give a cost. That of a deal's card follows from its deal. */
export function noteUncosted(
  outcome: ListOutcome,
  ledger: Ledger,
  stock: Stock,
  listed: { priceCents?: number; buyCents?: number },
) {
  const { item, costUnknown, acquired } = stock;
  if (!costUnknown || !stock.listed || sourceDealOf(ledger, item)) return;
  const { priceCents = item.sellCents, buyCents } = listed;
  outcome.uncosted.push({ item, copies: Math.max(1, acquired), priceCents, buyCents });
}

/** Notes a card that this same list brought before, so that a total paid is not spent on it twice. */
export function noteEarlier(
  { earlier }: ListOutcome,
  { item, costUnknown, buyCents }: Stock,
  batch: Batch,
) {
  if (costUnknown) return;
  const cents = item.costUnknown
    ? buyCents * item.quantity
    : (item.lotCents ?? item.buyCents * item.quantity);
  earlier.allCents += cents;
  if (batch.costCents === undefined) earlier.unlistedCents += cents;
}

/** Notes a count that is not the card's, unless it cannot be taken. */
export function noteCount(outcome: ListOutcome, ledger: Ledger, stock: Stock, units: number): void {
  if (units === stock.left) return;
  const { item } = stock;
  const problem = recountProblem(ledger, stock, units);
  // It follows what this phone knew, so a sale that another phone has yet to send still counts.
  const after = eventsOf(ledger, item.id).at(-1) ?? {
    dayKey: item.acquiredAt,
    createdAt: item.createdAt,
  };
  if (problem) outcome.notApplied.push(`${item.name}: a count of ${units}. ${problem}`);
  else outcome.recounts.push({ stock, units, after, left: units });
}
