import { defineConfig } from '@playwright/test';
import type { Fixtures } from './fixture';

// Playwright only runs these tests. No browser is started. `npm run test:phone` turns V8's optimiser
// off, as each launch is a new context that ends before optimised code has paid for itself.
export default defineConfig<Fixtures>({
  testMatch: '*.flow.ts',
  outputDir: '../../build/phone-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 300_000,
  reporter: 'list',
  projects: [
    { name: 'ios', use: { platform: 'ios' } },
    // Those in shop/ are about the books, and what they run is the same on both platforms.
    { name: 'android', testDir: 'flows', use: { platform: 'android' } },
  ],
});
