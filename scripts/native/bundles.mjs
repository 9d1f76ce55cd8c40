import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { inProject, read, runTool } from './project.mjs';

/** Where `npm run build:phone` puts the release bundles. */
export const BUNDLES = inProject('build/phone');

export function buildRelease(platform, folder, config) {
  const bundle = join(folder, `${platform}.js`);
  const options = {
    platform,
    config: inProject(config),
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundle,
    'sourcemap-output': `${bundle}.map`,
    'assets-dest': folder,
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  runTool('react-native/cli.js', 'bundle', ...flags);
  return bundle;
}

export function checkReleaseAddress(scratch) {
  if (!read('src/config/backend.ts').includes("RELEASE_ADDRESS = ''")) {
    buildRelease('android', scratch, 'metro.config.js');
    return 'set, and a release builds';
  }
  assert.throws(() => buildRelease('android', scratch, 'metro.config.js'), /Set RELEASE_ADDRESS/);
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
  execFileSync(
    inProject('node_modules/hermes-compiler/hermesc', hermesc),
    ['-emit-binary', '-O', '-w', '-out', bytecode, bundle],
    { stdio: 'pipe' },
  );
  return `${(statSync(bytecode).size / 1e6).toFixed(1)} MB of Hermes bytecode`;
}
