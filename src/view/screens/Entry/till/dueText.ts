import {
  buildTransaction,
  type TransactionInput,
} from '../../../../shared/ledger/changes/transactions';
import { profitOf } from '../../../../shared/ledger/costing/bookEntries';
import {
  certaintyLabels,
  certaintyOf,
  costToPlace,
  tradeGainOf,
} from '../../../../shared/ledger/costing/profit';
import type { Ledger } from '../../../../shared/ledger/model/ledger';
import { methodLabels } from '../../../../shared/ledger/model/records';
import type { Moment } from '../../../../shared/ledger/model/stamps';
import { partsText } from '../../../../shared/ledger/reports/recordText';
import { discountOn } from '../../../../shared/ledger/reports/stickers';
import { changeFrom } from '../../../../shared/utils/change';
import { share } from '../../../../shared/utils/money';
import type { MoneyText } from '../../../../shared/utils/moneyText';
import { Refusal } from '../../../../shared/utils/refusal';
import { counted } from '../../../../shared/utils/text';
import { dealLine } from '../../DealCards/pricing';
import { isEven, linkedUnits, listedCards, type EntryValues } from '../entryForm';
import type { OutcomeText } from './Outcome';

/** An amount without its cents, if it has none. */
function brief(cents: number, money: MoneyText): string {
  const noCents = money.decimalMark + '0'.repeat(money.digits);
  return money.digits > 0 ? money.show(cents).replace(noCents, '') : money.show(cents);
}

const customerPays = ({ kind, direction }: EntryValues) =>
  kind === 'sale' || (kind === 'tradein' && direction === 'received');

/** "Due · Cash", "You pay · Cash + Venmo", "Even trade". */
export function dueCaption(values: EntryValues): string {
  if (isEven(values)) return 'Even trade';
  const parts = values.parts.length > 0 ? values.parts : [values];
  const how = parts.map(part => methodLabels[part.method]).join(' + ');
  return `${customerPays(values) ? 'Due' : 'You pay'} · ${how}`;
}

/** "Change: $5 from $50 · $15 from $60", where the customer pays cash. */
function changeLine(values: EntryValues, input: TransactionInput, money: MoneyText, most: number) {
  const { method, amountCents: cents, payments = [{ method, cents }] } = input;
  const cash = (customerPays(values) && payments.find(part => part.method === 'cash')?.cents) || 0;
  const options = changeFrom(cash, money.digits)
    .slice(0, most)
    .map(({ givenCents, changeCents }) =>
      [brief(changeCents, money), 'from', brief(givenCents, money)].join('\u00a0'),
    );
  return options.length > 0 ? `Change: ${options.join('\u00a0· ')}` : null;
}

/** Where the count or the price differs from the cards that the sheet lists. */
export function cardsLine(values: EntryValues, input: TransactionInput, money: MoneyText) {
  const [linked, listed] = [linkedUnits(values), listedCards(values)];
  if (listed > 0 && listed !== input.cardCount) {
    const how = listed === linked ? 'linked' : 'named';
    return listed < input.cardCount
      ? `${listed} of ${input.cardCount} cards ${how}`
      : `${counted(listed, 'card')} ${how}, and ${input.cardCount} counted`;
  }
  if (linked === 0 || values.amount === '') return null;
  const { stickerCents, offCents } = discountOn(values.links, input.amountCents);
  const sticker = `Sticker ${money.show(stickerCents)}`;
  if (offCents > 0) return `${sticker} · ${money.show(offCents)} off`;
  return offCents < 0 && linked === listed && stickerCents > 0 ? sticker : null;
}

/** The footer's quiet lines. The change gives up its larger notes to make room for the others. */
export function quietLines(values: EntryValues, input: TransactionInput, money: MoneyText) {
  const lines = [
    input.payments && partsText(input.payments, cents => brief(cents, money)),
    dealLine(values, money),
    cardsLine(values, input, money),
  ].filter(Boolean);
  const change = changeLine(values, input, money, Math.max(1, 3 - lines.length));
  return (change ? [...lines, change] : lines).join('\n');
}

/** What the record will come to, worked out by the same code that saves it. */
export function outcomeOf(
  ledger: Ledger,
  input: TransactionInput,
  moment: Moment,
  money: MoneyText,
): OutcomeText | null {
  let record;
  try {
    record = buildTransaction(ledger, input, moment);
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
  const [caption, cents] =
    record.kind === 'sale'
      ? ['Profit', profitOf(record)]
      : record.kind === 'buyin'
        ? ['Per card', share(record.paidCents, 1, Math.max(1, record.cardCount))]
        : tradeGainOf(record) > 0
          ? ['Trade gain', tradeGainOf(record)]
          : ['New cards cost', costToPlace(record)];
  return { caption, value: money.show(cents), note: certaintyLabels[certaintyOf(record)] };
}
