import pick from 'lodash-es/pick';
import omit from 'lodash-es/omit';
import { plain, send } from '../../../../test/exports';
import { Shop } from '../../../../test/shop';
import { dollars, Till } from '../../../../test/till';
import { stockedCards } from '../costing/dealCosts';
import { certaintyOf } from '../costing/profit';
import { historyPage } from '../reports/history';
import { countItems } from '../reports/stock/inventory';
import { payerOf, settled, shownWorth } from './amounts';
import { costsOfTheirs } from './outcome';
import { linkTrouble, quietLines } from './readings';
import { problemsOf } from './saving';

// Cases 54 to 56 and 75, on the deal's one sheet.

jest.mock('../../services/pace', () => require('../../../../test/noPace'));

let shop: Shop;

beforeEach(() => {
  shop = new Shop();
});

const pricing = (opened, at = shop) => new Till(at, opened).step('unfold', true);
const adding = (deal, at = shop) => new Till(at, deal).step('setStocking', true);

/** Each of a deal's cards: its name, its copies, its sell price and what they cost together. */
const cardsOf = (deal, at = shop) =>
  stockedCards(at.ledger, deal.id).map(({ item }) => [
    item.name,
    item.quantity,
    item.sellCents,
    item.lotCents,
  ]);

const noteOn = (till: Till) => costsOfTheirs(settled(till.entry, dollars), till.context)?.note;

test('a deal that is one amount stores no more than the spec’s fields, and stocks nothing', () => {
  const deal = new Till(shop, 'buyin').keys(140).count(3).step('addName', 'theirs', 'Mew').done();
  expect(JSON.parse(JSON.stringify(deal))).toEqual({
    ...pick(deal, Object.keys(plain.deal)),
    method: 'cash',
    tradeDiffCents: 0,
  });
  expect([deal, cardsOf(deal)]).toMatchObject([
    { paidCents: 14_000, cardCount: 3, cardNames: ['Mew'] },
    [],
  ]);
});

test('75: three values and a rate, with no keyboard', () => {
  const till = pricing('buyin').keys('100+60+40').step('offer', 70);
  expect(till.reading).toBe('I pay them $140: 70% of their $200');
  const deal = till.done();
  expect(deal).toMatchObject({ paidCents: 14_000, cardCount: 3, cardNames: [] });
  expect(cardsOf(deal)).toEqual([
    ['Card 1, buy-in Jan 6', 1, 10_000, 7000],
    ['Card 2, buy-in Jan 6', 1, 6000, 4200],
    ['Card 3, buy-in Jan 6', 1, 4000, 2800],
  ]);
  const [second] = new Till(shop).keys(60).chips;
  shop.editItem(second, { name: 'Mew' });
  expect(shop.record(deal)).toMatchObject({ cardNames: ['Mew'], updatedAt: deal.updatedAt });
});

test('the keypad gives the named cards their values before it adds one', () => {
  const named = ['Lugia', 'Ho-Oh'].reduce(
    (till, name) => till.step('addName', 'theirs', name),
    pricing('buyin'),
  );
  expect(cardsOf(named.keys('100+60+40').step('offer', 70).done())).toEqual([
    ['Lugia', 1, 10_000, 7000],
    ['Ho-Oh', 1, 6000, 4200],
    ['Card 3, buy-in Jan 6', 1, 4000, 2800],
  ]);
});

test('a deal that is one amount says so when it will stock its cards by habit', () => {
  const till = new Till(shop, 'buyin').keys(140).count(3);
  expect(till.reading).toBe('');
  const context = { ...till.context, addsToInventory: { buyin: true, tradein: false } };
  expect(quietLines(till.entry, context, String)).toBe('Adds 3 cards to inventory');
});

test('an amount after Even is paid by whoever paid before', () => {
  const till = new Till(shop, 'tradein').step('whoPaid', 'paid').step('whoPaid', 'even');
  expect([till.due, till.keys(5).due]).toEqual([0, -500]);
});

test('text left in Cards given is an unlisted card only if it finds none in stock', () => {
  shop.addItem({ name: 'Gengar' });
  const giving = text => new Till(shop, 'tradein').keys(30).step('nameTyped', 'mine', text).done();
  expect(giving('geng')).toBeUndefined();
  expect(giving('Onix').unlisted).toMatchObject([{ name: 'Onix', units: 1 }]);
});

