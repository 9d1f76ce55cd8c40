import fc from 'fast-check';
import { adoptSettings } from '../../../src/shared/ledger/changes/shopSettings';
import { Shop } from '../../shop';
import type { App } from '../app';
import type { Name } from '../controls';
import { expect, test } from '../fixture';
import { screens } from '../native/device';
import { addCard, choice, RECORD, tab } from '../steps';

/** Plays moves such as `v4 vDone ^4 ^Done`, where `v` lands a finger on a control and `^` lifts it. */
async function play(app: App, moves: string, names: Record<string, Name> = {}) {
  const lifts = new Map();
  for (const move of moves.split(' ')) {
    const name = move.slice(1);
    if (move[0] === 'v') lifts.set(name, await app.land(app.pointOn(names[name] ?? name)));
    else await lifts.get(name)();
    await app.wait(40);
  }
  await app.settle();
}

test('one finger acts once, and overlapping ones in the order that they land', async ({
  launch,
}) => {
  const app = await launch();
  const latest = () => app.names(RECORD)[0];
  await app.tap('Complete Sale', '4');
  await play(app, 'v5 vDone ^5 ^Done');
  expect(latest()).toMatch(/Cash, \$45\.00/);

  await app.tap('Complete Sale');
  await play(app, 'vVenmo v7 ^7 v2 ^Venmo vDone ^Done ^2');
  expect(latest()).toMatch(/Venmo, \$72\.00/);

  // A key that lands after Done is no part of that sale, nor of the next.
  await app.tap('Complete Sale', '3');
  await play(app, 'vDone v9 ^Done ^9');
  expect(latest()).toMatch(/\$3\.00/);
  await app.tap('Complete Sale');
  expect(app.valueOf('Total price')).toBe('');

  // A thumb that rests beside the keys keeps none of them from typing.
  const liftResting = await app.land({ x: 4, y: app.pointOn('5').y });
  await play(app, 'v1 ^1 v2 ^2 v3 ^3');
  await liftResting();
  await app.settle();
  expect(app.valueOf('Total price')).toBe('123');

  // A held Backspace clears, unless it is the start of a roll.
  await play(app, `vBackspace v8 ^Backspace ^8`);
  expect(app.valueOf('Total price')).toBe('128');
  const liftBackspace = await app.land(app.pointOn('Backspace'));
  await app.wait(600);
  await play(app, 'v6 ^6');
  await liftBackspace();
  await app.settle();
  expect(app.valueOf('Total price')).toBe('6');

  // What the first finger opens lies over the second one's key.
  await play(app, 'vMore v1 ^More ^1', { More: 'More ways to pay' });
  await app.tap('Close');
  expect(app.valueOf('Total price')).toBe('6');
});

test('a chip takes its turn among the thumbs, though it changes under the first', async ({
  launch,
}) => {
  const app = await launch();
  await addCard(app, 'Charizard', '10', '25');
  const chip = { chip: /^Charizard, / };
  await app.tap(tab('Sell'), 'Complete Sale', '2', '5');
  await play(app, 'vchip vZelle ^chip vDone ^Zelle ^Done', chip);
  expect(app.names(RECORD)).toEqual([expect.stringMatching(/Charizard.*Zelle.*\$25\.00/)]);
  expect(app.textOf('today-profit')).toBe('$15.00');
});

test('a second thumb never reaches a pin that is scrolled out of sight under its chip', async ({
  launch,
}) => {
  const shop = new Shop();
  shop.addItem({ name: 'Charizard', buyCents: 1000, sellCents: 2500 });
  for (const name of ['Pack', 'Sleeves', 'Dollar box', 'Top loaders', 'Energy', 'Dice']) {
    const { id: itemId } = shop.addItem({ name, buyCents: 10, sellCents: 100, left: 9 });
    shop.apply(adoptSettings(shop.ledger, [{ kind: 'pin', itemId }], shop.moment));
  }
  const app = await launch({ entries: shop.entries, screen: screens.small });
  await app.tap('Complete Sale', '2', '5');
  await play(app, 'vZelle vchip ^Zelle ^chip', { chip: /^Charizard, /, Zelle: choice('Zelle') });
  await app.tap('Done');
  expect(app.names(RECORD)).toEqual([expect.stringMatching(/^Sale, Charizard, .*Zelle.*\$25\.00/)]);
});

test('keys, methods and Done count once each, however two thumbs overlap', async ({ launch }) => {
  const app = await launch();
  const methods = ['Cash', 'Venmo', 'Zelle', 'PayPal'];
  const stroke = fc.record({
    name: fc.constantFrom(...'123456789', ...methods),
    /** Which of the thumbs that are down lift before this one lands. */
    lifts: fc.constantFrom('older', 'newer', 'both', 'neither'),
  });
  const sales = fc.sample(fc.array(stroke, { minLength: 3, maxLength: 5 }), {
    seed: 21,
    numRuns: 12,
  });

  for (const strokes of sales) {
    const all = [{ name: '1', lifts: 'both' }, ...strokes, { ...strokes[0], name: 'Done' }];
    const moves = [];
    let down = [];
    for (const { name, lifts } of all) {
      const kept = {
        older: down.slice(1),
        newer: down.slice(0, -1),
        both: [],
        neither: down.slice(-1),
      };
      const stays = kept[lifts].filter(other => other !== name);
      moves.push(
        ...down.filter(other => !stays.includes(other)).map(other => `^${other}`),
        `v${name}`,
      );
      down = [...stays, name];
    }
    moves.push(...down.map(name => `^${name}`));

    await app.tap('Complete Sale');
    await play(app, moves.join(' '), Object.fromEntries(methods.map(name => [name, choice(name)])));
    const names = all.map(({ name }) => name);
    const price = Number(names.filter(name => /^\d$/.test(name)).join('')).toLocaleString('en-US');
    const method = names.findLast(name => methods.includes(name)) ?? 'Cash';
    expect(app.names(RECORD)[0], moves.join(' ')).toContain(`${method}, $${price}.00`);
  }
});
