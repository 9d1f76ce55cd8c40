import type { PhotoOwner } from '../shared/ledger/photos/photos';
import { useAppStore } from '../shared/redux/hooks';
import { selectFormChanges } from '../shared/redux/photos/photoSlice';
import { closePhotoForm } from '../shared/redux/photos/photoThunks';

export type { PhotoOwner };

/** The photo changes of a form that is open. */
export function usePhotoDraft(owner: PhotoOwner | undefined) {
  const store = useAppStore();
  const closeAs = (fate: 'confirmed' | 'discarded') => () => {
    if (owner) store.dispatch(closePhotoForm(owner.ownerId, fate));
  };
  return {
    hasChanges() {
      if (!owner) return false;
      const state = store.getState();
      const { choosing } = state.photos;
      const awaited = choosing?.ownerId === owner.ownerId && choosing.fate === 'undecided';
      return awaited || selectFormChanges(state, owner.ownerId).length > 0;
    },
    saved: closeAs('confirmed'),
    discarded: closeAs('discarded'),
  };
}
