import { send } from '../../../../test/exports';
import { link, Shop } from '../../../../test/shop';
import { Refusal } from '../../utils/refusal';
import { asStored } from '../model/records';
import { deleteRecord } from './change';
import { costSentences, effectsOf, stockSentences } from './consequences';
import { deleteItem } from './stock/items';
import { changeStock } from './stock/stockChanges';

let shop: Shop, deal, items, sale;
beforeEach(() => {
  shop = new Shop();
  deal = shop.buyIn(3000);
  items = shop.stock(deal, [{ quantity: 2 }, {}]);
  sale = shop.sell(2500, { links: [link(items[0])] });
});

function said(change, ledger = shop.ledger) {
  const effects = effectsOf(ledger, change);
  return [...stockSentences(effects), ...costSentences(effects, cents => `$${cents / 100}`)].join(
    ' ',
  );
}
const ofDeleting = record => said(deleteRecord(shop.ledger, asStored(record), shop.moment));

describe('the question before a sale is deleted', () => {
  test('promises the card back when it will come back', () => {
    expect(ofDeleting(sale)).toBe('1 card will return to stock.');
  });

  const staysOut = '1 card will not return to stock, as the row or its deal was deleted.';

  test('says that it stays out when its deal is gone', () => {
    shop.remove(deal);
    expect(ofDeleting(sale)).toBe(staysOut);
  });

  test('says that it stays out when its card is gone', () => {
    shop.removeItem(items[0]);
    expect(ofDeleting(sale)).toBe(`${staysOut} This corrects the cost of 1 inventory item.`);
  });

  test('says what its owner is no longer due', () => {
    const lugia = shop.addItem({ owner: 'Sam', ownerRate: 80, buyCents: 0 });
    expect(ofDeleting(shop.sell(18_000, { links: [link(lugia)] }))).toContain(
      'What you owe for consigned cards falls by $144.',
    );
  });

  test('does not when a recount since has settled what is there', () => {
    const item = shop.addItem({ left: 5 });
    const earlier = shop.sell(100, { links: [link(item)] });
    shop.editItem(item, { left: 2, reason: 'recount' });
    expect(ofDeleting(earlier)).toBe('');
  });

  test('does not when the card was oversold', async () => {
    const other = new Shop('b');
    await send(shop, other);
    const [, twice] = [shop, other.on(shop.today, '13:00')].map(each =>
      each.sell(900, { links: [link(items[1])] }),
    );
    await send(other, shop);
    expect(ofDeleting(twice)).toBe('1 card will no longer be oversold.');
  });

  test('does not when a refund has brought it back already', () => {
    shop.refund(sale);
    expect(ofDeleting(sale)).toBe('Its refund will no longer count.');
  });
});

test('deleting a deal says that grading from the cash box stays paid, once', () => {
  shop.addCardCost(items[1], { amount: '25', fromBox: true });
  const [raw] = shop.stock(deal, [{ quantity: 2 }]);
  const slab = shop.addCardCost(raw, { amount: '10', fromBox: true });
  shop.addCardCost(slab, { amount: '4', fromBox: true });
  shop.addCardCost(raw, { amount: '7', fromBox: false });
  expect(ofDeleting(deal)).toBe(
    '4 unsold cards will leave inventory. $39 that the cash box paid for added costs stays paid.',
  );
});

test('deleting a card by mistake says where its cost goes', () => {
  expect(said(deleteItem(shop.ledger, items[1], shop.moment))).toBe(
    '1 unsold card will leave inventory. This corrects the cost of 1 inventory item and 1 past sale. Past profit falls by $5.',
  );
});

describe('Undo', () => {
  const figures = () => [
    shop.totals().netCents,
    ...items.map(item => shop.stockOf(item).leftCents),
  ];

  test.each([
    ['an edit', () => shop.edit(deal, { amountCents: 900 })],
    ['a delete', () => shop.remove(sale)],
    ['a loss with its delete', () => shop.removeItem(items[1], true)],
    ['a new record', () => shop.sell(700, { links: [link(items[1])] })],
  ])('takes back %s, can be taken back, and reaches the other phone', async (_, change) => {
    const other = new Shop('b');
    const before = figures();
    change();
    const after = figures();
    await send(shop, other);
    shop.undo();
    expect(figures()).toEqual(before);
    await send(shop, other);
    expect(other.totals().netCents).toBe(before[0]);
    shop.undo();
    expect(figures()).toEqual(after);
    expect(after).not.toEqual(before);
  });

  test('is refused once the record has changed again', () => {
    const { last } = shop;
    shop.edit(sale, { notes: 'regular' });
    expect(() => shop.undo(last)).toThrow(Refusal);
  });
});

test('a cost for a card that was traded away says how net profit moves', () => {
  const given = shop.addItem({ buyCents: null });
  shop.trade(8000, { links: [link(given)] });
  const priced = changeStock(
    shop.ledger,
    given,
    { id: 'price', kind: 'price', buyCents: 6000, correctsPast: true },
    shop.moment,
  );
  // While its cost was unknown, the $80 was no part of net profit.
  expect(said(priced)).toContain('Past profit rises by $20.');
});

test('a question about a trade counts its own gain in past profit', () => {
  const trade = shop.trade(4000, { links: [link(shop.addItem({ buyCents: 6000 }))] });
  shop.sell(10_000, { links: [link(shop.stock(trade, [{}])[0])] });
  const before = shop.ledger;
  shop.edit(trade, { amountCents: 9000 });
  // The new card's $20 of cost goes, and the trade gains $30.
  expect(said(shop.last.records, before)).toContain('Past profit rises by $50.');
  expect(ofDeleting(trade)).toContain('Past profit falls by $30.');
});
