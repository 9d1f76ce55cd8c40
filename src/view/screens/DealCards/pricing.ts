import type { IncomingList } from '../../../shared/ledger/changes/dealCards';
import { priceOfUnits } from '../../../shared/ledger/costing/pricing';
import { differenceAt, offerOf, type Sides } from '../../../shared/ledger/reports/offer';
import { directionOf } from '../../../shared/ledger/reports/recordText';
import type { MoneyText } from '../../../shared/utils/moneyText';
import { typedCents, typedCount } from '../../../shared/utils/typedText';
import { percentText } from '../../elements/records/percentText';
import type { EntryValues } from '../Entry/entryForm';
import {
  bulkRow,
  countCards,
  isPriced,
  namesIn,
  packRows,
  problemOf,
  readRows,
  rowsFor,
  unpackRows,
  type CardRow,
  type Needs,
} from './cardRows';
import { rateText } from './dealText';

/** The cards of a new deal, priced before it is stored. */
export interface Pricing {
  /** See `packRows`. */
  rows: string;
  /** The percentage last chosen. The amount follows it until the seller types over it. */
  rate: number | null;
  /** The list is showing in place of the sheet. */
  open: boolean;
  /** How often Done has found a row wrong since the list opened. */
  refusals: number;
  /** How "Add cards to inventory" stood before any price turned it on. */
  wasStocking: boolean;
}

type Patch = Partial<EntryValues>;
type Priced = Pick<EntryValues, 'pricing'>;

const noRows: readonly CardRow[] = [];
const FULL_VALUE = 100;

export const rowsOf = ({ pricing }: Priced) => (pricing ? unpackRows(pricing.rows) : noRows);

export const pricedCount = (values: Priced) => countCards(rowsOf(values));

export const pricedNames = (values: Priced) => namesIn(rowsOf(values));

const hasPrices = (values: Priced) => rowsOf(values).some(isPriced);

export function sidesOf(values: EntryValues, money: MoneyText): Sides {
  return {
    theirsCents: readRows(rowsOf(values), money).valueCents,
    mineCents: values.kind === 'tradein' ? priceOfUnits(values.links) : 0,
  };
}

/** The rate that the amount follows. Until one is chosen, a trade is card for card at full value. */
export function followedRate({ kind, amountSet, pricing }: EntryValues): number | null {
  if (amountSet || !pricing) return null;
  return pricing.rate ?? (kind === 'tradein' ? FULL_VALUE : null);
}

/** What follows from the priced cards: the amount, who pays it, and that they go into stock. */
export function followPricing(before: EntryValues, values: EntryValues, money: MoneyText): Patch {
  if (!before.pricing && !values.pricing) return {};
  const priced = hasPrices(values);
  const afresh = priced !== hasPrices(before) || (priced && before.kind !== values.kind);
  const stocked = afresh ? { addToInventory: priced || !!values.pricing?.wasStocking } : {};
  if (values.amountSet) return stocked;
  const rate = followedRate(values);
  if (!priced || rate === null) return { ...stocked, amount: '' };
  const difference = differenceAt(sidesOf(values, money), rate);
  const amount = money.typed(Math.abs(difference));
  if (values.kind !== 'tradein') return { ...stocked, amount };
  return { ...stocked, amount: difference === 0 ? '' : amount, direction: directionOf(difference) };
}

/** Opens the list. The names that the sheet holds become rows. */
export function withListOpen(values: EntryValues): Patch {
  const names = [...values.names, values.nameText].filter(name => name.trim() !== '');
  const rows = packRows([...rowsOf(values), ...rowsFor(names)]);
  const even = values.kind === 'tradein' && values.direction === 'even';
  return {
    pricing: {
      rate: null,
      wasStocking: values.addToInventory,
      ...values.pricing,
      rows,
      open: true,
      refusals: 0,
    },
    names: [],
    nameText: '',
    amountSet: values.amountSet && (values.amount !== '' || even),
  };
}

/** Back to the sheet. A list with no price in it turns back into names. */
export function withListClosed(values: EntryValues): Patch {
  const { pricing } = values;
  if (pricing && hasPrices(values)) return { pricing: { ...pricing, open: false } };
  return { pricing: null, names: namesIn(rowsOf(values), true) };
}

/** A tap on a rate. With nothing priced yet, it opens the list. */
export function withRate(values: EntryValues, rate: number): Patch {
  const opening = values.pricing ? {} : withListOpen(values);
  const pricing = opening.pricing ?? values.pricing;
  return { ...opening, pricing: pricing && { ...pricing, rate }, amountSet: false };
}

export function needsOf(values: EntryValues): Needs {
  const priced = hasPrices(values);
  return { name: priced && values.addToInventory, value: priced };
}

/** Gives a row to each card that the sheet names or counts beyond the list, which the count then follows. */
function withEveryCardListed(values: EntryValues): Patch {
  const opening = withListOpen(values);
  const rows = rowsOf({ pricing: null, ...opening });
  const unlisted = (typedCount(values.count) ?? 0) - countCards(rows);
  if (unlisted <= 0) return values.names.length > 0 ? opening : {};
  const pricing = opening.pricing && {
    ...opening.pricing,
    rows: packRows([...rows, bulkRow(unlisted)]),
  };
  return { ...opening, pricing, countSet: false };
}

/**
 * What shows the seller a row that stops Done, or null when none does. A card that is on the sheet
 * but not priced is such a row, or it would be left out of stock and its cost put on the others.
 */
export function withRowRefused(values: EntryValues, money: MoneyText): Patch | null {
  if (!values.pricing) return null;
  const needs = needsOf(values);
  const opening = needs.name ? withEveryCardListed(values) : {};
  const pricing = opening.pricing ?? values.pricing;
  if (!unpackRows(pricing.rows).some(row => problemOf(row, needs, money))) return null;
  return { ...opening, pricing: { ...pricing, open: true, refusals: pricing.refusals + 1 } };
}

/** The cards that Done stores with the deal, if any. The deal's own id marks them as one list. */
export function listToStock(values: EntryValues, money: MoneyText): IncomingList | undefined {
  if (!values.addToInventory || !hasPrices(values)) return undefined;
  return { batchId: values.id, rows: readRows(rowsOf(values), money).cards };
}

/** What the amount, followed or typed, allows for their cards: "$80.00", "80% of $100.00". */
export function offerIn(values: EntryValues, money: MoneyText) {
  const trade = values.kind === 'tradein';
  const cents = trade && values.direction === 'even' ? 0 : typedCents(money, values.amount);
  if (cents === undefined) return null;
  const sides = sidesOf(values, money);
  const offer = offerOf(sides, trade && values.direction === 'received' ? cents : -cents);
  const rate = followedRate(values) ?? offer?.rate;
  if (!offer || rate === null || rate === undefined) return null;
  return { cents: offer.cents, rate, text: rateText(rate, sides.theirsCents, money) };
}

/** For the sheet's footer: a buy-in's rate, or both sides of a trade. */
export function dealLine(values: EntryValues, money: MoneyText): string | null {
  const { theirsCents, mineCents } = sidesOf(values, money);
  const offer = offerIn(values, money);
  const worth = theirsCents > 0 ? `Their cards ${money.show(theirsCents)}` : null;
  if (values.kind !== 'tradein') return offer?.text ?? worth;
  const theirs = offer ? `Theirs ${money.show(offer.cents)} at ${percentText(offer.rate)}` : worth;
  const mine = mineCents > 0 && `Mine ${money.show(mineCents)}`;
  return [theirs, mine].filter(Boolean).join('\n') || null;
}
