import fc from 'fast-check';
import { bounds } from '../../utils/bounds';
import { typedRate } from '../../utils/typedText';
import { differenceAt, offerOf } from './offer';

test.each([
  [20_000, 0, 70, -14_000],
  [10_000, 12_000, 80, 4_000],
  [10_000, 8_000, 80, 0],
  [5, 0, 70, -4],
  [1_999, 0, 62.5, -1_249],
  [1_000, 0, 57.3, -573],
])('their %i and my %i at %d%% leave %i', (theirsCents, mineCents, rate, difference) => {
  expect(differenceAt({ theirsCents, mineCents }, rate)).toBe(difference);
});

test('a difference that is typed over gives the rate that results, where there is one', () => {
  const sides = { theirsCents: 10_000, mineCents: 12_000 };
  expect(offerOf(sides, 3_000)).toEqual({ cents: 9_000, rate: 90 });
  expect(offerOf({ theirsCents: 20_000, mineCents: 0 }, -13_333)?.rate).toBe(66.7);
  expect(offerOf(sides, 12_001)).toBeNull();
  expect(offerOf({ theirsCents: 5_000, mineCents: 0 }, 0)).toBeNull();
  expect(offerOf({ theirsCents: 0, mineCents: 0 }, -500)).toBeNull();
});

test('an offer is within half a cent of its rate, and reads back as that rate', () => {
  const cents = (min: number) => fc.integer({ min, max: bounds.maxCents });
  fc.assert(
    fc.property(
      cents(1_001),
      cents(0),
      fc.integer({ min: 10, max: 1000 }),
      (theirs, mine, tenths) => {
        const sides = { theirsCents: theirs, mineCents: mine };
        const offer = offerOf(sides, differenceAt(sides, tenths / 10));
        expect(Math.abs((offer?.cents ?? NaN) * 1000 - theirs * tenths)).toBeLessThanOrEqual(500);
        expect(offer?.rate).toBe(tenths / 10);
      },
    ),
    { seed: 13 },
  );
});

test('a rate is read as people type it', () => {
  expect(['65', ' 65 % ', '62,5', '62.5%', '６５', '100', '65.'].map(typedRate)).toEqual([
    65, 65, 62.5, 62.5, 65, 100, 65,
  ]);
  for (const text of ['', '0', '0.7', '700', '-70', '62.55', '7e1', 'half']) {
    expect(typedRate(text)).toBeUndefined();
  }
});
