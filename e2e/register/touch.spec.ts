import { expect, test, type Page } from '@playwright/test';
import { button, choice, field, openApp, openTab, rows, sheet } from '../support/app';
import { settle } from '../support/audit';
import {
  allowFreezing,
  doubleTap,
  inOneMoment,
  pointOn,
  tapAt,
  type Point,
} from '../support/doubleTap';
import { smallShop } from '../support/smallShop';

test.use({ reducedMotion: 'no-preference' });

test.beforeEach(async ({ page }) => {
  await allowFreezing(page);
  await openApp(page, smallShop());
  // It comes late, and moves the rows below it.
  await expect(button(page, /Back up$/)).toBeVisible();
});

const isPoint = (target: unknown): target is Point => Object.hasOwn(Object(target), 'x');
const price = (page: Page) => field(page, 'Total price');

test('each way that the screen can change under a thumb leaves a guard there', async ({ page }) => {
  const guardedAfterTap = (at: Point) =>
    inOneMoment(page, async () => {
      await tapAt(page, at);
      await settle(page);
      const under = ({ x, y }: Point) => document.elementFromPoint(x, y).dataset.testid;
      return (await page.evaluate(under, { x: at.x + 3, y: at.y - 2 })) === 'tap-guard';
    });
  for (const [way, target] of [
    ['the touched control is renamed', /^Hide Profit/],
    ['the entry sheet comes', 'Complete Sale'],
    ['the entry sheet goes', 'Close'],
    ['a page comes', /^Sale, Gengar/],
    ['a question comes', 'Delete'],
    ['a question goes', 'Cancel'],
    ['a sheet comes', 'Refund'],
    ['a tap beside a sheet closes it', { x: 195, y: 6 }],
    ['a page goes', 'Back'],
  ] as const) {
    const at = isPoint(target) ? target : await pointOn(button(page, target));
    expect.soft(await guardedAfterTap(at), way).toBe(true);
  }
});

test('the right of Done on an upright tablet does not undo the sale', async ({ page }) => {
  await page.setViewportSize({ width: 744, height: 1024 });
  await openTab(page, 'Inventory');
  await button(page, /^Gengar/).click();
  await button(page, 'Sell').click();
  const undo = button(page, 'Undo');
  await doubleTap(page, await pointOn(button(page, 'Done'), 0.9), () => undo.waitFor());
  await expect(page.getByRole('status')).toContainText('Sale saved');
  await openTab(page, 'Sell');
  await expect(page.getByTestId('today-revenue')).toHaveText('$180.00');
});

test('a Done that asks is not answered by its second tap', async ({ page }) => {
  for (const name of ['Complete Sale', '4', '5', /^Gengar/, '5']) await button(page, name).click();
  const answer = button(page, /^Total \$5/);
  await doubleTap(page, await pointOn(button(page, 'Done')), () => answer.waitFor());
  await button(page, 'Another card, $50').click();
  await expect(page.getByRole('status')).toHaveText('Sale saved: $50.00, Cash');
});

test('a control under a tile waits its 400 ms, while any other touch is instant and 55 types', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await button(page, 'Complete Sale').click();
  const [five, nine] = [await pointOn(button(page, '5')), await pointOn(button(page, '9'))];
  await button(page, 'Close').click();
  const at = await pointOn(button(page, 'Buy-in'));
  const venmo = choice(page, 'Venmo');
  await doubleTap(page, at, () => venmo.waitFor());
  await expect(choice(page, 'Cash')).toBeChecked();
  await tapAt(page, at);
  await expect(venmo).toBeChecked();
  await button(page, 'Close').click();
  await button(page, 'Discard').click();

  await inOneMoment(page, async () => {
    await button(page, 'Complete Sale').tap({ position: { x: 20, y: 20 } });
    await price(page).waitFor();
    for (const key of [five, five, nine]) await tapAt(page, key);
    await expect(price(page)).toHaveValue('559');
  });
});

test('a touch that lands on a guard presses nothing when it lifts after the 400 ms', async ({
  page,
}) => {
  await button(page, /^Includes /).click();
  const chips = button(page, /^Gengar/);
  const at = await pointOn(chips.first());
  const cdp = await page.context().newCDPSession(page);
  await inOneMoment(page, async () => {
    await tapAt(page, at);
    await expect(chips).toHaveCount(1);
    await cdp.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [at] });
  });
  await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  // The next sale's chip has moved up to just that place.
  expect(await pointOn(chips)).toEqual(at);
  await button(page, 'Back').click();
  await expect(button(page, 'Includes $45.00 of sales with cost unknown')).toBeVisible();
});

test('a mouse’s swipe reveals Delete and opens nothing, and its double click is guarded', async ({
  page,
}) => {
  await openTab(page, 'History');
  await rows(page).nth(1).click({ trial: true });
  const row = await rows(page).nth(1).boundingBox();
  await page.mouse.move(row.x + 300, row.y + 30);
  await page.mouse.down();
  await page.mouse.move(row.x + 150, row.y + 30, { steps: 8 });
  await page.mouse.up();
  const { x, y } = await pointOn(button(page, 'Delete'));
  await expect(button(page, 'Edit')).toHaveCount(0);
  await inOneMoment(page, async () => {
    await page.mouse.click(x, y);
    await sheet(page).waitFor();
    await expect(sheet(page).getByTestId('tap-guard')).not.toHaveCount(0);
    await page.mouse.click(x, y, { clickCount: 2 });
  });
  await button(sheet(page), 'Cancel').click();
  await expect(rows(page)).toHaveCount(3);
});

test('thumbs that overlap on keys, a method and Done each act once, in order', async ({ page }) => {
  await button(page, 'Complete Sale').click();
  const four = { id: 1, ...(await pointOn(button(page, '4'))) };
  const six = { id: 2, ...(await pointOn(button(page, '6'))) };
  const cdp = await page.context().newCDPSession(page);
  for (const [first, last] of [
    [four, six],
    [six, four],
  ]) {
    for (const [type, ...touchPoints] of [
      ['touchStart', four],
      ['touchStart', four, six],
      ['touchEnd', first],
      ['touchEnd', last],
    ] as const) {
      await cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
    }
  }
  await button(page, '0').tap();
  await expect(price(page)).toHaveValue('46460');

  const venmo = { id: 2, ...(await pointOn(choice(page, 'Venmo'))) };
  const done = { id: 3, ...(await pointOn(button(page, 'Done'))) };
  const erase = { id: 1, ...(await pointOn(button(page, 'Backspace'))) };
  for (const [type, ...touchPoints] of [
    ['touchStart', erase],
    ['touchStart', erase, venmo],
    ['touchEnd', erase],
    ['touchStart', venmo, done],
    ['touchEnd', venmo],
    ['touchEnd', done],
  ] as const) {
    await cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await expect(page.getByRole('status')).toHaveText('Sale saved: $4,646.00, Venmo');
});
