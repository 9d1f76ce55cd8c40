import fc from 'fast-check';
import uniq from 'lodash-es/uniq';
import { plain } from '../../../../test/exports';
import { link, Shop } from '../../../../test/shop';
import { dollars, pin, refundAtTill, tidy, Till } from '../../../../test/till';
import { saveTransaction } from '../changes/transactions';
import { profitOf } from '../costing/bookEntries';
import { certaintyOf } from '../costing/profit';
import { BLANK_ID, linesOf, unitsOf } from '../model/lines';
import { isStoredRecord } from '../model/lists';
import { upgraded } from '../model/upgrade';
import { linesText, refundedNames } from '../reports/recordText';
import { listStock } from '../reports/stock/inventory';
import { salesNeedingCost } from '../reports/stock/needsCost';
import { dayTally, unknownCostNote } from '../reports/totals';
import { countOf } from './formLines';
import { inputOf, problemsOf } from './saving';
import { newSplit, splitProblem, toggled, usedParts, withAmount } from './split';

// Cases 44 to 53, and the keypad's rules. Mew costs $20, has a $40 sticker, and five are held.

let shop: Shop, mew, pack, box;

beforeEach(() => {
  shop = new Shop();
  mew = shop.addItem({ name: 'Mew', buyCents: 2000, sellCents: 4000, left: 5 });
  pack = shop.addItem({ name: 'Pack', buyCents: 300, sellCents: 500, left: 10 });
  box = shop.addItem({ name: 'Dollar box', buyCents: 10, sellCents: 100, left: 100 });
});

const sheet = (sale?) => new Till(shop, sale);
const left = item => shop.stockOf(item).left;
const waiting = () => salesNeedingCost(shop.ledger, '', '9999').sales;
const lineIds = sale => linesOf(shop.ledger, shop.record(sale)).map(line => line.id);

test('a plain sale is stored with the spec’s fields and no others', () => {
  const sale = sheet()
    .keys(45)
    .step('stepCount', 1)
    .step('addName', 'mine', 'Lugia')
    .step('payBy', 'venmo')
    .done();
  expect(Object.keys(JSON.parse(JSON.stringify(sale))).sort()).toEqual(
    Object.keys(plain.order).sort(),
  );
  expect(sale).toMatchObject({
    totalCents: 4500,
    cardCount: 2,
    cardNames: ['Lugia'],
    method: 'venmo',
  });
});

test('44: a stickered card and one that is not in stock, which is given a cost later', () => {
  const till = sheet().keys(40).chip(mew).keys('15+');
  expect(till.reading).toBe('Mew + 1 unlisted');
  const sale = till.done();
  expect([sale.totalCents, sale.cardCount, left(mew), certaintyOf(sale)]).toEqual([
    5500,
    2,
    4,
    'partly',
  ]);
  const costed = tidy(shop, sale, 'editLine', 'mine', lineIds(sale)[1], { cost: '8' });
  expect([shop.profit(sale), certaintyOf(costed), costed.otherCostCents]).toEqual([
    2700,
    'known',
    800,
  ]);
});

test.each([
  ['total', { totalCents: 3500, cardCount: 1, costBasisCents: 2000 }],
  ['card', { totalCents: 7500, cardCount: 2 }],
] as const)(
  '45: an amount that may be a discount is asked about, and is the %s',
  (meant, expected) => {
    const till = sheet().keys(40).chip(mew).keys(35);
    expect(till.done()).toBeUndefined();
    expect(till.keys(9).question).toEqual(['Another card, $75', 'Total $35, $5 off']);
    expect(till.step('answer', meant).done()).toMatchObject(expected);
  },
);

test('a tap on Total price says that the amount is the total, before it or after', () => {
  expect(sheet().keys(40).chip(mew).total(35).reading).toBe('Mew, $5 off');
  expect(sheet().keys(40).chip(mew).keys(55).step('aimAt', 'total').reading).toBe('Mew, $15 over');
});

test('46: Card count adds a blank card, and never a copy of a card that is not pinned', () => {
  const till = sheet()
    .keys(40)
    .chip(mew)
    .keys(40)
    .chip(mew)
    .step('stepCount', -1)
    .step('stepCount', 1);
  expect(till.reading).toBe('2 × Mew + 1 unlisted');
  const sale = sheet().keys(40).chip(mew).count(2).done();
  expect([sale.cardCount, left(mew), certaintyOf(sale)]).toEqual([2, 4, 'partly']);
  expect(problemsOf(till.count(1).entry, dollars).count).toBe('2 cards are listed');
});

