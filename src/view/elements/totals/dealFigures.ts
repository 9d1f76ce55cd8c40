import type { Tally } from '../../../shared/ledger/reports/totals';
import type { MoneyText } from '../../../shared/utils/moneyText';

/** What a day has besides revenue and gross profit, where it has any: deals, tax and fees. */
export function dealFigures(
  { counts, paidCents, tradeDiffCents, taxCents, feeCents }: Tally,
  money: MoneyText,
) {
  return [
    ...(counts.buyin > 0 ? [{ label: 'Buy-ins', value: money.signed(0 - paidCents) }] : []),
    ...(counts.tradein > 0 ? [{ label: 'Trades', value: money.signed(tradeDiffCents) }] : []),
    ...(taxCents + feeCents !== 0
      ? [{ label: 'Tax and fees', value: money.signed(0 - taxCents - feeCents) }]
      : []),
  ];
}
