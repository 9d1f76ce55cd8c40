import { availableParallelism } from 'node:os';
import { installPackages } from './install.mjs';
import { run } from './run.mjs';
import { runStages } from './stages.mjs';

const cores = Math.min(availableParallelism(), 8);
const most = Math.max(cores - 1, 1);
const half = Math.ceil(cores / 2);

/** Unit tests that try every byte of a kill, or thousands of random cases. */
const LONG = [
  'storage/(kills|compaction)',
  'backup/(backup|incoming)',
  'costing/(laws|scale)',
  'work/runner',
  'redux/photos/photos',
  'modelShop',
  'catalog/command',
].map(name => `${name}.test`);

const checks = [
  { name: 'types', command: 'npm run -s types' },
  { name: 'lint', command: 'npm run -s lint:code' },
  { name: 'format', command: 'npm run -s lint:format' },
];

const quick = [
  ...checks,
  {
    name: 'short unit tests',
    command: `npm run -s test:unit -- --maxWorkers ${most} --testPathIgnorePatterns "${LONG.join('|')}|tsx$"`,
  },
];

// The phone tests start late, behind their bundles. They take the cores that the others leave, and
// all of them at the end.
const all = [
  { name: 'build', command: 'npm run -s build' },
  {
    name: 'browser tests',
    command: `npm run -s test:browser -- --workers ${most}`,
    needs: 'build',
    live: true,
  },
  { name: 'unit tests', command: `npm run -s test:unit -- --maxWorkers ${half}` },
  { name: 'phone bundles', command: 'npm run -s build:phone' },
  {
    name: 'phone tests',
    command: `npm run -s test:phone -- --workers ${cores}`,
    needs: 'phone bundles',
    yields: true,
  },
  {
    name: 'phone projects',
    command: 'node scripts/check-native.mjs',
    needs: 'phone bundles',
    yields: true,
  },
  ...checks.map(check => ({ ...check, yields: true })),
  { name: 'unused code', command: 'npm run -s unused', yields: true },
];

// Babel, TypeScript and ESLint make much short-lived garbage, and are quicker with room for it.
process.env.NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

const stages = process.argv.includes('--quick') ? quick : all;
installPackages();
if (stages === all) run('npx tsx scripts/install-chromium.mjs');
console.log(`\nRunning ${stages.map(stage => stage.name).join(', ')}, side by side.`);
if (!(await runStages(stages, half))) process.exitCode = 1;
