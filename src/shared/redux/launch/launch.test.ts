import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { importTo, ledgerOf, openDevice } from '../../../../test/device';
import { fileWith, plain } from '../../../../test/exports';
import { phone } from '../../../../test/fakes/phoneFiles';
import { Shop } from '../../../../test/shop';
import { ledgerPath } from '../../../../test/storeRig';
import { addedByForm } from '../../ledger/changes/stock/items';
import { storedDraft } from '../../services/drafts';
import { changeSettings } from '../session/settingsSlice';
import { createAppStore } from '../store';
import { launch } from './launch';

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

test.each([
  ['a loss', { left: 0, reason: 'lost' }],
  ['a recount', { left: 5, reason: 'recount' }],

  ['a buy price', { buyCents: 900 }],
])('a card’s form that has stored only %s does not come back', async (_, fields) => {
  const shop = new Shop().on('2026-12-01');
  const [item] = shop.stock(shop.buyIn(1000), [{ name: 'Lugia' }]);
  const formId = shop.newId();
  const { id, updatedAt } = item;
  const target = { id, updatedAt, besides: addedByForm(formId, shop.today) };
  async function draftAtLaunch() {
    await openDevice(shop.entries);
    await storedDraft.write({ route: { name: 'ItemForm' }, values: {}, target });
    return (await openDevice()).getState().session.draft;
  }
  expect(await draftAtLaunch()).toMatchObject({ target });
  shop.editItem(item, { ...fields, formId });
  expect(await draftAtLaunch()).toBeNull();
});

test('one setting of the wrong kind costs no other', async () => {
  const { settings } = (await shopWithASale()).getState();
  await storage.setItem('settings', JSON.stringify({ ...settings, pinnedIds: 7 }));
  expect((await openDevice()).getState().settings).toEqual(settings);
});

describe('books in yen on a phone set to dollars', () => {
  const YEN = { code: 'JPY', digits: 0 };
  const header = () => ledgerPath('header.jsonl');

  async function reopened(text, chosen?) {
    if (text === null) phone.files.delete(header());
    else phone.put(header(), text);
    const app = createAppStore();
    await app.dispatch(launch(chosen));
    const { session, records } = app.getState();
    return session.phase === 'open' ? records.currency : session.phase;
  }

  let whole;
  beforeEach(async () => {
    await importTo(await openDevice(), fileWith({ currency: 'JPY', orders: [plain.order] }));
    whole = phone.text(header());
  });

  test('stay in yen however the header is torn or lost', async () => {
    const line = whole.slice(whole.lastIndexOf('\n'));
    const cuts = Array.from(line.slice(2), (_, at) => line.slice(0, at + 2)).flatMap(cut => [
      cut,
      whole.replace(line, cut),
    ]);
    for (const text of [null, '\0\0\0', ...cuts]) {
      expect([text, await reopened(text)]).toEqual([text, YEN]);
    }
    expect((await openDevice()).getState().records.damagedLines).toBe(0);
  });

  test('with no spare, what is left of the line is read, or else the seller is asked', async () => {
    const withoutSpare = async (text, chosen?) => {
      await storage.clear();
      return reopened(text, chosen);
    };
    expect(await withoutSpare('\n{"format":1,"currency":{"code":"JPY","di')).toEqual(YEN);
    expect(await withoutSpare(whole.slice(0, -9))).toBe('noCurrency');
    expect(await withoutSpare(whole.slice(0, whole.indexOf('PY')))).toBe('noCurrency');
    expect(await withoutSpare(null)).toBe('noCurrency');
    expect(phone.text(header())).toBeUndefined();
    expect(await withoutSpare('\n{"form', YEN)).toEqual(YEN);
    expect(await withoutSpare(phone.text(header()))).toEqual(YEN);
  });
});
