import chunk from 'lodash-es/chunk';
import difference from 'lodash-es/difference';
import noop from 'lodash-es/noop';
import sumBy from 'lodash-es/sumBy';
import throttle from 'lodash-es/throttle';
import uniq from 'lodash-es/uniq';
import without from 'lodash-es/without';
import { Change } from '../../ledger/changes/change';
import { allOldPurchases } from '../../ledger/changes/oldPurchases';
import { mendOf, oldRestocks, OldVersions } from '../../ledger/changes/oldRestocks';
import { recost, type Scope } from '../../ledger/costing/recost';
import { everyScope, scopesOf } from '../../ledger/costing/scopes';
import { settle } from '../../ledger/costing/settle';
import { startedAfresh, type Ledger } from '../../ledger/model/ledger';
import { editLedger, withRecords, type LedgerEdit } from '../../ledger/model/ledgerEdit';
import { asStored, type StoredRecord } from '../../ledger/model/records';
import { upgraded } from '../../ledger/model/upgrade';
import type { DayKey } from '../../utils/days';
import type { Currency } from '../../utils/money';
import { markInteraction, pacer, yieldToUser, type OnProgress } from '../pace';
import { createQueue } from '../queue';
import { batchFile, type Batch } from './batchFile';
import { compactFiles } from './compaction';
import type { Folder } from './folder.types';
import type { CurrencyHints } from './header';
import { BATCH_FILE, dayFile, INVENTORY_FILE, isDayFile, SMALL_FILES } from './layout';
import { LiveLedger, refuseIncomplete, worthStoring, type CurrencyChange } from './liveLedger';
import { RECORDS_PER_WRITE } from './recordFiles';
import type { LedgerSnapshot } from './snapshot';

const FILES_PER_SLICE = 3;
const PROGRESS_EVERY_MS = 250;
const FOLDER_LISTING = 'the list of days';

/** The ledger and its files: opening and reading them, and storing changes small and large. */
export class LedgerStore {
  private readonly folder: Folder;
  private readonly live: LiveLedger;
  private readonly batchFile: ReturnType<typeof batchFile>;
  /** Whatever builds a ledger beside the queue takes its turn here, so that none undoes another. */
  private readonly inBackground = createQueue();
  /** Until any restock that they show has been mended. */
  private oldVersions: OldVersions | undefined = new OldVersions();

  /** Committed, but not yet known to be in its files. */
  private batch: Batch | undefined;
  /** Costs are worked out only from the whole of history. Until it is read, their caches stand. */
  private allTried = false;
  private loading: { days: Promise<void>; all: Promise<void> } | undefined;
  /** A save is waiting for history, so reading it no longer gives way to the seller. */
  private awaited = false;
  private compacting = Promise.resolve();

  constructor(folder: Folder, onChange: (snapshot: LedgerSnapshot) => void) {
    this.folder = folder;
    this.live = new LiveLedger(folder, onChange);
    this.batchFile = batchFile(folder);
  }

  /**
   * Reads the header, the journal, the shop's settings and today: enough to sell. `also` is for a
   * draft's record. `newCurrency` is only for a ledger with no records, and `hints` only for one
   * whose header is damaged.
   */
  async open(
    { today, also = [] }: { today: DayKey; also?: (DayKey | 'inventory')[] },
    newCurrency: () => Currency,
    hints: CurrencyHints = {},
  ): Promise<void> {
    await this.live.open(newCurrency, hints);
    const others = without(also, today).map(each =>
      each === 'inventory' ? INVENTORY_FILE : dayFile(each),
    );
    const listed = others.length > 0 && (await this.list());
    await this.read([dayFile(today), ...SMALL_FILES, ...(listed ? others : [])]);
    this.live.publish();
  }

  /** Reads the other days, newest first, and then the inventory. Changes go on meanwhile. */
  loadAll(): Promise<void> {
    return this.load().all;
  }

  /** For a change that cannot be stored until the days are read, or all of history is. */
  waitFor(part: 'days' | 'all'): Promise<void> {
    this.awaited = true;
    return this.load()[part];
  }

