import range from 'lodash-es/range';
import { bounds } from '../../../utils/bounds';
import type { DayKey } from '../../../utils/dates/days';
import { derivedId } from '../../../utils/derivedId';
import { Refusal } from '../../../utils/refusal';
import { changeEach, type BulkChange } from '../../changes/bulk';
import { asTheyAre, pricer } from '../../changes/stock/prices';
import type { Ledger } from '../../model/ledger';
import { asStored, type Deal, type InventoryItem, type StoredRecord } from '../../model/records';
import { canBeBuyIn, intentOf, listOutcomeOf, type ImportChoices } from './choices';
import { costsOfAdditions, paidForAll, sharesTotal } from './costs';
import { batchItemId, boughtItemId, stands } from './identity';
import { importStamps, instantOf, replacing } from './importStamps';
import type { ListMatch } from './match';
import { costOfEach } from './outcome';

// The records that a list's new cards become.

export interface Importing {
  /** It starts with the list's id. */
  id: string;
  now: number;
  today: DayKey;
}

/** The buy-in that pays for a list. Two phones that record the same list make one. */
function buyInFor(ledger: Ledger, purchase: string, dayKey: DayKey): string {
  const id = derivedId('buy-in', purchase);
  // One that was undone can be saved again, but never on another day.
  return (ledger.deals.get(id)?.dayKey ?? dayKey) === dayKey ? id : derivedId(id, dayKey);
}

/** The change that adds a list's new cards, with their buy-in if there is one. */
export function addNewCards(
  match: ListMatch,
  choices: ImportChoices,
  { id: importId, now, today }: Importing,
): BulkChange {
  const outcome = listOutcomeOf(match, choices);
  const { costRule, ownerRate, priceRule = asTheyAre } = choices;
  const buyIn = canBeBuyIn(match, choices) ? choices.buyIn : undefined;
  const bought = intentOf(match, choices) === 'purchase';
  const purchase = outcome === match.repeated?.again ? importId : match.listId;
  const at = instantOf(now);
  const stamps = importStamps(now);
  const costOf = costsOfAdditions(outcome, costRule, !!buyIn);
  const stickerOf = pricer(priceRule);

  function added(ledger: Ledger, place: number, deviceId: string, dealId?: string): StoredRecord[] {
    const addition = outcome.additions[place];
    if (!addition) return [];
    const { card, batch, index, sellCents } = addition;
    const id = bought ? boughtItemId(purchase, card.key, index) : batchItemId(card.key, index);
    const stored = ledger.items.get(id);
    if (stands(stored)) return [];
    const cost = costOf(place);
    const updatedAt = replacing(
      stored,
      stamps[dealId ? 'buyIn' : cost === undefined ? 'uncosted' : 'costed'],
    );
    const buyCents = costOfEach(cost, batch.quantity) ?? 0;
    const item: InventoryItem = {
      id,
      createdAt: at,
      updatedAt,
      deletedAt: null,
      deviceId,
      name: card.name,
      setName: card.setName,
      condition: card.condition,
      buyCents,
      sellCents: stickerOf(sellCents),
      pricedAt: updatedAt,
      quantity: batch.quantity,
      acquiredAt: batch.acquiredAt ?? buyIn?.dayKey ?? today,
      status: 'in_stock',
      soldOrderId: null,
      notes: batch.notes,
      batchId: importId,
    };
    if (card.number) item.number = card.number;
    if (card.variant) item.variant = card.variant;
    if (card.owner) Object.assign(item, { owner: card.owner, ownerRate });
    if (bought) item.listedAs = batchItemId(card.key, 0);
    if (cost === undefined) item.costUnknown = true;
    else if (dealId || cost !== buyCents * batch.quantity) item.lotCents = cost;
    if (dealId) item.dealId = dealId;
    // A cost that the list gives is a fixed one.
    if (dealId && sharesTotal(outcome, addition)) {
      Object.assign(item, { lotWeight: sellCents * batch.quantity, hasValue: sellCents > 0 });
    }
    return [['inventory', item]];
  }

  function dealOfList(ledger: Ledger, deviceId: string): Deal | undefined {
    if (!buyIn || costRule.by !== 'total') return undefined;
    const { method, dayKey } = buyIn;
    const paidCents = paidForAll(outcome, costRule.cents);
    if (paidCents > bounds.maxCents) {
      throw new Refusal('The list cost more than one buy-in can hold');
    }
    const id = buyInFor(ledger, purchase, dayKey);
    const updatedAt = replacing(ledger.deals.get(id), stamps.buyIn);
    return {
      id,
      createdAt: at,
      updatedAt,
      deletedAt: null,
      deviceId,
      kind: 'buyin',
      dayKey,
      method,
      paidCents,
      tradeDiffCents: 0,
      cardCount: outcome.fresh.copies,
      cardNames: [],
      notes: '',
      addedLater: dayKey < today || undefined,
    };
  }

  return function* (ledger, moment) {
    const deal = dealOfList(ledger, moment.deviceId);
    const addEach = changeEach(range(outcome.additions.length), (_, place) =>
      added(ledger, place, moment.deviceId, deal?.id),
    );
    const items = yield* addEach(ledger, moment);
    return deal && items.length > 0 ? [asStored(deal), ...items] : items;
  };
}
