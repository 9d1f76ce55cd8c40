import { expect, type Page } from '@playwright/test';
import { link, Shop } from '../test/shop';
import {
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
import { exportFrom, importTo, twoPhones as test } from './support/sync';

const card = (page: Page, name: string) => button(page, new RegExp(`^${name}, `));

/** A shop whose records are on the tests' today, and were made an hour ago. */
function shopToday() {
  const shop = new Shop();
  shop.now = Date.now() - 3_600_000;
  return Object.defineProperty(shop, 'today', { value: dayKey() });
}

function lotOfOne() {
  const shop = shopToday();
  const deal = shop.buyIn(10000, { cardNames: ['Lugia'] });
  const [item] = shop.stock(deal, [{ name: 'Lugia', sellCents: 15000 }]);
  return { shop, item };
}

const openBoth = (pages: Page[], { entries }: Shop) =>
  Promise.all(pages.map(page => openApp(page, { entries })));

async function swap(a: Page, b: Page, checkOnA?: () => Promise<void>) {
  const [fromA, fromB] = [await exportFrom(a), await exportFrom(b)];
  await importTo(a, fromB, checkOnA);
  await importTo(b, fromA);
  await Promise.all([a, b].map(page => openTab(page, 'Sell')));
}

async function openRecord(page: Page, segment: string) {
  await openTab(page, 'History');
  await choice(page, segment).click();
  await rows(page).first().click();
}

/** Saves the open sheet, gives its question this answer, and resolves with the question's text. */
async function doneWith(page: Page, answer: string) {
  await button(page, 'Done').click();
  await expect(button(page, answer)).toBeVisible();
  const question = await sheet(page).innerText();
  await button(page, answer).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  return question;
}

async function correctBuyIn(page: Page, amount: string) {
  await openRecord(page, 'Buy-ins');
  await button(page, 'Edit').click();
  await fillEntry(page, { amount });
  return doneWith(page, 'Correct');
}

async function sell(page: Page, name: string, units?: string) {
  await button(page, 'Complete Sale').click();
  await linkCard(page, name);
  if (units) await field(page, `Units of ${name}`).fill(units);
  await done(page);
}

async function openCard(page: Page, name: string) {
  await openTab(page, 'Inventory');
  await card(page, name).first().click();
}

async function changeQuantity(page: Page, quantity: string, reason: string) {
  await button(page, 'Edit').click();
  await field(page, 'Quantity').fill(quantity);

  return doneWith(page, reason);
}

test('case 24: a fixed sale outlives a correction of its buy-in, and the import names it', async ({
  page,
  other,
}) => {
  const { shop, item } = lotOfOne();
  shop.sell(1500, { links: [link(item)] });
  const gone = shop.sell(700, { cardNames: ['Pichu'] });
  await openBoth([page, other], shop);
  await swipeDelete(other, rows(other).filter({ hasText: gone.cardNames[0] }));
  await expect(sheet(other)).toContainText(/Pichu, \w+ \d+, \d{4}: \$7\.00, Cash\./);
  await confirmDelete(other);
  await openRecord(other, 'Orders');
  await button(other, 'Edit').click();
  await fillEntry(other, { amount: '150' });
  await done(other);
  await button(other, 'Back').click();
  expect(await correctBuyIn(page, '90')).toContain('Past profit rises by $10.00');
  await button(page, 'Back').click();

  await swap(page, other, async () => {
    await button(page, /^Updated 2 /).click();
    await expect(page.getByRole('listitem')).toHaveText([
      /^Sale of Pichu, .*Will be deleted: \$7\.00$/,
      /^Sale of Lugia, .*Total price: \$15\.00 → \$150\.00$/,
    ]);
  });
  for (const phone of [page, other]) {
    await expect(phone.getByTestId('today-revenue')).toHaveText('$150.00');
    await expect(phone.getByTestId('today-profit')).toHaveText('$60.00');
  }
});

test('case 26: a sale takes the cost that the other phone corrected', async ({ page, other }) => {
  await openBoth([page, other], lotOfOne().shop);
  await correctBuyIn(page, '60');
  await button(page, 'Back').click();
  await sell(other, 'Lugia');
  await swap(page, other);
  for (const phone of [page, other]) {
    await phone.reload();
    await expect(phone.getByTestId('today-profit')).toHaveText('$90.00');
  }

  await openRecord(page, 'Buy-ins');
  await button(page, 'Delete').click();
  await expect(sheet(page)).toContainText('1 card from it has been sold or traded');
  await expect(sheet(page)).not.toContainText('leave inventory');
  await button(sheet(page), 'Edit').click();
  await expect(field(page, 'Amount paid')).toHaveValue('60');
});

test('case 30: a recount does not take off the other phone’s sales twice', async ({
  page,
  other,
}) => {
  const shop = shopToday();
  shop.addItem({ left: 10 });
  await openBoth([page, other], shop);
  await sell(other, 'Charizard', '3');
  await openCard(page, 'Charizard');
  await changeQuantity(page, '7', 'Recount');
  await button(page, 'Back').click();
  await swap(page, other);
  for (const phone of [page, other]) {
    await openCard(phone, 'Charizard');
    await expect(figure(phone, 'Left', '7 of 10')).toBeVisible();
    await expect(screen(phone)).toContainText('Recount: 7 on hand');
  }
});

test('case 33: a copy bought later is no part of the deal', async ({ page }) => {
  const shop = shopToday();
  const prices = Object.entries({ Lugia: 10000, Mew: 6000, Pichu: 4000 });
  shop.stock(
    shop.buyIn(14000),
    prices.map(([name, sellCents]) => ({ name, sellCents })),
  );
  await openApp(page, { entries: shop.entries });
  await sell(page, 'Lugia');
  await openCard(page, 'Lugia');
  await button(page, 'Bought more').click();
  await field(page, 'Buy price').fill('80');
  await expect(sheet(page)).toContainText('a new batch, outside the deal');
  await done(page);
  await expect(screen(page)).toContainText('Bought 1 more at $80.00, as a new batch');
  await button(page, 'Back').click();
  await correctBuyIn(page, '150');
  for (const [name, cost] of Object.entries({ Lugia: '$75.00', Mew: '$45.00', Pichu: '$30.00' })) {
    await expect(card(page, name)).toContainText(cost);
  }
  await button(page, 'Back').click();
  await openTab(page, 'Inventory');
  await expect(card(page, 'Lugia').filter({ hasText: '1 left' })).toContainText('Buy $80.00');
});

test('case 39: a stolen card is a loss, shown as one, and can be undone', async ({ page }) => {
  const shop = shopToday();
  shop.addItem({ buyCents: 13000, sellCents: 20000 });
  await openApp(page, { entries: shop.entries });
  await openCard(page, 'Charizard');
  expect(await changeQuantity(page, '0', 'Lost or damaged')).toContain('$130.00 comes off');
  await button(page, 'Back').click();
  await expect(card(page, 'Charizard')).toContainText('Lost');
  await choice(page, 'Sold').click();
  await expect(card(page, 'Charizard')).toHaveCount(0);
  await choice(page, 'All').click();

  await openTab(page, 'Analytics');
  const figures = {
    Revenue: '$0.00',
    'Gross profit': '$0.00',
    Losses: '$130.00',
    'Net profit': '-$130.00',
  };
  for (const [label, value] of Object.entries(figures)) {
    await expect(figure(page, label, value)).toBeVisible();
  }
  await openTab(page, 'History');
  await button(page, 'Calendar').click();
  await button(page, 'All totals').click();
  await expect(figure(page, 'Losses', '$130.00')).toBeVisible();
  await button(page, 'Back').click();

  await openCard(page, 'Charizard');
  await button(page, /^Undo Lost or damaged: 1/).click();
  await expect(sheet(page)).toContainText('1 card will return to stock');
  await button(sheet(page), 'Undo').click();
  await expect(figure(page, 'Left', '1 of 1')).toBeVisible();

  await button(page, 'Delete').click();
  await button(page, 'Lost or damaged').click();
  await expect(screen(page)).toContainText('No cards yet');
  await button(page, 'Undo').click();
  await expect(card(page, 'Charizard')).toContainText('1 left');
  await button(page, 'Redo').click();
  await openTab(page, 'Analytics');
  await expect(figure(page, 'Net profit', '-$130.00')).toBeVisible();
});

test('an oversold card is put right with a recount', async ({ page }) => {
  const { shop, item } = lotOfOne();
  const sale = shop.sell(15000, { links: [link(item)] });
  shop.apply([['orders', { ...sale, id: shop.newId() }]]);
  await openApp(page, { entries: shop.entries });
  await openCard(page, 'Lugia');
  await button(page, 'Recount: none left').click();
  await expect(figure(page, 'Left', '0 of 2')).toBeVisible();
  await expect(screen(page)).not.toContainText('Oversold');
  await expect(rows(page).filter({ hasText: 'Profit $100.00' })).toHaveCount(2);
});
