// Fails where two folders of src/ import each other, directly or by way of others. Types do not count.
import { readdirSync, readFileSync } from 'node:fs';
import { posix } from 'node:path';
import { root } from './run.mjs';

const VALUE_IMPORT = /^(?:import|export) (?!type )[^;]*? from '(\.[^']+)'/gm;

/** A folder with its subfolders. The routes are apart, as screens and navigators both use them. */
function unitOf(path) {
  if (path.startsWith('navigation/routes')) return 'navigation/routes';
  const depth = path.startsWith('design-system/') ? 1 : 3;
  return posix.dirname(path).split('/').slice(0, depth).join('/');
}

/** By folder: each folder that it imports, with one file that does. */
const imports = new Map();
for (const name of readdirSync(`${root}/src`, { recursive: true })) {
  const path = name.replaceAll('\\', '/');
  if (!/(?<!\.test)\.tsx?$/.test(path)) continue;
  const unit = unitOf(path);
  if (!imports.has(unit)) imports.set(unit, new Map());
  for (const [, target] of readFileSync(`${root}/src/${path}`, 'utf8').matchAll(VALUE_IMPORT)) {
    const other = unitOf(posix.join(posix.dirname(path), target));
    if (other !== unit) imports.get(unit).set(other, path);
  }
}

const visited = new Set();
function visit(unit, way) {
  const start = way.findIndex(step => step.unit === unit);
  if (start >= 0) {
    const files = way.slice(start).map(step => step.file);
    console.error(`Import circle: ${files.join(' → ')} → ${unit}`);
    process.exitCode = 1;
  }
  if (visited.has(unit)) return;
  visited.add(unit);
  for (const [other, file] of imports.get(unit) ?? []) visit(other, [...way, { unit, file }]);
}
for (const unit of imports.keys()) visit(unit, []);
