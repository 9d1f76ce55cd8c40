import partition from 'lodash-es/partition';
import sumBy from 'lodash-es/sumBy';
import { changeFrom } from '../../utils/change';
import { perObject } from '../../utils/memo';
import type { MoneyText } from '../../utils/moneyText';
import { counted } from '../../utils/text';
import { typedCents } from '../../utils/typedText';
import { shortageIn } from '../changes/links';
import { unitsOf, type Line } from '../model/lines';
import { methodLabels } from '../model/records';
import { offerOf } from '../reports/offer';
import { linesText, partsText } from '../reports/recordText';
import { flowOf, followedRate, keyedAsLine, keyedAsTotal, payerOf, sidesOf } from './amounts';
import { readMine, readTheirs } from './formLines';
import { isStocking } from './saving';
import { paymentsIn } from './split';
import type { Entry, EntryContext } from './state';
import { addedCentsOf, dueOf } from './tax';

// The sheet in words, so that the seller sees how it was understood before Done.

const MOST_NAMED = 2;

/** An amount without its cents, if it has none. */
export function briefly(cents: number, money: MoneyText): string {
  const noCents = money.decimalMark + '0'.repeat(money.digits);
  return money.digits > 0 ? money.show(cents).replace(noCents, '') : money.show(cents);
}

/** "Mew + 1 unlisted", "Mew + 3 × Pack + 4 more". Nothing for cards that are only counted. */
const cardsText = perObject((lines: readonly Line[]): string => {
  const cards = lines.filter(line => line.units > 0);
  if (cards.every(line => !line.name && line.valueCents === undefined)) return '';
  const [named, unnamed] = partition(cards, line => line.name);
  const hidden = named.slice(MOST_NAMED);
  const others = unitsOf([...hidden, ...unnamed]);
  const more = others > 0 ? [`${others} ${hidden.length > 0 ? 'more' : 'unlisted'}`] : [];
  return [...linesText(named.slice(0, MOST_NAMED)), ...more].join(' + ');
});

/** "$5 off" or "$15 over": a sale's total against its cards' values. */
function differenceText(entry: Entry, money: MoneyText): string {
  const { valued, worthCents } = readMine(entry, money);
  const offCents = worthCents - (flowOf(entry, money) ?? worthCents);
  if (!valued || offCents === 0) return '';
  return `${briefly(Math.abs(offCents), money)} ${offCents > 0 ? 'off' : 'over'}`;
}

/** A cost that is on no card still counts. Customers see the footer, so it has no amount. */
const spareCostText = (lines: readonly Line[]) =>
  lines.some(line => line.units === 0 && line.typedCents) ? 'with an Other cost' : '';

/** "plus $8 tax", or "no tax" where that was chosen. */
function taxText(entry: Entry, money: MoneyText): string {
  const cents = addedCentsOf(entry, money);
  return cents > 0 ? `plus ${briefly(cents, money)} tax` : entry.tax === 'none' ? 'no tax' : '';
}

/** "Mew + 1 unlisted, $5 off". */
function saleReading(entry: Entry, money: MoneyText): string {
  return [
    cardsText(readMine(entry, money).lines),
    differenceText(entry, money),
    taxText(entry, money),
    spareCostText(readMine(entry, money).lines),
  ]
    .filter(Boolean)
    .join(', ');
}

/** The two things that the amount being typed may mean. An answer can save, so each says what is due. */
export function answersFor(entry: Entry, money: MoneyText) {
  const dueAfter = (after: Entry) =>
    briefly(dueOf(after, money) ?? 0, money) + (addedCentsOf(after, money) > 0 ? ' with tax' : '');
  const asTotal = keyedAsTotal(entry);
  return {
    card: `Another card, ${dueAfter(keyedAsLine(entry, money))}`,
    total: [`Total ${dueAfter(asTotal)}`, differenceText(asTotal, money)]
      .filter(Boolean)
      .join(', '),
  };
}

/** What a deal's amount allows for their cards, and at what rate. */
function offerIn(entry: Entry, money: MoneyText) {
  const flow = flowOf(entry, money);
  const offer = flow === undefined ? null : offerOf(sidesOf(entry, money), flow);
  const rate = followedRate(entry) ?? offer?.rate;
  return offer && typeof rate === 'number' ? { cents: offer.cents, rate } : null;
}

