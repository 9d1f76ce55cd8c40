import difference from 'lodash-es/difference';
import orderBy from 'lodash-es/orderBy';
import { NEWEST_FORMAT } from '../../ledger/model/formats';
import { startedAfresh, type Ledger } from '../../ledger/model/ledger';
import { withRecords } from '../../ledger/model/ledgerEdit';
import { isDated, lists } from '../../ledger/model/lists';
import type { StoredRecord } from '../../ledger/model/records';
import { upgraded } from '../../ledger/model/upgrade';
import { hasRecords } from '../../ledger/reports/hasRecords';
import type { Currency } from '../../utils/money';
import { Refusal } from '../../utils/refusal';
import { createQueue } from '../queue';
import type { Folder } from './folder.types';
import { openHeader, writeHeader, type CurrencyHints } from './header';
import { Journal } from './journal';
import { BATCH_FILE, HEADER_FILE, isChange, JOURNAL_FILE, type Header } from './layout';
import { RecordFiles } from './recordFiles';
import { unopened, type LedgerSnapshot } from './snapshot';

/** So many caches are stored with a change, the latest days' first. The next launch stores the rest. */
const MOST_CACHES = 2000;

const dayOf = (stored: StoredRecord) => (isDated(stored) ? stored[1].dayKey : '');

/** A change's own records, then as many of the caches that it moved as are worth the wait. */
export function worthStoring(records: StoredRecord[], own: number): StoredRecord[] {
  if (records.length <= own + MOST_CACHES) return records;
  const caches = orderBy(records.slice(own), dayOf, 'desc');
  return [...records.slice(0, own), ...caches.slice(0, MOST_CACHES)];
}

export interface CurrencyChange {
  currency: Currency;
  /** Sees to the amounts that are kept outside the ledger, and rejects if there are any to lose. */
  prepare?: () => Promise<void>;
}

/**
 * The ledger in memory, and the one queue in which it changes and its files are written. Done waits
 * in that queue, so long work is done beside it and joins it only for its last step.
 */
export class LiveLedger {
  readonly enqueue = createQueue();
  readonly files: RecordFiles;
  snapshot = unopened;

  private readonly folder: Folder;
  private readonly journal: Journal;
  private readonly onChange: (snapshot: LedgerSnapshot) => void;
  private readonly building = createQueue();
  /** A list for each piece of long work, of what has been stored since it began. */
  private readonly watchers = new Set<StoredRecord[]>();
  /** While set, the files may be in a newer format, so nothing is written. */
  private headerFailure: unknown;
  private format = NEWEST_FORMAT;

  constructor(folder: Folder, onChange: (snapshot: LedgerSnapshot) => void) {
    this.folder = folder;
    this.files = new RecordFiles(folder);
    this.journal = new Journal(folder, this.files);
    this.onChange = onChange;
  }

  get ledger(): Ledger {
    return this.snapshot.ledger;
  }

  publish = () => this.onChange(this.snapshot);

  /** Changes the snapshot, and tells nobody yet. */
  set(changes: Partial<LedgerSnapshot>): void {
    this.snapshot = { ...this.snapshot, ...changes };
  }

  /** Reads the header and the journal. */
  open(newCurrency: () => Currency, hints: CurrencyHints): Promise<void> {
    return this.enqueue(async () => {
      try {
        this.useHeader(await openHeader(this.folder, newCurrency, hints));
        this.headerFailure = undefined;
      } catch (error) {
        this.headerFailure = error;
        throw error;
      }
      await this.recoverJournal();
      // On a full disk the journal stays, and its records are shown all the same.
      await this.journal.file().catch(() => undefined);
    });
  }

  /** Runs a task that writes, once the change before it is filed. */
  inTurn<T>(task: (ledger: Ledger) => Promise<T>): Promise<T> {
    const done = this.enqueue(async () => {
      if (this.headerFailure) throw this.headerFailure;
      await this.recoverJournal();
      await this.journal.file();
      return task(this.ledger);
    });
    // Filing does not hold up the answer. If it fails, the next change or launch does it.
    const file = async () => this.journal.unfiled.length > 0 && this.journal.file();
    this.enqueue(file).catch(() => undefined);
    return done;
  }

  /** In turn only. It writes only to a header of an older format. */
  async writeHeader(): Promise<void> {
    if (this.format === NEWEST_FORMAT) return;
    this.useHeader(await writeHeader(this.folder, this.snapshot.currency));
  }

  /** In turn only. Starts empty books afresh in another currency. */
  async changeCurrency({ currency, prepare }: CurrencyChange): Promise<void> {
    if (!this.snapshot.loaded || this.snapshot.unreadable.length > 0) {
      throw new Refusal('The currency cannot change while some records are unread');
    }
    if (hasRecords(this.ledger)) {
      throw new Refusal(
        `A record was made meanwhile, so the books cannot change to ${currency.code}`,
      );
    }
    await prepare?.();
    const kept = [HEADER_FILE, JOURNAL_FILE, BATCH_FILE, lists.shopSettings.file];
    await this.files.remove(difference(await this.files.list(), kept));
    this.show(startedAfresh(this.ledger), []);
    this.useHeader(await writeHeader(this.folder, currency));
  }

  /** In turn only. Commits the records, and then shows the ledger that has them. */
  async write(records: StoredRecord[], after: Ledger): Promise<void> {
    if (records.length === 0) return;
    refuseIncomplete(records);
    await this.writeHeader();
    await this.journal.write(records);
    this.show(after, records);
  }

  /** In the queue only. `records` are what is new in this ledger. */
  show(ledger: Ledger, records: readonly StoredRecord[]): void {
    for (const watcher of this.watchers) for (const stored of records) watcher.push(stored);
    this.set({ ledger });
    this.publish();
  }

  /** Runs a task beside the queue, with a list that grows by whatever is stored meanwhile. */
  async watching<T>(task: (meanwhile: StoredRecord[]) => Promise<T>): Promise<T> {
    const meanwhile = this.journal.unfiled.map(upgraded);
    this.watchers.add(meanwhile);
    try {
      return await task(meanwhile);
    } finally {
      this.watchers.delete(meanwhile);
    }
  }

  /** As `watching`, for a task that builds a ledger. They take turns, so that none undoes another. */
  beside(task: (meanwhile: StoredRecord[]) => Promise<void>): Promise<void> {
    return this.building(() => this.watching(task));
  }

  private useHeader({ format, currency }: Header) {
    this.format = format;
    this.set({ currency });
  }

  private async recoverJournal() {
    const records = (await this.journal.recover()).map(upgraded);
    if (records.length > 0) this.show(withRecords(this.ledger, records), records);
  }
}

/** Such a record would be confirmed now, and skipped as damage at the next launch. */
export function refuseIncomplete(records: StoredRecord[]): void {
  if (!isChange(records)) throw new Refusal('Not saved: this record is incomplete');
}
