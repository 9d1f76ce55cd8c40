import type { Ledger } from '../../ledger/model/ledger';
import { isAddition } from '../../ledger/photos/photoChanges';
import { findOwner } from '../../ledger/photos/photos';
import type { ParkedEntry } from '../../services/backup/parkedEntries';
import type { Draft } from '../../services/drafts';
import { selectLedger } from '../ledger/selectors';
import { photoActions, selectFormChanges } from '../photos/photoSlice';
import { storeChanges } from '../photos/photoWork';
import { selectKeptFormIds, storeParked } from '../session/keptForms';
import { entriesParked, entriesUnparked } from '../session/sessionSlice';
import type { AppState, Thunk } from '../store';

/** What is on hold, with the photos that have reached the photo folder. */
export function selectParkedEntries(state: AppState): ParkedEntry[] {
  return state.session.parked.map(draft => ({
    draft,
    photos: selectFormChanges(state, draft.target.id)
      .filter(isAddition)
      .filter(photo => photo.ready),
  }));
}

const isStored = (ledger: Ledger, { target }: Draft) =>
  !!findOwner(ledger, { ownerType: 'order', ownerId: target.id });

/** Of a backup's entries, those that are neither stored by now nor open or on hold here. */
export function stillToPark(state: AppState, ledger: Ledger, entries: readonly ParkedEntry[]) {
  const kept = selectKeptFormIds(state);
  return entries.filter(({ draft }) => !kept.includes(draft.target.id) && !isStored(ledger, draft));
}

/** Puts a backup's entries on hold, and takes off hold whatever the other device has finished. */
export const parkImported =
  (entries: readonly ParkedEntry[]): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const ledger = selectLedger(getState());
    const finished = getState().session.parked.filter(draft => isStored(ledger, draft));
    const arriving = stillToPark(getState(), ledger, entries);
    if (finished.length + arriving.length === 0) return;
    dispatch(entriesUnparked(finished.map(draft => draft.target.id)));
    dispatch(entriesParked(arriving.map(entry => entry.draft)));
    dispatch(photoActions.changesStaged(arriving.flatMap(entry => entry.photos)));
    await Promise.all([dispatch(storeParked()), dispatch(storeChanges())]);
  };
