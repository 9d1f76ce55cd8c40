import { compareText } from '../../utils/text';
import { savedCostOf } from '../costing/lines';
import { fixedWhenStocked } from '../costing/spread';
import type { Ledger } from '../model/ledger';
import { isLive, type Line, type StoredRecord } from '../model/records';

type Fields = Record<string, unknown>;

/** Equal as JSON would have them, in any order of fields. */
function sameJson(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || !a || !b) return false;
  const [first, second] = [a as Fields, b as Fields];
  for (const name in first) if (!sameJson(first[name], second[name])) return false;
  for (const name in second) {
    if (first[name] === undefined && second[name] !== undefined) return false;
  }
  return true;
}

const inOrder = (_: string, value: unknown) =>
  typeof value === 'object' && value && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => compareText(a, b)))
    : value;

const WORKED_OUT = { costCents: undefined, costUnknown: undefined };

/** A record less its caches and its day, which may differ between devices for one version. */
function typedFacts(ledger: Ledger, [list, record]: StoredRecord): object {
  const facts = { ...record, dayKey: undefined };
  const typedLine = (line: Line) => ({
    ...{ ...line, ...WORKED_OUT, circular: undefined },
    savedCents:
      list === 'refunds' || ledger.items.get(line.itemId)?.dealId ? undefined : savedCostOf(line),
  });
  if (list === 'inventory') {
    const unmarked = { ...facts, status: undefined, soldOrderId: undefined };
    if (record.dealId === undefined) return unmarked;
    const fixedCents = fixedWhenStocked(record);
    return { ...unmarked, ...WORKED_OUT, lotCents: undefined, buyCents: undefined, fixedCents };
  }
  // Nothing is worked out again on any other record once it is deleted.
  if (!isLive(record)) return facts;
  if (list === 'stockChanges') return { ...facts, ...WORKED_OUT };
  if (!('lines' in record) || !record.lines) return facts;
  const lines = record.lines.map(typedLine);
  return { ...facts, ...WORKED_OUT, lines, costBasisCents: undefined, voided: undefined };
}

/** Whether a version replaces the held one. Of two with one stamp, every device picks the same. */
export function supersedes(ledger: Ledger, incoming: StoredRecord, current: StoredRecord): boolean {
  const [theirs, ours] = [incoming[1], current[1]];
  // Times are stored in UTC, so they compare as text.
  if (theirs.updatedAt !== ours.updatedAt) return theirs.updatedAt > ours.updatedAt;
  if (sameJson(theirs, ours)) return false;
  const [a = '', b = ''] = [incoming, current].map(stored =>
    JSON.stringify(typedFacts(ledger, stored), inOrder),
  );
  return a > b;
}
