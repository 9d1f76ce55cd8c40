import { useEffect, useState } from 'react';
import { pictureUri } from '../../../shared/services/photos/files.web';
import type { Rendition } from '../../../shared/services/photos/types';

/** A browser has to read a picture before it has an address. */
export function usePictureUri(fileName: string, rendition: Rendition): string | null | undefined {
  const [uri, setUri] = useState<string | null>();
  useEffect(() => {
    let wanted = true;
    pictureUri(fileName, rendition)
      .catch(() => null)
      .then(found => wanted && setUri(found));
    return () => {
      wanted = false;
    };
  }, [fileName, rendition]);
  return uri;
}
