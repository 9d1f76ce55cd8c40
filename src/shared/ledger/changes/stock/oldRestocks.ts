import orderBy from 'lodash-es/orderBy';
import sumBy from 'lodash-es/sumBy';
import uniq from 'lodash-es/uniq';
import uniqBy from 'lodash-es/uniqBy';
import { addDays, dayKeyAt } from '../../../utils/dates/days';
import { derivedId } from '../../../utils/derivedId';
import { counted } from '../../../utils/text';
import { eventsOf } from '../../costing/stock/stockMoves';
import type { Ledger } from '../../model/ledger';
import { linkedLinesOf, unitsOf } from '../../model/lines';
import { findTransaction } from '../../model/lookup';
import {
  asStored,
  isLive,
  type InventoryItem,
  type StockChange,
  type StoredRecord,
  type Transaction,
} from '../../model/records';
import { titleOf } from '../../reports/recordText';
import { effectsOf } from '../consequences';

// Format 1 stored a restock of a deal's sold-out card as a larger quantity and cost on the card
// itself, so the new copies seem to be part of the deal. The card's earlier versions show each one,
// as a rise at a time when every copy had gone.

/** Copies that came together. */
interface Part {
  units: number;
  cents: number;
  /** When they were bought. Absent for the deal's own. */
  at?: string;
}

/** What reading the files found that the ledger does not keep. */
export class OldVersions {
  /** By id: the versions of a deal's card that an older format stored, oldest first. */
  readonly cards = new Map<string, InventoryItem[]>();
  /** Sales and trades as they were before an edit or a delete. */
  readonly takers: Transaction[] = [];

  /** Takes each line as it is stored. One that repeats a stamp only refreshed a cache. */
  noteLine = ([list, item]: StoredRecord) => {
    if (list !== 'inventory' || item.dealId === undefined || item.pricedAt !== undefined) return;
    const known = this.cards.get(item.id) ?? [];
    if (item.updatedAt > (known.at(-1)?.updatedAt ?? '')) this.cards.set(item.id, [...known, item]);
  };

  noteEdited = (earlier: Transaction) => {
    this.takers.push(earlier);
  };
}

const costOf = (item: InventoryItem) => item.fixedCents ?? item.lotCents ?? 0;

/** The copies that sales and trades had taken when a version of a card was saved. */
function takenBy(
  ledger: Ledger,
  { takers }: OldVersions,
  { id, updatedAt }: InventoryItem,
): number {
  const latest = [
    ...eventsOf(ledger, id).filter(event => 'cardNames' in event),
    ...takers.flatMap(taker => findTransaction(ledger, taker) ?? []),
  ];
  const byThen = [...takers, ...latest].filter(taker => taker.updatedAt <= updatedAt);
  const inForce = uniqBy(orderBy(byThen, 'updatedAt', 'desc'), 'id').filter(isLive);
  return sumBy(inForce, taker =>
    unitsOf(linkedLinesOf(ledger, taker).filter(line => line.itemId === id)),
  );
}

/** A card's copies, as the deal's own and then each restock. */
function partsOf(versions: readonly InventoryItem[], taken: (by: InventoryItem) => number): Part[] {
  let parts: Part[] = [];
  /** Its count was typed down to nothing, so a rise only takes that back. */
  let emptied = false;
  versions.forEach((now, at) => {
    const [was, last] = [versions[at - 1], parts.at(-1)];
    if (!was || !last || now.lotWeight !== undefined || now.batchId !== was.batchId) {
      parts = [{ units: now.quantity, cents: costOf(now) }];
      return;
    }
    const [units, cents] = [now.quantity - was.quantity, costOf(now) - costOf(was)];
    const restocked = units > 0 && !emptied && taken(now) >= was.quantity;
    if (restocked) parts.push({ units, cents, at: now.updatedAt });
    else Object.assign(last, { units: last.units + units, cents: last.cents + cents });
    // With "Correct past sales", every copy took the new price.
    if (
      now.buyCents !== was.buyCents &&
      cents !== 0 &&
      costOf(now) === now.buyCents * now.quantity
    ) {
      for (const part of parts) part.cents = now.buyCents * part.units;
    }
    if (units !== 0) emptied = units < 0 && taken(now) >= now.quantity;
  });
  return parts;
}

/**
 * The purchases that take a card's restocks out of its deal. Two phones make the same records, and
 * a card that the seller has since recounted or given a buy price is left alone.
 */
export function oldRestocks(ledger: Ledger, versions: OldVersions): StockChange[] {
  return [...versions.cards].flatMap(([itemId, known]) => {
    const latest = known.at(-1);
    if (!latest || known.every(each => each.quantity === latest.quantity)) return [];
    const events = eventsOf(ledger, itemId);
    if (events.some(({ kind }) => kind === 'recount' || kind === 'price')) return [];
    return partsOf(known, by => takenBy(ledger, versions, by)).flatMap(
      ({ units, cents, at }): StockChange[] => {
        if (at === undefined || units <= 0) return [];
        const [id, dayKey] = [derivedId('restock', itemId, at), dayKeyAt(Date.parse(at))];
        const days = [-1, 0, 1].map(shift => ledger.days.get(addDays(dayKey, shift)));
        // Another time zone may have put it on the day before or after.
        if (days.some(day => day?.stockChanges.has(id))) return [];
        const { updatedAt, deviceId } = latest;
        const stamps = { id, createdAt: at, updatedAt, deletedAt: null, deviceId };
        const paidCents = Math.max(0, cents);
        return [{ ...stamps, kind: 'bought', dayKey, itemId, units, paidCents, included: true }];
      },
    );
  });
}

/** What mending the purchases that one release stored changes, for the seller. */
export interface Mend {
  release: '1.0.0' | '2.0.0';
  restocks: number;
  names: string[];
  profitCents: number;
}

export function mendOf(
  ledger: Ledger,
  release: Mend['release'],
  changes: readonly StockChange[],
): Mend {
  return {
    release,
    restocks: changes.filter(change => change.kind === 'bought').length,
    names: uniq(changes.flatMap(({ itemId }) => ledger.items.get(itemId)?.name ?? [])),
    profitCents: effectsOf(ledger, changes.map(asStored)).profitCents,
  };
}

export function mendText(mend: Mend, show: (cents: number) => string) {
  const { release, restocks, names, profitCents } = mend;
  const cards = titleOf({ cardNames: names, cardCount: names.length });
  const way = profitCents > 0 ? 'higher' : 'lower';
  const profit =
    profitCents === 0
      ? 'Past profit is as it was'
      : `Past profit is ${show(Math.abs(profitCents))} ${way} than version 2.0.0 made it`;
  const s = restocks === 1 ? 's' : '';
  const what =
    release === '1.0.0' ? `count${s} as part of a deal` : `change${s} the cost of the copies held`;
  return `${counted(restocks, 'restock')} from version ${release} (${cards}) no longer ${what}. ${profit}. Each card’s page lists its purchases`;
}
