import { expect, type Page } from '@playwright/test';
import { Shop } from '../../test/shop';
import { button, dayKey, done, field, linkCard, openTab } from './app';

/** Types rows into a deal's empty row and those after it, with Enter between them and one tap. */
export async function typeRows(page: Page, rows: [name: string, value: string][]) {
  await page
    .getByRole('textbox', { name: /^Card name \d/ })
    .last()
    .click();
  await page.keyboard.type(rows.map(row => `${row.join('\n')}\n`).join(''));
}

/** The button at the end of a row, whose name holds its condition, copies and cost. */
export const rowDetails = (page: Page, row: number) =>
  button(page, new RegExp(`^Details of card ${row}, `));

/** The footer's words for how the sheet was understood. */
export const reading = (page: Page) => page.getByTestId('reading');

export async function fixCost(page: Page, row: number, cost: string) {
  await rowDetails(page, row).click();
  await field(page, 'Fixed cost').fill(cost);
  await button(page, 'Back to the list').click();
}

export const LOT: [string, string][] = [
  ['Lugia', '100'],
  ['Ho-Oh', '60'],
  ['Celebi', '40'],
];

export const card = (page: Page, name: string) => button(page, new RegExp(`^${name}, `));
export const toggle = (page: Page) => page.getByRole('switch', { name: 'Add cards to inventory' });
export const today = () => new Shop().on(dayKey(), '00:00');

export async function price(page: Page, action: 'Buy-in' | 'Trade-in', cards: [string, string][]) {
  await button(page, action).click();
  await button(page, 'Price the cards').click();
  await typeRows(page, cards);
}

/** What the deal that is open says its cards cost. */
export async function expectCosts(page: Page, costs: Record<string, string>) {
  for (const [name, cost] of Object.entries(costs)) {
    await expect(card(page, name)).toContainText(`cost $${cost}`);
  }
}

export async function sell(page: Page, name: string) {
  await openTab(page, 'Sell');
  await button(page, 'Complete Sale').click();
  await linkCard(page, name);
  await done(page);
}
