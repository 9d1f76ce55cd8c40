import fc from 'fast-check';
import { openList as open, readList as read } from '../../../../test/readList';
import { manaBoxList, stockLists } from '../../../../test/stockLists';
import { withRole } from '../../ledger/exchange/stockList/reading/stockList';
import { looksLikeStockList } from '../../ledger/exchange/stockList/reading/table';
import { Refusal } from '../../utils/refusal';

describe('other apps’ lists', () => {
  test.each([
    [
      'tcgplayerSeller',
      [
        '1|Jungle Booster Box|Jungle||Sealed|NM|95000',
        '2|Mew ex|Shiny Treasure|076/190|Holofoil, Japanese|NM|225',
        '4|Opt|Alpha|13|Foil, Damaged|HP|20',
      ],
      ['4: No copies'],
    ],
    ['tcgplayerApp', ['6|Old Bridge|Origins|9/204||NM|4'], ['3: No copies']],
    ['tcgplayerAppOld', ['2|Opt (Borderless)|Ixalan|65|Foil|MP'], []],
    [
      'collectr',
      [
        '1|Gengar|Fossil|5|1st Edition, PSA 9|NM|31050||2026-01-02',
        '2|Ditto|Fossil|18||HP|700|500|2026-01-01|top loader',
      ],
      ['4: On a wish list'],
    ],
    [
      'manaBox',
      [
        '3|Krenko, Mob Boss|Magic 2013|138|Foil, German|NM||1350',
        '1|Séance|Dark Ascension|20|Altered|MP||25',
        '4|+2 Mace|Forgotten Realms|1|Played|HP',
      ],
      ['2: On a wish list'],
    ],
    ['dragonShield', ['2|Fog|Magic 2010|182|French|MP|15|20|2021-03-04'], []],
    ['moxfield', ['1|Fog|M10|182|Etched, Proxy|MP'], []],
    [
      'deckbox',
      [
        '1|Sol Ring|Commander|261|Signed|LP|154',
        '3|Fog|Magic 2010|182|Japanese, Foil, Poor|HP|200',
      ],
      [],
    ],
    ['square', ['48|Fossil Pack||||NM|500|15600', '2|Ditto||||LP|800|800'], ['4: No copies']],
    ['shopify', ['5|Fog||||NM|50|50', '3|Fog|||Foil|HP|25|15'], ['4: No name']],
    ['ebay', ['6|Onix Base Set||||NM|150'], []],
    [
      'priceCharting',
      ['1|Lapras #10|Pokemon Fossil||CGC 9|NM|9950|4000', '3|Lapras #10|Pokemon Fossil|||NM|700'],
      [],
    ],
    ['cardmarket', ['3|Fog|Magic 2010||French, Foil|MP|40', '5|Fog|Magic 2010||Played|HP|10'], []],
  ])('%s', async (name, cards, skipped) => {
    expect(await read(stockLists[name])).toMatchObject({ cards, skipped, asked: [], odd: [] });
    expect(looksLikeStockList(stockLists[name])).toBe(true);
  });

  test('an export or a letter is not taken for one', () => {
    const others = [
      '{"format":1,"name":"x",\n"price":1,"set":2}',
      'Dear Sam,\nthe price is right',
      '',
    ];
    expect(others.filter(looksLikeStockList)).toEqual([]);
  });
});

