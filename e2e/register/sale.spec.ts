import { expect, test, type Page } from '@playwright/test';
import { Shop } from '../../test/shop';
import {
  button,
  choice,
  confirmDelete,
  dayKey,
  done,
  field,
  figure,
  fillEntry,
  linkCard,
  openApp,
  openTab,
  ring,
  rows,
  screen,
  sheet,
} from '../support/app';
import { failWrites, storedDraft } from '../support/faults';

const revenue = (page: Page) => page.getByTestId('today-revenue');

test('a $45 cash sale is four taps, another method five, and Cash comes back', async ({ page }) => {
  await openApp(page);
  for (const name of ['Complete Sale', '4', '5', 'Done']) await button(page, name).tap();
  await expect(page.getByRole('status')).toHaveText('Sale saved: $45.00, Cash');

  await button(page, 'Complete Sale').tap();
  await choice(page, 'Zelle').tap();
  for (const name of ['2', '0', 'Done']) await button(page, name).tap();
  await expect(revenue(page)).toHaveText('$65.00');

  await button(page, 'Complete Sale').tap();
  await expect(choice(page, 'Cash')).toBeChecked();
});

test('the keypad types cents and counts, and mixes with hardware keys and Enter', async ({
  page,
}) => {
  const shop = new Shop().on(dayKey(1));
  shop.addItem();
  await openApp(page, { entries: shop.entries });
  await button(page, 'Complete Sale').click();
  for (const name of ['8', 'Decimal point', '2', '9', '9', 'Backspace']) {
    await button(page, name).click();
  }
  await expect(field(page, 'Total price')).toHaveValue('8.2');
  await choice(page, 'PayPal').click();
  await page.keyboard.type('5');
  await field(page, 'Card count').click();
  for (const name of ['1', '2']) await button(page, name).click();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('status')).toHaveText('Sale saved: $8.25, PayPal');
  await expect(page.getByTestId('today-cards')).toHaveText('12');

  await button(page, 'Complete Sale').click();
  await expect(field(page, 'Total price')).toBeFocused();
  await page.keyboard.insertText(' $1,234.56 ');
  await page.keyboard.press('Enter');
  await expect(revenue(page)).toHaveText('$1,242.81');

  // A price that a linked card filled in can be erased and retyped.
  await button(page, 'Complete Sale').click();
  await linkCard(page, 'chari');
  await field(page, 'Total price').press('End');
  for (const key of ['Backspace', 'Backspace', '2', '0']) await page.keyboard.press(key);
  await expect(field(page, 'Total price')).toHaveValue('20');
});

test('a double tap on Done makes one record', async ({ page }) => {
  await openApp(page);
  await button(page, 'Complete Sale').click();
  await fillEntry(page, { amount: '45' });
  await button(page, 'Done').evaluate((key: HTMLElement) => [key.click(), key.click()]);
  await expect(revenue(page)).toHaveText('$45.00');
  await button(page, 'Complete Sale').click();
  await fillEntry(page, { amount: '5' });
  await button(page, 'Done').dblclick();
  await expect(page.getByRole('status')).toContainText('$5.00');
  await page.reload();
  await expect(rows(page)).toHaveCount(2);
});

test('a full disk keeps the sheet filled, says so, and is retried once', async ({ page }) => {
  await openApp(page);
  await button(page, 'Complete Sale').click();
  await fillEntry(page, { amount: '45', notes: 'Hold until Sunday' });
  await failWrites(page, true);
  await button(page, 'Done').click();
  await expect(page.getByRole('alert')).toContainText('Not saved');
  await expect(field(page, 'Notes')).toHaveValue('Hold until Sunday');
  await failWrites(page, false);
  await done(page);
  await page.reload();
  await expect(rows(page)).toHaveCount(1);
  await expect(revenue(page)).toHaveText('$45.00');
});

