import * as v from 'valibot';
import type { ImportReceipt } from '../../ledger/exchange/stockList/importing';
import { openFolder } from './folder';
import { lineOf, readLines } from './lines';

const FILE = 'last.jsonl';
const FINISHED = 'finished';
const folder = openFolder('imports');

const receiptSchema = v.object({
  id: v.string(),
  at: v.pipe(v.string(), v.isoTimestamp()),
  added: v.number(),
  prices: v.array(v.tuple([v.string(), v.number(), v.number()])),
  recounted: v.array(v.string()),
  costed: v.array(v.string()),
});

const isLine = (value: unknown): value is ImportReceipt | typeof FINISHED =>
  value === FINISHED || v.is(receiptSchema, value);

/** The receipt of the last list imported. It is stored first, so that half an import can be undone. */
export const lastImport = {
  async begin(receipt: ImportReceipt) {
    await folder.remove(FILE);
    await folder.append(FILE, lineOf(receipt));
  },
  finish: () => folder.append(FILE, lineOf(FINISHED)),
  forget: () => folder.remove(FILE),
  async read() {
    const [receipt, mark] = readLines(await folder.read(FILE), isLine).values;
    return typeof receipt === 'object' ? { receipt, finished: mark === FINISHED } : null;
  },
};
