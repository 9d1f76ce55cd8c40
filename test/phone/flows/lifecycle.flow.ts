import { phone } from '../../fakes/phoneFiles';
import { expect, test } from '../fixture';
import { RECORD, tab } from '../steps';

test('a draft outlasts a kill and a full disk, and its sale outlasts another kill', async ({
  launch,
}) => {
  const app = await launch();
  await app.tap('Complete Sale', '4');
  const lift = await app.land(app.pointOn('5'));
  await lift();
  // No timer runs between the last key and the kill.
  await app.leave();
  await app.launch();
  expect(app.valueOf('Total price')).toBe('45');

  phone.freeBytes = 20;
  await app.tap('Done');
  expect(app.text()).toMatch(/^Not saved/m);
  phone.freeBytes = Infinity;
  await app.tap('Done');
  await app.launch();
  expect(app.names(RECORD)).toEqual([expect.stringContaining('$45.00')]);
});

test('a sale that is killed halfway through Hold comes back once', async ({ launch }) => {
  const app = await launch();
  await app.tap('Complete Sale', '4', '5');
  const lift = await app.land(app.pointOn('Hold'));
  await lift();
  const { values } = app.device;
  for (let ms = 0; ms < 100 && !values.has('held'); ms += 1) await app.wait(1);
  expect([values.has('held'), values.has('draft')]).toEqual([true, true]);
  await app.launch();
  await app.tap('Done');
  expect([app.textOf('today-revenue'), app.names(/^Held/)]).toEqual(['$45.00', []]);
});

test('Android’s Back closes one thing at a time, and leaves the app last', async ({
  launch,
  platform,
}) => {
  test.skip(platform === 'ios');
  const app = await launch();
  await app.tap('Complete Sale');
  await app.back();
  await app.tap('Complete Sale', '4');
  await app.fill('Notes', 'Regular');
  await app.back();
  expect(app.keyboardShown).toBe(false);
  await app.back();
  expect(app.names()).toContain('Discard');
  await app.back();
  expect(app.valueOf('Notes')).toBe('Regular');
  await app.tap('Done', tab('History'), RECORD);
  await app.back();
  expect(app.names()).toContain('Calendar');
  await app.back();
  expect([app.names('Complete Sale').length, app.process.inFront()]).toEqual([1, true]);
  await app.back();
  expect(app.process.inFront()).toBe(false);
});
