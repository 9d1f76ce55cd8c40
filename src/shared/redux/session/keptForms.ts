import { storedDraft, storedParked, type Draft, type VersionedDraft } from '../../services/drafts';
import { ENTRY_FORM, upgradeDraft } from '../../services/draftUpgrade';
import type { MoneyText } from '../../utils/moneyText';
import type { AppState, Thunk } from '../store';
import {
  closeEntry,
  entriesParked,
  entriesUnparked,
  formsFound,
  openEntry,
  type EntryRequest,
} from './sessionSlice';

export { ENTRY_FORM };

const requestOf = ({ route, values }: Draft) =>
  ({ ...route.params, restored: values }) as EntryRequest;

const without = (parked: readonly Draft[], id: string | undefined) =>
  parked.filter(draft => draft.target.id !== id);

/** The records whose forms are open or on hold, and whose photos must therefore wait. */
export function selectKeptFormIds({ session: { draft, parked, entry } }: AppState): string[] {
  const ids = [draft?.target.id, entry.request?.heldId, ...parked.map(({ target }) => target.id)];
  return ids.filter(id => id !== undefined);
}

/**
 * Brings back, at launch, what was on hold and the form that was open. A sheet is stored in its new
 * place before it leaves the old one, so one that is found in both counts as open.
 */
export const restoreForms =
  (found: VersionedDraft | null, wasSaved: boolean, money: MoneyText): Thunk<Promise<void>> =>
  async dispatch => {
    const stored = await storedParked.read(money);
    const parked = without(stored, found?.target.id);
    const draft = wasSaved || !found ? null : upgradeDraft(found, money);
    dispatch(formsFound({ draft, parked }));
    dispatch(closeEntry());
    if (draft?.route.name === ENTRY_FORM) dispatch(openEntry(requestOf(draft)));
    const tidy = async () => {
      if (parked.length < stored.length) await storedParked.write(parked);
      if (wasSaved) await storedDraft.remove();
    };
    await tidy().catch(() => undefined);
  };

/** Stores what is on hold now. */
export const storeParked = (): Thunk<Promise<void>> => (_, getState) =>
  storedParked.write(getState().session.parked);

/** Puts the open sheet aside, or rejects if that cannot be stored. */
export const parkEntry =
  (draft: Draft): Thunk<Promise<void>> =>
  async dispatch => {
    dispatch(entriesParked([draft]));
    try {
      await dispatch(storeParked());
    } catch (error) {
      dispatch(entriesUnparked([draft.target.id]));
      throw error;
    }
  };

/** Opens a sheet that is on hold. If the move cannot be stored, a restart finds it still held. */
export const resumeEntry =
  (id: string): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { parked, entry } = getState().session;
    const draft = parked.find(({ target }) => target.id === id);
    if (!draft || entry.request) return;
    dispatch(openEntry({ ...requestOf(draft), heldId: id }));
    dispatch(entriesUnparked([id]));
    await storedDraft
      .write(draft)
      .then(() => dispatch(storeParked()))
      .catch(() => undefined);
  };
