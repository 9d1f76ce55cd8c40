import type { Figures } from '../costing/bookEntries';

/** What the screens and the report call each amount. */
export const figureLabels = {
  revenueCents: 'Revenue',
  soldCostCents: 'Cost of cards sold',
  grossCents: 'Gross profit',
  knownGainCents: 'Trade gains',
  costsCents: 'Daily costs',
  lossCents: 'Losses',
  taxCents: 'Sales tax',
  feeCents: 'Payment fees',
  netCents: 'Net profit',
  paidCents: 'Paid for buy-ins',
  tradeDiffCents: 'Trade differences',
  tradeGainCents: 'Trade gains',
  unknownGainCents: 'Trade gains, cost unknown',
  taxableCents: 'Taxable sales',
  owedCents: 'Owners’ part',
  payoutCents: 'Paid to owners',
} as const satisfies Partial<Record<keyof Figures, string>>;

export type Amount = keyof typeof figureLabels;
