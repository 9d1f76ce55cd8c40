import { addMoney, consign, nameShow } from '../../../../test/charges';
import { send } from '../../../../test/exports';
import { link, Shop } from '../../../../test/shop';
import { pin } from '../../../../test/till';
import { clearSetting } from '../changes/shopSettings';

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

test('a sale that one phone refunded and then deleted is no clash', async () => {
  const sale = a.sell(4000);
  await send(a, b);
  a.refund(sale);
  a.remove(sale);
  expect(await told('refundsVoided')).toEqual([0, 0, 0, 0]);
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

test('a show that both phones named is told of on both, and next year’s is not', async () => {
  nameShow(a, { name: 'Dallas' });
  nameShow(b, { name: 'dallas', to: '2027-01-07' });
  expect(await told('namedOnBoth')).toEqual([1, 1, 0, 0]);
  nameShow(a.on('2028-01-05'), { name: 'Dallas' });
  expect(await told('namedOnBoth')).toEqual([0, 0, 0, 0]);
});

test('a record that a later edit brings back is named, and a pin is not', async () => {
  const [sale, card] = [a.sell(4000), a.addItem()];
  pin(a, card);
  await send(a, b);
  a.remove(sale);
  a.apply(clearSetting(a.ledger, { kind: 'pin', itemId: card.id }, a.moment));
  b.edit(sale, { notes: 'Mew' });
  b.apply(clearSetting(b.ledger, { kind: 'pin', itemId: card.id }, b.moment));
  pin(b, card);
  expect(await told('comingBack')).toEqual([0, 1, 0, 0]);
});