  /** Tries again whatever could not be read. */
  async reload(): Promise<void> {
    await this.loading?.all;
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
    return this.live.inTurn(async before => {
      const change = Change.to(before, build(before));
      const own = change.records;
      const { ledger, records } = this.allTried
        ? settle(before, own)
        : { ledger: withRecords(before, own), records: own };
      await this.live.write(worthStoring(records, own.length), ledger);
      return change;
    });
  }

  /**
   * Stores any number of records, whole or not at all, while sales go on. If `onProgress` throws,
   * nothing is stored. `fileBatch` must follow. `adopting` is for an empty ledger.
   */
  async commitBatch(
    batch: Batch,
    onProgress: OnProgress,
    adopting?: CurrencyChange,
  ): Promise<void> {
    const { live } = this;
    const { id, records } = batch;
    await this.fileBatch();
    await this.batchFile.remove();
    if (adopting) await this.compacting;
    const start = () => (adopting ? startedAfresh(live.ledger) : live.ledger);
    const before = start();
    const pause = pacer(onProgress);
    await this.inBackground(() =>
      live.watching(async meanwhile => {
        const edit = editLedger(start());
        try {
          for (const [at, some] of chunk(records, RECORDS_PER_WRITE).entries()) {
            await pause((at * RECORDS_PER_WRITE) / records.length);
            refuseIncomplete(some);
            await this.batchFile.add(some);
            edit.put(some);
          }
          onProgress(1);
          await live.inTurn(async () => {
            await (adopting ? live.changeCurrency(adopting) : live.writeHeader());
            await this.batchFile.commit(id);
            this.batch = batch;
            edit.put(meanwhile.filter(([list]) => !adopting || list === 'shopSettings'));
            live.show(edit.done(), records);
          });
        } catch (error) {
          await this.batchFile.remove().catch(() => undefined);
          throw error;
        }
      }),
    );
    await this.recost(scopesOf(before, live.ledger, records), pacer(noop));
  }

  /** The batch that has been committed and not yet filed, in this launch or an earlier one. */
  get batchId(): string | undefined {
    return this.batch?.id;
  }

  /** Appends the batch's records to their own files, between other changes. */
  async fileBatch(): Promise<void> {
    if (!this.batch) return;
    const pause = pacer(noop);
    for (const some of chunk(this.batch.records, RECORDS_PER_WRITE)) {
      await pause(0);
      await this.live.enqueue(() => this.live.files.append(some));
    }
    await this.batchFile.remove();
    this.batch = undefined;
  }

  /** Rewrites the files that are mostly dead lines. It waits for a ledger that is read whole. */
  compact(): Promise<void> {
    this.compacting = this.compacting.then(async () => {
      const { loaded, unreadable } = this.live.snapshot;
      const whole = loaded && unreadable.length === 0 && !this.oldVersions;
      if (whole) await compactFiles(this.live, this.folder.flushed);
    });
    return this.compacting;
  }

  /** Resolves once each change that has been asked for is in the ledger, or has failed. */
  caughtUp(): Promise<void> {
    return this.live.enqueue(async () => {});
  }

  async changeCurrency(change: CurrencyChange): Promise<void> {
    await this.fileBatch();
    await this.compacting;
    await this.live.inTurn(() => this.live.changeCurrency(change));
    this.live.publish();
  }

  /** Notes which of the things tried could not be read. */
  private noteTried(tried: readonly string[], failed: readonly string[]) {
    this.live.set({ unreadable: [...difference(this.live.snapshot.unreadable, tried), ...failed] });
  }

  private async list(): Promise<string[] | undefined> {
    const names = await this.live.files.list().catch(() => undefined);
    this.noteTried([FOLDER_LISTING], names ? [] : [FOLDER_LISTING]);
    return names;
  }

  /** Puts records in the ledger beside the queue, or none if `fill` fails. */
  private absorb(fill: (edit: LedgerEdit, meanwhile: StoredRecord[]) => Promise<void>) {
    const { live } = this;
    return this.inBackground(() =>
      live.watching(async meanwhile => {
        const edit = editLedger(live.ledger, this.oldVersions?.noteEdited);
        await fill(edit, meanwhile);
        await live.enqueue(async () => {
          edit.put(meanwhile);
          live.set({ ledger: edit.done() });
        });
      }),
    );
  }

