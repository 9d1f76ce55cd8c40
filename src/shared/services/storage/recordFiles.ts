import difference from 'lodash-es/difference';
import groupBy from 'lodash-es/groupBy';
import sortBy from 'lodash-es/sortBy';
import type { Ledger } from '../../ledger/model/ledger';
import { isStoredRecord } from '../../ledger/model/lists';
import type { StoredRecord } from '../../ledger/model/records';
import type { Folder } from './folder.types';
import { fileOf, parseName, recordsFor, snapshotName } from './layout';
import { asciiJson, lineOf, LineReader } from './lines';

export const RECORDS_PER_WRITE = 500;

/** A file is compacted once it has this many dead lines, and half as many as it has live ones. */
const LEAST_DEAD_LINES = 200;

const CHARACTERS_PER_STEP = 128 * 1024;

/** What is known of a file that has been read, with its snapshots. */
interface Known {
  lines: number;
  damaged: string[];
  snapshots: number[];
}

export interface Reading {
  /** Takes the records of each piece, as they are stored. */
  onRecords: (records: StoredRecord[]) => Promise<void>;
  /** The records that are on their way to their files, and so mend a line that was torn. */
  toCome: () => StoredRecord[];
}

/**
 * The files of the days and the lists. Each is appended to, and read after the snapshots that its
 * compactions have left. Of two lines for one record the later stamp counts, so a line that is
 * there twice does no harm, and a compaction can stop anywhere.
 */
export class RecordFiles {
  private readonly folder: Folder;
  private readonly known = new Map<string, Known>();
  private snapshots = new Map<string, number[]>();

  constructor(folder: Folder) {
    this.folder = folder;
  }

  /** Finds the snapshots, and gives the name of every file. */
  async list(): Promise<string[]> {
    const found = groupBy((await this.folder.list()).map(parseName), 'name');
    const numbers = (name: string) => sortBy(found[name]?.flatMap(({ nth }) => nth ?? []));
    this.snapshots = new Map(Object.keys(found).map(name => [name, numbers(name)]));
    return Object.keys(found);
  }

  isRead(name: string): boolean {
    return this.known.get(name)?.snapshots.length === (this.snapshots.get(name) ?? []).length;
  }

  /** Reads these files whole, or rejects and counts none as read. */
  async read(names: readonly string[], reading: Reading): Promise<void> {
    const results = await Promise.all(
      names.map(name => this.readOne(name, reading).catch(() => undefined)),
    );
    if (results.includes(undefined)) throw new Error(`${names} could not be read`);
    names.forEach((name, at) => this.known.set(name, results[at] as Known));
  }

  /** By file: how many of its lines are damaged. */
  damage(): [name: string, lines: number][] {
    return [...this.known].flatMap(([name, { damaged }]) =>
      damaged.length > 0 ? [[name, damaged.length]] : [],
    );
  }

  async append(records: readonly StoredRecord[]): Promise<void> {
    for (const [name, filed] of Object.entries(groupBy(records, fileOf))) {
      await this.folder.append(name, filed.map(lineOf).join(''));
      const known = this.known.get(name);
      if (known) known.lines += filed.length;
    }
  }

  /** Removes these files, each one's oldest lines first, so that a kill brings no record back. */
  async remove(names: readonly string[]): Promise<void> {
    for (const name of names) {
      for (const nth of this.snapshots.get(name) ?? []) {
        await this.folder.remove(snapshotName(name, nth));
      }
      await this.folder.remove(name);
      this.snapshots.delete(name);
      this.known.set(name, { lines: 0, damaged: [], snapshots: [] });
    }
  }

  /** The files whose lines are mostly dead. */
  wasteful(ledger: Ledger): string[] {
    return [...this.known].flatMap(([name, { lines }]) => {
      if (lines < LEAST_DEAD_LINES) return [];
      const live = recordsFor(ledger, name).length;
      return lines - live >= Math.max(LEAST_DEAD_LINES, live / 2) ? name : [];
    });
  }

  /** Starts a new snapshot of a file, which takes the place of all that the file has now. */
  compact(name: string) {
    const { folder, snapshots } = this;
    const known = this.known.get(name);
    if (!known) throw new Error(`${name} has not been read`);
    const older = known.snapshots;
    const nth = (older.at(-1) ?? 0) + 1;
    const snapshot = snapshotName(name, nth);
    const nowHas = (numbers: number[]) => snapshots.set(name, (known.snapshots = numbers));
    let lines = 0;
    nowHas([...older, nth]);
    return {
      async add(records: readonly StoredRecord[]) {
        if (records.length > 0) await folder.append(snapshot, records.map(lineOf).join(''));
        lines += records.length;
      },
      /** Damaged lines stay, and go on being reported. A last newline shows that nothing is cut. */
      seal: () => folder.append(snapshot, `\n${known.damaged.map(line => `${line}\n`).join('')}`),
      /** Only for a snapshot that has not been sealed. */
      abandon: () => folder.remove(snapshot),
      async removeOlder() {
        for (const each of older) await folder.remove(snapshotName(name, each));
        await folder.remove(name);
        known.lines = lines;
        nowHas([nth]);
      },
    };
  }

  private async readOne(name: string, { onRecords, toCome }: Reading): Promise<Known> {
    const known: Known = { lines: 0, damaged: [], snapshots: this.snapshots.get(name) ?? [] };
    const take = (records: StoredRecord[]) => {
      known.lines += records.length;
      return onRecords(records);
    };
    const linesToCome = () =>
      toCome().flatMap(stored => (fileOf(stored) === name ? asciiJson(stored) : []));
    for (const part of [...known.snapshots.map(nth => snapshotName(name, nth)), name]) {
      const reader = new LineReader(isStoredRecord);
      await this.folder.readInPieces(part, async piece => {
        for (let at = 0; at < piece.length; at += CHARACTERS_PER_STEP) {
          await take(reader.feed(piece.slice(at, at + CHARACTERS_PER_STEP)));
        }
      });
      // A snapshot that was cut short has replaced nothing.
      await take(reader.finish(part !== name));
      known.damaged = known.damaged.concat(difference(reader.damaged(linesToCome), known.damaged));
    }
    return known;
  }
}
