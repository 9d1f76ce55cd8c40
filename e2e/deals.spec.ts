import { expect } from '@playwright/test';
import {
  button,
  choice,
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
} from './support/app';
import {
  card,
  expectCosts,
  fixCost,
  LOT,
  price,
  reading,
  rowDetails,
  sell,
  today,
  toggle,
  typeRows,
} from './support/deals';
import { restart } from './support/disk';
import { twoPhones as test } from './support/sync';

test('a Done with no amount still leaves the way to Price the cards', async ({ page }) => {
  await openApp(page);
  await button(page, 'Buy-in').click();
  await button(page, 'Done').click();
  await expect(sheet(page).getByRole('alert')).toHaveText('Enter an amount');
  await button(page, 'Price the cards').click();
  await typeRows(page, LOT);
  await button(page, '70%').click();
  await done(page);
  await expect(rows(page)).toContainText('$140.00');
});

test('cards that are counted but not priced are worth one amount together', async ({ page }) => {
  await openApp(page);
  await button(page, 'Buy-in').click();
  await fillEntry(page, { amount: '50', count: '20' });
  await button(page, 'Price the cards').click();
  await typeRows(page, [
    ['Abra', '10'],
    ['Onix', '22'],
  ]);
  await expect(sheet(page)).toContainText('18 cards with no row, worth one amount together');
  await expect(sheet(page).getByRole('alert')).toContainText('every copy takes an equal share');
  await field(page, 'The rest, together').fill('18');
  await expect(sheet(page).getByRole('alert')).toHaveCount(0);
  await done(page);
  await rows(page).click();
  await expect(figure(page, 'Cards in', '20')).toBeVisible();
  await expectCosts(page, { Abra: '10.00', Onix: '22.00' });
});

test('priced cards make the offer, one Done stores it all, and Undo takes it all back', async ({
  page,
}) => {
  await openApp(page);
  await price(page, 'Buy-in', LOT);
  await expect(reading(page)).toHaveText('Their cards are worth $200. Tap a rate');
  await field(page, 'Amount paid').fill('125');
  await expect(sheet(page)).toContainText('62.5% of their $200');
  await button(page, '70%').click();
  await expect(field(page, 'Amount paid')).toHaveValue('140');
  await expect(rowDetails(page, 2)).toContainText('$42.00');
  await done(page);
  await button(page, 'Undo').click();
  await expect(rows(page)).toHaveCount(0);
  await openTab(page, 'Inventory');
  await expect(screen(page)).toContainText('No cards yet');

  await openTab(page, 'Sell');
  await price(page, 'Buy-in', LOT);
  await button(page, '70%').click();
  await button(page, 'Fold the cards away').click();
  await expect(field(page, 'Card count')).toHaveValue('3');
  await choice(page, 'Venmo').click();
  await done(page);
  await expect(rows(page)).toHaveAccessibleName(/Lugia · Ho-Oh \+1 more.*Venmo.*-\$140\.00/);
  await button(page, 'Buy-in').click();
  await expect(toggle(page)).not.toBeChecked();
  await button(page, 'Close').click();

  await restart(page);
  await rows(page).click();
  await expectCosts(page, { Lugia: '70.00', 'Ho-Oh': '42.00', Celebi: '28.00' });
  await button(page, 'Add a forgotten card').click();
  await typeRows(page, [['Mew', '80']]);
  await expect(rowDetails(page, 1)).toContainText('$40.00');
  await done(page);
  await expectCosts(page, { Lugia: '50.00', 'Ho-Oh': '30.00', Celebi: '20.00', Mew: '40.00' });
});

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

test('a row opens to its copies, condition, set and fixed cost', async ({ page }) => {
  await openApp(page);
  await price(page, 'Buy-in', [...LOT, ['Lugia', '10'], ['Slip', '1']]);
  await rowDetails(page, 5).click();
  await button(page, 'Remove row').click();
  await rowDetails(page, 4).click();
  await field(page, 'Quantity').fill('4');
  await choice(page, 'HP').click();
  await field(page, 'Set').fill('Neo Genesis');
  await expect(sheet(page)).toContainText('For all 4 copies together');
  await button(page, 'Back to the list').click();
  await button(page, '60%').click();
  await expect(field(page, 'Amount paid')).toHaveValue('144');

  await fixCost(page, 4, '150');
  await expect(page.getByRole('alert')).toHaveText(
    'The fixed costs are $6.00 more than the deal cost',
  );
  await button(page, 'Done').click();
  await expect(page.getByRole('alert').last()).toContainText('add up to more than');
  await fixCost(page, 4, '4');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await done(page);
  await rows(page).click();
  await expect(figure(page, 'Cards in', '7')).toBeVisible();
  await expect(card(page, 'Lugia').filter({ hasText: 'NM' })).toContainText('cost $70.00');
  await button(page, 'Lugia, HP · 4 of 4 left · cost $4.00').click();
  await expect(screen(page)).toContainText('Neo Genesis');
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

test('a trade shows both sides, and who pays follows until it is typed over', async ({ page }) => {
  const shop = today();
  shop.addItem({ name: 'Blastoise', buyCents: 9000, sellCents: 12_000 });
  await openApp(page, { entries: shop.entries });
  await price(page, 'Trade-in', [['Venusaur', '100']]);
  await button(page, '80%').click();
  await expect(choice(page, 'I paid them')).toBeChecked();
  await choice(page, 'My cards').click();
  await linkCard(page, 'blast', 'Cards given');
  await expect(reading(page)).toHaveText('They pay me $40: my $120 for their $100 at 80%');
  await fillEntry(page, { amount: '30' });
  await expect(reading(page)).toHaveText('They pay me $30: my $120 for their $100 at 90%');

  await button(page, '80%').click();
  await done(page);
  await expect(screen(page)).toContainText('They paid me $40.00');
  await sell(page, 'venu');
  await expect(page.getByTestId('today-profit')).toHaveText('$50.00');
});

test('an even trade has no method, and its cards’ cost comes from Other cost', async ({ page }) => {
  await openApp(page);
  await button(page, 'Buy-in').click();
  await fillEntry(page, { amount: '60', names: ['Mew'] });
  await choice(page, 'Trade-in').click();
  await expect(choice(page, 'I paid them')).toBeChecked();
  await choice(page, 'Even').click();
  await toggle(page).click();
  await field(page, 'Value 1').fill('50');
  await fixCost(page, 1, '20');
  await button(page, 'Done').click();
  await expect(page.getByRole('alert').last()).toContainText('type what you paid for them');
  await field(page, 'Other cost').fill('20');
  await expect(field(page, 'Value 1')).toHaveValue('50');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await done(page);
  await rows(page).click();
  await expectCosts(page, { Mew: '20.00' });
  await expect(screen(page)).not.toContainText('Cash');

  await button(page, 'Back').click();
  await button(page, 'Trade-in').click();
  await expect(toggle(page)).toBeChecked();
  await choice(page, 'Buy-in').click();
  await expect(toggle(page)).not.toBeChecked();
});
