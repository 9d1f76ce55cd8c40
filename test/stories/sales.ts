import { keys } from '../keys';
import type { Shop } from '../shop';
import { pin } from '../till';
import type { Story } from './story';

const SALE = 'Complete Sale';
const MEW = /^Mew, \$40/;
const PACK = /^Pack, \$5/;
const NEEDS_COST = /^Includes .* cost unknown$/;

const addPacks = (shop: Shop) =>
  shop.addItem({ name: 'Pack', buyCents: 300, sellCents: 500, left: 10 });

export const saleStories: Story[] = [
  {
    name: '44: a stickered card and one that is not in stock, which is given a cost later',
    async play({ tap, fill, sees, seesToday }) {
      await tap(SALE, ...keys('40'), MEW, ...keys('15+'));
      await sees('Mew + 1 unlisted');
      await tap('Done');
      await seesToday('$55.00', '2', '$35.00');
      await tap(NEEDS_COST, 'Type its cost');
      await fill('Cost', '8');
      await tap('Done');
      await sees('Every sale has its cost');
      await tap('Go back');
      await seesToday('$55.00', '2', '$27.00');
      await tap('Inventory');
      await sees(/^Mew, .*\b4 left/m);
    },
  },
  {
    name: '45 and 46: a stickered sale is five taps, and neither an amount nor a count is guessed at',
    async play({ tap, sees, seesToday }) {
      await tap(SALE, '4', '0', MEW, 'Done');
      await seesToday('$40.00', '1', '$20.00');
      await tap(SALE, ...keys('40'), MEW, ...keys('35'), 'Done', 'Total $35, $5 off');
      await seesToday('$75.00', '2', '$35.00');
      await tap(SALE, ...keys('40'), MEW, ...keys('35'), 'Done', 'Another card, $75');
      await seesToday('$150.00', '4', '$90.00');
      await tap(SALE, ...keys('40'), MEW, 'One card more');
      await sees('Mew + 1 unlisted', 'cost partly unknown');
      await tap('Done', 'Inventory');
      await sees(/^Mew, .*\b1 left/m);
    },
  },
  {
    name: '47: a pack and a dollar box are pinned',
    before(shop) {
      pin(shop, addPacks(shop));
      pin(shop, shop.addItem({ name: 'Box', buyCents: 10, sellCents: 100, left: 100 }));
    },
    async play({ tap, seesToday }) {
      await tap(SALE, ...keys('30+'), PACK, 'Done');
      await seesToday('$35.00', '2', '$32.00');
      await tap(SALE, ...keys('14'), PACK, PACK, PACK, 'Done');
      await seesToday('$49.00', '5', '$37.00');
      await tap(SALE, /^Box, /, 'Card count', ...keys('12'), 'Total price', ...keys('10'), 'Done');
      await seesToday('$59.00', '17', '$45.80');
      await tap(SALE, ...keys('10'), 'Card count', ...keys('12'), /^Box, /, 'Done');
      await seesToday('$69.00', '29', '$54.60');
    },
  },
  {
    name: '48: one card of a discounted bundle comes back',
    before(shop) {
      shop.addItem({ name: 'Lugia', buyCents: 9000, sellCents: 15_000 });
      shop.addItem({ name: 'Pichu', buyCents: 3000, sellCents: 6000 });
    },
    async play({ tap, sees, seesToday }) {
      await tap(SALE, ...keys('150'), /^Lugia, /, ...keys('60'), /^Pichu, /);
      await tap('Total price', ...keys('168'), 'Done');
      await seesToday('$168.00', '2', '$48.00');
      await tap(/^Sale, /, 'Refund', 'Lugia comes back', 'Done');
      await sees('Refunded $48.00', 'Cash · 1 card back · Pichu');
      await tap('Back');
      await seesToday('$120.00', '1', '$30.00');
    },
  },
  {
    name: '49: a refund follows its line as that is linked and relinked',
    before(shop) {
      for (const name of ['Lugia', 'Pichu']) shop.addItem({ name, sellCents: 8000 });
    },
    async play({ tap, sees, seesToday }) {
      await tap(SALE, ...keys('80'), 'Done', /^Sale, /, 'Refund', 'Done');
      await tap('Edit', /^Lugia, /, 'Done');
      await sees('Cost of 1 × Lugia: -$10.00', 'Profit after refunds: $0.00');
      await tap('Edit', /^Change Lugia/, 'Link another card', /^Pichu, .* left/, 'Done');
      await sees('Cost of 1 × Pichu: -$10.00', 'Profit after refunds: $0.00');
      await tap('Back');
      await seesToday('$0.00', '0', '$0.00');
      await tap('Inventory');
      await sees(/^Lugia, .*\b1 left/m, /^Pichu, .*\b1 left/m);
    },
  },
  {
    name: '50: three packs, of which one came back, are linked',
    before: addPacks,
    async play({ tap, sees }) {
      await tap(SALE, ...keys('15'), 'Card count', '3', 'Done', /^Sale, /, 'Refund');
      await tap('One fewer: Cards', 'One fewer: Cards', 'Done');
      await sees('Refunded $5.00');
      await tap('Back', NEEDS_COST, PACK, 'Go back', 'Inventory');
      await sees(/^Pack, .*\b8 left/m);
    },
  },
  {
    name: '51: an estimate gives way to the cards that are linked',
    before(shop) {
      shop.addItem({ name: 'Lugia', buyCents: 1200, sellCents: 2000 });
      shop.addItem({ name: 'Pichu', buyCents: 333, sellCents: 2000 });
    },
    async play({ tap, seesToday }) {
      await tap(SALE, ...keys('40'), 'One card more', 'Done');
      await tap(NEEDS_COST, /^Cost as %/, '60%', 'Done', 'Go back');
      await seesToday('$40.00', '2', '$16.00');
      await tap(/^Sale, /, 'Edit', /^Lugia, /, /^Pichu, /, 'Done', 'Back');
      await seesToday('$40.00', '2', '$24.67');
    },
  },
  {
    name: '52: the only copy comes back after its deal was deleted',
    before: shop => shop.stock(shop.buyIn(2000), [{ name: 'Lugia', sellCents: 5000 }]),
    async play({ tap, sees }) {
      await tap(SALE, ...keys('50'), /^Lugia, /, 'Done');
      await tap('History', 'Buy-ins', /^Buy-in, /, 'Delete', 'Delete');
      await tap('Orders', /^Sale, /, 'Refund', 'Done', 'Back', 'Inventory', /^Lugia, .*\b1 left/);
      await sees('Cost of those left: $20.00');
    },
  },
  {
    name: '53: yesterday’s refund does not cancel today’s need of a cost',
    before: shop => shop.sell(5000, { cardNames: ['Onix'] }),
    async play({ tap, sees }) {
      await tap(SALE, ...keys('50'), 'Done', 'History', /^Sale, Onix/, 'Refund', 'Done');
      await tap('Back', 'Sell', 'Includes $50.00 of sales with cost unknown');
      await sees('1 sale, $50.00');
    },
  },
  {
    name: 'a refund that is opened before midnight counts on the day of its Done',
    async play({ tap, sees, seesToday, waitADay }) {
      await tap(SALE, ...keys('50'), 'Done', /^Sale, /, 'Refund');
      await waitADay();
      await tap('Done');
      await sees('Refunded Jan 7, 2027: $50.00');
      await tap('Back');
      await seesToday('-$50.00', '-1', '-$50.00');
    },
  },
  {
    name: 'text that was typed to find a card is no card, and a split can be cancelled or refused',
    async play({ tap, fill, sees, seesToday }) {
      await tap(SALE, ...keys('40'));
      await fill('Card names', 'me');
      await tap(MEW, 'More ways to pay', 'Split');
      await fill('Cash', '50');
      await tap('Use this split');
      await sees('The split is $10.00 over the total');
      await fill('Cash', '10');
      await tap('Close', 'Done');
      await sees(/^Sale saved: \$40\.00, Cash$/m);
      await seesToday('$40.00', '1', '$20.00');
    },
  },
];
