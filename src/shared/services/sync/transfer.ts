import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  read,
  readdir,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { AppState, Platform } from 'react-native';
import Share from 'react-native-share';
import { utf8Of } from '../../utils/bytes';
import { Refusal } from '../../utils/refusal';
import { typeOfFile } from './fileTypes';
import { refuseOver } from './sizeLimit';
import type { Sent, Transfer, Write } from './transfer.types';

const COPY_NAME = 'import.json';

// Android shares only from the cache.
const exportsFolder = () => `${CachesDirectoryPath}/exports`;
const discard = (path: string) => unlink(path).catch(() => undefined);
const sizeOf = async (path: string) => Number((await stat(path)).size);
const wasCancelled = (error: unknown) =>
  isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;

/** Any type of file, because a mail or chat app may have renamed it. */
async function choose() {
  try {
    return (await pick())[0];
  } catch (error) {
    if (wasCancelled(error)) return null;
    throw error;
  }
}

// Bytes go through as base64, because the file library's own UTF-8 conversion is slow JavaScript.
async function writeWhole(path: string, write: Write) {
  let size = 0;
  const appendBytes = (bytes: string) => {
    size += bytes.length;
    return appendFile(path, btoa(bytes), 'base64');
  };
  try {
    await mkdir(exportsFolder());
    await writeFile(path, '', 'base64');
    await write(text => appendBytes(utf8Of(text)), appendBytes);
    // iOS resolves without writing when it cannot open the file.
    if ((await sizeOf(path)) !== size) throw new Error(`${path} could not be written`);
  } catch (error) {
    await discard(path);
    throw error;
  }
}

/** An app that is out of sight, as behind the lock screen, may not open a sheet. */
function whenInSight(): Promise<void> {
  return new Promise(resolve => {
    if (AppState.currentState !== 'background') return resolve();
    const watch = AppState.addEventListener('change', state => {
      if (state !== 'active') return;
      watch.remove();
      resolve();
    });
  });
}

async function share(path: string, name: string): Promise<Sent> {
  const options = { url: `file://${encodeURI(path)}`, type: typeOfFile(name), failOnCancel: false };
  const { success } = await Share.open(options).catch(() => {
    throw new Refusal('The file could not be shared. Try again, and choose another app');
  });
  // Android passes on the result code of the app that took the file, and most leave it at cancelled.
  return success || (Platform.OS === 'android' ? null : false);
}

async function save(path: string, name: string): Promise<boolean> {
  try {
    const [{ error }] = await saveDocuments({
      sourceUris: [`file://${encodeURI(path)}`],
      fileName: name,
      mimeType: typeOfFile(name),
    });
    if (error) throw new Error(error);
  } catch (error) {
    if (wasCancelled(error)) return false;
    throw new Refusal(
      'The file could not be saved there. Free some space or choose another place, and try again',
    );
  }
  return true;
}

/**
 * The last file made, while no other app can have it. A backup is too large to leave lying about.
 * An app that takes a file may read it much later, so that one stays until the next launch.
 */
let unsent: string | undefined;

export const transfer: Transfer = {
  hasShareSheet: true,

  async pick() {
    const chosen = await choose();
    if (!chosen) return null;
    refuseOver('file', chosen.size ?? 0, 'This file is');
    const [copy] = await keepLocalCopy({
      files: [{ uri: chosen.uri, fileName: COPY_NAME }],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      // Android will not copy an empty file.
      if (chosen.size === 0) return { size: 0, read: async () => '', close: async () => {} };
      await discardCopies();
      throw new Refusal(
        'The file could not be opened. Save it to this device, free some space, and try again',
      );
    }
    const path = decodeURIComponent(copy.localUri);
    return {
      size: await sizeOf(path),
      read: async (position, length) => atob(await read(path, length, position, 'base64')),
      close: () => discard(path.slice(0, path.lastIndexOf('/'))),
    };
  },

  async make(name, write) {
    const path = `${exportsFolder()}/${name}`;
    if (unsent) await discard(unsent);
    await writeWhole(path, write);
    unsent = path;
    return async to => {
      await whenInSight();
      const sent = await (to === 'share' ? share : save)(path, name);
      if (sent === false || unsent !== path) return sent;
      unsent = undefined;
      // iOS has moved the file, and Android has copied it.
      if (to === 'device') await discard(path);
      return sent;
    };
  },

  async sweep() {
    await discard(exportsFolder());
    await discardCopies();
  },
};

/** The picker gives each copy a folder of its own, which a kill or a full disk leaves behind. */
async function discardCopies() {
  for (const name of await readdir(CachesDirectoryPath).catch(() => [])) {
    const folder = `${CachesDirectoryPath}/${name}`;
    if (await exists(`${folder}/${COPY_NAME}`).catch(() => false)) await discard(folder);
  }
}
