import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { camera } from '../../fakes/phoneCamera';
import { sheets } from '../../fakes/phoneTransfer';
import type { App } from '../app';
import { outOfReach, type Name } from '../controls';
import { expect, test } from '../fixture';
import { screens } from '../native/device';
import { addCard, choice, outwaitToast, RECORD, tab } from '../steps';

const NAVIGATION = join(__dirname, '../../../src/navigation');
const routes = readdirSync(NAVIGATION).flatMap(file =>
  [...readFileSync(join(NAVIGATION, file), 'utf8').matchAll(/\.Screen\s+name="(\w+)"/g)].map(
    match => match[1],
  ),
);

/** The routes that the controls in front are on. */
function routesInFront(app: App): string[] {
  const names = [];
  for (let fiber = app.controls()[0].fiber; fiber; fiber = fiber.return) {
    names.push(fiber.memoizedProps?.route?.name);
  }
  return names;
}

test('a small phone stops at every screen, where each control is in reach', async ({ launch }) => {
  const app = await launch({ screen: screens.small, settings: { setupDone: false } });
  const visited = new Set();
  async function stopAfter(...names: Name[]) {
    await app.tap(...names);
    await outwaitToast(app);
    expect.soft(outOfReach(app.process), `After ${JSON.stringify(names.at(-1))}`).toEqual([]);
    for (const route of routesInFront(app)) visited.add(route);
  }

  await stopAfter();
  await stopAfter('Skip');
  await stopAfter(tab('More'), /^Currency/);
  await app.tap('Close');
  await addCard(app, 'Charizard', '10', '25');
  await stopAfter();
  await stopAfter(/^Charizard, /);
  await stopAfter('Bought more');
  await stopAfter('Close', 'Add a cost');
  await stopAfter('Close', 'Edit');
  await stopAfter(/^Acquired date/);
  await stopAfter('Close', 'Close', 'Back', 'Sort and more', 'Losses');
  await stopAfter('Back', 'Import cards');
  sheets.chosen = 'Name,Quantity,Price\nEmber Wyrm,2,12.50\nMoss Golem,many,3\n';
  await stopAfter('Choose file');

  camera.shots = [{ name: 'table' }];
  await stopAfter('Back', tab('Sell'), 'Complete Sale', '4', '5', 'Camera');
  await stopAfter('More ways to pay');
  await stopAfter('Close', 'Done');
  await stopAfter('Trade-in', 'Price the cards', '9', '70%');
  await stopAfter(/^Details of card 1/);
  await stopAfter('Back to the list', choice('My cards'), '2', '5', /^Charizard, /);
  await stopAfter('Close', 'Discard', 'Buy-in', '9');
  await stopAfter('Done', 'Cash box');

  await stopAfter('Take out');

  await stopAfter('Close', 'Back', tab('History'));
  await stopAfter(/^Includes .* cost unknown$/);
  await stopAfter('Back', RECORD);
  await stopAfter('Refund');
  await stopAfter('Close', 'Back', 'Calendar');
  await stopAfter('Shows', 'Name a show');
  await app.fill('Name', 'Winter Expo');
  await stopAfter('Done');
  await stopAfter(/^Winter Expo, /);

  await stopAfter('Back', 'Back', 'Back', tab('Analytics'));
  await stopAfter(/^Spent on untracked stock/);
  await stopAfter('Back', /^Revenue, /);
  await stopAfter('Back', 'Daily costs');
  await stopAfter('Add cost');

  await stopAfter(
    'Close',
    'Back',
    tab('Inventory'),
    /^Charizard, /,
    'Edit',
    'It is someone else’s',
  );
  await app.fill('Owner', 'Friend');
  await app.fill('Owner’s percentage', '80');
  await stopAfter('Done', 'Back', tab('More'));
  await stopAfter('Tax and fees');
  await stopAfter('Close', 'Owed');
  await stopAfter(/^Friend, /);
  await stopAfter('Record a payout');
  await stopAfter('Close', 'Back', 'Back', /^Photo wall/);
  await stopAfter(/^Photo/);
  await stopAfter('Close', 'Back', /^Sync/);
  await stopAfter('Back', /^Card database/);
  await stopAfter('Back', /^Premium, /);
  expect(routes.filter(route => !visited.has(route))).toEqual([]);
});
