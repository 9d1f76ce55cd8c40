import Fastify, { type FastifyInstance } from 'fastify';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { serve } from '../serve';

const cleanUps: (() => Promise<unknown>)[] = [];

/** Give this to `afterEach`. */
export const cleanUp = () => Promise.all(cleanUps.splice(0).map(undo => undo()));

/** The real backend on a free loopback port, in stand-in mode unless `env` says otherwise. */
export async function startBackend(env: NodeJS.ProcessEnv = {}) {
  const built = { catalogFile: '', pagesRoot: await folderOf({ 'privacy.html': 'Privacy' }) };
  const { app, url } = await serve({ PORT: '0', STAND_IN: '1', ...env }, built);
  cleanUps.push(() => app.close());
  return url;
}

/** A loopback server that plays a store. */
export function startMock(addRoutes: (app: FastifyInstance) => void) {
  const app = Fastify({ forceCloseConnections: true, routerOptions: { maxParamLength: 1000 } });
  addRoutes(app);
  cleanUps.push(() => app.close());
  return app.listen({ host: '127.0.0.1', port: 0 });
}

export const sendJson = (method: string, url: string, body: unknown) =>
  fetch(url, {
    method,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });

export async function subscriptionStatus(backend: string, store: string, reference: string) {
  const response = await sendJson('POST', `${backend}/subscription`, { store, reference });
  return (await response.json()).status;
}

/** A temporary folder of files: text and bytes as they are, anything else as JSON. */
export async function folderOf(files: Record<string, unknown>) {
  const folder = await mkdtemp(join(tmpdir(), 'catalog-'));
  cleanUps.push(() => rm(folder, { recursive: true }));
  for (const [name, content] of Object.entries(files)) {
    const raw = typeof content === 'string' || Buffer.isBuffer(content);
    await writeFile(join(folder, name), raw ? content : JSON.stringify(content));
  }
  return folder;
}
