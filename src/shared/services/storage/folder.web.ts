import { openDB, type DBSchema } from 'idb';
import type { OpenFolder } from './folder.types';

/** A file is its appended chunks in order, so an append never rewrites what is there. */
interface FolderSchema extends DBSchema {
  lengths: { key: string; value: number };
  chunks: { key: [name: string, offset: number]; value: string };
}

const chunksOf = (name: string) => IDBKeyRange.bound([name, 0], [name, Infinity]);

export const openFolder: OpenFolder = folderName => {
  const opened = openDB<FolderSchema>(`card-shop-point/${folderName}`, 1, {
    upgrade(db) {
      db.createObjectStore('lengths');
      db.createObjectStore('chunks');
    },
  });
  const write = async () =>
    (await opened).transaction(['lengths', 'chunks'], 'readwrite', { durability: 'strict' });
  return {
    async read(name) {
      const chunks = await (await opened).getAll('chunks', chunksOf(name));
      return chunks.length > 0 ? chunks.join('') : null;
    },
    async append(name, text) {
      const tx = await write();
      const lengths = tx.objectStore('lengths');
      const added = lengths
        .get(name)
        .then((length = 0) =>
          Promise.all([
            tx.objectStore('chunks').put(text, [name, length]),
            lengths.put(length + text.length, name),
          ]),
        );
      await Promise.all([added, tx.done]);
    },
    async remove(name) {
      const tx = await write();
      await Promise.all([
        tx.objectStore('chunks').delete(chunksOf(name)),
        tx.objectStore('lengths').delete(name),
        tx.done,
      ]);
    },
    async list() {
      return (await opened).getAllKeys('lengths');
    },
  };
};
