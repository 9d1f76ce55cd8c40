import { installPackages } from './install.mjs';
import { run } from './run.mjs';

installPackages();
run('npx tsx scripts/install-chromium.mjs');

run('npm run lint');
run('npm run types');
run('npx knip');
run('npx jest');
run('npm run build');
run('npx playwright test');
run('node scripts/check-native.mjs');
