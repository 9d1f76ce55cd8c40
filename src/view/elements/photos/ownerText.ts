import type { OwnerRecord } from '../../../shared/ledger/photos';
import { kindLabels } from '../../../shared/ledger/records';
import { titleOf } from '../transactionText';

/** What a photo's record is, and what it goes by: "Sale" and "Charizard · Pikachu". */
export function ownerText(owner: OwnerRecord) {
  return 'kind' in owner
    ? { noun: kindLabels[owner.kind], title: titleOf(owner) }
    : { noun: 'Card', title: owner.name };
}
