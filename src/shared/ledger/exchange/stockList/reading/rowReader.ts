import { bounds } from '../../../../utils/bounds';
import type { DayKey } from '../../../../utils/dates/days';
import { perText } from '../../../../utils/memo';
import { share } from '../../../../utils/money';
import type { Identity } from '../identity';
import { cellReaders, cutTo, MAX_NAME, type OddCell, type ReadingRules } from './cells/cellReaders';
import { readCondition, type ConditionReading } from './cells/conditions';
import { variantFrom } from './cells/wording';
import { copiesNamedBy, countsWhatIsHeld } from './headerWords';
import { rejoined, rowSkipper, type Cells, type Skip } from './rowKinds';
import type { StockList } from './stockList';

/** Copies of a card that one row lists. */
export interface Batch {
  quantity: number;
  priceCents?: number;
  /** Of all the copies. */
  costCents?: number;
  acquiredAt?: DayKey;
  notes: string;
  /** What this app wrote to find the item again. */
  reference: string;
  /** With a reference: the row's own spelling, its costs as they are written, and its count if it gives one. */
  written?: Identity & { eachCents?: number; totalCents?: number; left?: number };
}

export interface RowReading {
  /** One card, or more where columns count its foils or its conditions apart. */
  entries: { card: Identity; batch: Batch }[];
  blankQuantity: boolean;
  odd: OddCell[];
}

/** Some of a row's copies, and what their column's header says of them. */
interface Part {
  copies: number;
  named?: ConditionReading;
}

/** The price of a copy, which may have part of a cent, and the cost of all the copies. */
interface Amounts {
  price?: number;
  cost?: number;
  each?: number;
  all?: number;
}

const NO_AMOUNTS: Amounts = {};
const TOO_FEW = 'The copies come to less than none, so none is counted';
const TOO_MANY = 'The copies come to over 9,999, so that many are counted';
const FOIL = /foil|holo|etched|reverse/i;

/** What a blank under a list's quantity stands for. Under "In stock", it is that there is none. */
export function blankQuantityOf({ blankQuantity, source, roles, header }: StockList) {
  const title = header?.[roles.indexOf('quantity')];
  const none =
    source?.blankQuantityIsNone ||
    (title ? countsWhatIsHeld(title) : roles.includes('addedQuantity'));
  return blankQuantity ?? (none ? 'none' : 'one');
}

/** A part of a cent counts before rounding: 5,000 at 1.5 cents cost $75. */
const timesCopies = (cents: number, copies: number) =>
  Number.isInteger(cents) ? cents * copies : Math.round(Number((cents * copies).toPrecision(15)));

/**
 * Makes the function that reads each row of a list. What a cell means is worked out once, and the
 * loops are counted ones, which Hermes runs several times faster.
 */
