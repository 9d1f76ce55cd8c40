import orderBy from 'lodash-es/orderBy';
import sumBy from 'lodash-es/sumBy';
import takeWhile from 'lodash-es/takeWhile';
import type { DayKey } from '../../utils/dates/days';
import { perObject } from '../../utils/memo';
import { equalPart } from '../../utils/money';
import { foldText } from '../../utils/text';
import { profitOf } from '../costing/bookEntries';
import { certaintyOf } from '../costing/profit';
import { returnsOf } from '../costing/returns';
import type { Day, Ledger } from '../model/ledger';
import { linesOf, unitsOf, type Line } from '../model/lines';
import { daysIn, refundsOf, saleOf } from '../model/lookup';
import { isLive, type Order, type Refund } from '../model/records';

export interface CardEarnings {
  key: string;
  /** Empty on the one row that holds the sales with no names. */
  name: string;
  profitCents: number;
  /** Some of its sales have a cost that is wholly or partly unknown. */
  uncertain: boolean;
}

/** Earnings under a name as it was typed. One that was linked follows its item's name. */
type Share = CardEarnings & { itemId?: string };

function add<T extends CardEarnings>(rows: Map<string, T>, earnings: T): void {
  const row = rows.get(earnings.key);
  if (!row) {
    rows.set(earnings.key, { ...earnings });
    return;
  }
  row.profitCents += earnings.profitCents;
  row.uncertain ||= earnings.uncertain;
  // Of two spellings, the one with capitals reads better.
  if (earnings.name < row.name) row.name = earnings.name;
}

/** Splits a gain or loss equally over a sale's names, or over those of some of its lines. */
function nameShares(order: Order, cents: number, kept?: readonly Line[]): Share[] {
  const named = kept?.flatMap(line => line.name || []) ?? order.cardNames;
  const names = named.length > 0 ? named : [''];
  const uncertain = certaintyOf(order) !== 'known';
  const unmatched = order.lines ? [...(kept ?? order.lines)] : [];
  return names.map((name, index) => {
    const at = unmatched.findIndex(line => line.name === name);
    const itemId = at < 0 ? undefined : unmatched.splice(at, 1)[0]?.itemId;
    const key = itemId === undefined ? foldText(name) : `\n${itemId}`;
    return { key, itemId, name, uncertain, profitCents: equalPart(cents, names.length, index) };
  });
}

const saleShares = perObject((day: Day) => {
  const rows = new Map<string, Share>();
  for (const order of day.transactions.values()) {
    if (order.kind !== 'sale' || !isLive(order)) continue;
    for (const each of nameShares(order, profitOf(order))) add(rows, each);
  }
  return [...rows.values()];
});

/** What is left of a sale's profit after these refunds, split over the cards that the buyer kept. */
function sharesAfter(ledger: Ledger, sale: Order, refunds: readonly Refund[]): Share[] {
  const lines = linesOf(ledger, sale);
  const { byLine } = returnsOf(lines, refunds);
  const kept = lines.filter(line => byLine.get(line.id) !== line.units);
  const someKept = kept.length < lines.length && unitsOf(kept) > 0;
  return nameShares(sale, sumBy([sale, ...refunds], profitOf), someKept ? kept : undefined);
}

/** A refund takes back its sale's shares as they stood, and gives them anew. */
function refundShares(ledger: Ledger, day: Day): Share[] {
  return [...day.refunds.values()].flatMap(refund => {
    const sale = isLive(refund) && !refund.voided && saleOf(ledger, refund);
    if (!sale) return [];
    const earlier = takeWhile(refundsOf(ledger, sale.id), ({ id }) => id !== refund.id);
    const takenBack = sharesAfter(ledger, sale, earlier).map(share => ({
      ...share,
      profitCents: 0 - share.profitCents,
    }));
    return [...takenBack, ...sharesAfter(ledger, sale, [...earlier, refund])];
  });
}

/** Card names by the profit of their sales, highest first. The rows add up to gross profit. */
export function rankCards(ledger: Ledger, from: DayKey, to: DayKey): CardEarnings[] {
  const shares = new Map<string, Share>();
  for (const day of daysIn(ledger, from, to)) {
    for (const each of saleShares(day)) add(shares, each);
    for (const each of refundShares(ledger, day)) add(shares, each);
  }
  const rows = new Map<string, CardEarnings>();
  for (const { itemId, ...earnings } of shares.values()) {
    const name = ledger.items.get(itemId ?? '')?.name ?? earnings.name;
    add(rows, itemId === undefined ? earnings : { ...earnings, name, key: foldText(name) });
  }
  return orderBy([...rows.values()], ['profitCents', 'key'], ['desc', 'asc']);
}
