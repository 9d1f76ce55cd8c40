import { openDB, type DBSchema } from 'idb';
import type { OpenFolder } from './folder.types';

/** A file is its appended chunks in order, so an append never rewrites what is there. */
interface FolderSchema extends DBSchema {
  lengths: { key: string; value: number };
  chunks: { key: [name: string, offset: number]; value: string };
}

const chunksOf = (name: string, from = 0, to = Infinity) =>
  IDBKeyRange.bound([name, from], [name, to]);

const PIECE_CHARACTERS = 1024 * 1024;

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
    async readInPieces(name, onPiece) {
      for (let position = 0, more = true; more;) {
        const range = chunksOf(name, position, position + PIECE_CHARACTERS);
        const piece = (await (await opened).getAll('chunks', range)).join('');
        position += piece.length;
        more = piece.length > PIECE_CHARACTERS;
        if (piece !== '') await onPiece(piece);
      }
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
    // A strict transaction is on the disk when it completes.
    flushed: async () => {},
  };
};
