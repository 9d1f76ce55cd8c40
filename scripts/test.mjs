import { installPackages } from './install.mjs';
import { run } from './run.mjs';

installPackages();
// This module needs the packages, so it cannot load any sooner.
const { installChromium } = await import('./chromium.mjs');
installChromium();

run('npm run lint');
run('npm run types');
run('npx knip');
run('npx jest');
run('npm run build');
run('npx playwright test');
run('node scripts/check-native.mjs');
