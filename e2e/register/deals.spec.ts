import { expect, test } from '@playwright/test';
import { button, dayKey, done, field, keyIn, openApp, rows, screen } from '../support/app';
import { price, reading, rowDetails, today, typeRows } from '../support/deals';
import { restart } from '../support/disk';
import { storedDraft } from '../support/faults';

test('thirty cards need one tap, the last stays in sight, and a wrong row is found', async ({
  page,
}) => {
  await openApp(page);
  const cards = Array.from({ length: 30 }, (_, at): [string, string] => [
    `Card ${at + 1}`,
    at === 1 ? 'ten' : '10.05',
  ]);
  await price(page, 'Buy-in', cards);
  await expect(reading(page)).toContainText('$291.45');
  for (const row of [30, 31]) {
    await expect(field(page, `Value ${row}`)).toBeInViewport({ ratio: 1 });
  }
  await button(page, 'My own rate').click();
  await field(page, 'Percent of value').fill('65');
  await button(page, 'Keep this rate').click();
  await expect(field(page, 'Amount paid')).toHaveValue('189.44');

  await button(page, 'Done').click();
  await expect(page.getByRole('alert').first()).toContainText('Enter an amount');
  await expect(field(page, 'Value 2')).toBeInViewport({ ratio: 1 });
  await field(page, 'Value 2').fill('0');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(rowDetails(page, 2)).toContainText('$0.00');
  await done(page);

  await restart(page);
  await button(page, 'Trade-in').click();
  await button(page, 'Price the cards').click();
  await button(page, '65%').click();
  await typeRows(page, [['Mew', '10']]);
  await expect(field(page, 'Trade difference')).toHaveValue('6.50');
});

test('names are suggested until the field is left, and double taps act once', async ({ page }) => {
  const shop = today();
  shop.addItem({ name: 'Blastoise' });
  await openApp(page, { entries: shop.entries });
  await price(page, 'Buy-in', []);
  const suggestion = page.getByRole('option', { name: 'Blastoise' });
  await page.keyboard.type('blas');
  await suggestion.click();
  await page.keyboard.type('50\nblas');
  await expect(suggestion).toBeVisible();
  await page.keyboard.type('\n');
  await expect(suggestion).toHaveCount(0);
  await page.keyboard.type('30');

  for (const name of ['70%', 'Fold the cards away', 'Price the cards', 'Done']) {
    await button(page, name).click({ trial: true });
    const { x, y, width, height } = await button(page, name).boundingBox();
    const tap = () => page.touchscreen.tap(x + width / 2, y + height / 2);
    await Promise.all([tap(), tap()]);
  }
  await expect(rows(page)).toHaveAccessibleName(/Blastoise · blas.*-\$56\.00/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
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
