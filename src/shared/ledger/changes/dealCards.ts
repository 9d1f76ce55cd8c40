import intersection from 'lodash-es/intersection';
import partition from 'lodash-es/partition';
import sortBy from 'lodash-es/sortBy';
import { sameJson } from '../../utils/json';
import { share } from '../../utils/money';
import { Refusal } from '../../utils/refusal';
import { counted, foldText, sameName } from '../../utils/text';
import { namesThatHold, stockedCards, stockedId } from '../costing/dealCosts';
import { costToPlace } from '../costing/profit';
import { claimsOn, spreadOver, type Claim, type Spread } from '../costing/spread';
import type { Ledger } from '../model/ledger';
import { BLANK_ID, countedLines, typedCardsOf, unitsOf } from '../model/lines';
import {
  isLive,
  type Deal,
  type InventoryItem,
  type StoredRecord,
  type TheirLine,
  type UnlistedLine,
} from '../model/records';
import { momentAfter, type Moment } from '../model/stamps';
import { newItem } from './stock/items';
import type { TransactionInput } from './transactions';

// The other party's side of a deal: its lines, and the items that they become.

/** A line of the cards that came in. With an item, it is in inventory already. */
export interface IncomingLine extends TheirLine {
  itemId?: string;
}

export interface Stocking {
  /** Minted when the sheet opens, so that storing the same lines again adds nothing. */
  batchId: string;
  /** "buy-in Jan 9", for the names of cards that have none. */
  dealName: string;
}

type Incoming = Pick<TransactionInput, 'id' | 'theirs' | 'stocking'>;

/** A deal's live items. */
export function itemsOfDeal(ledger: Ledger, deal: Pick<Deal, 'id'>): InventoryItem[] {
  return (ledger.dealItems.get(deal.id) ?? []).filter(isLive);
}

/** Those of them that were stocked by their values alone, in the order of their stocking. */
export const unnamedItemsOf = (ledger: Ledger, deal: Pick<Deal, 'id'>) =>
  sortBy(
    itemsOfDeal(ledger, deal).filter(item => item.unnamed),
    'createdAt',
  );

/** What all of a line's copies are worth, if it has a value. */
export const lineWorthOf = ({ valueCents, units, together }: TheirLine) =>
  valueCents === undefined || together ? valueCents : valueCents * units;

const asIncoming = (line: UnlistedLine): TheirLine =>
  line.id === BLANK_ID ? { ...line, together: true } : line;

/** A deal's cards: those in inventory, then those that it only counts, names or prices. */
export function theirLinesOf(ledger: Ledger, deal: Deal): IncomingLine[] {
  const cards = stockedCards(ledger, deal.id);
  const [{ count }, names] = [typedCardsOf(deal), namesThatHold(ledger, deal, cards)];
  const stocked = cards.map(({ item, units, name }) => ({
    id: item.id,
    itemId: item.id,
    units,
    // Spelled as the deal has it, so that it is not taken for another card.
    name: name && (names.find(typed => sameName(typed, name)) ?? name),
  }));
  return [...stocked, ...(deal.theirs ?? countedLines({ count, names }, stocked).map(asIncoming))];
}

/** The lines that go into inventory. Cards that an earlier stocking passed over go only with a value. */
export function linesToStock({ theirs = [], stocking }: Incoming): IncomingLine[] {
  const stockedBefore = theirs.some(line => line.itemId !== undefined);
  const passedOver = (line: TheirLine) =>
    stockedBefore && line.together && !line.name && line.valueCents === undefined;
  return stocking ? theirs.filter(line => !line.itemId && line.units > 0 && !passedOver(line)) : [];
}

