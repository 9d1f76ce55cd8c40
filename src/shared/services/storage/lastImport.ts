import * as v from 'valibot';
import type { ImportReceipt } from '../../ledger/exchange/stockList/importing';
import { openFolder } from './folder';
import { lineOf, readLines } from './lines';

const FILE = 'last.jsonl';
const NEXT_FILE = 'next.jsonl';
const FINISHED = 'finished';
const folder = openFolder('imports');

const details = v.record(v.string(), v.nullable(v.string()));

const receiptSchema = v.object({
  id: v.string(),
  at: v.pipe(v.string(), v.isoTimestamp()),
  added: v.number(),
  prices: v.array(v.tuple([v.string(), v.number(), v.number()])),
  recounted: v.array(v.string()),
  costed: v.array(v.string()),
  edits: v.optional(v.array(v.tuple([v.string(), details, details]))),
});

const isLine = (value: unknown): value is ImportReceipt | typeof FINISHED =>
  value === FINISHED || v.is(receiptSchema, value);

async function readFrom(name: string) {
  const [receipt, mark] = readLines(await folder.read(name), isLine).values;
  return typeof receipt === 'object' ? { receipt, finished: mark === FINISHED } : null;
}

/** The receipt of the last list imported. Only format 2 can have left one that is not finished. */
export const lastImport = {
  /** Before the import is stored. The receipt of the one before stands until `confirm`. */
  async prepare(receipt: ImportReceipt) {
    await folder.remove(NEXT_FILE);
    await folder.append(NEXT_FILE, lineOf(receipt));
  },
  /** Once the import is stored. It can be done again after a kill. */
  async confirm() {
    const next = await readFrom(NEXT_FILE);
    if (!next) return;
    await folder.remove(FILE);
    await folder.append(FILE, lineOf(next.receipt) + lineOf(FINISHED));
    await folder.remove(NEXT_FILE);
  },
  forget: () => folder.remove(FILE),
  read: () => readFrom(FILE),
};