  private async read(wanted: readonly string[], pause = async () => {}): Promise<void> {
    const { files } = this.live;
    const names = uniq(wanted).filter(name => !files.isRead(name));
    if (names.length === 0) return;
    try {
      await this.absorb((edit, meanwhile) =>
        files.read(names, {
          toCome: () => meanwhile.concat(this.batch?.records ?? []),
          onRecords: records => {
            if (this.oldVersions) records.forEach(this.oldVersions.noteLine);
            edit.put(records.map(upgraded));
            return pause();
          },
        }),
      );
      this.noteTried(names, []);
    } catch {
      if (names.length === 1) this.noteTried(names, names);
      else for (const name of names) await this.read([name], pause);
    }
  }

  private load() {
    if (!this.loading) {
      const [rest, giveWay] = [pacer(noop), yieldToUser()];
      const pause = async () => {
        await rest(0);
        if (!this.awaited) await giveWay();
      };
      const days = this.readDays(pause);
      this.loading = { days, all: days.then(() => this.readTheRest(pause)) };
    }
    return this.loading;
  }

  private async readDays(pause: () => Promise<void>) {
    this.allTried = false;
    this.live.set({ loaded: false });
    const names = (await this.list()) ?? [];
    if (names.includes(BATCH_FILE) && !this.batch) await this.recoverBatch();
    const showProgress = throttle(this.live.publish, PROGRESS_EVERY_MS);
    const days = names.filter(isDayFile).sort().reverse();
    for (const some of [SMALL_FILES, ...chunk(days, FILES_PER_SLICE)]) {
      await this.read(some, pause);
      showProgress();
    }
    showProgress.cancel();
    this.live.publish();
  }

  /** A batch that was committed is finished, and any other is dropped. */
  private async recoverBatch() {
    try {
      this.batch = await this.batchFile.read();
      this.noteTried([BATCH_FILE], []);
      if (!this.batch) await this.batchFile.remove().catch(() => undefined);
    } catch {
      this.noteTried([BATCH_FILE], [BATCH_FILE]);
    }
  }

  private async readTheRest(pause: () => Promise<void>) {
    const { live, batch } = this;
    // Without the listing, its snapshot would be missed.
    if (!live.snapshot.unreadable.includes(FOLDER_LISTING)) {
      await this.read([INVENTORY_FILE], pause);
    }
    if (batch) await this.absorb(async edit => edit.put(batch.records));
    this.allTried = true;
    await this.recost(everyScope(live.ledger), pause);
    await this.mendRestocks();
    const damage = live.files.damage();
    live.set({
      loaded: true,
      damagedLines: sumBy(damage, ([, lines]) => lines),
      damagedFiles: damage.map(([name]) => name),
    });
    live.publish();
  }

  /** Works these costs out again, in short slices, and stores the caches that were out of date. */
  private async recost(scopes: Scope[], pause: (fraction: number) => Promise<void>) {
    const { live } = this;
    if (live.snapshot.unreadable.length > 0) return;
    for (const scope of scopes) {
      await pause(0);
      await live
        .inTurn(before => {
          const { ledger, refreshed } = recost(before, scope);
          return live.write(refreshed, ledger);
        })
        // On a full disk the figures are right all the same, and the next launch stores them.
        .catch(() => live.enqueue(async () => live.show(recost(live.ledger, scope).ledger, [])));
    }
  }

  /** Until this is stored, the lines that it is made from are not compacted away. */
  private async mendRestocks() {
    const { live } = this;
    if (live.snapshot.unreadable.length > 0 || !this.oldVersions) return;
    const found = [
      ['1.0.0', oldRestocks(live.ledger, this.oldVersions)],
      ['2.0.0', allOldPurchases(live.ledger)],
    ] as const;
    try {
      for (const [release, changes] of found) {
        if (changes.length === 0) continue;
        const mend = mendOf(live.ledger, release, changes);
        await this.commit(() => changes.map(asStored));
        live.set({ mended: [...(live.snapshot.mended ?? []), mend] });
      }
      this.oldVersions = undefined;
    } catch {
      // The next launch tries again.
    }
  }
}
