import { build } from 'esbuild';
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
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

/**
 * Compiles a file that calls `onHermes`. It gives a function that runs that flow against a bundle,
 * and returns the flow's result. `-O` compiles as a release does, and `-lazy` starts much sooner.
 */
export async function compileFlow(flow: string, mode: '-lazy' | '-O' = '-lazy') {
  const script = await scriptOf(flow);
  return (bundle: string, platform: Platform): unknown => {
    const folder = mkdtempSync(join(tmpdir(), 'card-shop-hermes-'));
    const file = join(folder, 'script.js');
    const app = `var platform = '${platform}'; function runBundle() {${readFileSync(bundle, 'utf8')}\n}`;
    try {
      writeFileSync(file, `${app}\n${script}`);
      const output = execFileSync(HERMES, [mode, '-w', '-Xmicrotask-queue', file]);
      const { result, error }: { result?: unknown; error?: string } = JSON.parse(String(output));
      if (error) throw new Error(error);
      return result;
    } finally {
      rmSync(folder, { recursive: true });
    }
  };
}
