import { expect, test } from '@playwright/test';
import { generateRecords } from '../test/generate';
import { button, dayKey, field, openApp, openTab, ring, rows, screen } from './support/app';
import { failReads } from './support/faults';
import { seedStorage } from './support/seed';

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

test('a store that cannot be opened offers Retry', async ({ page }) => {
  await failReads(page, 'journal.jsonl');
  await seedStorage(page, { entries: threeDays() });
  await page.goto('/');
  await expect(page.getByRole('heading')).toHaveText('Your records did not open');
  await page.evaluate(() => (window.unreadable = 'nothing'));
  await button(page, 'Retry').click();
  await expect(rows(page)).toHaveCount(1);
});

test('records of a newer version are refused, not damaged', async ({ page }) => {
  await seedStorage(page, { files: { 'header.jsonl': '\n{"format":2}' } });
  await page.goto('/');
  await expect(screen(page)).toContainText('saved by a newer version');
});

test('damaged lines are reported, and the records around them open', async ({ page }) => {
  const entries = threeDays();
  const [, order] = entries[0];
  const undated = { ...order, id: 'undated', dayKey: dayKey(5), createdAt: '2027-01-0#' };
  const files = {
    [`${dayKey(5)}.jsonl`]: `\n["orders",{"id"###\n${JSON.stringify(['orders', undated])}`,
  };
  await openApp(page, { entries, files });
  await expect(page.getByRole('alert')).toContainText('2 damaged lines');
  await button(page, 'Dismiss').click();
  await openTab(page, 'History');
  await expect(rows(page)).toHaveCount(3);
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
