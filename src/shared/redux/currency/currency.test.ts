import { choose, importTo, ledgerOf, openDevice } from '../../../../test/device';
import { fileWith, plain } from '../../../../test/exports';
import { phone } from '../../../../test/fakes/phoneFiles';
import { sheets } from '../../../../test/fakes/phoneTransfer';
import { Shop } from '../../../../test/shop';
import { newEntry } from '../../ledger/entry/state';
import { allRecords, findTransaction } from '../../ledger/model/lookup';
import { storedDraft } from '../../services/drafts';
import { ENTRY_FORM } from '../../services/draftUpgrade';
import { currencyOf } from '../../utils/moneyText';
import { applyImport } from '../backup/incoming';
import { finishLaunch, launch } from '../launch/launch';
import { parkEntry } from '../session/keptForms';
import { openEntry } from '../session/sessionSlice';
import { applyList, chooseList, recallImport } from '../stock/importThunks';
import { createAppStore } from '../store';
import { undo } from '../work/undo';
import { jobQueued } from '../work/workSlice';
import { changeCurrency, selectCurrencyOpen } from './currency';
import { storeBoxField, storeSetting } from '../ledger/dayThunks';
import { removeItem, storeTransaction } from '../ledger/recordThunks';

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

describe('no amount crosses a change of currency', () => {
  const LIST = 'Name,Price,Cost\nMew,45,20\n';
  const code = app => app.getState().records.currency.code;
  const inYen = fileWith({ currency: 'JPY', orders: [plain.order] });
  const ways = [
    ['More', app => app.dispatch(changeCurrency('JPY'))],
    ['an import', app => importTo(app, inYen)],
  ];
  const draft = {
    route: { name: ENTRY_FORM, params: { kind: 'sale' } },
    values: { ...newEntry('sale', 'held'), amount: '45' },
    target: { id: 'held', updatedAt: null },
  };

  async function importCards(app) {
    sheets.chosen = LIST;
    const choices = { costRule: { by: 'nothing' }, updatePrices: true, recount: false };
    await app.dispatch(applyList(await app.dispatch(chooseList()), choices));
  }

  describe.each(ways)('made by %s', (_, toYen) => {
    test('an undone $45 sale cannot be redone, and is gone for good', async () => {
      const app = await openDevice();
      const sale = new Shop().input('sale', 4500);
      await app.dispatch(undo(await app.dispatch(storeTransaction(sale))));
      const { change } = app.getState().toasts.toast;
      await toYen(app);
      expect(app.getState().toasts.toast).toBeNull();
      await app.dispatch(undo(change, true));
      for (const device of [app, await openDevice()]) {
        expect([code(device), findTransaction(ledgerOf(device), sale)]).toEqual(['JPY', undefined]);
      }
    });

    test.each([
      ['on hold', app => app.dispatch(parkEntry(draft))],
      ['a form is open', app => app.dispatch(openEntry({ kind: 'sale' }))],
      ['a form is open', () => storedDraft.write({ ...draft, route: { name: 'CostForm' } })],
    ])('it is refused while %s: %#', async (reason, leave) => {
      const app = await openDevice();
      await leave(app);
      await expect(toYen(app)).rejects.toThrow(reason);
      expect([code(app), ledgerOf(app).liveCounts.sale]).toEqual(['USD', 0]);
    });

    test('a float refuses it until it is cleared', async () => {
      const app = await openDevice();
      const float = cents => storeBoxField({ dayKey: '2027-01-06', field: 'floatCents', cents });
      await app.dispatch(float(20_000));
      await expect(toYen(app)).rejects.toThrow(/no records|cannot be merged/);
      await app.dispatch(float(null));
      await toYen(app);
      expect(code(app)).toBe('JPY');
    });

    test('a fixed fee refuses it, and a percentage is kept', async () => {
      const app = await openDevice();
      const fee = { kind: 'fee', method: 'card', from: '2027-01-06', rate: 2.6 };
      await app.dispatch(storeSetting({ ...fee, fixedCents: 15 }));
      await expect(toYen(app)).rejects.toThrow(/no records|cannot be merged/);
      await app.dispatch(storeSetting({ ...fee, fixedCents: 0 }));
      await toYen(app);
      expect(ledgerOf(await openDevice()).settings.values()).toMatchObject([{ rate: 2.6 }]);
    });

    test('a list can no longer be undone, and comes in afresh', async () => {
      const app = await openDevice();
      await importCards(app);
      await app.dispatch(removeItem(ledgerOf(app).items.values()[0]));
      await toYen(app);
      await app.dispatch(recallImport());
      expect(app.getState().stock.lastImport).toBeNull();
      await importCards(app);
      expect(ledgerOf(await openDevice()).items.values()).toMatchObject([
        { sellCents: 45, buyCents: 20, deletedAt: null },
      ]);
    });
  });

  test('a record that was deleted in dollars is no part of the same record in yen', async () => {
    const app = await openDevice();
    await importCards(app);
    const [card] = ledgerOf(app).items.values();
    const inventory = [{ ...card, sellCents: 7000, buyCents: 3000 }];
    await app.dispatch(removeItem(card));
    const preview = await choose(app, fileWith({ currency: 'JPY', inventory }));
    expect(preview.plan.deletedHere).toEqual([]);
    await app.dispatch(applyImport(preview));
    for (const device of [app, await openDevice()]) {
      expect(ledgerOf(device).items.values()).toMatchObject([
        { sellCents: 7000, buyCents: 3000, deletedAt: null },
      ]);
    }
  });

  test('it is refused while a list that was read in dollars is being stored', async () => {
    const app = await openDevice();
    app.dispatch(jobQueued({ id: 'list', task: 'importList' }));
    await expect(app.dispatch(changeCurrency('JPY'))).rejects.toThrow('being stored');
  });

  test('a kill at any step leaves empty books, in one currency or the other', async () => {
    for (let [steps, survived] = [0, false]; !survived; steps += steps < 6 ? 1 : 13) {
      phone.reset('ios');

      const shop = new Shop();
      shop.remove(shop.sell(4500));
      shop.removeItem(shop.addItem());
      const app = await openDevice(shop.changes.flat());
      phone.stepsUntilKill = steps;
      await app.dispatch(changeCurrency('JPY')).catch(() => undefined);
      survived = !phone.killed;
      phone.relaunch();
      const next = createAppStore();
      await next.dispatch(launch());
      // A header that was torn in the middle of the change is asked about.
      if (next.getState().session.phase === 'noCurrency') {
        await next.dispatch(launch(currencyOf('JPY')));
      }
      await next.dispatch(finishLaunch());
      expect(selectCurrencyOpen(next.getState())).toBe(true);
      if (code(next) === 'JPY') expect(allRecords(ledgerOf(next))).toEqual([]);
    }
  });
});
