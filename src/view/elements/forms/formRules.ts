import { yupResolver } from '@hookform/resolvers/yup';
import type { FieldValues, Resolver } from 'react-hook-form';
import * as yup from 'yup';
import { bounds } from '../../../shared/utils/bounds';
import type { MoneyText } from '../../../shared/utils/moneyText';

export const maxLengths = { name: 200, notes: 2000, amount: 24, count: 6 } as const;

/** Checks a form's fields, and hands on its values as typed. Opening a form builds no schema. */
export function resolverOf<Values extends FieldValues>(
  schema: () => yup.AnyObjectSchema,
): Resolver<Values> {
  return (...form) =>
    (yupResolver(schema(), undefined, { raw: true }) as Resolver<Values>)(...form);
}

/** A text field whose rule returns what is wrong with it, if anything. */
export function textRule<Values>(problemOf: (text: string, values: Values) => string | undefined) {
  return yup
    .string()
    .defined()
    .test((text, { parent, createError }) => {
      const problem = problemOf(text, parent as Values);
      // A function, because yup would fill in `${…}` that the seller typed.
      return problem === undefined || createError({ message: () => problem });
    });
}

/** The cents in a field, or undefined while it is empty or wrong. */
export function typedCents(money: MoneyText, text: string): number | undefined {
  const typed = money.read(text);
  return 'cents' in typed ? typed.cents : undefined;
}

export function moneyProblem(money: MoneyText, text: string): string | undefined {
  const typed = money.read(text);
  return 'problem' in typed ? typed.problem : undefined;
}

export const moneyRule = (money: MoneyText) => textRule(text => moneyProblem(money, text));

export function optionalMoneyProblem(money: MoneyText, text: string): string | undefined {
  return text.trim() === '' ? undefined : moneyProblem(money, text);
}

export const optionalMoneyRule = (money: MoneyText) =>
  textRule(text => optionalMoneyProblem(money, text));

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

export const nameRule = (missing: string) =>
  textRule(text => (text.trim() === '' ? missing : undefined));
