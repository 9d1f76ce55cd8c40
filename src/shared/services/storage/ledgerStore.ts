import chunk from 'lodash-es/chunk';
import noop from 'lodash-es/noop';
import { Change } from '../../ledger/changes/change';
import { scopesOf } from '../../ledger/costing/scopes';
import { settle } from '../../ledger/costing/settle';
import { startedAfresh, type Ledger } from '../../ledger/model/ledger';
import { editLedger, withRecords } from '../../ledger/model/ledgerEdit';
import type { StoredRecord } from '../../ledger/model/records';
import type { DayKey } from '../../utils/dates/days';
import type { Currency } from '../../utils/money';
import { markInteraction, pacer, type OnProgress } from '../pace';
import { batchFile, type Batch, type BatchFile } from './batchFile';
import { compactFiles } from './compaction';
import type { Folder } from './folder.types';
import type { CurrencyHints } from './header';
import { LedgerReader } from './ledgerReader';
import { LiveLedger, refuseIncomplete, worthStoring, type CurrencyChange } from './liveLedger';
import { RECORDS_PER_WRITE } from './recordFiles';
import { recostInSlices } from './recosting';
import type { LedgerSnapshot } from './snapshot';

/** The ledger and its files: opening them, and storing changes small and large. */
export class LedgerStore {
  private readonly folder: Folder;
  private readonly live: LiveLedger;
  private readonly batchFile: BatchFile;
  private readonly reader: LedgerReader;
  private compacting = Promise.resolve();

  constructor(folder: Folder, onChange: (snapshot: LedgerSnapshot) => void) {
    this.folder = folder;
    this.live = new LiveLedger(folder, onChange);
    this.batchFile = batchFile(folder);
    this.reader = new LedgerReader(this.live, this.batchFile, build => this.commit(build));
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
    await this.reader.readFirst(today, also);
  }

  /** Reads the other days, newest first, and then the inventory. Changes go on meanwhile. */
  loadAll(): Promise<void> {
    return this.reader.loadAll();
  }

  /** For a change that cannot be stored until the days are read, or all of history is. */
  waitFor(part: 'days' | 'all'): Promise<void> {
    return this.reader.waitFor(part);
  }

  /** Tries again whatever could not be read. */
  reload(): Promise<void> {
    return this.reader.reload();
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
      const { ledger, records } = this.reader.allTried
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
    await live.beside(async meanwhile => {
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
          this.batchFile.committed = batch;
          edit.put(meanwhile.filter(([list]) => !adopting || list === 'shopSettings'));
          live.show(edit.done(), records);
        });
      } catch (error) {
        await this.batchFile.remove().catch(() => undefined);
        throw error;
      }
    });
    await recostInSlices(live, scopesOf(before, live.ledger, records), pacer(noop));
  }

  /** The batch that has been committed and not yet filed, in this launch or an earlier one. */
  get batchId(): string | undefined {
    return this.batchFile.committed?.id;
  }

  /** Appends the batch's records to their own files, between other changes. */
  async fileBatch(): Promise<void> {
    const batch = this.batchFile.committed;
    if (!batch) return;
    const pause = pacer(noop);
    for (const some of chunk(batch.records, RECORDS_PER_WRITE)) {
      await pause(0);
      await this.live.enqueue(() => this.live.files.append(some));
    }
    await this.batchFile.remove();
    this.batchFile.committed = undefined;
  }

  /** Rewrites the files that are mostly dead lines. It waits for a ledger that is read whole. */
  compact(): Promise<void> {
    this.compacting = this.compacting.then(async () => {
      if (this.reader.finished) await compactFiles(this.live, this.folder.flushed);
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
}
