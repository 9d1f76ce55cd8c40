import type { Tally } from '../../../shared/ledger/reports/totals';
import type { MoneyText } from '../../../shared/utils/moneyText';

/** The money of buy-ins and trades, for a day or range that has any. It is no part of revenue. */
export function dealFigures({ counts, paidCents, tradeDiffCents }: Tally, money: MoneyText) {
  return [
    ...(counts.buyin > 0 ? [{ label: 'Buy-ins', value: money.signed(0 - paidCents) }] : []),
    ...(counts.tradein > 0 ? [{ label: 'Trades', value: money.signed(tradeDiffCents) }] : []),
  ];
}
