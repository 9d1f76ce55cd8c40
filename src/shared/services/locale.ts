import memoize from 'lodash-es/memoize';
import { getCurrencies, getLocales } from 'react-native-localize';
import type { Currency } from '../utils/money';
import { currencyOf } from '../utils/moneyText';

const isKnownToIntl = memoize((tag: string) => {
  try {
    return Boolean(new Intl.NumberFormat(tag));
  } catch {
    return false;
  }
});

/** The first of the device's locales that Intl accepts. A browser may name "C" or "en-US@posix". */
export function deviceLocale(): string {
  return getLocales().find(locale => isKnownToIntl(locale.languageTag))?.languageTag ?? 'en-US';
}

export function deviceCurrency(): Currency {
  return currencyOf(getCurrencies()[0] ?? 'USD');
}
