import * as v from 'valibot';
import type { BulkChange } from '../../ledger/changes/bulk';
import { Change } from '../../ledger/changes/change';
import type { Ledger } from '../../ledger/model/ledger';
import { newId } from '../../services/ids';
import { storedValue } from '../../services/keyValue';
import { paced, within, type OnProgress } from '../../services/pace';
import { createQueue } from '../../services/queue';
import { LedgerStore } from '../../services/storage/ledgerStore';
import { transfer } from '../../services/sync/transfer';
import type { Append, Destination, Sent } from '../../services/sync/transfer.types';
import { perObject } from '../../utils/memo';
import { Refusal } from '../../utils/refusal';
import { LimitReached, momentOf, needEverything, refuseOverLimit } from '../ledger/commit';
import { selectLedger } from '../ledger/selectors';
import { selectPremium } from '../session/settingsSlice';
import { showProblem } from '../session/toastSlice';
import type { Thunk } from '../store';
import { Cancelled, cutOffMessage, deviceFailure, tasks, type Task } from './tasks';
import { jobEnded, jobProgressed, jobQueued } from './workSlice';

/** The work that is under way. One that a launch finds was cut off. */
const receipt = storedValue('work', {
  check: stored =>
    v.parse(v.object({ id: v.string(), task: v.picklist(Object.keys(tasks) as Task[]) }), stored),
});

/** One for each store. Long work takes its turn here, so an export never meets half a change. */
const lockOf = perObject((_store: LedgerStore) => ({ inTurn: createQueue(), resumed: false }));

/** What follows stored work, and nobody waits for. On a full disk the next launch does it. */
async function tidyUp(store: LedgerStore) {
  await store.fileBatch().catch(() => undefined);
  store.compact();
}

/** Ends the work that the last launch left, and says how it ended. */
export const resumeWork = (): Thunk<Promise<void>> => async (dispatch, _, store) => {
  const lock = lockOf(store);
  if (lock.resumed) return;
  lock.resumed = true;
  await lock.inTurn(async () => {
    await store.loadAll();
    const left = await receipt.read().catch(() => null);
    if (left) {
      const finished = store.batchId === left.id;
      if (finished) await tasks[left.task].onStored?.().catch(() => undefined);
      dispatch(showProblem(cutOffMessage(left.task, finished)));
      await receipt.remove().catch(() => undefined);
    }
    await tidyUp(store);
  });
};

/**
 * Runs long work, one piece at a time and on the whole ledger, with its progress in the store.
 * `onProgress` throws once the seller has cancelled. It rejects with words for the seller.
 */
export const runWork =
  <Result>(
    task: Task,
    work: (onProgress: OnProgress, id: string) => Promise<Result>,
  ): Thunk<Promise<Result>> =>
  async (dispatch, getState, store) => {
    const id = newId();
    const lasting = tasks[task].makes !== 'nothing';
    function onProgress(fraction: number) {
      if (getState().jobs.some(job => job.id === id && job.cancelled)) throw new Cancelled(task);
      dispatch(jobProgressed({ id, fraction }));
    }
    async function run() {
      onProgress(0);
      await dispatch(needEverything());
      try {
        if (lasting) await receipt.write({ id, task });
        const result = await work(onProgress, id);
        if (store.batchId === id) await tasks[task].onStored?.().catch(() => undefined);
        return result;
      } finally {
        if (lasting) await receipt.remove().catch(() => undefined);
      }
    }
    dispatch(jobQueued({ id, task }));
    dispatch(resumeWork());
    const { inTurn } = lockOf(store);
    const done = inTurn(run);
    inTurn(() => tidyUp(store));
    try {
      return await done;
    } catch (error) {
      if (error instanceof Refusal || error instanceof LimitReached) throw error;
      throw new Refusal(deviceFailure(task));
    } finally {
      dispatch(jobEnded(id));
    }
  };

/** The part of a bulk change's time that goes on working it out. */
const PLANNING = 0.2;

/** Stores a seller's change to many records, whole or not at all. `prepare` runs first, in turn. */
export const runBulkChange =
  (
    task: Task,
    prepare: (ledger: Ledger) => BulkChange | Promise<BulkChange>,
  ): Thunk<Promise<Change>> =>
  (dispatch, getState, store) =>
    dispatch(
      runWork(task, async (onProgress, id) => {
        const ledger = selectLedger(getState());
        const steps = (await prepare(ledger))(ledger, momentOf(getState()));
        const change = Change.to(ledger, await paced(steps, within(onProgress, 0, PLANNING)));
        const { records } = change;
        if (!selectPremium(getState())) refuseOverLimit(ledger, records);
        if (records.length > 0) {
          await store.commitBatch({ id, records }, within(onProgress, PLANNING, 1));
        }
        return change;
      }),
    );

/** Writes a file from the ledger as it is at one moment, and offers it. */
export const runSharing =
  (
    task: Task,
    name: string,
    to: Destination,
    write: (append: Append, onProgress: OnProgress) => Promise<void>,
  ): Thunk<Promise<Sent>> =>
  async dispatch => {
    const make = (onProgress: OnProgress) =>
      transfer.make(name, async append => {
        await write(append, onProgress);
        onProgress(1);
      });
    // The share sheet may stay open for long, so it is no part of the work.
    return (await dispatch(runWork(task, make)))(to);
  };
