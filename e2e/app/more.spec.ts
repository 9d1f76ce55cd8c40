import { expect, test, type Page } from '@playwright/test';
import { palettes } from '../../src/design-system/tokens/colors';
import { button, choice, field, openApp, openTab, ring, screen } from '../support/app';
import { restart, watchDisk } from '../support/disk';

const rgbOf = (hex: string) =>
  `rgb(${[1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16)).join(', ')})`;
const pageColor = (scheme: 'light' | 'dark') => rgbOf(palettes[scheme].page);

const storedSettings = (page: Page) =>
  page.evaluate(
    () =>
      new Promise(resolve => {
        const opening = indexedDB.open('card-shop-point');
        opening.onsuccess = () => {
          const row = opening.result.transaction('entries').objectStore('entries').get('settings');
          row.onsuccess = () => resolve(JSON.parse(row.result));
        };
      }),
  );

/** Relaunches, and gives every colour that the page or a screen had on the way to Sell. */
async function colorsDuringRelaunch(page: Page) {
  await page.addInitScript(() => {
    const seen = new Set<string>();
    Object.assign(window, { seen });
    const look = () =>
      document
        .querySelectorAll('#root, main')
        .forEach(part => seen.add(getComputedStyle(part).backgroundColor));
    const everyFrame = () => {
      // Nothing is painted before the stylesheet is in.
      if (document.querySelector<HTMLLinkElement>('link[rel=stylesheet]')?.sheet) look();
      requestAnimationFrame(everyFrame);
    };
    everyFrame();
    new MutationObserver(() => document.querySelector('main') && look()).observe(document, {
      subtree: true,
      childList: true,
      attributes: true,
    });
  });
  await restart(page);
  await expect(button(page, 'Complete Sale')).toBeVisible();
  return page.evaluate(() => [...Reflect.get(window, 'seen')]);
}

for (const [label, fixed, system] of [
  ['Dark', 'dark', 'light'],
  ['Light', 'light', 'dark'],
] as const) {
  test(`${label} on a ${system} system holds from the first frame (check 12)`, async ({ page }) => {
    await page.emulateMedia({ colorScheme: system });
    await openApp(page);
    await openTab(page, 'More');
    await expect(screen(page)).toHaveCSS('background-color', pageColor(system));
    await choice(page, label).click();
    await expect(screen(page)).toHaveCSS('background-color', pageColor(fixed));
    await expect.poll(() => storedSettings(page)).toMatchObject({ appearance: fixed });

    expect(await colorsDuringRelaunch(page)).toEqual([pageColor(fixed)]);
    await openTab(page, 'More');
    await expect(choice(page, label)).toBeChecked();

    await choice(page, 'System').click();
    await expect(screen(page)).toHaveCSS('background-color', pageColor(system));
    await page.emulateMedia({ colorScheme: fixed });
    await expect(screen(page)).toHaveCSS('background-color', pageColor(fixed));
  });
}

test.describe('a phone in British English', () => {
  test.use({ locale: 'en-GB' });

  test('starts in pounds, and can take euros until its first record', async ({ page }) => {
    await watchDisk(page);
    await page.goto('/');
    await expect(page.getByTestId('today-revenue')).toHaveText('£0.00');
    await openTab(page, 'More');
    await button(page, 'Currency, British Pound (GBP)').click();
    await field(page, 'Search currencies').fill(' euro');
    await button(page, 'Euro (EUR)').dblclick();
    await expect(button(page, 'Currency, Euro (EUR)')).toBeVisible();

    await restart(page);
    await ring(page, 'Complete Sale', { amount: '4.50' });
    await expect(page.getByTestId('today-revenue')).toHaveText('€4.50');
    await openTab(page, 'More');
    await expect(button(page, /^Photo wall/)).toBeVisible();
    await expect(button(page, /^Currency/)).toHaveCount(0);
  });
});
