import { join } from 'node:path';
import { bundleOf, expect, test } from '../fixture';
import { hermesRuns, prepareFlow, runOn } from '../hermes/run';

test('on Hermes each bundle starts and rings a sale', async ({ platform }) => {
  test.skip(platform === 'android', 'One run covers both, so that the flow is compiled once');
  test.skip(!hermesRuns(), 'hermes-engine-cli has no program for this machine');
  const scriptWith = await prepareFlow(join(__dirname, '../hermes/smoke.ts'));
  for (const each of ['ios', 'android'] as const) {
    const script = scriptWith(bundleOf(each), each, test.info().outputPath(`${each}.js`));
    expect(runOn(script)).toBe('$45.00');
  }
});
