import { addMoney, consign, nameShow, totalsOfShow } from '../../../../test/charges';
import { send } from '../../../../test/exports';
import { link, Shop } from '../../../../test/shop';

let a: Shop, b: Shop;
beforeEach(() => {
  a = new Shop('a');
  b = new Shop('b').on('2027-01-06', '15:00');
});

/** How many of one clash an import to B shows, then one to A, and then each again. */
async function told(clash: string) {
  const plans = [await send(a, b), await send(b, a), await send(a, b), await send(b, a)];
  return plans.map(plan => plan[clash].length);
}

test('a refund of a sale that the other phone deleted is named on both, once', async () => {
  const sale = a.sell(4000);
  await send(a, b);
  b.refund(sale, { amountCents: 1000, otherCards: 0 });
  a.remove(sale);
  expect(await told('refundsVoided')).toEqual([1, 1, 0, 0]);
  expect((await send(a, new Shop('new'))).refundsVoided).toEqual([]);
});

test('a deal that both phones stocked is named, and one that only one added to is not', async () => {
  const deal = a.buyIn(6000, { cardCount: 2 });
  await send(a, b);
  a.stock(deal, [{ name: 'Mew', sellCents: 6000 }]);
  b.stock(deal, [{ name: 'Mew', sellCents: 6500 }]);
  expect(await told('stockedOnBoth')).toEqual([1, 0, 0, 0]);
  a.stock(deal, [{ name: 'Onix', sellCents: 2000 }]);
  expect(await told('stockedOnBoth')).toEqual([0, 0, 0, 0]);
});

test('a payout to an owner whom the other phone renamed is named on both, once', async () => {
  const card = consign(a, { owner: 'Sma', left: 2 });
  a.sell(18_000, { links: [link(card)] });
  await send(a, b);
  addMoney(b, 'payouts', 14_400, { owner: 'sma', method: 'cash' });
  a.editItem(card, { owner: 'Sam', correctPast: true });
  expect(await told('strayPayouts')).toEqual([1, 1, 0, 0]);
});

test('a show that both phones name is one show, with both their costs', async () => {
  const [mine, theirs] = [nameShow(a, { name: 'Dallas' }), nameShow(b, { name: 'dallas' })];
  addMoney(a, 'dailyCosts', 25_000, { label: 'Table', dayKey: '2026-12-29', showId: mine.id });
  addMoney(b, 'dailyCosts', 10_000, { label: 'Hotel', showId: theirs.id });
  a.sell(40_000, { otherCostCents: 0 });
  await send(a, b);
  expect(b.ledger.shows.values().map(show => totalsOfShow(b, show).netCents)).toEqual([5000]);
});

test('a new show leaves alone one that had its name, and was renamed', () => {
  nameShow(a, { ...nameShow(a, { name: 'Dallas' }), name: 'Austin' });
  nameShow(a, { name: 'Dallas' });
  expect(
    a.ledger.shows
      .values()
      .map(show => show.name)
      .sort(),
  ).toEqual(['Austin', 'Dallas']);
});
