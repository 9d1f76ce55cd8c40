import { expect, type Locator, type Page } from '@playwright/test';
import { keys } from '../../test/keys';
import { diskIdle } from './disk';
import { seedStorage, type Seed } from './seed';

/** The day of the tests' time zone, `daysAgo` days back. */
export function dayKey(daysAgo = 0) {
  const today = new Date().toLocaleDateString('sv', { timeZone: 'America/New_York' });
  return new Date(Date.parse(today) - daysAgo * 86_400_000).toISOString().slice(0, 10);
}

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });
export const field = (within: Page | Locator, name: string) =>
  within.getByRole('textbox', { name, exact: true });
export const choice = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('radio', { name, exact: true });

/** The screen in front. Covered screens stay in the page, so text is looked for in here. */
export const screen = (page: Page) => page.getByRole('main');
/** The sheet or question in front. */
export const sheet = (page: Page) => page.getByRole('dialog').last();
/** A summary line, such as `figure(page, 'Profit', '$15.00')`. */
export const figure = (within: Page | Locator, label: string, value: string) =>
  within.getByRole('group', {
    name: new RegExp(`^${label}: ${value.replace(/[$.+]/g, '\\$&')}(\\. |$)`),
  });
/** The rows of sales, buy-ins and trade-ins in sight. */
export const rows = (page: Page) => button(page, /^(Sale|Buy-in|Trade-in), /);

export async function expectFigures(page: Page, figures: Record<string, string>) {
  for (const [label, value] of Object.entries(figures)) {
    await expect(figure(page, label, value).last()).toBeVisible();
  }
}

export const dollars = (cents: number) =>
  (cents / 100 + 0).toLocaleString('en-US', { style: 'currency', currency: 'USD' });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** Opens the app on Sell, as Premium unless the seed says otherwise. */
export async function openApp(page: Page, seed: Seed = {}) {
  await seedStorage(page, seed);
  await page.goto(`${seed.origin ?? ''}/`);
  await expect(button(page, 'Complete Sale')).toBeVisible();
}

/** Taps the keypad's keys, where `+` is Add. */
export async function keyIn(page: Page, typed: string) {
  for (const name of keys(typed)) await button(page, name).click();
}

export async function done(page: Page) {
  await button(page, 'Done').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export interface SheetValues {
  amount?: string;
  count?: string;
  method?: string;
  direction?: 'They paid me' | 'I paid them' | 'Even';
  names?: string[];
  notes?: string;
}

/** Fills the entry sheet that is open. */
export async function fillEntry(page: Page, values: SheetValues) {
  if (values.direction) await choice(page, values.direction).click();
  if (values.amount) {
    const amount = page.getByRole('textbox', { name: /Total price|Amount paid|Trade difference/ });
    await amount.click();
    await amount.fill(values.amount);
  }
  if (values.count) await field(page, 'Card count').fill(values.count);
  if (values.method) await choice(page, values.method).click();
  for (const name of values.names ?? []) {
    await field(page, 'Card names').fill(name);
    await field(page, 'Card names').press('Enter');
  }
  if (values.notes) await field(page, 'Notes').fill(values.notes);
}

/** Records a sale or deal from Sell. */
export async function ring(
  page: Page,
  action: 'Complete Sale' | 'Buy-in' | 'Trade-in',
  values: SheetValues,
) {
  await button(page, action).click();
  await fillEntry(page, values);
  await done(page);
}

/** Adds a card through the Inventory tab, and stays there. */
export async function addCard(page: Page, name: string, buy: string, sell: string, quantity = '1') {
  await openTab(page, 'Inventory');
  await button(page, 'Add card').first().click();
  await field(page, 'Name').fill(name);
  await field(page, 'Buy price').fill(buy);
  await field(page, 'Sell price').fill(sell);
  await field(page, 'Quantity').fill(quantity);
  await done(page);
}

/** Links one unit of a card in stock to the entry sheet that is open. */
export async function linkCard(page: Page, name: string, fieldName = 'Card names') {
  await field(page, fieldName).fill(name);
  await page
    .getByRole('option', { name: / left, / })
    .first()
    .click();
}

/** Drags a real finger across the page. */
export async function drag(
  page: Page,
  from: { x: number; y: number },
  by: { x: number; y: number },
) {
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
  for (let step = 1; step <= 8; step += 1) {
    const point = { x: from.x + (by.x * step) / 8, y: from.y + (by.y * step) / 8 };
    await cdp.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await cdp.detach();
}

/** Swipes a row to the left and taps the Delete that it reveals. The question stays open. */
export async function swipeDelete(page: Page, row: Locator) {
  await row.click({ trial: true });
  const box = (await row.boundingBox()) ?? { x: 0, y: 0, width: 0, height: 0 };
  await drag(page, { x: box.x + box.width - 30, y: box.y + box.height / 2 }, { x: -160, y: 0 });
  await button(row.locator('../../..'), 'Delete').click();
}

export async function confirmDelete(page: Page) {
  await button(sheet(page), 'Delete').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  // The question closes at once, and the record goes when that is stored.
  await diskIdle(page);
}
