import { Refusal } from '../../../../utils/refusal';
import { looksLikeAmount } from './cells/amounts';
import type { DateOrder } from './cells/dates';
import { columnsOf, rolesOf, type Column } from './columns';
import { sourceOf } from './headers';
import { isRepeatable, productIdHeaders, type Role, type Roles, type Source } from './layouts';
import { MAX_COLUMNS, some } from './samples';
import type { ListTable } from './table';

/** A file's rows, and how they are to be read. */
export interface StockList extends ListTable {
  source?: Source;
  /** What each header says, which may not be the role that its column has. */
  columns: Column[];
  roles: Roles;
  /** The columns whose role the seller has chosen. */
  chosen: readonly number[];
  /** Those choices were made for an earlier list with this header. */
  remembered?: boolean;
  dateOrder?: DateOrder;
  /** What the seller says that a blank quantity, and a cost of zero, stand for. */
  blankQuantity?: 'one' | 'none';
  zeroCost?: 'free' | 'unknown';
  /** The seller accepts that amounts in another currency are left out. */
  withoutForeign?: boolean;
  /** Whose cards they are, as typed, if the seller holds them for someone else. */
  owner?: string;
}

const isWorded = (cell: string) => /\p{L}{2}/u.test(cell) && !looksLikeAmount(cell);

/** Recognises a table's columns, and refuses one that can name no card, or names two in a row. */
export function stockListOf(table: ListTable): StockList {
  const source = sourceOf(table.header?.slice(0, MAX_COLUMNS) ?? []);
  const columns = columnsOf(table, source);
  const roles = rolesOf(columns, source);
  const named = columns[roles.indexOf('name')];
  const worded = columns.filter(column => column !== named && some(column.sample, isWorded));

  const isProductId = (column: Column) => productIdHeaders.includes(column.key);
  if (
    !named &&
    columns.some(isProductId) &&
    worded.every(column => roles[column.at] || isProductId(column))
  ) {
    throw new Refusal('This list has product ids but no card names. Export it again with names');
  }
  const hasOtherNames = ({ at, key }: Column) =>
    key === named?.key &&
    table.rows.some(({ cells }) => cells[at] && cells[at] !== cells[named.at]);
  if (worded.some(hasOtherNames)) {
    throw new Refusal(
      `This list has two columns called “${named?.title}”. If they are tables side by side, put one below the other`,
    );
  }
  return { ...table, source, columns, roles, chosen: [] };
}

/** The list after the seller gives a column a role, which another column may then lose. */
export function withRole(list: StockList, column: number, role: Role | undefined): StockList {
  const displaced = role && !isRepeatable(role) ? list.roles.indexOf(role) : -1;
  return {
    ...list,
    roles: list.roles.map((held, at) =>
      at === column ? role : at === displaced ? undefined : held,
    ),
    chosen: [...new Set([...list.chosen, column, displaced])].filter(at => at >= 0),
  };
}

/** The list with its columns as they were first recognised. */
export const withoutChoices = (list: StockList): StockList => ({
  ...list,
  roles: rolesOf(list.columns, list.source),
  chosen: [],
  remembered: false,
});

export const columnTitle = ({ columns }: StockList, at: number) =>
  columns[at]?.title.slice(0, 80) || `Column ${at + 1}`;
