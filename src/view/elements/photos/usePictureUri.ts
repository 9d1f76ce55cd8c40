import { pictureUri } from '../../../shared/services/photos/files';
import type { Rendition } from '../../../shared/services/photos/types';

/** Null for a picture that is known to be missing, and undefined while it is looked for. */
export function usePictureUri(fileName: string, _: Rendition): string | null | undefined {
  return pictureUri(fileName);
}
