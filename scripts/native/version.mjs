import assert from 'node:assert/strict';
import { captures, read } from './project.mjs';

/** Both stores and the package are told the same version. */
export function checkVersion() {
  const { version } = JSON.parse(read('package.json'));
  const stated = [
    ...captures(read('android/app/build.gradle'), /versionName "(.+)"/g),
    ...captures(read('ios/CardShopPoint.xcodeproj/project.pbxproj'), /MARKETING_VERSION = (.+);/g),
  ];
  assert.deepEqual(stated, [version, version, version]);
  return version;
}
