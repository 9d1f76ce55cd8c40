// Builds both phones' JavaScript as a store build does, for the checks and the phone tests.
import { mkdirSync } from 'node:fs';
import { buildRelease, BUNDLES } from './native/bundles.mjs';

mkdirSync(BUNDLES, { recursive: true });
const named = process.argv.slice(2);
for (const platform of named.length > 0 ? named : ['ios', 'android']) {
  console.log(buildRelease(platform, BUNDLES, 'scripts/native/metro.config.js'));
}
