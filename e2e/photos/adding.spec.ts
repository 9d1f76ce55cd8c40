import { chromium, expect, test, type Locator, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import {
  button,
  confirmDelete,
  done,
  field,
  openApp,
  openTab,
  ring,
  rows,
  screen,
  sheet,
} from '../support/app';
import { phoneOptions, shellOptions } from '../support/browser';
import { restart } from '../support/disk';
import { failReads, failWrites } from '../support/faults';
import {
  chooseFiles,
  heldUpright,
  imageFile,
  pictureIn,
  startSale,
  storedFiles,
  storeValue,
  thumbnails,
  viewer,
} from '../support/photos';
import { download } from '../support/sync';

const DAY_MS = 86_400_000;

async function sellWith(page: Page, names: string[]) {
  await startSale(page, names);
  await expect(thumbnails(sheet(page))).toHaveCount(names.length);
  await done(page);
  await expect(rows(page).first()).toHaveAccessibleName(new RegExp(`${names.length} photo`));
}

/** Resizing waits until `window.resume()` is called. */
const holdResizing = (page: Page) =>
  page.evaluate(() => {
    const decode = window.createImageBitmap;
    const resumed = new Promise(resolve => (window.resume = resolve));
    window.createImageBitmap = blob => resumed.then(() => decode(blob));
  });

test('stores real files upright and at most 2,048 px, and names the ones that fail', async ({
  page,
}) => {
  await openApp(page);
  await startSale(page);
  const large = await imageFile(page, 'large.jpg', 4000, 3000);
  await chooseFiles(page, sheet(page), [
    large,
    { ...large, name: 'torn.jpg', buffer: large.buffer.subarray(0, 100) },
    heldUpright({ ...large, name: 'upright.jpg' }),
    { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a picture') },
    await imageFile(page, 'clear.png', 600, 900),
  ]);
  await expect(sheet(page).getByRole('alert')).toHaveText('2 photos were not added');
  await expect(thumbnails(sheet(page))).toHaveCount(3);
  await expect(sheet(page).getByRole('alert').last()).toBeInViewport({ ratio: 1 });
  await done(page);
  await expect(screen(page).getByRole('alert')).toHaveText('2 photos were not added');
  await button(page, 'Show').click();
  await expect(sheet(page)).toContainText(/It is damaged.*torn\.jpg, notes\.jpg/s);
  await button(page, 'Dismiss').click();
  await expect(screen(page).getByRole('alert')).toHaveCount(0);

  await rows(page).first().click();
  expect(await pictureIn(thumbnails(page).first())).toMatchObject({ width: 400, height: 300 });
  await thumbnails(page).first().click();
  for (const [at, picture] of [
    { width: 2048, height: 1536, top: ['red', 'blue'] },
    { width: 1536, height: 2048, top: ['blue', 'red'] },
    { width: 600, height: 900, top: ['red', 'white'] },
  ].entries()) {
    await expect(viewer(page).getByRole('heading')).toHaveText(`${at + 1} of 3`);
    expect(await pictureIn(page.getByTestId('viewer-photo'))).toEqual(picture);
    await page.keyboard.press('ArrowRight');
  }
  await expect.poll(() => storedFiles(page, 'sources')).toEqual([]);
});

test('says when there is no camera, and nothing when the chooser is cancelled', async ({
  page,
}) => {
  await openApp(page);
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Requested device not found', 'NotFoundError'));
  });
  await button(page, 'Buy-in').click();
  await button(page, 'Camera').click();
  await expect(sheet(page).getByRole('alert')).toContainText('No camera was found');
  await expect(button(page, 'Open Settings')).toBeHidden();

  const opening = page.waitForEvent('filechooser');
  await button(page, 'Library').click();
  await (await opening).element().dispatchEvent('cancel');
  await expect(sheet(page).getByRole('alert')).toHaveCount(0);
  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('Done does not wait for photos, which join the sale when ready', async ({ page }) => {
  await openApp(page);
  await holdResizing(page);
  await startSale(page, ['a.jpg', 'b.jpg']);
  await expect(page.getByRole('progressbar', { name: 'Adding 2 photos' })).toBeVisible();
  await expect(button(page, /Being added$/)).toHaveCount(2);
  await done(page);
  await expect(page.getByTestId('today-revenue')).toContainText('$45');
  await page.evaluate(() => window.resume());
  await expect(rows(page).first()).toHaveAccessibleName(/2 photos$/);
  await expect(rows(page).first().getByTestId('row-photo')).toHaveText('2');
});

test('photos that were still being copied survive a closed tab', async ({ page }) => {
  await openApp(page);
  await holdResizing(page);
  await startSale(page, ['a.jpg', 'b.jpg']);
  await expect(button(page, /Being added$/)).toHaveCount(2);
  await done(page);
  await restart(page);
  await expect(rows(page).first()).toHaveAccessibleName(/2 photos$/);
});

test('a full disk names the photo and keeps the others', async ({ page }) => {
  await openApp(page);
  await startSale(page, ['a.jpg']);
  await expect(thumbnails(sheet(page))).toHaveCount(1);
  await failWrites(page, true);
  await chooseFiles(page, sheet(page), [await imageFile(page, 'b.jpg')]);
  await expect(sheet(page).getByRole('alert')).toContainText(/b\.jpg was not added.*Free some/);
  await failWrites(page, false);
  await done(page);
  await expect(rows(page).first()).toHaveAccessibleName(/1 photo$/);
});

test('a sheet with only a photo is restored, and discarding it leaves nothing', async ({
  page,
}) => {
  await openApp(page);
  await button(page, 'Trade-in').click();
  await chooseFiles(page, sheet(page), [await imageFile(page, 'a.jpg')]);
  await expect(thumbnails(sheet(page))).toHaveCount(1);
  await restart(page);
  await expect(thumbnails(sheet(page))).toHaveCount(1);
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect.poll(() => storedFiles(page, 'photos')).toEqual([]);
});

test('an inventory card takes a photo, which shows wherever it is sold, and can be shared', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, 'Inventory');
  await button(page, 'Add card').first().click();
  await field(page, 'Name').fill('Charizard');
  await field(page, 'Buy price').fill('10');
  await field(page, 'Sell price').fill('25');
  await chooseFiles(page, sheet(page), [await imageFile(page, 'a.jpg')]);
  await done(page);
  const thumb = button(page, /^Charizard/).getByTestId('row-photo');
  const shown = async (element: Locator) =>
    expect(await pictureIn(element)).toMatchObject({ top: ['red', 'blue'] });
  await shown(thumb);

  await openTab(page, 'Sell');
  await button(page, 'Complete Sale').click();
  await field(page, 'Card names').fill('char');
  const suggestion = page.getByRole('option', { name: / left, / });
  await shown(suggestion);
  await suggestion.click();
  await shown(page.getByRole('group', { name: 'Charizard', exact: true }));
  await done(page);
  await shown(rows(page));
  await rows(page).click();
  await shown(button(page, 'Open the card’s picture'));
  await button(page, 'Open the card’s picture').click();
  const path = await download(page, 'Share');
  expect(path).toMatch(/photo-[\d-]{10}-\w{8}\.jpg$/);
  expect((await readFile(path)).subarray(0, 3).toString('hex')).toBe('ffd8ff');
  await button(page, 'Open card').click();
  await expect(thumbnails(page)).toHaveCount(1);
});

