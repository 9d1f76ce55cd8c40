import { linkableUnits } from '../../../shared/ledger/changes/transactions';
import type { Ledger } from '../../../shared/ledger/model/ledger';
import type { TransactionRef } from '../../../shared/ledger/model/records';
import type { dateText } from '../../../shared/utils/dateText';
import type { LinkedCard } from './entryForm';

/** Says which linked card has left stock since it was linked, if one has. */
export function stockGone(ledger: Ledger, record: TransactionRef, links: readonly LinkedCard[]) {
  for (const { itemId, name, units } of links) {
    const most = linkableUnits(ledger, record, itemId);
    if (units <= most) continue;
    return most > 0 ? `Only ${most} of ${name} left in stock` : `${name} is no longer in stock`;
  }
  return undefined;
}

/** What the seller should know of these links before Done. */
export function linkTrouble(
  ledger: Ledger,
  record: TransactionRef,
  links: readonly LinkedCard[],
  dates: ReturnType<typeof dateText>,
): string | undefined {
  const later = links
    .map(link => ledger.items.get(link.itemId))
    .find(item => item && item.acquiredAt > record.dayKey);
  return (
    stockGone(ledger, record, links) ??
    (later && `${later.name} was acquired after this day, on ${dates.short(later.acquiredAt)}`)
  );
}
