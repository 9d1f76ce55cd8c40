import fc from 'fast-check';
import { openList, readList } from '../../../../test/readList';
import { stockLists } from '../../../../test/stockLists';

const euros = { code: 'EUR', symbol: '€', digits: 2, decimalMark: ',' };

test('an odd cell costs that cell, and is named with its line, past a cell of two lines', async () => {
  const { cards, odd, skipped } = await readList(`Name,Qty,Price,Condition,Notes
Mew,1,5,NM,"two
lines"
Abra,two,5
Abra,2,about 5,LP
Onix,1,-5
Fog,1,€5
Opt,1,1.250
Zubat,1,5,so-so
Pok\ufffdmon,1,5
Gastly,1,1000000
Haunter,-2,5
,1,5
RARES
`);
  expect(cards).toEqual([
    ...['1|Mew||||NM|500|||two\nlines', '1|Abra||||NM|500', '2|Abra||||LP', '1|Onix||||NM'],
    ...['1|Fog||||NM', '1|Opt||||NM', '1|Zubat|||so-so|NM|500', '1|Pok\ufffdmon||||NM|500'],
    '1|Gastly||||NM',
  ]);
  expect(odd).toEqual([
    '4: Quantity is not a whole number from 0 to 9,999, so one copy is counted',
    '5: Sell price is not an amount, so it is left out',
    '6: Sell price is negative, so it is left out',
    '7: Sell price is in €, and your books are in USD, so it is left out',
    '8: Sell price could be thousands or decimals, so it is left out',
    '9: Condition is not NM, LP, MP or HP, so the card is NM, with this in its variant',
    '10: Name has a damaged letter',
    '11: Sell price is more than the app can hold, so it is left out',
    '12: The copies come to less than none, so none is counted',
  ]);
  expect(skipped).toEqual([
    '12: No copies',
    '13: No name',
    '14: Only a name, so it is taken for a title',
  ]);
});

test('no one cell changes how the other rows are read', async () => {
  const rows = [
    ['Mew', '2', '"$1,200"', 'LP', '2026-01-02'],
    ['Abra', '"1,500"', '0.25', 'NM', '2026-03-04'],
    ['Onix', '3', '90', 'HP', ''],
  ];
  const text = (all: string[][]) => ['Name,Qty,Price,Condition,Date', ...all].join('\n');
  const { cards } = await readList(text(rows));
  const slips = ['"$2,50"', '1.000', '"', '"open', 'a "b" c', 'Sold', '€3', '13/01/2026', '', '?'];
  const slip = fc.oneof(fc.constantFrom(...slips), fc.string());
  await fc.assert(
    fc.asyncProperty(slip, fc.integer({ min: 1, max: 4 }), fc.nat(3), async (cell, at, place) => {
      const odd = Object.assign(['Zubat', '1', '5', 'NM', ''], { [at]: cell });
      const reading = await readList(text([...rows.slice(0, place), odd, ...rows.slice(place)]));
      expect(reading.cards.filter(card => !card.includes('|Zubat'))).toEqual(cards);
    }),
    { seed: 3, numRuns: 300 },
  );
});

test.each([
  ['NM/LP', '|LP'],
  ['MP - NM', '|MP'],
  ['Near Mint to Lightly Played Foil', 'Foil|LP'],
  ['LP+', '|LP'],
  ['NM-', '|NM'],
  ['Foil LP', 'Foil|LP'],
  ['Raw', '|NM'],
  ['Factory Sealed', 'Sealed|NM'],
  ['PSA 8 NM-MT', 'PSA 8 NM-MT|NM'],
])('the condition %j is the variant and grade %j', async (cell, read) => {
  expect(await readList(`Name,Condition\nMew,${cell}`)).toMatchObject({
    cards: [`1|Mew|||${read}`],
    odd: [],
  });
});

test.each([
  ['Grader,Grade', 'PSA,1', 'PSA 1'],
  ['PSA grade', '1', 'PSA 1'],
  ['Grade', '1', '1'],
  ['Graded', '1', 'Graded'],
  ['is_foil,Language', '1,ja', 'Foil, Japanese'],
])('under %j, %j is the variant %j', async (titles, cells, variant) => {
  expect((await readList(`Name,${titles}\nMew,${cells}`)).cards).toEqual([`1|Mew|||${variant}|NM`]);
});

test('parts of a cent are added up before they are rounded', async () => {
  const { cards } = await readList('Name,Qty,Cost\nBulk,3000,0.025\nLot,3,2.3333');
  expect(cards).toEqual(['3000|Bulk||||NM||7500', '3|Lot||||NM||700']);
});

test('a long cell is cut or left out, and said to be', async () => {
  const long = (unit: string) => unit.repeat(100_000);
  const { cards, odd } = await readList(
    `Name,Variant,Price\nAbra,,1\nMew,${long('v')},x${long(' ')}${long('1 ')}\nOnix,,2`,
  );
  expect(cards[1]).toBe(`1|Mew|||${'v'.repeat(200)}|NM`);
  expect(odd).toEqual([
    '3: Sell price is not an amount, so it is left out',
    '3: Variant is cut to 200 characters',
  ]);
});

