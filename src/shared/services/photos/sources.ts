import { AppState, Linking, Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type OptionsCommon,
} from 'react-native-image-picker';
import { check, PERMISSIONS, request } from 'react-native-permissions';
import { JPEG_QUALITY, LONG_SIDE, type Choice, type PhotoSources } from './types';

/** The picker resizes only when it has both limits, and hands over HEIC unless told otherwise. */
const resizing: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: LONG_SIDE,
  maxHeight: LONG_SIDE,
  quality: JPEG_QUALITY,
  assetRepresentationMode: 'compatible',
};

/** iOS decodes a whole selection at once, at full size: about 50 MB for each 12-megapixel photo. */
const IOS_PICK_LIMIT = 10;

const cameraPermission = () =>
  Platform.OS === 'android' ? PERMISSIONS.ANDROID.CAMERA : PERMISSIONS.IOS.CAMERA;

/** A file that the picker could not decode comes back with no size, or a negative one. */
function choiceOf(assets: Asset[], room: number, labelOf: (asset: Asset, at: number) => string) {
  const picked = assets.slice(0, room).map((asset, at) => {
    const { uri = '', width = 0, height = 0 } = asset;
    return {
      label: labelOf(asset, at),
      source: decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1)),
      size: width > 0 && height > 0 ? { width, height } : undefined,
    };
  });
  return { picked, extra: assets.length - picked.length } satisfies Choice;
}

export const photoSources: PhotoSources = {
  // On iOS the picker never reports a denied camera. It shows a black one, so ask first.
  async camera({ room, mayLeave }) {
    await mayLeave;
    const access = await request(cameraPermission());
    if (access === 'unavailable') return { obstacle: 'restricted' };
    if (access !== 'granted') return { obstacle: 'denied' };
    const { errorCode, assets = [] } = await launchCamera({
      ...resizing,
      cameraType: 'back',
      presentationStyle: 'fullScreen',
    });
    if (errorCode === 'camera_unavailable') return { obstacle: 'noCamera' };
    return errorCode ? { obstacle: 'cameraFailed' } : choiceOf(assets, room, () => 'The new photo');
  },

  async library({ room, mayLeave }) {
    await mayLeave;
    const { errorCode, assets = [] } = await launchImageLibrary({
      ...resizing,
      selectionLimit: Platform.OS === 'ios' ? Math.min(room, IOS_PICK_LIMIT) : room,
    });
    if (errorCode) return { obstacle: 'libraryFailed' };
    // Only Android tells a photo's own name.
    return choiceOf(
      assets,
      room,
      ({ fileName }, at) =>
        (Platform.OS === 'android' && fileName) || `Photo ${at + 1} of ${assets.length}`,
    );
  },

  openSettings: () =>
    Linking.openSettings().then(
      () => null,
      () => 'Open the Settings app, find Card Shop Point, and allow Camera.',
    ),

  onCameraAllowed(listener) {
    const watch = AppState.addEventListener('change', async state => {
      if (state === 'active' && (await check(cameraPermission())) === 'granted') listener();
    });
    return () => watch.remove();
  },
};
