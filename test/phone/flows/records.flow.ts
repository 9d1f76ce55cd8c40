import { sheets } from '../../fakes/phoneTransfer';
import { screens } from '../native/device';
import { expect, test } from '../fixture';
import { choice, keyIn, RECORD, ringSale, tab } from '../steps';

test('a buy-in and a trade are in History and on their day of the calendar', async ({ launch }) => {
  const app = await launch();
  await app.tap('Buy-in');
  await keyIn(app, '20.5');
  await app.tap('Done', 'Trade-in', choice('I paid them'), '8', 'Done');
  await app.tap(tab('History'), choice('Buy-ins'));
  expect(app.names(RECORD)).toEqual([expect.stringMatching(/^Buy-in, .*\$20\.50/)]);
  await app.tap(choice('Trade-ins'));
  expect(app.names(RECORD)).toEqual([expect.stringMatching(/^Trade-in, .*\$8\.00/)]);

  await app.tap('Calendar', /show the whole month$/);
  expect(app.names(/^January 6, 2027/)).toEqual([expect.stringMatching(/1 buy-in.*1 trade-in/)]);
  await app.swipe(app.pointOn(/^January 13, 2027/), { x: 120, y: 0 });
  expect(app.text()).toContain('December 2026');
  await app.tap('Next month', /^January 5, 2027/);
  expect(app.names(RECORD)).toEqual([]);
  await app.tap(/^January 6, 2027/);
  expect(app.names(RECORD)).toHaveLength(2);
});

test('a row that was swiped open is shut when it shows another record', async ({ launch }) => {
  const app = await launch();
  await app.tap('Buy-in', '7', 'Done', 'Trade-in', '8', 'Done', tab('History'), choice('Buy-ins'));
  await app.swipe(app.pointOn(RECORD), { x: -150, y: 0 });
  expect(app.names(/^Delete$/)).toHaveLength(1);
  await app.tap(choice('Trade-ins'));
  expect(app.names(/^Delete$/)).toEqual([]);
  await app.tap(RECORD);
  expect(app.names(/^Edit$/)).toHaveLength(1);
});

test('a tab that was built ahead shows what has been sold since', async ({ launch }) => {
  const app = await launch();
  await app.wait(5000);
  expect(app.names(/^Calendar$/)).toEqual([]);
  await ringSale(app, '45');
  await app.tap(tab('History'));
  expect(app.names(RECORD)).toEqual([expect.stringContaining('$45.00')]);
  await app.tap(tab('Analytics'));
  expect(app.names(/^Revenue/)).toEqual([expect.stringContaining('$45.00')]);
});

test('a stock list is imported', async ({ launch }) => {
  const app = await launch();
  sheets.chosen = 'Name,Quantity,Buy price,Sell price\nFlabébé,2,1.50,4\nMoss Golem,1,3,12.50\n';
  await app.tap(tab('Inventory'), 'Import cards', 'Choose file', 'Apply', 'Back');
  expect(app.names(/^Flabébé, /)).toEqual([expect.stringContaining('$4.00')]);
  expect(app.names(/^Moss Golem, /)).toEqual([expect.stringContaining('$12.50')]);
});

test('on a tablet a sale is four taps, and its record opens beside the list', async ({
  launch,
}) => {
  const app = await launch({ screen: screens.tablet });
  await ringSale(app, '45');
  await app.tap(tab('History'), RECORD);
  expect(app.pointOn(RECORD).x).toBeLessThan(app.pointOn('Edit').x);
  await app.tap('Edit', '6', 'Done');
  expect(app.names(RECORD)).toEqual([expect.stringContaining('$6.00')]);
});

test('a screen reader’s action deletes a row', async ({ launch }) => {
  const app = await launch();
  await ringSale(app, '7');
  app.process.fabric.emit(app.control(RECORD), 'topAccessibilityAction', { actionName: 'delete' });
  await app.settle();
  await app.tap('Delete');
  expect(app.textOf('today-revenue')).toBe('$0.00');
});

test('after a flight, times and the day of a late sale follow the new zone', async ({ launch }) => {
  const app = await launch({ startedAt: Date.parse('2027-01-07T06:30:00Z') });
  await ringSale(app, '4');
  expect(app.names(RECORD)).toEqual([expect.stringMatching(/1:30\sAM/)]);

  await app.leave();
  app.device.timeZone = 'America/Los_Angeles';
  await app.comeBack();
  await ringSale(app, '5');
  expect(app.names(RECORD)).toEqual([expect.stringMatching(/10:30\sPM.*\$5\.00/)]);
  expect(app.text()).toContain('Jan 6, 2027');
});

test('a Thai phone names the year that the grid shows', async ({ launch }) => {
  const app = await launch({ locale: 'th-TH', timeZone: 'Asia/Bangkok' });
  expect(app.text()).toContain('2027');
  expect(app.text()).not.toContain('2570');
});
