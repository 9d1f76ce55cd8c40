import partition from 'lodash-es/partition';
import sumBy from 'lodash-es/sumBy';
import { InvalidExport } from '../../ledger/exchange/invalidExport';
import { isPhotoFile } from '../../ledger/photos/photos';
import { pacer, type OnProgress } from '../pace';
import { photoFiles } from '../photos/files';
import { wholeOf } from '../sync/byteStream';
import { MEGABYTE, refuseOver } from '../sync/sizeLimit';
import type { ByteSource } from '../sync/transfer.types';
import { withoutLocation } from './withoutLocation';
import { listZip, openEntry, type ZipEntry } from './zipReader';

/** An export shrinks about tenfold. One that shrank this much is made to fill memory. */
const MOST_SHRINKAGE = 100;

/** The pictures in a backup, by the name that a photo's row would give. */
export interface BackupPictures {
  file: ByteSource;
  entries: Map<string, ZipEntry>;
}

/** Folders are ignored, so a backup that was unpacked and zipped again is still one. */
const baseNameOf = ({ name }: ZipEntry) => name.split(/[/\\]/).at(-1) ?? '';

/** Checks a backup's directory against the limits, and finds its export and its pictures. */
export async function openBackup(file: ByteSource) {
  const all = await listZip(file);
  refuseOver('file', sumBy(all, 'size'), 'This file unpacks to');
  // macOS adds a hidden twin of each file.
  const [records, another] = all.filter(entry => /^[^.].*\.json$/i.test(baseNameOf(entry)));
  if (!records || another) throw new InvalidExport('It is a zip, but not a backup from this app');
  refuseOver('export', records.size, 'The export in this file unpacks to');
  if (records.size > Math.max(16 * MEGABYTE, records.packedSize * MOST_SHRINKAGE)) {
    throw new InvalidExport(`It unpacks to over ${MOST_SHRINKAGE} times its size`);
  }
  const entries = new Map<string, ZipEntry>();
  for (const entry of all.filter(each => isPhotoFile(baseNameOf(each)))) {
    refuseOver('picture', entry.size, 'A picture in this file unpacks to');
    entries.set(baseNameOf(entry), entry);
  }
  const pictures: BackupPictures = { file, entries };
  return { records: await openEntry(file, records), pictures };
}

/** Sorts these pictures by where they are. Any other that the file has is ignored. */
export async function matchPictures({ entries }: BackupPictures, fileNames: string[]) {
  const here = new Set(await photoFiles.list());
  const names = [...new Set(fileNames)];
  const [present, wanted] = partition(
    names.filter(name => entries.has(name)),
    name => here.has(name),
  );
  const absent = names.filter(name => !entries.has(name) && !here.has(name)).length;
  return { wanted, present, absent };
}

/**
 * Stores these pictures, holding one at a time. One that is damaged in the file is passed over, so
 * that it costs no other.
 */
export async function restorePictures(
  { file, entries }: BackupPictures,
  fileNames: string[],
  onProgress: OnProgress,
  onRestored: (fileName: string) => void,
): Promise<void> {
  const pause = pacer(onProgress);
  for (const [at, fileName] of fileNames.entries()) {
    const entry = entries.get(fileName);
    if (!entry) continue;
    const bytes = await openEntry(file, entry)
      .then(stream => wholeOf(stream, () => pause(at / fileNames.length)))
      .then(withoutLocation, error => {
        if (error instanceof InvalidExport) return null;
        throw error;
      });
    if (bytes === null) continue;
    await photoFiles.restore(fileName, bytes);
    onRestored(fileName);
  }
}
