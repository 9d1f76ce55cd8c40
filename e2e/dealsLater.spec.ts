import { expect } from '@playwright/test';
import {
  button,
  confirmDelete,
  dayKey,
  done,
  field,
  fillEntry,
  keyIn,
  openApp,
  openTab,
  rows,
  screen,
  sheet,
} from './support/app';
import { card, expectCosts, LOT, reading, rowDetails, sell, today } from './support/deals';
import { restart } from './support/disk';
import { storedDraft } from './support/faults';
import { exportFrom, importTo, twoPhones as test } from './support/sync';

test('a half-priced list survives a kill, Hold and the Paywall', async ({ page }) => {
  const shop = today();
  for (const name of ['A', 'B', 'C']) shop.addItem({ name });
  await openApp(page, { premium: false, entries: shop.entries });
  await button(page, 'Buy-in').click();
  await fillEntry(page, { names: LOT.map(([name]) => name) });
  for (const name of ['Price the cards', '70%']) await button(page, name).click();
  await keyIn(page, '100+6');
  await expect.poll(() => storedDraft(page)).toContain('"keyed":"6"');
  await page.reload();
  await expect(field(page, 'Value 2')).toHaveValue('6');
  await keyIn(page, '0+');

  await button(page, 'Hold').click();
  await expect(button(page, /^Held buy-in \$112\.00/)).toBeVisible();
  await restart(page);
  await button(page, /^Held buy-in/).click();
  await keyIn(page, '40');

  await button(page, 'Done').click();
  await expect(sheet(page)).toContainText('To add these 3, delete 1 inventory card');
  await button(sheet(page), 'Close').click();
  await expect(field(page, 'Amount paid')).toHaveValue('140');
  await button(page, 'Done').click();
  await button(page, 'Subscribe').click();
  await rows(page).click();
  await expectCosts(page, { Lugia: '70.00', 'Ho-Oh': '42.00', Celebi: '28.00' });
});

test('a half-priced list of the first release opens, and 500 rows draw a screenful', async ({
  page,
}) => {
  const shop = today();
  const { id } = shop.buyIn(14_000, { cardCount: 501 });
  await openApp(page, { entries: shop.entries });
  const stored = Array.from({ length: 500 }, (_, at) => ({
    itemId: shop.newId(),
    name: `Card ${at + 1}`,
    condition: 'LP',
    quantity: at === 399 ? '2' : '1',
    sell: at === 400 ? '' : '1',
    cost: at === 399 ? '9' : '',
  }));
  const draft = {
    route: { name: 'DealCards', params: { deal: { id, dayKey: dayKey() } } },
    values: { batchId: shop.newId(), rows: stored },
    target: { id: stored[0].itemId, updatedAt: null },
  };
  await storedDraft(page, JSON.stringify(draft));
  await page.reload();
  await expect(field(page, 'Value 401')).toBeInViewport();
  expect(await page.getByRole('textbox', { name: /^Value/ }).count()).toBeLessThan(45);
  await button(page, 'Show 400 earlier lines').click();
  await expect(rowDetails(page, 400)).toHaveAccessibleName(/LP ×2, cost \$9\.00/);
  await keyIn(page, '1');
  await expect(reading(page)).toContainText('of their $501');

  await expect.poll(() => storedDraft(page)).toContain('version');
  const before = await storedDraft(page);
  await done(page);
  await expect(screen(page)).toContainText('Buy-in saved: $140.00');
  // As if the app had been killed between storing the cards and dropping the draft.
  await expect.poll(() => storedDraft(page)).toBeNull();
  await storedDraft(page, before);
  await page.reload();
  await rows(page).click();
  await expect(button(page, 'Show more of the 500')).toBeVisible();
});

test('untracked money leads to its deals, and a corrected amount reaches their cards', async ({
  page,
}) => {
  const shop = today();
  shop.buyIn(14_000, { cardCount: 3, cardNames: LOT.map(([name]) => name) });
  shop.buyIn(1200, { cardCount: 500 });
  await openApp(page, { entries: shop.entries });
  await openTab(page, 'Analytics');
  await button(page, /^Spent on untracked stock/).click();
  const deal = (name: RegExp) => screen(page).getByRole('group', { name });
  await button(deal(/^500 cards/), 'Add cards to inventory').click();
  await field(page, 'Name of the rest').fill('Bulk cards');
  await field(page, 'The rest, together').fill('50');
  await expect(reading(page)).toContainText('of their $50');
  await done(page);
  await expect(deal(/^500 cards/)).toHaveCount(0);

  await button(deal(/^Lugia/), 'Add cards to inventory').click();
  await field(page, 'Value 1').click();
  await page.keyboard.type('100\n60\n40');
  await expect(sheet(page)).toContainText('70% of their $200');
  await done(page);
  await button(page, 'Go back').click();
  await expect(screen(page)).not.toContainText('untracked');

  await openTab(page, 'Sell');
  await rows(page).filter({ hasText: 'Lugia' }).click();
  await button(page, 'Edit').click();
  await fillEntry(page, { amount: '70' });
  await button(page, 'Done').click();
  await button(page, 'Correct').click();
  await expectCosts(page, { Lugia: '35.00', 'Ho-Oh': '21.00', Celebi: '14.00' });
  await button(page, 'Delete').click();
  await confirmDelete(page);
  await openTab(page, 'Inventory');
  await expect(card(page, 'Bulk cards')).toHaveAccessibleName(/500 left, .*\$38\.00 potential/s);
  await expect(card(page, 'Lugia')).toHaveCount(0);
});

test('two phones that each stock one buy-in end with one set of its cards', async ({
  page,
  other,
}) => {
  const shop = today();
  shop.buyIn(10_000, { cardCount: 2, cardNames: ['Xatu', 'Yanma'] });
  const phones = [
    [page, 'Xatu'],
    [other, 'Yanma'],
  ] as const;
  const files: string[] = [];
  for (const [phone, sold] of phones) {
    await openApp(phone, { entries: shop.entries });
    await rows(phone).click();
    await button(phone, 'Add cards to inventory').click();
    for (const row of [1, 2]) await field(phone, `Value ${row}`).fill('100');
    await done(phone);
    await button(phone, 'Back').click();
    await sell(phone, sold);
    files.push(await exportFrom(phone));
  }
  for (const [phone] of phones) {
    await importTo(phone, files.pop() ?? '');
    await openTab(phone, 'Sell');
    await expect(phone.getByTestId('today-profit')).toHaveText('$100.00');
    await rows(phone).filter({ hasText: 'Buy-in' }).click();
    await expect(button(phone, /^(Xatu|Yanma), NM/)).toHaveText([
      /0 of 1 left · cost \$50\.00/,
      /0 of 1 left · cost \$50\.00/,
    ]);
  }
});
