import sumBy from 'lodash-es/sumBy';
import { unitsOf } from '../model/lines';
import {
  asStored,
  isLive,
  type CashMove,
  type DailyCost,
  type Deal,
  type Kind,
  type Method,
  type Order,
  type Payment,
  type Payout,
  type Refund,
  type StockChange,
  type StoredRecord,
} from '../model/records';
import { costedLines, isConsignedSale } from './lineCosts';
import { cashFlowOf, certaintyOf, needsCost, paymentsOf, tradeGainOf } from './profit';

export const noFigures = () => ({
  /** Less the cards that came back. */
  cardsSold: 0,
  cardsIn: 0,
  /** In trades. */
  cardsGiven: 0,
  /** Less refunds. */
  revenueCents: 0,
  /** The cost of the cards sold, less that of those that came back. */
  soldCostCents: 0,
  /** Revenue less the cost of the cards sold. */
  grossCents: 0,
  /** Gross profit and the trade gains of known cost, less daily costs, losses, tax and fees. */
  netCents: 0,
  /** The revenue of sales that need a cost. */
  unknownRevenueCents: 0,
  /** Cards of unknown cost that were sold and came back: one up on the sale's day, one down on the refund's. */
  unknownCardsBack: 0,
  refunds: 0,
  refundCents: 0,
  /** Daily costs. */
  costsCents: 0,
  cardsLost: 0,
  lossCents: 0,
  /** Cards lost whose cost is unknown. */
  unknownCardsLost: 0,
  /** Paid for buy-ins. */
  paidCents: 0,
  tradeDiffCents: 0,
  /** Paid for buy-ins and in trades. */
  stockSpendCents: 0,
  tradeGainCents: 0,
  /** The part of the trade gains that is in net profit. */
  knownGainCents: 0,
  /** The rest of them, from trades of unknown cost. */
  unknownGainCents: 0,
  /** The sales that bear tax, without it, less their refunds. */
  taxableCents: 0,
  taxCents: 0,
  feeCents: 0,
  /** The part of the costs and losses that is due to the owners of consigned cards. */
  owedCents: 0,
  /** Paid to those owners. */
  payoutCents: 0,
});

export type Figures = ReturnType<typeof noFigures>;

/** Why money changes hands, as the cash box lists it. */
export const moneyReasonLabels = {
  sale: 'Cash sales',
  refund: 'Cash refunds',
  buyin: 'Paid for buy-ins',
  tradeReceived: 'Received in trades',
  tradePaid: 'Paid in trades',
  cost: 'Costs paid from the box',
  payout: 'Paid to owners',
  takenOut: 'Taken out',
  putIn: 'Put in',
  stock: 'Stock paid from the box',
} as const;

export type MoneyReason = keyof typeof moneyReasonLabels;

export interface MoneyMove {
  reason: MoneyReason;
  method: Method;
  /** Below zero for money that went out. */
  cents: number;
}

/** What one record adds to the books on its day. */
export interface Movement {
  /** What it counts as one of. */
  counts?: Kind;
  figures: Partial<Figures>;
  money: MoneyMove[];
}

const received = (reason: MoneyReason, parts: Payment[]): MoneyMove[] =>
  parts.map(({ method, cents }) => ({ reason, method, cents }));

const paidOut = (reason: MoneyReason, parts: Payment[]): MoneyMove[] =>
  parts.map(({ method, cents }) => ({ reason, method, cents: 0 - cents }));

/** The tax in an amount that came in, or below zero went back. */
const taxed = (cents: number, taxCents: number) => ({ taxCents, taxableCents: cents - taxCents });

function saleEntry(sale: Order): Movement {
  return {
    counts: 'sale',
    money: received('sale', paymentsOf(sale)),
    figures: {
      cardsSold: sale.cardCount,
      revenueCents: sale.totalCents,
      soldCostCents: sale.costBasisCents,
      unknownRevenueCents: needsCost(sale) ? sale.totalCents : 0,
      unknownCardsBack: sale.unknownBack ?? 0,
      ...(sale.taxCents !== undefined && taxed(sale.totalCents, sale.taxCents)),
      ...(sale.feeCents !== undefined && { feeCents: sale.feeCents }),
      ...(isConsignedSale(sale) && { owedCents: sumBy(costedLines(sale), 'owedCents') }),
    },
  };
}

