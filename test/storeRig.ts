import sortBy from 'lodash-es/sortBy';
import { openFolder } from '../src/shared/services/storage/folder';
import type { Folder } from '../src/shared/services/storage/folder.types';
import { LedgerStore } from '../src/shared/services/storage/ledgerStore';
import { unopened } from '../src/shared/services/storage/snapshot';
import { phone } from './fakes/phoneFiles';

export const TODAY = '2027-01-06';
const DOLLARS = { code: 'USD', digits: 2 };

export const ledgerPath = (name: string) => `${phone.documents}/ledger/${name}`;

/** One run of the app's store over the fake phone's files. */
export class StoreRun {
  snapshot = unopened;
  readonly store: LedgerStore;

  /** `ways` stand in for some of the folder's own. */
  constructor(ways: Partial<Folder> = {}) {
    this.store = new LedgerStore({ ...openFolder('ledger'), ...ways }, snapshot => {
      this.snapshot = snapshot;
    });
  }

  async open(currency = DOLLARS) {
    await this.store.open({ today: TODAY }, () => currency);
    return this;
  }

  /** Resolves once the change is confirmed and the filing after it has had its turn. */
  async save(entries) {
    try {
      await this.store.commit(() => entries);
    } finally {
      // The fake answers at once, so one turn of the event loop empties the store's queue.
      await new Promise(setImmediate);
    }
  }

  /** Every record in memory, comparable with `storedText`. */
  get records() {
    const { days, items } = this.snapshot.ledger;
    const dated = days
      .values()
      .flatMap(day => [day.transactions, day.costs, day.photos].flatMap(map => [...map.values()]));
    return JSON.stringify(sortBy([...dated, ...items.values()], 'id'));
  }
}

/** What `records` is once these changes are stored. */
export function storedText(...changes) {
  const latest = new Map(changes.flat().map(([, record]) => [record.id, record]));
  return JSON.stringify(sortBy([...latest.values()], 'id'));
}

/** Starts the app and reads all of history. */
export async function launched(ways?: Partial<Folder>) {
  phone.relaunch();
  const run = await new StoreRun(ways).open();
  await run.store.loadAll();
  return run;
}
