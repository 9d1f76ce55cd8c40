import { expect, type Page } from '@playwright/test';
import type { StoredRecord } from '../../src/shared/ledger/model/records';
import { button, openApp, openTab, screen } from './app';

export const day = (page: Page, date: string) => button(page, new RegExp(`^${date}(,|$)`));
export const month = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });

const unfold = (page: Page) => button(page, /show the whole month$/).click();

/** Chooses a day of the month that a folded calendar is on. */
export async function choose(page: Page, date: string) {
  await unfold(page);
  await day(page, date).click();
}

export async function showCalendar(page: Page) {
  await openTab(page, 'History');
  await button(page, 'Calendar').click();
}

export async function openCalendar(page: Page, entries: StoredRecord[] = [], premium = true) {
  await openApp(page, { entries, premium });
  await showCalendar(page);
  await expect(screen(page).getByText('Reading older records…')).toHaveCount(0);
}
