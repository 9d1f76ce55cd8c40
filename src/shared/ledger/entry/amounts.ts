import { perObject } from '../../utils/memo';
import type { MoneyText } from '../../utils/moneyText';
import { typedCents } from '../../utils/typedText';
import { differenceAt, type Sides } from '../reports/offer';
import { directionOf, type Direction } from '../reports/recordText';
import { readMine, readTheirs, withLine, withUnlisted } from './formLines';
import { countedSide, type Entry, type FormLine, type Side } from './state';

// What the amount that is being typed means, and what is due.

const FULL_VALUE = 100;

/** Whether the amount being typed can only be the total. */
export function keysTotal(entry: Entry, money: MoneyText): boolean {
  if (entry.keysTo === 'total') return true;
  return entry.kind === 'sale' ? !readMine(entry, money).valued : !entry.unfolded;
}

/** The side that takes the keypad's values. */
export const litSide = (entry: Entry): Side =>
  entry.kind === 'tradein' ? entry.side : countedSide(entry);

/** The amount being typed, as the total. Nothing at all lets the total follow the lines again. */
export function keyedAsTotal(entry: Entry): Entry {
  const total = entry.keyed || null;
  const mine = entry.mine.some(line => line.onTop)
    ? entry.mine.map(line => ({ ...line, onTop: undefined }))
    : entry.mine;
  return { ...entry, total, mine, even: entry.even && total === null, keyed: null, asking: null };
}

const firstUnvalued = perObject(
  (lines: FormLine[]) =>
    lines.find(line => !line.itemId && !line.rest && line.value === '' && line.cost === '') ?? null,
);

/** The card of theirs that has a row and no value yet. The keypad types for it before a new one. */
export const awaitingValue = (entry: Entry) => firstUnvalued(entry.theirs);

/** The amount being typed, as the value of the next card. */
export function keyedAsLine(entry: Entry, money: MoneyText): Entry {
  const onTop = (entry.kind === 'sale' && entry.total !== null) || undefined;
  const cents = typedCents(money, entry.keyed ?? '');
  const value = cents === undefined ? (entry.keyed ?? '') : money.typed(cents);
  const next = { ...entry, keyed: null, asking: null };
  const side = litSide(entry);
  const named = side === 'theirs' && awaitingValue(entry);
  return named
    ? withLine(next, side, named.id, { value })
    : withUnlisted(next, side, { value, onTop }, money);
}

const settledWith = perObject((money: MoneyText) =>
  perObject((entry: Entry): Entry => {
    if (keysTotal(entry, money)) return keyedAsTotal(entry);
    if (entry.keyed === '') return { ...entry, keyed: null, asking: null };
    return entry.kind === 'sale' ? entry : keyedAsLine(entry, money);
  }),
);

/** The sheet once the seller goes on to something else. A sale's amount that may be either stays as it is. */
export const settled = (entry: Entry, money: MoneyText) =>
  entry.keyed === null ? entry : settledWith(money)(entry);

/** A deal's lines are in sight, and the keypad types in the field of its amount. */
export const keysOwnField = (entry: Entry) => entry.unfolded && entry.keysTo === 'total';

/** The amount that Add or a chip would make a line of. A total that is all there is so far counts too. */
export function amountInHand(entry: Entry, money: MoneyText): string | null {
  if (keysOwnField(entry)) return null;
  if (entry.keyed !== null) return entry.keyed || null;
  return entry.kind === 'sale' && entry.updatedAt === null && !readMine(entry, money).valued
    ? entry.total
    : null;
}

export const sidesOf = (entry: Entry, money: MoneyText): Sides => ({
  theirsCents: readTheirs(entry, money).worthCents,
  mineCents: entry.kind === 'tradein' ? readMine(entry, money).worthCents : 0,
});

/** What a side's heading says. Like the footer, it counts the value that is being typed. */
export const shownWorth = (entry: Entry, side: Side, money: MoneyText) =>
  sidesOf(settled(entry, money), money)[`${side}Cents`];

export const isEven = (entry: Entry) => entry.kind === 'tradein' && entry.even;

/** The rate that a deal's amount follows. Until one is chosen, a trade is card for card at full value. */
export function followedRate(entry: Entry): number | null {
  if (entry.total !== null || isEven(entry)) return null;
  return entry.rate ?? (entry.kind === 'tradein' ? FULL_VALUE : null);
}

/** The money that changes hands, above zero when the seller gets it. Undefined while nothing says. */
export function flowOf(entry: Entry, money: MoneyText): number | undefined {
  const typed = entry.total === null ? undefined : typedCents(money, entry.total);
  if (entry.kind === 'sale') {
    const { valued, worthCents, onTopCents } = readMine(entry, money);
    if (entry.total === null) return valued ? worthCents : undefined;
    return typed === undefined ? undefined : typed + onTopCents;
  }
  if (isEven(entry)) return 0;
  const rate = followedRate(entry);
  if (rate !== null && readTheirs(entry, money).valued) {
    return differenceAt(sidesOf(entry, money), rate);
  }
  const paid = entry.kind === 'buyin' || entry.direction === 'paid';
  return typed !== undefined && paid ? 0 - typed : typed;
}

/** Where a trade's lines now come to another difference, its payer also pays an amount typed over it. */
export function withPayerOfLines(before: Entry, after: Entry, money: MoneyText): Entry {
  if (after.kind !== 'tradein' || followedRate(after) === null) return after;
  const flow = flowOf(after, money);
  if (!flow || (before.kind === after.kind && flow === flowOf(before, money))) return after;
  return { ...after, direction: flow > 0 ? 'received' : 'paid' };
}

/** Who pays a trade's difference, as the sheet shows it. */
export function payerOf(typed: Entry, money: MoneyText): Direction {
  const entry = settled(typed, money);
  if (isEven(entry)) return 'even';
  const flow = followedRate(entry) === null ? undefined : flowOf(entry, money);
  return flow === undefined ? (entry.direction ?? 'received') : directionOf(flow);
}

/** What the amount's field shows. */
export function amountText(entry: Entry, money: MoneyText): string {
  if (entry.keyed !== null && (entry.kind === 'sale' || keysTotal(entry, money))) {
    return entry.keyed;
  }
  const now = settled(entry, money);
  const flow = flowOf(now, money);
  if (isEven(now)) return '';
  return flow === undefined ? (now.total ?? '') : money.typed(Math.abs(flow));
}

/** Goes on from the amount being typed. Where that may be a discount or another card, the sheet asks. */
export function movedOn(entry: Entry, money: MoneyText, asking: Entry['asking'] = 'step'): Entry {
  const next = settled(entry, money);
  return { ...next, keysTo: 'amount', asking: next.keyed === null ? null : asking };
}
