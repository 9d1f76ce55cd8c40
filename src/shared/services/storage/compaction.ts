import chunk from 'lodash-es/chunk';
import type { StoredRecord } from '../../ledger/model/records';
import { addDays, dayKeyAt } from '../../utils/dates/days';
import { yieldToUser } from '../pace';
import { dayFile, fileOf, INVENTORY_FILE, isDayFile, recordsFor } from './layout';
import { LiveLedger } from './liveLedger';
import { RECORDS_PER_WRITE } from './recordFiles';

/** Each waits to be flushed, so several go side by side. */
const FILES_AT_ONCE = 10;

/** Writes a file's live records under a fresh name, and removes the old file once they are safe. */
async function compactFile(live: LiveLedger, name: string, flushed: () => Promise<void>) {
  await live.inTurn(() => live.writeHeader());
  const giveWay = yieldToUser();
  const snapshot = live.files.compact(name);
  await live.watching(async meanwhile => {
    const takeLatest = () => meanwhile.splice(0).filter(stored => fileOf(stored) === name);
    async function addAll(records: StoredRecord[]) {
      for (const some of chunk(records, RECORDS_PER_WRITE)) {
        await giveWay();
        await snapshot.add(some);
      }
    }
    try {
      await addAll(recordsFor(live.ledger, name));
      await flushed();
      while (meanwhile.length > RECORDS_PER_WRITE) await addAll(takeLatest());
    } catch (error) {
      await snapshot.abandon();
      throw error;
    }
    await live.inTurn(async () => {
      await snapshot.add(takeLatest());
      await snapshot.seal();
      await snapshot.removeOlder();
    });
  });
}

/** Compacts the inventory and the past days that need it. A file that fails is tried another time. */
export async function compactFiles(live: LiveLedger, flushed: () => Promise<void>): Promise<void> {
  // Launch reads today without looking for snapshots.
  const recent = dayFile(addDays(dayKeyAt(Date.now()), -1));
  const names = live.files
    .wasteful(live.ledger)
    .filter(name => name === INVENTORY_FILE || (isDayFile(name) && name < recent));
  for (const some of chunk(names, FILES_AT_ONCE)) {
    await Promise.all(some.map(name => compactFile(live, name, flushed).catch(() => undefined)));
  }
}
