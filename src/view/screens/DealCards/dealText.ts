import type { Kind } from '../../../shared/ledger/model/records';
import type { MoneyText } from '../../../shared/utils/moneyText';
import { percentText } from '../../elements/records/percentText';

/** "70% of $200.00". */
export function rateText(rate: number, valueCents: number, money: MoneyText): string {
  return `${percentText(rate)} of ${money.show(valueCents)}`;
}

/** Why fixed costs are refused. A trade has no cost to give out but that of what was given. */
export function overText(kind: Kind, overCents: number, money: MoneyText): string {
  const over = `Fixed costs come to ${money.show(overCents)} more than`;
  return kind === 'tradein'
    ? `${over} the trade cost. Link the cards that you gave, or put what you paid for them under Other cost`
    : `${over} you paid`;
}
