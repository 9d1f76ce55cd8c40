import type { PhotoOwner } from './usePhotoDraft';

export function PhotoStrip(_: PhotoOwner) {
  return null;
}