test('a buy-in with values and no rate waits for one', () => {
  const till = pricing('buyin').keys('100+');
  expect([till.done(), problemsOf(till.entry, dollars).total]).toEqual([
    undefined,
    'Tap a rate, or type the amount',
  ]);
});

test.each(['now', 'in an older format'])(
  '54: a forgotten card joins 50 that were stocked %s with no values',
  when => {
    const deal = new Till(shop, 'buyin').keys(100).count(50).step('setStocking', true).done();
    if (when !== 'now') {
      shop.merge(
        shop.ledger.items.values().map(item => ['inventory', { ...item, hasValue: undefined }]),
      );
    }
    const till = adding(deal).step('addLine', { name: 'Mew', value: '5' });
    expect(noteOn(till)).toContain('every copy takes an equal share');
    till.done();
    expect(cardsOf(deal)).toEqual([
      ['50 cards, buy-in Jan 6', 50, 0, 9804],
      ['Mew', 1, 500, 196],
    ]);
    expect(shop.record(deal)).toMatchObject({
      cardCount: 51,
      cardNames: ['Mew'],
      updatedAt: deal.updatedAt,
    });
    expect(historyPage(shop.ledger, { kind: 'buyin', query: 'mew', enough: 9 }).days).toHaveLength(
      1,
    );
  },
);

test('55: the rest of the cards are worth one amount together', () => {
  const till = pricing('buyin')
    .count(40)
    .step('light', 'theirs')
    .keys('150+100+50+30+36')
    .step('valueTheRest');
  const deal = till.step('offer', 70).done();
  expect([deal.paidCents, deal.cardCount, cardsOf(deal).at(-1)]).toEqual([
    25_620,
    40,
    ['36 cards, buy-in Jan 6', 36, 100, 2520],
  ]);
});

test('56: my unlisted card has a value and a cost', () => {
  const till = pricing('tradein').keys(50).step('light', 'mine').keys('50+').step('offer', 80);
  till.step('editLine', 'mine', till.entry.mine[0].id, { cost: '20' });
  expect(till.reading).toBe('They pay me $10: my $50 for their $50 at 80%');
  const deal = till.done();
  expect([deal.tradeDiffCents, certaintyOf(deal), cardsOf(deal)[0][3]]).toEqual([
    1000,
    'known',
    1000,
  ]);
  expect(shop.totals().cardsGiven).toBe(1);
});

test.each([true, false])('rows with no values keep their details, with stocking %s', stocking => {
  const row = { name: 'Mew', condition: 'LP', setName: 'Fossil', units: 3 } as const;
  const deal = pricing('buyin').total(30).step('addLine', row).step('setStocking', stocking).done();
  if (!stocking) adding(deal).done();
  expect(shop.ledger.items.values()).toMatchObject([
    { ...omit(row, 'units'), quantity: 3, lotCents: 3000 },
  ]);
});

test('a card that is counted and has no row is stocked too', () => {
  const deal = pricing('buyin').keys('60+40+').step('stepCount', 1).total(90).done();
  expect(cardsOf(deal).map(card => card[3])).toEqual([3000, 3000, 3000]);
});

test('the amount follows after They paid me, and not after Even or a typed amount', () => {
  const mew = shop.addItem({ name: 'Mew', sellCents: 12_000 });
  const trade = () =>
    pricing('tradein')
      .keys('100+')
      .step('light', 'mine')
      .keys(120)
      .chip(mew)
      .step('light', 'theirs');
  expect(trade().step('whoPaid', 'received').keys('5+').due).toBe(1500);
  expect(trade().step('whoPaid', 'even').keys('5+').due).toBe(0);
  expect(trade().total(25).step('light', 'theirs').keys('5+').due).toBe(2500);
});

