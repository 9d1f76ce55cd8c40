import type { Page } from '@playwright/test';
import { Shop } from '../../test/shop';
import { button, dayKey } from './app';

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

export const card = (page: Page, name: string) => button(page, new RegExp(`^${name}, `));
export const today = () => new Shop().on(dayKey(), '00:00');

export async function price(page: Page, action: 'Buy-in' | 'Trade-in', cards: [string, string][]) {
  await button(page, action).click();
  await button(page, 'Price the cards').click();
  await typeRows(page, cards);
}
