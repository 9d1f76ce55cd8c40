import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { Glyph } from '../../../design-system/components/Icon';
import type { Tone } from '../../../design-system/tokens/colors';
import { cashFlowOf } from '../../../shared/ledger/costing/profit';
import {
  methodLabels,
  methodOf,
  type Kind,
  type Payment,
  type Transaction,
} from '../../../shared/ledger/model/records';
import type { MoneyText } from '../../../shared/utils/moneyText';
import { counted } from '../../../shared/utils/text';

/** How each kind looks, and the names of its button and its amount. */
export const kindLooks: Record<Kind, { glyph: Glyph; tone: Tone; action: string; amount: string }> =
  {
    sale: { glyph: ShoppingBag, tone: 'success', action: 'Complete Sale', amount: 'Total price' },
    buyin: { glyph: ArrowDownToLine, tone: 'blue', action: 'Buy-in', amount: 'Amount paid' },
    tradein: {
      glyph: ArrowLeftRight,
      tone: 'gold',
      action: 'Trade-in',
      amount: 'Trade difference',
    },
  };

export const directionLabels = { received: 'They paid me', paid: 'I paid them', even: 'Even' };
export type Direction = keyof typeof directionLabels;

export function directionOf(flowCents: number): Direction {
  return flowCents > 0 ? 'received' : flowCents < 0 ? 'paid' : 'even';
}

/** Two names, then how many more; or the count where there are no names. */
export function titleOf({
  cardNames,
  cardCount,
}: Pick<Transaction, 'cardNames' | 'cardCount'>): string {
  if (cardNames.length === 0) return counted(cardCount, 'card');
  const more = cardNames.length > 2 ? ` +${cardNames.length - 2} more` : '';
  return cardNames.slice(0, 2).join(' · ') + more;
}

export const partsText = (parts: readonly Payment[], show: (cents: number) => string) =>
  parts.map(({ method, cents }) => `${methodLabels[method]} ${show(cents)}`).join(' + ');

/** "Venmo"; "Cash $115.00 + Venmo $115.00". */
function paymentText(record: Transaction, money: MoneyText): string {
  return record.payments ? partsText(record.payments, money.show) : methodLabels[methodOf(record)];
}

/** "$45.00, Venmo"; "They paid me $30.00, Cash"; "Even trade". */
export function summaryOf(record: Transaction, money: MoneyText): string {
  const flow = cashFlowOf(record);
  const paid = `${money.show(Math.abs(flow))}, ${paymentText(record, money)}`;
  if (record.kind !== 'tradein') return paid;
  return flow === 0 ? 'Even trade' : `${directionLabels[directionOf(flow)]} ${paid}`;
}
