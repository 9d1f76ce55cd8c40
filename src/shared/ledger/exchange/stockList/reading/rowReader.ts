import { bounds } from '../../../../utils/bounds';
import type { DayKey } from '../../../../utils/days';
import { perText } from '../../../../utils/memo';
import { badCount, currencyFault, Fault, readAmount, readCount, type Books } from './amounts';
import { headerKey, type Roles } from './columns';
import { currencyIn } from './currencies';
import { readDay, type DateOrder } from './dates';
import type { Identity } from '../identity';
import { roleLabels, type Role, type Source } from './layouts';
import { cellLine, cellText, isWished, readCondition, readNumber, readVariant } from './wording';

/** As much as the card's form takes. */
const MAX_NAME = 200;
const MAX_NOTES = 2000;
const TOTAL = /^(?:grand |sub-? ?)?(?:totals?|sum)(?: cards| value| cost)?(?: ?[:(].*)?$/i;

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
}

export interface Skip {
  reason: string;
  /** The cell at fault, or else the row's name. */
  text: string;
  /** The seller did not mean it to be left out. */
  faulty?: boolean;
  foreign?: boolean;
}

export interface RowReading {
  card: Identity;
  batch: Batch;
  countAssumed: boolean;
  dateUnread: boolean;
}

export interface ReadingRules {
  header: string[] | undefined;
  roles: Roles;
  source: Source | undefined;
  books: Books;
  decimalMark: string | undefined;
  dateOrder: DateOrder;
  today: DayKey;
}

type Cells = readonly string[];

