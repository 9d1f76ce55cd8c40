import { expect, type Page } from '@playwright/test';
import { button, field } from './app';

/** Types rows into the card list as a seller does, with Enter between them and no tap. */
export async function typeRows(page: Page, rows: [name: string, value: string][]) {
  await expect(page.getByRole('textbox', { name: /^Card name \d/ }).last()).toBeFocused();
  await page.keyboard.type(rows.map(row => `${row.join('\n')}\n`).join(''));
}

/** The button at the end of a row, whose name holds its condition, copies and cost. */
export const rowDetails = (page: Page, row: number) =>
  button(page, new RegExp(`^Details of row ${row}, `));

export async function fixCost(page: Page, row: number, cost: string) {
  await rowDetails(page, row).click();
  await field(page, 'Fixed cost').fill(cost);
  await button(page, 'Back to the list').click();
}
