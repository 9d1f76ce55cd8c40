import orderBy from 'lodash-es/orderBy';
import sumBy from 'lodash-es/sumBy';
import type { DayKey } from '../../utils/dates/days';
import { perObject } from '../../utils/memo';
import { equalPart } from '../../utils/money';
import { foldText } from '../../utils/text';
import { profitOf } from '../costing/bookEntries';
import { certaintyOf } from '../costing/profit';
import { returnsOf } from '../costing/returns';
import type { Day, Ledger } from '../model/ledger';
import { linesOf, unitsOf, type Line } from '../model/lines';
import { daysIn, refundedSales, refundsOf, saleOf } from '../model/lookup';
import { isLive, type Order, type Refund } from '../model/records';
import { namedLinesBack } from './recordText';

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
function nameShares(order: Order, cents: number, some?: readonly Line[]): Share[] {
  const named = some?.flatMap(line => line.name || []) ?? order.cardNames;
  const names = named.length > 0 ? named : [''];
  const uncertain = certaintyOf(order) !== 'known';
  const unmatched = order.lines ? [...(some ?? order.lines)] : [];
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

function refundShares(ledger: Ledger, refund: Refund): Share[] {
  const sale = isLive(refund) && !refund.voided && saleOf(ledger, refund);
  if (!sale) return [];
  const back = namedLinesBack(ledger, refund);
  // Money alone, and cards that have no name, go back on all of the sale's names.
  return nameShares(sale, profitOf(refund), back.length > 0 ? back : undefined);
}

const reversed = (share: Share): Share => ({ ...share, profitCents: 0 - share.profitCents });

/**
 * Moves a sale's profit between its names, so that a card that came back has earned nothing once its
 * refund is counted, and those that the buyer kept share the rest.
 */
function keptShares(ledger: Ledger, sale: Order): Share[] {
  const refunds = refundsOf(ledger, sale.id);
  const lines = linesOf(ledger, sale);
  const { byLine } = returnsOf(lines, refunds);
  const kept = lines.filter(line => byLine.get(line.id) !== line.units);
  if (kept.length === lines.length) return [];
  const counted = [
    ...nameShares(sale, profitOf(sale)),
    ...refunds.flatMap(refund => refundShares(ledger, refund)),
  ];
  const leftCents = sumBy(counted, 'profitCents');
  return [
    ...counted.map(reversed),
    ...nameShares(sale, leftCents, unitsOf(kept) > 0 ? kept : undefined),
  ];
}

/** Card names by the profit of their sales, highest first. The rows add up to gross profit. */
export function rankCards(ledger: Ledger, from: DayKey, to: DayKey): CardEarnings[] {
  const shares = new Map<string, Share>();
  for (const day of daysIn(ledger, from, to)) {
    for (const each of saleShares(day)) add(shares, each);
    for (const refund of day.refunds.values()) {
      for (const each of refundShares(ledger, refund)) add(shares, each);
    }
  }
  for (const sale of refundedSales(ledger, from, to).filter(isLive)) {
    for (const each of keptShares(ledger, sale)) add(shares, each);
  }
  const rows = new Map<string, CardEarnings>();
  for (const { itemId, ...earnings } of shares.values()) {
    const name = ledger.items.get(itemId ?? '')?.name ?? earnings.name;
    add(rows, itemId === undefined ? earnings : { ...earnings, name, key: foldText(name) });
  }
  return orderBy([...rows.values()], ['profitCents', 'key'], ['desc', 'asc']);
}
