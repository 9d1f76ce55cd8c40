import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { openList, readList } from '../../../../test/readList';
import { withoutChoices, withRole } from '../../ledger/exchange/stockList/reading/stockList';
import { rememberColumns, withRememberedColumns } from './columnChoices';

/** Rows are parted by slashes here. */
const read = (text: string) => readList(text.replaceAll(' / ', '\n'));

test.each([
  ['Name,Qty on hand,Retail price each,Avg cost / Mew,4,5,2', '4|Mew||||NM|500|800'],
  ['Name,Qty,Cost (total),Price (sell) / Mew,4,2.00,1.50', '4|Mew||||NM|150|200'],
  ['item_name,stockCount,price_cents / Mew,4,35', '4|Mew||||NM|35'],
  ['Name,Qty,Total value / Mew,4,10', '4|Mew||||NM|250'],
  ['Name,In stock?,Stock / Mew,1,6', '6|Mew||||NM'],
  ['Name,Have / Mew,x / Abra, ,', '1|Mew||||NM'],
  ['Name,Grade / Mew,LP', '1|Mew||||LP'],
  ['Name,Variant name / Mew,Light Play', '1|Mew||||LP'],
  ['Name,Card edition,Card set / Mew,1st Edition,Promo', '1|Mew|Promo||1st Edition|NM'],
  ['Name,Variant / Mew,EX', '1|Mew|||EX|NM'],
  ['Name,Qty,Price,Total,Profit,Year,Trade qty / Mew,4,0.50,2.00,1.10,1999,2', '4|Mew||||NM|50'],
  ['Name,Mana cost,Cost basis? / Mew,3,', '1|Mew||||NM'],
  ['Name,Price,Status,Sold for / Mew,5,In stock, / Abra,9,Traded,', '1|Mew||||NM|500'],
  ['Name,Price,Date sold / Mew,5, / Abra,9,2026-01-02', '1|Mew||||NM|500'],
  ['Name,Left,Sold / Mew,6,4', '6|Mew||||NM'],
])('%j is understood', async (text, card) => {
  expect(await read(text)).toMatchObject({ cards: [card], asked: [], odd: [] });
});

test('a column that counts the rows gives no card a number, but one after a set does', async () => {
  const cardsOf = async (text: string) => (await read(text)).cards;
  expect(await cardsOf('#,Name / 1,Abra / 2,Mew')).toEqual(['1|Abra||||NM', '1|Mew||||NM']);
  expect((await cardsOf('Set,#,Name / Base,1,Abra / Base,2,Mew'))[1]).toBe('1|Mew|Base|2||NM');
});

test.each([
  ['Name,Sztuk / Mew,4', 'Sztuk', 'quantity', ['4|Mew||||NM']],
  ['Name,Qty,Back room / Mew,4,4', 'Back room', 'addedQuantity', ['8|Mew||||NM']],
  ['Name,Qty wanted / Mew,4', 'Qty wanted', undefined, ['1|Mew||||NM']],
  ['Name,Min qty / Mew,4', 'Min qty', 'quantity', ['4|Mew||||NM']],
  ['Name,Amount / Mew,40', 'Amount', 'price', ['1|Mew||||NM|4000']],
  ['#,Name / 4,Mew / 4,Abra', '#', 'quantity', ['4|Mew||||NM', '4|Abra||||NM']],
  ['Name,Price,Kupno / Mew,5,2.50', 'Kupno', 'cost', ['1|Mew||||NM|500|250']],
  ['Name,Price per 100 / Bulk,3', 'Price per 100', undefined, ['1|Bulk||||NM']],
  ['Name,Qty,Paid,Price / Mew,4,2,1', 'Paid', 'totalCost', ['4|Mew||||NM|100|200']],
  ['Name,Cost,Lore / Elsa,8,3', 'Cost', undefined, ['1|Elsa||||NM']],
  ['Name,Stan / Mew,LP', 'Stan', 'condition', ['1|Mew||||LP']],
  ['Name,Slabbed as / Mew,BGS 9.5', 'Slabbed as', 'variant', ['1|Mew|||BGS 9.5|NM']],
  ['Name,Condition / Mew,4', 'Condition', 'condition', ['1|Mew|||Condition 4|NM']],
  ['Name,Extras / Mew,foil', 'Extras', 'variant', ['1|Mew|||Foil|NM']],
  ['Name,Where / Mew,binder / Abra,sold', 'Where', 'sold', ['1|Mew||||NM']],
  ['Name,Gone? / Mew, / Abra,y', 'Gone?', 'sold', ['1|Mew||||NM']],
  ['Name,Price,Sale price / Mew,5, / Abra,5,4', 'Sale price', 'sold', ['1|Mew||||NM|500']],
  ['Name,Qty,Qty sold / Mew,10,4', 'Qty sold', 'soldQuantity', ['6|Mew||||NM']],
  ['Name,Qty,Sold / Mew,10,4', 'Sold', 'soldQuantity', ['6|Mew||||NM']],
  ['Name,Qty,Foils / Mew,3,2', 'Foils', 'addedQuantity', ['3|Mew||||NM', '2|Mew|||Foil|NM']],
  ['Name,Qty,LP / Mew,3,2', 'LP', 'amongQuantity', ['1|Mew||||NM', '2|Mew||||LP']],
  [
    'Name,Count,Foil count,Price,Foil price,Total cost / Mew,3,1,2,9,1.00',
    'Foil count',
    'amongQuantity',
    ['2|Mew||||NM|200|67', '1|Mew|||Foil|NM|900|33'],
  ],
])('%j asks about %j, which may be %s', async (text, title, role, cards) => {
  const { list, questions, asked } = await read(text);
  expect(asked).toEqual([title]);
  expect([...questions[0].roles, undefined]).toContain(role);
  const answered = await readList(withRole(list, questions[0].column, role));
  expect(answered).toMatchObject({ cards, asked: [] });
});

