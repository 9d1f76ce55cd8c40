import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

/** Runs a shell command in the project's root, and says whether it succeeded. */
export function attempt(command) {
  console.log(`\n> ${command}`);
  return spawnSync(command, { cwd: root, shell: true, stdio: 'inherit' }).status === 0;
}

/** Runs a shell command in the project's root, and ends this process if it fails. */
export function run(command) {
  if (attempt(command)) return;
  console.error(`\nFailed: ${command}`);
  process.exit(1);
}