test('a record takes 50 photos, and says how many were left out', async ({ page }) => {
  await openApp(page);
  await startSale(page);
  await chooseFiles(page, sheet(page), Array(52).fill(await imageFile(page, 'a.jpg', 40, 30)));
  await expect(sheet(page).getByRole('alert')).toContainText('2 photos left out');
  // Each is a write of its own, so the wait is for ten at a time.
  for (const at of [9, 19, 29, 39]) await thumbnails(sheet(page)).nth(at).waitFor();
  await expect(thumbnails(sheet(page))).toHaveCount(50);
  await button(page, 'Camera').click();
  await expect(sheet(page).getByRole('alert')).toContainText('Remove one to add another');
});

test('photos are there after the browser restarts offline', async ({ baseURL }, info) => {
  const start = (offline: boolean) =>
    chromium.launchPersistentContext(info.outputPath('profile'), {
      ...shellOptions,
      ...phoneOptions,
      baseURL,
      offline,
      serviceWorkers: 'allow',
    });
  const online = await start(false);
  const before = await online.newPage();
  await openApp(before);
  await sellWith(before, ['a.jpg']);
  await before.evaluate(() => navigator.serviceWorker.ready);
  await online.close();

  const offline = await start(true);
  const page = await offline.newPage();
  await page.goto('/');
  await rows(page).first().click();
  await thumbnails(page).click();
  expect(await pictureIn(page.getByTestId('viewer-photo'))).toMatchObject({ width: 800 });
  await offline.close();
});

test('a file goes 30 days after its record, and only with the whole ledger', async ({ page }) => {
  await openApp(page);
  await sellWith(page, ['kept.jpg']);
  const kept = await storedFiles(page, 'photos');
  await sellWith(page, ['a.jpg', 'b.jpg']);
  const all = await storedFiles(page, 'photos');
  await rows(page).first().click();
  await button(screen(page), 'Delete').click();
  await confirmDelete(page);

  /** A file that no row has named for long shows, by going, that clean-up has run. */
  async function relaunchIn(days: number) {
    await page.goto('/privacy.html');
    const stray = '00000000-0000-4000-8000-000000000000.jpg';
    await storedFiles(page, 'photos', [stray]);
    await storeValue(page, 'strayPictures', JSON.stringify({ [stray]: 0 }));
    await page.clock.setSystemTime(Date.now() + days * DAY_MS);
    await page.goto('/');
  }
  await relaunchIn(29.9);
  await expect.poll(() => storedFiles(page, 'photos')).toEqual(all);

  await failReads(page, 'inventory.jsonl');
  await relaunchIn(30.1);
  await button(page, 'Go on without them').click();
  await ring(page, 'Complete Sale', { amount: '5' });
  expect(await storedFiles(page, 'photos')).toHaveLength(4);
  await page.evaluate(() => (window.unreadable = null));
  await button(page, 'Retry').click();
  await expect.poll(() => storedFiles(page, 'photos')).toEqual(kept);
});
