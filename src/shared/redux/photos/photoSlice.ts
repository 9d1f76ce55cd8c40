import { createSelector, createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import type { Photo } from '../../ledger/model/records';
import { isAddition, removedIds, rowOf, type PhotoChange } from '../../ledger/photos/photoChanges';
import { MAX_PHOTOS, photosOf, type PhotoSize } from '../../ledger/photos/photos';
import type { PhotoFault } from '../../services/photos/types';
import type { AppState } from '../store';

/** The camera or library is open for a record, or is still handing over what was chosen. */
interface Choosing {
  ownerId: string;
  fate: 'undecided' | 'confirmed' | 'discarded';
}

/** A photo that was not added. */
export interface Failure {
  ownerId: string;
  label: string;
  fault: PhotoFault;
  /** It is told inside its form, and not on the screen in front. */
  inForm: boolean;
}

interface Photos {
  /** What has not reached the ledger yet, oldest first. */
  changes: PhotoChange[];
  choosing: Choosing | null;
  /** Those that the seller has not dismissed, oldest first. */
  failures: Failure[];
  /** By owner id: what else went wrong with the photos of a form that is open. */
  notes: Record<string, string[]>;
  /** Goes up when a backup has brought pictures, so that placeholders look again. */
  arrivals: number;
}

type ChangeRef = Pick<PhotoChange, 'id' | 'action'>;

export const isAmong = (refs: readonly ChangeRef[], { id, action }: ChangeRef) =>
  refs.some(ref => ref.id === id && ref.action === action);

export const photoSlice = createSlice({
  name: 'photos',
  initialState: { changes: [], choosing: null, failures: [], notes: {}, arrivals: 0 } as Photos,
  reducers: {
    changesStaged(state, { payload }: PayloadAction<PhotoChange[]>) {
      state.changes.push(...payload.filter(change => !isAmong(state.changes, change)));
    },
    changesConfirmed(state, { payload }: PayloadAction<ChangeRef[]>) {
      for (const change of state.changes) change.confirmed ||= isAmong(payload, change);
    },
    changesDropped(state, { payload }: PayloadAction<ChangeRef[]>) {
      state.changes = state.changes.filter(change => !isAmong(payload, change));
    },
    photoReady(state, { payload }: PayloadAction<{ id: string; size: PhotoSize }>) {
      const addition = state.changes.filter(isAddition).find(({ id }) => id === payload.id);
      if (addition) Object.assign(addition, { ready: true, size: payload.size });
    },
    choosingChanged(state, { payload }: PayloadAction<Choosing | null>) {
      state.choosing = payload;
    },
    formClosed(state, { payload }: PayloadAction<Choosing>) {
      const { choosing } = state;
      if (choosing?.ownerId === payload.ownerId && choosing.fate === 'undecided') {
        choosing.fate = payload.fate;
      }
    },
    noteAdded(state, { payload }: PayloadAction<{ ownerId: string; note: string }>) {
      const notes = state.notes[payload.ownerId] ?? [];
      if (!notes.includes(payload.note)) state.notes[payload.ownerId] = [...notes, payload.note];
    },
    photoFailed(state, { payload }: PayloadAction<Failure>) {
      state.failures.push(payload);
    },
    failuresLeftForm(state, { payload: ownerId }: PayloadAction<string>) {
      for (const failure of state.failures) if (failure.ownerId === ownerId) failure.inForm = false;
    },
    failuresDismissed(state, { payload }: PayloadAction<readonly Failure[]>) {
      state.failures = current(state.failures).filter(failure => !payload.includes(failure));
    },
    picturesArrived(state) {
      state.arrivals += 1;
    },
    notesCleared(state, { payload: ownerId }: PayloadAction<string>) {
      delete state.notes[ownerId];
      state.failures = state.failures.filter(each => !each.inForm || each.ownerId !== ownerId);
    },
  },
});

export const photoActions = photoSlice.actions;

export const selectPhotoChanges = (state: AppState) => state.photos.changes;

/** The changes that wait for a form's Done. */
export const selectFormChanges = (state: AppState, ownerId: string) =>
  state.photos.changes.filter(change => change.ownerId === ownerId && !change.confirmed);

/** The failures that one form tells of, or without an `ownerId` those that no form does. */
export const selectFailures = createSelector(
  [(state: AppState) => state.photos.failures, (_: AppState, ownerId?: string) => ownerId],
  (failures, ownerId) =>
    failures.filter(each => (each.inForm ? each.ownerId : undefined) === ownerId),
);

export type AttachedPhoto = Photo & { copying?: boolean };

/** A record's photos as the seller has left them, with the changes that are still on their way. */
export const selectAttached = createSelector(
  [
    (state: AppState, ownerId: string) => photosOf(state.records.ledger, ownerId),
    selectPhotoChanges,
    (_: AppState, ownerId: string) => ownerId,
  ],
  (stored, changes, ownerId): AttachedPhoto[] => {
    const removed = removedIds(changes);
    const added = changes
      .filter(isAddition)
      .filter(change => change.ownerId === ownerId && !stored.some(({ id }) => id === change.id))
      .map(change => ({ ...rowOf(change, change.dayKey, ''), copying: !change.ready }));
    return [...stored, ...added].filter(photo => !removed.has(photo.id));
  },
);

/** How many more photos a record can take. */
export const selectRoom = (state: AppState, ownerId: string) =>
  MAX_PHOTOS - selectAttached(state, ownerId).length;