/** "I pay them $140: 70% of their $200". "They pay me $40: my $120 for their $100 at 80%". */
function dealReading(entry: Entry, money: MoneyText, percent: (rate: number) => string): string {
  const { theirsCents, mineCents } = sidesOf(entry, money);
  const show = (cents: number) => briefly(cents, money);
  const flow = flowOf(entry, money);
  if (theirsCents + mineCents === 0) return '';
  const [theirs, mine] = [`their ${show(theirsCents)}`, `my ${show(mineCents)}`];
  if (flow === undefined) {
    return theirsCents > 0
      ? `Their cards are worth ${show(theirsCents)}. Tap a rate`
      : `My cards are worth ${show(mineCents)}`;
  }
  const rate = offerIn(entry, money)?.rate;
  const who =
    flow === 0 ? 'Even' : `${flow > 0 ? 'They pay me' : 'I pay them'} ${show(Math.abs(flow))}`;
  // The cards that are in inventory have no value here, so no rate can be told.
  const { stocked, units } = readTheirs(entry, money);
  if (stocked) return `${who} for ${counted(units, 'card')}`;
  if (mineCents === 0) {
    return `${who}${rate === undefined ? ' for' : `: ${percent(rate)} of`} ${theirs}`;
  }
  if (theirsCents === 0) return `${who}, and I give ${show(mineCents)} of cards`;
  return `${who}: ${mine} for ${theirs}${rate === undefined ? '' : ` at ${percent(rate)}`}`;
}

/** "Due · Cash", "You pay · Cash + Venmo", "Even trade". */
export function dueCaption(entry: Entry, money: MoneyText): string {
  const payer =
    entry.kind === 'tradein' ? payerOf(entry, money) : entry.kind === 'sale' ? 'received' : 'paid';
  if (payer === 'even') return 'Even trade';
  const parts = entry.parts.length > 0 ? entry.parts : [entry];
  return `${payer === 'received' ? 'Due' : 'You pay'} · ${parts.map(part => methodLabels[part.method]).join(' + ')}`;
}

/** "Change: $5 from $50 · $15 from $60", where the customer pays cash. */
function changeText(cashCents: number, money: MoneyText, most: number): string {
  const options = changeFrom(cashCents, money.digits)
    .slice(0, most)
    .map(({ givenCents, changeCents }) =>
      [briefly(changeCents, money), 'from', briefly(givenCents, money)].join('\u00a0'),
    );
  return options.length > 0 ? `Change: ${options.join('\u00a0· ')}` : '';
}

/** What Done does to inventory, where the sheet does not show that plainly. */
function stockingText(entry: Entry, context: EntryContext): string {
  if (!isStocking(entry, context)) return '';
  const { stocked, valued, unvalued, units } = readTheirs(entry, context.money);
  if (stocked) return '';
  if (valued && unvalued > 0) return `${unvalued} with no value, so all cost alike`;
  return entry.unfolded ? '' : `Adds ${counted(units, 'card')} to inventory`;
}

/** The footer's quiet lines. The change gives up its larger notes to make room for the others. */
export function quietLines(
  entry: Entry,
  context: EntryContext,
  percent: (rate: number) => string,
): string {
  const { money } = context;
  const flow = dueOf(entry, money) ?? 0;
  const split = flow !== 0 && entry.parts.length > 0;
  const payments = split
    ? paymentsIn(entry.parts, Math.abs(flow), money)
    : [{ method: entry.method, cents: flow }];
  const waiting = entry.keyed ? typedCents(money, entry.keyed) : undefined;
  const lines = [
    entry.kind === 'sale' ? saleReading(entry, money) : dealReading(entry, money, percent),
    split ? partsText(payments, cents => briefly(cents, money)) : '',
    stockingText(entry, context),
  ].filter(Boolean);
  // A deal's sentence needs all the room, and a stored record has been paid for.
  const giving =
    flow > 0 && entry.updatedAt === null && (entry.kind === 'sale' || lines.length === 0);
  const cash = giving ? sumBy(payments, part => (part.method === 'cash' ? part.cents : 0)) : 0;
  const last =
    waiting === undefined
      ? changeText(cash, money, Math.max(1, 3 - lines.length))
      : `${briefly(waiting, money)} is not added yet`;
  return [...lines, last].filter(Boolean).join('\n');
}

/** What the seller should know of the linked cards before Done. */
export function linkTrouble(
  entry: Entry,
  { ledger, money, dayKey, dayText }: EntryContext,
): string | undefined {
  if (!ledger || entry.kind === 'buyin') return undefined;
  const shortage = shortageIn(ledger, { id: entry.id, dayKey }, readMine(entry, money).lines);
  if (shortage) return shortage;
  for (const { itemId, listedCents } of entry.mine) {
    const item = itemId === undefined ? undefined : ledger.items.get(itemId);
    if (!item) continue;
    if (item.acquiredAt > dayKey) {
      return `${item.name} was acquired after this day, on ${dayText(item.acquiredAt)}`;
    }
    if (listedCents === undefined || listedCents === item.sellCents) continue;
    return `${item.name} was ${briefly(listedCents, money)} when you added it, and is now ${briefly(item.sellCents, money)}`;
  }
  return undefined;
}
