import { expect, test, type Page } from '@playwright/test';
import { cards, days } from '../test/fixtures/shop-2.0.0/figures.json';
import { LAST_AFTERNOON, releasedFile, releasedFolder, releasedValues } from '../test/releasedShop';
import {
  button,
  choice,
  dollars,
  done,
  expectFigures,
  openTab,
  screen,
  sheet,
} from './support/app';
import { card } from './support/deals';
import { storedDraft } from './support/faults';
import { storedFiles, storeValue } from './support/photos';
import { seedStorage } from './support/seed';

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

test('what 2.0.0 put on hold resumes, and saves what it held', async ({ page }) => {
  await page.goto('/');
  await expect(button(page, /^Held /)).toHaveCount(3);
  for (const name of [
    /^Held sale \$45\.00/,
    /^Held buy-in \$56\.00/,
    /^Held trade-in .?\$15\.00/,
  ]) {
    await button(page, name).click();
    await done(page);
  }

  await expect(button(page, /^Held /)).toHaveCount(0);
  // The sale adds $45, for Tidal Oracle, which cost $18, and a card of unknown cost.
  await expectToday(page, '$19.00', '-1', '$8.27');
  await expect(button(page, /^Sale, Tidal Oracle · Fog Piper, .*Venmo.*1 photo$/)).toBeVisible();
  // $129, less $56 for the buy-in, and $15 from the trade.
  await expectInBox(page, '$88.00');
  await expectStock(page, [
    ['Tidal Oracle', '1 left'],
    ['Marsh King', '$50.00', 'Buy $35.00'],
    ['Copper Wasp', '$30.00', 'Buy $21.00'],
    ['Opal Serpent', '$100.00', 'Buy $43.40'],
  ]);
});

/** Launches the app with this form left open, taps Done, and answers the question that it asks. */
async function finishDraft(page: Page, name: string, answer?: string) {
  await test.step(name, async () => {
    await storedDraft(page, String(releasedFile(`drafts/${name}.json`)));
    await page.goto('/');
    await button(page, 'Done').click();
    if (answer) await button(sheet(page), answer).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect.poll(() => storedDraft(page)).toBeNull();
  });
}

test('each sale, deal and refund that 2.0.0 left open saves what it held', async ({ page }) => {
  for (const name of ['sale', 'buy-in', 'trade', 'refund', 'sale-edit']) {
    await finishDraft(page, name);
  }
  await finishDraft(page, 'buy-in-edit', 'Correct');

  // A $32 sale of two cards that cost $14.60 and $4, and $38 back for a card that cost $20.
  await expectToday(page, '-$32.00', '-2', '-$23.33');
  // $129, with $20 of the sale, less $24 for the buy-in and $6 for the trade.
  await expectInBox(page, '$119.00');
  await openTab(page, 'History');
  await expect(button(page, /^Sale, Moss Golem · Sky Whale, /)).toHaveAccessibleName(
    /\$48\.00, Profit \$24\.00/,
  );
  await expectStock(page, [
    ['Ember Wyrm', '5 left'],
    ['Gale Hawk', '$25.00', 'Buy $15.00'],
    ['Rust Hound', '$15.00', 'Buy $9.00'],
    ['Lantern Eel', 'Buy $26.40'],
  ]);
  await expect(card(page, 'Cinder Fox')).not.toContainText('1 left');
  await expect(card(page, 'Wax Toad')).toHaveCount(0);
});

test('each card, cost and show that 2.0.0 left open saves what it held', async ({ page }) => {
  for (const name of ['card', 'card-edit', 'deal-cards', 'cost', 'show']) {
    await finishDraft(page, name);
  }
  await finishDraft(page, 'card-restock', 'Recount');

  await expectInBox(page, '$116.50');
  await expectStock(page, [
    ['Velvet Bat', 'Foil · #17 · Dusk', '3 left', '$16.00', 'Buy $7.00'],
    ['Lantern Eel', '$26.00', 'Buy $22.00'],
    ['Bulk cards', '11 left', '$2.00', 'Buy $1.00'],
    ['Snow Hare', '$38.00', 'Buy $19.00'],
    ['Booster pack', '34 left', 'Buy $3.00'],
  ]);
  await openTab(page, 'Analytics');
  await expect(choice(page, 'Sunday Swap')).toBeVisible();
});
