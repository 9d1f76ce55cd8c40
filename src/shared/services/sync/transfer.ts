import {
  appendFile,
  CachesDirectoryPath,
  mkdir,
  read,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { Refusal } from '../../utils/refusal';
import { refuseOversized } from './sizeLimit';
import type { Transfer } from './transfer.types';

const COPY_NAME = 'import.json';

// Android shares only from the cache.
const exportsFolder = () => `${CachesDirectoryPath}/exports`;
const discard = (path: string) => unlink(path).catch(() => undefined);
const sizeOf = async (path: string) => Number((await stat(path)).size);

/** Any type of file, because a mail or chat app may have renamed it. */
async function choose() {
  try {
    return (await pick())[0];
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

// Bytes go through as base64, because the file library's own UTF-8 conversion is slow JavaScript.
export const transfer: Transfer = {
  async pick() {
    const chosen = await choose();
    if (!chosen) return null;
    refuseOversized(chosen.size ?? 0);
    const [copy] = await keepLocalCopy({
      files: [{ uri: chosen.uri, fileName: COPY_NAME }],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      // Android will not copy an empty file.
      if (chosen.size === 0) return { size: 0, read: async () => '', close: async () => {} };
      throw new Refusal(
        'The file could not be opened. Save it to this device, free some space, and try again',
      );
    }
    const path = decodeURIComponent(copy.localUri);
    return {
      size: await sizeOf(path),
      read: async (position, length) => atob(await read(path, length, position, 'base64')),
      // The picker gives each copy a folder of its own.
      close: () => discard(path.slice(0, path.lastIndexOf('/'))),
    };
  },

  async send(name, write) {
    const path = `${exportsFolder()}/${name}`;
    try {
      let size = 0;
      await mkdir(exportsFolder());
      await writeFile(path, '', 'base64');
      await write(text => {
        size += text.length;
        return appendFile(path, btoa(text), 'base64');
      });
      // iOS resolves without writing when it cannot open the file.
      if ((await sizeOf(path)) !== size) throw new Error(`${name} could not be written`);
    } catch (error) {
      await discard(path);
      throw error;
    }
    // The app that takes the file may read it later, so it stays until the next launch.
    await Share.open({
      url: `file://${path}`,
      type: 'application/json',
      failOnCancel: false,
    }).catch(() => {
      throw new Refusal('The file could not be shared. Export again and choose another app');
    });
  },

  sweep: () => discard(exportsFolder()),
};
