import type { Change } from '../../ledger/changes/change';
import { hasFreeSlots, limitBrokenBy, type Limited } from '../../ledger/changes/limits';
import type { Ledger } from '../../ledger/model/ledger';
import type { StoredRecord } from '../../ledger/model/records';
import type { Moment } from '../../ledger/model/stamps';
import { Refusal } from '../../utils/refusal';
import { selectPremium } from '../session/settingsSlice';
import type { AppState, Thunk } from '../store';
import { selectHistoryReady, selectLedger } from './selectors';

/** The free plan has no room for a new record. */
export class LimitReached extends Error {
  readonly what: Limited;
  /** How many new records of that kind the change holds. */
  readonly wanted: number;

  constructor(what: Limited, wanted = 1) {
    super(`The free limit for ${what} is reached`);
    this.what = what;
    this.wanted = wanted;
  }
}

/** What to tell the seller when a change was not stored. */
export function failureMessage(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  return 'Not saved: the device could not store it. Free some space and try again';
}

export function momentOf(state: AppState): Moment {
  return { now: Date.now(), deviceId: state.settings.deviceId, random: Math.random };
}

/** Resolves once all of history is in memory, and refuses if part of it cannot be read. */
const needHistory = (): Thunk<Promise<void>> => async (_, getState, store) => {
  await store.waitFor('all');
  if (!selectHistoryReady(getState())) {
    throw new Refusal(
      'This needs all your records, and some cannot be read. See the notice at the top of Sell',
    );
  }
};

/** For what reads the whole ledger: all of history, and each change that is still being stored. */
export const needEverything = (): Thunk<Promise<void>> => async (dispatch, _, store) => {
  await dispatch(needHistory());
  await store.caughtUp();
};

export function refuseOverLimit(ledger: Ledger, records: readonly StoredRecord[]): void {
  const broken = limitBrokenBy(ledger, records);
  if (broken) throw new LimitReached(broken.what, broken.wanted);
}

/** Gives the records of a change, from the ledger as it is when its turn comes. */
export type Build = (ledger: Ledger, moment: Moment) => StoredRecord[];

/** Stores one atomic change. Every change that a seller makes meets the free limits here. */
export const commit =
  (build: Build): Thunk<Promise<Change>> =>
  async (_, getState, store) => {
    const free = !selectPremium(getState());
    // Sales and deals are counted from the days. What adds a card has waited for the stock already.
    if (free) await store.waitFor('days');
    return store.commit(ledger => {
      const records = build(ledger, momentOf(getState()));
      if (free) refuseOverLimit(ledger, records);
      return records;
    });
  };

/** A change that reads stock, which only the whole ledger can tell. */
export const commitWithStock =
  (build: Build): Thunk<Promise<Change>> =>
  async dispatch => {
    await dispatch(needHistory());
    return dispatch(commit(build));
  };

/** Whether the plan has room for one more, asked before the seller types anything. */
export const hasRoomFor =
  (what: Limited): Thunk<Promise<boolean>> =>
  async (_, getState, store) => {
    if (selectPremium(getState())) return true;
    await store.waitFor(what === 'item' ? 'all' : 'days');
    await store.caughtUp();
    return hasFreeSlots(selectLedger(getState()), what);
  };
