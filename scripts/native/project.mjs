import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join, posix, resolve } from 'node:path';
import { root } from '../run.mjs';

const buildOutput = /^(build|Pods|DerivedData|xcuserdata|\..+)$/;

export const inProject = (...parts) => resolve(root, ...parts);

export const read = (...parts) => readFileSync(inProject(...parts), 'utf8');

/** The files under a folder, without what a native build leaves there. */
export function filesIn(folder) {
  return readdirSync(inProject(folder), { withFileTypes: true })
    .filter(entry => !buildOutput.test(entry.name))
    .flatMap(entry => {
      const path = posix.join(folder, entry.name);
      return entry.isDirectory() ? filesIn(path) : [path];
    });
}

export const nativeFiles = pattern =>
  ['android', 'ios', 'modules'].flatMap(filesIn).filter(file => pattern.test(file));

/** The first group of every match. */
export const captures = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]);

/** Runs a script from node_modules and returns its output. */
export function runTool(script, ...args) {
  return execFileSync(process.execPath, [join('node_modules', script), ...args], {
    cwd: root,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
