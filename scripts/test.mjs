import { availableParallelism } from 'node:os';
import { installPackages } from './install.mjs';
import { run } from './run.mjs';
import { runStages } from './stages.mjs';

installPackages();
run('npx tsx scripts/install-chromium.mjs');

// The browser tests are the longest stage, and wait much, so they get a worker for each core.
const cores = Math.min(availableParallelism(), 8);
const half = Math.ceil(cores / 2);

const stages = [
  { name: 'build', command: 'npm run -s build' },
  {
    name: 'browser tests',
    command: `npm run -s test:browser -- --workers ${cores}`,
    needs: 'build',
    live: true,
  },
  { name: 'unit tests', command: `npm run -s test:unit -- --maxWorkers ${half}` },
  { name: 'phone bundles', command: 'npm run -s build:phone' },
  {
    name: 'phone tests',
    command: `npm run -s test:phone -- --workers ${half}`,
    needs: 'phone bundles',
  },
  {
    name: 'phone projects',
    command: 'node scripts/check-native.mjs',
    needs: 'phone bundles',
    yields: true,
  },
  { name: 'types', command: 'npm run -s types', yields: true },
  { name: 'lint', command: 'npm run -s lint', yields: true },
  { name: 'unused code', command: 'npm run -s unused', yields: true },
];

console.log(`\nRunning ${stages.map(stage => stage.name).join(', ')}, side by side.`);
if (!(await runStages(stages, half))) process.exitCode = 1;
