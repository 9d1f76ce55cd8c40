import { expect, test } from '@playwright/test';
import { join } from 'node:path';
import { generateRecords } from '../../test/generate';
import {
  button,
  dayKey,
  done,
  field,
  openApp,
  openTab,
  ring,
  rows,
  screen,
  sheet,
} from '../support/app';
import { failReads } from '../support/faults';
import { chooseFiles, imageFile, thumbnails } from '../support/photos';

const threeDays = () => generateRecords({ orders: 3, ordersPerDay: 1, today: dayKey() });

test('an unreadable day is named, is never shown as empty, and stops no sale', async ({ page }) => {
  await failReads(page, `${dayKey()}.jsonl`);
  await openApp(page, { entries: threeDays() });
  await expect(page.getByRole('alert')).toContainText(`cannot be read (${dayKey()})`);
  await expect(page.getByTestId('today-revenue')).toHaveText('—');
  await ring(page, 'Complete Sale', { amount: '45' });
  await expect(page.getByTestId('today-revenue')).toHaveText('—');

  await openTab(page, 'Inventory');
  await expect(screen(page)).toContainText('This needs the records that cannot be read');
  await button(page, 'Go on without them').click();
  await expect(screen(page)).toContainText('No cards yet');

  await page.evaluate(() => (window.unreadable = 'nothing'));
  await button(page, 'Retry').click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await openTab(page, 'History');
  await expect(rows(page)).toHaveCount(4);
});

test('a browser with no storage manager, an unknown locale and no room for blobs keeps a photo', async ({
  page,
}) => {
  const errors = [];
  page.on('pageerror', error => errors.push(error.message));
  // Each is as WebKit has it.
  await page.addInitScript(() => {
    delete Navigator.prototype.storage;
    Object.defineProperty(navigator, 'languages', { value: ['C'] });
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      const refused = [value, value?.full, value?.thumbnail].some(part => part instanceof Blob);
      if (refused) throw new DOMException('Error preparing Blob/File data', 'UnknownError');
      return put.call(this, value, key);
    };
  });
  await openApp(page);
  await button(page, 'Complete Sale').click();
  await button(page, '4').click();
  await chooseFiles(page, sheet(page), [await imageFile(page, 'card.jpg')]);
  await expect(thumbnails(page)).toHaveCount(1);
  await done(page);
  await expect(button(page, /^Sale, .*\$4\.00.*1 photo$/)).toBeVisible();
  expect(errors).toEqual([]);
});

test('over plain HTTP the app says that it needs HTTPS', async ({ page }) => {
  await page.route('**/*', route => {
    const file = new URL(route.request().url()).pathname.replace(/\/$/, '/index.html');
    return route.fulfill({ path: join(__dirname, '../../dist/web', file) });
  });
  await page.goto('http://shop.test/');
  await expect(screen(page)).toContainText('only over HTTPS');
});

test('a screen that crashes says so, and the others go on working', async ({ page }) => {
  await openApp(page);
  await ring(page, 'Complete Sale', { amount: '45' });
  await openTab(page, 'History');
  await page.evaluate(() => {
    const { normalize } = String.prototype;
    Object.assign(String.prototype, {
      normalize(form) {
        if (this.includes('💥')) throw new Error('A fault planted by the test');
        return normalize.call(this, form);
      },
    });
  });
  await field(page, 'Search').fill('💥');
  await expect(screen(page)).toContainText('This screen hit a problem');
  await button(page, 'Go back').click();
  await ring(page, 'Complete Sale', { amount: '5' });
  await openTab(page, 'History');
  await button(page, 'Retry').click();
  await expect(rows(page)).toHaveCount(2);
});
