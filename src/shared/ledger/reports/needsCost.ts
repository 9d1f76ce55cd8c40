import sumBy from 'lodash-es/sumBy';
import uniqBy from 'lodash-es/uniqBy';
import type { DayKey } from '../../utils/days';
import { perObject } from '../../utils/memo';
import { priceOfUnits } from '../costing/pricing';
import { certaintyOf } from '../costing/profit';
import { stockOf, type Stock } from '../costing/stock';
import type { Day, Ledger } from '../model/ledger';
import { linkedLinesOf } from '../model/lines';
import { daysIn, transactionsOf } from '../model/lookup';
import type { Order } from '../model/records';
import { suggestStock } from './inventory';
import { stockAtPrice } from './stickers';

const MATCHES_PER_NAME = 4;

const needingCostOn = perObject((day: Day) =>
  transactionsOf(day).filter(
    (record): record is Order => record.kind === 'sale' && certaintyOf(record) !== 'known',
  ),
);

/** The sales of these days whose cost is wholly or partly unknown, newest first. */
export function salesNeedingCost(ledger: Ledger, from: DayKey, to: DayKey) {
  const sales = daysIn(ledger, from, to).flatMap(needingCostOn).reverse();
  return { sales, revenueCents: sumBy(sales, 'totalCents') };
}

/** The cards of a sale that are not linked and have no cost, and the price less the linked stickers. */
export function uncostedPart(ledger: Ledger, sale: Order) {
  const linked = linkedLinesOf(ledger, sale).map(({ itemId, units }) => ({
    units,
    sellCents: ledger.items.get(itemId)?.sellCents ?? 0,
  }));
  const cards =
    sale.otherCostCents === undefined && !sale.estimate
      ? sale.cardCount - sumBy(linked, 'units')
      : 0;
  return cards > 0
    ? { cards, priceCents: Math.max(0, sale.totalCents - priceOfUnits(linked)) }
    : null;
}

/** How many copies one tap links: all that are missing if the item is sold by the handful. */
export function copiesToLink(ledger: Ledger, sale: Order, { item, left }: Stock, pinned: boolean) {
  const part = uncostedPart(ledger, sale);
  if (!part) return 0;
  const all = pinned || item.sellCents * part.cards === part.priceCents;
  return Math.min(left, all ? part.cards : 1);
}

/** The cards in stock that a sale probably sold: by its typed names, by its price, then the pinned. */
export function likelyStock(ledger: Ledger, sale: Order, pinnedIds: readonly string[]): Stock[] {
  const part = uncostedPart(ledger, sale);
  if (!part) return [];
  const linkedNames = linkedLinesOf(ledger, sale).map(line => line.name);
  const found = [
    ...sale.cardNames
      .filter(name => !linkedNames.includes(name))
      .flatMap(name => suggestStock(ledger, name, MATCHES_PER_NAME)),
    ...stockAtPrice(ledger, part.priceCents),
    ...stockAtPrice(ledger, part.priceCents / part.cards),
    ...pinnedIds.flatMap(id => ledger.items.get(id) ?? []).map(item => stockOf(ledger, item)),
  ];
  return uniqBy(found, stock => stock.item.id).filter(stock => stock.left > 0);
}

/** The sales that a percentage can give a cost. The others wait for a linked card's buy price. */
export const withUncostedCards = (ledger: Ledger, sales: readonly Order[]) =>
  sales.filter(sale => uncostedPart(ledger, sale));
