import clamp from 'lodash-es/clamp';
import sumBy from 'lodash-es/sumBy';
import uniq from 'lodash-es/uniq';
import uniqBy from 'lodash-es/uniqBy';
import type { DayKey } from '../../../utils/dates/days';
import { perObject } from '../../../utils/memo';
import type { CostedLine } from '../../costing/lineCosts';
import { certaintyOf, needsCost } from '../../costing/profit';
import { costedAtStickers, returnsOf } from '../../costing/returns';
import { sourceDealOf } from '../../costing/stock/ancestry';
import { stockOf, type Stock } from '../../costing/stock/stock';
import type { Day, Ledger } from '../../model/ledger';
import { daysIn, refundsOf, transactionsOf } from '../../model/lookup';
import { isLive, type Deal, type Order } from '../../model/records';
import { pinnedIdsOf } from '../shopSettings';
import { unknownRefundedOn } from '../totals';
import { suggestStock } from './inventory';
import { itemsAtPrice, itemsNearPrice } from './stickers';

const MATCHES_PER_NAME = 4;
const MOST_AT_A_PRICE = 30;

const needingCostOn = perObject((day: Day) =>
  transactionsOf(day).filter(
    (record): record is Order => record.kind === 'sale' && needsCost(record),
  ),
);

/** The sales of these days that have a card of unknown cost, newest first. */
export function salesNeedingCost(ledger: Ledger, from: DayKey, to: DayKey) {
  const days = daysIn(ledger, from, to);
  const sales = days.flatMap(needingCostOn).reverse();
  return { sales, revenueCents: sumBy(sales, 'totalCents') - unknownRefundedOn(days) };
}

/** A line whose cost is unknown, and how many of its copies have come back. */
export interface UncostedLine extends CostedLine {
  back: number;
}

/** A sale's lines of unknown cost. Those that have all come back are left out: they move no profit. */
export function uncostedLines(ledger: Ledger, sale: Order): UncostedLine[] {
  const lines = costedAtStickers(ledger, sale);
  const { byLine } = returnsOf(lines, refundsOf(ledger, sale.id));
  return lines
    .map(line => ({ ...line, back: byLine.get(line.id) ?? 0 }))
    .filter(line => line.source === 'unknown' && line.back < line.units);
}

/** The trade of unknown cost that a card came in. Its cost is given there, and not as a buy price. */
export function uncostedTradeOf(ledger: Ledger, itemId = ''): Deal | undefined {
  const deal = sourceDealOf(ledger, ledger.items.get(itemId));
  return deal && isLive(deal) && certaintyOf(deal) !== 'known' ? deal : undefined;
}

/** What one copy of a line went for. */
const priceOfEach = (line: CostedLine) => line.valueCents ?? line.rungCents / line.units;

/** How many copies one tap links: all of the line's if the item is sold by the handful. */
export function copiesToLink(ledger: Ledger, line: CostedLine, { item, left }: Stock): number {
  const alike = line.name !== undefined || line.valueCents !== undefined;
  const all =
    alike || pinnedIdsOf(ledger).includes(item.id) || item.sellCents === priceOfEach(line);
  return clamp(left, 1, all ? line.units : 1);
}

/** The cards in stock that a line probably was: by its name, by its price, then the pinned. */
export function likelyStock(ledger: Ledger, line: CostedLine): Stock[] {
  const prices = uniq([line.valueCents ?? line.rungCents, Math.round(priceOfEach(line))]);
  const exact = prices.flatMap(cents => itemsAtPrice(ledger, cents, MOST_AT_A_PRICE));
  const near = itemsNearPrice(ledger, prices.at(-1) ?? 0, MATCHES_PER_NAME);
  const pinned = pinnedIdsOf(ledger).flatMap(id => ledger.items.get(id) ?? []);
  // Pins are sold by the handful, so they are less likely than a near price to be a single card.
  const items = line.units > 1 ? [...exact, ...pinned, ...near] : [...exact, ...near, ...pinned];
  const found = [
    ...(line.name ? suggestStock(ledger, line.name, MATCHES_PER_NAME) : []),
    ...items.map(item => stockOf(ledger, item)),
  ];
  return uniqBy(found, stock => stock.item.id).filter(stock => stock.left > 0);
}
