import fc from 'fast-check';
import range from 'lodash-es/range';
import sum from 'lodash-es/sum';
import { bounds } from './bounds';
import { allocate, equalPart, percentOf, share } from './money';

const cents = fc.nat(bounds.maxCents);
const holds = property => fc.assert(property, { seed: 7, numRuns: 300 });

test('an allocation adds up, and each part is within a cent of its exact share', () => {
  const weights = fc.array(fc.nat(bounds.maxCents * bounds.maxCards), { minLength: 1 });
  holds(
    fc.property(cents, weights, (total, scale) => {
      fc.pre(sum(scale) > 0);
      const parts = allocate(total, scale);
      expect(sum(parts)).toBe(total);
      parts.forEach((part, at) => {
        expect(Number.isInteger(part)).toBe(true);
        expect(Math.abs(part - (total * scale[at]) / sum(scale))).toBeLessThan(1);
      });
    }),
  );
});

test('odd cents go to the largest remainders, never to a weight of zero', () => {
  expect(allocate(10, [1, 0, 2])).toEqual([3, 0, 7]);
  expect(allocate(100, [0, 0, 0])).toEqual([34, 33, 33]);
});

test('equal parts of a gain or a loss add up, a cent apart at most', () => {
  holds(
    fc.property(fc.integer(), fc.integer({ min: 1, max: 40 }), (total, count) => {
      const parts = range(count).map(at => equalPart(total, count, at));
      expect(sum(parts)).toBe(total);
      expect(Math.max(...parts) - Math.min(...parts)).toBeLessThanOrEqual(1);
    }),
  );
});

test('a share rounds half up, and fractions of a cent are refused', () => {
  expect([share(1000, 1, 3), share(1000, 2, 3), share(5, 1, 2)]).toEqual([333, 667, 3]);
  expect(() => share(0.5, 1, 2)).toThrow();
  expect(() => allocate(0.5, [1])).toThrow();
});

test('a percentage has one decimal, no negative zero, and needs a whole', () => {
  expect([percentOf(1, 3), percentOf(-1, 1e6), percentOf(5, 0)]).toEqual([33.3, 0, null]);
});