test('a difference that is rounded by hand is still paid by whoever the lines said', () => {
  const mew = shop.addItem({ name: 'Mew', sellCents: 4000 });
  const trade = (theirs, till = pricing('tradein')) =>
    till.keys(`${theirs}+`).step('light', 'mine').keys(40).chip(mew).step('offer', 70);
  const tills = [
    trade(100),
    trade(100).held(),
    trade(100, pricing('tradein').step('whoPaid', 'received')),
    trade(20, pricing('tradein').step('whoPaid', 'paid')),
    trade(100).step('whoPaid', 'received'),
    pricing('tradein').keys(30),
    pricing('buyin').keys(40).step('offer', 70).step('switchTo', 'tradein'),
  ].map(till => till.total(25));
  const [paid, received] = [
    ['paid', -2500],
    ['received', 2500],
  ];
  expect(tills.map(till => [payerOf(till.entry, dollars), till.due])).toEqual([
    paid,
    paid,
    paid,
    received,
    received,
    paid,
    paid,
  ]);
  expect(tills[0].done().tradeDiffCents).toBe(-2500);
});

test('an amount typed in its own field is no card, whether Add or a chip comes next', () => {
  const buying = pricing('buyin').keys('100+60+').step('offer', 70).total('110+');
  expect([buying.due, buying.entry.theirs.length]).toEqual([-11_000, 2]);
  expect(buying.keys('40+').done()).toMatchObject({ paidCents: 11_000, cardCount: 3 });

  const pack = shop.addItem({ name: 'Pack', sellCents: 500 });
  const trading = pricing('tradein').keys('12+').step('light', 'mine').total(5);
  expect(trading.chips).toEqual([]);
  expect(trading.step('chip', pack).due).toBe(-500);
});

test('switching the kind and back leaves the same deal', () => {
  const there = (till, kinds) => kinds.reduce((now, kind) => now.step('switchTo', kind), till).due;
  expect(there(new Till(shop, 'tradein').keys(30), ['buyin', 'tradein'])).toBe(3000);
  expect(
    there(new Till(shop, 'tradein').step('whoPaid', 'paid').keys(30), ['buyin', 'tradein']),
  ).toBe(-3000);
  expect(there(new Till(shop, 'buyin').keys(30), ['tradein'])).toBe(-3000);
});

test('as a calculator, the lines are stocked only when the seller says so', () => {
  const deal = pricing('buyin').step('setStocking', false).keys('100+60+').step('offer', 70).done();
  new Till(shop, deal).step('notesTyped', 'Later').done();
  expect(cardsOf(deal)).toEqual([]);
  adding(deal).done();
  expect(cardsOf(deal).map(card => card[3])).toEqual([7000, 4200]);
  expect(shop.record(deal)).toMatchObject({ cardCount: 2, theirs: undefined });
});

test('a held trade says that my card has been repriced', () => {
  const mew = shop.addItem({ name: 'Mew', sellCents: 4000 });
  const till = pricing('tradein').step('pick', mew).held();
  shop.reprice(10);
  expect(linkTrouble(till.entry, till.context)).toBe(
    'Mew was $40 when you added it, and is now $44',
  );
});

test('fixed costs that miss the deal’s amount say by how much as they are typed', () => {
  const fixed = cost => pricing('buyin').total(50).step('addLine', { name: 'Mew', cost });
  expect(noteOn(fixed('60'))).toBe('The fixed costs are $10.00 more than the deal cost');
  expect(noteOn(fixed('45'))).toBe('The fixed costs leave $5.00 of the deal on no card');
});

test('two phones make two cards of different ones with one name, and one of the deal’s own', async () => {
  const other = new Shop('other');
  const deal = new Till(shop, 'buyin').keys(60).step('addName', 'theirs', 'Lugia').done();
  await send(shop, other);
  for (const [at, setName] of [
    [shop, 'Fossil'],
    [other, 'Jungle'],
  ] as const) {
    adding(deal, at).step('addLine', { name: 'Pikachu', setName }).done();
  }
  await send(other, shop);
  expect(
    cardsOf(deal)
      .map(card => [card[0], card[3]])
      .sort(),
  ).toEqual([
    ['Lugia', 2000],
    ['Pikachu', 2000],
    ['Pikachu', 2000],
  ]);
  expect(shop.record(deal).cardCount).toBe(3);
});

test('Done again after a failed write stocks nothing twice, and Undo takes back the deal with its cards', () => {
  const till = pricing('buyin').keys('100+60+').step('offer', 70);
  const deal = till.done();
  const first = shop.last;
  till.done();
  expect([cardsOf(deal).length, shop.last.steps]).toEqual([2, []]);
  shop.undo(first);
  expect([countItems(shop.ledger), shop.totals().paidCents]).toEqual([0, 0]);
});

