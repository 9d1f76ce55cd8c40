import { addMoney, balances, consign, setTax } from '../../../../test/charges';
import { send } from '../../../../test/exports';
import { link, Shop } from '../../../../test/shop';
import { dollars, refundAtTill, Till } from '../../../../test/till';
import { csvLines } from '../../utils/csv';
import { effectsOf, lossSentence } from '../changes/consequences';
import { itemsOfDeal } from '../changes/dealCards';
import { deleteItem } from '../changes/stock/items';
import { paidFormerOwner } from '../changes/stock/terms';
import { ownersOf, statementRows } from '../reports/owed';

jest.mock('../../services/pace', () => require('../../../../test/noPace'));

let shop: Shop;
beforeEach(() => {
  shop = new Shop().on('2027-01-09');
});

const pay = (cents, method = 'cash') =>
  addMoney(shop, 'payouts', cents, { owner: 'friend', method });

test('71: a friend’s card makes the seller’s part, and paying the friend is no cost', () => {
  const card = consign(shop);
  expect(shop.stockOf(card)).toMatchObject({ leftCents: 0, potentialCents: 4000 });
  new Till(shop).keys(200).chip(card).total(180).done();
  expect([shop.totals().netCents, balances(shop)]).toEqual([3600, { Friend: 14_400 }]);
  pay(14_400);
  expect(balances(shop)).toEqual({ Friend: 0 });
  expect(shop.totals()).toMatchObject({ netCents: 3600, netCashCents: 3600 });
});

test('76: the owner’s part is of the share less tax, whenever the cards are linked', () => {
  setTax(shop, 8);
  const cards = [consign(shop), shop.addItem({ sellCents: 1000 })];
  const sale = new Till(shop).keys('226.80').count(2).done();
  for (const card of cards) new Till(shop, sale).step('pick', card).done();
  expect(balances(shop)).toEqual({ Friend: 16_000 });
});

test('77: a lost copy is owed at its price then', () => {
  const card = consign(shop, { left: 2 });
  shop.editItem(card, { left: 1, reason: 'lost' });
  pay(16_000, 'venmo');
  shop.reprice(10);
  expect([shop.totals().lossCents, balances(shop)]).toEqual([16_000, { Friend: 0 }]);
});

test('a traded copy is owed at its price then, which the new card costs', () => {
  const card = consign(shop);
  const till = new Till(shop, 'tradein').step('unfold', true).keys('190+').step('light', 'mine');
  const trade = till.keys(190).chip(card).done();
  shop.reprice(50);
  new Till(shop, trade).step('notesTyped', 'Later').done();
  const [got] = itemsOfDeal(shop.ledger, trade);
  expect([balances(shop), shop.stockOf(got).leftCents]).toEqual([{ Friend: 16_000 }, 16_000]);
});

test('money back lowers the shares, and a card that comes back cancels what is left of its debt', () => {
  const [theirs, mine] = [consign(shop), shop.addItem({ sellCents: 10_000, buyCents: 5000 })];
  const sale = new Till(shop).keys(200).chip(theirs).keys(100).chip(mine).done();
  refundAtTill(shop, sale, () => 0, '30');
  // $180 for theirs, and $90 for mine.
  expect([balances(shop), shop.totals().netCents]).toEqual([{ Friend: 14_400 }, 3600 + 4000]);
  refundAtTill(shop, sale, line => (line.owner ? 1 : 0), '180');
  expect([balances(shop), shop.totals().netCents]).toEqual([{ Friend: 0 }, 4000]);
  expect(shop.stockOf(theirs)).toMatchObject({ left: 1, leftCents: 0 });

  shop.remove(sale);
  expect([balances(shop), shop.totals().owedCents]).toEqual([{ Friend: 0 }, 0]);
});

test.each([
  [false, 16_000 + 14_000 + 16_000],
  [true, 3 * 14_000],
])(
  'a new percentage changes past sales only if that is accepted: %s',
  async (correctPast, owed) => {
    const card = consign(shop, { left: 3 });
    const other = new Shop('device-b').on('2027-01-09', '13:00');
    await send(shop, other);
    other.sell(20_000, { links: [link(card)] });
    shop.sell(20_000, { links: [link(card)] });
    shop.on('2027-01-10').editItem(card, { ownerRate: 70, correctPast });
    shop.sell(20_000, { links: [link(card)] });
    await send(other, shop);
    await send(shop, other);
    expect([balances(shop), balances(other)]).toEqual([{ Friend: owed }, { Friend: owed }]);
  },
);

test('copies that the seller buys from their owner leave the earlier debt as it was', () => {
  const card = consign(shop, { left: 2 });
  shop.sell(20_000, { links: [link(card)] });
  shop.editItem(card, { owner: undefined, ownerRate: undefined, buyCents: 12_000 });
  shop.sell(20_000, { links: [link(card)] });
  expect([balances(shop), shop.totals().netCents]).toEqual([{ Friend: 16_000 }, 4000 + 8000]);
});

