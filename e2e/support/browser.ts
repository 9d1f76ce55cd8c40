import { chromium } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const browsers = ['chromium', 'chromium-browser', 'google-chrome-stable', 'google-chrome'];

/** CHROMIUM_PATH, else the first of these on PATH, else Playwright's own. */
export function findChromium(programs = browsers) {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const folders = (process.env.PATH ?? '').split(delimiter).filter(Boolean);
  const onPath = programs.flatMap(program => folders.map(folder => join(folder, program)));
  return [...onPath, chromium.executablePath()].find(path => existsSync(path));
}

/** For `chromium.launch` and `chromium.launchPersistentContext`. */
export const launchOptions = {
  executablePath: findChromium(),
  args: ['--disable-background-networking', '--disable-component-update', '--no-pings'],
};

/** Chromium with no window to build takes 40% less work, but it has no camera. */
export const shellOptions = {
  // Under a debugger, V8 would parse the whole app again at each load, to learn where its lines are.
  args: [...launchOptions.args, '--js-flags=--no-enable-lazy-source-positions'],
  executablePath: findChromium(['chromium-headless-shell', ...browsers]),
};

/** For `browser.newContext` and `chromium.launchPersistentContext`. */
export const phoneOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'America/New_York',
};
