import type { DayKey } from '../../utils/days';
import type { MoneyText } from '../../utils/moneyText';
import { moneyProblem, typedCents, typedPercent } from '../../utils/typedText';
import type { ImportChoices } from '../exchange/stockList/choices';
import type { CostRule } from '../exchange/stockList/costs';
import type { Intent, ListMatch } from '../exchange/stockList/match';
import type { Method } from '../model/records';
import { noRepricing, priceRuleOf, type PriceValues } from './priceForm';

/** What the seller has chosen and typed under a list's preview. */
export interface ImportValues {
  intent?: Intent;
  again: boolean;
  updatePrices: boolean;
  /** Undefined until it is switched: only a count that was edited in a shared list applies unasked. */
  recount?: boolean;
  costBy: CostRule['by'];
  percent: string;
  total: string;
  buyIn: boolean;
  method: Method;
  dayKey: DayKey;
  prices: PriceValues;
}

export const newImport = (today: DayKey): ImportValues => ({
  again: false,
  updatePrices: true,
  costBy: 'nothing',
  percent: '',
  total: '',
  buyIn: false,
  method: 'cash',
  dayKey: today,
  prices: noRepricing,
});

/** The rule in the cost fields. While they are wrong, it is of the kind that was chosen, for nothing. */
function costRuleOf(
  { costBy, percent, total }: ImportValues,
  money: MoneyText,
): [CostRule, problem?: string] {
  if (costBy === 'nothing') return [{ by: 'nothing' }];
  if (costBy === 'total') {
    return [{ by: 'total', cents: typedCents(money, total) ?? 0 }, moneyProblem(money, total)];
  }
  const rate = typedPercent(percent);
  return rate ? [{ by: 'percent', rate }] : [{ by: 'nothing' }, 'Enter a percentage up to 100'];
}

/** What the values mean for a list, and what is wrong with them. */
export function choicesOf(values: ImportValues, match: ListMatch, money: MoneyText) {
  const { intent, again, updatePrices, method, dayKey } = values;
  const [costRule, costProblem] = costRuleOf(values, money);
  const { rule: priceRule, problems } = priceRuleOf(values.prices, money);
  const priceProblem = problems.percent ?? problems.minimum;
  const choices: ImportChoices = {
    intent,
    again,
    costRule,
    buyIn: values.buyIn ? { method, dayKey } : undefined,
    priceRule,
    updatePrices,
    recount: values.recount ?? !!match.shared?.datedCounts,
  };
  const problem = costProblem
    ? `Check the cost. ${costProblem}`
    : priceProblem && `Check the prices. ${priceProblem}`;
  return { choices, costProblem, problem };
}
