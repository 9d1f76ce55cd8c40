import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import differenceBy from 'lodash-es/differenceBy';
import type { Kind, TransactionRef } from '../../ledger/model/records';
import type { Draft } from '../../services/drafts';
import type { DayKey } from '../../utils/dates/days';
import { sameJson } from '../../utils/json';

/** What the entry sheet opens on: a new record, or `edit`. */
export interface EntryRequest {
  kind: Kind;
  edit?: TransactionRef;
  /** Adds the record to this day, whenever it is finished. */
  forDay?: DayKey;
  /** Opens a stored deal on its lines, to add them to inventory. */
  stock?: boolean;
  /** Starts with this card linked. */
  itemId?: string;
  /** The values that it held at the last launch, or when it was put on hold. */
  restored?: object;
  /** The record's id, if it comes from hold. */
  heldId?: string;
}

type Halt = 'otherTab' | 'noCurrency' | 'failed';

interface Session {
  phase: 'opening' | Halt | 'open';
  failure: string;
  today: DayKey;
  /** The phone's time zone. A browser has none. */
  zone?: string;
  /** The unsaved form found at launch. */
  draft: Draft | null;
  /** Sales and deals on hold, oldest first. */
  parked: Draft[];
  /** The entry sheet, which is open while it has a request. `turn` counts its closings. */
  entry: { request: EntryRequest | null; turn: number };
  /** The seller chose to go on without the files that cannot be read. */
  gapsAccepted: boolean;
}

const initialState: Session = {
  phase: 'opening',
  failure: '',
  today: '',
  draft: null,
  parked: [],
  entry: { request: null, turn: 0 },
  gapsAccepted: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    launchBegan(state) {
      state.phase = 'opening';
    },
    launchHalted(state, { payload }: PayloadAction<{ phase: Halt; failure?: string }>) {
      state.phase = payload.phase;
      state.failure = payload.failure ?? '';
    },
    launchEnded(state) {
      state.phase = 'open';
    },
    clockRead(state, { payload }: PayloadAction<Pick<Session, 'today' | 'zone'>>) {
      state.today = payload.today;
      state.zone = payload.zone;
    },
    formsFound(state, { payload }: PayloadAction<Pick<Session, 'draft' | 'parked'>>) {
      state.draft = payload.draft;
      state.parked = payload.parked;
    },
    entriesParked(state, { payload: drafts }: PayloadAction<Draft[]>) {
      state.parked = [...differenceBy(state.parked, drafts, 'target.id'), ...drafts];
    },
    entriesUnparked(state, { payload: ids }: PayloadAction<string[]>) {
      state.parked = state.parked.filter(draft => !ids.includes(draft.target.id));
    },
    parkedBackedUp(state, { payload: saved }: PayloadAction<Draft[]>) {
      for (const draft of state.parked) draft.backedUp ||= saved.some(one => sameJson(one, draft));
    },
    gapsAccepted(state) {
      state.gapsAccepted = true;
    },
    /** A sheet that is already open keeps what it holds. */
    openEntry({ entry }, action: PayloadAction<EntryRequest>) {
      entry.request ??= action.payload;
    },
    closeEntry(state) {
      state.entry = { request: null, turn: state.entry.turn + 1 };
    },
  },
});

export const {
  launchBegan,
  launchHalted,
  launchEnded,
  clockRead,
  formsFound,
  entriesParked,
  entriesUnparked,
  parkedBackedUp,
  gapsAccepted,
  openEntry,
  closeEntry,
} = sessionSlice.actions;
