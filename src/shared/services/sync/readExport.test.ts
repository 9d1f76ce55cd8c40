import fc from 'fast-check';
import {
  exportOf,
  fileWith,
  importInto,
  plain,
  read,
  recordsOf,
  send,
} from '../../../../test/exports';
import { link, Shop } from '../../../../test/shop';
import { InvalidExport } from '../../ledger/exchange/invalidExport';
import { ListParser } from './listParser';

const order = (fields: object) => fileWith({ orders: [{ ...plain.order, ...fields }] });
const item = (fields: object) => fileWith({ inventory: [{ ...plain.item, ...fields }] });
const photo = (fields: object) => fileWith({ photos: [{ ...plain.photo, ...fields }] });
const recordIn = async (content: string | Buffer) => (await read(content)).entries[0][1];

describe('the list parser', () => {
  function inPieces(text: string, size: number) {
    const bytes = Buffer.from(text).toString('latin1');
    const parser = new ListParser(() => value => value);
    for (let at = 0; at < bytes.length; at += size) parser.feed(bytes.slice(at, at + size));
    return parser.finish();
  }
  const outcome = (parse: () => unknown, expected: new () => Error) => {
    try {
      return JSON.stringify(parse());
    } catch (error) {
      if (error instanceof expected) return 'refused';
      throw error;
    }
  };

  test('agrees with JSON.parse on sound and damaged objects, wherever the pieces end', () => {
    const marks = fc.constantFrom(...'",[]{}\\: é龍😀');
    const value = fc.oneof(fc.string({ unit: marks }), fc.jsonValue({ maxDepth: 2 }));
    const object = fc.dictionary(fc.string({ unit: marks }), fc.oneof(fc.array(value), value));
    const damage = fc.option(fc.tuple(fc.nat(), fc.nat(1), fc.oneof(marks, fc.constant(''))), {
      freq: 2,
    });
    const agrees = fc.property(
      object,
      fc.nat(1),
      damage,
      fc.integer({ min: 1, max: 40 }),
      (sound, indent, edit, size) => {
        const chars = [...JSON.stringify(sound, null, indent)];
        if (edit) chars.splice(edit[0] % chars.length, edit[1], edit[2]);
        const text = chars.join('');
        expect(outcome(() => inPieces(text, size), InvalidExport)).toBe(
          outcome(() => JSON.parse(text), SyntaxError),
        );
      },
    );
    fc.assert(agrees, { seed: 6, numRuns: 1500 });
  });

  test.each(['{"a":[1,]}', '{"a":[,1]}', '{"a":[1,,2]}', '{"a":[1}}', '{"a":[1]}{}'])(
    'refuses %s',
    text => {
      for (const size of [1, 2, 3, 100]) expect(() => inPieces(text, size)).toThrow(InvalidExport);
    },
  );
});

test('a file with only the required fields gives the right books', async () => {
  const shop = new Shop();
  const trade = {
    ...plain.deal,
    id: 'deal-2',
    kind: 'tradein',
    paidCents: null,
    tradeDiffCents: -300,
  };
  const lists = { orders: [plain.order], deals: [plain.deal, trade], inventory: [plain.item] };
  await importInto(shop, fileWith({ ...lists, photos: [plain.photo], dailyCosts: [plain.cost] }));
  expect(shop.totals()).toMatchObject({
    grossCents: 2500,
    netCents: 2000,
    paidCents: 900,
    tradeDiffCents: -300,
  });
  expect(shop.stockOf(plain.item)).toMatchObject({ left: 0, oversold: 0 });
});

test('a byte-order mark, line ends, indentation, key order and escapes make no difference', async () => {
  const shop = new Shop();
  const sale = shop.sell(100, {
    cardNames: ['Flabébé', 'リザードン 🔥'],
    notes: 'a "b"\\\n], {\u2028',
  });
  const own = await exportOf(shop.ledger);
  expect(own).toMatch(/^[\n -~]+$/);
  const reversed = Object.fromEntries(Object.entries(JSON.parse(own)).reverse());
  const pretty = JSON.stringify(reversed, null, '\t');
  for (const text of [
    own,
    pretty,
    `\ufeff${pretty.replaceAll('\n', '\r\n')}\r\n`,
    `\n ${pretty.replaceAll('\n', '\r')}`,
  ]) {
    for (const piece of [1, 7, Infinity]) {
      expect((await read(text, piece)).entries).toEqual([['orders', sale]]);
    }
  }
});

