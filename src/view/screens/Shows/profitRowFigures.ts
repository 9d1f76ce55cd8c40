import type { Flag } from '../../../design-system/components/Badge';
import type { Totals } from '../../../shared/ledger/reports/totals';
import type { MoneyText } from '../../../shared/utils/moneyText';

const doubt: Flag[] = [{ text: 'includes cost unknown', tone: 'blue' }];

/** The right side of a row that compares shows or days: revenue over net profit. */
export function profitRowFigures(totals: Totals, { show }: MoneyText) {
  return {
    amount: show(totals.revenueCents),
    aside: `Net profit ${show(totals.netCents)}`,
    flags: totals.unknownRevenueCents !== 0 ? doubt : undefined,
  };
}
