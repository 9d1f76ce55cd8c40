import fc from 'fast-check';
import { addMoney, nameShow, setRates, setTax, totalsOfShow } from '../../../../test/charges';
import { exportOf, importInto, send } from '../../../../test/exports';
import { link, Shop } from '../../../../test/shop';
import { dollars, refundAtTill, Till } from '../../../../test/till';
import { saveBoxField } from '../changes/cashCounts';
import { deleteRecord } from '../changes/change';
import { costSentences, effectsOf } from '../changes/consequences';
import { saveShow } from '../changes/shows';
import { amountText } from '../entry/amounts';
import { boxRivalsIn, reckonBox, typedInBox } from '../reports/cashBox';
import { taxIn } from './rates';

jest.mock('../../services/pace', () => require('../../../../test/noPace'));

let shop: Shop;
beforeEach(() => {
  shop = new Shop().on('2027-01-09');
});

const CARD_FEE = { fees: { card: { rate: '2.6', fixed: '0.15' } } };
const card = () => shop.addItem({ buyCents: 7000, sellCents: 10_000 });

test.each([
  ['inside the price', false, '108'],
  ['added at the register', true, '100'],
])('67: 8%% tax %s', (_, added, typed) => {
  const item = card();
  setTax(shop, 8, added);
  const till = new Till(shop).keys(typed).chip(item);
  expect(till.due).toBe(10_800);
  till.done();
  expect(shop.totals()).toMatchObject({
    revenueCents: 10_800,
    grossCents: 3800,
    taxCents: 800,
    taxableCents: 10_000,
    netCents: 3000,
  });
});

test('68: only the part paid by card bears its fee', () => {
  setRates(shop, CARD_FEE);
  const parts = [
    { method: 'cash', amount: '115' },
    { method: 'card', amount: null },
  ];
  new Till(shop).keys(230).step('split', parts).done();
  expect(shop.totals()).toMatchObject({ feeCents: 314, netCents: 22_686, netCashCents: 11_500 });
});

test('69: a refund returns the tax, and not the fee', () => {
  setRates(shop, { ...CARD_FEE, tax: { rate: '8', added: false } });
  const sale = new Till(shop).keys(108).chip(card()).step('payBy', 'card').done();
  setTax(shop.on('2027-01-10'), 5);
  refundAtTill(shop, sale);
  expect(shop.totals()).toMatchObject({ taxCents: 0, taxableCents: 0, netCents: -296 });
  expect(shop.totals('2027-01-10', '2027-01-10').taxCents).toBe(-800);
});

test('70: a table that was paid ahead counts in its show, and on its own day', () => {
  const show = nameShow(shop, { from: '2027-01-09', to: '2027-01-10' });
  const newYear = nameShow(shop, { from: '2027-01-01', to: '2027-01-02' });
  addMoney(shop, 'dailyCosts', 25_000, { label: 'Table', dayKey: '2027-01-02', showId: show.id });
  shop.sell(40_000, { otherCostCents: 0 });
  expect(totalsOfShow(shop, show).netCents).toBe(15_000);
  expect(totalsOfShow(shop, newYear).netCents).toBe(0);
  expect(shop.totals('2027-01-02', '2027-01-02').netCents).toBe(-25_000);
  expect(shop.totals('2027-01-01', '2027-01-31').netCents).toBe(15_000);

  shop.apply(deleteRecord(shop.ledger, ['shows', show], shop.moment));
  expect(totalsOfShow(shop, newYear).netCents).toBe(-25_000);
});

test('72: a bank run lowers what the box should hold, and no profit', () => {
  shop.sell(50_000, { otherCostCents: 20_000 });
  addMoney(shop, 'cashMoves', 40_000, { kind: 'takenOut', note: 'Bank' });
  expect(reckonBox(shop.totals().netCashCents, 20_000, null).expectedCents).toBe(30_000);
  addMoney(shop, 'cashMoves', 5000, { kind: 'putIn', note: '' });
  expect(shop.totals()).toMatchObject({ netCashCents: 15_000, netCents: 30_000 });
});

