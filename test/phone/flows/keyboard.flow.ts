import { keys } from '../../keys';
import { outOfReach } from '../controls';
import { expect, test } from '../fixture';
import { screens } from '../native/device';
import { boxOf } from '../native/geometry';
import type { View } from '../native/view';
import { addCard, option, RECORD, tab } from '../steps';

test('on a small phone a sale needs no scrolling, and the keyboard hides nothing', async ({
  launch,
}) => {
  const app = await launch({ screen: screens.small });
  await app.tap('Complete Sale');
  expect([...'0123456789', 'Venmo', 'Done'].flatMap(name => app.obstacleTo(name) ?? [])).toEqual(
    [],
  );
  await app.tap('4');
  expect(app.keyboardShown).toBe(false);

  await app.fill('Notes', 'One');
  await app.type('\nTwo\nThree\nFour');
  const notes = boxOf(app.control('Notes'));
  expect(app.keyboardShown).toBe(true);
  expect(notes.y + notes.height).toBeLessThan(boxOf(app.control('Done')).y);
  expect([app.obstacleTo('Notes'), app.obstacleTo('Done')]).toEqual([undefined, undefined]);
  expect(outOfReach(app.process)).toEqual([]);

  // What opens over the form lowers the keyboard, and answers a first tap.
  await app.tap('Browse stock');
  expect(app.keyboardShown).toBe(false);
  await app.tap('Back to the sheet', 'Notes', 'Close');
  expect(app.keyboardShown).toBe(false);
  await app.tap('Keep editing', 'Notes', '5');
  expect(app.keyboardShown).toBe(false);
  await app.tap('Done', 'Cash box');
  await app.fill('Counted', '100');
  expect([app.keyboardShown, app.obstacleTo('Counted')]).toEqual([true, undefined]);
});

test('a field that opens with its overlay brings up the keyboard', async ({ launch }) => {
  const app = await launch({ screen: screens.small });
  await addCard(app, 'Charizard', '10', '25');
  await app.tap('Reprice');
  expect([app.focus, app.keyboardShown]).toEqual(['Percent', true]);
  expect(outOfReach(app.process)).toEqual([]);
});

test('a sheet that takes over the keyboard stays above it', async ({ launch }) => {
  const app = await launch({ screen: screens.small });
  await app.tap('Cash box');
  await app.fill('Float', '800');
  await app.tap('Take out');
  expect([app.focus, app.keyboardShown]).toEqual(['Amount', true]);
  expect([app.obstacleTo('Amount'), app.obstacleTo('Done')]).toEqual([undefined, undefined]);
});

test('what is out of sight takes none of a hardware keyboard’s keys', async ({ launch }) => {
  const app = await launch();
  const { keyboard } = app.process;
  async function typeInAllBut(inSight: View[]) {
    for (const stop of keyboard.tabStops().filter(view => !inSight.includes(view))) {
      keyboard.focus(stop);
      await app.settle();
      await app.type('7\n');
    }
  }

  await typeInAllBut(app.controls());
  expect(app.textOf('today-revenue')).toBe('$0.00');
  expect(app.keyboardShown).toBe(false);
  await app.tap(tab('History'), tab('Sell'), 'Complete Sale');
  expect([app.valueOf('Total price'), app.valueOf('Notes')]).toEqual(['', '']);

  await typeInAllBut(app.controls());
  await app.tap('4', 'Done');
  expect(app.names(RECORD)).toEqual([expect.stringMatching(/^Sale, .*\$4\.00/)]);
  await app.tap('Complete Sale');
  await app.type('12\n');
  await app.tap(tab('History'));
  expect([app.valueOf('Search'), app.names(RECORD).length]).toEqual(['', 2]);
});

test('cards are priced with no keyboard, on keys that stay where they are', async ({ launch }) => {
  const app = await launch({ screen: screens.small });
  await app.tap('Buy-in');
  const place = app.pointOn('5');
  for (const name of [...keys('100+60+40'), '70%']) {
    expect(app.obstacleTo(name)).toBeUndefined();
    await app.tap(name);
    expect([app.keyboardShown, app.pointOn('5')]).toEqual([false, place]);
  }
  expect([app.textOf('amount-due'), app.obstacleTo('Value 4')]).toEqual(['$140.00', undefined]);

  // A name takes the keypad's room for as long as its keyboard is up.
  await app.fill('Card name 3', 'Celebi');
  expect([app.names('5'), app.obstacleTo('Card name 3'), app.obstacleTo('Done')]).toEqual([
    [],
    undefined,
    undefined,
  ]);
  await app.type('\n\nMew\n');
  expect(app.focus).toBe('Value 4');
  await app.type('10');
  await app.tap('Done');
  expect(app.names(RECORD)).toEqual([expect.stringMatching(/Celebi · Mew.*\$147\.00/)]);
});

test('a suggested card is in reach above the keyboard', async ({ launch }) => {
  const app = await launch({ screen: screens.small });
  await addCard(app, 'Charizard', '10', '25');
  await app.tap(tab('Sell'));
  for (const [sheet, name] of [
    ['Complete Sale', 'Card names'],
    ['Trade-in', 'Cards given'],
  ]) {
    await app.tap(sheet);
    await app.fill(name, 'char');
    expect([app.obstacleTo(name), app.obstacleTo(option(/^Charizard/))]).toEqual([
      undefined,
      undefined,
    ]);
    await app.tap('Close', 'Discard');
  }
});

test('the keyboard of a sheet over the keypad’s rows leaves that sheet open', async ({
  launch,
}) => {
  const app = await launch({ screen: screens.small });
  await app.tap('Buy-in', 'Price the cards', '2', '0', 'My own rate');
  expect([app.focus, app.keyboardShown]).toEqual(['Percent of value', true]);
  await app.type('65\n');
  expect(app.valueOf('Amount paid')).toContain('13');
});
