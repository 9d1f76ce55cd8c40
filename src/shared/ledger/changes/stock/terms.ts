import { dayKeyAt } from '../../../utils/dates/days';
import { Refusal } from '../../../utils/refusal';
import { foldText } from '../../../utils/text';
import type { Terms } from '../../costing/lineCosts';
import { firstRowOf } from '../../costing/stock/ancestry';
import { eventsOn } from '../../model/itemEvents';
import type { Ledger } from '../../model/ledger';
import { payoutsIn } from '../../model/lookup';
import type { InventoryItem, StoredRecord } from '../../model/records';
import { momentAfter, revised, type Moment } from '../../model/stamps';

export const sameTerms = (a: Terms, b: Terms) => a.owner === b.owner && a.ownerRate === b.ownerRate;

/** A card's fields once it has these terms. Copies that have left keep theirs, unless the past is corrected. */
export function withTerms(
  ledger: Ledger,
  item: InventoryItem,
  { owner, ownerRate, correctPast }: Terms & { correctPast?: boolean },
  moment: Moment,
): Partial<InventoryItem> {
  if (sameTerms(item, { owner, ownerRate })) return {};
  if (firstRowOf(ledger, item)?.dealId !== undefined) {
    throw new Refusal('A card from a deal is your own');
  }
  const events = eventsOn(ledger.itemEvents.get(item.id));
  const dayKey = dayKeyAt(moment.now);
  const today = events.filter(event => event.dayKey === dayKey);
  const until = new Date(momentAfter(moment, today).now).toISOString();
  const ended = { dayKey, until, owner: item.owner, ownerRate: item.ownerRate };
  const keepsPast = !correctPast && events.some(event => 'lines' in event || event.kind === 'lost');
  return {
    owner,
    ownerRate,
    earlierTerms: keepsPast ? [...(item.earlierTerms ?? []), ended] : undefined,
    consignedAtCents: item.consignedAtCents ?? item.sellCents,
  };
}

const isOwnedBy = (name: string, { owner }: Terms) =>
  owner !== undefined && foldText(owner) === foldText(name);

/** Someone with payouts, whose past copies of a card a correction would give to this owner. */
export function paidFormerOwner(ledger: Ledger, item: InventoryItem, owner: string) {
  const payouts = payoutsIn(ledger);
  return eventsOn(ledger.itemEvents.get(item.id))
    .flatMap((event): (Terms & { itemId: string })[] =>
      'lines' in event ? (event.lines ?? []) : event.kind === 'lost' ? [event] : [],
    )
    .flatMap(taken => (taken.itemId === item.id && !isOwnedBy(owner, taken) && taken.owner) || [])
    .findLast(name => payouts.some(payout => isOwnedBy(name, payout)));
}

/** An owner's cards and payouts under a new name. A deleted card stays so, and its sales follow. */
export function renameOwner(
  ledger: Ledger,
  { from, to }: { from: string; to: string },
  moment: Moment,
): StoredRecord[] {
  const isTheirs = (terms: Terms) => isOwnedBy(from, terms);
  const renamed = <T extends Terms>(terms: T) =>
    isTheirs(terms) ? { ...terms, owner: to } : terms;
  const items = ledger.items
    .values()
    .filter(item => isTheirs(item) || item.earlierTerms?.some(isTheirs))
    .map((item): StoredRecord => {
      const earlierTerms = item.earlierTerms?.map(renamed);
      return [
        'inventory',
        { ...revised(renamed(item), { earlierTerms }, moment), deletedAt: item.deletedAt },
      ];
    });
  const payouts = payoutsIn(ledger)
    .filter(isTheirs)
    .map((payout): StoredRecord => ['payouts', revised(payout, { owner: to }, moment)]);
  return [...items, ...payouts];
}