/** What a deal stores of its cards. Stocked ones add their own count and names, with no edit of it. */
export function incomingFields(ledger: Ledger, input: Incoming) {
  const { theirs = [] } = input;
  const previous = ledger.deals.get(input.id);
  const was = previous && typedCardsOf(previous);
  const toStock = new Set(linesToStock(input));
  const [stocked, others] = partition(
    theirs,
    line => line.itemId !== undefined || toStock.has(line),
  );
  const total = unitsOf(theirs);
  const count = was && Math.max(was.count, unitsOf(stocked)) === total ? was.count : total;
  const unclaimed = [...others, ...stocked].filter(line => line.name);
  const kept = (was?.names ?? []).filter(name => {
    const at = unclaimed.findIndex(line => sameName(line.name ?? '', name));
    return at >= 0 && unclaimed.splice(at, 1);
  });
  const names = [...kept, ...intersection(others, unclaimed).flatMap(line => line.name ?? [])];
  const implied = countedLines({ count, names }, stocked).map(asIncoming);
  const bare = (lines: TheirLine[]) => lines.map(line => ({ ...line, id: '' }));
  return {
    cardCount: count,
    cardNames: names,
    typedCards: undefined,
    theirs: others.length === 0 || sameJson(bare(others), bare(implied)) ? undefined : others,
  };
}

const claimOf = (line: TheirLine): Claim => ({
  units: line.units,
  weight: lineWorthOf(line),
  fixedCents: line.fixedCents,
});

/** What each line would cost once it had joined the cards that the deal already has. */
export function spreadLines(ledger: Ledger, deal: Deal, lines: readonly TheirLine[]): Spread {
  const existing = claimsOn(ledger, deal.id);
  const spread = spreadOver(costToPlace(deal), [...existing, ...lines.map(claimOf)]);
  return { ...spread, costs: spread.costs.slice(existing.length) };
}

/**
 * The ids of the items that a deal's lines become. Two phones make one item of a card that the deal
 * already listed, or that both entered alike in every way, and otherwise two.
 */
export function itemIdsFor(ledger: Ledger, input: Incoming): string[] {
  const deal = ledger.deals.get(input.id);
  const listed = new Set(deal && theirLinesOf(ledger, deal).map(line => line.id));
  const copies = new Map<string, number>();
  return linesToStock(input).map(line => {
    const { name = '', setName = '', condition = 'NM', units, valueCents } = line;
    const key = listed.has(line.id)
      ? line.id
      : [foldText(name), foldText(setName), condition, units, valueCents].join('\n');
    for (let copy = (copies.get(key) ?? 0) + 1; ; copy += 1) {
      const id = stockedId(input.id, key, copy);
      copies.set(key, copy);
      if (!ledger.items.get(id)) return id;
    }
  });
}

/** The items for a deal's lines, once the deal itself is in the ledger. */
export function stockDeal(
  ledger: Ledger,
  input: Incoming,
  ids: string[],
  moment: Moment,
): StoredRecord[] {
  const [deal, lines] = [ledger.deals.get(input.id), linesToStock(input)];
  if (!input.stocking) return [];
  if (!deal || !isLive(deal)) throw new Refusal('This deal has been deleted');
  const { batchId, dealName } = input.stocking;
  if (itemsOfDeal(ledger, deal).some(item => item.batchId === batchId)) return [];
  const { costs, overCents } = spreadLines(ledger, deal, lines);
  if (overCents > 0 && lines.some(line => line.fixedCents)) {
    throw new Refusal(
      deal.kind === 'buyin'
        ? 'The fixed costs add up to more than the deal cost'
        : 'The fixed costs add up to more than the trade cost. Link the cards that you gave, or type what you paid for them',
    );
  }
  const { now } = momentAfter(moment, ledger.dealItems.get(deal.id) ?? []);
  return lines.map((line, at) => {
    const { name, setName = null, condition = 'NM', units, fixedCents } = line;
    const worth = lineWorthOf(line);
    const lotCents = fixedCents ?? costs[at] ?? 0;
    const place = (input.theirs?.indexOf(line) ?? 0) + 1;
    const madeUp = `${line.together && units > 1 ? counted(units, 'card') : `Card ${place}`}, ${dealName}`;
    const item = newItem(
      {
        id: ids[at] ?? '',
        name: name ?? madeUp,
        setName,
        condition,
        quantity: units,
        buyCents: share(lotCents, 1, units),
        sellCents: share(worth ?? 0, 1, units),
        acquiredAt: deal.dayKey,
        notes: '',
      },
      // Odd cents go to the earlier card, so each is made just after the one above it.
      { ...moment, now: now + at },
    );
    const claim = fixedCents === undefined && {
      lotWeight: worth ?? 0,
      hasValue: worth !== undefined,
    };
    const unnamed = name === undefined || undefined;
    return ['inventory', { ...item, dealId: deal.id, batchId, lotCents, unnamed, ...claim }];
  });
}
