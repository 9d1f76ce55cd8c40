import { openDB, type DBSchema } from 'idb';
import once from 'lodash-es/once';
import type { PhotoSize } from '../../ledger/photos/photos';

/**
 * Pictures are stored as bytes, because WebKit refuses a blob in a private tab. Those that release
 * 2.0.0 and earlier stored are blobs.
 */
export type Stored = ArrayBuffer | Blob;

export interface StoredPhoto {
  /** The length of its entry in `pictures`, or else the blob of an earlier release. */
  full: number | Blob;
  /** One from a backup has none until it is first shown. */
  thumbnail?: Stored;
  size?: PhotoSize;
}

interface PhotoSchema extends DBSchema {
  photos: { key: string; value: StoredPhoto };
  /** Apart from `photos`, so that showing a thumbnail does not read the whole picture. */
  pictures: { key: string; value: ArrayBuffer };
  /** Originals wait here until they are resized, so closing the tab does not lose them. */
  sources: { key: string; value: Stored };
}

export const photoDatabase = once(() =>
  openDB<PhotoSchema>('card-shop-point/photos', 2, {
    upgrade(db) {
      for (const store of ['photos', 'pictures', 'sources'] as const) {
        if (!db.objectStoreNames.contains(store)) db.createObjectStore(store);
      }
    },
  }),
);
