import {
  appendFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  read,
  readdir,
  readFile,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { rest } from '../pace';
import type { OpenFolder } from './folder.types';

const sizeOf = async (path: string) => ((await exists(path)) ? Number((await stat(path)).size) : 0);

const PIECE_BYTES = 256 * 1024;

/** The library never asks for a flush, and both systems write their caches out within 30 seconds. */
const WRITE_BACK_MS = 35_000;

// Text goes through as base64, because the library's own UTF-8 conversion is slow JavaScript.
export const openFolder: OpenFolder = (folderName, { backedUp } = { backedUp: true }) => {
  const folder = `${DocumentDirectoryPath}/${folderName}`;
  const pathOf = (name: string) => `${folder}/${name}`;
  return {
    async read(name) {
      return (await exists(pathOf(name))) ? atob(await readFile(pathOf(name), 'base64')) : null;
    },
    async readInPieces(name, onPiece) {
      const size = await sizeOf(pathOf(name));
      for (let position = 0; position < size;) {
        const length = Math.min(PIECE_BYTES, size - position);
        const piece = atob(await read(pathOf(name), length, position, 'base64'));
        if (piece === '') throw new Error(`${name} could not be read to its end`);
        position += piece.length;
        await onPiece(piece);
      }
    },
    async append(name, text) {
      await mkdir(folder, { NSURLIsExcludedFromBackupKey: !backedUp });
      const before = await sizeOf(pathOf(name));
      await appendFile(pathOf(name), btoa(text), 'base64');
      // iOS resolves without writing when it cannot open the file.
      if ((await sizeOf(pathOf(name))) !== before + text.length) {
        throw new Error(`${name} could not be written`);
      }
    },
    async remove(name) {
      if (await exists(pathOf(name))) await unlink(pathOf(name));
      // Android ignores a deletion that fails.
      if (await exists(pathOf(name))) throw new Error(`${name} could not be removed`);
    },
    async list() {
      return (await exists(folder)) ? readdir(folder) : [];
    },
    flushed: () => rest(WRITE_BACK_MS),
  };
};
