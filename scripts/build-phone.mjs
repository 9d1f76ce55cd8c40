// Builds both phones' JavaScript as a store build does, for the checks and the phone tests.
import Metro from 'metro';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { BUNDLES } from './native/bundles.mjs';
import { inProject } from './native/project.mjs';

process.env.NODE_ENV = 'production';
mkdirSync(BUNDLES, { recursive: true });
const config = await Metro.loadConfig({ config: inProject('scripts/native/metro.config.js') });
const named = process.argv.slice(2);
for (const platform of named.length > 0 ? named : ['ios', 'android']) {
  const bundleOut = join(BUNDLES, `${platform}.js`);
  await Metro.runBuild(config, {
    entry: 'index.js',
    platform,
    dev: false,
    minify: false,
    bundleOut,
    sourceMap: true,
    sourceMapOut: `${bundleOut}.map`,
  });
  console.log(bundleOut);
}
