import type { MoneyText } from '../../utils/moneyText';
import { optionalMoneyProblem, typedCents, typedPercent } from '../../utils/typedText';
import type { PriceRule } from '../changes/stock/prices';

/** The fields of Reprice, which an import has too. Each can be left as it is. */
export interface PriceValues {
  direction: 'raise' | 'lower';
  percent: string;
  stepCents: number;
  minimum: string;
}

export const noRepricing: PriceValues = {
  direction: 'raise',
  percent: '',
  stepCents: 1,
  minimum: '',
};

/** What stickers are rounded to: 25 cents, $1 and $5, or the like where there are no cents. */
export const roundingSteps = ({ digits }: Pick<MoneyText, 'digits'>) =>
  digits < 2 ? [10, 100, 500] : [0.25, 1, 5].map(units => units * 10 ** digits);

/** The rule in the fields. A field that is wrong has a problem, and counts as empty. */
export function priceRuleOf(
  { direction, percent, stepCents, minimum }: PriceValues,
  money: MoneyText,
) {
  const typed = percent.trim() === '' ? 0 : typedPercent(percent);
  const sound = typed !== undefined && (direction === 'raise' || typed < 100);
  const rate = !sound ? 0 : direction === 'raise' ? typed : 0 - typed;
  const limit = direction === 'raise' ? 'up to 100' : 'below 100';
  const rule: PriceRule = { rate, stepCents, leastCents: typedCents(money, minimum) ?? 0 };
  return {
    rule,
    problems: {
      percent: sound ? undefined : `Enter a percentage ${limit}, such as 12.25`,
      minimum: optionalMoneyProblem(money, minimum),
    },
  };
}
