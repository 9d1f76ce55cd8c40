/**
 * react-native-image-picker and react-native-permissions, with each platform's own habits. Their
 * files land in `phone`. Tests set the scene through `camera`.
 */
import type { Asset, ImageLibraryOptions, ImagePickerResponse } from 'react-native-image-picker';
import { phone } from './phoneFiles';

export interface Shot {
  name: string;
  /** Its file, in place of a text. */
  bytes?: Buffer;
  width?: number;
  height?: number;
  /** It cannot be decoded, or the picker cannot write its copy. */
  flaw?: 'damaged' | 'unwritten';
}

const fresh = () => ({
  present: true,
  access: 'notAsked' as 'notAsked' | 'granted' | 'refused' | 'restricted',
  /** What the seller answers when the system asks. */
  allows: true,
  /** What the seller shoots or selects. Nothing is a cancel. */
  shots: [] as Shot[],
  /** Runs while the picker is up. The answer waits for it. */
  whileOpen: async (): Promise<unknown> => undefined,
  opened: 0,
  /** What it was last opened with. */
  options: undefined as ImageLibraryOptions | undefined,
  /** Times that iOS opened a camera that it may not use. */
  blackScreens: 0,
});

export const camera = {
  ...fresh(),
  reset() {
    Object.assign(camera, fresh());
  },
};

const onIos = () => phone.platform === 'ios';

export const PERMISSIONS = {
  IOS: { CAMERA: 'ios.permission.CAMERA' },
  ANDROID: { CAMERA: 'android.permission.CAMERA' },
};

/** Android's check cannot tell a refusal from a question that was never asked. */
export async function check(permission: string) {
  if (!permission.startsWith(phone.platform)) return 'unavailable';
  if (camera.access === 'granted') return 'granted';
  if (!onIos() || camera.access === 'notAsked') return 'denied';
  return camera.access === 'restricted' ? 'unavailable' : 'blocked';
}

export async function request(permission: string) {
  const first = camera.access === 'notAsked';
  if (first) camera.access = camera.allows ? 'granted' : 'refused';
  const status = await check(permission);
  return status === 'denied' && !first ? 'blocked' : status;
}

let temporaryFiles = 0;

function temporaryFile(content: string | Buffer | null) {
  temporaryFiles += 1;
  const uuid = `5a1e0c2f-7b3d-4e68-9f14-${String(temporaryFiles).padStart(12, '0')}`;
  const path = onIos()
    ? `${phone.temporary}/${uuid.toUpperCase()}.jpg`
    : `${phone.caches}/rn_image_picker_lib_temp_${uuid}.jpg`;
  if (content !== null) phone.put(path, content);
  return path;
}

/** The file's text is the shot's name and the size that it ended up with. */
function assetOf(shot: Shot, options: ImageLibraryOptions, fromLibrary: boolean): Asset {
  const { name, bytes, width = 4000, height = 3000, flaw } = shot;
  const { maxWidth, maxHeight } = options;
  const scale = maxWidth && maxHeight ? Math.min(1, maxWidth / width, maxHeight / height) : 1;
  const side = (pixels: number) =>
    flaw === 'damaged' ? (onIos() ? 0 : -1) : Math.floor(pixels * scale);
  const path = temporaryFile(
    flaw === 'unwritten' ? null : (bytes ?? `${name} ${side(width)}x${side(height)}`),
  );
  if (fromLibrary && !onIos()) temporaryFile(`${name} at full size`);
  const fileName = fromLibrary && !onIos() ? name : path.split('/').pop();
  return { uri: encodeURI(`file://${path}`), fileName, width: side(width), height: side(height) };
}

async function answer(options: ImageLibraryOptions, fromLibrary: boolean) {
  camera.options = options;
  const call = (camera.opened += 1);
  // iOS holds the seller to the limit. Older Android pickers do not.
  const limit = !fromLibrary ? 1 : onIos() ? (options.selectionLimit ?? 1) || Infinity : Infinity;
  const assets = camera.shots.slice(0, limit).map(shot => assetOf(shot, options, fromLibrary));
  await camera.whileOpen();
  // A later call takes over the callback, and a dead process gets no answer.
  if (call !== camera.opened || phone.killed) return new Promise<never>(() => {});
  return assets.length > 0 ? { assets } : { didCancel: true };
}

export async function launchCamera(options: ImageLibraryOptions): Promise<ImagePickerResponse> {
  if (!camera.present) return { errorCode: 'camera_unavailable' };
  if (camera.access === 'granted') return answer(options, false);
  if (!onIos()) return { errorCode: 'others' };
  camera.blackScreens += 1;
  return { didCancel: true };
}

export const launchImageLibrary = (options: ImageLibraryOptions): Promise<ImagePickerResponse> =>
  answer(options, true);
