import { installPackages } from './install.mjs';
import { run } from './run.mjs';

installPackages();
run('node scripts/build.mjs');
await import('../bin/card-shop-point.mjs');
