import intersection from 'lodash-es/intersection';
import sumBy from 'lodash-es/sumBy';
import without from 'lodash-es/without';
import { dayKeyAt } from '../../../utils/dates/days';
import { foldText } from '../../../utils/text';
import { recountProblem } from '../../changes/stock/items';
import { sourceDealOf } from '../../costing/stock/ancestry';
import { stockOf, type Stock } from '../../costing/stock/stock';
import { eventsOf, placeOf } from '../../costing/stock/stockMoves';
import type { Ledger } from '../../model/ledger';
import { withRecords } from '../../model/ledgerEdit';
import type { InventoryItem, StoredRecord } from '../../model/records';
import { stamp, type Moment } from '../../model/stamps';
import { countsFor } from './batches';
import { instantOf, justAfter } from './importStamps';
import { noteCount, noteUncosted, type ListOutcome, type Recount } from './outcome';
import type { Batch } from './reading/rowReader';
import {
  factNames,
  plainly,
  readReference,
  type FactName,
  type Facts,
  type Reference,
} from './reference';
import { factColumns, factsOf } from './sharing';

// What the seller has edited in a list that this app shared. Each edit is applied or named.

/** A row that names its card. */
export interface SharedRow {
  batch: Batch;
  reference: Reference;
  facts: Facts;
}

export function sharedRowOf(batch: Batch): SharedRow | undefined {
  const { written, priceCents, acquiredAt, notes } = batch;
  const reference = written && readReference(batch.reference);
  if (!written || !reference) return undefined;
  const { eachCents, ...rest } = written;
  const buyCents = eachCents && Math.round(eachCents);
  const facts = {
    ...rest,
    sellCents: priceCents || null,
    buyCents,
    acquiredAt,
    notes,
  };
  return { batch, reference, facts };
}

/** Of rows that were copied from one another, the card is the one with its name, or else the least edited. */
export const distanceOf = ({ reference, facts }: SharedRow) =>
  sumBy(factNames, name => (reference.edited(facts, name) ? (name === 'name' ? 100 : 1) : 0));

const DETAILS: readonly FactName[] = [
  'name',
  'setName',
  'number',
  'variant',
  'condition',
  'acquiredAt',
  'notes',
];

/** An edited count is that of the moment of sharing, so the sales since then still come off it. */
function noteSharedCount(
  outcome: ListOutcome,
  ledger: Ledger,
  stock: Stock,
  row: SharedRow,
  time: number,
) {
  const { item } = stock;
  const units = row.batch.quantity;
  const edited = row.reference.edited(row.facts, 'left');
  if (!edited && !ledger.itemEvents.get(item.id)) return;
  const sharedAt = instantOf(time);
  const shared = { dayKey: dayKeyAt(time), createdAt: instantOf(time - 1) };
  const counts = eventsOf(ledger, item.id).flatMap(event =>
    event.kind === 'recount' ? event : [],
  );
  // An earlier edit of this same list may have been imported.
  const earlier = counts.findLast(count => count.sharedAt === sharedAt);
  if (earlier ? earlier.units === units : !edited) return;
  const last = counts.at(-1);
  const overruled = last && last !== earlier && placeOf(last) > `${shared.dayKey} ${sharedAt}`;
  const problem = overruled ? 'It has been counted since' : recountProblem(ledger, stock, units);
  if (problem) outcome.notApplied.push(`${item.name}: a count of ${units}. ${problem}`);
  else outcome.recounts.push({ stock, units, after: earlier ?? shared, sharedAt, left: units });
}

/** A spreadsheet saves "1/12" as "12-Jan" or "1/12/2027". */
const becameDate = (number = '', cell: Facts['number']) =>
  /^\d{1,2}[/-]\d{1,4}$/.test(number) &&
  /^\d+[ ./-]+(\p{L}|\d+[./-]\d)|^\p{L}{3,}[ .-]+\d+$/u.test(`${cell}`);

/** A wholly new name, with another set or number: the row was typed over, or sorted away from its last cell. */
function isAnotherCard(item: InventoryItem, { facts, reference }: SharedRow): boolean {
  if (item.unnamed || !reference.edited(facts, 'name')) return false;
  const wordsOf = (name: unknown) => foldText(`${name}`).split(' ');
  const [was, now] = [wordsOf(item.name), wordsOf(facts.name)];
  const akin = intersection(was, now).length >= Math.min(was.length, now.length);
  return !akin && (['setName', 'number'] as const).some(name => reference.edited(facts, name));
}

