import { utf8Of } from '../../utils/bytes';
import { pacer, type OnProgress } from '../pace';
import { photoFiles } from '../photos/files';
import { MEGABYTE } from '../sync/sizeLimit';
import type { Append, AppendBytes } from '../sync/transfer.types';
import { cleanCopyOf } from './cleanCopy';
import { zipWriter } from './zipWriter';

/** With the largest export, a part is still a file that can be imported. */
export const PART = { bytes: 1000 * MEGABYTE, pictures: 20_000 };

export interface Picture {
  fileName: string;
  size: number;
}

/** Shares pictures out, in order, among as few parts as will hold them. There is always one. */
export async function planParts(fileNames: string[], onProgress: OnProgress): Promise<Picture[][]> {
  const pause = pacer(onProgress);
  let part: Picture[] = [];
  let bytes = 0;
  const parts = [part];
  for (const [at, fileName] of fileNames.entries()) {
    await pause(at / fileNames.length);
    const size = await photoFiles.sizeOf(fileName).catch(() => 0);
    if (part.length === PART.pictures || (part.length > 0 && bytes + size > PART.bytes)) {
      parts.push((part = []));
      bytes = 0;
    }
    part.push({ fileName, size });
    bytes += size;
  }
  return parts;
}

export interface BackupContents {
  exportName: string;
  writeExport: (append: Append, onProgress: OnProgress) => Promise<void>;
  pictures: Picture[];
}

/** Writes one part, reading one picture ahead, and resolves with the pictures that are in it. */
export async function writeBackup(
  { exportName, writeExport, pictures }: BackupContents,
  appendBytes: AppendBytes,
  onProgress: OnProgress,
): Promise<string[]> {
  const pause = pacer(onProgress);
  const exportShare = Math.max(0.05, 1 / (pictures.length + 1));
  let done = 0;
  const zip = zipWriter(appendBytes, () => pause(done));
  await zip.add(exportName, append =>
    writeExport(
      text => append(utf8Of(text)),
      fraction => (done = fraction * exportShare),
    ),
  );
  const written: string[] = [];
  const read = (picture?: Picture) => picture && cleanCopyOf(picture.fileName, picture.size);
  let next = read(pictures[0]);
  for (const [at, { fileName }] of pictures.entries()) {
    done = exportShare + ((1 - exportShare) * at) / pictures.length;
    const copy = await next;
    next = read(pictures[at + 1]);
    if (!copy) continue;
    await zip.add(`photos/${fileName}`, append => append(copy));
    written.push(fileName);
  }
  await zip.finish();
  return written;
}
