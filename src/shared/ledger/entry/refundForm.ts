import type { MoneyText } from '../../utils/moneyText';
import { typedCents, typedCount } from '../../utils/typedText';
import { shareOfReturn, type Refundable, type RefundInput } from '../changes/refunds';
import type { Method, Order } from '../model/records';

export interface RefundValues {
  id: string;
  /** Null while it follows the cards that come back. */
  amount: string | null;
  method: Method;
  /** How many come back of each line that is left. */
  back: string[];
}

/** Everything that is left comes back, by the sale's method. */
export function fullRefund(id: string, order: Order, left: Refundable): RefundValues {
  return {
    id,
    amount: null,
    method: order.method,
    back: left.lines.map(line => String(line.left)),
  };
}

/** A draft's counts, for these lines. One count for several lines is shared out among them in order. */
export function fittedBack(back: readonly string[], { lines }: Refundable): string[] {
  if (back.length === lines.length) return [...back];
  let last = typedCount(back.at(-1) ?? '') ?? 0;
  return lines.map((line, at) => {
    if (at < back.length - 1) return back[at] ?? '0';
    const units = Math.min(last, line.left);
    last -= units;
    return String(units);
  });
}

export const copiesBack = ({ back }: Pick<RefundValues, 'back'>) =>
  back.map(text => typedCount(text) ?? 0);

export function refundAmountText(
  values: Pick<RefundValues, 'amount' | 'back'>,
  left: Refundable,
  money: MoneyText,
) {
  return values.amount ?? money.typed(shareOfReturn(left, copiesBack(values)));
}

export function refundInputOf(values: RefundValues, left: Refundable, money: MoneyText) {
  const copies = copiesBack(values);
  return {
    id: values.id,
    amountCents: typedCents(money, refundAmountText(values, left, money)) ?? 0,
    method: values.method,
    returned: left.lines.map((line, at) => ({ lineId: line.id, units: copies[at] ?? 0 })),
  } satisfies Partial<RefundInput>;
}
