import { Labelled } from '../../../design-system/components/Field';
import type { PhotoOwner } from '../../../shared/ledger/photos/photos';
import { Attachments } from './Attachments';

/** A form's photos. Changes take effect on Done. `beforeLeaving` stores the form's draft. */
export function PhotoField(props: PhotoOwner & { beforeLeaving: () => Promise<void> }) {
  const { ownerType, ownerId, beforeLeaving } = props;
  return (
    <Labelled label="Photos">
      <Attachments ownerType={ownerType} ownerId={ownerId} keepForm={beforeLeaving} />
    </Labelled>
  );
}
