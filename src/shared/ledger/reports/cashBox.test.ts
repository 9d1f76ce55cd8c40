import { Shop } from '../../../../test/shop';
import { saveBoxField } from '../changes/cashCounts';
import { saveMoney } from '../changes/dayMoney';
import { boxLines, lastCountBefore, reckonBox, typedInBox, type BoxField } from './cashBox';

const DAY = '2027-01-06';

function type(shop: Shop, field: BoxField, cents: number | null, dayKey = DAY) {
  return shop.apply(saveBoxField(shop.ledger, { dayKey, field, cents }, shop.moment));
}

const boxOf = ({ ledger }: Shop) =>
  (['floatCents', 'countedCents'] as const).map(field => typedInBox(ledger.days.get(DAY), field));

function swap(a: Shop, b: Shop) {
  const [ours, theirs] = [a.entries, b.entries];
  a.merge(theirs);
  b.merge(ours);
}

test('case 43: the box should hold $575, so $570 is $5 short', () => {
  const shop = new Shop();
  shop.sell(50_000);
  shop.sell(4500, { method: 'venmo' });
  shop.buyIn(14_000);
  shop.trade(3000);
  shop.addCost(7500);
  const lunch = { id: shop.newId(), dayKey: DAY, label: 'Lunch', amountCents: 1500, fromBox: true };
  shop.apply(saveMoney(shop.ledger, ['dailyCosts', lunch], shop.moment));
  expect(boxLines(shop.totals(DAY, DAY)).map(line => line.cents)).toEqual([
    50_000, -14_000, 3000, -1500,
  ]);
  expect(reckonBox(shop.totals().netCashCents, 20_000, 57_000)).toEqual({
    expectedCents: 57_500,
    overCents: -500,
  });
});

test('one phone’s float and the other’s count both survive a merge, and the later count wins', () => {
  const [a, b] = [new Shop('a'), new Shop('b').on(DAY, '18:00')];
  type(a, 'floatCents', 20_000);
  type(a, 'countedCents', 100);
  type(b, 'countedCents', 57_000);
  swap(a, b);
  expect([boxOf(a), boxOf(b)]).toEqual([
    [20_000, 57_000],
    [20_000, 57_000],
  ]);

  // Phone A's clock is hours behind, and its correction must still win.
  type(a, 'countedCents', null);
  swap(a, b);
  expect([boxOf(a), boxOf(b)]).toEqual([
    [20_000, null],
    [20_000, null],
  ]);
});

test('an imported record that holds both figures keeps the one that is not retyped', () => {
  const shop = new Shop();
  const [[, float]] = type(new Shop(), 'floatCents', 20_000);
  const both = { ...float, id: shop.newId(), dayKey: DAY, floatCents: 20_000, countedCents: 100 };
  shop.merge([['cashCounts', both]]);
  type(shop, 'countedCents', 0);
  expect(boxOf(shop)).toEqual([20_000, 0]);
  expect(type(shop, 'countedCents', 0)).toEqual([]);
});

test('the float on offer is the latest count of an earlier day', () => {
  const shop = new Shop();
  type(shop, 'countedCents', 100, '2026-12-01');
  type(shop, 'countedCents', 200, '2027-01-02');
  type(shop, 'floatCents', 300, '2027-01-05');
  type(shop, 'countedCents', 400);
  expect(lastCountBefore(shop.ledger, DAY)).toEqual({ dayKey: '2027-01-02', cents: 200 });
  expect(lastCountBefore(shop.ledger, '2026-12-01')).toBeUndefined();
});
