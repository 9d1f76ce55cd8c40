import type { Identity } from '../../../shared/ledger/exchange/stockList/identity';
import type { MoneyText } from '../../../shared/utils/moneyText';

/** What tells a card from others of its name: "Holofoil · #4 · Base Set". The set, being longest, is last. */
export function cardDetails({ variant, number, setName }: Omit<Identity, 'name' | 'condition'>) {
  return [variant, number && `#${number}`, setName].filter(Boolean).join(' · ');
}

export const priceText = (cents: number, money: MoneyText) =>
  cents === 0 ? 'No price' : money.show(cents);
