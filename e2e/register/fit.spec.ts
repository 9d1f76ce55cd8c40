import { expect, test } from '@playwright/test';
import { Shop } from '../../test/shop';
import { button, choice, dayKey, done, field, fillEntry, openApp } from '../support/app';
import { settle } from '../support/audit';

// Where the sheet's parts are, with real fonts and real scrolling.

test('the fast path of each sheet fits 360×640 with no system keyboard', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(page);
  for (const action of ['Complete Sale', 'Buy-in', 'Trade-in']) {
    await button(page, action).click();
    const amount = page.getByRole('textbox').first();
    await expect(amount).toBeFocused();
    await expect(amount).toHaveAttribute('inputmode', 'none');
    const keys = [...'1234567890', 'Backspace', 'Done'].map(name => button(page, name));
    const chips = ['Cash', 'Venmo', 'Zelle', 'PayPal'].map(name => choice(page, name));
    for (const control of [amount, field(page, 'Card count'), ...chips, ...keys]) {
      await expect(control, action).toBeInViewport({ ratio: 1 });
    }
    await button(page, 'Close').click();
  }
});

test('on a wide screen the keypad and the cards are side by side, however many there are', async ({
  page,
}) => {
  const shop = new Shop().on(dayKey(3));
  shop.addItem({ name: 'Umbreon', setName: 'Neo Discovery', number: '13', sellCents: 4500 });
  const keys = [...'1234567890', 'Done'].map(name => button(page, name));
  const due = page.getByTestId('amount-due');
  async function expectInSight(parts) {
    for (const [width, height] of [
      [744, 1133],
      [1024, 768],
      [915, 412],
      [800, 336],
    ]) {
      await page.setViewportSize({ width, height });
      await settle(page);
      for (const part of parts) {
        await expect(part, `${width}×${height}`).toBeInViewport({ ratio: 1 });
      }
      const names = await field(page, 'Card names').boundingBox();
      expect(names.x + names.width).toBeLessThan((await keys[0].boundingBox()).x);
    }
  }

  await page.setViewportSize({ width: 744, height: 1133 });
  await openApp(page, { entries: shop.entries });
  for (const name of ['Complete Sale', '4', '5', /^Umbreon, /]) await button(page, name).tap();
  await expectInSight([field(page, 'Total price'), choice(page, 'PayPal'), due, ...keys]);
  // Enter leaves the focus in the field, so the next name needs no tap.
  await field(page, 'Card names').pressSequentially('Mew\n'.repeat(30));
  await fillEntry(page, { notes: 'At the very bottom' });
  await expectInSight([due, ...keys]);
  await page.setViewportSize({ width: 390, height: 844 });
  await done(page);
  await expect(page.getByTestId('today-cards')).toHaveText('31');
});

test('an error is scrolled fully into view, on every Done, and moves no key', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(page);
  await button(page, 'Complete Sale').click();
  const key = await button(page, '5').boundingBox();
  await button(page, 'Done').click();
  await expect(page.getByRole('alert')).toHaveText('Enter an amount');
  expect(await button(page, '5').boundingBox()).toEqual(key);

  await field(page, 'Other cost').fill('abc');
  for (const amount of ['5', '6']) {
    await fillEntry(page, { amount });
    await button(page, '1').scrollIntoViewIfNeeded();
    await expect(field(page, 'Other cost')).not.toBeInViewport();
    await button(page, 'Done').click();
    await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
    await expect(field(page, 'Other cost')).toBeInViewport({ ratio: 1 });
  }
});
