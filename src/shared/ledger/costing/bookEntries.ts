import { isLive, type Kind, type Payment, type StoredRecord } from '../model/records';
import { cashFlowOf, certaintyOf, paymentsOf, tradeGainOf } from './profit';

export const noFigures = () => ({
  /** Less the cards that came back. */
  cardsSold: 0,
  cardsIn: 0,
  /** Less refunds. */
  revenueCents: 0,
  /** The cost of the cards sold, less that of those that came back. */
  soldCostCents: 0,
  /** The revenue of sales whose cost is wholly or partly unknown. */
  unknownRevenueCents: 0,
  refunds: 0,
  refundCents: 0,
  /** Daily costs, and the part of them that was paid from the cash box. */
  costsCents: 0,
  boxCostsCents: 0,
  cardsLost: 0,
  lossCents: 0,
  /** Cards lost whose cost is unknown. */
  unknownCardsLost: 0,
  /** Paid for buy-ins. */
  paidCents: 0,
  tradeDiffCents: 0,
  tradeGainCents: 0,
  /** The part of the trade gains that comes from trades of unknown cost. */
  unknownGainCents: 0,
});

export type Figures = ReturnType<typeof noFigures>;

/** What one record adds to the books on its day. */
export interface Movement {
  /** What it counts as one of. */
  counts?: Kind;
  figures: Partial<Figures>;
  /** The money that changed hands: which way it went, and whether it is revenue. */
  money?: { parts: Payment[]; received: boolean; revenue: boolean };
}

/** The money and stock that each kind of record moves. Null for one that moves neither. */
export function movementOf([list, record]: StoredRecord): Movement | null {
  if (!isLive(record)) return null;
  switch (list) {
    case 'orders':
      return {
        counts: 'sale',
        money: { parts: paymentsOf(record), received: true, revenue: true },
        figures: {
          cardsSold: record.cardCount,
          revenueCents: record.totalCents,
          soldCostCents: record.costBasisCents,
          unknownRevenueCents: certaintyOf(record) === 'known' ? 0 : record.totalCents,
        },
      };
    case 'deals':
      return {
        counts: record.kind,
        money: { parts: paymentsOf(record), received: cashFlowOf(record) > 0, revenue: false },
        figures: {
          cardsIn: record.cardCount,
          paidCents: record.kind === 'buyin' ? record.paidCents : 0,
          tradeDiffCents: record.kind === 'tradein' ? record.tradeDiffCents : 0,
          tradeGainCents: tradeGainOf(record),
          unknownGainCents: certaintyOf(record) === 'known' ? 0 : tradeGainOf(record),
        },
      };
    case 'refunds': {
      const { method, amountCents, cardCount, costBasisCents, costUnknown } = record;
      if (record.voided) return null;
      return {
        money: { parts: [{ method, cents: amountCents }], received: false, revenue: true },
        figures: {
          refunds: 1,
          refundCents: amountCents,
          cardsSold: 0 - cardCount,
          revenueCents: 0 - amountCents,
          soldCostCents: 0 - costBasisCents,
          unknownRevenueCents: costUnknown ? 0 - amountCents : 0,
        },
      };
    }
    case 'stockChanges': {
      if (record.kind !== 'lost') return null;
      const { units, costCents = 0, costUnknown } = record;
      return {
        figures: {
          cardsLost: units,
          lossCents: costCents,
          unknownCardsLost: costUnknown ? units : 0,
        },
      };
    }
    case 'dailyCosts': {
      const { amountCents, fromBox } = record;
      return { figures: { costsCents: amountCents, boxCostsCents: fromBox ? amountCents : 0 } };
    }
    case 'inventory':
    case 'photos':
    case 'cashCounts':
    case 'shows':
      return null;
  }
}
