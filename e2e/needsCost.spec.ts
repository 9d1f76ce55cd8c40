import { expect, test, type Page } from '@playwright/test';
import { link, Shop } from '../test/shop';
import { button, choice, dayKey, done, field, openApp, openTab, screen } from './support/app';
import { chooseFiles, imageFile, thumbnails, viewer } from './support/photos';

const sale = (page: Page, price: string) =>
  screen(page).getByRole('group', { name: `, ${price}, ` });
const note = (page: Page) => button(page, /^Includes .* with cost unknown$/);

test('a rush is tidied up by chips, by browsing and by a percentage', async ({ page }) => {
  const shop = new Shop().on(dayKey(), '00:05');
  shop.addItem({ name: 'Gengar', setName: 'Fossil', buyCents: 3000, sellCents: 4500 });
  shop.addItem({ name: 'Lugia', setName: 'Neo Genesis', buyCents: 5000, sellCents: 9000 });
  const box = shop.addItem({ name: 'Dollar box', buyCents: 20, sellCents: 100, left: 500 });
  for (const cents of [4500, 8000, 2000, 3000]) shop.sell(cents);
  shop.sell(1000, { cardCount: 12 });
  await openApp(page, { entries: shop.entries, settings: { pinnedIds: [box.id] } });
  await note(page).click();
  await expect(screen(page)).toContainText('5 sales, $185.00');

  await button(sale(page, '$10.00'), /^Dollar box/).click();
  await expect(page.getByRole('status')).toHaveText('Linked 12 × Dollar box');
  await button(sale(page, '$45.00'), /^Gengar/).click();
  await expect(sale(page, '$45.00')).toHaveCount(0);
  await button(page, 'Undo').click();
  await button(sale(page, '$45.00'), /^Gengar/).click();
  await button(sale(page, '$80.00'), 'Browse stock').click();
  await field(page, 'Search stock').fill('neo lugia');
  await button(page, /^Lugia/).click();
  await expect(screen(page)).toContainText('2 sales, $50.00');

  await sale(page, '$20.00').getByRole('checkbox').click();
  await button(page, 'Cost as % of price: 1 ticked').click();
  await button(page, 'Done').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a percentage from 1 to 100');
  await field(page, 'Percentage').fill('62,5');
  await expect(page.getByTestId('form-figure').last()).toHaveText('$12.50');
  await done(page);
  await expect(screen(page)).toContainText('1 sale, $30.00');

  await page.reload();
  await note(page).click();
  await button(page, 'Cost as % of price: all 1').click();
  await choice(page, '50%').click();
  await done(page);
  await button(page, 'Go back').click();
  // $185 less $30, $50, $2.40, $12.50 and $15.
  await expect(page.getByTestId('today-profit')).toHaveText('$75.10');
  await expect(note(page)).toHaveCount(0);
});

test('the note opens its own days from anywhere, with photos and cards that lack a price', async ({
  page,
}) => {
  const shop = new Shop().on(dayKey(2));
  shop.sell(700, { links: [link(shop.addItem({ name: 'Mew', buyCents: null }))] });
  shop.on(dayKey(), '00:05').sell(4500);
  await openApp(page, { entries: shop.entries });
  await openTab(page, 'History');
  await button(page, /^Sale, 1 card/).click();
  await chooseFiles(page, screen(page), [await imageFile(page, 'card.jpg')]);
  await expect(thumbnails(page)).toHaveCount(1);
  await button(page, 'Back').click();

  await note(page).first().click();
  await expect(screen(page)).toContainText('1 sale, $45.00');
  await thumbnails(sale(page, '$45.00')).click();
  await button(viewer(page), 'Close').click();
  await button(page, 'Back').click();

  await openTab(page, 'Analytics');
  await choice(page, '7 days').click();
  await note(page).click();
  await expect(screen(page)).toContainText('2 sales, $52.00');
  await button(page, 'Give Mew a buy price').click();
  await field(page, 'Buy price').fill('3');
  for (const name of ['Done', 'Correct']) await button(page, name).click();
  await expect(screen(page)).toContainText('1 sale, $45.00');
});
