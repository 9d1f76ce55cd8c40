import sortBy from 'lodash-es/sortBy';
import { roughAmount } from './cells/amounts';
import { readHeader, type Header } from './headers';
import { countsWhatIsHeld, namesFoil, namesGrade, namesSale } from './headerWords';
import {
  isCount,
  isMoney,
  isRepeatable,
  roleHeaders,
  type Role,
  type Roles,
  type Source,
} from './layouts';
import {
  every,
  hasLetters,
  isCountCell,
  isGradeCell,
  isPlainlyGrade,
  isTickCell,
  isWholeUpTo,
  MAX_COLUMNS,
  mostly,
  some,
  type Sample,
} from './samples';
import type { ListTable } from './table';

/** How many rows are compared when one column is checked against another. */
const ROWS_COMPARED = 200;
/** These may number the cards, the rows or the copies. */
export const BARE_NUMBER = ['#', 'no', 'num', 'nr'];

export interface Column extends Header {
  at: number;
  sample: Sample;
  /** It numbers the rows, from 1. */
  counter: boolean;
}

/** The figures of some columns, for each of the first rows. A missing one is NaN. */
export const figuresIn = ({ rows }: ListTable, ...columns: number[]) =>
  rows.slice(0, ROWS_COMPARED).map(({ cells }) => columns.map(at => roughAmount(cells[at] ?? '')));

function runsFromOne(table: ListTable, at: number, fewest: number): boolean {
  const figures = figuresIn(table, at).flat().filter(Number.isFinite);
  const first = figures[0] === 0 ? 0 : 1;
  return figures.length >= fewest && figures.every((figure, row) => figure === first + row);
}

export function columnsOf(table: ListTable, source: Source | undefined): Column[] {
  const { header, samples } = table;
  const titles = header?.slice(0, MAX_COLUMNS) ?? samples.map(() => '');
  const headers = titles.map(title => readHeader(title, source));
  const hasSet = headers.some(({ role }) => role === 'set');
  function numbersTheRows({ key, role }: Header, at: number): boolean {
    // After a set, 1, 2, 3 are its cards.
    if (BARE_NUMBER.includes(key)) return (at === 0 || !hasSet) && runsFromOne(table, at, 2);
    return !!header && at === 0 && !role && runsFromOne(table, at, key === '' ? 2 : 4);
  }
  return headers.map((read, at) => ({
    ...read,
    at,
    sample: samples[at] ?? new Map(),
    counter: numbersTheRows(read, at),
  }));
}

/** Whether a column's cells could be what its header says. */
export function canHold({ sample, counter }: Column, role: Role): boolean {
  if (role === 'name') return sample.size === 0 || some(sample, hasLetters);
  if (role === 'currency') return mostly(sample, cell => Number.isNaN(roughAmount(cell)));
  if (role === 'number') return !counter;
  if (role === 'acquired') return sample.size === 0 || !mostly(sample, isWholeUpTo(999));
  if (isCount(role)) {
    return mostly(
      sample,
      cell => isCountCell(cell) || isTickCell(cell) || /^[1-9]\.000$/.test(cell),
    );
  }
  return !isMoney(role) || mostly(sample, cell => roughAmount(cell) >= 0 && !cell.includes('{'));
}

const isEdition = ({ key, role }: Column) => role === 'set' && key.endsWith('edition');

const countsFoils = ({ title, sample }: Column) =>
  namesFoil(title) && sample.size > 0 && mostly(sample, isCountCell);

/** "In stock?" says whether there are any, and not how many. */
export const isYesOrNo = ({ title, sample }: Column) =>
  sample.size > 0 && every(sample, isTickCell) && (title.endsWith('?') || some(sample, hasLetters));

/** Gives each role that only one column can have to the best of those whose header is understood. */
function singleRoles(columns: Column[], source: Source | undefined) {
  const roles: (Role | undefined)[] = columns.map(() => undefined);
  function give(role: Role, keys: string[] = []) {
    const usual = keys.flatMap(key => columns.filter(column => column.usual && column.key === key));
    const byWords = columns.filter(
      column =>
        !column.usual &&
        column.role === role &&
        column.certainty === 'sure' &&
        column.sample.size > 0,
    );
    // "Exp. Name" is a better set than "Exp.", and "Card Edition" may be a variant.
    const candidates = [
      ...usual,
      ...sortBy(byWords, [column => isEdition(column), column => !column.key.endsWith('name')]),
    ];
    const taker = sortBy(candidates, isYesOrNo).find(
      column => !roles[column.at] && (!!(source && column.usual) || canHold(column, role)),
    );
    if (taker && !roles.includes(role)) roles[taker.at] = role;
  }
  for (const [role, keys] of roleHeaders) give(role, keys);
  give('foilPrice');
  if (!roles.includes('price') && !roles.includes('marketPrice')) give('totalPrice');
  return roles;
}

/** The role of a column that is left over: one that several can have, or else a guess. */
function furtherRole(column: Column, columns: Column[], roles: Roles): Role | undefined {
  const { certainty, title, sample } = column;
  const role = isEdition(column) ? 'variant' : column.role;
  if (!role || certainty === 'aside') return undefined;
  if (role !== 'variant' && role !== 'sold') {
    const rivals: Roles = role === 'price' ? ['price', 'marketPrice'] : [role];
    const vacant =
      ['quantity', 'condition', 'price'].includes(role) &&
      !roles.some(held => rivals.includes(held));
    return (vacant || isRepeatable(role)) && sample.size > 0 && canHold(column, role)
      ? role
      : undefined;
  }
  if (certainty !== 'sure') return undefined;
  // A 1 under "Holo" is a yes, unless that or another such column goes past 1.
  const pastOne = (other: Column) =>
    countsFoils(other) && some(other.sample, cell => roughAmount(cell) > 1);
  const counted = columns[roles.indexOf('quantity')];
  if (countsFoils(column) && (counted ? pastOne(column) : columns.some(pastOne))) {
    return 'addedQuantity';
  }
  const isGrade = namesGrade(title) ? isGradeCell : isPlainlyGrade;
  if (!roles.includes('condition') && some(sample, isGrade)) return 'condition';
  // A count of what is held has had its sales taken off.
  const settled = role === 'sold' && namesSale(title) && countsWhatIsHeld(counted?.title ?? '');
  return settled ? undefined : role;
}

/** What each column is taken for, by its header and its cells. */
export function rolesOf(columns: Column[], source: Source | undefined): Roles {
  const roles = singleRoles(columns, source);
  for (const column of columns) roles[column.at] ??= furtherRole(column, columns, roles);
  return roles;
}
