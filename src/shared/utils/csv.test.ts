import fc from 'fast-check';
import Papa from 'papaparse';
import { csvText, unguarded } from './csv';

const dollars = { decimalMark: '.', digits: 2 };

test('amounts are plain numbers, and text that looks like a formula is not one', () => {
  const rows = [
    ['Flabébé, "the fairy"', 3, { cents: -1250 }, null],
    ['+2 Mace', '=1+1', '@home', ' -x'],
  ];
  expect(csvText(rows, dollars)).toBe(
    `\ufeff"Flabébé, ""the fairy""",3,-12.50,\r\n'+2 Mace,'=1+1,'@home,' -x\r\n`,
  );
});

test('a decimal comma brings semicolons, and a currency keeps its own decimals', () => {
  const row = ['a', { cents: 123450 }, 12.5];
  expect(csvText([row], { decimalMark: ',', digits: 2 })).toBe('\ufeffa;1234,50;12,5\r\n');
  expect(csvText([row], { decimalMark: '.', digits: 0 })).toBe('\ufeffa,123450,12.5\r\n');
});

test('any text comes back as it was typed', () => {
  const text = fc.string({ unit: fc.constantFrom(...'\'=+-@ \t\n",;aé') });
  fc.assert(
    fc.property(text, cell => {
      const [row] = Papa.parse<string[]>(csvText([['x', cell]], dollars), {
        delimiter: ',',
        newline: '\r\n',
      }).data;
      expect(row?.[1]).not.toMatch(/^\s*[=+\-@]/);
      expect(unguarded(row?.[1] ?? '')).toBe(cell);
    }),
    { seed: 14 },
  );
});
