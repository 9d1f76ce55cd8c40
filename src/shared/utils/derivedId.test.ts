import { derivedId } from './derivedId';

test('an id never changes, since other phones have stored it', () => {
  expect(derivedId('list', 'flabébé', 0)).toBe('923a3a40-3b26-449b-8a76-6765bb843c10');
});

test('parts that differ at all give ids that differ throughout', () => {
  const ids = [derivedId('ab', 'c'), derivedId('a', 'bc'), derivedId('1'), derivedId(1)];
  for (let at = 0; at < 20_000; at += 1) ids.push(derivedId(`card ${Math.floor(at / 2)}`, at % 2));
  // Each half alone tells them apart.
  expect(new Set(ids.map(id => id.slice(0, 18))).size).toBe(ids.length);
  expect(new Set(ids.map(id => id.slice(18))).size).toBe(ids.length);
  expect(
    ids.filter(id => !/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-8[\da-f]{3}-[\da-f]{12}$/.test(id)),
  ).toEqual([]);
});