test('a half-entered record comes back after a restart, and a saved one does not', async ({
  page,
}) => {
  await openApp(page);
  await button(page, 'Trade-in').click();
  await fillEntry(page, {
    direction: 'I paid them',
    amount: '12.5',
    names: ['Mew'],
    notes: 'Top loader',
  });
  await expect.poll(() => storedDraft(page)).toContain('Top loader');
  await page.reload();
  await expect(field(page, 'Trade difference')).toHaveValue('12.50');
  await expect(choice(page, 'I paid them')).toBeChecked();
  await expect(button(page, 'Remove Mew')).toBeVisible();

  // The draft stays behind, as it would if the app died straight after the save.
  const draft = await storedDraft(page);
  await done(page);
  await expect.poll(() => storedDraft(page)).toBeNull();
  await storedDraft(page, draft);
  await page.reload();
  await expect(rows(page)).toHaveAccessibleName(/^Trade-in, Mew, .*-\$12\.50/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('closing a sheet asks first when it has content', async ({ page }) => {
  await openApp(page);
  await button(page, 'Complete Sale').click();
  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await button(page, 'Complete Sale').click();
  await button(page, '7').click();
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Total price')).toHaveValue('7');
  await button(page, 'Close').click();
  await button(sheet(page), 'Discard').click();
  await expect.poll(() => storedDraft(page)).toBeNull();
  await expect(revenue(page)).toHaveText('$0.00');
});

test('the strip rolls over at midnight and on return to the app', async ({ page }) => {
  await page.clock.install({ time: new Date('2027-03-13T23:50:00-05:00') });
  await openApp(page);
  await ring(page, 'Complete Sale', { amount: '45' });
  await button(page, 'Complete Sale').click();
  await fillEntry(page, { amount: '7' });
  await page.clock.fastForward('11:00');
  await done(page);
  await expect(revenue(page)).toHaveText('$7.00');
  await openTab(page, 'History');
  await expect(page.getByTestId('day-2027-03-13')).toContainText('Yesterday$45.00');

  await openTab(page, 'Sell');
  await page.clock.pauseAt(new Date('2027-03-14T12:00:00-04:00'));
  await page.clock.setSystemTime(new Date('2027-03-15T08:00:00-04:00'));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(revenue(page)).toHaveText('$0.00');
});

test('a second tab waits, and takes over with every record', async ({ page, context }) => {
  await openApp(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByRole('heading')).toHaveText('Open in another tab');
  await ring(page, 'Complete Sale', { amount: '45' });
  await page.close();
  await expect(revenue(second)).toHaveText('$45.00');
});

test.describe('in Germany', () => {
  test.use({ locale: 'de-DE' });

  test('money is in euros, typed with a comma', async ({ page }) => {
    await openApp(page);
    for (const name of ['Complete Sale', '8', 'Decimal point', '5']) {
      await button(page, name).click();
    }
    await expect(field(page, 'Total price')).toHaveValue('8,5');
    await done(page);
    await expect(revenue(page)).toHaveText('8,50 €');
  });
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('offline: record all three kinds, restart, then edit and delete them', async ({
    page,
    context,
  }) => {
    await openApp(page, { premium: false });
    await page.evaluate(() => navigator.serviceWorker.ready);
    await context.setOffline(true);
    await page.reload();
    await ring(page, 'Complete Sale', { amount: '45' });
    await ring(page, 'Buy-in', { amount: '140', count: '12' });
    await ring(page, 'Trade-in', { direction: 'Even' });
    await page.reload();

    await openTab(page, 'History');
    for (const [segment, hint] of [
      ['Orders', 'No sales yet — tap Complete Sale'],
      ['Buy-ins', 'No buy-ins yet — tap Buy-in'],
      ['Trade-ins', 'No trade-ins yet — tap Trade-in'],
    ]) {
      await choice(page, segment).click();
      await rows(page).click();
      await button(page, 'Edit').click();
      for (const name of ['3', '0']) await button(page, name).click();
      await choice(page, 'Zelle').click();
      await done(page);
      await expect(figure(page, 'Payment method', 'Zelle')).toBeVisible();
      await button(page, 'Back').click();
      await expect(rows(page)).toHaveAccessibleName(/Zelle, .*\$30\.00/);
      await rows(page).click();
      await button(page, 'Delete').click();
      await confirmDelete(page);
      await expect(screen(page)).toContainText(hint);
    }
  });
});
