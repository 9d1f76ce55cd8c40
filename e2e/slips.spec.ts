import { expect, test, type Page } from '@playwright/test';
import {
  addCard,
  button,
  choice,
  done,
  field,
  fillEntry,
  linkCard,
  openApp,
  openTab,
  ring,
  rows,
  screen,
  sheet,
} from './support/app';
import { storedDraft } from './support/faults';

// What a hurried thumb does by accident must not end in a wrong record.

async function stock(page: Page, quantity = '1') {
  await openApp(page);
  await addCard(page, 'Gengar', '32', '40', quantity);
  await openTab(page, 'Sell');
}

async function centreOf(page: Page, name: string) {
  const { x, y, width, height } = await button(page, name).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('a card typed into Cards given must be linked or cleared', async ({ page }) => {
  await stock(page);
  await button(page, 'Trade-in').click();
  await fillEntry(page, { amount: '30' });
  await field(page, 'Cards given').fill('Gengar');
  await button(page, 'Done').click();
  await expect(page.getByRole('alert')).toContainText('Tap the card to link it');
  await page.getByRole('option').click();
  await expect(page.getByTestId('form-figure')).toHaveText('$2.00');
  await done(page);
});

test('a typed name that is in stock offers to link, and is then named once', async ({ page }) => {
  await stock(page);
  await ring(page, 'Complete Sale', { amount: '35', names: ['gengar'] });
  await rows(page).click();
  await button(page, 'Edit').click();
  await button(page, 'Link gengar').click();
  await expect(sheet(page)).toContainText('These are priced at $40.00. The total is $35.00');
  await done(page);
  await button(page, 'Back').click();
  await expect(rows(page)).toHaveAccessibleName(/^Sale, Gengar, /);
  await expect(page.getByTestId('today-profit')).toHaveText('$3.00');
});

test('an edit cannot link more cards than it counts', async ({ page }) => {
  await stock(page, '3');
  await ring(page, 'Complete Sale', { amount: '80' });
  await rows(page).click();
  await button(page, 'Edit').click();
  await linkCard(page, 'gen');
  await button(page, 'One Gengar more').click();
  await button(page, 'Done').click();
  await expect(page.getByRole('alert')).toHaveText('2 cards are linked');
});

test('a field that a buy-in does not show cannot block it', async ({ page }) => {
  await openApp(page);
  await button(page, 'Trade-in').click();
  await fillEntry(page, { amount: '30' });
  await field(page, 'Other cost').fill('abc');
  await field(page, 'Cards given').fill('abc');
  await choice(page, 'Buy-in').click();
  await done(page);
  await expect(page.getByRole('status')).toHaveText('Buy-in saved: $30.00, Cash');
});

test('two thumbs that overlap type both digits', async ({ page }) => {
  await openApp(page);
  await button(page, 'Complete Sale').click();
  const four = { id: 1, ...(await centreOf(page, '4')) };
  const six = { id: 2, ...(await centreOf(page, '6')) };
  const cdp = await page.context().newCDPSession(page);
  for (const [type, touchPoints] of [
    ['touchStart', [four]],
    ['touchStart', [four, six]],
    ['touchEnd', [four]],
    ['touchEnd', [six]],
  ] as const) {
    await cdp.send('Input.dispatchTouchEvent', { type, touchPoints: [...touchPoints] });
  }
  await button(page, '0').tap();
  await expect(field(page, 'Total price')).toHaveValue('460');
});

test('a double tap on a tile types nothing into the sheet', async ({ page }) => {
  await page.clock.install();
  await openApp(page);
  await page.clock.pauseAt(Date.now() + 60_000);
  const { x, y } = await centreOf(page, 'Buy-in');
  await page.touchscreen.tap(x, y);
  await expect(field(page, 'Amount paid')).toBeFocused();
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(500);
  await page.touchscreen.tap(x, y);
  await expect(field(page, 'Amount paid')).toHaveValue(/^\d$/);
});

test('the keypad goes on to an empty price, and an even trade back to its payer', async ({
  page,
}) => {
  await openApp(page);
  await button(page, 'Trade-in').click();
  await field(page, 'Card count').click();
  await button(page, '3').click();
  for (const name of ['I paid them', 'Even', 'Venmo']) await choice(page, name).click();
  await button(page, '5').click();
  await expect(field(page, 'Card count')).toHaveValue('3');
  await done(page);
  await expect(page.getByRole('status')).toHaveText('Trade-in saved: I paid them $5.00, Venmo');
});

test('a restored sale says so and goes on from its last digit', async ({ page }) => {
  await openApp(page);
  for (const name of ['Complete Sale', '1', '2']) await button(page, name).click();
  await expect.poll(() => storedDraft(page)).toContain('"12"');
  await page.reload();
  await expect(sheet(page)).toContainText('This sale was left unsaved');
  await button(page, '5').click();
  await expect(field(page, 'Total price')).toHaveValue('125');
});

test('a half-entered daily cost comes back after a restart', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Analytics');
  for (const name of ['Daily costs', 'Add cost']) await button(page, name).click();
  await field(page, 'Label').fill('Lunch');
  await field(page, 'Amount').fill('12,5');
  await expect.poll(() => storedDraft(page)).toContain('12,5');
  await page.reload();
  await done(page);
  await openTab(page, 'Analytics');
  await expect(screen(page)).toContainText('Daily costs$12.50');
});
