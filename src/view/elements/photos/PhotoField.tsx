import type { PhotoOwner } from './usePhotoDraft';

export function PhotoField(_: PhotoOwner & { beforeLeaving: () => Promise<void> }) {
  return null;
}
