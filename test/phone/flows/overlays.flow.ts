import { sheets } from '../../fakes/phoneTransfer';
import { expect, test } from '../fixture';
import { screens } from '../native/device';
import { boxOf } from '../native/geometry';
import { addCard, keyIn, linkCard, tab } from '../steps';

test('one question follows another at once', async ({ launch }) => {
  const app = await launch();
  await addCard(app, 'Charizard', '10', '25', '3');
  await app.tap(tab('Sell'), 'Complete Sale');
  await keyIn(app, '25');
  await linkCard(app, 'char');
  await app.tap('Done', tab('Inventory'), /^Charizard, /, 'Edit');
  await app.fill('Buy price', '12');
  await app.fill('Quantity', '1');
  await app.tap('Done', /recount|count was wrong/i, 'Correct past sales', 'Back', tab('Sell'));
  expect(app.textOf('today-profit')).toBe('$13.00');
});

test('a toast from an earlier action keeps clear of Apply', async ({ launch }) => {
  const app = await launch({ screen: screens.small });
  sheets.chosen = 'Name,Quantity,Price\nEmber Wyrm,2,12.50\n';
  await addCard(app, 'Charizard', '10', '25');
  await app.tap('Sort and more', 'Import cards', 'Choose file');
  expect([app.obstacleTo('Undo'), app.obstacleTo('Apply')]).toEqual([undefined, undefined]);
  const undo = boxOf(app.control('Undo'));
  expect(undo.y + undo.height).toBeLessThan(boxOf(app.control('Apply')).y);
});
