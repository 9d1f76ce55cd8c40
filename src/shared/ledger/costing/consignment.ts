import clamp from 'lodash-es/clamp';
import sumBy from 'lodash-es/sumBy';
import { allocate, share } from '../../utils/money';
import { unitsOf } from '../model/lines';
import type { InventoryItem, Refund, StockEvent } from '../model/records';
import { ownersPart, type CostedLine, type Terms } from './lineCosts';
import type { Returns } from './returns';

// What is owed for cards that are sold on someone else's behalf.

/** The terms that held when an event took copies of an item. */
function termsAt(item: InventoryItem, { dayKey, createdAt }: StockEvent): Terms {
  const endedLater = item.earlierTerms?.find(
    terms => `${dayKey} ${createdAt}` < `${terms.dayKey} ${terms.until}`,
  );
  return endedLater ?? item;
}

/** The caches that say who is owed for copies that left. A sale's amount follows from its shares. */
export function debtFor(
  item: InventoryItem,
  event: StockEvent,
  taken: { units: number; listedCents?: number; valueCents?: number },
) {
  const terms = event.kind === 'refund' ? {} : termsAt(item, event);
  if (terms.owner === undefined) return noDebt;
  const price = taken.listedCents ?? taken.valueCents ?? item.consignedAtCents ?? item.sellCents;
  const owedCents = event.kind === 'sale' ? undefined : ownersPart(terms, price * taken.units);
  return { owner: terms.owner, ownerRate: terms.ownerRate ?? 0, owedCents };
}

const noDebt = { owner: undefined, ownerRate: undefined, owedCents: undefined };

/**
 * For each of a sale's refunds, what it cancels of each line's debt. Copies that come back take their
 * part of their line's share, and any money beyond that lowers all the shares in proportion. The money
 * is counted over all the refunds so far, since one card may be paid back in parts.
 */
export function cancelledDebts(
  lines: readonly CostedLine[],
  refunds: readonly Refund[],
  byRefund: Returns<CostedLine>['byRefund'],
): number[][] {
  let kept = lines.map(({ units, shareCents }) => ({ units, cents: shareCents }));
  let unrefundedCents = sumBy(kept, 'cents');
  const owedOn = (now: typeof kept) =>
    lines.map(({ owedCents, shareCents }, at) =>
      shareCents === 0 ? 0 : share(owedCents, now[at]?.cents ?? 0, shareCents),
    );
  return refunds.map((refund, nth) => {
    const before = owedOn(kept);
    const left = kept.map(({ units, cents }, at) => {
      const back = unitsOf((byRefund[nth] ?? []).filter(({ line }) => line === lines[at]));
      return { units: units - back, cents: back === 0 ? cents : cents - share(cents, back, units) };
    });
    const leftCents = sumBy(left, 'cents');
    unrefundedCents -= refund.amountCents;
    const beyond = clamp(leftCents - unrefundedCents, 0, leftCents);
    const cuts = allocate(
      beyond,
      left.map(each => each.cents),
    );
    kept = left.map(({ units, cents }, at) => ({ units, cents: cents - (cuts[at] ?? 0) }));
    return owedOn(kept).map((cents, at) => (before[at] ?? 0) - cents);
  });
}
