import { roughAmount } from './cells/amounts';
import { readTick } from './cells/marks';
import { canHold, figuresIn, isYesOrNo, type Column } from './columns';
import { isGuess } from './guesses';
import {
  copiesNamedBy,
  countsWhatIsHeld,
  namesCost,
  namesCount,
  namesPrice,
  namesSale,
  namesTotal,
} from './headerWords';
import { isCost, isCount, isMoney, isPrice, type Role } from './layouts';
import { every, isCountCell, isPlainlyGrade, lookOf, mostly, type Look } from './samples';
import type { StockList } from './stockList';

/** What a column could be. A look is all that is known when its header is not understood. */
export type Doubt = Look | 'copies' | 'soldCopies' | 'soldOrCount' | 'condition';

/** A column that the seller has to say the role of, before anything is imported. */
export interface Question {
  column: number;
  doubt: Doubt;
  /** The likely answers. "Not used" is always one more. */
  roles: Role[];
}

const isZero = (cell: string) => roughAmount(cell) === 0 || readTick(cell) === false;

const MONEY: Role[] = ['price', 'marketPrice', 'cost', 'totalCost'];

function answersTo(doubt: Doubt, { roles }: StockList, { at, key, role, title }: Column): Role[] {
  const counted = roles.some((held, other) => held === 'quantity' && other !== at);
  const count: Role = counted ? 'addedQuantity' : 'quantity';
  const likely: Record<Doubt, Role[]> = {
    whole: isCount(role) && key !== 'amount' ? ['quantity', count] : [count, 'number', ...MONEY],
    money: namesSale(title) ? ['price', 'sold'] : [...MONEY, 'totalPrice'],
    grade: ['condition', 'variant'],
    condition: ['condition', 'variant'],
    finish: ['variant'],
    sold: ['sold'],
    ticks: ['sold', 'variant', 'wished', ...(counted ? [] : [count])],
    copies: counted ? ['amongQuantity', 'addedQuantity'] : ['addedQuantity'],
    soldCopies: ['soldQuantity'],
    soldOrCount: ['sold', 'soldQuantity'],
  };
  const held = roles[at];
  return [...new Set([...likely[doubt], ...(held ? [held] : [])])];
}

/** Whether a column only repeats an amount that is used, or multiplies it by the copies. */
function isDerived(list: StockList, { at, role: meant }: Column): boolean {
  const quantity = list.roles.indexOf('quantity');
  return list.roles.some((role, used) => {
    // A cost may be the same as the price.
    if (!isMoney(role) || (isMoney(meant) && isCost(meant) !== isCost(role))) return false;
    const rows = figuresIn(list, at, used, quantity).filter(([own]) => Number.isFinite(own));
    const equal = rows.filter(([own, other]) => own === other);
    const multiplied = rows.filter(
      ([own = 0, other = 0, copies = 0]) => Math.abs(own - other * copies) < 0.011,
    );
    // One row may be the list's total.
    const enough = rows.length > 3 ? rows.length - 1 : Math.max(rows.length, 1);
    return Math.max(equal.length, multiplied.length) >= enough;
  });
}

/** Whether what a column is known to hold adds nothing to the columns that are used. */
function isSpare({ roles, columns }: StockList, column: Column): boolean {
  const { role, certainty, title, sample } = column;
  const has = (kind: typeof isPrice) =>
    columns.some(used => kind(roles[used.at]) && !every(used.sample, isZero));
  const priced = has(isPrice);
  if (role === 'marketPrice' || role === 'totalPrice') {
    // "Book value" may be a cost.
    return certainty === 'unsure' ? priced && has(isCost) : priced;
  }
  const held = countsWhatIsHeld(columns[roles.indexOf('quantity')]?.title ?? '');
  if (role === 'soldQuantity') return held;
  if (role === 'sold' && namesSale(title)) return held && every(sample, isCountCell);
  if (role === 'quantity' && roles.includes(role) && isYesOrNo(column)) return true;
  const figure = isMoney(role) || isCount(role) || role === 'condition' || role === 'sold';
  if (role && certainty === 'sure' && !figure) return canHold(column, role);
  if (certainty !== 'aside') return false;
  // Even "Min price" may be all that the list has.
  if (isCount(role)) return roles.some(isCount);
  return isCost(role) ? has(isCost) : !isPrice(role) || priced;
}

/** What a column may hold, by its role, its header and its cells. */
function kindOf(list: StockList, { at, role: meant, title, sample }: Column): Doubt | undefined {
  const held = list.roles[at];
  const role = held ?? meant;
  const look = lookOf(sample, list.rows.length);
  if (role === 'condition') return 'condition';
  if (role === 'sold' && (held || namesSale(title))) {
    return look === 'whole' ? 'soldOrCount' : 'sold';
  }
  if (role === 'soldQuantity') return 'soldCopies';
  if (isMoney(role)) return 'money';
  if (look === 'money' || !(isCount(role) || look === 'whole' || held)) return look;
  return copiesNamedBy(title) ? 'copies' : 'whole';
}

/**
 * What an unused column has that the list otherwise lacks, so that a default would stand in for it.
 * This goes by its cells and one word of its header, whatever the header as a whole was taken for.
 */
function lackingFrom(list: StockList, column: Column): Doubt | undefined {
  const { roles } = list;
  const { title, sample } = column;
  const look = lookOf(sample, list.rows.length);
  if (look === 'whole' && namesCount(title) && !roles.some(isCount)) return kindOf(list, column);
  if (look === 'sold' && !roles.includes('sold')) return look;
  if (!roles.includes('condition') && mostly(sample, isPlainlyGrade)) return 'grade';
  const unpriced = namesPrice(title) && !roles.includes('price') && !roles.includes('marketPrice');
  const wanted = namesCost(title) ? !roles.some(isCost) : unpriced;
  return look === 'money' && wanted ? look : undefined;
}

function doubtOf(list: StockList, column: Column): Doubt | undefined {
  const { at, role, sample, title } = column;
  if (sample.size === 0 || list.chosen.includes(at)) return undefined;
  if (list.roles[at]) return isGuess(list, column) ? kindOf(list, column) : undefined;
  const lacking = lackingFrom(list, column);
  if (lacking) return lacking;
  if (column.counter || isSpare(list, column)) return undefined;
  // Where a default stands in for a count, even a column of zeros matters.
  const standsIn = isCount(role) && !list.roles.some(isCount);
  if (!standsIn && every(sample, isZero)) {
    return undefined;
  }
  // "Price type" and "Price source" hold no prices.
  const wordsOnly = every(sample, cell => Number.isNaN(roughAmount(cell)));
  if (
    wordsOnly &&
    !column.usual &&
    (isMoney(role) || (isCount(role) && column.certainty === 'aside'))
  ) {
    return undefined;
  }
  const doubt = kindOf(list, column);
  // Two places may well hold as many copies as each other.
  const repeats = doubt === 'money' || (doubt === 'whole' && namesTotal(title) && !isCount(role));
  return repeats && isDerived(list, column) ? undefined : doubt;
}

/**
 * The columns that were not understood but look like a count, money, a grade or a sold mark, and
 * those whose role is a guess.
 */
export function questionsAbout(list: StockList): Question[] {
  if (!list.roles.includes('name')) return [];
  return list.columns.flatMap(column => {
    const doubt = doubtOf(list, column);
    return doubt ? { column: column.at, doubt, roles: answersTo(doubt, list, column) } : [];
  });
}
