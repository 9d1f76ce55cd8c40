import sum from 'lodash-es/sum';
import * as yup from 'yup';
import { refundable, type RefundInput } from '../../../shared/ledger/changes/refunds';
import type { Ledger } from '../../../shared/ledger/model/ledger';
import type { Method, Order } from '../../../shared/ledger/model/records';
import type { MoneyText } from '../../../shared/utils/moneyText';
import { moneyProblem, typedCents, typedCount } from '../../../shared/utils/typedText';
import { textRule } from '../../elements/forms/formRules';

/** Cards of a sale that can still come back: one item's, or with no `itemId` the unlinked ones. */
export interface Returnable {
  itemId?: string;
  name: string;
  units: number;
}

/** What is left of a sale. */
export interface Left {
  cents: number;
  cards: Returnable[];
}

export interface RefundValues {
  id: string;
  amount: string;
  method: Method;
  /** How many come back, in the order of `Left.cards`. */
  back: string[];
}

export function leftOf(ledger: Ledger, order: Order, exceptId?: string): Left {
  const { cents, links, otherCards } = refundable(ledger, order, exceptId);
  const noun = links.length > 0 ? 'Other card' : 'Card';
  const others = { name: otherCards === 1 ? noun : `${noun}s`, units: otherCards };
  return { cents: Math.max(0, cents), cards: [...links, others].filter(each => each.units > 0) };
}

/** Everything that is left comes back, by the sale's method. */
export function fullRefund(id: string, order: Order, left: Left, money: MoneyText): RefundValues {
  const back = left.cards.map(card => String(card.units));
  return { id, amount: money.typed(left.cents), method: order.method, back };
}

export const cardsBack = (back: readonly string[]) => sum(back.map(typedCount));

function backProblem(text: string, { units }: Returnable): string | undefined {
  const count = typedCount(text);
  return count !== undefined && count <= units ? undefined : `Enter a number from 0 to ${units}`;
}

export function refundRules(left: Left, money: MoneyText) {
  const tooMuch = `At most ${money.show(left.cents)} is left to refund`;
  const counts = left.cards.map(card => textRule(text => backProblem(text, card)));
  return yup.object({
    amount: textRule(text =>
      (typedCents(money, text) ?? 0) > left.cents ? tooMuch : moneyProblem(money, text),
    ),
    back: counts[0] ? yup.tuple([counts[0], ...counts.slice(1)]) : yup.array(),
  });
}

export function inputOf(values: RefundValues, left: Left, money: MoneyText) {
  const cards = left.cards.map((card, at) => ({
    ...card,
    units: typedCount(values.back[at] ?? '') ?? 0,
  }));
  return {
    id: values.id,
    amountCents: typedCents(money, values.amount) ?? 0,
    method: values.method,
    links: cards.flatMap(({ itemId, units }) => (itemId && units > 0 ? { itemId, units } : [])),
    otherCards: cards.find(card => !card.itemId)?.units ?? 0,
  } satisfies Partial<RefundInput>;
}
