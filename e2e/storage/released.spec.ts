import { expect, test, type Page } from '@playwright/test';
import { cards, days } from '../../test/fixtures/shop-2.0.0/figures.json';
import { LAST_AFTERNOON, releasedFolder, releasedValues } from '../../test/releasedShop';
import { button, dollars, expectFigures, openTab, screen, sheet } from '../support/app';
import { card } from '../support/deals';
import { storedFiles, storeValue } from '../support/photos';
import { seedStorage } from '../support/seed';

// Tall enough for every card and every record of a day to be drawn.
test.use({ viewport: { width: 420, height: 3600 } });

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: LAST_AFTERNOON });
  const ledger = releasedFolder('ledger').map(([name, bytes]) => [name, String(bytes)]);
  await seedStorage(page, { files: Object.fromEntries(ledger) });
  for (const [key, text] of releasedValues()) await storeValue(page, key, text);
  const pictures = releasedFolder('photos').map(([name]) => name);
  await storedFiles(page, 'photos', pictures);
});

async function expectToday(page: Page, revenue: string, cardsSold: string, profit: string) {
  await expect(page.getByTestId('today-revenue')).toHaveText(revenue);
  await expect(page.getByTestId('today-cards')).toHaveText(cardsSold);
  await expect(page.getByTestId('today-profit')).toHaveText(profit);
}

async function expectInBox(page: Page, expected: string) {
  await button(page, /^Cash box/).click();
  await expectFigures(page, { Expected: expected });
  await button(page, 'Back').click();
}

async function expectStock(page: Page, rows: string[][]) {
  await openTab(page, 'Inventory');
  for (const [name, ...facts] of rows) {
    const row = facts.reduce((found, hasText) => found.filter({ hasText }), card(page, name));
    await expect(row, `${name}: ${facts.join(', ')}`).toHaveCount(1);
  }
}

test('a shop stored by 2.0.0 opens with its figures, pins and own rate', async ({ page }) => {
  await page.goto('/');
  await expectToday(page, '-$26.00', '-3', '-$18.73');
  await expectInBox(page, '$129.00');

  await button(page, 'Complete Sale').click();
  await expect(button(sheet(page), /^(Dollar box|Booster pack), /)).toHaveText([
    /Dollar box/,
    /Booster pack/,
  ]);
  await button(page, 'Close').click();
  await button(page, 'Buy-in').click();
  await button(page, 'Price the cards').click();
  await expect(button(page, '65%')).toBeVisible();
  await button(page, 'Close').click();

  await openTab(page, 'History');
  const saturday = screen(page).getByTestId('day-2027-01-09');
  await expect(saturday).toContainText(dollars(days['2027-01-09'].revenueCents));
  await expect(saturday).toContainText(`Profit ${dollars(days['2027-01-09'].grossCents)}`);
  await expectStock(
    page,
    cards
      .filter(({ left, sellCents }) => left > 0 && sellCents > 0)
      .map(({ name, left, sellCents }) => [name, `${left} left`, dollars(sellCents)]),
  );
});
