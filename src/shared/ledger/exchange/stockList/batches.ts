import clamp from 'lodash-es/clamp';
import sortBy from 'lodash-es/sortBy';
import sum from 'lodash-es/sum';
import sumBy from 'lodash-es/sumBy';
import { foldText } from '../../../utils/text';
import type { Stock } from '../../costing/stock/stock';
import { costOfEach, startingPrice } from './outcome';
import type { Batch } from './reading/rowReader';

// Which of a card's rows in a list is which of its batches in stock.

/** Rows, and the batches that they are of. More than one of either cannot be told apart. */
export interface Pairing {
  rows: Batch[];
  stocks: Stock[];
}

/** The pairings, and what is in none. */
export interface Paired extends Pairing {
  pairings: Pairing[];
}

type Mark = string | number | undefined;

/** What tells batches apart, the surest first. A row may lack any of them. */
const marks: [ofRow: (row: Batch) => Mark, ofStock: (stock: Stock) => Mark][] = [
  [row => foldText(row.notes), ({ item }) => foldText(item.notes)],
  [row => row.acquiredAt, ({ item }) => item.acquiredAt],
  [
    row => costOfEach(row.costCents, row.quantity),
    ({ item }) => (item.costUnknown ? undefined : item.buyCents),
  ],
  [startingPrice, ({ item }) => item.sellCents],
];

/** A card's rows in an order that does not depend on the file's, so that every phone numbers them alike. */
export const inOwnOrder = (rows: Batch[]) =>
  rows.length < 2 ? rows : sortBy(rows, ...marks.map(([ofRow]) => ofRow), 'quantity');

/** Where only prices differ, and they have all moved, the cheaper is still the cheaper. */
function byRank({ rows, stocks }: Pairing): Pairing[] {
  const ranked = sortBy(
    stocks,
    stock => stock.item.sellCents,
    stock => stock.item.quantity,
  );
  return sortBy(rows, startingPrice, 'quantity').map((row, at) => ({
    rows: [row],
    stocks: ranked.slice(at, at + 1),
  }));
}

export function pairUp({ rows, stocks }: Pairing, depth = 0): Paired {
  if (rows.length === 0 || stocks.length === 0) return { pairings: [], rows, stocks };
  const mark = marks[depth];
  if (!mark || rows.length + stocks.length === 2) {
    const pairings =
      rows.length === stocks.length && rows.length > 1
        ? byRank({ rows, stocks })
        : [{ rows, stocks }];
    return { pairings, rows: [], stocks: [] };
  }
  if (depth === marks.length - 1 && rows.length === stocks.length) {
    return pairUp({ rows, stocks }, depth + 1);
  }

  const groups = new Map<Mark, Pairing>();
  function groupOf(value: Mark) {
    const group = groups.get(value) ?? { rows: [], stocks: [] };
    groups.set(value, group);
    return group;
  }
  for (const row of rows) groupOf(mark[0](row)).rows.push(row);
  for (const stock of stocks) groupOf(mark[1](stock)).stocks.push(stock);
  const alike = Array.from(groups, ([value, group]): Paired =>
    value === undefined ? { ...group, pairings: [] } : pairUp(group, depth + 1),
  );
  const others = {
    rows: alike.flatMap(each => each.rows),
    stocks: alike.flatMap(each => each.stocks),
  };
  const rest = pairUp(others, depth + 1);
  return { ...rest, pairings: [...alike, rest].flatMap(each => each.pairings) };
}

const goneFrom = ({ item, acquired, left }: Stock) =>
  item.status === 'sold' ? acquired : acquired - left;

/** All the copies that these batches ever had. */
export const copiesEver = (stocks: readonly Stock[]) =>
  sumBy(stocks, stock => stock.left + goneFrom(stock));

/**
 * The new counts of batches that a list counts together, which go from the first. A list may not
 * know of the copies that have left here, so only what it has beyond those is more stock.
 */
export function countsFor(stocks: readonly Stock[], listed: number): number[] {
  const counts = stocks.map(stock => stock.left);
  const more = listed - copiesEver(stocks);
  if (more > 0) return [...counts.slice(0, -1), (counts.at(-1) ?? 0) + more];
  let fewer = Math.max(0, sum(counts) - listed);
  return counts.map(count => {
    const taken = Math.min(count, fewer);
    fewer -= taken;
    return count - taken;
  });
}

/** Each batch with its new count. What is in no pairing may be counted in another row, or by another batch. */
export function countsOf({ pairings, rows, stocks }: Paired): [Stock, number][] {
  let loose = sumBy(rows, 'quantity');
  let unlisted = copiesEver(stocks);
  const counted = pairings.map((pairing, at) => {
    const [listed, left] = [sumBy(pairing.rows, 'quantity'), sumBy(pairing.stocks, 'left')];
    const joined = at === pairings.length - 1 ? loose : clamp(left - listed, 0, loose);
    const passed = clamp(listed - left, 0, unlisted);
    loose -= joined;
    unlisted -= passed;
    return { stocks: pairing.stocks, listed: listed + joined - passed };
  });
  return [...counted, { stocks, listed: copiesEver(stocks) - unlisted }].flatMap(each =>
    countsFor(each.stocks, each.listed).flatMap((count, at): [Stock, number][] => {
      const stock = each.stocks[at];
      return stock ? [[stock, count]] : [];
    }),
  );
}
