import { bounds } from './bounds';
import type { MoneyText } from './moneyText';

// Reads the numbers that a seller types into a field.

/** The cents in a field, or undefined while it is empty or wrong. */
export function typedCents(money: MoneyText, text: string): number | undefined {
  const typed = money.read(text);
  return 'cents' in typed ? typed.cents : undefined;
}

export function moneyProblem(money: MoneyText, text: string): string | undefined {
  const typed = money.read(text);
  return 'problem' in typed ? typed.problem : undefined;
}

export function optionalMoneyProblem(money: MoneyText, text: string): string | undefined {
  return text.trim() === '' ? undefined : moneyProblem(money, text);
}

/** The whole number in a field, or undefined. A thousands mark is fine. */
export function typedCount(text: string): number | undefined {
  const plain = text.normalize('NFKC').trim();
  return /^(\d+|[1-9][,. ]\d{3})$/.test(plain) ? Number(plain.replace(/\D/g, '')) : undefined;
}

export function countProblem(text: string, least = 1): string | undefined {
  const count = typedCount(text);
  if (count !== undefined && count >= least && count <= bounds.maxCards) return undefined;
  return `Enter a whole number from ${least} to 9,999`;
}

/** The text of a count field after its plus or minus button. */
export function stepped(text: string, by: number, least = 1): string {
  return String(Math.min(bounds.maxCards, Math.max(least, (typedCount(text) ?? 0) + by)));
}

/** A rate as a seller types it, from 1 to 100 with at most one decimal: "65", "62,5 %". */
export function typedRate(text: string): number | undefined {
  const figure = /^\s*(\d+(?:[.,]\d?)?)\s*%?\s*$/.exec(text.normalize('NFKC'))?.[1];
  const rate = Number(figure?.replace(',', '.'));
  return rate >= 1 && rate <= 100 ? rate : undefined;
}

/** A percentage from 0 to 100 with at most three decimals, as tax and fees have: "8.875", ",5 %". */
export function typedPercent(text: string): number | undefined {
  const figure = /^(\d+[.,]?|\d*[.,]\d{1,3})\s*%?$/.exec(text.normalize('NFKC').trim())?.[1];
  const percent = Number(figure?.replace(',', '.'));
  return percent <= 100 ? percent : undefined;
}

export function optionalPercentProblem(text: string): string | undefined {
  if (text.trim() === '' || typedPercent(text) !== undefined) return undefined;
  return 'Enter a percentage from 0 to 100, with at most three decimals';
}

/** A percentage as it would be typed. */
export const percentAsTyped = (percent: number, { decimalMark }: MoneyText) =>
  String(percent).replace('.', decimalMark);