describe('a seller’s own spreadsheet', () => {
  const clean = `Name,Condition,Qty,Cost,Price,Date
Flabébé,NM,2,0.50,1.25,2026-03-14
"Jace, the Mind Sculptor",LP,1,40.00,1250.00,2026-01-02
Free sample,NM,1,0,,
`;
  const cards = [
    '2|Flabébé||||NM|125|100|2026-03-14',
    '1|Jace, the Mind Sculptor||||LP|125000|4000|2026-01-02',
    '1|Free sample||||NM||0',
  ];
  const separated = (mark: string) => clean.replace(/,(?! )/g, mark);
  const european = separated(';').replace(/(\d)\.(\d)/g, '$1,$2');

  test.each(
    Object.entries({
      clean,
      semicolons: separated(';'),
      tabs: separated('\t'),
      'a space after each comma': separated(', '),
      'decimal commas': european,
      'thousands points': european.replace('1250,00', '1.250'),
      'thousands spaces': european.replace('1250', '1\u00a0250'),
      'thousands commas': clean.replace('1250.00', '"1,250"'),
      'currency signs': clean
        .replace('0.50', '$0.50')
        .replace('1.25', '1.25 USD')
        .replace('40.00', 'US$ 40'),
      exponents: clean.replace('2,0.50', '2E+00,5E-01'),
      'a byte-order mark and Windows lines': `\ufeff${clean.replace(/\n/g, '\r\n')}`,
      'old Mac lines': clean.replace(/\n/g, '\r'),
      'a title and details': `Cards\n\nName,Sam\nExported;today\n${clean}`,
      'a total and empty rows': `${clean.replace('\n', '\n\n , ,\n')},,,,,\nTotal,,4,41.00,1252.50,\n`,
      'a header of two lines': clean.replace('Condition', '"Card\ncondition"'),
      'short rows': clean.replace('0,,\n', '0'),
      'any case': clean
        .replace(/^.*/, ' NAME ,condition,QTY.,cost (USD),PRICE $,date')
        .replace('LP', 'lightly PLAYED'),
      'accents as macOS stores them': clean.normalize('NFD'),
      'day-first dates': clean.replace('2026-03-14', '14/03/2026').replace('2026-01-02', '2/1/26'),
      'month-first dates': clean
        .replace('2026-03-14', '3/14/2026')
        .replace('2026-01-02', '1/2/2026'),
      'named and numbered dates': clean
        .replace('2026-03-14', '14 Mar 2026')
        .replace('2026-01-02', '46024'),
    }),
  )('%s', async (_, text) => {
    const reading = await read(text);
    expect(reading.cards).toEqual(cards);
    expect(reading.skipped.filter(row => !row.endsWith('A total'))).toEqual([]);
    expect(reading).toMatchObject({ doubtfulDate: undefined, asked: [], odd: [] });
  });

  test('its totals count the copies that have an amount, and those that have none', async () => {
    expect(await read(`${clean}Flabébé,NM,3,,2,\n`)).toMatchObject({
      rows: 4,
      distinct: 3,
      copies: 7,
      cost: { cents: 4100, without: 3 },
      price: { cents: 125_850, without: 1 },
    });
  });

  test('a date that reads two ways waits for the seller, and one that reads no way is noted', async () => {
    const text = 'Name,Date\nMew,01/02/2026\nAbra,soon\nOnix,2031-01-01';
    expect(await read(text)).toMatchObject({
      doubtfulDate: '01/02/2026',
      odd: [
        '3: Acquired date is not a date, so today’s is used',
        '4: Acquired date is in the future, so today’s is used',
      ],
    });
    const told = await read({ ...(await open(text)), dateOrder: 'dayFirst' });
    expect([told.doubtfulDate, told.cards[0]]).toEqual([undefined, '1|Mew||||NM|||2026-02-01']);
  });

  test('a list of names alone keeps their commas, and a title is not taken for its header', async () => {
    const names = await read('Cards\nMew\nJace, the Mind Sculptor\nAbra\n');
    expect(names.cards.map(row => row.split('|')[1])).toEqual([
      'Mew',
      'Jace, the Mind Sculptor',
      'Abra',
    ]);
    const foreign = await open('Cards\nKarta;Sztuk\nMew;2\nAbra;1\n');
    expect([foreign.header, foreign.rows.length]).toEqual([['Karta', 'Sztuk'], 2]);
  });

  test('with no header, no row is lost, and the seller says which column is which', async () => {
    const text = 'Mew;foil;2\nAbra;;1\n';
    const { list, cards: none } = await read(text);
    const named = withRole(withRole(list, 1, 'name'), 0, 'name');
    expect(none).toEqual([]);
    expect((await read(named)).questions).toMatchObject([{ column: 2, doubt: 'whole' }]);
    const counted = await read(withRole(named, 2, 'quantity'));
    expect(counted.cards).toEqual(['2|Mew||||NM', '1|Abra||||NM']);
  });
});

