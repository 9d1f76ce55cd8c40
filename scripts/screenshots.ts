import { chromium } from '@playwright/test';
import { settle } from '../e2e/support/audit';
import { launchOptions, phoneOptions } from '../e2e/support/browser';
import { startServer } from '../e2e/support/server';
import { tour } from '../e2e/support/tour';

/** The README's pictures, taken from the built app with made-up records. */
const sets = [
  { name: 'light', colorScheme: 'light', screens: ['sell', 'sale', 'history'] },
  { name: 'dark', colorScheme: 'dark', screens: ['calendar', 'analytics'] },
] as const;

async function main() {
  const server = await startServer();
  const browser = await chromium.launch(launchOptions);
  try {
    for (const { name, colorScheme, screens } of sets) {
      const page = await browser.newPage({ ...phoneOptions, colorScheme, baseURL: server.url });
      await page.clock.install({ time: new Date().setUTCHours(22, 30) });
      await tour(page, async screen => {
        if (!screens.some(wanted => wanted === screen)) return;
        await page.getByRole('status').waitFor({ state: 'hidden' });
        await settle(page);
        await page.screenshot({ path: `docs/screenshots/${screen}-${name}.png` });
      });
    }
  } finally {
    await browser.close();
    await server.stop();
  }
}

main();