describe('quotation marks and commas', () => {
  test.each([
    ['ditto marks', 'Zubat,",2\nOnix,",3', ['1|Zubat|Base|||NM|200', '1|Onix|Base|||NM|300']],
    ['one ditto mark', 'Zubat,Fossil,"\nOnix,,3', ['1|Zubat|Fossil|||NM|100', '1|Onix||||NM|300']],
    ['two in a row', 'Zubat,","\nOnix,"""",3', ['1|Zubat|Base|||NM|100', '1|Onix|Base|||NM|300']],
    ['a quoted word', '"Big" Onix,,3', ['1|"Big" Onix||||NM|300']],
  ])('%s swallow no card', async (_, rows, cards) => {
    expect(await readList(`Name,Set,Price\nAbra,Base,1\n${rows}\n"Fog, Thick",,4`)).toMatchObject({
      cards: ['1|Abra|Base|||NM|100', ...cards, '1|Fog, Thick||||NM|400'],
      odd: [],
    });
  });

  test.each([
    ['"Onix,1,3,\nAbra,1,2,', ['1|"Onix||||NM|300', '1|Abra||||NM|200'], 'stray quotation mark'],
    ['"Onix,1,3,\nMat 12",1,2,', ['1|Onix,1,3, Mat 12||||NM|200'], 'may be other cards'],
    ['Jace, the Mind Sculptor,1,50', ['1|Jace, the Mind Sculptor||||NM|5000'], 'taken as text'],
    ['Lugia,1,$1,200,nice', ['1|Lugia||||NM|120000|||nice'], 'taken as text'],
    ['Lugia,2,2,50,nice', ['2|Lugia||||NM||||50'], 'its amounts are left out'],
  ])('%j is named', async (rows, cards, reason) => {
    const reading = await readList(`Name,Qty,Price,Notes\n${rows}\nMew,1,5,\nFog,1,5,`);
    expect(reading.cards.slice(0, -2)).toEqual(cards);
    expect(reading.odd).toEqual([expect.stringMatching(`^2: .*${reason}`)]);
  });
});

test('totals, charges and sold cards are no stock, but Total War is', async () => {
  const { cards, skipped } = await readList(`Name,Qty,Price,Notes
Total War,1,3,
Sold Out,1,1,
Mew,1,SOLD,
Abra,1,2,sold
Onix (sold),1,2,
Shipping,,5,
Total paid,4,140,
Running total,,140,
`);
  expect(cards).toEqual(['1|Total War||||NM|300', '1|Sold Out||||NM|100']);
  expect(skipped.map(row => row.slice(3))).toEqual([
    ...['Sold', 'Sold', 'Sold', 'A charge, not a card', 'A total', 'A total'],
  ]);
});

test('a count that is written into a name is pointed out', async () => {
  const { odd } = await readList('Name,Price\n4x Opt,1\nFog x2,1\nMega Charizard X,9');
  expect(odd).toEqual(
    [2, 3].map(line => `${line}: Name has a count in it, which needs a Quantity column`),
  );
});

test('a last row that adds up the others is pointed out, whatever it is called', async () => {
  const { odd } = await readList('Name,Qty,Price\nMew,2,5\nAbra,3,1\nEverything,5,13');
  expect(odd).toEqual([expect.stringContaining('4: The last row adds up those above it')]);
});

test('the seller can say what a blank quantity and a cost of 0 stand for', async () => {
  const list = await openList('Name,Qty,Cost\nMew,,1\nAbra,2,0');
  expect(await readList(list)).toMatchObject({
    cards: ['1|Mew||||NM||100', '2|Abra||||NM||0'],
    blankQuantities: [2],
    zeroCosts: [3],
  });
  const told = await readList({ ...list, blankQuantity: 'none', zeroCost: 'unknown' });
  expect(told.cards).toEqual(['2|Abra||||NM']);
});

test.each([
  ['Name,Price (USD)\nMew,5', 'Sell price is in USD'],
  ['Name,Price\nMew,$5', 'Sell price is in $'],
  ['Name,Price,CURRENCY_CODE\nMew,5,GBP', 'Sell price is in GBP'],
  [stockLists.tcgplayerApp, 'Market price is in USD'],
  [stockLists.manaBox, 'Buy price is in USD'],
])(
  'a list in another currency waits for the seller, wherever it says so: %#',
  async (text, cause) => {
    const { foreign, list } = await readList(text, euros);
    expect(foreign?.reason).toBe(`${cause}, and your books are in EUR, so it is left out`);
    expect(await readList({ ...list, withoutForeign: true }, euros)).toMatchObject({
      foreign: undefined,
      odd: [],
      cost: { cents: 0 },
      price: { cents: 0 },
    });
  },
);
