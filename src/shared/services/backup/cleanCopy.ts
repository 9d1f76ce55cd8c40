import { photoFiles } from '../photos/files';
import { isOver } from '../sync/sizeLimit';
import { withoutLocation } from './withoutLocation';

/** A picture without its location. Null for one that cannot be read, read back or cleaned. */
export async function cleanCopyOf(fileName: string, size: number) {
  if (isOver('picture', size)) return null;
  const bytes = await photoFiles.read(fileName).catch(() => null);
  return (bytes && withoutLocation(bytes)) || null;
}