test.each([
  ['2027-01-06T12:30:00-05:00', '2027-01-06T17:30:00.000Z'],
  ['2027-01-06T23:00:00.123456+0530', '2027-01-06T17:30:00.123Z'],
  ['2027-01-06 17:30:00+00', '2027-01-06T17:30:00.000Z'],
  ['2027-01-06T17:30Z', '2027-01-06T17:30:00.000Z'],
])('the time %s is stored as %s', async (createdAt, stored) => {
  expect((await recordIn(order({ createdAt }))).createdAt).toBe(stored);
});

test('an acquired date with a time is the day as written, and null stands for absent', async () => {
  const fields = {
    acquiredAt: '2027-01-02T23:30:00-05:00',
    notes: null,
    dealId: null,
    lotCents: null,
  };
  expect(await recordIn(item(fields))).toEqual({ ...plain.item, pricedAt: plain.item.updatedAt });
});

test('amounts and counts that the app works out past a form’s limits come back whole', async () => {
  const [a, b] = [new Shop('a'), new Shop('b')];
  const bulk = a.addItem({ buyCents: 99_999_999, left: 9_999 });
  a.sell(1, { links: [link(bulk, 9_999)] });
  a.editItem(bulk, { left: 9_999 });
  a.stock(a.trade(-99_999_999, { links: [link(bulk, 9_999)] }), [{ sellCents: 99_999_999 }]);
  a.editItem(a.addItem(), { left: 0 });
  await send(a, b);
  expect(recordsOf(b.ledger)).toEqual(recordsOf(a.ledger));
});

test.each(
  [
    ['', 'It is empty'],
    ['date,total\n2027-01-06,45', 'another kind of file'],
    ['[{"format":1}]', 'another kind of file'],
    [Buffer.from([0x89, 0x50, 0x4e, 0x47]), 'another kind of file'],
    [Buffer.from(`\ufeff${order({})}`, 'utf16le'), 'not saved as UTF-8'],
    [Buffer.from(order({ notes: 'café' }), 'latin1'), 'not saved as UTF-8'],
    [order({}).slice(0, -40), 'stops part-way'],
    ['{"name":"package"}', 'The file has no “format”'],
    [fileWith({ format: '1' }), 'has "1" as “format”, which must be 1 or 2'],
    [fileWith({ orders: undefined }), 'The file has no “orders”'],
    [fileWith({ deals: {} }), '“deals”, which must be a list'],
    [fileWith({ currency: '$' }), 'a currency code such as USD'],
    [fileWith({ orders: [plain.order, null] }), 'Order 2 must be an object'],
    [fileWith({ deals: [{ ...plain.deal, paidCents: undefined }] }), 'Deal 1 has no “paidCents”'],
    [fileWith({ deals: [{ ...plain.deal, kind: 'sale' }] }), 'must be "buyin" or "tradein"'],
    [order({ totalCents: 45.5 }), 'Order 1 has 45.5 as “totalCents”, which must be a whole number'],
    [order({ totalCents: '4500' }), '“totalCents”'],
    [order({ totalCents: 100_000_000 }), 'from 0 to 99999999'],
    [order({ cardCount: 0 }), 'from 1 to 9999'],
    [order({ updatedAt: '2027-01-06T17:00:00' }), 'a date and time with its zone'],
    [order({ updatedAt: '2027-02-30T17:00:00.000Z' }), '“updatedAt”'],
    [order({ updatedAt: '9999-12-31T23:59:59.999Z' }), '“updatedAt”'],
    [order({ dayKey: '../../header' }), 'a date such as'],
    [order({ lines: [{ itemId: 'a', name: 'Mew', units: 0.5, costCents: 1 }] }), '“lines.0.units”'],
    [order({ own: JSON.parse('['.repeat(40) + ']'.repeat(40)) }), 'nested over 32 deep'],
    [order({ own: 'x'.repeat(5_000_000) }), 'one value of over 4 MB'],
    [item({ lotCents: -1 }), '“lotCents”'],
    [photo({ fileName: '../ledger/header.jsonl' }), 'a file name with no folder'],
    [photo({ fileName: '..' }), 'a file name with no folder'],
    [photo({ fileName: '' }), 'a file name with no folder'],
  ].map(([content, cause]) => ({ content, cause })),
)('invalid file $#: $cause', async ({ content, cause }) => {
  const error = await read(content).catch(reason => reason);
  expect(error).toBeInstanceOf(InvalidExport);
  expect(error.message).toContain(cause);
});

test('a newer format asks for an update, whatever else it holds', async () => {
  await expect(read('{"sales":[1],"format":4}')).rejects.toThrow(/format 4.*Update the app/);
});
