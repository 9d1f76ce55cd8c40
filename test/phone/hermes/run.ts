import { build } from 'esbuild';
import { execFileSync, spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { Platform } from '../native/device';

const programs: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};
const root = join(__dirname, '../../..');
const HERMES = join(root, 'node_modules/hermes-engine-cli', programs[process.platform] ?? 'none');

/** It is built for x64 only. */
export const hermesRuns = () => spawnSync(HERMES, ['--version']).status === 0;

/** A flow with the stand-in, as one script in the syntax that this Hermes reads. */
async function scriptOf(flow: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [flow],
    bundle: true,
    write: false,
    define: { 'import.meta.url': '""' },
  });
  const babel: { transformSync(code: string, options: object): { code: string } } =
    createRequire(__filename)('@babel/core');
  const preset = { enableBabelRuntime: false, unstable_transformProfile: 'default' };
  return babel.transformSync(outputFiles.map(file => file.text).join(''), {
    cwd: root,
    filename: 'flow.js',
    configFile: false,
    compact: false,
    presets: [['module:@react-native/babel-preset', preset]],
  }).code;
}

/** Gives a flow's result, from a script or from bytecode. */
export function runOn(file: string): unknown {
  // A script starts much sooner when it is compiled as it goes.
  const how = file.endsWith('.hbc') ? [] : ['-lazy'];
  const output = execFileSync(HERMES, [...how, '-w', '-Xmicrotask-queue', file]);
  const { result, error }: { result?: unknown; error?: string } = JSON.parse(String(output));
  if (error) throw new Error(error);
  return result;
}

/** Compiles a script as a release does, which takes long, and gives the file of its bytecode. */
export function optimised(file: string): string {
  execFileSync(HERMES, ['-O', '-w', '-emit-binary', '-out', `${file}.hbc`, file]);
  return `${file}.hbc`;
}

/** Prepares a file that calls `onHermes`. The function that it gives joins that to a bundle, in a new script. */
export async function prepareFlow(flow: string) {
  const script = await scriptOf(flow);
  return (bundle: string, platform: Platform, file: string): string => {
    const app = `var platform = '${platform}'; function runBundle() {${readFileSync(bundle, 'utf8')}\n}`;
    writeFileSync(file, `${app}\n${script}`);
    return file;
  };
}
