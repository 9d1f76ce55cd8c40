import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { ledgerOf, openDevice } from '../../../../test/device';
import { Shop } from '../../../../test/shop';
import { changeSettings } from './settingsSlice';

jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-share', () => ({}));

const storage = createAsyncStorage('card-shop-point');

async function shopWithASale() {
  const shop = new Shop();
  shop.sell(4500);
  const app = await openDevice(shop.entries);
  await app.dispatch(changeSettings({ premiumActive: true, appearance: 'dark' }));
  return app;
}

describe.each(['{"route":{"na', '', '\0\0\0', '7'])('a value torn to %j', torn => {
  test.each([
    ['settings', /settings were damaged/],
    ['draft', /form that was open/],
    ['held', /on hold/],
  ])('in %s opens the records and is named once', async (key, message) => {
    const { settings } = (await shopWithASale()).getState();
    await storage.setItem(key, torn);
    const app = await openDevice();
    expect(ledgerOf(app).liveCounts.sale).toBe(1);
    expect(app.getState()).toMatchObject({
      session: { phase: 'open' },
      settings,
      toasts: { problems: [expect.stringMatching(message)] },
    });
    expect((await openDevice()).getState().toasts.problems).toEqual([]);
  });
});

test('one setting of the wrong kind costs no other', async () => {
  const { settings } = (await shopWithASale()).getState();
  await storage.setItem('settings', JSON.stringify({ ...settings, pinnedIds: 7 }));
  expect((await openDevice()).getState().settings).toEqual(settings);
});