/** Why a card cannot take the value that its cell was edited to, if it cannot. */
function problemWith(ledger: Ledger, stock: Stock, name: FactName, { batch, facts }: SharedRow) {
  const { item } = stock;
  const empty = 'It is empty, or cannot be read';
  if (name === 'left') return empty;
  if (name === 'number' && becameDate(item.number, facts.number)) {
    return 'A spreadsheet has made a date of it';
  }
  if (name === 'sellCents') return batch.priceCents === undefined ? empty : undefined;
  if (name === 'totalCents') return 'It follows from the buy price, so edit that';
  if (name !== 'buyCents' && name !== 'acquiredAt') return undefined;
  if (facts[name] === undefined) return empty;
  if (name === 'acquiredAt') {
    return stock.heldSince === item.acquiredAt ? undefined : 'It is the day of a later purchase';
  }
  if (item.owner !== undefined) return 'It is consigned, so it costs you nothing';
  if (sourceDealOf(ledger, item)) return 'It came in a deal, so edit it on the card';
  return stock.addedCents > 0 ? 'It includes an added cost, so edit it on the card' : undefined;
}

const UNTOLD = 'It differs, and a list this old does not say whether that is an edit';

/** Adds to an outcome what one row does to its card. `names` are the facts that have a column. */
export function noteEdits(
  outcome: ListOutcome,
  ledger: Ledger,
  stock: Stock,
  row: SharedRow,
  names: readonly FactName[],
): void {
  const { item } = stock;
  const { reference, facts, batch } = row;
  const held = factsOf(stock, true);
  const isEdit = (name: FactName) => reference.edited(facts, name);
  let changed = names.filter(
    name =>
      (name !== 'left' || facts.left === undefined) &&
      isEdit(name) !== false &&
      plainly(facts, name) !== plainly(held, name),
  );
  // A total that agrees with the row's other cells was only worked out again.
  const { buyCents, totalCents } = facts;
  const worked = typeof buyCents === 'number' && totalCents === buyCents * batch.quantity;
  if (worked || isEdit('buyCents') !== false) changed = without(changed, 'totalCents');
  outcome.heldCopies += batch.quantity;
  if (!stock.listed) {
    if (names.some(isEdit)) {
      outcome.notApplied.push(`${item.name}: deleted here, so its edits are left`);
    }
    return;
  }

  if (isAnotherCard(item, row)) {
    outcome.notApplied.push(
      `${item.name}: its row now says ${facts.name}. For a new card, clear the row’s last cell. To correct this one, edit it in Inventory`,
    );
    return;
  }

  const applied = changed.filter(name => {
    // As format 2 did, an old list gives prices, and costs where there are none.
    const trusted =
      isEdit(name) || name === 'sellCents' || (name === 'buyCents' && stock.costUnknown);
    const problem = trusted ? problemWith(ledger, stock, name, row) : UNTOLD;
    if (problem) outcome.notApplied.push(`${item.name}: ${factColumns[name][0]}. ${problem}`);
    return !problem;
  });
  const details = intersection(applied, DETAILS);
  const valuesIn = (all: Facts) =>
    Object.fromEntries(details.map(name => [name, `${all[name] ?? ''}` || null]));
  if (details.length > 0) outcome.edits.push([item.id, valuesIn(held), valuesIn(facts)]);
  const priceCents = applied.includes('sellCents') ? batch.priceCents : undefined;
  if (priceCents !== undefined) outcome.prices.push([item, priceCents]);
  const cost = applied.includes('buyCents') ? Number(buyCents) : undefined;
  if (stock.costUnknown) noteUncosted(outcome, ledger, stock, { priceCents, buyCents: cost });
  else if (cost !== undefined) outcome.buyPrices.push([item.id, stock.buyCents, cost]);

  if (!names.includes('left') || facts.left === undefined) return;
  if (reference.sharing) noteSharedCount(outcome, ledger, stock, row, reference.sharing.time);
  else noteCount(outcome, ledger, stock, countsFor([stock], batch.quantity)[0] ?? stock.left);
}

/** The recount that an import stores. */
export function recountRecord(id: string, recount: Recount, moment: Moment): StoredRecord {
  const { stock, units, after, sharedAt } = recount;
  const place = { dayKey: after.dayKey, createdAt: justAfter(after.createdAt) };
  const fields = { kind: 'recount', itemId: stock.item.id, units, sharedAt } as const;
  return ['stockChanges', { ...stamp(id, undefined, moment), ...place, ...fields }];
}

/** Works out what each count leaves, once all that has happened since is taken off. */
export function withCountsLeft(
  ledger: Ledger,
  recounts: readonly Recount[],
  moment: Moment,
): Recount[] {
  const after = withRecords(
    ledger,
    recounts.map((each, at) => recountRecord(`${at}`, each, moment)),
  );
  return recounts.map(each => ({ ...each, left: stockOf(after, each.stock.item).left }));
}
