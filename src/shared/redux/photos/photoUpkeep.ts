import partition from 'lodash-es/partition';
import { outlivesForm } from '../../ledger/photos/photoChanges';
import { filesToKeep } from '../../ledger/photos/photoRetention';
import { fileNameOf } from '../../ledger/photos/photos';
import { photoFiles } from '../../services/photos/files';
import { selectLedger } from '../ledger/selectors';
import { selectKeptFormIds } from '../session/keptForms';
import { loadHistory } from '../session/launch';
import type { AppState, Thunk } from '../store';
import { isAmong, photoActions, selectPhotoChanges } from './photoSlice';
import { abandon, advance, restoreChanges } from './photoWork';

/** Every record is in memory, so one that cannot be found does not exist. */
export const selectNothingMissing = ({ records }: AppState) =>
  records.loaded && records.unreadable.length === 0 && records.damagedLines === 0;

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
  if (selectNothingMissing(state)) await dispatch(abandon(unwanted));
  await dispatch(advance());
};

/** Removes the files that no photo needs. Names come from the folder, never from a row. */
const cleanUp = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  if (!(await dispatch(restoreChanges()))) return;
  // Listed before the state is read, so that a photo added meanwhile is in neither or in both.
  const names = await photoFiles.list().catch(() => []);
  const state = getState();
  if (names.length === 0 || !selectNothingMissing(state)) return;
  const keep = filesToKeep(selectLedger(state), Date.now());
  for (const { id } of selectPhotoChanges(state)) keep.add(fileNameOf(id));
  for (const name of names.filter(each => !keep.has(each))) {
    await photoFiles.remove(name).catch(() => undefined);
  }
};

export const recoverAndCleanPhotos = (): Thunk<Promise<void>> => async dispatch => {
  await dispatch(recover());
  await dispatch(cleanUp());
};
