import { readCards } from '../src/shared/ledger/exchange/stockList/reading/readCards';
import type { StockList } from '../src/shared/ledger/exchange/stockList/reading/stockList';
import { paced } from '../src/shared/services/pace';
import { readStockList } from '../src/shared/services/sync/readStockList';

const dollars = { code: 'USD', symbol: '$', digits: 2, decimalMark: '.' };
const ignore = () => {};

export function openList(content: string | Buffer, size?: number) {
  const bytes = Buffer.from(content);
  const slice = async (at: number, length: number) => bytes.toString('latin1', at, at + length);
  return readStockList({ size: size ?? bytes.length, read: slice, close: async () => {} }, ignore);
}

/**
 * A list's reading, in short. A card is its quantity, name, set, number, variant, condition, price,
 * cost of all copies, date and notes. A question is its column's title.
 */
export async function readList(given: string | Buffer | StockList, books = dollars) {
  const list = typeof given === 'object' && 'roles' in given ? given : await openList(given);
  const reading = await paced(readCards(list, books, '2027-01-06'), ignore);
  const cards = reading.cards.flatMap(({ name, setName, number, variant, condition, batches }) =>
    batches.map(({ quantity, priceCents, costCents, acquiredAt, notes }) => {
      const card = [quantity, name, setName, number, variant, condition];
      return [...card, priceCents, costCents, acquiredAt, notes].join('|').replace(/\|+$/, '');
    }),
  );
  const inShort = (remarks: { line: number; reason: string }[]) =>
    remarks.map(({ line, reason }) => `${line}: ${reason}`);
  return {
    ...reading,
    list,
    cards,
    skipped: inShort(reading.skipped),
    odd: inShort(reading.oddCells),
    asked: reading.questions.map(({ column }) => list.columns[column]?.title),
  };
}
