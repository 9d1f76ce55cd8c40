import groupBy from 'lodash-es/groupBy';
import uniq from 'lodash-es/uniq';
import type { Ledger } from '../model/ledger';
import {
  linkedLinesOf,
  splitPrefixOf,
  stickerOf,
  unitsOf,
  wasOnlyCounted,
  type Line,
} from '../model/lines';
import { refundsOf } from '../model/lookup';
import type { LinkedLine, Order, Refund } from '../model/records';
import { costedLines, type CostedLine } from './lineCosts';

/** Copies of one line that a refund brought back. */
interface Back<L> {
  line: L;
  units: number;
}

export interface Returns<L> {
  /** For each refund, in the order given. */
  byRefund: Back<L>[][];
  /** By line id: the copies that have come back in all. */
  byLine: Map<string, number>;
  /** Copies that the refunds name and the sale does not have. */
  unmatched: number;
}

/** Finds the copies that a sale's refunds brought back among its lines as they are now. */
export function returnsOf<L extends Line>(
  lines: readonly L[],
  refunds: readonly Pick<Refund, 'returned'>[],
): Returns<L> {
  const byLine = new Map<string, number>();
  const byRefund = refunds.map((): Back<L>[] => []);
  const wanted = refunds.flatMap(({ returned = [] }, at) =>
    returned.map(each => ({ ...each, at })),
  );
  function take(want: (typeof wanted)[number], from: readonly L[]) {
    for (const line of from) {
      const before = byLine.get(line.id) ?? 0;
      const units = Math.min(want.units, line.units - before);
      if (units <= 0) continue;
      byLine.set(line.id, before + units);
      byRefund[want.at]?.push({ line, units });
      want.units -= units;
    }
  }
  for (const want of wanted) {
    take(
      want,
      lines.filter(line => line.id === want.lineId),
    );
  }
  // The rest have since been linked and split off their line, or were never told apart.
  for (const want of wanted) {
    const { lineId } = want;
    const isAmong = (line: L) =>
      lineId === undefined ? wasOnlyCounted(line) : line.id.startsWith(splitPrefixOf(lineId));
    take(want, [...lines].reverse().filter(isAmong));
  }
  return { byRefund, byLine, unmatched: unitsOf(wanted) };
}

/** A sale's lines with their costs, and what its live refunds brought back of each. */
export function returnsOfSale(ledger: Ledger, sale: Order, refunds = refundsOf(ledger, sale.id)) {
  const lines = costedLines(sale, linkedLinesOf(ledger, sale));
  return { lines, ...returnsOf(lines, refunds) };
}

/** The linked copies that a refund brings back, a line for each item, with the costs known so far. */
export function linkedBack(
  known: readonly LinkedLine[],
  back: readonly Back<Line>[],
): LinkedLine[] {
  const byItem = groupBy(back, ({ line }) => line.itemId ?? '');
  return uniq(back.flatMap(({ line }) => line.itemId ?? [])).map(itemId => ({
    costCents: 0,
    ...known.find(line => line.itemId === itemId),
    itemId,
    name: byItem[itemId]?.[0]?.line.name ?? '',
    units: unitsOf(byItem[itemId] ?? []),
  }));
}

/** A sale's costed lines. A linked one of an older format has no value, so today's sticker stands in. */
export function costedAtStickers(ledger: Ledger, sale: Order): CostedLine[] {
  const linked = linkedLinesOf(ledger, sale).map(line => ({
    ...line,
    valueCents: line.valueCents ?? stickerOf(ledger, line),
  }));
  return costedLines(sale, linked);
}