describe('47: with a pack and a box pinned', () => {
  beforeEach(() => [pack, box].forEach(item => pin(shop, item)));

  test('a pin adds its own price, unless the total was typed', () => {
    expect(sheet().keys('30+').chip(pack).done()).toMatchObject({ totalCents: 3500, cardCount: 2 });
    const three = sheet().keys(14).chip(pack).chip(pack).chip(pack).done();
    expect([three.totalCents, three.cardCount, left(pack)]).toEqual([1400, 3, 6]);
  });

  test.each(['bct', 'btc', 'cbt', 'ctb', 'tbc', 'tcb'])(
    'twelve from the box for $10, in the order %s',
    order => {
      const till = sheet();
      for (const step of order) {
        ({ b: () => till.chip(box), c: () => till.count(12), t: () => till.total(10) })[step]();
      }
      expect([till.done(), left(box)]).toMatchObject([
        { totalCents: 1000, cardCount: 12, costBasisCents: 120 },
        88,
      ]);
    },
  );

  test('the pins stay while a price finds other cards', () => {
    expect(
      sheet()
        .keys(40)
        .chips.map(item => item.name),
    ).toEqual(['Pack', 'Dollar box', 'Mew']);
  });

  test('a count past the stock takes what there is, and a tap past it says so', () => {
    const till = sheet().chip(pack).count(12);
    expect(till.reading).toBe('10 × Pack + 2 unlisted');
    expect(till.chip(pack).entry.refusal).toBe('Only 10 of Pack left in stock');
  });
});

test('a card within a tenth of the amount gets a chip, and is rung at that amount', () => {
  const [near, far] = [8340, 9500].map(sellCents =>
    shop.addItem({ name: `At ${sellCents}`, sellCents, left: 2 }),
  );
  const till = sheet().keys(85);
  expect(till.chips).toEqual([near]);
  expect([till.chip(near).due, till.keys(86.5).chips]).toEqual([8500, [far]]);
});

test('an amount that is added raises a typed total, and leaves it when its line goes', () => {
  const till = sheet().keys(40).chip(mew).total(35).step('payBy', 'zelle').keys('15+');
  expect(till.due).toBe(5000);
  expect(till.step('removeLine', 'mine', till.entry.mine[1].id).due).toBe(3500);
});

test('a method between two digits does not end the total, and Hold or a restart does', () => {
  expect(sheet().keys(4).step('payBy', 'venmo').keys(5).due).toBe(4500);
  expect(sheet().keys(45).held().keys(50).due).toBe(5000);
  expect(sheet().keys(40).chip(mew).keys(3).held().keys('5+').due).toBe(7500);
});

test('a hardware keyboard types over a total whose first digit stays the same', () => {
  expect(sheet(shop.sell(500)).step('amountTyped', '50').due).toBe(5000);
});

test('a last copy that an edit takes off has its chip again', () => {
  const lugia = shop.addItem({ name: 'Lugia', sellCents: 9000 });
  const sale = sheet().keys(90).chip(lugia).done();
  expect(sheet(sale).step('removeLine', 'mine', lugia.id).chips).toEqual([lugia]);
});

test('a name that was typed to find a card is not saved as another', () => {
  const sale = sheet().keys(40).step('nameTyped', 'mine', 'me').chip(mew).done();
  expect(sale).toMatchObject({ cardCount: 1, cardNames: ['Mew'] });
});

test('unlinking gives back the typed name, and linking replaces a typed cost', () => {
  const sale = sheet()
    .keys(40)
    .step('addName', 'mine', 'pink one')
    .step('otherCostTyped', '25')
    .done();
  const linked = sheet(sale).chip(mew).done();
  expect(linked).toMatchObject({ totalCents: 4000, cardNames: ['Mew'], costBasisCents: 2000 });
  const unlinked = sheet(sale).step('unlink', lineIds(sale)[0]).done();
  expect([unlinked.cardNames, left(mew), certaintyOf(unlinked)]).toEqual([
    ['pink one'],
    5,
    'unknown',
  ]);
});

