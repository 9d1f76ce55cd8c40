import groupBy from 'lodash-es/groupBy';
import sumBy from 'lodash-es/sumBy';
import { share } from '../../utils/money';
import { Refusal } from '../../utils/refusal';
import { savedCostOf } from '../costing/lineCosts';
import { returnsOf } from '../costing/returns';
import { cameFrom } from '../costing/stock/ancestry';
import { stockOf } from '../costing/stock/stock';
import type { Ledger } from '../model/ledger';
import { idOfLinked, linesOf, linkedLinesOf, unitsOf, type Line } from '../model/lines';
import { findTransaction, refundsOf } from '../model/lookup';
import {
  isLive,
  type Kind,
  type LinkedLine,
  type Refund,
  type TransactionRef,
} from '../model/records';

// The stock that a sale or trade may take, and the lines that take it.

function storedLinks(ledger: Ledger, ref: TransactionRef): LinkedLine[] {
  const record = findTransaction(ledger, ref);
  return record && isLive(record) ? linkedLinesOf(ledger, record) : [];
}

/** The copies of an item that these lines keep out of stock: those that have not come back. */
function unitsOut(lines: readonly Line[], refunds: readonly Refund[], itemId: string): number {
  const { byLine } = returnsOf(lines, refunds);
  return sumBy(lines, line =>
    line.itemId === itemId ? line.units - (byLine.get(line.id) ?? 0) : 0,
  );
}

/** How many more copies of an item a record with these lines may take. Below zero if it has too many. */
export function spareUnits(
  ledger: Ledger,
  ref: TransactionRef,
  lines: readonly Line[],
  itemId: string,
): number {
  const item = ledger.items.get(itemId);
  const record = findTransaction(ledger, ref);
  const refunds = record ? refundsOf(ledger, ref.id) : [];
  const stored = record && isLive(record) ? unitsOut(linesOf(ledger, record), refunds, itemId) : 0;
  const left = item && !cameFrom(ledger, itemId, ref.id) ? stockOf(ledger, item).left : 0;
  return left + stored - unitsOut(lines, refunds, itemId);
}

/** Says which linked card the stock no longer covers, if there is one. */
export function shortageIn(ledger: Ledger, ref: TransactionRef, lines: readonly Line[]) {
  for (const [itemId, own] of Object.entries(
    groupBy(
      lines.filter(line => line.itemId),
      'itemId',
    ),
  )) {
    const spare = spareUnits(ledger, ref, lines, itemId);
    if (spare >= 0) continue;
    const [name, most] = [
      ledger.items.get(itemId)?.name ?? own[0]?.name ?? 'that card',
      unitsOf(own) + spare,
    ];
    return most > 0 ? `Only ${most} of ${name} left in stock` : `${name} is no longer in stock`;
  }
  return undefined;
}

/** The linked lines as a record keeps them. Each is saved at its card's own buy price, and the costing works out the rest. */
export function linkedLinesFor(
  ledger: Ledger,
  ref: TransactionRef & { kind: Kind },
  lines: readonly Line[],
): LinkedLine[] {
  const shortage = shortageIn(ledger, ref, lines);
  if (shortage) throw new Refusal(shortage);
  const stored = storedLinks(ledger, ref);
  return lines.flatMap(({ id, itemId, units, name, typedName, valueCents }) => {
    if (itemId === undefined || units === 0) return [];
    const item = ledger.items.get(itemId);
    const was = stored.find(line => idOfLinked(line) === id && line.itemId === itemId);
    const price = was ? (was.listedCents ?? was.valueCents) : item?.sellCents;
    const listedCents = ref.kind === 'tradein' && price !== valueCents ? price : undefined;
    const typed = {
      id: id === itemId ? undefined : id,
      itemId,
      typedName,
      valueCents,
      listedCents,
    };
    if (was?.units === units) return { ...was, ...typed };
    const kept = was
      ? share(savedCostOf(was), Math.min(units, was.units), Math.max(1, was.units))
      : 0;
    const costCents = kept + (item?.buyCents ?? 0) * Math.max(0, units - (was?.units ?? 0));
    return { ...typed, name: was?.name ?? item?.name ?? name ?? '', units, costCents };
  });
}
