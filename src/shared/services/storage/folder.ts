import {
  appendFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readdir,
  readFile,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { OpenFolder } from './folder.types';

const sizeOf = async (path: string) => ((await exists(path)) ? Number((await stat(path)).size) : 0);

// Text goes through as base64, because the library's own UTF-8 conversion is slow JavaScript.
export const openFolder: OpenFolder = (folderName, { backedUp } = { backedUp: true }) => {
  const folder = `${DocumentDirectoryPath}/${folderName}`;
  const pathOf = (name: string) => `${folder}/${name}`;
  return {
    async read(name) {
      return (await exists(pathOf(name))) ? atob(await readFile(pathOf(name), 'base64')) : null;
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
  };
};