test('an Other cost covers the unlisted cards, whether it is typed before them or after', () => {
  for (const till of [
    sheet().count(2).step('otherCostTyped', '8').step('pick', mew),
    sheet().keys(40).chip(mew).step('otherCostTyped', '8').count(3),
    sheet().keys(40).chip(mew).keys('15+5+').step('otherCostTyped', '8'),
  ]) {
    const sale = till.done();
    expect([sale.costBasisCents, certaintyOf(sale)]).toEqual([2800, 'known']);
  }
});

test('a stocked card replaces the Other cost of the card whose place it takes', () => {
  pin(shop, pack);
  const sales = [
    sheet().keys(40).step('otherCostTyped', '15').chip(mew),
    sheet().step('otherCostTyped', '15').step('pick', mew),
    sheet().count(3).step('otherCostTyped', '15').chip(pack),
  ].map(till => till.done());
  expect(sales.map(sale => sale.costBasisCents)).toEqual([2000, 2000, 900]);
});

test('an Other cost that is typed on top of a stocked card counts, and the footer says so', () => {
  const till = sheet().keys(40).chip(mew).step('otherCostTyped', '15');
  expect([till.reading, till.done().costBasisCents]).toEqual(['Mew, with an Other cost', 3500]);
});

test('48: one card of a discounted bundle comes back', () => {
  const [first, second] = [
    shop.addItem({ name: 'Lugia', buyCents: 9000, sellCents: 15_000 }),
    shop.addItem({ name: 'Pichu', buyCents: 3000, sellCents: 6000 }),
  ];
  const sale = sheet().keys(150).chip(first).keys(60).chip(second).total(168).done();
  const refund = refundAtTill(shop, sale, line => Number(line.name === 'Pichu'));
  expect([refund.amountCents, profitOf(refund), refundedNames(shop.ledger, refund)]).toEqual([
    4800,
    -1800,
    ['Pichu'],
  ]);
  expect(() => sheet(sale).step('removeLine', 'mine', second.id).done()).toThrow(
    'came back in a refund',
  );
});

test.each([
  ['100', 4000],
  ['0', 4000],
  ['130', 3000],
])(
  'after a $120 card comes back for $%s, the other’s refund starts at no more than its $40',
  (typed, cents) => {
    const sale = sheet().keys('120 + 40').chip(mew).done();
    refundAtTill(shop, sale, line => Number(line.name !== 'Mew'), typed);
    expect(refundAtTill(shop, sale).amountCents).toBe(cents);
  },
);

test('money that went back with no card lowers what each card’s refund starts at', () => {
  const sale = sheet().keys('200 + 40').chip(mew).total(216).done();
  refundAtTill(shop, sale, () => 0, '36');
  expect(refundAtTill(shop, sale, line => Number(line.name === 'Mew')).amountCents).toBe(3000);
});

test('three copies that come back one by one return all of their $10', () => {
  const sale = sheet().count(3).total(10).done();
  const amounts = [1, 2, 3].map(() => refundAtTill(shop, sale, () => 1).amountCents);
  expect(amounts).toEqual([333, 334, 333]);
});

test('49: a refund follows its line as that is linked and relinked', () => {
  const cards = ['Lugia', 'Pichu'].map(name =>
    shop.addItem({ name, buyCents: 1000, sellCents: 8000 }),
  );
  const sale = sheet().keys(80).done();
  refundAtTill(shop, sale);
  for (const card of cards) {
    sheet(sale).step('link', lineIds(sale)[0], card).done();
    expect(shop.record(sale).costBasisCents).toBe(1000);
    expect([cards.map(left), shop.totals().grossCents, shop.totals().cardsSold]).toEqual([
      [1, 1],
      0,
      0,
    ]);
  }
});

test.each([
  ['at once', sale => tidy(shop, sale, 'link', BLANK_ID, pack, 3)],
  ['a tap at a time', sale => sheet(sale).chip(pack).chip(pack).chip(pack).done()],
])('50: three packs, of which one came back, are linked %s', (_, linkUp) => {
  const sale = sheet().keys(15).count(3).done();
  refundAtTill(shop, sale, () => 1);
  linkUp(sale);
  expect([left(pack), shop.totals().grossCents, lineIds(sale).length]).toEqual([8, 400, 1]);
});

