import { Card } from '../../../design-system/components/Card';
import type { PhotoOwner } from '../../../shared/ledger/photos/photos';
import { Attachments } from './Attachments';

/** A saved record's photos. Changes take effect at once. */
export function PhotoStrip({ ownerType, ownerId }: PhotoOwner) {
  return (
    <Card title="Photos">
      <Attachments key={ownerId} ownerType={ownerType} ownerId={ownerId} />
    </Card>
  );
}
