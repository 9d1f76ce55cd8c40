import fc from 'fast-check';
import { readLines } from './lines';

const isNumber = (value: unknown): value is number => typeof value === 'number';

test('a bad line is damage unless a later, longer line starts with it', () => {
  const line = fc.string({ unit: fc.constantFrom('1', '-', 'x'), maxLength: 4 });
  const holds = fc.property(fc.array(line, { maxLength: 30 }), lines => {
    const damaged = lines.filter(
      (text, at) =>
        !/^(-?1+)?$/.test(text) &&
        !lines.slice(at + 1).some(later => later !== text && later.startsWith(text)),
    );
    expect(readLines(lines.join('\n'), isNumber).damaged).toBe(damaged.length);
  });
  fc.assert(holds, { seed: 3, numRuns: 500 });
});

test('damaged lines are not each compared with every other', () => {
  const lines = Array.from({ length: 2000 }, (_, at) => `["orders",{"id":"${at}"###`);
  const compared = jest.spyOn(String.prototype, 'startsWith');
  const { damaged } = readLines(lines.join('\n'), isNumber);
  const comparisons = compared.mock.calls.length;
  compared.mockRestore();
  expect(damaged).toBe(2000);
  expect(comparisons).toBeLessThan(3 * 2000);
});
