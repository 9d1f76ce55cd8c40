import fc from 'fast-check';
import { withSorted } from './sorted';

test('values put into a sorted list give what sorting them all would, ties included', () => {
  const byTens = (a, b) => Math.floor(a / 10) - Math.floor(b / 10);
  const numbers = fc.array(fc.nat(99), { maxLength: 40 });
  fc.assert(
    fc.property(numbers, numbers, (first, more) => {
      const sorted = [...first].sort(byTens);
      expect(withSorted(sorted, more, byTens)).toEqual([...first, ...more].sort(byTens));
    }),
    { seed: 7 },
  );
});
