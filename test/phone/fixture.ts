import { test as base } from '@playwright/test';
import mapKeys from 'lodash-es/mapKeys';
import memoize from 'lodash-es/memoize';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { StoredRecord } from '../../src/shared/ledger/model/records';
import { ledgerFiles } from '../ledgerFiles';
import { App } from './app';
import { install, type Scene } from './install';
import type { Platform } from './native/device';
import { nodeEngines } from './nodeEngine';

export { expect } from '@playwright/test';

/** The release bundle that `npm run build:phone` has made, or the one in `PHONE_BUNDLES`. */
export function bundleOf(platform: Platform) {
  const folder = process.env.PHONE_BUNDLES ?? join(__dirname, '../../build/phone');
  const path = join(folder, `${platform}.js`);
  if (!existsSync(path)) throw new Error(`There is no ${path}. Run npm run build:phone.`);
  return path;
}

const enginesOf = memoize((platform: Platform) => nodeEngines(bundleOf(platform), platform));
const yoga = import('yoga-layout/load').then(({ loadYoga }) => loadYoga());

export interface Fixtures {
  platform: Platform;
  /** Installs the app on a fresh phone, and opens it. There is one phone at a time. */
  launch: (scene?: Scene & { entries?: StoredRecord[] }) => Promise<App>;
}

export const test = base.extend<Fixtures>({
  platform: ['ios', { option: true }],
  async launch({ platform }, provide) {
    let app: App | undefined;
    await provide(async ({ entries, ...scene } = {}) => {
      app?.kill();
      const ledger = mapKeys(entries && ledgerFiles(entries), (_, name) => `ledger/${name}`);
      const device = install(platform, { ...scene, files: { ...ledger, ...scene.files } });
      app = new App(device, enginesOf(platform), await yoga);
      app.checksDoubleTaps = true;
      await app.launch();
      return app;
    });
    app?.kill();
  },
});
