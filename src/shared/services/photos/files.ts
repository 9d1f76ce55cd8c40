import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  stat,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { isPhotoFile } from '../../ledger/photos/photos';
import { openFolder } from '../storage/folder';
import { PhotoError, type PhotoFiles } from './types';

const FOLDER = 'photos';
/** A picture from a backup has this name until all of it is written. */
const ARRIVING = 'arriving.part';

/** How the picker names its files on Android, and on iOS. */
const PICKER_FILE = /^rn_image_picker_lib_temp_|^[0-9A-F-]{36}\.(jpg|png|gif)$/;

// The folders are looked up each time, as iOS may move them in an update.
const photoFolder = () => `${DocumentDirectoryPath}/${FOLDER}`;
const pickerFolder = () =>
  Platform.OS === 'android' ? CachesDirectoryPath : TemporaryDirectoryPath;

function pathOf(fileName: string): string {
  if (!isPhotoFile(fileName)) throw new Error(`${fileName} is not a photo's name`);
  return `${photoFolder()}/${fileName}`;
}

/** An address for an `Image`, which decodes the one file at the size at which it is drawn. */
export const pictureUri = (fileName: string) =>
  isPhotoFile(fileName) ? encodeURI(`file://${pathOf(fileName)}`) : null;

export const photoFiles: PhotoFiles = {
  async takeIn({ source, size }, fileName) {
    const [from, to] = [`${pickerFolder()}/${source}`, pathOf(fileName)];
    if (!size) throw new PhotoError('notImage');
    if (!(await exists(from))) {
      if (await exists(to)) return size;
      throw new PhotoError('lost');
    }
    try {
      await mkdir(photoFolder());
      // Android copies when it cannot rename, so a kill can leave part of a file here.
      await openFolder(FOLDER).remove(fileName);
      await moveFile(from, to);
    } catch {
      throw new PhotoError('noSpace');
    }
    return size;
  },
  has: async fileName => isPhotoFile(fileName) && exists(pathOf(fileName)),
  sizeOf: async fileName => Number((await stat(pathOf(fileName))).size),
  read: async fileName => atob(await readFile(pathOf(fileName), 'base64')),
  async restore(fileName, bytes) {
    const arriving = `${photoFolder()}/${ARRIVING}`;
    try {
      await mkdir(photoFolder());
      await writeFile(arriving, btoa(bytes), 'base64');
      await moveFile(arriving, pathOf(fileName));
    } catch (error) {
      await unlink(arriving).catch(() => undefined);
      throw error;
    }
  },
  list: async () => (await openFolder(FOLDER).list()).filter(isPhotoFile),
  async remove(fileName) {
    if (isPhotoFile(fileName)) await openFolder(FOLDER).remove(fileName);
  },
  listSources: async () => (await readdir(pickerFolder())).filter(name => PICKER_FILE.test(name)),
  removeSource: source => unlink(`${pickerFolder()}/${source}`),
};
