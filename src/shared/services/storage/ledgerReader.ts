import chunk from 'lodash-es/chunk';
import difference from 'lodash-es/difference';
import noop from 'lodash-es/noop';
import sumBy from 'lodash-es/sumBy';
import throttle from 'lodash-es/throttle';
import uniq from 'lodash-es/uniq';
import without from 'lodash-es/without';
import { allOldPurchases } from '../../ledger/changes/stock/oldPurchases';
import { mendOf, oldRestocks, OldVersions } from '../../ledger/changes/stock/oldRestocks';
import { everyScope } from '../../ledger/costing/scopes';
import { editLedger, type LedgerEdit } from '../../ledger/model/ledgerEdit';
import { asStored, type StoredRecord } from '../../ledger/model/records';
import { upgraded } from '../../ledger/model/upgrade';
import type { DayKey } from '../../utils/dates/days';
import { pacer, yieldToUser } from '../pace';
import type { BatchFile } from './batchFile';
import { BATCH_FILE, dayFile, INVENTORY_FILE, isDayFile, SMALL_FILES } from './layout';
import type { LiveLedger } from './liveLedger';
import { recostInSlices } from './recosting';

const FILES_PER_SLICE = 3;
const PROGRESS_EVERY_MS = 250;
const FOLDER_LISTING = 'the list of days';

type Commit = (build: () => StoredRecord[]) => Promise<unknown>;

/** Reads the files into the ledger: today first, and then all of history while sales go on. */
export class LedgerReader {
  /** Costs are worked out only from the whole of history. Until it is read, their caches stand. */
  allTried = false;

  private readonly live: LiveLedger;
  private readonly batchFile: BatchFile;
  private readonly commit: Commit;
  /** Until any restock that they show has been mended. */
  private oldVersions: OldVersions | undefined = new OldVersions();
  private loading: { days: Promise<void>; all: Promise<void> } | undefined;
  /** A save is waiting for history, so reading it no longer gives way to the seller. */
  private awaited = false;

  constructor(live: LiveLedger, batchFile: BatchFile, commit: Commit) {
    this.live = live;
    this.batchFile = batchFile;
    this.commit = commit;
  }

  /** Every file has been read, and no old line is needed any more. */
  get finished(): boolean {
    const { loaded, unreadable } = this.live.snapshot;
    return loaded && unreadable.length === 0 && !this.oldVersions;
  }

  /** Reads enough to sell, and the files in `also`. */
  async readFirst(today: DayKey, also: (DayKey | 'inventory')[]): Promise<void> {
    const others = without(also, today).map(each =>
      each === 'inventory' ? INVENTORY_FILE : dayFile(each),
    );
    const listed = others.length > 0 && (await this.list());
    await this.read([dayFile(today), ...SMALL_FILES, ...(listed ? others : [])]);
    this.live.publish();
  }

  loadAll(): Promise<void> {
    return this.load().all;
  }

  waitFor(part: 'days' | 'all'): Promise<void> {
    this.awaited = true;
    return this.load()[part];
  }

  async reload(): Promise<void> {
    await this.loading?.all;
    this.loading = undefined;
    return this.loadAll();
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
    return live.beside(async meanwhile => {
      const edit = editLedger(live.ledger, this.oldVersions?.noteEdited);
      await fill(edit, meanwhile);
      await live.enqueue(async () => {
        edit.put(meanwhile);
        live.set({ ledger: edit.done() });
      });
    });
  }

  private async read(wanted: readonly string[], pause = async () => {}): Promise<void> {
    const { files } = this.live;
    const names = uniq(wanted).filter(name => !files.isRead(name));
    if (names.length === 0) return;
    try {
      await this.absorb((edit, meanwhile) =>
        files.read(names, {
          toCome: () => meanwhile.concat(this.batchFile.committed?.records ?? []),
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
    if (names.includes(BATCH_FILE) && !this.batchFile.committed) await this.recoverBatch();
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
      this.batchFile.committed = await this.batchFile.read();
      this.noteTried([BATCH_FILE], []);
      if (!this.batchFile.committed) await this.batchFile.remove().catch(() => undefined);
    } catch {
      this.noteTried([BATCH_FILE], [BATCH_FILE]);
    }
  }

  private async readTheRest(pause: () => Promise<void>) {
    const { live } = this;
    const batch = this.batchFile.committed;
    // Without the listing, its snapshot would be missed.
    if (!live.snapshot.unreadable.includes(FOLDER_LISTING)) {
      await this.read([INVENTORY_FILE], pause);
    }
    if (batch) await this.absorb(async edit => edit.put(batch.records));
    this.allTried = true;
    await recostInSlices(live, everyScope(live.ledger), pause);
    await this.mendRestocks();
    const damage = live.files.damage();
    live.set({
      loaded: true,
      damagedLines: sumBy(damage, ([, lines]) => lines),
      damagedFiles: damage.map(([name]) => name),
    });
    live.publish();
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
