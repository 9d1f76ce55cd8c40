import orderBy from 'lodash-es/orderBy';
import type { DayKey } from '../../utils/dates/days';
import { perObject } from '../../utils/memo';
import { equalPart } from '../../utils/money';
import { foldText } from '../../utils/text';
import { profitOf } from '../costing/bookEntries';
import { certaintyOf } from '../costing/profit';
import type { Day, Ledger } from '../model/ledger';
import { daysIn, saleOf } from '../model/lookup';
import { isLive, type Order } from '../model/records';
import { refundedNames } from './recordText';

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

/** Splits a gain or loss equally over a sale's names. */
function nameShares(order: Order, cents: number, named = order.cardNames): Share[] {
  const names = named.length > 0 ? named : [''];
  const uncertain = certaintyOf(order) !== 'known';
  const unnamed = [...(order.lines ?? [])];
  return names.map((name, index) => {
    const at = unnamed.findIndex(line => line.name === name);
    const itemId = at < 0 ? undefined : unnamed.splice(at, 1)[0]?.itemId;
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

function refundShares(ledger: Ledger, day: Day): Share[] {
  return [...day.refunds.values()].flatMap(refund => {
    const sale = isLive(refund) && !refund.voided && saleOf(ledger, refund);
    if (!sale) return [];
    // Cards that have no name had their profit under the sale's other names.
    const names = refundedNames(ledger, refund);
    return nameShares(sale, profitOf(refund), names.length > 0 ? names : undefined);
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