test('a count, an amount, a grade or a sold mark under any unknown title is asked about', async () => {
  const title = fc.stringMatching(/^[zq][a-z]{3,8}( [zq][a-z]{3,8})?$/);
  const cells = fc.constantFrom(['3', '12'], ['$4.50', '0.25'], ['LP', 'Near Mint'], ['', 'SOLD']);
  const known = fc.subarray([
    ['Qty', '2', '1'],
    ['Price', '9', '8'],
    ['Cost', '1.10', '1.20'],
    ['Set', 'Base', 'Base'],
  ]);
  await fc.assert(
    fc.asyncProperty(title, cells, known, fc.boolean(), async (unknown, own, others, first) => {
      const columns = [['Name', 'Mew', 'Abra'], ...others];
      columns.splice(first ? 0 : columns.length, 0, [unknown, ...own]);
      const rows = [0, 1, 2].map(row => columns.map(column => column[row]).join());
      expect((await readList(rows.join('\n'))).asked).toEqual([unknown]);
    }),
    { seed: 9, numRuns: 150 },
  );
});

test('a count is used or asked about, whatever words stand beside it in its header', async () => {
  const word = fc.constantFrom(
    ...['High St', 'Market', 'Trade show', 'Game day', 'Box', 'ID', 'Status', 'Low', 'Sale'],
    ...['Ink', 'Option', 'Value', 'Cost', 'Total', 'Set', 'Name', 'Date', 'Sold', '2', '%'],
  );
  const count = fc.constantFrom('Qty', 'Current Quantity', 'Stock', 'Count');
  const title = fc.tuple(fc.array(word, { maxLength: 1 }), count, fc.array(word, { maxLength: 2 }));
  await fc.assert(
    fc.asyncProperty(title, async words => {
      const whole = words.flat().join(' ');
      const { copies, asked } = await read(`Card,Price,Cost,${whole} / Mew,5,2,72`);
      if (copies !== 72) expect(asked).toContain(whole);
    }),
    { seed: 4, numRuns: 400 },
  );
});

test('a sold mark is found however far down it is', async () => {
  const rows = Array.from({ length: 3000 }, (_, at) => `Card ${at},binder`);
  expect((await readList(['Name,Where', ...rows, 'Mew,Sold'].join('\n'))).asked).toEqual(['Where']);
});

describe('the seller’s choices', () => {
  const storage = createAsyncStorage('card-shop-point');
  const reopened = async (text: string) =>
    readList(await withRememberedColumns(await openList(text)));
  beforeEach(async () => {
    await storage.clear();
    const list = await openList('Name,Sztuk,Kupno,Uwagi\nMew,4,2.50,');
    await rememberColumns(withRole(withRole(list, 1, 'quantity'), 2, undefined));
  });

  test('hold for the next list with that header, whose new doubts are still asked', async () => {
    expect(await reopened('NAME;Sztuk;Kupno;Uwagi\nAbra;7;1,00;LP')).toMatchObject({
      cards: ['7|Abra||||NM'],
      asked: ['Uwagi'],
      list: { remembered: true },
    });
    expect((await reopened('Name,Kupno,Sztuk\nAbra,1.00,7')).asked).toEqual(['Kupno', 'Sztuk']);
  });

  test.each([
    ['are forgotten', list => rememberColumns(withoutChoices(list))],
    ['are damaged', () => storage.setItem('columnChoices', '[{"header":1}]')],
  ])('are asked for again once they %s', async (_, lose) => {
    const text = 'Name,Sztuk,Kupno,Uwagi\nAbra,7,1.00,';
    await lose((await reopened(text)).list);
    expect((await reopened(text)).asked).toEqual(['Sztuk', 'Kupno']);
  });
});
