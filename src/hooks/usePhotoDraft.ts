import type { PhotoOwner } from '../shared/ledger/photos/photos';
import { useAppStore } from '../shared/redux/hooks';
import {
  carryNotesOver,
  discardFormPhotos,
  formSaved,
  selectFormHasPhotos,
  type Saved,
} from '../shared/redux/photos/photoForms';

export type { PhotoOwner };

/** The photo changes of a form that is open. */
export function usePhotoDraft(owner: PhotoOwner | undefined) {
  const store = useAppStore();
  return {
    hasChanges: () => !!owner && selectFormHasPhotos(store.getState(), owner.ownerId),
    saved: (saved?: Saved) => store.dispatch(formSaved(owner?.ownerId, saved)),
    /** The sheet is put on hold, and its photos wait with it. */
    parked() {
      if (owner) store.dispatch(carryNotesOver(owner.ownerId));
    },
    discarded() {
      if (owner) store.dispatch(discardFormPhotos(owner.ownerId));
    },
  };
}
