/**
 * The deployed backend, such as 'https://api.your-shop.example'. Set it before a release:
 * see docs/release.md.
 */
const RELEASE_ADDRESS = '';

/** Where `npm start` listens. An Android device reaches it through `adb reverse`. */
const DEVELOPMENT_ADDRESS = 'http://127.0.0.1:4545';

/** The address of `path` (such as '/catalog') on the backend. Throws when a release has none. */
export function backendUrl(path: string): string {
  if (__DEV__) return DEVELOPMENT_ADDRESS + path;
  if (!RELEASE_ADDRESS.startsWith('https://')) {
    throw new Error('This build has no HTTPS backend address. Set it in src/config/backend.ts.');
  }
  return RELEASE_ADDRESS.replace(/\/+$/, '') + path;
}
