import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { inProject, read, runTool } from './project.mjs';

/** Where `npm run build:phone` puts the release bundles. */
export const BUNDLES = inProject('build/phone');

/** Bundles as Gradle does, with the app's own Metro settings. */
function buildRelease(folder) {
  const flags = ['--platform', 'android', '--dev', 'false', '--entry-file', 'index.js'];
  runTool('react-native/cli.js', 'bundle', ...flags, '--bundle-output', join(folder, 'release.js'));
}

export function checkReleaseAddress(scratch) {
  if (!read('src/config/backend.ts').includes("RELEASE_ADDRESS = ''")) {
    buildRelease(scratch);
    return 'set, and a release builds';
  }
  assert.throws(() => buildRelease(scratch), /Set RELEASE_ADDRESS/);
  return 'not set, so a release refuses to build';
}

/** Compiles a release bundle, and makes sure of which billing it holds. */
export function checkBundle(platform, scratch) {
  const bundle = join(BUNDLES, `${platform}.js`);
  assert(existsSync(bundle), 'it has not been built. Run npm run build:phone');
  const compiled = compile(bundle, join(scratch, `${platform}.hbc`));

  const { sources } = JSON.parse(read(`${bundle}.map`));
  const browserOnly = sources.find(
    file => file.startsWith(inProject('src')) && /\.web\./.test(file),
  );
  assert(!browserOnly, `it holds ${browserOnly}`);
  assert(
    sources.includes(inProject('modules/billing/src/NativeBilling.ts')),
    'nothing in the app imports the billing service',
  );
  return `real billing, no demo store, ${compiled}`;
}

function compile(bundle, bytecode) {
  if (process.platform === 'linux' && process.arch !== 'x64') {
    return `NOT compiled, as there is no hermesc for Linux on ${process.arch}`;
  }
  const hermesc = {
    linux: 'linux64-bin/hermesc',
    darwin: 'osx-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform];
  // Hermes refuses the same code without its optimiser, which takes ten times as long.
  execFileSync(
    inProject('node_modules/hermes-compiler/hermesc', hermesc),
    ['-emit-binary', '-O0', '-w', '-out', bytecode, bundle],
    { stdio: 'pipe' },
  );
  return 'compiles for Hermes';
}
