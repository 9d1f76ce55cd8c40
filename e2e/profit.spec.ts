import { expect, test, type Page } from '@playwright/test';
import { generateRecords } from '../test/generate';
import {
  addCard,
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
  rows,
  screen,
  sheet,
  swipeDelete,
} from './support/app';
import { restart } from './support/disk';

const card = (page: Page, name: string) => button(page, new RegExp(`^${name}, `));
const outcome = (page: Page) => page.getByTestId('form-figure');

async function sell(page: Page, name: string, amount?: string) {
  await openTab(page, 'Sell');
  await button(page, 'Complete Sale').click();
  await linkCard(page, name);
  await fillEntry(page, { amount });
}

test('potential profit is the margin times the quantity, and a loss warns but saves', async ({
  page,
}) => {
  await openApp(page);
  await addCard(page, 'Charizard', '10', '25', '2');
  await expect(card(page, 'Charizard')).toHaveAccessibleName(/\$30\.00 potential/);
  await button(page, 'Add card').click();
  await field(page, 'Name').fill('Magikarp');
  await field(page, 'Buy price').fill('5');
  await field(page, 'Sell price').fill('1');
  await expect(page.getByRole('alert')).toContainText('below the buy price');
  await done(page);
  await expect(figure(page, 'Potential profit', '$26.00')).toBeVisible();
  await swipeDelete(page, card(page, 'Magikarp'));
  await button(page, 'Entered by mistake').click();
  await expect(figure(page, 'Potential profit', '$30.00')).toBeVisible();
});

test('Stale holds a card of 61 days and not one of 60; search and sorts order the list', async ({
  page,
}) => {
  const entries = generateRecords({ orders: 0, items: 2, today: dayKey() });
  Object.assign(entries[0][1], { name: 'Zubat', acquiredAt: dayKey(61), sellCents: 90_000 });
  Object.assign(entries[1][1], { name: 'Abra', acquiredAt: dayKey(60) });
  await openApp(page, { entries });
  await openTab(page, 'Inventory');
  const top = async () => {
    const [abra, zubat] = await Promise.all(
      ['Abra', 'Zubat'].map(name => card(page, name).boundingBox()),
    );
    return abra.y < zubat.y ? 'Abra' : 'Zubat';
  };
  await button(page, 'Sort and more').click();
  for (const [sort, first] of [
    ['Age', 'Zubat'],
    ['Name', 'Abra'],
    ['Profit', 'Zubat'],
  ]) {
    await choice(page, sort).click();
    await expect.poll(top).toBe(first);
  }
  await choice(page, 'Stale').click();
  await expect(card(page, 'Zubat')).toContainText('Stale');
  await expect(card(page, 'Abra')).toHaveCount(0);
  await choice(page, 'All').click();
  await field(page, 'Search inventory').fill('ABR');
  await expect(card(page, 'Abra')).not.toContainText('Stale');
  await expect(card(page, 'Zubat')).toHaveCount(0);
});

test('copies are sold one by one, and a deleted sale returns its copy', async ({ page }) => {
  await openApp(page);
  await addCard(page, 'Charizard', '10', '25', '4');
  await card(page, 'Charizard').click();
  await button(page, 'Sell').click();
  await expect(field(page, 'Total price')).toHaveValue('25');
  await expect(outcome(page)).toHaveText('$15.00');
  await done(page);
  await expect(figure(page, 'Left', '3 of 4')).toBeVisible();
  await expect(figure(page, 'Potential profit', '$45.00')).toBeVisible();
  await button(page, 'Back').click();

  await sell(page, 'chari');
  await field(page, 'Units of Charizard').fill('4');
  await expect(page.getByRole('alert')).toHaveText('Only 3 of Charizard left in stock');
  await field(page, 'Units of Charizard').fill('3');
  await expect(field(page, 'Card count')).toHaveValue('3');
  await expect(field(page, 'Total price')).toHaveValue('75');
  await fillEntry(page, { amount: '70' });
  await expect(outcome(page)).toHaveText('$40.00');
  await done(page);
  await expect(page.getByTestId('today-profit')).toHaveText('$55.00');
  await openTab(page, 'Inventory');
  await choice(page, 'Sold').click();
  await card(page, 'Charizard').click();

  await swipeDelete(page, rows(page).last());
  await expect(sheet(page)).toContainText('$25.00, Cash. 1 card will return to stock.');
  await confirmDelete(page);
  await expect(figure(page, 'Left', '1 of 4')).toBeVisible();
});

test('a linked price can be erased and retyped', async ({ page }) => {
  await openApp(page);
  await addCard(page, 'Charizard', '10', '25');
  await sell(page, 'chari');
  await field(page, 'Total price').press('End');
  for (const key of ['Backspace', 'Backspace', '2', '0']) await page.keyboard.press(key);
  await expect(field(page, 'Total price')).toHaveValue('20');
});

test('a partly linked sale is marked until Other cost is entered', async ({ page }) => {
  await openApp(page);
  await addCard(page, 'Charizard', '10', '25');
  await openTab(page, 'Sell');
  await button(page, 'Complete Sale').click();
  await fillEntry(page, { amount: '60', count: '3' });
  await button(page, 'Browse stock').click();
  await card(page, 'Charizard').click();
  await expect(sheet(page)).toContainText('cost partly unknown');
  await done(page);
  await expect(screen(page)).toContainText('Includes $60.00 of sales with cost unknown');
  await rows(page).click();
  await expect(figure(page, 'Profit', '$50.00')).toContainText('Cost partly unknown');
  await button(page, 'Edit').click();
  await field(page, 'Other cost').fill('30');
  await done(page);
  await expect(figure(page, 'Cost of 1 × Charizard', '-$10.00')).toBeVisible();
  await expect(figure(page, 'Profit', '$20.00')).not.toContainText('unknown');
});

test('Undo returns a linked card, and profit can be hidden from customers', async ({ page }) => {
  await openApp(page);
  await addCard(page, 'Charizard', '10', '25');
  await sell(page, 'chari');
  await done(page);
  await button(page, 'Undo').click();
  await button(page, /^Hide Profit/).click();
  await sell(page, 'chari');
  await expect(outcome(page)).toHaveText('••••');
  await done(page);
  await restart(page);
  await expect(page.getByTestId('today-revenue')).toHaveText('$25.00');
  await expect(screen(page)).not.toContainText('$15.00');
});

test('a new buy price corrects past sales only when the seller says so', async ({ page }) => {
  await openApp(page);
  await addCard(page, 'Charizard', '15', '40', '2');
  await card(page, 'Charizard').click();
  await button(page, 'Sell').click();
  await done(page);
  for (const [price, answer, profit] of [
    ['18', 'Leave past sales', '$25.00'],
    ['20', 'Correct past sales', '$20.00'],
  ]) {
    await button(page, 'Edit').click();
    await field(page, 'Buy price').fill(price);
    await button(page, 'Done').click();
    await button(page, answer).click();
    await expect(figure(page, 'Cost of those left', `$${price}.00`)).toBeVisible();
    await expect(rows(page)).toContainText(`Profit ${profit}`);
  }
});
