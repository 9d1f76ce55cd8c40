import { wedges } from './pie';

const points = path =>
  [...path.matchAll(/(?:M|0 0 1 )(\S+) (\S+)/g)].map(([, x, y]) => [Number(x) + 0, Number(y) + 0]);

test('wedges follow each other round the circle, by their shares', () => {
  const [half, none, quarter] = wedges([2, 0, 1, 1]);
  expect(points(half)).toEqual([
    [0, -100],
    [100, 0],
    [0, 100],
  ]);
  expect(none).toBe('');
  expect(points(quarter).at(0)).toEqual([0, 100]);
  expect(points(quarter).at(-1)).toEqual([-100, 0]);
});

test('one share is the whole disc, with no seam to its centre', () => {
  const [, whole] = wedges([0, 3]);
  expect(points(whole)).toEqual([
    [0, -100],
    [0, 100],
    [0, -100],
  ]);
  expect(whole).not.toContain('L');
});

test('no shares draw nothing', () => {
  expect(wedges([0, 0])).toEqual(['', '']);
});
