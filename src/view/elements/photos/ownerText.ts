import { kindLabels } from '../../../shared/ledger/model/records';
import type { OwnerRecord } from '../../../shared/ledger/photos/photos';
import { titleOf } from '../../../shared/ledger/reports/recordText';

/** What a photo's record is, and what it goes by: "Sale" and "Charizard · Pikachu". */
export function ownerText(owner: OwnerRecord) {
  return 'kind' in owner
    ? { noun: kindLabels[owner.kind], title: titleOf(owner) }
    : { noun: 'Card', title: owner.name };
}
