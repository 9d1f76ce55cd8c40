import { photoFiles } from '../photos/files';
import { isOver } from '../sync/sizeLimit';
import { withoutLocation } from './withoutLocation';

/** A picture without its location. Null for one that cannot be read, read back or cleaned. */
export async function cleanCopyOf(fileName: string, size: number) {
  if (isOver('picture', size)) return null;
  const file = await photoFiles.read(fileName).catch(() => null);
  const bytes = file && withoutLocation(file.bytes);
  return bytes ? { bytes, stored: bytes === file.bytes ? file.stored : undefined } : null;
}
