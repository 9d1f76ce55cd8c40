import { installPackages } from './install.mjs';
import { run } from './run.mjs';

installPackages();
run('npx tsx scripts/install-chromium.mjs');

run('npm run lint');
run('npm run types');
run('npm run unused');
run('npm run test:unit');
run('npm run build');
run('npm run test:browser');
run('node scripts/check-native.mjs');
