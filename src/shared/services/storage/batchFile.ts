import type { StoredRecord } from '../../ledger/model/records';
import type { Folder } from './folder.types';
import { BATCH_FILE, isChange } from './layout';
import { lineOf, LineReader } from './lines';

/** A change too large for one line of the journal. */
export interface Batch {
  id: string;
  records: StoredRecord[];
}

type BatchLine = StoredRecord[] | { committed: string };

const isBatchLine = (value: unknown): value is BatchLine =>
  isChange(value) || typeof (value as { committed?: unknown } | null)?.committed === 'string';

/** A batch on its way to its files. Its records count only once the line that commits it follows. */
export const batchFile = (folder: Folder) => ({
  /** Committed, but not yet known to be in its files. */
  committed: undefined as Batch | undefined,
  add: (records: readonly StoredRecord[]) => folder.append(BATCH_FILE, lineOf(records)),
  commit: (id: string) => folder.append(BATCH_FILE, lineOf({ committed: id })),
  remove: () => folder.remove(BATCH_FILE),

  /** The batch that an earlier launch committed, if it did. */
  async read(): Promise<Batch | undefined> {
    const reader = new LineReader(isBatchLine);
    const lines: BatchLine[] = [];
    await folder.readInPieces(BATCH_FILE, async piece => {
      lines.push(...reader.feed(piece));
    });
    const last = reader.finish()[0];
    if (!last || Array.isArray(last)) return undefined;
    return { id: last.committed, records: lines.filter(line => Array.isArray(line)).flat() };
  },
});

export type BatchFile = ReturnType<typeof batchFile>;
