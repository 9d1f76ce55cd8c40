import { expect, test, type Page } from '@playwright/test';
import { drafts, entries } from '../test/fixtures/drafts-1.json';
import { button, done, figure, openApp, openTab, rows, screen } from './support/app';
import { storedDraft } from './support/faults';

// The fixture holds a draft of each form, and its records, as the first release stored them.

async function finish(page: Page, draft: object) {
  await storedDraft(page, JSON.stringify(draft));
  await page.reload();
  await done(page);
  await expect.poll(() => storedDraft(page)).toBeNull();
}

test('each form that the first release left open comes back, and saves what it held', async ({
  page,
}) => {
  await page.clock.setFixedTime(new Date('2027-01-06T16:00:00-05:00'));
  await openApp(page, { entries });
  for (const name of ['itemEdit', 'item', 'dealCards', 'cost', 'edit', 'trade', 'sale']) {
    await test.step(name, () => finish(page, drafts[name]));
  }

  await expect(page.getByTestId('today-revenue')).toHaveText('$72.50');
  await expect(page.getByTestId('today-profit')).toHaveText('$62.50');
  await expect(button(page, /^Trade-in, Mew, .*-\$12\.00/)).toBeVisible();
  await rows(page).filter({ hasText: 'Venmo' }).click();
  await expect(screen(page)).toContainText('Top loader');
  await button(page, 'Back').click();
  await openTab(page, 'Inventory');
  for (const [name, ...facts] of [
    ['Charizard', '3 left', '$30.00'],
    ['Gengar', '2 left', 'Buy $32.00'],
    ['Lugia', 'Buy $105.00'],
    ['Celebi', 'Buy $35.00'],
  ]) {
    const row = button(page, new RegExp(`^${name}, `));
    for (const fact of facts) await expect(row).toContainText(fact);
  }
  await openTab(page, 'Analytics');
  await expect(figure(page, 'Daily costs', '$12.50')).toBeVisible();
});
