import type { CostRule } from '../../../shared/ledger/exchange/stockList/costs';
import type { MoneyText } from '../../../shared/utils/moneyText';
import { typedRate } from '../../../shared/utils/typedText';

export interface CostValues {
  by: CostRule['by'];
  percent: string;
  total: string;
}

const RATE_PROBLEM = 'Enter a percentage from 1 to 100';

/** The rule in the cost fields, or what is wrong with them. */
export function costRuleOf(values: CostValues, money: MoneyText): CostRule | { problem: string } {
  if (values.by === 'nothing') return { by: 'nothing' };
  if (values.by === 'percent') {
    const rate = typedRate(values.percent);
    return rate === undefined ? { problem: RATE_PROBLEM } : { by: 'percent', rate };
  }
  const total = money.read(values.total);
  return 'cents' in total ? { by: 'total', ...total } : total;
}
