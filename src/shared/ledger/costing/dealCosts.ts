import clamp from 'lodash-es/clamp';
import differenceBy from 'lodash-es/differenceBy';
import uniqBy from 'lodash-es/uniqBy';
import { bounds } from '../../utils/bounds';
import { derivedId } from '../../utils/derivedId';
import { sameJson } from '../../utils/json';
import { share } from '../../utils/money';
import { foldText, sameName } from '../../utils/text';
import type { Ledger } from '../model/ledger';
import { countedLines, typedCardsOf, unitsOf } from '../model/lines';
import { isLive, type Deal, type InventoryItem } from '../model/records';
import { certaintyOf, costToPlace } from './profit';
import { claimsOn, fixedWhenStocked, spreadOver } from './spread';
import { updated } from './updated';

/** A deal's items with their shares of its cost. */
export function withShares(ledger: Ledger, deal: Deal): InventoryItem[] {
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

/** The cards that were stocked from a deal, in the order of their stocking, with their copies. */
export function stockedCards(ledger: Ledger, dealId: string) {
  return claimsOn(ledger, dealId).flatMap(({ item, units }) =>
    units > 0
      ? { item, units: Math.min(units, item.quantity), name: item.unnamed ? undefined : item.name }
      : [],
  );
}

/** The id of an item that a deal stocks: the first, second and so on of those that have this key. */
export const stockedId = (dealId: string, key: string, copy: number) =>
  derivedId(dealId, key, copy);

/** The names that were typed on a deal, less those whose cards have since been renamed or found not to be there. */
export function namesThatHold(
  ledger: Ledger,
  deal: Deal,
  stocked: ReturnType<typeof stockedCards>,
) {
  const { names } = typedCardsOf(deal);
  if (!ledger.dealItems.get(deal.id)) return names;
  const nameOf = new Map(stocked.map(card => [card.item.id, card.name]));
  return countedLines({ count: 0, names }, []).flatMap(({ id: key, name = '' }) => {
    const id = stockedId(deal.id, key, 1);
    return !ledger.items.get(id) || sameName(nameOf.get(id) ?? '', name) ? name : [];
  });
}

/** The deal with a count and names that include its stocked cards, if that changes them. */
export function withStockedCards(ledger: Ledger, deal: Deal): Deal[] {
  if (!isLive(deal)) return [];
  const typed = typedCardsOf(deal);
  const stocked = stockedCards(ledger, deal.id);
  const names = uniqBy(
    stocked.flatMap(card => card.name ?? []),
    foldText,
  );
  const held = namesThatHold(ledger, deal, stocked);
  const cards = {
    count: clamp(unitsOf(stocked), typed.count, bounds.maxCards),
    names: [...held, ...differenceBy(names, held, foldText)],
  };
  const caches = {
    cardCount: cards.count,
    cardNames: cards.names,
    typedCards: sameJson(cards, typed) ? undefined : typed,
  };
  const { cardCount, cardNames, typedCards } = deal;
  return sameJson(caches, { cardCount, cardNames, typedCards }) ? [] : [{ ...deal, ...caches }];
}
