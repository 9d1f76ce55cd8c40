import fc from 'fast-check';
import sumBy from 'lodash-es/sumBy';
import { Shop } from '../../../../test/shop';
import { methods } from '../../../shared/ledger/model/records';
import { currencyOf, moneyText } from '../../../shared/utils/moneyText';
import { inputOf, listedCards, newValues } from './entryForm';
import { afterChange, withChip, withoutChip } from './followCards';
import { newSplit, paymentsIn, splitProblem, toggled, withAmount } from './split';
import { cardsLine } from './till/dueText';

const money = moneyText('en-US', currencyOf('USD'));
const shop = new Shop();
const box = shop.addItem({ name: 'Dollar box', sellCents: 100, left: 20 });
const mew = shop.addItem({ name: 'Mew', sellCents: 4500, left: 2 });
const most = (id: string) => shop.stockOf({ id }).left;
const around = { money, most, addToInventory: { buyin: false, tradein: false } };

const price = amount => () => ({ amount, amountSet: true });
const count = cards => () => ({ count: String(cards) });
const name = values => ({ names: [...values.names, 'Energy'] });
const chip = item => values =>
  withChip(values, item, { money, most: most(item.id), pinned: item === box });
const drop = item => values => withoutChip(values, item, item === box);

const ring = (...moves) =>
  moves.reduce(
    (values, move) => afterChange(values, move(values), around),
    newValues(shop.ledger, { kind: 'sale' }),
  );

test.each([
  ['the count moves the copies', [chip(box), count(12)], '12', '12', [12]],
  [
    'a pinned item takes a count typed first',
    [count(12), price('10'), chip(box)],
    '10',
    '12',
    [12],
  ],
  ['a price typed for several stays', [count(3), price('1'), chip(box)], '1', '3', [3]],
  ['another card takes one of that count', [count(3), price('45'), chip(mew)], '45', '3', [1]],
  ['the copies stop at the stock', [chip(mew), count(5)], '90', '5', [2]],
  ['a chip stops there too', [chip(mew), chip(mew), chip(mew)], '90', '2', [2]],
  ['a set count rises with a card', [chip(box), count(12), chip(mew)], '57', '13', [12, 1]],
  ['two items leave the copies alone', [chip(box), chip(mew), count(9)], '46', '9', [1, 1]],
  [
    'stickers add up',
    [chip(box), price('45'), chip(mew), price('45'), chip(mew)],
    '91',
    '3',
    [1, 2],
  ],
  ['and after a count', [count(4), price('1'), chip(mew), price('45'), chip(mew)], '90', '4', [2]],
  [
    'a sticker with no copy left adds nothing',
    [chip(mew), chip(mew), price('45'), chip(mew)],
    '90',
    '2',
    [2],
  ],
  ['the wrong chip leaves its price', [price('45'), chip(mew), drop(mew)], '45', '1', []],
  ['a pinned item takes its price away', [chip(box), drop(box)], '', '1', []],
])('%s', (_, moves, amount, cards, units) => {
  const values = ring(...moves);
  expect([values.amount, values.count]).toEqual([amount, cards]);
  expect(values.links.map(link => link.units)).toEqual(units);
});

test('no run of taps links more than is in stock, or lets the count differ without a word', () => {
  const move = fc.oneof(
    fc.constantFrom(chip(box), chip(mew), drop(box), drop(mew), name, price('45'), price('1')),
    fc.integer({ min: 1, max: 30 }).map(count),
  );
  fc.assert(
    fc.property(fc.array(move), moves => {
      const values = ring(...moves);
      const input = inputOf(values, shop.today, money);
      for (const link of values.links) expect(link.units).toBeLessThanOrEqual(most(link.itemId));
      const differs = ![0, input.cardCount].includes(listedCards(values));
      expect(/linked|named/.test(cardsLine(values, input, money) ?? '')).toBe(differs);
    }),
    { seed: 12 },
  );
});

test('a split adds up to its total to the cent, or says what is wrong', () => {
  const cents = fc.integer({ min: 0, max: 30_000 });
  const edit = fc.tuple(fc.constantFrom(...methods), fc.option(cents));
  fc.assert(
    fc.property(cents, fc.array(edit), (total, edits) => {
      const parts = edits.reduce(
        (split, [method, typed]) =>
          typed === null ? toggled(split, method) : withAmount(split, method, money.typed(typed)),
        newSplit('cash'),
      );
      fc.pre(parts.length > 1);
      expect(parts.filter(part => part.amount === null)).toHaveLength(1);
      const paid = sumBy(paymentsIn(parts, total, money), 'cents');
      const untyped = parts.some(part => part.amount === '');
      expect(splitProblem(parts, total, money) === undefined).toBe(paid === total && !untyped);
    }),
    { seed: 42 },
  );
});
