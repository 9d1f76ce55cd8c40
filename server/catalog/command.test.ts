import fc from 'fast-check';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { cleanUp, folderOf } from '../test/support';
import { buildCatalog } from './catalog';
import { catalogCommand } from './command';

afterEach(cleanUp);

async function cardsFrom(files) {
  const folder = await folderOf(files);
  await catalogCommand(['--out', 'built/catalog.json', '.'], folder);
  const { cards } = JSON.parse(await readFile(join(folder, 'built/catalog.json'), 'utf8'));
  return cards.map(card => `${card.name} | ${card.game} | ${card.setName}`);
}

const row = { name: 'Flabébé', game: 'Pokémon', setName: 'Flashfire' };

test('reads each format, leaving out digital sets and repeated printings', async () => {
  const fire = { name: 'Fire // Ice', foreignData: [{ name: 'Feuer // Eis' }] };
  expect(
    await cardsFrom({
      'AllPrintings.json': {
        meta: { version: '5' },
        data: {
          APC: { cards: [fire, fire], name: 'Apocalypse', tokens: [{ name: 'Goblin' }] },
          ANB: { cards: [{ name: 'Arena Only' }], isOnlineOnly: true, name: 'Arena' },
        },
      },
      'base.json': { cards: [{ name: 'Charizard' }], name: 'Base Set', serie: { id: 'base' } },
      'pocket.json': { cards: [{ name: 'Mew ex' }], name: 'Apex', serie: { id: 'tcgp' } },
      'yugioh.json': {
        data: [
          { name: 'Kuriboh', card_sets: [{ set_name: 'Metal Raiders' }, { set_name: 'Yugi' }] },
          { name: 'Unreleased' },
        ],
      },
      'own.json': [row],
      'notes.txt': 'not read',
    }),
  ).toEqual([
    'Charizard | Pokémon | Base Set',
    'Fire // Ice | Magic: The Gathering | Apocalypse',
    'Flabébé | Pokémon | Flashfire',
    'Kuriboh | Yu-Gi-Oh! | Metal Raiders',
    'Kuriboh | Yu-Gi-Oh! | Yugi',
    'Unreleased | Yu-Gi-Oh! | ',
  ]);
});

describe('Scryfall', () => {
  const card = { object: 'card', digital: false, set: 'apc', set_name: 'Apocalypse' };
  const cards = [
    { ...card, name: 'Fire // Ice', card_faces: [{ object: 'card_face', name: 'Fire' }] },
    { ...card, name: 'Vindicate', lang: 'en' },
    { ...card, name: 'Vindicate', lang: 'de', printed_name: 'Ehrenrettung' },
    { ...card, name: 'A-Arena Only', digital: true },
  ];
  const lines = cards.map(entry => `${JSON.stringify(entry)}\n`).join('');

  test.each([
    ['default-cards.jsonl.gz', gzipSync(lines)],
    ['default-cards.jsonl', lines],
    ['resaved.JSONL', `\ufeff${lines.trim().replaceAll('\n', '\r\n\r\n')}`],
    ['default-cards.json', cards],
    ['default-cards.json.gz', gzipSync(JSON.stringify(cards))],
    ['search.json', { object: 'list', data: cards }],
  ])('is read from %s, without its digital cards', async (name, content) => {
    expect(await cardsFrom({ [name]: content })).toEqual([
      'Fire // Ice | Magic: The Gathering | Apocalypse',
      'Vindicate | Magic: The Gathering | Apocalypse',
    ]);
  });

  test.each([
    ['cut.jsonl.gz', gzipSync(lines).subarray(0, -20), 'It is empty or cut off.'],
    ['cut.jsonl', lines.slice(0, -20), 'It is empty or cut off.'],
    ['empty.jsonl', '', 'It is empty or cut off.'],
    ['plain.jsonl.gz', lines, 'Its name ends in .gz, but it is not sound gzip.'],
    ['odd.jsonl', `${lines}{"name":"N"}`, 'Scryfall card 5: set_name is missing.'],
  ])('is refused as %s', async (name, content, cause) => {
    await expect(cardsFrom({ [name]: content })).rejects.toThrow(`${name}. ${cause}`);
  });
});

