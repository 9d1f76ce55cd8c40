import { join } from 'node:path';
import { bundleOf, expect, test } from '../fixture';
import { compileFlow, hermesRuns } from '../hermes/run';

test('on Hermes each bundle starts and rings a sale', async ({ platform }) => {
  test.skip(platform === 'android', 'One run covers both, so that the flow is compiled once');
  test.skip(!hermesRuns(), 'hermes-engine-cli has no program for this machine');
  const run = await compileFlow(join(__dirname, '../hermes/smoke.ts'));
  for (const each of ['ios', 'android'] as const) expect(run(bundleOf(each), each)).toBe('$45.00');
});
