import { spawnSync } from 'node:child_process';
import { installPackages } from './install.mjs';
import { run } from './run.mjs';

if (['WebKitWebDriver', 'xvfb-run'].some(program => spawnSync(program, ['--help']).error)) {
  console.error('This needs WebKitGTK. On Debian: apt-get install webkit2gtk-driver xvfb xauth');
  process.exit(1);
}
installPackages();
run('npm run -s build');
run('xvfb-run --auto-servernum npx tsx e2e/webkit/main.ts');
