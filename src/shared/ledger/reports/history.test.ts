import { link, Shop } from '../../../../test/shop';
import { tidy } from '../../../../test/till';
import { foldText } from '../../utils/text';
import { namedId } from '../model/lines';
import { historyPage } from './history';

let shop: Shop;
beforeEach(() => {
  shop = new Shop();
});

const page = (query, kind = 'sale', enough = 100) =>
  historyPage(shop.ledger, { kind, query, enough });
const found = (query, kind?) => page(query, kind).days.flatMap(day => day.records);

describe('hard names', () => {
  const names = [
    ...['Flabébé', 'Nidoran♀', 'Nidoran♂', "Farfetch'd", 'Farfetch’d', 'Fire // Ice'],
    ...[
      'Borrowing 100,000 Arrows',
      '"Ach! Hans, Run!"',
      'Jarl Vetreiði',
      'リザードンex',
      'Æther Vial',
    ],
  ];

  test.each([
    ['FLABEBE', ['Flabébé']],
    ['flabe\u0301b', ['Flabébé']],
    ['nidoran', ['Nidoran♂', 'Nidoran♀']],
    ['nidoran♀', ['Nidoran♀']],
    ...["farfetch'd", 'farfetch’d', 'farfetchd', 'ｆａｒｆｅｔｃｈ＇ｄ'].map(query => [
      query,
      ['Farfetch’d', "Farfetch'd"],
    ]),
    ['  fire  //\u00a0ice ', ['Fire // Ice']],
    ['100,000', ['Borrowing 100,000 Arrows']],
    ['“ach! hans,', ['"Ach! Hans, Run!"']],
    ['vetreidi', ['Jarl Vetreiði']],
    ['リザードンEX', ['リザードンex']],
    ['ﾘｻﾞｰﾄﾞﾝ', ['リザードンex']],
    ['aether', ['Æther Vial']],
    ['aethervial', ['Æther Vial']],
    ['ervi', []],
    ['.*', []],
    ['(', []],
  ])('%j finds %j', (query, expected) => {
    names.forEach(name => shop.sell(100, { cardNames: [name] }));
    expect(found(query).map(record => record.cardNames[0])).toEqual(expected);
  });

  test('a one-letter name survives, and folding twice changes nothing', () => {
    expect(foldText('N')).toBe('n');
    const folded = [...names, 'Ｕｒｚａ＇ｓ'].map(foldText);
    expect(folded.map(foldText)).toEqual(folded);
  });
});

test('search reads names, the method and notes', () => {
  const named = shop.sell(100, { cardNames: ['Mew', 'Lugia'] });
  const paid = shop.sell(100, { method: 'paypal' });
  const noted = shop.sell(100, { notes: 'For José,\nbooth 12' });
  expect(['ugi', 'PayP', 'jose, booth'].map(query => found(query))).toEqual([
    [named],
    [paid],
    [noted],
  ]);
});

test('a word never runs across fields or records, whatever they hold', () => {
  shop.sell(100, { cardNames: ['Mew', 'Two'], notes: 'end \ue001 of \ue000 it' });
  const last = shop.sell(100, { cardNames: ['Start'] });
  expect(['mewtwo', 'itstart', 'mew start'].flatMap(query => found(query))).toEqual([]);
  expect(found('start')).toEqual([last]);
});

test('every word must match, in any field, the set of a linked card included', () => {
  const card = shop.addItem({ name: 'Charizard', setName: 'Base Set' });
  const linked = shop.sell(100, { links: [link(card)] });
  const paid = shop.sell(100, { cardNames: ['Pikachu', 'Mr. Mime'], method: 'venmo' });
  shop.sell(100, { cardNames: ['Pikachu'] });
  const queries = ['venmo pikachu', 'mr mime', 'charizard base', 'charizard venmo'];
  expect(queries.map(query => found(query))).toEqual([[paid], [paid], [linked], []]);

  shop.editItem(card, { setName: 'Jungle' });
  expect([found('charizard base'), found('jungle')]).toEqual([[], [linked]]);
});

test('deals are searched in their own segment, a trade by the cards given too', () => {
  const buyIn = shop.buyIn(100, { cardNames: ['Charizard'] });
  const trade = shop.trade(0, { cardNames: ['Mew'], links: [link(shop.addItem())] });
  const kinds = ['sale', 'buyin', 'tradein'];
  expect(kinds.map(kind => found('chari', kind))).toEqual([[], [buyIn], [trade]]);
});

test('search follows an edit and a delete', () => {
  const sale = shop.sell(100, { notes: 'before' });
  expect(found('before')).toEqual([sale]);
  const edited = shop.edit(sale, { notes: 'after' });
  expect([found('before'), found('after')]).toEqual([[], [edited]]);
  shop.remove(sale);
  expect(page('')).toEqual({ days: [], more: false });
});

test('a refund is listed with the sales of its own day, and found by its sale’s cards', () => {
  const sale = shop.on('2027-01-02').sell(6500, { cardNames: ['Lugia'] });
  const refund = shop.on('2027-01-03').refund(sale, { amountCents: 1000 });
  expect(page('').days.map(day => day.tally.revenueCents)).toEqual([-1000, 6500]);
  expect([found('lugia'), found('refund'), found('', 'buyin')]).toEqual([
    [refund, shop.record(sale)],
    [refund],
    [],
  ]);

  tidy(shop, sale, 'editLine', 'mine', namedId('Lugia', 1), { name: 'Ho-Oh' });
  expect([found('lugia').length, found('ho oh').length]).toEqual([0, 2]);
  shop.remove(sale);
  expect(found('')).toEqual([]);
});

test('pages are whole days, newest first, with the totals of the rows shown', () => {
  for (const day of ['2027-01-02', '2026-12-31', '2027-01-05']) {
    shop.on(day).sell(100);
    shop.sell(250, { method: 'zelle' });
  }
  const { days, more } = page('', 'sale', 3);
  expect([days.map(day => day.dayKey), more]).toEqual([['2027-01-05', '2027-01-02'], true]);
  expect(days[0].records.map(record => record.totalCents)).toEqual([250, 100]);
  expect(days[0].tally.revenueCents).toBe(350);
  expect(page('zelle').days.map(day => day.tally.revenueCents)).toEqual([250, 250, 250]);
  expect(page('', 'sale', 6).more).toBe(false);
});

test('a sale is found by the name that its card is given later', () => {
  const [item] = shop.stock(shop.buyIn(5000), [{ name: undefined }]);
  shop.sell(7700, { links: [link(item)] });
  expect(found('rayq')).toHaveLength(0);
  shop.editItem(item, { name: 'Rayquaza' });
  expect(found('rayq')).toHaveLength(1);
});
