import { perText } from '../../../../utils/memo';
import { roughAmount } from './cells/amounts';
import { isWished, readSale, readStatus, readTick } from './cells/marks';
import { hasOnlyFigureWords, namesSale, namesTotal } from './headerWords';
import { isCount, isMoney, parentHeaders } from './layouts';
import { isDitto } from './samples';
import type { StockList } from './stockList';

export type Cells = readonly string[];

export interface Skip {
  reason: string;
  /** The row's name, or else its first cell. */
  text: string;
  /** The seller did not mean it to be left out. */
  faulty?: boolean;
}

/** Rules most names out, in lower case, before the slower tests. */
const MAY_BE_NO_CARD = /tota|sum|gesamt|合計|sold|^(?:ship|post|sale|tax|vat|fee|disc|[:=`-])/;
const CHARGE = /^(?:shipping|postage|(?:sales )?tax|vat|fees?|discount)\s*:?$/i;
/** As a seller writes it over a price, in the notes, or after a name. */
const SOLD_CELL = /^\W*sold(?: out)?\W*$/i;
const SOLD_NAME = /(?: - |[([])sold[)\]]?$/i;
const RULE = /^[\s:=`-]*$/;

const isBlank = (cell: string | undefined) => !cell || cell.trim() === '';

export const columnsWith = (
  { roles }: StockList,
  fits: (role: StockList['roles'][number]) => boolean,
) => roles.flatMap((role, at) => (fits(role) ? at : []));

/**
 * Makes the function that fills a row in from the one above: for a ditto mark, and for a product's
 * further rows, which shop systems write with its handle but not its name. It takes rows in order.
 */
export function rowFiller(list: StockList): (cells: Cells) => Cells {
  const nameAt = list.roles.indexOf('name');
  const used = columnsWith(list, Boolean);
  const inherited = columnsWith(
    list,
    role => role === 'name' || role === 'set' || role === 'number',
  );
  const parentAt = list.columns.findIndex(({ key }) => parentHeaders.includes(key));
  let above: Cells = [];
  return given => {
    let cells = given;
    if (list.mayHaveDittos && cells.some(cell => cell.length < 4 && isDitto(cell))) {
      cells = cells.map((own, at) => (isDitto(own) ? (above[at] ?? '') : own));
    }
    if (
      parentAt >= 0 &&
      isBlank(cells[nameAt]) &&
      !isBlank(cells[parentAt]) &&
      cells[parentAt] === above[parentAt]
    ) {
      // A row that only adds a picture is no copy of the product.
      if (used.every(at => isBlank(cells[at]))) return cells;
      cells = cells.map((own, at) =>
        inherited.includes(at) && isBlank(own) ? (above[at] ?? '') : own,
      );
    }
    above = cells;
    return cells;
  };
}

/**
 * A row's cells with those joined again that a comma split for want of quotation marks, as in
 * Jace, the Mind Sculptor or $1,200. Undefined when it shows no such split.
 */
export function rejoined({ header, roles, delimiter }: StockList, cells: Cells): Cells | undefined {
  if (!header || delimiter !== ',' || cells.slice(1).every(cell => !/^\S/.test(cell))) {
    return undefined;
  }
  const joined: string[] = [];
  cells.forEach((cell, at) => {
    const role = roles[joined.length - 1];
    const before = joined[joined.length - 1] ?? '';
    const spare = joined.length + cells.length - at > header.length;
    const continues = isMoney(role)
      ? spare && /^\D{0,3}\d{1,3}$/.test(before) && /^\d{3}(?:\.\d\d)?$/.test(cell)
      : at > 0 && !isCount(role) && /^ \D/.test(cell);
    if (continues) joined[joined.length - 1] = `${before},${cell}`;
    else joined.push(cell);
  });
  return joined.length < cells.length ? joined : undefined;
}

/** Makes the function that says why a row with this name is not a card in stock, if it is not. */
export function rowSkipper(list: StockList): (cells: Cells, name: string) => Skip | undefined {
  const { header, roles } = list;
  const [nameAt, idAt, wishedAt] = [
    roles.indexOf('name'),
    roles.indexOf('id'),
    roles.indexOf('wished'),
  ];
  const used = columnsWith(list, Boolean);
  const counts = columnsWith(list, isCount);
  const wished = perText(isWished);
  const soldMarks = columnsWith(list, role => role === 'sold').map(at => ({
    at,
    says: perText(
      namesSale(header?.[at] ?? '') ? readSale : cell => readStatus(cell) ?? readTick(cell),
    ),
  }));

  const overwritten = columnsWith(
    list,
    role => !list.source && ['price', 'quantity', 'condition', 'notes'].includes(role ?? ''),
  );
  const saysSold = perText(cell => SOLD_CELL.test(cell));

  function isMarkedSold(cells: Cells): boolean {
    for (let index = 0; index < overwritten.length; index += 1) {
      const cell = cells[overwritten[index] ?? 0] ?? '';
      if (cell.length >= 4 && cell.length <= 12 && saysSold(cell)) return true;
    }
    return soldMarks.length > 0 && soldMarks.some(({ at, says }) => says(cells[at] ?? ''));
  }

  /** "Total paid" is a total, and so is "Running total" with no copies. "Total War" is a card. */
  function isTotal(text: string, cells: Cells): boolean {
    if (!namesTotal(text)) return false;
    const uncounted = counts.length > 0 && counts.every(at => isBlank(cells[at]));
    return uncounted || hasOnlyFigureWords(text.replace(/[:(][^]*/, ''));
  }

  function byName(cells: Cells, text: string): string | undefined {
    if (isTotal(text, cells)) return 'A total';
    if (CHARGE.test(text)) return 'A charge, not a card';
    if (SOLD_NAME.test(text)) return 'Sold';
    return cells.every(cell => RULE.test(cell)) ? 'A rule' : undefined;
  }

  function notACard(cells: Cells, text: string): Skip | undefined {
    const reason = MAY_BE_NO_CARD.test(text.toLowerCase()) && byName(cells, text);
    if (reason) return { reason, text };
    if (text === header?.[nameAt]) return { reason: 'The header again', text };
    if (
      counts.length > 0 &&
      isBlank(cells[counts[0] ?? 0]) &&
      cells.every((cell, at) => at === nameAt || isBlank(cell))
    ) {
      return { reason: 'Only a name, so it is taken for a title', text, faulty: true };
    }
    return undefined;
  }

  return (cells, text) => {
    if (text === '') {
      const first = cells.find(cell => !isBlank(cell))?.trim() ?? '';
      if (cells.some(cell => MAY_BE_NO_CARD.test(cell.toLowerCase()) && isTotal(cell, cells))) {
        return { reason: 'A total', text: first };
      }
      return { reason: 'No name', text: first, faulty: used.some(at => !isBlank(cells[at])) };
    }
    const skip = idAt >= 0 && cells[idAt] ? undefined : notACard(cells, text);
    if (skip) return skip;
    if (wishedAt >= 0 && wished(cells[wishedAt] ?? '')) return { reason: 'On a wish list', text };
    return isMarkedSold(cells) ? { reason: 'Sold', text } : undefined;
  };
}

/** Whether each figure of a list's last row is the sum of those above, as a total's would be. */
export function endsInSums(list: StockList): boolean {
  const { rows, roles } = list;
  const quantityAt = roles.indexOf('quantity');
  const last = rows[rows.length - 1]?.cells ?? [];
  const figures = columnsWith(list, role => isMoney(role) || role === 'quantity').filter(
    at => roughAmount(last[at] ?? '') > 0,
  );
  const figureOf = perText(roughAmount);
  function isSum(at: number) {
    const whole = figureOf(last[at] ?? '');
    let [plain, timesCopies] = [0, 0];
    // Most last rows are cards, and a few rows show it.
    for (let row = 0; row < rows.length - 1 && Math.min(plain, timesCopies) <= whole; row += 1) {
      const figure = figureOf(rows[row]?.cells[at] ?? '') || 0;
      plain += figure;
      timesCopies += figure * (figureOf(rows[row]?.cells[quantityAt] ?? '') || 1);
    }
    return Math.abs(plain - whole) < 0.011 || Math.abs(timesCopies - whole) < 0.011;
  }
  const enough = rows.length > (figures.length > 1 ? 2 : 5);
  return enough && figures.some(at => at !== quantityAt) && figures.every(isSum);
}
