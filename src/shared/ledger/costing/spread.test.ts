import fc from 'fast-check';
import sum from 'lodash-es/sum';
import { bounds } from '../../utils/bounds';
import { spreadOver } from './spread';

test('a spread keeps fixed costs and accounts for every cent', () => {
  const cents = fc.nat(bounds.maxCents);
  const claim = fc.record({
    units: fc.integer({ min: 1, max: bounds.maxCards }),
    weight: fc.oneof(fc.constant(0), fc.nat(bounds.maxCents * bounds.maxCards)),
    fixedCents: fc.option(fc.nat(20_000_000), { nil: undefined, freq: 2 }),
  });
  fc.assert(
    fc.property(cents, fc.array(claim), (total, claims) => {
      const { costs, untrackedCents, overCents } = spreadOver(total, claims);
      const fixed = claims.map(({ fixedCents }) => fixedCents);
      expect(sum(costs) + untrackedCents).toBe(total);
      expect(overCents).toBe(Math.max(0, sum([0, ...fixed]) - total));
      if (fixed.includes(undefined)) expect(untrackedCents).toBe(0);
      if (overCents === 0) expect(costs).toEqual(costs.map((cost, at) => fixed[at] ?? cost));
    }),
    { seed: 7, numRuns: 300 },
  );
});
