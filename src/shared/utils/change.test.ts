import { changeFrom } from './change';

test.each([
  [4500, 2, [5000, 6000, 10_000]],
  [17_300, 2, [17_500, 18_000, 20_000]],
  [825, 2, [1000, 2000, 5000]],
  [4000, 2, [5000, 10_000]],
  [10_000, 2, []],
  [0, 2, []],
  [1800, 0, [2000, 5000, 10_000]],
  [3250, 3, [5000, 10_000, 20_000]],
])('%i in a currency of %i decimals is paid with %j', (due, digits, notes) => {
  expect(changeFrom(due, digits)).toEqual(
    notes.map(givenCents => ({ givenCents, changeCents: givenCents - due })),
  );
});
