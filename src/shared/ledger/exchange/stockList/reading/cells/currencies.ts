/** Signs that lists put beside amounts, and the currencies that use each. */
const signs = new Map(
  Object.entries({
    $: 'USD CAD AUD NZD MXN SGD HKD TWD ARS CLP COP',
    US$: 'USD',
    C$: 'CAD',
    CA$: 'CAD',
    A$: 'AUD',
    AU$: 'AUD',
    NZ$: 'NZD',
    MX$: 'MXN',
    S$: 'SGD',
    HK$: 'HKD',
    NT$: 'TWD',
    R$: 'BRL',
    '€': 'EUR',
    '£': 'GBP',
    '¥': 'JPY CNY',
    円: 'JPY',
    '₩': 'KRW',
    '₹': 'INR',
    '₱': 'PHP',
    KR: 'SEK NOK DKK',
    ZŁ: 'PLN',
    KČ: 'CZK',
    FR: 'CHF',
  }).map(([sign, codes]) => [sign, codes.split(' ')]),
);

const CODES = [...new Set([...signs.values()].flat())].join('|');
const LABEL = new RegExp(`(?:^|[^a-z])(${CODES})(?![a-z])|[a-z]{0,2}\\$|[€£¥₩₹₱]`, 'i');

/** The currency code or sign in a header, if it has one. */
export function currencyIn(header: string): string | undefined {
  const found = LABEL.exec(header);
  return found?.[1] ?? found?.[0];
}

export const withoutCurrency = (header: string) => header.replace(LABEL, '');

export const isCurrency = (label: string) =>
  signs.has(label.toUpperCase().replace(/\.$/, '')) || withoutCurrency(label) === '';

/** Whether a sign or code is the books' currency or another; undefined when it is no currency. */
export function whoseCurrency(label: string, books: { code: string; symbol: string }) {
  const upper = label.toUpperCase().replace(/\.$/, '');
  const meant = signs.get(upper) ?? [upper];
  if (meant.includes(books.code) || label === books.symbol) return 'own';
  return signs.has(upper) || LABEL.test(upper) || /^[A-Z]{3}$/.test(label) ? 'other' : undefined;
}