test('a file of many pieces is cut in no letter, cell or line end', async () => {
  const row = (at: number) => `Flabébé ${at},"one\r\n${'é'.repeat(at % 97)}, ""two"""\r\n`;
  const rows = Array.from({ length: 6000 }, (_, at) => row(at));
  const { list } = await read(`Name,Notes\r\n${rows.join('')}`);
  expect(list.rows).toEqual(
    rows.map((_, at) => ({
      line: 2 + 2 * at,
      cells: [`Flabébé ${at}`, `one\n${'é'.repeat(at % 97)}, "two"`],
    })),
  );
});

test.each([
  [stockLists.cardmarketIds, 'product ids but no card names'],
  ['', 'This file is empty'],
  ['Name,Price\n', 'no rows below its header'],
  [Buffer.from('Name\nFlabébé\n', 'latin1'), 'not UTF-8 text'],
  [Buffer.from('\ufeffName\nMew\n', 'utf16le'), 'not UTF-8 text'],
  ['PK\x03\x04', 'This is a workbook'],
  ['{"format":1}', 'An export goes in under More, Sync'],
  ['[{"name":"Mew"}]', 'This is a JSON file'],
  ['<html><table><tr><td>Name', 'This is a web page'],
  [
    'Deck\n4 Lightning Bolt\n2 Jace, the Mind Sculptor\n1x Fog (M10) 182',
    'a deck list, not a table',
  ],
  ['Cards\nLightning Bolt x4\nFog x1', 'lines such as “Lightning Bolt x4”'],
  ['Charizard Base NM $300\nMew promo - $20', 'running text, not a table'],
  ['Dear Sam,\nHere are the cards, as promised.\nThe Mew is yours if you want it.', 'not a table'],
  ['Name,Qty,,Name,Qty\nMew,1,,Abra,2', 'tables side by side'],
  [`Name\n${'Mew\n'.repeat(100_001)}`, 'over 100,000 rows'],
])('a refusal names its cause: %#', async (content, cause) => {
  await expect(open(content)).rejects.toThrow(cause);
});

test('the limits are 100,000 rows and 64 MB, and a larger file is not read', async () => {
  expect((await open(`Name\n${'Mew\n'.repeat(100_000)}`)).rows).toHaveLength(100_000);
  await expect(open(manaBoxList(1), 65 * 2 ** 20)).rejects.toThrow('over 64 MB');
});

test('whatever a file holds, it is refused with a message or each row is accounted for', async () => {
  const title = fc.constantFrom(
    ...['Set', 'Qty', 'Foil qty', 'Sold', 'Status', 'Cost', 'Total price', 'Price', 'Condition'],
    ...['Grade', '#', 'Handle', 'Date', 'Notes', 'Zzz', ''],
  );
  const cell = fc.constantFrom(
    ...[
      '',
      ' ',
      'Mew',
      'a, b',
      '"',
      '""',
      '"x',
      '"x,\ny"',
      '0',
      '1',
      '-3',
      '9999',
      '1e99',
      '0.015',
    ],
    ...['$1,200', '€2', 'NM/LP', 'PSA 1', 'Sold', 'x', 'Total', '1/2/26', '__proto__'],
  );
  const line = fc.array(cell, { maxLength: 7 }).map(cells => cells.join());
  const file = fc
    .tuple(fc.array(title, { maxLength: 6 }), fc.array(line, { minLength: 1, maxLength: 8 }))
    .map(([titles, lines]) => [['Name', ...titles].join(), ...lines].join('\n'));
  await fc.assert(
    fc.asyncProperty(file, async text => {
      const reading = await read(text).catch(error => expect(error).toBeInstanceOf(Refusal));
      if (!reading?.list.roles.includes('name')) return;
      expect(reading.rows + reading.skipped.length).toBe(reading.list.rows.length);
      const { copies, cost, price } = reading;
      const figures = [copies, cost.cents, price.cents];
      expect(figures.filter(figure => !Number.isSafeInteger(figure) || figure < 0)).toEqual([]);
    }),
    { seed: 24, numRuns: 300 },
  );
});
