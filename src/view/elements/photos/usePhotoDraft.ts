import type { Photo } from '../../../shared/ledger/records';

export type PhotoOwner = Pick<Photo, 'ownerType' | 'ownerId'>;

/** The photo changes of a form that is open. */
export function usePhotoDraft(_owner: PhotoOwner | undefined) {
  return { hasChanges: () => false, saved() {}, discarded() {} };
}
