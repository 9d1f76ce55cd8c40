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
import { restart } from './support/disk';
import { storedDraft } from './support/faults';

test.use({ reducedMotion: 'no-preference' });

// What a hurried thumb does by accident must not end in a wrong record.

async function stock(page: Page, quantity = '1') {
  await openApp(page);
  await addCard(page, 'Gengar', '32', '40', quantity);
  await openTab(page, 'Sell');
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
  await expect(sheet(page)).toContainText('Gengar, $5 off');
  await done(page);
  await button(page, 'Back').click();
  await expect(rows(page)).toHaveAccessibleName(/^Sale, Gengar, /);
  await expect(page.getByTestId('today-profit')).toHaveText('$3.00');
});

test('the count rises with the cards, and cannot be saved below them', async ({ page }) => {
  await stock(page, '3');
  await ring(page, 'Complete Sale', { amount: '80' });
  await rows(page).click();
  await button(page, 'Edit').click();
  await linkCard(page, 'gen');
  await button(page, 'One Gengar more').click();
  await fillEntry(page, { names: ['Mew', 'Eevee'] });
  await expect(field(page, 'Card count')).toHaveValue('4');
  await fillEntry(page, { count: '6' });
  await expect(sheet(page)).toContainText('2 × Gengar + Mew + 3 more');
  await fillEntry(page, { count: '2' });
  await button(page, 'Done').click();
  await expect(page.getByRole('alert')).toHaveText('4 cards are listed');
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

test('a restored sale says so, keeps its active field, and a key starts the value again', async ({
  page,
}) => {
  await openApp(page);
  for (const name of ['Complete Sale', '4', '5']) await button(page, name).click();
  await expect.poll(() => storedDraft(page)).toContain('"45"');
  await page.reload();
  await expect(sheet(page)).toContainText('This sale was left unsaved');
  for (const name of ['5', '0']) await button(page, name).click();
  await expect(field(page, 'Total price')).toHaveValue('50');

  await field(page, 'Card count').click();
  await expect.poll(() => storedDraft(page)).toContain('"keysTo":"count"');
  await page.reload();
  await button(page, '3').click();
  await expect(field(page, 'Card count')).toHaveValue('3');
  await expect(field(page, 'Total price')).toHaveValue('50');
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

test('a buy-in that becomes a trade is still paid by the seller, and each keeps its toggle', async ({
  page,
}) => {
  const toggle = page.getByRole('switch', { name: 'Add cards to inventory' });
  await openApp(page);
  for (const name of ['Buy-in', '6', '0']) await button(page, name).click();
  await toggle.click();
  await choice(page, 'Trade-in').click();
  await expect(choice(page, 'I paid them')).toBeChecked();
  await done(page);
  await expect(page.getByRole('status')).toHaveText('Trade-in saved: I paid them $60.00, Cash');
  await restart(page);
  await button(page, 'Trade-in').click();
  await expect(toggle).not.toBeChecked();
  await choice(page, 'Buy-in').click();
  await expect(toggle).toBeChecked();
});
