/**
 * The deployed backend, such as 'https://api.your-shop.example'. A release build fails until it
 * is set: see docs/release.md.
 */
const RELEASE_ADDRESS = '';

/** Where `npm start` listens. An Android device reaches it through `adb reverse`. */
const DEVELOPMENT_ADDRESS = 'http://127.0.0.1:4545';

/** @public metro.config.js calls this before it bundles a release. */
export function releaseAddress(address: string = RELEASE_ADDRESS): string {
  if (!/^https:\/\/[^\s/?#]+(\/[^\s?#]*)?$/.test(address)) {
    throw new Error(
      `A release needs its backend's https:// address, not "${address}". ` +
        'Set RELEASE_ADDRESS in src/config/backend.ts.',
    );
  }
  return address.replace(/\/+$/, '');
}

/** The address of `path` (such as '/catalog') on the backend. */
export function backendUrl(path: string): string {
  return (__DEV__ ? DEVELOPMENT_ADDRESS : releaseAddress()) + path;
}