test('a statement has the owner’s cards and payouts, and nothing of the seller’s', () => {
  const [theirs, mine] = [consign(shop), shop.addItem({ sellCents: 5000 })];
  const sale = shop.sell(25_000, { links: [link(theirs), link(mine)], notes: 'Private' });
  pay(10_000, 'zelle');
  refundAtTill(shop.on('2027-01-10'), sale);
  expect(csvLines(statementRows(ownersOf(shop.ledger)[0]).slice(1), dollars).split('\r\n')).toEqual(
    [
      '2027-01-09,Sold,Lugia,1,200.00,80,160.00,160.00',
      '2027-01-09,Paid by Zelle,,,,,-100.00,60.00',
      '2027-01-10,Came back,Lugia,-1,,,-160.00,-100.00',
      '',
    ],
  );
});

test('a card of the seller’s that is paid back in two parts takes nothing from the owner', () => {
  const [theirs, mine] = [consign(shop), shop.addItem({ sellCents: 15_000 })];
  const sale = new Till(shop).step('pick', theirs).step('pick', mine).done();
  refundAtTill(shop, sale, line => Number(line.itemId === mine.id), '100');
  refundAtTill(shop, sale, () => 0, '50');
  expect(balances(shop)).toEqual({ Friend: 16_000 });
  refundAtTill(shop, sale, () => 0, '20');
  expect(balances(shop)).toEqual({ Friend: 14_400 });
});

test.each([
  ['15 + 190 +', 15_200],
  ['190 + 15 +', 15_200],
  ['15 + 450 +', 36_000],
])('in Edit of %s, a $200 card is the line that is nearest in price', (keys, owed) => {
  const card = consign(shop);
  const sale = new Till(shop).keys(keys).done();
  new Till(shop, sale).step('pick', card).done();
  expect(balances(shop)).toEqual({ Friend: owed });
});

test('in Edit, a $200 card is one that was only counted sooner than a $15 line', () => {
  const card = consign(shop);
  const sale = new Till(shop).keys('15 +').count(2).total(215).done();
  new Till(shop, sale).step('pick', card).done();
  expect(balances(shop)).toEqual({ Friend: 16_000 });
});

test('deleting a consigned card as lost says what that will cost', () => {
  const card = consign(shop, { left: 2 });
  const change = deleteItem(shop.ledger, { id: card.id, lossId: shop.newId() }, shop.moment);
  expect(lossSentence(effectsOf(shop.ledger, change), shop.stockOf(card), dollars.show)).toBe(
    '$320.00 comes off today’s profit, and Friend is owed their part.',
  );
});

describe('a correction that gives past sales to another name', () => {
  const sold = (fields = {}) => {
    const card = consign(shop, fields);
    new Till(shop).keys(200).chip(card).done();
    return card;
  };
  const asked = (card, owner) => paidFormerOwner(shop.ledger, shop.item(card), owner);

  test('is in doubt only where they leave someone who has been paid', () => {
    const [card, unsold, anns] = [sold(), consign(shop), sold({ owner: 'Ann' })];
    expect(asked(card, 'Samuel')).toBeUndefined();
    pay(16_000);
    expect([asked(card, 'FRIEND'), asked(unsold, 'Samuel'), asked(anns, 'Samuel')]).toEqual([
      undefined,
      undefined,
      undefined,
    ]);
    expect(asked(card, 'Samuel')).toBe('Friend');
    shop.editItem(card, { owner: 'Samuel' });
    expect(asked(card, 'Samuel')).toBe('Friend');
  });

  test('leaves the payouts with someone else', () => {
    const card = sold();
    pay(16_000);
    shop.editItem(card, { owner: 'Samuel', correctPast: true });
    expect(balances(shop)).toEqual({ Samuel: 16_000, friend: -16_000 });
  });

  test('takes the same person’s payouts and other cards along, until it is undone', () => {
    const [card, deleted, passedOn] = [sold(), sold({ left: 2 }), sold({ left: 2 })];
    const held = consign(shop, { ownerRate: 50 });
    shop.removeItem(deleted);
    shop.editItem(passedOn, { owner: 'Ann' });
    pay(16_000);
    shop.editItem(card, { owner: 'Samuel', correctPast: true, formerName: 'Friend' });
    expect(balances(shop)).toEqual({ Samuel: 32_000, Ann: 0 });
    expect(shop.item(held)).toMatchObject({ owner: 'Samuel', ownerRate: 50 });
    expect(shop.stockOf(deleted)).toMatchObject({ left: 0, listed: false });
    shop.undo();
    expect(balances(shop)).toEqual({ Friend: 32_000, Ann: 0 });
  });
});
