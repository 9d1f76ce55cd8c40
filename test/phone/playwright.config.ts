import { defineConfig } from '@playwright/test';
import type { Fixtures } from './fixture';

// Playwright only runs these tests. No browser is started.
export default defineConfig<Fixtures>({
  testDir: 'flows',
  testMatch: '*.flow.ts',
  outputDir: '../../build/phone-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  reporter: 'list',
  projects: [
    { name: 'ios', use: { platform: 'ios' } },
    { name: 'android', use: { platform: 'android' } },
  ],
});
