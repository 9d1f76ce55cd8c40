import { perText } from '../../../../utils/memo';
import { roughAmount } from './cells/amounts';
import { readCondition } from './cells/conditions';
import { readSale, readStatus, readTick } from './cells/marks';
import { BARE_NUMBER, figuresIn, type Column } from './columns';
import { GAME_STATS, namesSale, wordsIn } from './headerWords';
import { isMoney, type Role } from './layouts';
import { countOf, every, isWholeUpTo, mostly } from './samples';
import type { StockList } from './stockList';

/** A cost that is above the price until it is divided by the copies is that of them all. */
function looksLikeTotals(list: StockList, at: number): boolean {
  const { roles, source } = list;
  if (source || roles.includes('totalCost')) return false;
  const lots = figuresIn(list, at, roles.indexOf('quantity'), roles.indexOf('price'))
    .map(([cost = 0, copies = 0, price = 0]) => ({ cost, copies, price }))
    .filter(({ cost, copies, price }) => cost > 0 && copies > 1 && price > 0);
  const totals = lots.filter(({ cost, copies, price }) => cost > price && cost <= price * copies);
  return 2 * totals.length > lots.length;
}

/** For each role, when the cells give reason to think that a familiar header means something else. */
const suspicions: Partial<Record<Role, (column: Column, list: StockList) => boolean>> = {
  // "Amount" may be money.
  quantity: ({ key, sample }, { roles }) =>
    key === 'amount' && !roles.some(isMoney) && !every(sample, isWholeUpTo(4)),

  // Foils may be among the count, or beside it.
  addedQuantity: ({ key }) => key !== 'addtoquantity',

  // "#" may be the count.
  number: ({ key, sample }, { roles }) =>
    !roles.includes('quantity') &&
    [...BARE_NUMBER, 'number'].includes(key) &&
    every(sample, isWholeUpTo(20)) &&
    countOf(sample) > sample.size,

  condition: ({ sample }, { source }) =>
    !mostly(sample, cell => readCondition(cell, source).kind !== 'unknown'),

  // A "Sale price" that only some rows have may be what those sold for.
  price: ({ at, key }, list) =>
    key === 'saleprice' && figuresIn(list, at).some(([price]) => Number.isNaN(price)),

  // Beside "Power" or "Lore", a small whole cost may be the game's.
  cost: ({ at, key, sample }, list) =>
    looksLikeTotals(list, at) ||
    (key === 'cost' &&
      every(sample, isWholeUpTo(20)) &&
      list.columns.some(({ title }) => wordsIn(title).some(word => GAME_STATS.has(word)))),

  // One of several copies may have sold, and a price on every row may be another seller's.
  sold({ at, title, sample }, { rows, roles }) {
    if (!namesSale(title)) {
      return !mostly(sample, cell => (readStatus(cell) ?? readTick(cell)) !== undefined);
    }
    const quantity = roles.indexOf('quantity');
    const isSale = perText(readSale);
    const sold = rows.filter(({ cells }) => cells[at] && isSale(cells[at]));
    return (
      sold.length === rows.length ||
      sold.some(({ cells }) => roughAmount(cells[quantity] ?? '') > 1)
    );
  },
};

/** Whether the role that the app gave a column is one that the seller has to confirm. */
export function isGuess(list: StockList, column: Column): boolean {
  const role = list.roles[column.at];
  return column.certainty !== 'sure' || (!!role && !!suspicions[role]?.(column, list));
}