export function rowReader(
  list: StockList,
  rules: ReadingRules,
): (cells: Cells) => RowReading | Skip {
  const { header, roles, source } = list;
  /** Those of the row being read. */
  let odd: OddCell[] = [];
  const read = cellReaders(list, rules, cell => odd.push(cell));
  const skipOf = rowSkipper(list);
  const pricesFoils = roles.includes('foilPrice');
  const idAt = roles.indexOf('id');
  const counted = roles.includes('quantity') || roles.includes('addedQuantity');
  const whenBlank = counted && blankQuantityOf(list) === 'none' ? 0 : 1;
  const moreQuantities = read.moreQuantities.map(column => {
    const words = copiesNamedBy(column.title);
    return { ...column, named: words ? readCondition(words, source) : undefined };
  });
  const joined = perText(parts => variantFrom(parts.split('\n')));

  /** A row's copies, the plain ones first, and whether it gives no count at all. */
  function countsOf(cells: Cells): { parts: Part[]; copies: number; blank: boolean } {
    const held = read.quantity(cells);
    const parts: Part[] = [];
    let plain = held ?? 0;
    let apart = 0;
    let blank = held === undefined;
    for (let at = 0; at < moreQuantities.length; at += 1) {
      const column = moreQuantities[at];
      const copies = column?.read(cells);
      if (!column || copies === undefined) continue;
      blank = false;
      const { named, among } = column;
      if (!named) plain += among ? 0 : copies;
      if (!named || copies <= 0) continue;
      parts.push({ copies, named });
      apart += copies;
      if (among) plain -= copies;
    }
    plain = (blank ? whenBlank : plain) - (read.soldQuantity(cells) ?? 0);
    if (plain < 0 || plain > bounds.maxCards) {
      odd.push({ reason: plain < 0 ? TOO_FEW : TOO_MANY, text: String(plain) });
      plain = plain < 0 ? 0 : bounds.maxCards;
    }
    if (plain > 0 || apart === 0) parts.unshift({ copies: plain });
    return { parts, copies: plain + apart, blank: blank && counted };
  }

  function variantOf(lines: string): string | undefined {
    const variant = joined(lines);
    if (variant.length <= MAX_NAME) return variant || undefined;
    odd.push({ reason: `Variant is cut to ${MAX_NAME} characters`, text: cutTo(variant, 60) });
    return cutTo(variant, MAX_NAME);
  }

  function amountsOf(cells: Cells, copies: number): Amounts {
    const total = read.totalPrice(cells);
    const price =
      read.price(cells) ?? (total && total / Math.max(1, copies)) ?? read.marketPrice(cells);
    const each = read.cost(cells);
    const all = read.totalCost(cells);
    // A total that no longer agrees with the cost of one copy is left over from before an edit.
    const agreed =
      all !== undefined && (each === undefined || Math.abs(all - each * copies) < copies);
    const cost = agreed ? Math.round(all) : each && timesCopies(each, copies);
    if ((price ?? 0) <= bounds.maxCents && (cost ?? 0) <= bounds.maxCents * copies) {
      return { price, cost, each, all };
    }
    odd.push({ reason: 'An amount is more than the app can hold, so it is left out', text: '' });
    return NO_AMOUNTS;
  }

  function readRow(cells: Cells, withAmounts: boolean): RowReading | Skip {
    odd = [];
    const name = read.name(cells) ?? '';
    const skip = skipOf(cells, name);
    if (skip) return skip;

    const ofName = odd.length;
    const { parts, copies, blank } = countsOf(cells);
    const ofCounts = odd.length;
    const countGiven = ofCounts === ofName && (!blank || list.blankQuantity !== undefined);
    const setName = read.set(cells) || null;
    const number = read.number(cells) || undefined;
    const grade = read.condition(cells);
    let variants = '';
    for (let at = 0; at < read.variants.length; at += 1) {
      variants += `${read.variants[at]?.(cells)}\n`;
    }
    if (grade) variants += grade.variants.join('\n');
    const reference = idAt < 0 ? '' : (cells[idAt] ?? '').trim();
    // A card of a shared list can be edited though it has no copies.
    const counts = copies > 0 || reference !== '';
    const { price, cost, each, all } =
      counts && withAmounts ? amountsOf(cells, copies) : NO_AMOUNTS;
    const acquiredAt = read.acquired(cells);
    const notes = read.notes(cells) ?? '';

    for (let at = 0; at < read.statuses.length; at += 1) read.statuses[at]?.(cells);

    const entries: RowReading['entries'] = [];
    for (let at = 0, before = 0; at < parts.length; at += 1) {
      const { copies: quantity = 0, named } = parts[at] ?? {};
      const variant = variantOf(named ? [variants, ...named.variants].join('\n') : variants);
      const condition = (named?.kind === 'grade' ? named : grade)?.condition ?? 'NM';
      const isFoil = pricesFoils && withAmounts && FOIL.test(variant ?? '');
      const exact = (isFoil ? read.foilPrice(cells) : undefined) ?? price;
      const costCents =
        cost && quantity < copies
          ? share(cost, before + quantity, copies) - share(cost, before, copies)
          : cost;
      before += quantity;
      // A price too small to show is none, but this app's own list may say that it is zero.
      const priceCents = exact && (Math.round(exact) || undefined);
      const card = { name, setName, number, variant, condition };
      const batch: Batch = { quantity, priceCents, costCents, acquiredAt, notes, reference };
      if (reference) {
        batch.written = {
          ...card,
          eachCents: each,
          totalCents: all,
          left: countGiven ? quantity : undefined,
        };
      }
      entries.push({ card, batch });
    }
    return { entries, blankQuantity: blank, odd: counts ? odd : odd.slice(0, ofCounts) };
  }

  const width = header?.length ?? Infinity;
  const overflows = (cells: Cells) =>
    cells.length > width && cells.slice(width).some(cell => cell.trim() !== '');

  return cells => {
    const tooMany = overflows(cells);
    const row = readRow(cells, !tooMany);
    if (!('odd' in row) || (row.odd.length === 0 && cells.length <= width)) return row;

    const mended = rejoined(list, cells);
    const again = mended && !overflows(mended) && readRow(mended, true);
    const text = cutTo(cells.join(list.delimiter), 60);
    if (again && 'odd' in again && again.odd.length < Math.max(row.odd.length, 1)) {
      again.odd.push({
        reason: 'A comma with no quotation marks around it is taken as text',
        text,
      });
      return again;
    }
    if (tooMany) {
      row.odd.push({
        reason: 'The row has more cells than the header, so its amounts are left out',
        text,
      });
    }
    return row;
  };
}
