import { getCurrencies, getLocales } from 'react-native-localize';
import type { Currency } from '../utils/money';
import { currencyOf } from '../utils/moneyText';

export function deviceLocale(): string {
  return getLocales()[0]?.languageTag ?? 'en-US';
}

export function deviceCurrency(): Currency {
  return currencyOf(getCurrencies()[0] ?? 'USD');
}
