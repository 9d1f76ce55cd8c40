import { expect, test, type Page } from '@playwright/test';
import { generateRecords } from '../../test/generate';
import { button, confirmDelete, dayKey, drag, openApp, openTab, screen } from '../support/app';
import { diskIdle } from '../support/disk';
import { photoRows, pictureIn, pinch, storedFiles, viewer, wallTiles } from '../support/photos';
import { seedStorage } from '../support/seed';

test.use({ reducedMotion: 'no-preference' });

const MIDDLE = { x: 195, y: 422 };

/** Opens the wall of a shop with one photo to each sale. The first `files` have their pictures. */
async function openWall(page: Page, photos: number, { perDay = 8, files = photos } = {}) {
  const entries = generateRecords({
    orders: photos,
    photos,
    ordersPerDay: perDay,
    today: dayKey(),
  });
  await seedStorage(page, { entries });
  const names = photoRows(entries).map(photo => photo.fileName);
  await storedFiles(page, 'photos', names.slice(0, files));
  await page.goto('/');
  await openTab(page, 'More');
  await button(page, /^Photo wall/).click();
  await expect(screen(page).getByRole('heading', { name: 'Photo wall' })).toBeVisible();
}

async function openViewer(page: Page, at: number) {
  await openWall(page, 12);
  await wallTiles(page).nth(at).click();
  await expectPosition(page, `${at + 1} of 12`);
}

/** Also waits until the photo has slid into place. */
async function expectPosition(page: Page, text: string) {
  await expect(viewer(page).getByRole('heading')).toHaveText(text);
  await expect.poll(() => frameOf(page)).toEqual({ x: 0, y: 0, width: 390, height: 844 });
}

async function frameOf(page: Page) {
  const box = await page.getByTestId('viewer-photo').boundingBox();
  return Object.fromEntries(Object.entries(box).map(([key, size]) => [key, Math.round(size) || 0]));
}

const scrollWall = (page: Page, top: number) =>
  page.getByTestId('photo-wall').evaluate((list, y) => {
    const scroller = [list, ...list.querySelectorAll('div')].find(
      part => getComputedStyle(part).overflowY === 'auto',
    );
    scroller.scrollTop = y;
    return new Promise(drawn => requestAnimationFrame(() => requestAnimationFrame(drawn)));
  }, top);

test('groups by day under sticky headings, with more columns on a tablet', async ({ page }) => {
  await openWall(page, 60, { perDay: 30 });
  const columns = () =>
    wallTiles(page).evaluateAll(
      tiles => new Set(tiles.map(tile => Math.round(tile.getBoundingClientRect().x))).size,
    );
  await expect.poll(columns).toBe(3);
  expect(await pictureIn(wallTiles(page).first())).toMatchObject({ width: 300, height: 400 });
  const headingsAtTop = () =>
    screen(page)
      .getByRole('heading', { level: 2 })
      .evaluateAll(headings =>
        headings
          .filter(heading => Math.abs(heading.getBoundingClientRect().y - 90) < 15)
          .map(heading => heading.textContent),
      );
  await scrollWall(page, 600);
  await expect.poll(headingsAtTop).toEqual(['Today']);
  await scrollWall(page, 1600);
  await expect.poll(headingsAtTop).toEqual(['Yesterday']);
  await page.setViewportSize({ width: 1024, height: 768 });
  await expect.poll(columns).toBe(7);
});

test('keeps its place as the phone turns, and turns back', async ({ page }) => {
  await openWall(page, 300, { perDay: 30, files: 0 });
  for (const top of [2000, 4000, 6000, 7200]) await scrollWall(page, top);
  // 30 photos and their heading are about 1,270 high, so this is well into the sixth day.
  const day = new Date(`${dayKey(5)}T12:00`).toLocaleDateString('en-US', { dateStyle: 'long' });
  const tileAt = (x: number) =>
    page.evaluate(
      left => document.elementFromPoint(left, 160)?.closest('[role=button]')?.ariaLabel,
      x,
    );
  await expect.poll(() => tileAt(300)).toContain(day);
  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(() => tileAt(700)).toContain(day);
  await page.setViewportSize({ width: 390, height: 844 });
  await expect.poll(() => tileAt(300)).toContain(day);
});

test('a photo with no file shows a placeholder', async ({ page }) => {
  await openWall(page, 1, { files: 0 });
  await button(page, /Not on this device$/).click();
  await expect(viewer(page).getByText('Not on this device')).toBeVisible();
});

test('swipes between photos, stops at the first, and swipes down to close', async ({ page }) => {
  await openViewer(page, 1);
  for (const [x, position] of [
    [-180, '3 of 12'],
    [180, '2 of 12'],
    [180, '1 of 12'],
    [180, '1 of 12'],
  ] as const) {
    await drag(page, MIDDLE, { x, y: 0 });
    await expectPosition(page, position);
  }
  await drag(page, MIDDLE, { x: 0, y: 300 });
  await expect(viewer(page)).toBeHidden();
});

test('a deal’s photo is one tap from a card that came from it', async ({ page }) => {
  const entries = generateRecords({ orders: 20, items: 1, photos: 1, today: dayKey() });
  const [deal, item, photo] = ['deals', 'inventory', 'photos'].map(
    name => entries.find(([list]) => list === name)[1],
  );
  Object.assign(item, { dealId: deal.id, quantity: 50, lotCents: 0 });
  Object.assign(photo, { ownerType: 'deal', ownerId: deal.id });
  await openApp(page, { entries });
  await storedFiles(page, 'photos', [photo.fileName]);
  await openTab(page, 'Inventory');
  await button(page, new RegExp(`^${item.name}, `)).click();
  await button(page, 'Buy-in photo 1 of 1').click();
  expect(await pictureIn(page.getByTestId('viewer-photo'))).toMatchObject({ height: 2048 });
  await button(page, 'Open buy-in').click();
  await expect(screen(page).getByRole('heading', { level: 1 })).toHaveText('Buy-in');
});

