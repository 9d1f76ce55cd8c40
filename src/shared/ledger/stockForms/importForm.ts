import type { DayKey } from '../../utils/dates/days';
import type { MoneyText } from '../../utils/moneyText';
import { moneyProblem, typedCents, typedPercent } from '../../utils/typedText';
import { listOutcomeOf, type ImportChoices } from '../exchange/stockList/choices';
import type { CostRule } from '../exchange/stockList/costs';
import type { Intent, ListMatch } from '../exchange/stockList/match';
import type { Method } from '../model/records';
import { noRepricing, priceRuleOf, type PriceValues } from './priceForm';
import { ownerRateProblem, termsOf } from './termsForm';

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
  /** The owner is part of the list, since it decides which cards are already here. */
  ownerRate: string;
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
  ownerRate: '',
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
  const terms = { owner: match.owner ?? '', ownerRate: values.ownerRate };
  const [costRule, costProblem] = costRuleOf(
    match.owner ? { ...values, costBy: 'nothing' } : values,
    money,
  );
  const { rule: priceRule, problems } = priceRuleOf(values.prices, money);
  const priceProblem = problems.percent ?? problems.minimum;
  const choices: ImportChoices = {
    intent,
    again,
    costRule,
    ownerRate: termsOf(terms).ownerRate,
    buyIn: values.buyIn ? { method, dayKey } : undefined,
    priceRule,
    updatePrices,
    recount: values.recount ?? !!match.shared?.datedCounts,
  };
  const anyNew = listOutcomeOf(match, choices).additions.length > 0;
  const ownerProblem = anyNew ? ownerRateProblem(terms) : undefined;
  const problem =
    (ownerProblem && `Check the owner’s percentage. ${ownerProblem}`) ??
    (costProblem && `Check the cost. ${costProblem}`) ??
    (priceProblem && `Check the prices. ${priceProblem}`);
  return { choices, costProblem, ownerProblem, problem };
}
