import { defineConfig } from '@playwright/test';
import type { Fixtures } from './fixture';

// Playwright only runs these tests. No browser is started.
export default defineConfig<Fixtures>({
  testMatch: '*.flow.ts',
  outputDir: '../../build/phone-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  reporter: 'list',
  projects: [
    { name: 'ios', testDir: 'flows', use: { platform: 'ios' } },
    { name: 'android', testDir: 'flows', use: { platform: 'android' } },
    // These are about the books, and what they run is the same on both platforms.
    { name: 'shop', testDir: 'shop', use: { platform: 'ios' } },
  ],
});
