import { expect, test, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { generateRecords } from '../../test/generate';
import { shareList } from '../../test/listImports';
import { Shop } from '../../test/shop';
import { manaBoxList, stockLists } from '../../test/stockLists';
import {
  button,
  choice,
  dayKey,
  done,
  field,
  figure,
  linkCard,
  openApp,
  openTab,
  screen,
  sheet,
} from '../support/app';
import { axeProblems, layoutProblems, settle } from '../support/audit';
import { chooseList } from '../support/sync';

const card = (page: Page, name: string) => page.getByRole('button', { name }).first();

async function previewList(page: Page, content: string | Buffer) {
  await openTab(page, 'Inventory');
  await button(page, 'Import cards').click();
  await chooseList(page, content);
}

async function apply(page: Page) {
  await button(page, 'Apply').click();
  await button(page, 'See inventory').click();
}

async function expectSound(page: Page) {
  await settle(page);
  expect([...(await axeProblems(page)), ...(await layoutProblems(page))]).toEqual([]);
}

test('a collection is in stock in five taps, sells at its cost, and goes in only once', async ({
  page,
}) => {
  const collection = manaBoxList(1200) + stockLists.manaBox.replace(/.*\n/, '');
  await openApp(page);
  await previewList(page, collection);
  await expect(screen(page)).toContainText('2,408 cards in 1,204 rows');
  await expect(screen(page)).toContainText('“Purchase price” may not be what you paid');
  await expect(screen(page)).toContainText('On a wish list (1 row)Line 1202: Black Lotus');
  await expect(button(page, /^Purchase price, .*, Buy price$/)).toBeVisible();
  await expectSound(page);
  await apply(page);

  await field(page, 'Search inventory').fill('foil 138 krenko');
  await expect(card(page, 'Krenko')).toContainText('Foil, German · #138 · Magic 2013');
  await field(page, 'Search inventory').fill('mace');
  await expect(card(page, '+2 Mace')).toContainText('profit unknown');
  await expect(figure(page, 'Potential profit', 'unknown')).toBeVisible();
  await openTab(page, 'Sell');
  await button(page, 'Complete Sale').click();
  await linkCard(page, 'krenko');
  await field(page, 'Total price').fill('10');
  await done(page);
  await expect(page.getByTestId('today-profit')).toHaveText('$5.50');

  await previewList(page, collection);
  await expect(figure(page, 'New cards', '0')).toBeVisible();
  await expect(screen(page)).toContainText('Nothing has changed');
  await expect(button(page, 'Apply')).toBeDisabled();

  await page.reload();
  await openTab(page, 'Inventory');
  await button(page, 'Import cards').click();
  await button(page, 'Undo import').click();
  await button(sheet(page), 'Undo').click();
  await expect(page.getByRole('status')).toContainText('Import undone. Kept 1 item');
  await button(page, 'Back').click();
  await expect(figure(page, 'Potential profit', '$0.00')).toContainText('2 cards');
});

test('the seller mends a spreadsheet’s reading, gives its cost, subscribes, and updates it later', async ({
  page,
}) => {
  const rows = ['A', 'B', 'C', 'D', 'E'].map(name => `${name}ulk;1;2,50;1/2/2026`);
  const list = (first: string) =>
    ['Karta;Qty;Price;Date', first, ...rows, 'Onix;1;about 1'].join('\n');
  await openApp(page, { premium: false });
  await previewList(page, stockLists.cardmarketIds);
  await expect(page.getByRole('alert')).toContainText('product ids but no card names');
  await chooseList(page, list('Mew;2;43,75;1/2/2026'));
  await expect(page.getByRole('alert')).toContainText('No column is recognised');
  await button(page, 'Karta, Mew, Not used').click();
  await expectSound(page);
  await choice(page, 'Name').click();
  await expect(screen(page)).toContainText('Line 8, “about 1”: Sell price is not an amount');

  await choice(page, 'Total paid').click();
  await field(page, 'Total paid').fill('40');
  await expect(screen(page)).toContainText('2 × MewNM$43.75Buy $17.50');
  await button(page, 'Apply').click();
  await expect(screen(page)).toContainText('Choose how the list’s dates are written');
  await choice(page, 'Day first').click();
  await button(page, 'Apply').click();
  await button(page, 'Subscribe').click();
  await expect(figure(page, 'Cards added', '8')).toBeVisible();

  await chooseList(page, list('Mew;3;50;').replaceAll('1/2/2026', ''));
  await choice(page, /^An update of my stock\. Adds no card, and changes 1 price/).click();
  await expect(screen(page)).toContainText('Mew: $43.75 to $50.00');
  await page.getByRole('switch', { name: 'Apply 1 changed count' }).click();
  await expectSound(page);
  await apply(page);
  await expect(card(page, 'Mew')).toHaveAccessibleName(/3 left, Stale, \$50\.00, Buy \$17\.50/);
});

test('Apply waits for what a column holds, and the answers are kept for that header', async ({
  page,
}) => {
  const header = 'Name,Variant,Count,Foil count,Kupno,Price';
  const variant = 'Alternate Art, Staff Stamp, Misprint, PSA 10';
  await openApp(page);
  await previewList(page, `${header}\nOpt,,3,1,0.50,2\nFog,"${variant}",1,,,`);
  await expect(figure(page, 'Total cost', 'Unknown')).toBeVisible();
  await button(page, 'Apply').click();
  await expect(screen(page)).toContainText('Say what “Foil count” holds');
  await expectSound(page);
  await choice(page, 'Among the count').click();
  await choice(page, 'Buy price').click();
  await expect(figure(page, 'Different cards', '3')).toBeVisible();
  await expect(figure(page, 'Copies', '4')).toBeVisible();
  await expect(figure(page, 'Total cost', '$1.50')).toContainText('Leaves out 1 card');
  await expect(figure(page, 'Total price', '$6.00')).toBeVisible();
  await apply(page);
  const caption = page.getByText('Alternate Art, Staff Stamp, Misprint');
  expect(
    await caption.evaluate(text => [
      text.scrollWidth - text.clientWidth,
      text.scrollHeight - text.clientHeight,
    ]),
  ).toEqual([0, 0]);

  await page.reload();
  await previewList(page, `${header}\nMew,,5,2,1.10,2`);
  await expect(figure(page, 'Total cost', '$5.50')).toBeVisible();
  await button(page, 'Forget my choices').click();
  await expect(choice(page, 'Among the count')).toBeVisible();
});

test('the cards shown are repriced, with Undo, and shared as a list whose edits come back', async ({
  page,
}) => {
  await openApp(page);
  await previewList(
    page,
    'Name,Set,Price,Cost\n+2 Mace,Realms,10,4\nFlabébé,Realms,1.05,1\nMew,,7,',
  );
  await apply(page);
  await expect(figure(page, 'Potential profit', '$6.05')).toContainText('leaves out 1');
  await field(page, 'Search inventory').fill('realms');
  await button(page, 'Reprice').click();
  await field(page, 'Percent').fill('10');
  await expect(figure(page, 'Afterwards', '$12.16')).toBeVisible();
  await expectSound(page);
  await button(page, 'Apply').click();
  await expect(card(page, 'Flabébé')).toContainText('$1.16');
  await button(page, 'Undo').click();
  await expect(card(page, 'Flabébé')).toContainText('$1.05');

  await button(page, 'Sort and more').click();
  const download = page.waitForEvent('download');
  await button(page, 'Share list').click();
  const shared = await readFile(await (await download).path());
  expect(String(shared)).toMatch(/\n'\+2 Mace,Realms,.*\r\nFlabébé,Realms,[^\n]*\n$/);
  expect(String(shared)).not.toContain('Buy price');
  await previewList(page, String(shared).replace('Flabébé,Realms,,,NM,1', 'Floette,Realms,,,NM,3'));
  await expect(screen(page)).toContainText('Flabébé: Name “Flabébé” to “Floette”');
  await apply(page);
  await expect(card(page, 'Floette')).toContainText('3 left');
});

test('a list with a card that is held asks what it is, and a purchase can be a buy-in', async ({
  page,
}) => {
  const shop = new Shop().on(dayKey(3));
  shop.addItem();
  shop.stock(shop.buyIn(500), [{ name: undefined }]);
  await openApp(page, { entries: shop.entries });
  await previewList(page, 'Name,Price\nCharizard,100\nPidgey,1');
  await expect(screen(page)).toContainText('1 card from buy-ins or trades with no name yet');
  await button(page, 'Apply').click();
  await expect(screen(page)).toContainText('Say what this list is');
  await choice(page, /^New cards that I bought\. Adds 2 cards, 1 of them/).click();
  await choice(page, 'Total paid').click();
  await field(page, 'Total paid').fill('60');
  await page.getByRole('switch', { name: 'Record it as a buy-in' }).click();
  await page.getByRole('switch', { name: 'Round or adjust the prices' }).click();
  await field(page, 'Minimum').fill('2');
  await expectSound(page);
  await apply(page);
  await expect(button(page, /^Charizard, /)).toContainText(['Buy $10.00', 'Buy $59.41']);
  await expect(card(page, 'Pidgey')).toContainText('$2.00Buy $0.59');
  await openTab(page, 'Sell');
  await expect(button(page, /^Buy-in, .*\$60\.00/)).toBeVisible();
});

test('a list from another device asks whose it is, and leads to Sync', async ({ page }) => {
  const other = new Shop();
  other.addItem({ left: 4 });
  await openApp(page);
  await previewList(page, shareList(other));
  await choice(page, /^From my own other device/).click();
  await button(page, 'Apply').click();
  await expect(screen(page)).toContainText('Sync with your other device first');
  await expectSound(page);
  await button(page, 'Sync').click();
  await expect(button(page, 'Export')).toBeVisible();
});

test('five rows show on a small phone, and the last card of a run comes into view past a filter', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(page, { entries: generateRecords({ orders: 0, items: 80, today: dayKey() }) });
  await openTab(page, 'Inventory');
  const fifth = await button(page, / left, /)
    .nth(4)
    .boundingBox();
  const tabs = await page.getByRole('tablist').boundingBox();
  expect(fifth.y + fifth.height).toBeLessThanOrEqual(tabs.y);

  await button(page, 'Sort and more').click();
  await choice(page, 'Sold').click();
  await button(page, 'Add card').click();
  const typed = { Name: 'Zz Box', Set: 'Jungle', Variant: 'Sealed', 'Sell price': '900' };
  for (const [name, text] of Object.entries(typed)) await field(page, name).fill(text);
  await button(page, 'Save and add another').click();
  await expect(sheet(page)).toContainText('Zz Box saved');
  await expect(field(page, 'Name')).toBeFocused();
  await expect(field(page, 'Set')).toHaveValue('Jungle');
  await expect(field(page, 'Variant')).toHaveValue('');
  const next = {
    Name: 'Zz Slab',
    Number: '#4',
    Variant: 'PSA 9',
    'Buy price': '1',
    'Sell price': '3',
  };
  for (const [name, text] of Object.entries(next)) await field(page, name).fill(text);
  await done(page);
  await expect(card(page, 'Zz Slab, #4 · Jungle, PSA 9')).toBeInViewport();
  await field(page, 'Search inventory').fill('zz');
  await expect(card(page, 'Zz Box, Sealed · Jungle')).toContainText('cost unknown');
});

test('a card that sorts far down a long list leads it once saved, until the next search', async ({
  page,
}) => {
  await openApp(page, { entries: generateRecords({ orders: 0, items: 3700, today: dayKey() }) });
  await openTab(page, 'Inventory');
  for (const name of ['Tidal Aaa', 'Frost Zzz']) {
    await button(page, 'Add card').click();
    await field(page, 'Name').fill(name);
    await field(page, 'Sell price').fill('3');
    await done(page);
    await expect(card(page, name)).toBeInViewport({ ratio: 1 });
    await settle(page);
    await expect(card(page, name)).toBeInViewport({ ratio: 1 });
  }
  await field(page, 'Search inventory').fill('f');
  await expect(card(page, 'Frost Zzz')).toHaveCount(0);
});
