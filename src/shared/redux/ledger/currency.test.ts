import { openDevice } from '../../../../test/device';
import { Shop } from '../../../../test/shop';
import { changeCurrency, selectCurrencyOpen } from './currency';

test('empty books take a currency with its own decimals, and keep it', async () => {
  await (await openDevice()).dispatch(changeCurrency('JPY'));
  const { records, settings } = (await openDevice()).getState();
  expect([records.currency, settings.currency]).toEqual(Array(2).fill({ code: 'JPY', digits: 0 }));
});

test.each([
  ['a sale', (shop: Shop) => shop.sell(100)],
  ['a card', (shop: Shop) => shop.addItem({})],
])('%s fixes the currency', async (_, add) => {
  const shop = new Shop();
  add(shop);
  const app = await openDevice(shop.entries);
  expect(selectCurrencyOpen(app.getState())).toBe(false);
  await expect(app.dispatch(changeCurrency('EUR'))).rejects.toThrow('no records');
  expect(app.getState().records.currency.code).toBe('USD');
});
