import firstRelease from '../../fixtures/drafts-1.json';
import { LAST_AFTERNOON, releasedFile, releasedFolder, releasedValues } from '../../releasedShop';
import { expect, test } from '../fixture';
import { figures, said, textIn, textsIn, today, words } from '../sight';
import { choice, tab } from '../steps';
import { at, card, done, launchWithDraft, storedDraft, tall, TODAY } from './steps';

/** The shop that 2.0.0 stored, on a screen with room for every card and every record of a day. */
function releasedShop() {
  const values = new Map(releasedValues());
  const files = ['ledger', 'photos'].flatMap(folder =>
    releasedFolder(folder).map(([name, bytes]) => [`${folder}/${name}`, bytes]),
  );
  return {
    values,
    settings: JSON.parse(values.get('settings')),
    files: Object.fromEntries(files),
    startedAt: LAST_AFTERNOON,
    screen: tall(3600),
  };
}

async function expectInBox(app, expected) {
  await app.tap(/^Cash box/);
  expect(figures(app).Expected).toBe(expected);
  await app.tap('Back');
}

async function expectStock(app, rows) {
  await app.tap(tab('Inventory'));
  for (const [name, ...facts] of rows) {
    const found = textsIn(app, card(name)).filter(row => facts.every(fact => row.includes(fact)));
    expect(found, `${name}: ${facts.join(', ')}`).toHaveLength(1);
  }
}

/** Launches the app with this form left open, taps Done, and answers the question that it asks. */
async function finish(app, draft, ...answers) {
  await launchWithDraft(app, draft);
  await done(app, ...answers);
  expect(storedDraft(app)).toBeUndefined();
}

const finishReleased = (app, name, ...answers) =>
  test.step(name, () => finish(app, String(releasedFile(`drafts/${name}.json`)), ...answers));

test('what 2.0.0 put on hold resumes, and saves what it held', async ({ launch }) => {
  const app = await launch(releasedShop());
  expect(app.names(/^Held /)).toHaveLength(3);
  for (const name of [
    /^Held sale \$45\.00/,
    /^Held buy-in \$56\.00/,
    /^Held trade-in .?\$15\.00/,
  ]) {
    await app.tap(name);
    await done(app);
  }

  expect(app.names(/^Held /)).toEqual([]);
  // The sale adds $45, for Tidal Oracle, which cost $18, and a card of unknown cost.
  expect(today(app)).toEqual({ revenue: '$19.00', cards: '-1', profit: '$8.27' });
  expect(app.names(/^Sale, Tidal Oracle · Fog Piper, .*Venmo.*1 photo$/)).toHaveLength(1);
  // $129, less $56 for the buy-in, and $15 from the trade.
  await expectInBox(app, '$88.00');
  await expectStock(app, [
    ['Tidal Oracle', '1 left'],
    ['Marsh King', '$50.00', 'Buy $35.00'],
    ['Copper Wasp', '$30.00', 'Buy $21.00'],
    ['Opal Serpent', '$100.00', 'Buy $43.40'],
  ]);
});

test('each sale, deal and refund that 2.0.0 left open saves what it held', async ({ launch }) => {
  const app = await launch(releasedShop());
  for (const name of ['sale', 'buy-in', 'trade', 'refund', 'sale-edit']) {
    await finishReleased(app, name);
  }
  await finishReleased(app, 'buy-in-edit', 'Correct');

  // A $32 sale of two cards that cost $14.60 and $4, and $38 back for a card that cost $20.
  expect(today(app)).toEqual({ revenue: '-$32.00', cards: '-2', profit: '-$23.33' });
  // $129, with $20 of the sale, less $24 for the buy-in and $6 for the trade.
  await expectInBox(app, '$119.00');
  await app.tap(tab('History'));
  expect(said(app, /^Sale, Moss Golem · Sky Whale, /)).toContain('$48.00, Profit $24.00');
  await expectStock(app, [
    ['Ember Wyrm', '5 left'],
    ['Gale Hawk', '$25.00', 'Buy $15.00'],
    ['Rust Hound', '$15.00', 'Buy $9.00'],
    ['Lantern Eel', 'Buy $26.40'],
  ]);
  expect(textIn(app, card('Cinder Fox'))).not.toContain('1 left');
  expect(app.names(card('Wax Toad'))).toEqual([]);
});

test('each card, cost and show that 2.0.0 left open saves what it held', async ({ launch }) => {
  const app = await launch(releasedShop());
  for (const name of ['card', 'card-edit', 'deal-cards', 'cost', 'show']) {
    await finishReleased(app, name);
  }
  await finishReleased(app, 'card-restock', 'Recount');

  await expectInBox(app, '$116.50');
  await expectStock(app, [
    ['Velvet Bat', 'Foil · #17 · Dusk', '3 left', '$16.00', 'Buy $7.00'],
    ['Lantern Eel', '$26.00', 'Buy $22.00'],
    ['Bulk cards', '11 left', '$2.00', 'Buy $1.00'],
    ['Snow Hare', '$38.00', 'Buy $19.00'],
    ['Booster pack', '34 left', 'Buy $3.00'],
  ]);
  await app.tap(tab('Analytics'));
  expect(app.names(choice('Sunday Swap'))).toHaveLength(1);
});

test('each form that the first release left open comes back, and saves what it held', async ({
  launch,
}) => {
  const { drafts, entries } = firstRelease;
  const app = await launch({ entries, startedAt: at(`${TODAY}T16:00`) });
  for (const name of ['itemEdit', 'item', 'dealCards', 'cost', 'edit', 'trade', 'sale']) {
    await test.step(name, () => finish(app, JSON.stringify(drafts[name])));
  }

  expect(today(app)).toMatchObject({ revenue: '$72.50', profit: '$62.50' });
  expect(app.names(/^Trade-in, Mew, .*-\$12\.00/)).toHaveLength(1);
  await app.tap(/^Sale, .*Venmo/);
  expect(words(app)).toContain('Top loader');
  await app.tap('Back');
  await expectStock(app, [
    ['Charizard', '3 left', '$30.00'],
    ['Gengar', '2 left', 'Buy $32.00'],
    ['Lugia', 'Buy $105.00'],
    ['Celebi', 'Buy $35.00'],
  ]);
  await app.tap(tab('Analytics'));
  expect(figures(app)['Daily costs']).toBe('$12.50');
});
