import { defineConfig } from '@playwright/test';
import { phoneOptions, shellOptions } from './e2e/support/browser';
import { serverEnv } from './e2e/support/server';

const port = process.env.E2E_PORT ?? '4546';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...phoneOptions,
    launchOptions: shellOptions,
    baseURL,
    screenshot: 'only-on-failure',
    // A test that is about what slides or springs turns motion on again.
    reducedMotion: 'reduce',
    // Installing it costs a launch's work over again. A test of being offline allows it.
    serviceWorkers: 'block',
  },
  webServer: {
    command: 'node bin/card-shop-point.mjs',
    env: { ...serverEnv, PORT: port },
    url: baseURL,
  },
});
