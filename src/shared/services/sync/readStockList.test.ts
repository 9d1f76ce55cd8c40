import { manaBoxList, stockLists } from '../../../../test/stockLists';
import { withRole } from '../../ledger/exchange/stockList/reading/columns';
import { readCards } from '../../ledger/exchange/stockList/reading/readCards';
import { looksLikeStockList } from '../../ledger/exchange/stockList/reading/table';
import { paced } from '../pace';
import { readStockList } from './readStockList';

const dollars = { code: 'USD', symbol: '$', digits: 2, decimalMark: '.' };
const euros = { code: 'EUR', symbol: '€', digits: 2, decimalMark: ',' };
const ignore = () => {};

function open(content: string | Buffer, size?: number) {
  const bytes = Buffer.from(content);
  const slice = async (at: number, length: number) => bytes.toString('latin1', at, at + length);
  return readStockList({ size: size ?? bytes.length, read: slice, close: async () => {} }, ignore);
}

async function read(content: string | Buffer, { books = dollars, ...changes } = {}) {
  const list = { ...(await open(content)), ...changes };
  const reading = await paced(readCards(list, books, '2027-01-06'), ignore);
  const cards = reading.cards.flatMap(({ name, setName, number, variant, condition, batches }) =>
    batches.map(({ quantity, priceCents, costCents, acquiredAt, notes }) =>
      [
        quantity,
        name,
        setName,
        number,
        variant,
        condition,
        priceCents,
        costCents,
        acquiredAt,
        notes,
      ]
        .join('|')
        .replace(/\|+$/, ''),
    ),
  );
  const skipped = reading.skipped.map(({ line, reason }) => `${line}: ${reason}`);
  return { ...reading, list, cards, skipped };
}

describe('other apps’ lists', () => {
  // Quantity, name, set, number, variant, condition, price, cost of all, date and notes.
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
  ])('%s', async (name, cards, skipped) => {
    expect(await read(stockLists[name])).toMatchObject({ cards, skipped });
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
    expect(reading.doubtfulDate).toBeUndefined();
  });

  test('each row that cannot be read has its line and reason, past a cell of two lines', async () => {
    const reading = await read(`Name,Qty,Price,Condition,Notes
Mew,1,5,NM,"two
lines"
Jace, the Mind Sculptor,1,5,NM,note
Abra,two,5
Abra,1,about 5
Abra,1,-5
Abra,1,€5
Abra,1,1.250
Abra,1,5,so-so
Pok\ufffdmon,1,5
,1,5
RARES
Abra,1,1000000
Onix,,5
`);
    expect(reading.cards).toEqual(['1|Mew||||NM|500|||two\nlines', '1|Onix||||NM|500']);
    expect(reading.countsAssumed).toEqual([15]);
    expect(reading.skipped).toEqual([
      '4: More cells than the header has. Text with a comma needs quotation marks',
      '5: Quantity is not a whole number from 0 to 9,999',
      '6: Sell price is not an amount',
      '7: Sell price is negative',
      '8: Sell price is in €, and your books are in USD',
      '9: Sell price could be thousands or decimals. Write it with no thousands mark',
      '10: Condition is not one that this app knows. Use NM, LP, MP or HP',
      '11: Name has a damaged letter',
      '12: No name',
      '13: Only a name, so it is taken for a title',
      '14: Sell price is more than the app can hold',
    ]);
  });

  test.each([
    ['Name,Price (USD)\nMew,5', 'Sell price is in USD'],
    ['Name,Price\nMew,$5', 'Sell price is in $'],
    [stockLists.tcgplayerApp, 'Market price is in USD'],
    [stockLists.manaBox.replace(/Wants.*\n/, ''), 'Buy price is in USD'],
  ])('another currency is named, wherever it is said: %#', async (text, cause) => {
    const { skipped } = await read(text, { books: euros });
    expect(skipped[0]).toBe(`2: ${cause}, and your books are in EUR`);
  });

  test('a date that reads two ways waits for the seller, and one that reads no way is noted', async () => {
    const text = 'Name,Date\nMew,01/02/2026\nAbra,soon\nOnix,2031-01-01';
    expect(await read(text)).toMatchObject({ doubtfulDate: '01/02/2026', datesUnread: [3, 4] });
    const told = await read(text, { dateOrder: 'dayFirst' });
    expect([told.doubtfulDate, told.cards[0]]).toEqual([undefined, '1|Mew||||NM|||2026-02-01']);
  });

  test('a list of names alone keeps their commas, and a title is not taken for its header', async () => {
    const names = await read('Cards\nMew\nJace, the Mind Sculptor\nAbra\n');
    expect(names.cards.map(row => row.split('|')[1])).toEqual([
      'Mew',
      'Jace, the Mind Sculptor',
      'Abra',
    ]);
    expect((await open('Cards\nKarta;Sztuk\nMew;2\nAbra;1\n')).roles).toEqual([
      undefined,
      undefined,
    ]);
  });

  test('with no header, no row is lost, and the seller says which column is which', async () => {
    const text = 'Mew;foil;2\nAbra;;1\n';
    const { list, cards: none } = await read(text);
    const roles = withRole(withRole(withRole(list.roles, 1, 'name'), 0, 'name'), 2, 'quantity');
    expect(none).toEqual([]);
    expect((await read(text, { roles })).cards).toEqual(['2|Mew||||NM', '1|Abra||||NM']);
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
  ['Name,Qty\nMew,1\n"Big" Onix,1\nAbra,1\n', 'A quotation mark on line 3 is not closed'],
  [`Name\n${'Mew\n'.repeat(100_001)}`, 'over 100,000 rows'],
])('a refusal names its cause: %#', async (content, cause) => {
  await expect(open(content)).rejects.toThrow(cause);
});

test('the limits are 100,000 rows and 64 MB, and a larger file is not read', async () => {
  expect((await open(`Name\n${'Mew\n'.repeat(100_000)}`)).rows).toHaveLength(100_000);
  await expect(open(manaBoxList(1), 65 * 2 ** 20)).rejects.toThrow('over 64 MB');
});
