import chunk from 'lodash-es/chunk';
import groupBy from 'lodash-es/groupBy';
import sum from 'lodash-es/sum';
import throttle from 'lodash-es/throttle';
import { Change } from '../../ledger/changes/change';
import { recost } from '../../ledger/costing/recost';
import { everyScope, settle } from '../../ledger/costing/settle';
import { formatOfAll, NEWEST_FORMAT } from '../../ledger/model/formats';
import { withRecords, type Ledger } from '../../ledger/model/ledger';
import { isStoredRecord } from '../../ledger/model/lists';
import type { StoredRecord } from '../../ledger/model/records';
import { upgraded } from '../../ledger/model/upgrade';
import type { DayKey } from '../../utils/days';
import type { Currency } from '../../utils/money';
import { Refusal } from '../../utils/refusal';
import { markInteraction, pacer, yieldToUser } from '../pace';
import { createQueue } from '../queue';
import type { Folder } from './folder.types';
import { lastHeader, recoveredHeader, type CurrencyHints } from './header';
import {
  dayFile,
  fileOf,
  HEADER_FILE,
  isChange,
  isDayFile,
  JOURNAL_FILE,
  UNDATED_FILES,
} from './layout';
import { lineOf, readLines } from './lines';
import { unopened, type LedgerSnapshot } from './snapshot';

const FILES_PER_SLICE = 3;
const PROGRESS_EVERY_MS = 250;
const FOLDER_LISTING = 'the list of days';

/**
 * The ledger and its append-only files. A change is one line in the journal, which is the commit
 * point; then it is appended to each file that it touches, and the journal is removed.
 */
export class LedgerStore {
  private readonly folder: Folder;
  private readonly onChange: (snapshot: LedgerSnapshot) => void;
  private readonly enqueue = createQueue();
  private snapshot = unopened;
  /** Damaged lines by file, for each file that has been read. */
  private readonly filesRead = new Map<string, number>();
  private journalMayExist = true;
  /** Committed, but not yet known to be in their own files. */
  private unfiled: StoredRecord[] = [];
  /** While set, the files may be in a newer format, so nothing is written. */
  private headerFailure: unknown;
  private format = 1;
  /** Costs are worked out only from the whole of history. Until it is read, their caches stand. */
  private allTried = false;
  private loading: Promise<void> | undefined;

  constructor(folder: Folder, onChange: (snapshot: LedgerSnapshot) => void) {
    this.folder = folder;
    this.onChange = onChange;
  }

  /**
   * Reads the header, the journal and these few files: enough to sell. `newCurrency` is only for a
   * ledger with no records, and `hints` only for one whose header is damaged.
   */
  open(
    first: { days: DayKey[]; inventory?: boolean },
    newCurrency: () => Currency,
    hints: CurrencyHints = {},
  ): Promise<void> {
    return this.enqueue(async () => {
      try {
        await this.readHeader(newCurrency, hints);
        this.headerFailure = undefined;
      } catch (error) {
        this.headerFailure = error;
        throw error;
      }
      await this.readJournal();
      // On a full disk the journal stays, and its records are shown all the same.
      await this.fileJournal().catch(() => undefined);
      await this.readFiles([...first.days.map(dayFile), ...(first.inventory ? UNDATED_FILES : [])]);
      this.publish();
    });
  }

  /** Reads the other files in short slices, newest first. Changes go in between the slices. */
  loadAll(): Promise<void> {
    this.loading ??= this.readRemaining();
    return this.loading;
  }

  /** Tries again whatever could not be read. */
  async reload(): Promise<void> {
    await this.loading;
    this.loading = undefined;
    return this.loadAll();
  }

  /**
   * Stores what `build` makes of the current ledger, with every cost that depends on it, whole or
   * not at all. It resolves once that is durable. After a rejection it may still have landed, so a
   * retry must reuse its ids.
   */
  commit(build: (ledger: Ledger) => StoredRecord[]): Promise<Change> {
    markInteraction();
    return this.inTurn(async ledger => {
      const records = build(ledger);
      const settled = this.allTried ? settle(ledger, records) : { records, ledger: undefined };
      await this.write(settled.records, settled.ledger);
      return Change.to(ledger, records);
    });
  }

  /** Resolves once each change that has been asked for is in the ledger, or has failed. */
  caughtUp(): Promise<void> {
    return this.enqueue(async () => {});
  }

  /** Stores part of an import as it is. `recostAll` must follow the last part. */
  merge(build: (ledger: Ledger) => StoredRecord[]): Promise<void> {
    return this.inTurn(ledger => this.write(build(ledger)));
  }

  /** Works every cost out again, in short slices, and stores the caches that were out of date. */
  async recostAll(): Promise<void> {
    if (this.snapshot.unreadable.length > 0) return;
    const pause = pacer(() => {});
    for (const scope of everyScope(this.snapshot.ledger)) {
      await pause(0);
      await this.inTurn(async before => {
        const { ledger, refreshed } = recost(before, scope);
        await this.write(refreshed, ledger);
      }).catch(() =>
        // On a full disk the figures are right all the same, and the next launch stores them.
        this.enqueue(async () => this.show(recost(this.snapshot.ledger, scope).ledger)),
      );
    }
  }

  adoptCurrency(currency: Currency): Promise<void> {
    return this.enqueue(async () => {
      if (this.headerFailure) throw this.headerFailure;
      await this.writeHeader(currency);
      this.publish();
    });
  }