test('51: an estimate gives way to the cards that are linked', () => {
  const cards = [1200, 333].map(buyCents => shop.addItem({ buyCents, sellCents: 2000 }));
  const sale = sheet().keys(40).count(2).done();
  shop.estimate(60);
  expect(shop.profit(sale)).toBe(1600);
  tidy(shop, sale, 'link', BLANK_ID, cards[0]);
  expect(shop.profit(sale)).toBe(4000 - 1200 - 1200);
  tidy(shop, sale, 'link', BLANK_ID, cards[1]);
  expect(shop.profit(sale)).toBe(2467);
});

test('a line that has no part of the price is not estimated, and stays marked', () => {
  const sale = sheet().keys(40).chip(mew).count(2).total(35).done();
  expect([shop.estimate(60), waiting()]).toEqual([[], [sale]]);
});

describe.each(['row', 'deal'])('52: the only copy is sold, and its %s is deleted', deleted => {
  function sellAndDelete(other = shop) {
    const deal = shop.buyIn(2000);
    const [card] = shop.stock(deal, [{ name: 'Lugia', sellCents: 5000 }]);
    const sale = sheet().keys(50).chip(card).done();
    other.merge(shop.entries);
    return {
      card,
      sale,
      remove: () => (deleted === 'row' ? shop.removeItem(card) : shop.remove(deal)),
    };
  }
  const lugia = () =>
    listStock(shop.ledger, { filter: 'inStock', sort: 'name', query: 'lugia', today: shop.today });

  test('it is in stock when it comes back, and can be edited, sold or deleted again', () => {
    const { card, sale, remove } = sellAndDelete();
    remove();
    refundAtTill(shop, sale);
    expect(lugia()).toMatchObject([{ left: 1, leftCents: 2000 }]);
    for (const act of [() => shop.removeItem(card), () => sheet().keys(50).chip(card).done()]) {
      act();
      expect(lugia()).toEqual([]);
      shop.undo();
    }
    shop.editItem(card, { notes: 'Returned' });
    expect(lugia()).toMatchObject([{ left: 1, leftCents: 2000 }]);
  });

  test('it is in stock too if the other phone had taken it back before that', () => {
    const other = new Shop('other');
    const { sale, remove } = sellAndDelete(other);
    refundAtTill(other.on(shop.today, '12:30'), sale);
    shop.on(shop.today, '13:00');
    remove();
    shop.merge(other.entries);
    expect(lugia()).toMatchObject([{ left: 1, leftCents: 2000 }]);
  });
});

test('53: yesterday’s refund does not cancel today’s need of a cost', () => {
  const yesterday = sheet().keys(50).done();
  shop.on('2027-01-07');
  const today = sheet().keys(50).done();
  refundAtTill(shop, yesterday);
  const notes = ['2027-01-06', '2027-01-07'].map(day =>
    unknownCostNote(shop.totals(day, day), dollars.show),
  );
  expect(notes).toEqual([
    'Includes 1 refunded card with cost unknown',
    'Includes $50.00 of sales with cost unknown',
  ]);
  expect(waiting()).toEqual([today]);
});

test('the note counts a sale of unknown cost less what the same days refunded of it', () => {
  const note = (from, to = from) => unknownCostNote(shop.totals(from, to), dollars.show);
  const sale = sheet().keys(60).done();
  refundAtTill(shop, sale, () => 0, '20');
  refundAtTill(shop, sheet().keys(40).chip(mew).done());
  refundAtTill(shop.on('2027-01-07'), sale, () => 0, '15');
  expect([note('2027-01-06'), note('2027-01-06', '2027-01-07')]).toEqual([
    'Includes $40.00 of sales with cost unknown',
    'Includes $25.00 of sales with cost unknown',
  ]);
  expect(dayTally(shop.ledger.days.get('2027-01-06')).unknownRefundCents).toBe(2000);
  expect(salesNeedingCost(shop.ledger, '2027-01-06', '2027-01-06').revenueCents).toBe(4000);
  // The customer keeps the card, so its cost is still missing.
  refundAtTill(shop, sale, () => 0, '25');
  expect(note('2027-01-06', '2027-01-07')).toBe('Includes refunded sales with cost unknown');
});