test('works from the keyboard', async ({ page }) => {
  await openViewer(page, 1);
  await button(page, 'Previous photo').press('Enter');
  await expectPosition(page, '1 of 12');
  await page.keyboard.press('ArrowRight');
  await expectPosition(page, '2 of 12');
  await page.keyboard.press('+');
  await page.keyboard.press('ArrowLeft');
  await expect.poll(async () => (await frameOf(page)).width).toBe(585);
  await page.keyboard.press('-');
  await expectPosition(page, '2 of 12');
  await page.keyboard.press('Escape');
  await expect(viewer(page)).toBeHidden();
});

test('links to the record, whose photos leave the wall with it', async ({ page }) => {
  await openViewer(page, 2);
  await button(page, 'Open sale').click();
  await button(page, 'Back').click();
  await expectPosition(page, '3 of 12');
  await button(page, 'Open sale').click();
  await button(screen(page), 'Delete').click();
  await confirmDelete(page);
  await expect(screen(page).getByText('11 photos')).toBeVisible();
});

test('2,000 photos mount only the tiles near the screen, in level memory', async ({ page }) => {
  test.slow();
  await openWall(page, 2000, { perDay: 50 });
  await expect(screen(page).getByText('2000 photos')).toBeVisible();
  const cdp = await page.context().newCDPSession(page);
  async function heapAfter(from: number, to: number) {
    for (let top = from; top < to; top += 2000) {
      await scrollWall(page, top);
      expect(await page.locator('[aria-label^="Photo of "]').count()).toBeLessThan(100);
    }
    await expect(page.getByTestId('photo-wall').locator('img').first()).toBeAttached();
    await diskIdle(page);
    await expect(page.locator('[aria-label^="Photo of "]:not(:has(img))')).toHaveCount(0);
    await cdp.send('HeapProfiler.collectGarbage');
    return (await cdp.send('Runtime.getHeapUsage')).usedSize;
  }
  // What is no picture comes first: the tabs that are built ahead, and the places of all the rows.
  await expect(page.locator('h1', { hasText: 'Inventory' })).toBeAttached();
  const oldestDay = new Date(dayKey(39)).toLocaleDateString('en-US', {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
  const oldest = page.locator(`[aria-label^="Photo of "][aria-label$="${oldestDay}"]`);
  await expect(async () => {
    await scrollWall(page, 1_000_000);
    await expect(oldest.first()).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [0] });
  const early = await heapAfter(0, 20_000);
  const late = await heapAfter(20_000, 84_000);
  expect(late).toBeLessThan(early * 1.08);

  await wallTiles(page).last().dispatchEvent('click');
  await expect(viewer(page).locator('img')).not.toHaveCount(0);
  expect(await viewer(page).locator('img').count()).toBeLessThanOrEqual(3);
  expect(await page.locator('[aria-label^="Photo of "]').count()).toBeLessThan(100);
});

test('a double tap zooms in and out, and a tap puts the controls away and back', async ({
  page,
}) => {
  await openViewer(page, 0);
  await page.mouse.dblclick(100, 422);
  await expect.poll(() => frameOf(page)).toMatchObject({ x: -150, width: 975 });
  await page.mouse.dblclick(100, 422);
  await expectPosition(page, '1 of 12');

  await page.touchscreen.tap(MIDDLE.x, MIDDLE.y);
  await expect(button(page, 'Next photo')).toBeHidden();
  await page.touchscreen.tap(MIDDLE.x, MIDDLE.y);
  await expect(button(page, 'Next photo')).toBeVisible();
});

test('pinches about the fingers, pans only as far as the photo goes, and is centred after a turn', async ({
  page,
}) => {
  await openViewer(page, 1);
  await pinch(page, { x: 130, y: 422 }, 40, 240);
  const zoomed = await frameOf(page);
  expect(zoomed.width).toBeGreaterThan(2 * 390);
  expect((130 - zoomed.x) / zoomed.width).toBeCloseTo(130 / 390, 1);

  await drag(page, { x: 350, y: 422 }, { x: -100, y: 0 });
  expect((await frameOf(page)).x).toBeLessThan(zoomed.x - 50);
  for (let pulls = 0; pulls < 4; pulls += 1) {
    await drag(page, { x: 20, y: 200 }, { x: 340, y: 400 });
  }
  const { x, y, width, height } = await frameOf(page);
  expect(x).toBe(0);
  // The photo is 3:4, and is centred in its frame.
  expect(Math.abs(y + (height - (width * 4) / 3) / 2)).toBeLessThan(2);

  await pinch(page, MIDDLE, 340, 20);
  await expectPosition(page, '2 of 12');

  await button(page, 'Zoom in').click();
  for (let presses = 0; presses < 5; presses += 1) await page.keyboard.press('ArrowLeft');
  await expect.poll(async () => (await frameOf(page)).x).toBe(0);
  await page.setViewportSize({ width: 844, height: 390 });
  await expect
    .poll(() => frameOf(page))
    .toMatchObject({ x: (844 - 844 * 2.5) / 2, width: 844 * 2.5 });
});
