// The specification's twelve acceptance checks, by their numbers.
import { buildCatalog } from '../../../src/shared/services/catalog/build';
import { lineOf } from '../../../src/shared/services/storage/lines';
import { camera } from '../../fakes/phoneCamera';
import { sheets } from '../../fakes/phoneTransfer';
import { viewsInFront } from '../controls';
import { expect, test } from '../fixture';
import { figures, today } from '../sight';
import {
  addCard,
  choice,
  DAY_MS,
  keyIn,
  linkCard,
  openSync,
  option,
  RECORD,
  ringSale,
  swipeDelete,
  tab,
} from '../steps';

test('1, 7, 2 and 3: three sales fill the free plan, and a delete frees a place', async ({
  launch,
}) => {
  const app = await launch({ subscribed: false, settings: { setupDone: false } });
  await app.tap('Skip', 'Complete Sale', '4', '5', 'One card more', 'One card more');
  await app.tap(choice('Venmo'), 'Done');
  expect([app.textOf('today-revenue'), app.textOf('today-cards')]).toEqual(['$45.00', '3']);
  await app.tap(tab('History'));
  expect(app.text()).toMatch(/^Today[^]*^Sale, 3 cards, .*Venmo, .*\$45\.00/m);

  await app.tap(tab('Sell'));
  await ringSale(app, '7', 'Cash');
  await ringSale(app, '8', 'PayPal');
  await app.tap('Complete Sale');
  expect(app.names()).toContain('Subscribe');
  await app.tap('Close', tab('History'));
  expect(app.names(RECORD)).toHaveLength(3);

  await swipeDelete(app, /^Sale, .*Venmo/);
  await app.tap(tab('Sell'));
  await ringSale(app, '9', 'Cash');
  expect(app.textOf('today-revenue')).toBe('$24.00');
  await app.tap(tab('Analytics'));
  expect(app.text()).toMatch(/Cash\b.*2 sales/);
  expect(app.text()).toMatch(/PayPal\b.*1 sale/);
});

test('4 and 5: stock has its potential profit, and is stale on its 61st day', async ({
  launch,
}) => {
  const app = await launch();
  await addCard(app, 'Charizard', '10', '25', '2');
  expect(app.names(/^Charizard, /)).toEqual([expect.stringContaining('$30.00')]);

  app.device.startedAt += 60 * DAY_MS;
  await app.comeBack();
  await app.tap(choice(/^Stale/));
  expect(app.names(/^Charizard, /)).toEqual([]);
  app.device.startedAt += DAY_MS;
  await app.comeBack();
  expect(app.names(/^Charizard, /)).toEqual([expect.stringMatching(/stale/i)]);
});

test('6: a linked sale and a daily cost give the margin', async ({ launch }) => {
  const app = await launch();
  await addCard(app, 'Charizard', '15', '40');
  await app.tap(tab('Sell'), 'Complete Sale');
  await keyIn(app, '40');
  await linkCard(app, 'char');
  await app.tap('Done', tab('Analytics'), 'Daily costs', 'Add cost');
  await app.fill('Label', 'Table');
  await app.fill('Amount', '5');
  await app.tap('Done', 'Back');
  expect(app.text()).toContain('Gross profit: $25.00');
  expect(app.text()).toContain('Net profit: $20.00');
  expect(app.text()).toContain('Margin: 50%');
});

test('8 and 11: offline, names are suggested, and a denied camera stops no sale', async ({
  launch,
}) => {
  const cards = [{ name: 'Charizard', game: 'Pokémon', setName: 'Base' }];
  const catalog = await buildCatalog(JSON.stringify({ version: '1', cards }), () => {});
  const app = await launch({
    settings: { catalogVersion: '1' },
    files: { 'catalog/1.json': lineOf({ format: 1, ...catalog }) },
  });
  camera.allows = false;
  await app.tap('Complete Sale', '9');
  await app.fill('Card names', 'char');
  await app.tap(option(/^Charizard/), 'Camera', 'Open Settings', 'Done');
  expect([app.device.opened, camera.blackScreens]).toEqual([['settings'], 0]);
  expect(app.names(RECORD)).toEqual([expect.stringMatching(/Charizard.*\$9\.00/)]);
});

test('9 and 10: a second import adds nothing, and a delete travels', async ({ launch }) => {
  const first = await launch();
  // One more than the free plan holds, which an import is not bound by.
  for (const price of ['45', '12', '7', '3']) await ringSale(first, price);
  await openSync(first);
  expect(first.text()).toContain('Photo images are not in the file');
  await first.tap('Export', 'Back', tab('Sell'));
  await swipeDelete(first, /^Sale, .*\$3\.00/);
  await openSync(first);
  await first.tap('Export');
  const [withSale, without] = sheets.sent.map(file => file.bytes);

  const second = await launch({ subscribed: false });
  /** Gives the records that the file would add, update and skip, and then today's revenue. */
  async function offer(file, answer: string) {
    sheets.chosen = file;
    await openSync(second);
    await second.tap('Import');
    const { Added, Updated, Skipped } = figures(second);
    await second.tap(answer, 'Back', tab('Sell'));
    return [Added, Updated, Skipped, today(second).revenue];
  }
  expect(await offer(withSale, 'Cancel')).toEqual(['4', '0', '0', '$0.00']);
  expect(await offer(withSale, 'Apply')).toEqual(['4', '0', '0', '$67.00']);
  expect(await offer(withSale, 'Apply')).toEqual(['0', '0', '4', '$67.00']);
  expect(await offer(without, 'Apply')).toEqual(['0', '1', '3', '$64.00']);
  await second.launch();
  expect(second.names(RECORD)).toHaveLength(3);
});

test('12: Dark outlasts a relaunch on a light phone', async ({ launch }) => {
  const app = await launch({ appearance: 'light' });
  const page = () => viewsInFront(app.process).find(view => view.props.role === 'main');
  // A colour is four bytes, of which the last is blue.
  const blueOfPage = () => Uint8Array.of(page().props.backgroundColor)[0];
  expect(blueOfPage()).toBeGreaterThan(200);
  await app.tap(tab('More'), choice('Dark'));
  await app.launch();
  expect(blueOfPage()).toBeLessThan(80);
});
