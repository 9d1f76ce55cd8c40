import fc from 'fast-check';
import { applyAsTyped, shareList, withCells } from '../../../../../test/listImports';
import { card, sellOne, shelf, stock, sync } from '../../../../../test/shelves';
import { link, Shop } from '../../../../../test/shop';
import { planUndo } from './undoImport';

let a: Shop, b: Shop;
beforeEach(() => {
  a = new Shop('a');
  b = new Shop('b').on('2027-01-06', '15:00');
});

const mew = (fields = {}) =>
  a.addItem({ name: 'Mew', buyCents: 2000, sellCents: 4000, left: 4, ...fields });

test('a list has no cost, date or notes unless they are asked for', () => {
  mew({ notes: 'Bought off Sam' });
  expect(shareList(a)).toMatch(
    /^.Name,Set,Number,Variant,Condition,Quantity,Sell price,Currency,Card Shop Point id\r\nMew,,,,NM,4,40.00,USD,[^,]+$/,
  );
  expect(shareList(a, true)).toContain(',4,40.00,20.00,80.00,2027-01-06,Bought off Sam,USD,');
});

test('whatever a card holds, its list changes nothing and names nothing', () => {
  const text = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 6 }),
    fc.constantFrom(
      '=SUM(A1)',
      "'+2",
      '007/100',
      '- "mint",\nsay',
      'Total',
      'English',
      'PSA',
      '1.0',
      'SOLD',
      '"',
    ),
  );
  const fields = fc.record({
    name: text.map(name => `${name}x`),
    setName: text,
    number: text,
    variant: text,
    notes: text,
    buyCents: fc.option(fc.nat(3000)),
    sellCents: fc.constantFrom(0, 1, 999),
    left: fc.nat(3),
  });
  fc.assert(
    fc.property(
      fc.array(fields, { minLength: 1, maxLength: 4 }),
      fc.boolean(),
      (cards, withCosts) => {
        const shop = new Shop();
        cards.forEach(each => shop.addItem(each));
        shop.stock(shop.buyIn(1001), [{ quantity: 3 }]);
        const { stored, outcome } = applyAsTyped(shop, shareList(shop, withCosts));
        expect([stored, outcome.notApplied]).toEqual([[], []]);
      },
    ),
    { seed: 62, numRuns: 100 },
  );
});

test('cells that were not edited undo nothing that has happened since', () => {
  const item = mew();
  const text = shareList(a, true);
  sellOne(a, 'mew');
  a.editItem(item, { name: 'Mew ex', sellCents: 5000, buyCents: 2100, notes: 'Top case' });
  expect(applyAsTyped(a, text).stored).toEqual([]);
});

describe('an edited count', () => {
  const leftAfter = (text: string, Quantity: string) => {
    const { outcome } = applyAsTyped(a, withCells(text, { Mew: { Quantity } }));
    const { left } = stock(a)[0];
    expect(outcome.recounts.map(count => count.left).filter(shown => shown !== left)).toEqual([]);
    return left;
  };

  test('62: is that of the moment of sharing', () => {
    a.sell(8000, { links: [link(mew(), 2)] });
    const text = shareList(a);
    sellOne(a.on('2027-01-08'), 'mew');
    expect(['5', '5', '6', '2', '1'].map(count => leftAfter(text, count))).toEqual([4, 4, 5, 1, 0]);
  });

  test('can be none, or more than none', () => {
    mew();
    expect(leftAfter(shareList(a), '0')).toBe(0);
    expect(leftAfter(shareList(a), '3')).toBe(3);
  });

  test.each(['', 'three'])('of “%s” is no count', Quantity => {
    mew();
    expect(applyAsTyped(a, withCells(shareList(a), { Mew: { Quantity } }))).toMatchObject({
      stored: [],
      outcome: { notApplied: ['Mew: Quantity. It is empty, or cannot be read'] },
    });
  });

  test('gives way to a later count, and says so', () => {
    const item = mew();
    const text = withCells(shareList(a), { Mew: { Quantity: '9' } });
    a.editItem(item, { left: 7 });
    expect(applyAsTyped(a, text)).toMatchObject({
      stored: [],
      outcome: { notApplied: ['Mew: a count of 9. It has been counted since'] },
    });
  });
});

test('every other edit is applied, once, and Undo takes them back', () => {
  const item = mew({ setName: 'Promo', variant: 'Foil' });
  const before = a.stockOf(item);
  const cells = {
    Name: 'Mew ex',
    Set: '',
    Number: '8',
    Variant: '',
    Condition: 'LP',
    'Sell price': '45',
    'Buy price': '21',
    Acquired: '2026-12-01',
    Notes: 'Top case',
  };
  const text = withCells(shareList(a, true), { Mew: cells });
  const { receipt, outcome } = applyAsTyped(a, text);
  expect(outcome.notApplied).toEqual([]);
  expect(stock(a)).toMatchObject([{ left: 4, leftCents: 8400 }]);
  expect(a.item(item)).toMatchObject({
    name: 'Mew ex',
    setName: null,
    number: '8',
    variant: undefined,
    condition: 'LP',
    sellCents: 4500,
    acquiredAt: '2026-12-01',
    notes: 'Top case',
  });
  expect(applyAsTyped(a, text).stored).toEqual([]);
  a.bulk(planUndo(a.ledger, receipt).change);
  expect(shareList(a, true).split('USD')[0]).toBe(shareList(a, true, [before]).split('USD')[0]);
});

