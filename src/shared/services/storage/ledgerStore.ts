import chunk from 'lodash-es/chunk';
import groupBy from 'lodash-es/groupBy';
import sum from 'lodash-es/sum';
import throttle from 'lodash-es/throttle';
import { withRecords, emptyLedger, type Ledger } from '../../ledger/model/ledger';
import type { StoredRecord } from '../../ledger/model/records';
import type { DayKey } from '../../utils/days';
import type { Currency } from '../../utils/money';
import { Refusal } from '../../utils/refusal';
import { createQueue } from '../queue';
import type { Folder } from './folder.types';
import {
  dayFile,
  fileOf,
  HEADER_FILE,
  INVENTORY_FILE,
  isChange,
  isDayFile,
  isStoredRecord,
  isHeader,
  JOURNAL_FILE,
  STORE_FORMAT,
} from './layout';
import { lineOf, readLines } from './lines';

const FILES_PER_SLICE = 6;
const PROGRESS_EVERY_MS = 250;
const FOLDER_LISTING = 'the list of days';

export interface LedgerSnapshot {
  ledger: Ledger;
  currency: Currency;
  /** Every file has been tried. */
  loaded: boolean;
  /** What could not be read. While this is not empty, the ledger is partial. */
  unreadable: string[];
  damagedLines: number;
}

export const unopened: LedgerSnapshot = {
  ledger: emptyLedger,
  currency: { code: 'USD', digits: 2 },
  loaded: false,
  unreadable: [],
  damagedLines: 0,
};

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
  private loading: Promise<void> | undefined;

  constructor(folder: Folder, onChange: (snapshot: LedgerSnapshot) => void) {
    this.folder = folder;
    this.onChange = onChange;
  }

  /** Reads the header, the journal and these few files: enough to sell. */
  open(first: { days: DayKey[]; inventory?: boolean }, newCurrency: () => Currency): Promise<void> {
    return this.enqueue(async () => {
      try {
        await this.readHeader(newCurrency);
        this.headerFailure = undefined;
      } catch (error) {
        this.headerFailure = error;
        throw error;
      }
      await this.readJournal();
      // On a full disk the journal stays, and its records are shown all the same.
      await this.fileJournal().catch(() => undefined);
      await this.readFiles([
        ...first.days.map(dayFile),
        ...(first.inventory ? [INVENTORY_FILE] : []),
      ]);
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
   * Stores what `build` makes of the current ledger, whole or not at all, and resolves once it is
   * durable. After a rejection it may still have landed, so a retry must reuse its ids.
   */
  commit(build: (ledger: Ledger) => StoredRecord[]): Promise<StoredRecord[]> {
    const committed = this.enqueue(async () => {
      if (this.headerFailure) throw this.headerFailure;
      await this.readJournal();
      await this.fileJournal();
      const entries = build(this.snapshot.ledger);
      if (entries.length === 0) return entries;
      // It would be confirmed now and skipped as damage at the next launch.
      if (!isChange(entries)) throw new Refusal('Not saved: this record is incomplete');
      this.journalMayExist = true;
      try {
        await this.folder.append(JOURNAL_FILE, lineOf(entries));
      } catch (error) {
        await this.fileJournal().catch(() => undefined);
        throw error;
      }
      this.take(entries);
      return entries;
    });
    // Filing does not hold up the answer. If it fails, the next change or launch does it.
    this.enqueue(async () => (this.unfiled.length > 0 ? this.fileJournal() : undefined)).catch(
      () => undefined,
    );
    return committed;
  }

  adoptCurrency(currency: Currency): Promise<void> {
    return this.enqueue(async () => {
      if (this.headerFailure) throw this.headerFailure;
      await this.writeHeader(currency);
      this.publish();
    });
  }

  private publish = () => this.onChange(this.snapshot);

  private async readHeader(newCurrency: () => Currency) {
    const read = async () => readLines(await this.folder.read(HEADER_FILE), isHeader);
    let lines = await read();
    const header = lines.values.at(-1);
    if (!header) {
      await this.writeHeader(newCurrency());
      lines = await read();
    } else if (header.format > STORE_FORMAT) {
      throw new Refusal('These records were saved by a newer version. Update the app to open them');
    } else {
      this.snapshot = { ...this.snapshot, currency: header.currency };
    }
    this.filesRead.set(HEADER_FILE, lines.damaged);
  }

  private async writeHeader(currency: Currency) {
    await this.folder.append(HEADER_FILE, lineOf({ format: STORE_FORMAT, currency }));
    this.snapshot = { ...this.snapshot, currency };
  }

  private take(entries: StoredRecord[]) {
    this.unfiled = entries;
    this.snapshot = { ...this.snapshot, ledger: withRecords(this.snapshot.ledger, entries) };
    this.publish();
  }

  private async readJournal() {
    if (!this.journalMayExist) return;
    const text = await this.folder.read(JOURNAL_FILE);
    this.journalMayExist = text !== null;
    const entries = readLines(text, isChange).values.flat();
    if (entries.length > 0) this.take(entries);
  }

  private async fileJournal() {
    if (!this.journalMayExist) return;
    for (const [name, entries] of Object.entries(groupBy(this.unfiled, fileOf))) {
      await this.folder.append(name, entries.map(lineOf).join(''));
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
          return values;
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
    const showProgress = throttle(this.publish, PROGRESS_EVERY_MS);
    const listing = await this.folder.list().catch(() => null);
    const retries = this.snapshot.unreadable.filter(name => name !== FOLDER_LISTING);
    this.snapshot = {
      ...this.snapshot,
      loaded: false,
      unreadable: listing ? retries : [...retries, FOLDER_LISTING],
    };
    const days = (listing ?? []).filter(isDayFile).sort().reverse();
    for (const names of [[INVENTORY_FILE, ...retries], ...chunk(days, FILES_PER_SLICE)]) {
      await this.enqueue(() => this.readFiles(names));
      showProgress();
    }
    showProgress.cancel();
    const damagedLines = sum([...this.filesRead.values()]);
    this.snapshot = { ...this.snapshot, loaded: true, damagedLines };
    this.publish();
  }
}
