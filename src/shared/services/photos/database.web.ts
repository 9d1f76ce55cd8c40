import { openDB, type DBSchema } from 'idb';
import once from 'lodash-es/once';
import type { PhotoSize } from '../../ledger/photos/photos';

interface PhotoSchema extends DBSchema {
  /** One from a backup has only `full` until it is first shown. */
  photos: { key: string; value: { full: Blob; thumbnail?: Blob; size?: PhotoSize } };
  /** Originals wait here until they are resized, so closing the tab does not lose them. */
  sources: { key: string; value: Blob };
}

export const photoDatabase = once(() =>
  openDB<PhotoSchema>('card-shop-point/photos', 1, {
    upgrade(db) {
      db.createObjectStore('photos');
      db.createObjectStore('sources');
    },
  }),
);
