import isEqual from 'lodash-es/isEqual';
import partition from 'lodash-es/partition';
import { outlivesForm } from '../../ledger/photos/photoChanges';
import { sortOutFiles } from '../../ledger/photos/photoRetention';
import { fileNameOf } from '../../ledger/photos/photos';
import { photoFiles } from '../../services/photos/files';
import { storedStrays } from '../../services/photos/pending';
import { loadHistory } from '../ledger/history';
import { selectLedger, selectPartial } from '../ledger/selectors';
import { selectKeptFormIds } from '../session/keptForms';
import type { AppState, Thunk } from '../store';
import { isAmong, photoActions, selectPhotoChanges } from './photoSlice';
import { advance, restoreChanges } from './photoWork';

/** Every record is in memory, so one that cannot be found does not exist. */
export const selectNothingMissing = (state: AppState) =>
  state.records.loaded && !selectPartial(state);

/** Settles what the last run left, except the changes of a form that came back with it. */
const recover = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const found = (await dispatch(restoreChanges())) ?? [];
  await Promise.all([dispatch(advance()), dispatch(loadHistory())]);
  const state = getState();
  const kept = selectKeptFormIds(state);
  const left = selectPhotoChanges(state).filter(
    change => isAmong(found, change) && !kept.includes(change.ownerId),
  );
  if (left.length === 0) return;
  const [wanted, unwanted] = partition(left, change => outlivesForm(selectLedger(state), change));
  dispatch(photoActions.changesConfirmed(wanted));
  // Their files stay, like any with no row: it may be the ledger that is lost, not the form.
  if (selectNothingMissing(state)) dispatch(photoActions.changesDropped(unwanted));
  await dispatch(advance());
};

/** Removes the files that have had their 30 days. Names come from the folder, never from a row. */
const cleanUp = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  if (!(await dispatch(restoreChanges()))) return;
  // Listed before the state is read, so that a photo added meanwhile is in neither or in both.
  const found = await Promise.all([photoFiles.list(), storedStrays.read()]).catch(() => null);
  const state = getState();
  if (!found || !selectNothingMissing(state)) return;
  const waiting = new Set(selectPhotoChanges(state).map(({ id }) => fileNameOf(id)));
  const names = found[0].filter(name => !waiting.has(name));
  const known = found[1] ?? {};
  const { expired, strays } = sortOutFiles(selectLedger(state), names, known, Date.now());
  for (const name of expired) await photoFiles.remove(name).catch(() => undefined);
  if (!isEqual(strays, known)) await storedStrays.write(strays).catch(() => undefined);
};

export const recoverAndCleanPhotos = (): Thunk<Promise<void>> => async dispatch => {
  await dispatch(recover());
  await dispatch(cleanUp());
};
