import dropRightWhile from 'lodash-es/dropRightWhile';
import groupBy from 'lodash-es/groupBy';
import isEqual from 'lodash-es/isEqual';
import sumBy from 'lodash-es/sumBy';
import type { Condition } from '../../../shared/ledger/model/records';
import { bounds } from '../../../shared/utils/bounds';
import { perObject } from '../../../shared/utils/memo';
import type { MoneyText } from '../../../shared/utils/moneyText';
import { foldText, tidyText } from '../../../shared/utils/text';
import {
  countProblem,
  optionalMoneyProblem,
  typedCents,
  typedCount,
} from '../../../shared/utils/typedText';

/** One line of the list, as typed. */
export interface CardRow {
  name: string;
  setName: string;
  condition: Condition;
  quantity: string;
  /** Of one copy. It becomes the card's sell price. */
  value: string;
  /** Of all the copies. Empty until the seller fixes it. */
  cost: string;
}

export const blankRow: CardRow = {
  name: '',
  setName: '',
  condition: 'NM',
  quantity: '1',
  value: '',
  cost: '',
};

export const bulkRow = (copies: number): CardRow => ({
  ...blankRow,
  name: 'Bulk cards',
  quantity: String(copies),
});

/** A row for each name, and one bulk row for the rest of `count`. */
export function rowsFor(names: readonly string[], count = names.length): CardRow[] {
  const row = (name = '', copies: number) => ({ ...blankRow, name, quantity: String(copies) });
  const groups = Object.values(groupBy(names, name => `name ${foldText(name)}`));
  const rows = groups.map(copies => row(copies[0], copies.length));
  const unnamed = count - names.length;
  return unnamed > 1 ? [...rows, bulkRow(unnamed)] : rows;
}

/** The names that the seller gave. With `repeated`, once for each copy, as `rowsFor` takes them. */
export function namesIn(rows: readonly CardRow[], repeated = false): string[] {
  return rows.flatMap(row => {
    const name = tidyText(row.name);
    if (name === '') return [];
    return repeated ? Array<string>(Math.min(copiesOf(row), bounds.maxCards)).fill(name) : name;
  });
}

/** The rows after a change to one. Blank ones at the end are not kept. */
export function withRow(rows: readonly CardRow[], index: number, patch: Partial<CardRow>) {
  const next = [...rows];
  while (next.length < index) next.push(blankRow);
  next[index] = { ...(rows[index] ?? blankRow), ...patch };
  return dropRightWhile(next, row => isEqual(row, blankRow));
}

/** A change reads the list as it was and as it is, and Sell may read some that are on hold. */
const LISTS_KEPT = 4;
let recent: { text: string; rows: readonly CardRow[] }[] = [];

function remembered(text: string, rows: readonly CardRow[]) {
  const list = { text, rows };
  recent = [list, ...recent].slice(0, LISTS_KEPT);
  return list;
}

/**
 * A form holds its rows as one string, because react-hook-form copies every value deeply on each
 * key. A recent list unpacks to the very same objects, so a key reads and draws only its own row.
 */
export const packRows = (rows: readonly CardRow[]) => remembered(JSON.stringify(rows), rows).text;

export function unpackRows(text: string): readonly CardRow[] {
  return (recent.find(list => list.text === text) ?? remembered(text, JSON.parse(text))).rows;
}

export const isPriced = (row: CardRow) => row.value.trim() !== '' || row.cost.trim() !== '';

/** A line that was skipped, or emptied, is no card. */
export const isCard = (row: CardRow) => row.name.trim() !== '' || isPriced(row);

const copiesOf = perObject((row: CardRow) => (isCard(row) ? (typedCount(row.quantity) ?? 1) : 0));

export const countCards = perObject((rows: readonly CardRow[]) => sumBy(rows, copiesOf));

const listReader = perObject((money: MoneyText) => {
  const centsIn = (text: string) => (text === '' ? undefined : typedCents(money, text));
  const cardOf = perObject((row: CardRow) => ({
    name: tidyText(row.name),
    setName: tidyText(row.setName) || null,
    condition: row.condition,
    quantity: copiesOf(row),
    sellCents: centsIn(row.value) ?? 0,
    fixedCents: centsIn(row.cost),
  }));
  return perObject((rows: readonly CardRow[]) => {
    const cards = rows.filter(isCard).map(cardOf);
    return {
      cards,
      count: countCards(rows),
      valueCents: sumBy(cards, card => card.sellCents * card.quantity),
      priced: rows.some(isPriced),
    };
  });
});

/** What the rows say so far. A field that is empty or wrong counts as nothing. */
export const readRows = (rows: readonly CardRow[], money: MoneyText) => listReader(money)(rows);

export type ReadRows = ReturnType<typeof readRows>;

/** What each card needs: a name if it goes into stock, and a value if it shares a cost by value. */
export interface Needs {
  name: boolean;
  value: boolean;
}

export type RowPart = 'name' | 'value' | 'details';

export interface RowProblem {
  part: RowPart;
  message: string;
}

export function problemOf(row: CardRow, needs: Needs, money: MoneyText): RowProblem | undefined {
  if (!isCard(row)) return undefined;
  if (needs.name && row.name.trim() === '') {
    return { part: 'name', message: 'Enter the card’s name' };
  }
  const value = optionalMoneyProblem(money, row.value);
  if (value) return { part: 'value', message: value };
  if (needs.value && !isPriced(row)) {
    return { part: 'value', message: 'Enter what it is worth, or 0' };
  }
  const quantity = countProblem(row.quantity);
  if (quantity) return { part: 'details', message: `Quantity: ${quantity}` };
  const cost = optionalMoneyProblem(money, row.cost);
  return cost ? { part: 'details', message: `Fixed cost: ${cost}` } : undefined;
}
