import type { StoredRecord } from '../../ledger/model/records';
import type { Folder } from './folder.types';
import { isChange, JOURNAL_FILE } from './layout';
import { lineOf, readLines } from './lines';
import { RecordFiles } from './recordFiles';

/** One change on its way to its files. Its line here is the commit point. */
export class Journal {
  private readonly folder: Folder;
  private readonly files: RecordFiles;
  private mayExist = true;
  /** Committed, but not yet known to be in their own files. */
  unfiled: StoredRecord[] = [];

  constructor(folder: Folder, files: RecordFiles) {
    this.folder = folder;
    this.files = files;
  }

  /** The records that an earlier launch, or a write that seemed to fail, left here. */
  async recover(): Promise<StoredRecord[]> {
    if (!this.mayExist) return [];
    const text = await this.folder.read(JOURNAL_FILE);
    this.mayExist = text !== null;
    const records = readLines(text, isChange).values.flat();
    if (records.length > 0) this.unfiled = records;
    return records;
  }

  async write(records: StoredRecord[]): Promise<void> {
    this.mayExist = true;
    try {
      await this.folder.append(JOURNAL_FILE, lineOf(records));
    } catch (error) {
      await this.file().catch(() => undefined);
      throw error;
    }
    this.unfiled = records;
  }

  /** Appends each record to its own file, and then removes the journal. */
  async file(): Promise<void> {
    if (!this.mayExist) return;
    await this.files.append(this.unfiled);
    await this.folder.remove(JOURNAL_FILE);
    this.unfiled = [];
    this.mayExist = false;
  }
}
