import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

/** Blanks the shell's own settings, so that no test reaches a store or depends on the machine. */
export const serverEnv = {
  HOST: '',
  API_ONLY: '',
  STAND_IN: '',
  CATALOG_FILE: '',
  APPLE_ISSUER_ID: '',
  APPLE_KEY_ID: '',
  APPLE_PRIVATE_KEY: '',
  GOOGLE_SERVICE_ACCOUNT: '',
};

/**
 * Starts a checkout's built server on a free port. If it fails to start, the error holds what it printed.
 * With `{ STAND_IN: '1' }`, `setStandIn` decides how the catalog answers from then on.
 */
export async function startServer(
  env: Record<string, string> = {},
  root = join(__dirname, '../..'),
) {
  const child = spawn(process.execPath, [join(root, 'bin/card-shop-point.mjs')], {
    env: { ...process.env, ...serverEnv, PORT: '0', ...env },
  });
  const exited = once(child, 'exit');
  const errors = text(child.stderr);

  for await (const line of createInterface(child.stdout)) {
    const url = /http:\/\/\S+/.exec(line)?.[0];
    if (!url) continue;
    return {
      url,
      async setStandIn(behaviour: { delayMs?: number; fail?: boolean }) {
        const response = await fetch(`${url}/stand-in`, {
          method: 'PUT',
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify(behaviour),
        });
        if (!response.ok) throw new Error(`The stand-in refused: ${await response.text()}`);
      },
      async stop() {
        child.kill('SIGKILL');
        await exited;
      },
    };
  }
  const [code] = await exited;
  throw new Error(`The server exited with code ${code}: ${await errors}`);
}