  private publish = () => this.onChange(this.snapshot);

  private show(ledger: Ledger) {
    this.snapshot = { ...this.snapshot, ledger };
    this.publish();
  }

  /** Runs a task that writes, once the change before it is filed. */
  private inTurn<T>(task: (ledger: Ledger) => Promise<T>): Promise<T> {
    const done = this.enqueue(async () => {
      if (this.headerFailure) throw this.headerFailure;
      await this.readJournal();
      await this.fileJournal();
      return task(this.snapshot.ledger);
    });
    // Filing does not hold up the answer. If it fails, the next change or launch does it.
    this.enqueue(async () => (this.unfiled.length > 0 ? this.fileJournal() : undefined)).catch(
      () => undefined,
    );
    return done;
  }

  private async write(records: StoredRecord[], after?: Ledger) {
    if (records.length === 0) return;
    // It would be confirmed now and skipped as damage at the next launch.
    if (!isChange(records)) throw new Refusal('Not saved: this record is incomplete');
    const format = formatOfAll(records);
    if (format > this.format) await this.writeHeader(this.snapshot.currency, format);
    this.journalMayExist = true;
    try {
      await this.folder.append(JOURNAL_FILE, lineOf(records));
    } catch (error) {
      await this.fileJournal().catch(() => undefined);
      throw error;
    }
    this.take(records, after);
  }

  private async readHeader(newCurrency: () => Currency, hints: CurrencyHints) {
    const text = await this.folder.read(HEADER_FILE);
    const { whole } = lastHeader(text);
    if (!whole && (await this.folder.list()).every(name => name === HEADER_FILE)) {
      return this.writeHeader(newCurrency()).catch(() => {
        throw new Refusal('The device could not store a new ledger. Free some space, then retry');
      });
    }
    const { format, currency } = whole ?? recoveredHeader(text, hints);
    if (format > NEWEST_FORMAT) {
      throw new Refusal('These records were saved by a newer version. Update the app to open them');
    }
    this.format = format;
    this.snapshot = { ...this.snapshot, currency };
    // On a full disk the records open all the same, and the next launch mends it.
    if (!whole) await this.writeHeader(currency).catch(() => undefined);
  }

  private async writeHeader(currency: Currency, format = this.format) {
    await this.folder.append(HEADER_FILE, lineOf({ format, currency }));
    this.format = format;
    this.snapshot = { ...this.snapshot, currency };
  }

  private take(records: StoredRecord[], after = withRecords(this.snapshot.ledger, records)) {
    this.unfiled = records;
    this.show(after);
  }

  private async readJournal() {
    if (!this.journalMayExist) return;
    const text = await this.folder.read(JOURNAL_FILE);
    this.journalMayExist = text !== null;
    const records = readLines(text, isChange).values.flat();
    if (records.length > 0) this.take(records.map(upgraded));
  }

  private async fileJournal() {
    if (!this.journalMayExist) return;
    for (const [name, records] of Object.entries(groupBy(this.unfiled, fileOf))) {
      await this.folder.append(name, records.map(lineOf).join(''));
    }
    await this.folder.remove(JOURNAL_FILE);
    this.unfiled = [];
    this.journalMayExist = false;
  }

  private async readFiles(wanted: string[]) {
    const names = [...new Set(wanted)].filter(name => !this.filesRead.has(name));
    const failed: string[] = [];
    const unfiled = groupBy(this.unfiled, fileOf);
    const files = await Promise.all(
      names.map(async name => {
        try {
          // Read as it will be once filed, so that a line torn by a full disk is not damage.
          const toCome = (unfiled[name] ?? []).map(lineOf).join('');
          const text = ((await this.folder.read(name)) ?? '') + toCome;
          const { values, damaged } = readLines(text, isStoredRecord);
          this.filesRead.set(name, damaged);
          return values.map(upgraded);
        } catch {
          failed.push(name);
          return [];
        }
      }),
    );
    const { ledger, unreadable } = this.snapshot;
    this.snapshot = {
      ...this.snapshot,
      ledger: withRecords(ledger, ([] as StoredRecord[]).concat(...files)),
      unreadable: [...unreadable.filter(name => !names.includes(name)), ...failed],
    };
  }

  private async readRemaining() {
    this.allTried = false;
    const giveWay = yieldToUser();
    const showProgress = throttle(this.publish, PROGRESS_EVERY_MS);
    const listing = await this.folder.list().catch(() => null);
    const retries = this.snapshot.unreadable.filter(name => name !== FOLDER_LISTING);
    this.snapshot = {
      ...this.snapshot,
      loaded: false,
      unreadable: listing ? retries : [...retries, FOLDER_LISTING],
    };
    const days = (listing ?? []).filter(isDayFile).sort().reverse();
    for (const names of [[...UNDATED_FILES, ...retries], ...chunk(days, FILES_PER_SLICE)]) {
      await this.enqueue(() => this.readFiles(names));
      await giveWay();
      showProgress();
    }
    showProgress.cancel();
    this.allTried = true;
    await this.recostAll();
    const damagedLines = sum([...this.filesRead.values()]);
    const damagedFiles = [...this.filesRead.keys()].filter(name => this.filesRead.get(name));
    this.snapshot = { ...this.snapshot, loaded: true, damagedLines, damagedFiles };
    this.publish();
  }
}