test('an edit that cannot be applied is named', () => {
  a.stock(a.buyIn(1000), [{ name: 'Lot' }]);
  const [gone] = ['Gone', 'Blank', 'Sum', 'Cut'].map(name => mew({ name }));
  const text = withCells(shareList(a, true).replace(/Cut,.*/, ''), {
    Lot: { 'Buy price': '3' },
    Gone: { 'Sell price': '1' },
    Blank: { 'Sell price': '' },
    Sum: { 'Total cost': '70' },
  });
  a.removeItem(gone);
  const { stored, outcome } = applyAsTyped(a, text);
  expect(stored).toEqual([]);
  expect(outcome.notApplied.map(sentence => sentence.split('.')[0])).toEqual([
    'Blank: Sell price',
    'Gone: deleted here, so its edits are left',
    'Lot: Buy price',
    'Sum: Total cost',
    '1 row taken out of the list',
  ]);
});

test.each([
  ['1/12', '12-Jan', '1/12'],
  ['11/25', 'Nov-25', '11/25'],
  ['4/10', '4/10/2027', '4/10'],
  ['1/12', '1. Dez', '1/12'],
  ['1/12', '2/12', '2/12'],
  ['1/12', 'SV-12', 'SV-12'],
])('a number %s that comes back as %s is %s', (number, Number, stored) => {
  const item = mew({ number });
  const { outcome } = applyAsTyped(a, withCells(shareList(a), { Mew: { Number } }));
  expect([a.item(item).number, outcome.notApplied.length]).toEqual([
    stored,
    stored === number ? 1 : 0,
  ]);
});

test('a row that is typed over gives no other card its cost, but a card can be renamed', () => {
  mew({ setName: 'Fossil' });
  a.stock(a.buyIn(1000), [{ name: undefined, setName: 'Base' }]);
  const unnamed = stock(a).find(row => row.item.unnamed).item.name;
  const typed = { Name: 'Mewtwo', Set: 'Jungle', 'Sell price': '15' };
  const text = withCells(shareList(a), { Mew: typed, [unnamed]: { ...typed, Name: 'Abra' } });
  expect(applyAsTyped(a, text).outcome.notApplied).toEqual([
    expect.stringContaining('Mew: its row now says Mewtwo'),
  ]);
  expect(shelf(a)).toEqual(['Abra: 1 at 1500 for 1000', 'Mew: 4 at 4000 for 8000']);
  applyAsTyped(a, withCells(shareList(a), { Mew: { ...typed, Set: 'Fossil' } }));
  expect(shelf(a)).toContain('Mewtwo: 4 at 1500 for 8000');
});

test('a row that is copied from a friend’s card waits to be told whose it is', () => {
  mew({ owner: 'Sam', ownerRate: 80, buyCents: 0 });
  const [header, row] = shareList(a).split('\r\n');
  const text = [header, row, row.replace(',NM,', ',LP,')].join('\n');
  expect(() => applyAsTyped(a, text)).toThrow('Say what this list is');
  applyAsTyped(a, text, { owner: 'Sam', ownerRate: '80' });
  expect(stock(a).map(({ item }) => item.owner)).toEqual(['Sam', 'Sam']);
});

test('a copied row and a typed one are new cards, and are added once', () => {
  mew();
  const [header, row] = shareList(a).split('\r\n');
  const text = [header, row.replace('Mew', 'Abra'), row, 'Onix,,,,NM,2,3,USD,'].join('\n');
  [1, 2].forEach(() => applyAsTyped(a, text));
  expect(shelf(a)).toEqual([
    'Abra: 4 at 4000 for ?',
    'Mew: 4 at 4000 for 8000',
    'Onix: 2 at 300 for ?',
  ]);
});

test('an edit revives no card that the other phone deleted', () => {
  const item = mew();
  sync(a, b);
  b.removeItem(item);
  applyAsTyped(a.on('2027-01-07'), withCells(shareList(a), { Mew: { Name: 'Mew ex' } }));
  sync(a, b);
  expect(stock(a)).toEqual([]);
});

describe('a list from another device', () => {
  beforeEach(() => {
    a.sell(8000, { links: [link(mew({ left: 6, acquiredAt: '2026-01-01' }), 2)] });
  });

  test('that is the seller’s own waits for Sync, and then gives its edits', () => {
    const text = withCells(shareList(a), { Mew: { 'Sell price': '45' } });
    expect(() => applyAsTyped(b, text)).toThrow('Say whose list this is');
    expect(() => applyAsTyped(b, text, { intent: 'update' })).toThrow('Sync');
    sync(a, b);
    applyAsTyped(b, text, { intent: 'update' });
    sync(a, b);
    expect(shelf(a)).toEqual(['Mew: 4 at 4500 for 8000']);
  });

  test('that is someone else’s has new cards, which are not that shop’s', () => {
    applyAsTyped(b, shareList(a, true), { intent: 'purchase', costBy: 'total', total: '100' });
    expect(stock(b)).toMatchObject([{ left: 4, leftCents: 10_000, heldSince: b.today }]);
    expect(a.item(card(b, 'mew'))).toBeUndefined();
  });
});
