import assert from 'node:assert/strict';
import { captures, filesIn, read } from './project.mjs';

const MAIN = 'android/app/src/main';

/** Every other mode closes what is open above the app, or opens it in another task. */
export function checkLaunchMode() {
  const modes = captures(read(MAIN, 'AndroidManifest.xml'), /android:launchMode="(\w+)"/g);
  assert.deepEqual(modes, ['singleTop']);
  return 'the launcher leaves a purchase or the camera open';
}

/** Every resource and class that the app's XML names is there. */
export function checkAndroidResources() {
  const files = filesIn(MAIN);
  const xml = files
    .filter(file => file.endsWith('.xml'))
    .map(file => read(file))
    .join('');

  const defined = [
    ...files.join('\n').matchAll(/\/res\/([a-z]+)[^/]*\/(\w+)\./g),
    ...xml.matchAll(/<(string|color|bool|style) name="(\w+)"/g),
  ].map(([, type, name]) => `${type}/${name}`);
  // Names that start with abc_ are AppCompat's.
  const used = new Set(captures(xml, /[">]@([a-z]+\/(?!abc_)\w+)/g));
  for (const resource of used) assert(defined.includes(resource), `@${resource} is missing`);

  for (const name of captures(xml, /android:name="\.(\w+)"/g)) {
    assert(
      files.some(file => file.endsWith(`/${name}.kt`)),
      `${name}.kt is missing`,
    );
  }
  return `${used.size} references resolve`;
}
