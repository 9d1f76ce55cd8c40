import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { builtFiles } from './ios.mjs';
import { captures, inProject, read } from './project.mjs';

/** Name 6 of a TrueType file's `name` table, from its Windows (UTF-16) records. */
function postScriptName(file) {
  const font = readFileSync(file);
  const table = font.readUInt32BE(font.indexOf('name', 12) + 8);
  const strings = table + font.readUInt16BE(table + 4);
  for (let record = table + 6; record < strings; record += 12) {
    if (font.readUInt16BE(record) !== 3 || font.readUInt16BE(record + 6) !== 6) continue;
    const start = strings + font.readUInt16BE(record + 10);
    const end = start + font.readUInt16BE(record + 8);
    return font.subarray(start, end).swap16().toString('utf16le');
  }
}

/** Both phones have every family that the browser build declares, under the same name. */
export function checkFonts() {
  const families = captures(read('web/page.css'), /@font-face {\s+font-family: ([\w-]+)/g).sort();

  const listed = captures(read('ios/CardShopPoint/Info.plist'), /<string>(.+\.ttf)</g);
  const onIos = builtFiles('PBXResourcesBuildPhase').filter(file =>
    listed.includes(basename(file)),
  );
  assert.deepEqual(onIos.map(postScriptName).sort(), families);

  const gradle = read('android/app/build.gradle');
  const copied = captures(gradle, /from\(rootProject\.file\("(.+)"/g);
  for (const file of copied) assert(existsSync(inProject('android', file)), `${file} is missing`);
  const [, from, to] = gradle.match(/rename\('(.+)', '(.+)'\)/);
  const onAndroid = copied
    .filter(file => file.endsWith('.ttf'))
    .map(file => basename(file, '.ttf').replace(new RegExp(from), to));
  assert.deepEqual(onAndroid.sort(), families);
  return families.join(', ');
}