test('73: a trade’s gain is net profit where its cost is known, and bears a fee but no tax', () => {
  const given = shop.addItem({ buyCents: 25_000 });
  setRates(shop, { ...CARD_FEE, tax: { rate: '8', added: true } });
  const [got] = shop.stock(shop.trade(29_000, { links: [link(given)] }), [{}]);
  expect([shop.totals().netCents, shop.stockOf(got).leftCents]).toEqual([4000, 0]);

  shop.trade(10_000, { method: 'card' });
  shop.trade(-10_000, { method: 'card' });
  expect(shop.totals()).toMatchObject({
    netCents: 4000 - 275,
    unknownGainCents: 10_000,
    taxCents: 0,
  });
});

test('a rate set on Monday covers the weekend, on both phones, and stamps no sale', async () => {
  const other = new Shop('device-b').on('2027-01-10');
  shop.on('2027-01-08').sell(10_800);
  const sales = [shop.on('2027-01-09').sell(10_800, { method: 'card' }), other.sell(21_600)];
  shop.estimate(50);
  setRates(shop.on('2027-01-11'), {
    ...CARD_FEE,
    from: '2027-01-09',
    tax: { rate: '8', added: true },
  });
  await send(shop, other);
  await send(other, shop);
  for (const phone of [shop, other]) {
    // Friday's estimate is of $108, and Saturday's of $100.
    expect(phone.totals()).toMatchObject({ taxCents: 2400, feeCents: 296, soldCostCents: 10_400 });
    expect(sales.map(sale => phone.record(sale).updatedAt)).toEqual(
      sales.map(sale => sale.updatedAt),
    );
  }
});

test('the form takes its rates back to an earlier day, but not over one that has its own', () => {
  shop.on('2027-01-09').sell(10_800, { method: 'paypal' });
  setTax(shop.on('2027-01-10'), 6, false, '2027-01-01');
  setRates(shop, { tax: { rate: '8', added: false }, fees: { paypal: { rate: '3', fixed: '' } } });
  setRates(shop, { from: '2027-01-09' });
  expect(shop.totals()).toMatchObject({ taxCents: 611, feeCents: 324 });
  setRates(shop, { from: '2026-12-01' });
  expect(shop.on('2026-12-05').sell(10_800).taxCents).toBe(800);
});

test('a day on which the tax was stopped stays so when a fee is taken back to it', () => {
  setTax(shop, 6, false, '2027-01-02');
  setTax(shop, 0, false, '2027-01-06');
  shop.on('2027-01-06').sell(10_800, { method: 'card' });
  setTax(shop.on('2027-01-09'), 8, true);
  setRates(shop, { from: '2027-01-06', fees: { card: { rate: '3', fixed: '' } } });
  expect(shop.totals()).toMatchObject({ taxCents: 0, feeCents: 324 });
});

test('a rate’s question says what it takes from an owner’s part', () => {
  const item = shop.addItem({ owner: 'Sam', ownerRate: 80, buyCents: 0, sellCents: 10_800 });
  shop.sell(10_800, { links: [link(item)] });
  const before = shop.ledger;
  setTax(shop, 8);
  expect(costSentences(effectsOf(before, shop.last.records), dollars.show)).toContain(
    'What you owe for consigned cards falls by $6.40.',
  );
});

test('a show’s own rate wins, and of two shows the one that began last', () => {
  setTax(shop, 8, false, '2027-01-01');
  const long = nameShow(shop, { from: '2027-01-08', to: '2027-01-10', taxRate: 10 });
  nameShow(shop, { from: '2027-01-10', to: '2027-01-10', taxRate: 0 });
  const taxOnDay = day => shop.on(day).sell(11_880).taxCents;
  expect(['2027-01-07', '2027-01-09', '2027-01-10'].map(taxOnDay)).toEqual([880, 1080, undefined]);

  const sentences = change => costSentences(effectsOf(shop.ledger, change), dollars.show);
  expect(sentences(deleteRecord(shop.ledger, ['shows', long], shop.moment))).toEqual([
    'Sales tax falls by $2.00.',
    'Past profit rises by $2.00.',
  ]);
  expect(sentences(saveShow(shop.ledger, { ...long, from: '2027-01-07' }, shop.moment))[0]).toBe(
    'Sales tax rises by $2.00.',
  );
});

test('a sale keeps the rate that was added, and its price in Edit is before tax', () => {
  setTax(shop, 8.875, true);
  const sale = new Till(shop).keys('19.99').done();
  setTax(shop, 5, true);
  const edit = new Till(shop, sale);
  expect([amountText(edit.entry, dollars), edit.due, edit.reading]).toEqual([
    '19.99',
    2176,
    'plus $1.77 tax',
  ]);
  expect(edit.done().updatedAt).toBe(sale.updatedAt);
  expect(new Till(shop, sale).total(100).done()).toMatchObject({
    totalCents: 10_888,
    taxCents: 888,
  });
});

