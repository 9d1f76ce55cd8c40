import escapeRegExp from 'lodash-es/escapeRegExp';
import { bounds } from './bounds';
import type { Currency } from './money';

type TypedMoney = { cents: number } | { problem: string };

/** Prints and reads amounts of one currency in one locale. */
export interface MoneyText {
  symbol: string;
  decimalMark: string;
  digits: number;
  /** "$1,234.50". */
  show(cents: number): string;
  /** As `show`, with a plus before a gain. */
  signed(cents: number): string;
  /** As a seller would type it: "1234.50", "45". */
  typed(cents: number): string;
  read(text: string): TypedMoney;
}

export function currencyOf(code: string): Currency {
  const format = new Intl.NumberFormat('en-US', { style: 'currency', currency: code });
  return { code, digits: /\.(\d+)/.exec(format.format(1))?.[1]?.length ?? 0 };
}

const INVISIBLE = /[\u061c\u200b-\u200f\u202a-\u202e]/g;
const GROUPED = /^[1-9]\d{0,2}(?:\D\d{2,3})*\D\d{3}$/;

export function moneyText(locale: string, { code, digits }: Currency): MoneyText {
  const unit = 10 ** digits;
  const format = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency: code,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
  const ownDigits = [...new Intl.NumberFormat(locale, { useGrouping: false }).format(1234567890)];
  const plain = (text: string) =>
    [...text.replace(INVISIBLE, '')]
      .map(char => (ownDigits.includes(char) ? (ownDigits.indexOf(char) + 1) % 10 : char))
      .join('')
      .normalize('NFKC')
      .replace(/\u066b/g, '.')
      .replace(/[\u066c\u2e41]/g, ',')
      .trim();

  // iOS has no `formatToParts`, so the parts are read off a sample.
  const sample = plain(format.format(1234567));
  const figure = /\d.*\d/.exec(sample)?.[0] ?? '';
  const symbol = sample.replace(figure, '').trim();
  const groupMark = /\D/.exec(figure)?.[0];
  const printedMark = digits > 0 ? figure.charAt(figure.length - digits - 1) : '.';
  // Cape Verde prints its currency sign as the decimal mark.
  const decimalMark = printedMark === '.' ? '.' : ',';
  const label = [code, symbol, symbol.replace(/[a-z ]/gi, '')]
    .filter(text => /[^.]/.test(text))
    .sort((a, b) => b.length - a.length)
    .map(escapeRegExp)
    .join('|');
  const labelAtEnds = new RegExp(`^\\+?\\s*(?:${label})?\\s*|(?:${label})$`, 'gi');

  function show(cents: number) {
    if (!Number.isSafeInteger(cents)) throw new RangeError(`${cents} is not a whole amount`);
    return format.format(cents / unit + 0);
  }

  function typed(cents: number) {
    const text = String(cents).padStart(digits + 1, '0');
    const whole = text.slice(0, text.length - digits);
    return cents % unit === 0 ? whole : whole + decimalMark + text.slice(-digits);
  }

  /** Whole units and fraction, or null where the one mark could be either a decimal or a group. */
  function split(text: string): [string, string] | null {
    const at = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
    if (at < 0) return [text, ''];
    const [whole, mark, fraction] = [text.slice(0, at), text.charAt(at), text.slice(at + 1)];
    if (whole.includes(mark)) return [text, ''];
    if (mark === groupMark && digits !== 3 && /^[1-9]\d*\D\d{3}$/.test(text)) return [text, ''];
    if (!GROUPED.test(text) || /\D/.test(whole)) return [whole, fraction];
    return digits === 3 && mark === decimalMark ? [whole, fraction] : null;
  }

  function read(raw: string): TypedMoney {
    const text = plain(raw).replace(labelAtEnds, '').replace(printedMark, decimalMark).trim();
    if (text === '') return { problem: 'Enter an amount' };
    if (/^[-−(]/.test(text)) return { problem: 'An amount cannot be negative' };
    const malformed = {
      problem: `Enter an amount in ${code}, such as ${typed(12 * unit + Math.floor(unit / 2))}`,
    };
    if (!/^[\d.,'’ ]+$/.test(text) || !/\d/.test(text)) return malformed;
    const parts = split(text);
    if (!parts) {
      return {
        problem: `“${text}” could mean two amounts. Use no thousands mark, and at most ${digits} decimals`,
      };
    }
    const [whole, fraction] = parts;
    if ((/\D/.test(whole) && !GROUPED.test(whole)) || /\D/.test(fraction)) return malformed;
    if (/[1-9]/.test(fraction.slice(digits))) {
      return { problem: digits ? `Use at most ${digits} decimals` : `${code} has no decimals` };
    }
    const cents = Number(whole.replace(/\D/g, '') + fraction.slice(0, digits).padEnd(digits, '0'));
    return cents > bounds.maxCents
      ? { problem: `The most is ${show(bounds.maxCents)}` }
      : { cents };
  }

  const signed = (cents: number) => (cents > 0 ? '+' : '') + show(cents);
  return { symbol, decimalMark, digits, show, signed, typed, read };
}
