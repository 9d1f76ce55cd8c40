import type { MoneyText } from '../../../shared/utils/moneyText';
import { percentText } from '../../elements/records/percentText';

/** "70% of $200.00". */
export function rateText(rate: number, valueCents: number, money: MoneyText): string {
  return `${percentText(rate)} of ${money.show(valueCents)}`;
}