test('taking added tax off a total gives back the price', () => {
  const holds = fc.property(
    fc.nat(10_000_000),
    fc.integer({ min: 1, max: 100_000 }),
    (price, thousandths) => {
      const rate = thousandths / 1000;
      const total = price + Math.floor((price * thousandths + 50_000) / 100_000);
      expect(total - taxIn(total, rate)).toBe(price);
    },
  );
  fc.assert(holds, { seed: 25, numRuns: 2000 });
});

test('one sale’s tax can be switched, and its fee turned off', () => {
  setRates(shop, { ...CARD_FEE, tax: { rate: '8', added: true } });
  const sale = new Till(shop).keys(108).step('payBy', 'card').done();
  const after = (...step) => new Till(shop, sale).step(...step).done();
  expect(sale).toMatchObject({ totalCents: 11_664, taxCents: 864 });
  expect(after('setTax', 'included')).toMatchObject({
    totalCents: 10_800,
    taxCents: 800,
    feeCents: 296,
  });
  after('setTax', 'none');
  after('setFeeOff', true);
  expect(shop.totals()).toMatchObject({
    revenueCents: 10_800,
    taxCents: 0,
    taxableCents: 0,
    feeCents: 0,
  });
  expect(after('setTax', 'added')).toMatchObject({ totalCents: 11_664, taxCents: 864 });
});

test('with tax added, a card comes back for its price and its tax', () => {
  const mew = shop.addItem({ sellCents: 4000 });
  setTax(shop, 10, true);
  const sale = new Till(shop).keys(40).chip(mew).count(2).total(100).done();
  expect(refundAtTill(shop, sale, line => (line.itemId ? 1 : 0)).amountCents).toBe(4400);
  expect(shop.totals()).toMatchObject({ revenueCents: 6600, taxCents: 600 });
});

test('Done charges what the sheet showed, though the rate has changed since', () => {
  const till = new Till(shop).keys(100);
  setTax(shop, 8, true);
  expect(till.done().totalCents).toBe(10_000);
});

test('the form stores only the rates that change', () => {
  setRates(shop, { ...CARD_FEE, tax: { rate: '8,25 %', added: false } });
  expect(
    setRates(shop.on('2027-01-11'), { ...CARD_FEE, tax: { rate: '8.25', added: false } }),
  ).toEqual([]);
  setRates(shop, { fees: { card: { rate: '', fixed: '' } } });
  expect(shop.sell(10_825, { method: 'card' })).toMatchObject({
    taxCents: 825,
    feeCents: undefined,
  });
});

test('two phones’ floats both stand until the seller adds them, and then neither asks again', async () => {
  const other = new Shop('device-b').on('2027-01-09');
  const typeFloat = (phone, cents) =>
    phone.apply(
      saveBoxField(phone.ledger, { dayKey: phone.today, field: 'floatCents', cents }, phone.moment),
    );
  typeFloat(shop, 50_000);
  typeFloat(other.on('2027-01-09', '13:00'), 10_000);
  const early = await exportOf(other.ledger);
  await importInto(shop, early);
  expect(boxRivalsIn(shop.ledger)).toEqual([
    { dayKey: '2027-01-09', field: 'floatCents', amounts: [50_000, 10_000] },
  ]);

  typeFloat(shop, 60_000);
  await send(shop, other);
  await importInto(shop, early);
  typeFloat(other, 65_000);
  await send(other, shop);
  for (const phone of [shop, other]) {
    expect([
      boxRivalsIn(phone.ledger),
      typedInBox(phone.ledger.days.get('2027-01-09'), 'floatCents'),
    ]).toEqual([[], 65_000]);
  }
});

test('where tax is added, each answer to Done’s question says what will be charged', () => {
  setTax(shop, 8, true);
  const till = new Till(shop).keys('40 + 15');
  till.done();
  expect(till.question).toEqual([
    'Another card, $59.40 with tax',
    'Total $16.20 with tax, $25 off',
  ]);
  expect(till.step('answer', 'card').done().totalCents).toBe(5940);
});