function dealEntry(deal: Deal): Movement {
  const [flow, parts, gain] = [cashFlowOf(deal), paymentsOf(deal), tradeGainOf(deal)];
  const isTrade = deal.kind === 'tradein';
  return {
    counts: deal.kind,
    money:
      flow > 0 ? received('tradeReceived', parts) : paidOut(isTrade ? 'tradePaid' : 'buyin', parts),
    figures: {
      cardsIn: deal.cardCount,
      cardsGiven: unitsOf(deal.lines ?? []) + unitsOf(deal.unlisted ?? []),
      paidCents: isTrade ? 0 : deal.paidCents,
      tradeDiffCents: isTrade ? deal.tradeDiffCents : 0,
      stockSpendCents: Math.max(0, 0 - flow),
      tradeGainCents: gain,
      [certaintyOf(deal) === 'known' ? 'knownGainCents' : 'unknownGainCents']: gain,
      feeCents: deal.feeCents ?? 0,
      owedCents: sumBy(deal.lines, line => line.owedCents ?? 0),
    },
  };
}

function refundEntry(refund: Refund): Movement {
  const { method, amountCents, cardCount, costBasisCents, unknownBack = 0 } = refund;
  return {
    money: paidOut('refund', [{ method, cents: amountCents }]),
    figures: {
      refunds: 1,
      refundCents: amountCents,
      cardsSold: 0 - cardCount,
      revenueCents: 0 - amountCents,
      soldCostCents: 0 - costBasisCents,
      unknownCardsBack: 0 - unknownBack,
      owedCents: 0 - (refund.owedCents ?? 0),
      ...(refund.taxCents !== undefined && taxed(0 - amountCents, 0 - refund.taxCents)),
    },
  };
}

/** What a purchase, or a cost added to a card, took from the cash box. */
export function paidFromBox(change: StockChange): number {
  if (change.kind === 'paid') return change.paidCents;
  if (change.kind === 'bought') return change.fromBox ? (change.paidCents ?? 0) : 0;
  return change.kind === 'cost' && change.fromBox ? change.amountCents : 0;
}

function stockChangeEntry(change: StockChange): Movement | null {
  const cents = paidFromBox(change);
  if (cents > 0) return { money: paidOut('stock', [{ method: 'cash', cents }]), figures: {} };
  if (change.kind !== 'lost' || change.takenUnits === 0) return null;
  const { takenUnits: units = change.units, costCents = 0, costUnknown } = change;
  return {
    money: [],
    figures: {
      cardsLost: units,
      lossCents: costCents,
      unknownCardsLost: costUnknown ? units : 0,
      owedCents: change.owedCents ?? 0,
    },
  };
}

function costEntry({ amountCents, fromBox }: DailyCost): Movement {
  return {
    money: fromBox ? paidOut('cost', [{ method: 'cash', cents: amountCents }]) : [],
    figures: { costsCents: amountCents },
  };
}

function cashMoveEntry({ kind, amountCents: cents }: CashMove): Movement {
  return {
    money: (kind === 'putIn' ? received : paidOut)(kind, [{ method: 'cash', cents }]),
    figures: {},
  };
}

function payoutEntry({ method, amountCents: cents }: Payout): Movement {
  return { money: paidOut('payout', [{ method, cents }]), figures: { payoutCents: cents } };
}

function entryOf([list, record]: StoredRecord): Movement | null {
  switch (list) {
    case 'orders':
      return saleEntry(record);
    case 'deals':
      return dealEntry(record);
    case 'refunds':
      return record.voided ? null : refundEntry(record);
    case 'stockChanges':
      return stockChangeEntry(record);
    case 'dailyCosts':
      return costEntry(record);
    case 'cashMoves':
      return cashMoveEntry(record);
    case 'payouts':
      return payoutEntry(record);
    case 'inventory':
    case 'prices':
    case 'estimates':
    case 'shopSettings':
    case 'photos':
    case 'cashCounts':
    case 'shows':
      return null;
  }
}

/** The money, cards and profit that a record moves. Null for one that moves none. */
export function movementOf(stored: StoredRecord): Movement | null {
  const movement = isLive(stored[1]) ? entryOf(stored) : null;
  if (!movement) return null;
  const { figures } = movement;
  const { revenueCents = 0, soldCostCents = 0, costsCents = 0, lossCents = 0 } = figures;
  figures.grossCents = revenueCents - soldCostCents;
  const { knownGainCents = 0, taxCents = 0, feeCents = 0 } = figures;
  figures.netCents =
    figures.grossCents + knownGainCents - costsCents - lossCents - taxCents - feeCents;
  return movement;
}

/** Whether `movementOf` gives one. Most records are sales, which always do, so theirs is not built. */
export const movesBooks = (stored: StoredRecord) =>
  isLive(stored[1]) && (stored[0] === 'orders' || entryOf(stored) !== null);

/** What a sale adds to gross profit, or a refund takes off it. */
export const profitOf = (record: Order | Refund) =>
  movementOf(asStored(record))?.figures.grossCents ?? 0;
