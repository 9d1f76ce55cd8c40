import { openDB, type DBSchema } from 'idb';
import once from 'lodash-es/once';
import type { PhotoSize } from '../../ledger/photos/photos';
import type { Rendition } from './types';

interface PhotoSchema extends DBSchema {
  photos: { key: string; value: Record<Rendition, Blob> & { size: PhotoSize } };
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
