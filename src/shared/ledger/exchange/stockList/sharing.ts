import type { CsvCell } from '../../../utils/csv';
import type { Stock } from '../../costing/stock';
import { referenceTo } from './identity';

const columns: [header: string, cell: (stock: Stock, currency: string) => CsvCell][] = [
  ['Name', ({ item }) => item.name],
  ['Set', ({ item }) => item.setName],
  ['Number', ({ item }) => item.number],
  ['Variant', ({ item }) => item.variant],
  ['Condition', ({ item }) => item.condition],
  ['Quantity', ({ left }) => left],
  ['Sell price', ({ item }) => ({ cents: item.sellCents })],
  ['Buy price', stock => (stock.costUnknown ? null : { cents: stock.buyCents })],
  // The copies of a lot may not cost a whole number of cents each.
  ['Total cost', stock => (stock.costUnknown ? null : { cents: stock.leftCents })],
  ['Currency', (_, currency) => currency],
  ['Acquired', ({ item }) => item.acquiredAt],
  ['Notes', ({ item }) => item.notes],
  ['Card Shop Point id', ({ item }) => referenceTo(item)],
];

export const sharedHeader = columns.map(([header]) => header);

/** A card as a row of a list that imports back the same. */
export const sharedRow = (stock: Stock, currency: string) =>
  columns.map(([, cell]) => cell(stock, currency));
