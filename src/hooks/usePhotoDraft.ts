import type { PhotoOwner } from '../shared/ledger/photos/photos';
import { useAppStore } from '../shared/redux/hooks';
import { selectFormChanges } from '../shared/redux/photos/photoSlice';
import { carryNotesOver, closePhotoForm } from '../shared/redux/photos/photoThunks';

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
    /** The sheet is put on hold, and its photos wait with it. */
    parked() {
      if (owner) store.dispatch(carryNotesOver(owner.ownerId));
    },
    discarded: closeAs('discarded'),
  };
}
