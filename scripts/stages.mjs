import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setPriority } from 'node:os';
import { root } from './run.mjs';

/** What is shown of a stage that passed: its own summary. */
const LAST_LINES = 16;
const YIELDING_PRIORITY = 5;

const clock = ms => new Date(ms).toISOString().slice(14, 19);
const headline = ({ name, outcome, ms = 0 }) => `${outcome.padEnd(7)} ${clock(ms)}  ${name}`;

async function runStage({ name, command, live, yields }) {
  const started = Date.now();
  const child = spawn(command, { cwd: root, shell: true, stdio: ['ignore', 'pipe', 'pipe'] });
  if (yields) {
    try {
      setPriority(child.pid, YIELDING_PRIORITY);
    } catch {
      // It has ended, or the whole run already yields more than this.
    }
  }
  const chunks = [];
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => (live ? process.stdout.write(chunk) : chunks.push(chunk)));
  }
  const [code] = await once(child, 'close');
  const result = { name, outcome: code === 0 ? 'passed' : 'FAILED', ms: Date.now() - started };
  const lines = Buffer.concat(chunks).toString().trim().split('\n');
  const shown = code === 0 ? lines.slice(-LAST_LINES) : lines;
  console.log(`\n== ${headline(result)}: ${command}\n${shown.join('\n')}`);
  return result;
}

/**
 * Runs stages side by side, and says whether all of them passed. A stage is `{ name, command }`,
 * and may have:
 * - `needs`, the name of an earlier stage, without whose success it is skipped;
 * - `live`, to print as it goes, where the others print once they end;
 * - `yields`, if nothing in it races a clock. Those run at a low priority, `lanes` at a time.
 */
export async function runStages(stages, lanes) {
  const started = Date.now();
  const running = new Map();
  const waiting = [];
  let free = lanes;

  async function inLane(stage) {
    if (free > 0) free -= 1;
    else await new Promise(resolve => waiting.push(resolve));
    const result = await runStage(stage);
    if (waiting.length > 0) waiting.shift()();
    else free += 1;
    return result;
  }

  async function start(stage) {
    if (stage.needs && (await running.get(stage.needs)).outcome !== 'passed') {
      return { name: stage.name, outcome: 'SKIPPED' };
    }
    return stage.yields ? inLane(stage) : runStage(stage);
  }

  for (const stage of stages) running.set(stage.name, start(stage));
  const results = await Promise.all(running.values());
  const passed = results.every(({ outcome }) => outcome === 'passed');
  const all = { name: 'in all', outcome: passed ? 'passed' : 'FAILED', ms: Date.now() - started };
  console.log(`\n${[...results, all].map(headline).join('\n')}`);
  return passed;
}
