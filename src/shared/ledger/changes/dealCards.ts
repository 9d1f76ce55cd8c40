import { derivedId } from '../../utils/derivedId';
import { share } from '../../utils/money';
import { Refusal } from '../../utils/refusal';
import { foldText } from '../../utils/text';
import { costToPlace } from '../costing/profit';
import { settle } from '../costing/settle';
import { claimsOn, spreadOver, type Spread } from '../costing/spread';
import type { Ledger } from '../model/ledger';
import { isLive, type Deal, type InventoryItem, type StoredRecord } from '../model/records';
import { momentAfter, type Moment } from '../model/stamps';
import { newItem } from './items';
import { saveTransaction, type TransactionInput } from './transactions';

export interface IncomingRow
  extends
    Pick<InventoryItem, 'name' | 'condition' | 'quantity' | 'sellCents'>,
    Partial<Pick<InventoryItem, 'setName' | 'number' | 'variant'>> {
  /** The cost of all the row's units, where the seller fixed it. */
  fixedCents?: number;
}

/** Cards that come in with a deal. `batchId` is minted when their list opens. */
export interface IncomingList {
  batchId: string;
  rows: readonly IncomingRow[];
}

/** A deal's live items. */
export function itemsOfDeal(ledger: Ledger, deal: Pick<Deal, 'id'>): InventoryItem[] {
  return (ledger.dealItems.get(deal.id) ?? []).filter(isLive);
}

/** What each row would cost once it had joined the cards that the deal already has. */
export function spreadRows(ledger: Ledger, deal: Deal, rows: readonly IncomingRow[]): Spread {
  const existing = claimsOn(ledger, deal.id);
  const claims = rows.map(({ quantity: units, sellCents, fixedCents }) => ({
    units,
    weight: sellCents * units,
    fixedCents,
  }));
  const spread = spreadOver(costToPlace(deal), [...existing, ...claims]);
  return { ...spread, costs: spread.costs.slice(existing.length) };
}

/** The ids that rows with these names get: the same on any phone that stocks the same deal. */
export function itemIdsFor(ledger: Ledger, dealId: string, names: readonly string[]): string[] {
  const copies = new Map<string, number>();
  return names.map(foldText).map(key => {
    for (let copy = (copies.get(key) ?? 0) + 1; ; copy += 1) {
      const id = derivedId(dealId, key, copy);
      copies.set(key, copy);
      if (!ledger.items.get(id)) return id;
    }
  });
}

/** Adds cards to a deal, at any time. Storing the same list again adds nothing. */
export function stockDeal(
  ledger: Ledger,
  { dealId, batchId, rows }: IncomingList & { dealId: string },
  moment: Moment,
): StoredRecord[] {
  const deal = ledger.deals.get(dealId);
  if (!deal || !isLive(deal)) throw new Refusal('This deal has been deleted');
  if (itemsOfDeal(ledger, deal).some(item => item.batchId === batchId)) return [];
  const { costs, overCents } = spreadRows(ledger, deal, rows);
  if (overCents > 0 && rows.some(row => row.fixedCents)) {
    throw new Refusal(
      deal.kind === 'buyin'
        ? 'The costs add up to more than the deal cost'
        : 'The costs add up to more than the trade cost. Link the cards that you gave, or put what you paid for them under Other cost',
    );
  }
  const ids = itemIdsFor(
    ledger,
    dealId,
    rows.map(row => row.name),
  );
  const { now } = momentAfter(moment, ledger.dealItems.get(dealId) ?? []);
  return rows.map((row, at) => {
    const {
      name,
      setName = null,
      number,
      variant,
      condition,
      quantity,
      sellCents,
      fixedCents,
    } = row;
    const lotCents = fixedCents ?? costs[at] ?? 0;
    const details = { name, setName, number, variant, condition, sellCents, notes: '' };
    const stocked = { id: ids[at] ?? '', quantity, buyCents: share(lotCents, 1, quantity) };
    // Odd cents go to the earlier card, so each row is made just after the one above it.
    const made = { ...moment, now: now + at };
    const item = newItem({ ...details, ...stocked, acquiredAt: deal.dayKey }, made);
    const claim = fixedCents === undefined && { lotWeight: sellCents * quantity };
    return ['inventory', { ...item, dealId, batchId, lotCents, ...claim }];
  });
}

/** A deal and its cards, as one change. */
export function saveDealWithCards(
  ledger: Ledger,
  input: TransactionInput,
  list: IncomingList,
  moment: Moment,
): StoredRecord[] {
  const deal = saveTransaction(ledger, input, moment);
  const cards = stockDeal(settle(ledger, deal).ledger, { ...list, dealId: input.id }, moment);
  return [...deal, ...cards];
}
