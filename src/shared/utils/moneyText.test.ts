import fc from 'fast-check';
import { bounds } from './bounds';
import { currencyOf, moneyText } from './moneyText';

const inPlace = (locale, code) => moneyText(locale, currencyOf(code));
const dollars = inPlace('en-US', 'USD');

test.each([
  ['45', 4500],
  ['0', 0],
  ['8.20', 820],
  ['8.2', 820],
  ['1.15', 115],
  ['12,50', 1250],
  ['12.50', 1250],
  ['.5', 50],
  ['45.', 4500],
  ['007', 700],
  [' 45\n', 4500],
  ['$1,234.56', 123456],
  ['1.234,56', 123456],
  ['1 234,56', 123456],
  ['1,234', 123400],
  ['45$', 4500],
  ['usd 45', 4500],
  ['$45 USD', 4500],
  ['４５．５', 4550],
  ['999,999.99', bounds.maxCents],
])('%j is %i cents', (text, cents) => {
  expect(dollars.read(text)).toEqual({ cents });
});

test.each([
  ['', 'Enter an amount'],
  ['$', 'Enter an amount'],
  ['-5', 'negative'],
  ['-$5.00', 'negative'],
  ['$-5', 'negative'],
  ['1.234', 'two amounts'],
  ['0.125', 'at most 2 decimals'],
  ['1000000', 'The most is $999,999.99'],
  ['9'.repeat(400), 'The most is'],
  ...['.', 'abc', '1e3', '1.2.3', '12 50', '1,23.45', '€5', 'CA$5', '4$5', '$4 $5', '5+3'].map(
    text => [text, 'in USD, such as 12.50'],
  ),
])('%j gets a message', (text, problem) => {
  expect(dollars.read(text)).toEqual({ problem: expect.stringContaining(problem) });
});

test.each([
  ['de-DE', 'EUR', '1.234', { cents: 123400 }],
  ['de-DE', 'EUR', '12.50', { cents: 1250 }],
  ['de-DE', 'EUR', '1,234', { problem: expect.stringContaining('two amounts') }],
  ['fr-FR', 'EUR', '1.234', { problem: expect.stringContaining('two amounts') }],
  ['en-IN', 'INR', '₹1,23,456.50', { cents: 12345650 }],
  ['en-ZA', 'ZAR', 'ZAR 45', { cents: 4500 }],
  ['en-CA', 'USD', '$45', { cents: 4500 }],
  ['ja-JP', 'JPY', '1,200', { cents: 1200 }],
  ['ja-JP', 'JPY', '12.5', { problem: 'JPY has no decimals' }],
  ['ja-JP', 'JPY', '1234,000', { problem: expect.any(String) }],
  ['en-US', 'KWD', '45', { cents: 45000 }],
  ['en-US', 'KWD', '1.234', { cents: 1234 }],
  ['en-US', 'KWD', '1,234', { problem: expect.stringContaining('two amounts') }],
  ['ar-EG', 'EGP', '١٢٫٥', { cents: 1250 }],
  ['ar-EG', 'EGP', '12.5', { cents: 1250 }],
])('in %s with %s, %j', (locale, code, text, answer) => {
  expect(inPlace(locale, code).read(text)).toEqual(answer);
});

test('the minor unit is not always a hundredth', () => {
  expect(['JPY', 'USD', 'KWD'].map(code => currencyOf(code).digits)).toEqual([0, 2, 3]);
});

test('amounts print with their sign, and never as a negative zero or a fraction of a cent', () => {
  expect([123450, -0, -5].map(dollars.show)).toEqual(['$1,234.50', '$0.00', '-$0.05']);
  expect([500, 0, -500].map(dollars.signed)).toEqual(['+$5.00', '$0.00', '-$5.00']);
  expect([4500, 820, 5, 0].map(dollars.typed)).toEqual(['45', '8.20', '0.05', '0']);
  expect(() => dollars.show(0.5)).toThrow(RangeError);
});

const places = `en-US:USD en-GB:GBP en-IN:INR en-ZA:ZAR de-DE:EUR de-AT:EUR de-CH:CHF fr-CH:CHF
  fr-FR:EUR fr-CA:CAD es-ES:EUR es-MX:MXN es-CL:CLP es-PA:PAB es-PY:PYG es-VE:VES pt-BR:BRL
  pt-PT:EUR pt-CV:CVE nl-NL:EUR nl-CW:ANG da-DK:DKK sv-SE:SEK is-IS:ISK pl-PL:PLN bg-BG:BGN
  ru-RU:RUB tr-TR:TRY he-IL:ILS ar-EG:EGP ar-KW:KWD ar-BH:BHD ar-TN:TND ar-MA:MAD ar-SA:SAR
  fa-IR:IRR ur-IN:INR bn-BD:BDT mr-IN:INR ne-NP:NPR si-LK:LKR my-MM:MMK dz-BT:BTN km-KH:KHR
  ja-JP:JPY ko-KR:KRW vi-VN:VND id-ID:IDR fr-SN:XOF th-TH-u-nu-thai:THB zh-CN-u-nu-hanidec:CNY
  ja-JP-u-nu-fullwide:JPY ff-Adlm-GN:GNF to-TO:AUD wo-SN:NGN`
  .split(/\s+/)
  .map(place => place.split(':'));

const amounts = [
  ...[0, 1, 50, 999, 1000, 1234, 12345, 100000, 123456, 1234567, bounds.maxCents],
  ...fc.sample(fc.nat(bounds.maxCents), { seed: 3, numRuns: 15 }),
];

test.each(places)('what %s prints, it reads back, in %s and others', (locale, own) => {
  for (const code of [own, 'JPY', 'USD', 'KWD']) {
    const { show, signed, typed, read } = inPlace(locale, code);
    const misread = amounts.flatMap(cents =>
      [show(cents), signed(cents), typed(cents)].filter(text => read(text).cents !== cents),
    );
    expect(misread).toEqual([]);
    expect(read(show(-1234))).toHaveProperty('problem');
  }
});

test('any text gives a whole amount in range or a message', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0012359.,,. $-+e’') });
  const property = fc.property(text, typed => {
    const { cents, problem } = dollars.read(typed);
    return problem ? true : Number.isInteger(cents) && cents >= 0 && cents <= bounds.maxCents;
  });
  fc.assert(property, { seed: 5, numRuns: 2000 });
});
