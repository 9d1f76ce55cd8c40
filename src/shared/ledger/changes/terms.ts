import { dayKeyAt } from '../../utils/days';
import { Refusal } from '../../utils/refusal';
import { firstRowOf } from '../costing/ancestry';
import type { Terms } from '../costing/lineCosts';
import { eventsOn } from '../model/itemEvents';
import type { Ledger } from '../model/ledger';
import type { InventoryItem } from '../model/records';
import { momentAfter, type Moment } from '../model/stamps';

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
