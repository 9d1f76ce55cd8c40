import { yupResolver } from '@hookform/resolvers/yup';
import type { FieldValues, Resolver } from 'react-hook-form';
import * as yup from 'yup';
import type { MoneyText } from '../../../shared/utils/moneyText';
import { moneyProblem } from '../../../shared/utils/typedText';

export const maxLengths = { name: 200, notes: 2000, amount: 24, count: 6, percent: 9 } as const;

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

export const moneyRule = (money: MoneyText) => textRule(text => moneyProblem(money, text));

export const nameRule = (missing: string) =>
  textRule(text => (text.trim() === '' ? missing : undefined));