test('a side’s heading counts the value that is being typed, as the footer does', () => {
  const till = pricing('tradein').keys('100+60');
  const headings = () =>
    (['theirs', 'mine'] as const).map(side => shownWorth(till.entry, side, dollars));
  expect(headings()).toEqual([16_000, 0]);
  till.step('light', 'mine').keys(200);
  expect(headings()).toEqual([16_000, 20_000]);
  expect(till.reading).toBe('They pay me $40: my $200 for their $160 at 100%');
});

test('a row’s quantity takes the counted cards before it adds any', () => {
  const deal = new Till(shop, 'buyin').keys(100).count(4).done();
  const playset = adding(deal).keys('40+');
  playset.step('editLine', 'theirs', playset.entry.theirs[0].id, { units: 4 }).done();
  expect([cardsOf(deal), shop.record(deal).cardCount]).toEqual([
    [['Card 1, buy-in Jan 6', 4, 4000, 10_000]],
    4,
  ]);

  const mew = shop.addItem({ name: 'Mew', sellCents: 4000, left: 5 });
  const selling = (units: number) =>
    new Till(shop).count(4).step('pick', mew).step('editLine', 'mine', mew.id, { units });
  expect([selling(3).reading, selling(5).reading]).toEqual(['3 × Mew + 1 unlisted', '5 × Mew']);
});

describe('a name that was typed on a deal, and stocked later,', () => {
  function stockedLater() {
    const named = new Till(shop, 'buyin').keys(100).step('addName', 'theirs', 'Abra');
    const deal = named.step('addName', 'theirs', 'Pikachoo').done();
    adding(deal).keys('100+100+').done();
    return { deal, card: stockedCards(shop.ledger, deal.id)[1].item };
  }

  test('is not stocked again once it is deleted as a mistake', () => {
    const { deal, card } = stockedLater();
    shop.removeItem(card);
    adding(deal).step('addLine', { name: 'Onix', value: '25' }).done();
    expect(cardsOf(deal)).toEqual([
      ['Abra', 1, 10_000, 8000],
      ['Onix', 1, 2500, 2000],
    ]);
    expect(shop.record(deal)).toMatchObject({ cardCount: 2, cardNames: ['Abra', 'Onix'] });
  });

  test('follows its card’s new name', () => {
    const { deal, card } = stockedLater();
    shop.editItem(card, { name: 'Pikachu' });
    expect(shop.record(deal)).toMatchObject({ cardNames: ['Abra', 'Pikachu'] });
    adding(deal).keys(50).done();
    expect(cardsOf(deal).map(each => each[3])).toEqual([4000, 4000, 2000]);
  });
});

test('a quantity that is typed digit by digit, or stepped back, loses no counted card or cost', () => {
  const resize = (till: Till, side, ...steps: number[]) =>
    steps.reduce(
      (now, units) => now.step('editLine', side, now.entry[side][0].id, { units }),
      till,
    );
  const bulk = resize(pricing('buyin').keys('5+'), 'theirs', 12).count(50);
  expect(cardsOf(resize(bulk, 'theirs', 1, 150, 15).total(50).done()).map(card => card[1])).toEqual(
    [15, 35],
  );

  const pack = shop.addItem({ name: 'Pack', buyCents: 300, sellCents: 500, left: 20 });
  const till = new Till(shop).keys(50).count(6).step('pick', pack).step('otherCostTyped', '10');
  expect(resize(till, 'mine', 13, 1, 4).done()).toMatchObject({
    cardCount: 6,
    costBasisCents: 2200,
  });
});

test('a row’s other details do not end the typing of its quantity, and any other step does', () => {
  const till = pricing('buyin').keys('5+').count(50);
  const edit = changes => till.step('editLine', 'theirs', till.entry.theirs[0].id, changes);
  [{ units: 40 }, { condition: 'LP' }, { units: 4 }].forEach(edit);
  expect(till.entry.theirs).toMatchObject([{ units: 4, condition: 'LP' }, { units: 46 }]);
  till.held();
  expect(edit({ units: 3 }).entry.theirs).toMatchObject([{ units: 3 }, { units: 46 }]);
});