/** Makes the function that reads each row of a list. What a cell means is worked out once. */
export function rowReader(rules: ReadingRules): (cells: Cells) => RowReading | Skip {
  const { header, roles, source, books } = rules;
  /** The first fault of the row being read. */
  let skip: Skip | undefined;

  const titleOf = (role: Role) => header?.[roles.indexOf(role)] ?? '';

  function refuse(role: Role, { reason, foreign }: Fault, text: string): undefined {
    const subject = roleLabels[role];
    skip ??= { reason: `${subject} ${reason}`, text: text.trim(), faulty: true, foreign };
  }

  function column<T>(role: Role, read: (cell: string) => T | Fault) {
    const at = roles.indexOf(role);
    // Few names repeat.
    const remembered = role === 'name' ? read : perText(read);
    return (cells: Cells): T | undefined => {
      if (at < 0) return undefined;
      const cell = cells[at] ?? '';
      const value = remembered(cell);
      return value instanceof Fault ? refuse(role, value, cell) : value;
    };
  }

  function checked(text: string, most = MAX_NAME) {
    if (text.includes('\ufffd')) return new Fault('has a damaged letter');
    return text.length > most ? new Fault(`is over ${most} characters`) : text;
  }

  const currency = column(
    'currency',
    cell => currencyFault(cell.trim().toUpperCase(), books)?.reason,
  );

  function money(role: Role, zeroIsNone: boolean | undefined) {
    const most = bounds.maxCents * (role === 'totalCost' ? bounds.maxCards : 1);
    const named = currencyIn(titleOf(role)) ?? source?.currency;
    const foreign = currencyFault(named, books);
    const amount = column(role, cell => {
      const cents = readAmount(cell, books, rules.decimalMark);
      if (typeof cents !== 'number') return cents;
      if (cents === 0) return zeroIsNone ? undefined : 0;
      if (cents > most) return new Fault('is more than the app can hold');
      return foreign ?? cents;
    });
    return (cells: Cells) => {
      const cents = amount(cells);
      const other = cents && currency(cells);
      return other ? refuse(role, new Fault(other, true), cells[roles.indexOf(role)] ?? '') : cents;
    };
  }

  const name = column('name', cell => checked(cellLine(cell)));
  const isCode = source?.setIsCode || headerKey(titleOf('set')).endsWith('code');
  const set = column('set', cell => checked(cellLine(isCode ? cell.toUpperCase() : cell)));
  const number = column('number', cell => checked(readNumber(cell)));
  const condition = column('condition', cell => readCondition(cell, source));
  const quantity = column('quantity', readCount);
  const added = column('addedQuantity', readCount);
  const price = money('price', !source?.verbatim);
  const marketPrice = money('marketPrice', true);
  const cost = money('cost', source?.zeroCostIsUnknown);
  const totalCost = money('totalCost', !source?.verbatim);
  const acquired = column('acquired', cell => {
    const day = readDay(cell, rules.dateOrder);
    if (day && day <= rules.today) return day;
    return cell.trim() === '' ? undefined : null;
  });
  // Collectr joins the notes of a card's copies with semicolons, even empty ones.
  const notes = column('notes', cell => checked(cellText(cell).replace(/^[; ]+$/, ''), MAX_NOTES));
  const wished = column('wished', isWished);
  const variantColumns = roles.flatMap((role, at) => {
    if (role !== 'variant') return [];
    const title = header?.[at] ?? '';
    return { at, read: perText(source?.verbatim ? cellLine : cell => readVariant(cell, title)) };
  });
  const joined = perText(parts =>
    checked([...new Set(parts.split('\n'))].filter(Boolean).join(', ')),
  );
  const [nameAt, idAt] = [roles.indexOf('name'), roles.indexOf('id')];
  const counted = roles.includes('quantity') || roles.includes('addedQuantity');

  function variantOf(cells: Cells, fromCondition: string[]) {
    const text = variantColumns
      .map(({ at, read }) => read(cells[at] ?? ''))
      .concat(fromCondition)
      .join('\n');
    const variant = joined(text);
    return variant instanceof Fault ? refuse('variant', variant, text) : variant;
  }

  /** A total that no longer agrees with the price of one copy is left over from before an edit. */
  function costOf(cells: Cells, copies: number) {
    const each = cost(cells);
    const all = totalCost(cells);
    if (each === undefined) return all;
    return all !== undefined && Math.abs(all - each * copies) < copies ? all : each * copies;
  }

  /** Why a row is no card at all. */
  function notACard(cells: Cells, text: string): Skip | undefined {
    if (text === '') {
      const filled = cells.find(cell => cell.trim() !== '')?.trim() ?? '';
      const total = cells.some(cell => TOTAL.test(cell.trim()));
      return total
        ? { reason: 'A total', text: filled }
        : { reason: 'No name', text: filled, faulty: true };
    }
    if (idAt >= 0 && cells[idAt]) return undefined;
    if (TOTAL.test(text)) return { reason: 'A total', text };
    if (text === header?.[nameAt]) return { reason: 'The header again', text };
    if (counted && cells.every((cell, at) => at === nameAt || cell.trim() === '')) {
      return { reason: 'Only a name, so it is taken for a title', text, faulty: true };
    }
    if (header && cells.slice(header.length).some(cell => cell.trim() !== '')) {
      const reason = 'More cells than the header has. Text with a comma needs quotation marks';
      return { reason, text, faulty: true };
    }
    return wished(cells) ? { reason: 'On a wish list', text } : undefined;
  }

  return cells => {
    skip = undefined;
    const text = name(cells) ?? '';
    skip ??= notACard(cells, text);
    if (skip) return skip;

    const grade = condition(cells);
    const card: Identity = {
      name: text,
      setName: set(cells) || null,
      number: number(cells) || undefined,
      variant: variantOf(cells, grade?.variants ?? []) || undefined,
      condition: grade?.condition ?? 'NM',
    };
    const held = quantity(cells);
    const more = added(cells);
    const blank = held === undefined && more === undefined;
    const copies = blank && !source?.blankQuantityIsNone ? 1 : (held ?? 0) + (more ?? 0);
    if (copies < 0) refuse('quantity', badCount, String(copies));
    const day = acquired(cells);
    const batch: Batch = {
      quantity: copies,
      priceCents: copies > 0 ? (price(cells) ?? marketPrice(cells)) : undefined,
      costCents: copies > 0 ? costOf(cells, copies) : undefined,
      acquiredAt: day ?? undefined,
      notes: notes(cells) ?? '',
      reference: idAt < 0 ? '' : (cells[idAt] ?? '').trim(),
    };
    return skip ?? { card, batch, countAssumed: blank && counted, dateUnread: day === null };
  };
}