test.each([
  ["Scryfall's rulings", [{ object: 'ruling', comment: 'It does.' }]],
  ['a list of names', ['Charizard']],
  ["another site's list", [{ name: 'Charizard', set: 'Base Set' }]],
  ["another site's page", { data: [{ name: 'Charizard', set: { name: 'Base' } }] }],
  ["MTGJSON's AtomicCards", { data: { Vindicate: [{ name: 'Vindicate' }] } }],
  ["another site's set", { name: 'The First Chapter', cards: [{ name: 'Elsa' }] }],
  ['no list at all', { hello: 'world' }],
])('names the formats that it knows when it meets %s', async (_, content) => {
  await expect(cardsFrom({ 'other.json': content })).rejects.toThrow(
    /no cards in a known format.*Scryfall.*MTGJSON.*TCGdex.*YGOPRODeck.*name, game, setName/,
  );
});

test('a byte order mark, stray spaces, padding and split accents change nothing', async () => {
  const untidy = { ...row, name: ` ${row.name.normalize('NFD')}\u00a0\0` };
  const saved = `\ufeff${JSON.stringify([untidy, row], null, 2)}\n`.replaceAll('\n', '\r\n');
  expect(await cardsFrom({ 'own.json': saved })).toEqual(['Flabébé | Pokémon | Flashfire']);
});

test('keeps names whole across the chunks of a large file', async () => {
  const names = Array.from({ length: 5000 }, (_, index) => `リザードン🔥${10_000 + index}`);
  expect(await cardsFrom({ 'own.json': names.map(name => ({ ...row, name })) })).toEqual(
    names.map(name => `${name} | Pokémon | Flashfire`),
  );
});

test.each([
  ['', 'It is empty or cut off.'],
  [JSON.stringify([row, row]).slice(0, -9), 'It is empty or cut off.'],
  ['name,game,setName', 'It is not valid JSON'],
  [`${JSON.stringify([row])}\n${JSON.stringify([row])}`, 'It is not valid JSON'],
  [Buffer.from(JSON.stringify([row]), 'latin1'), 'It is not UTF-8 text'],
  [[row, { name: 'N', setName: '' }], 'Row 2: game is missing.'],
  [[{ ...row, name: ' ' }], 'Row 1: name is blank.'],
  [[{ ...row, setName: 151 }], 'Row 1: setName is 151, not string.'],
  [{ data: { APC: { name: 'A', cards: [{}] } } }, 'MTGJSON set APC: cards.0.name is missing.'],
  [{ name: 'Base Set', serie: {}, cards: [] }, 'TCGdex set: serie.id is missing.'],
])('names the file and cause of fault %#, and keeps the old catalog', async (content, cause) => {
  const folder = await folderOf({ 'bad.json': content, 'catalog.json': 'old' });
  await expect(catalogCommand(['--out', 'catalog.json', 'bad.json'], folder)).rejects.toThrow(
    `bad.json. ${cause}`,
  );
  expect(await readFile(join(folder, 'catalog.json'), 'utf8')).toBe('old');
});

test('never writes over an input', async () => {
  const folder = await folderOf({ 'own.json': [row] });
  await expect(catalogCommand(['--out', 'own.json', '.'], folder)).rejects.toThrow('also an input');
});

test('refuses a catalog that is too large for the app', () => {
  const setName = 'x'.repeat(1024 * 1024);
  const rows = Array.from({ length: 64 }, (_, index) => ({ ...row, name: `${index}`, setName }));
  expect(() => buildCatalog(rows)).toThrow('over 64 MB');
});

test('the version follows the cards, not their order or repeats', () => {
  const text = fc.string({ unit: 'grapheme', maxLength: 8 });
  fc.assert(
    fc.property(fc.array(fc.record({ name: text, game: text, setName: text })), rows => {
      const { version } = buildCatalog(rows);
      expect(buildCatalog([...rows].reverse().concat(rows)).version).toBe(version);
      expect(buildCatalog([...rows, row]).version).not.toBe(version);
    }),
    { seed: 7, numRuns: 50 },
  );
});