test('opening a sale and saving it changes nothing, whatever its lines', () => {
  const sales = [
    sheet()
      .keys(40)
      .chip(mew)
      .keys('15+')
      .step('addName', 'mine', 'Lugia')
      .count(5)
      .step('otherCostTyped', '9.99')
      .done(),
    shop.sell(900, { cardCount: 1, cardNames: ['One', 'Two'], otherCostCents: 0 }),
    shop.sell(4000, { links: [link(mew)], otherCostCents: 100 }),
  ];
  shop.merge([['orders', { ...plain.order, inventoryItemIds: [mew.id], cardNames: ['A mew'] }]]);
  for (const sale of [...sales, plain.order]) {
    const till = sheet(sale).step('done');
    shop.apply(saveTransaction(shop.ledger, inputOf(till.entry, till.context), shop.moment));
    expect(shop.last.steps).toEqual([]);
  }
});

test('whatever the steps, what is saved is what the sheet showed', () => {
  pin(shop, pack);
  const line = (till, at) => till.entry.mine[at % till.entry.mine.length].id;
  const steps = [
    (till, n) => till.keys(n),
    till => till.step('add'),
    till => till.step('key', 'backspace'),
    (till, n) => till.chips.length > 0 && till.chip(till.chips[n % till.chips.length]),
    (till, n) => till.step('stepCount', n % 2 ? 1 : -1),
    (till, n) => till.count(1 + (n % 12)),
    (till, n) => till.total(n),
    (till, n) => till.step('addName', 'mine', ['Mew', 'Lugia'][n % 2]),
    (till, n) => till.step('pick', [mew, box][n % 2]),
    (till, n) => till.step('link', line(till, n), [mew, pack][n % 2]),
    (till, n) => till.step('unlink', line(till, n)),
    (till, n) => till.step('removeLine', 'mine', line(till, n)),
    (till, n) => till.step('otherCostTyped', String(n)),
    (till, n) => till.question && till.step('answer', n % 2 ? 'card' : 'total'),
  ];
  const script = fc.array(fc.tuple(fc.nat(steps.length - 1), fc.nat(45)), {
    maxLength: 12,
    size: 'max',
  });
  let saved = 0;
  const holds = fc.property(script, script, (...scripts) => {
    let sale;
    for (const taken of scripts) {
      const till = sheet(sale);
      for (const [at, n] of taken) steps[at](till, n);
      if (till.step('done').question) till.step('answer', 'total');
      const [due, count] = [till.due, countOf(till.entry, dollars)];
      const stored = till.done();
      if (!stored) continue;
      [sale, saved] = [stored, saved + 1];
      expect([sale.totalCents, sale.cardCount, isStoredRecord(['orders', sale])]).toEqual([
        due,
        count,
        true,
      ]);
      expect(upgraded(['orders', sale])[1]).toBe(sale);
      expect(uniq(lineIds(sale))).toEqual(lineIds(sale));
      expect(left(mew)).toBe(5 - unitsOf(till.entry.mine.filter(each => each.itemId === mew.id)));
    }
    if (sale) shop.remove(sale);
  });
  fc.assert(holds, { seed: 22, numRuns: 400, endOnFailure: true });
  expect(saved).toBeGreaterThan(400);
});

test('a method of a split that is left empty paid nothing, once another part is typed', () => {
  const parts = toggled(newSplit('cash'), 'card');
  expect(splitProblem(usedParts(parts), 4500, dollars)).toMatch(/The Cash part/);
  const typed = usedParts(withAmount(parts, 'cash', '20'));
  expect(sheet().keys(45).step('split', typed).done().payments).toEqual([
    { method: 'cash', cents: 2000 },
    { method: 'card', cents: 2500 },
  ]);
});

test.each(['cash', 'venmo'] as const)(
  'a corrected total leaves a split’s typed %s part alone',
  method => {
    const parts = withAmount(newSplit('cash'), method, '30');
    const sale = sheet().keys(100).step('split', parts).done();
    expect(sheet(sale).done().updatedAt).toBe(sale.updatedAt);
    const { payments } = sheet(sale).total(90).done();
    expect(payments).toMatchObject([{ method, cents: 3000 }, { cents: 6000 }]);
  },
);

test('a record counts its unnamed cards together', () => {
  const sale = sheet().keys('15 + 20 + 40').chip(mew).done();
  expect(linesText(linesOf(shop.ledger, sale))).toEqual(['Mew', '2 unlisted']);
});
