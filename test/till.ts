import { refundable, saveRefund, type Returnable } from '../src/shared/ledger/changes/refunds';
import { saveSetting } from '../src/shared/ledger/changes/shopSettings';
import { settled } from '../src/shared/ledger/entry/amounts';
import { cardsForAmount, chipAmount, pinnedCards } from '../src/shared/ledger/entry/chips';
import { saleAfterStep } from '../src/shared/ledger/entry/missingCosts';
import { answersFor, quietLines } from '../src/shared/ledger/entry/readings';
import { fullRefund, refundInputOf } from '../src/shared/ledger/entry/refundForm';
import { asIfDone, inputOf, isReady } from '../src/shared/ledger/entry/saving';
import { entryOfRecord, newEntry, type Entry } from '../src/shared/ledger/entry/state';
import { reduceEntry, type StepArguments, type StepName } from '../src/shared/ledger/entry/steps';
import { dueOf } from '../src/shared/ledger/entry/tax';
import type { Kind, Order, Refund, TransactionRef } from '../src/shared/ledger/model/records';
import { dateText } from '../src/shared/utils/dates/dateText';
import { moneyText } from '../src/shared/utils/moneyText';
import { Shop } from './shop';

export const dollars = moneyText('en-US', { code: 'USD', digits: 2 });

const contextOf = (shop: Shop, dayKey = shop.today) => ({
  ledger: shop.ledger,
  rates: shop.ledger,
  money: dollars,
  dayKey,
  addsToInventory: { buyin: false, tradein: false },
  dayText: dateText('en-US').monthDay,
});

/** The entry sheet of a shop, worked by the steps that the screen takes. */
export class Till {
  shop: Shop;
  entry: Entry;
  dayKey: string | undefined;

  /** A new record of this kind, or a stored one to edit. */
  constructor(shop: Shop, opened: Kind | TransactionRef = 'sale') {
    this.shop = shop;
    this.dayKey = typeof opened === 'string' ? undefined : opened.dayKey;
    this.entry =
      typeof opened === 'string'
        ? newEntry(opened, shop.newId())
        : entryOfRecord(shop.ledger, shop.record(opened), shop.newId(), dollars);
  }

  get context() {
    return contextOf(this.shop, this.dayKey);
  }

  step<Name extends StepName>(name: Name, ...rest: StepArguments<Name>) {
    this.entry = reduceEntry(this.entry, this.context, name, ...rest);
    return this;
  }

  /** "40", or "40 + 15 +", where a plus is Add. */
  keys(keys: string | number) {
    for (const key of String(keys).replaceAll(' ', '')) {
      if (key === '+') this.step('add');
      else this.step('key', key);
    }
    return this;
  }

  total(amount: string | number) {
    return this.step('aimAt', 'total').keys(amount);
  }

  count(count: number) {
    return this.step('aimAt', 'count').keys(count);
  }

  /** The cards that have a chip now, the pinned ones first. */
  get chips() {
    const cents = chipAmount(this.entry, dollars);
    const found = cents ? cardsForAmount(this.entry, this.context, cents).items : [];
    return [...pinnedCards(this.entry, this.context), ...found];
  }

  chip({ id }: { id: string }) {
    const item = this.chips.find(each => each.id === id);
    if (!item) throw new Error(`${this.shop.item({ id }).name} has no chip`);
    return this.step('chip', item);
  }

  /** Hold, a restart, and taking it up again. */
  held() {
    this.entry = JSON.parse(JSON.stringify(this.entry));
    return this.step('resume');
  }

  /** The amount beside Done. */
  get due() {
    return dueOf(settled(this.entry, dollars), dollars);
  }

  /** The footer's first line. */
  get reading() {
    return quietLines(asIfDone(this.entry, dollars), this.context, rate => `${rate}%`).split(
      '\n',
    )[0];
  }

  /** The two answers, while the sheet asks. */
  get question() {
    return this.entry.asking && Object.values(answersFor(this.entry, dollars));
  }

  /** The record that is stored. Undefined where the sheet stays open. */
  done() {
    this.step('done');
    if (!isReady(this.entry, dollars)) return undefined;
    return this.shop.save(inputOf(this.entry, this.context));
  }
}

/** One step in Needs cost. */
export function tidy<Name extends StepName>(
  shop: Shop,
  sale: Order,
  name: Name,
  ...rest: StepArguments<Name>
) {
  shop.apply(saleAfterStep(contextOf(shop), sale, shop.moment, name, ...rest));
  return shop.record(sale);
}

/** The Refund sheet. `copies` says how many of each line come back, and the amount follows unless it is typed. */
export function refundAtTill(
  shop: Shop,
  ref: Order,
  copies?: (line: Returnable) => number,
  amount: string | null = null,
) {
  const order = shop.record(ref);
  const left = refundable(shop.ledger, order);
  const opened = fullRefund(shop.newId(), order, left);
  const back = copies ? left.lines.map(line => String(copies(line))) : opened.back;
  const input = {
    ...refundInputOf({ ...opened, back, amount }, left, dollars),
    dayKey: shop.today,
    order,
  };
  return shop.apply(saveRefund(shop.ledger, input, shop.moment))[0]?.[1] as Refund;
}

export function pin(shop: Shop, { id: itemId }: { id: string }) {
  shop.apply(saveSetting(shop.ledger, { kind: 'pin', itemId }, shop.moment));
}
