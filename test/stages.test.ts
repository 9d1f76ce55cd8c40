import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const node = (code: string) => `node -e "${code}"`;

/** What `npm test`'s runner prints for these stages, ending with its verdict. */
function runStages(stages: object[]) {
  const script = `const { runStages } = await import('./scripts/stages.mjs');
    console.log(await runStages(${JSON.stringify(stages)}, 1));`;
  const options = { cwd: join(__dirname, '..'), encoding: 'utf8', timeout: 50_000 } as const;
  return execFileSync(process.execPath, ['--input-type=module', '-e', script], options);
}

test('stages run side by side', () => {
  const folder = mkdtempSync(join(tmpdir(), 'stages-')).replaceAll('\\', '/');
  // Each ends only once the other has begun.
  const meeting = (name: string, other: string) => ({
    name,
    command: node(
      `fs.writeFileSync('${folder}/${name}', ''); ` +
        `setInterval(() => fs.existsSync('${folder}/${other}') && process.exit(), 10)`,
    ),
  });
  const printed = runStages([meeting('a', 'b'), { ...meeting('b', 'a'), yields: true }]);
  rmSync(folder, { recursive: true });
  expect(printed).toMatch(/passed .* in all\ntrue\n$/);
});

test('a failure fails the run, is shown whole, and stops only what needs it', () => {
  const printed = runStages([
    { name: 'a', command: node("console.error('x\\n'.repeat(40)); process.exit(3)"), yields: true },
    { name: 'b', command: node(''), needs: 'a' },
    { name: 'c', command: node(''), yields: true },
    { name: 'd', command: node("process.kill(process.pid, 'SIGKILL')"), needs: 'c' },
  ]);
  expect(printed).toContain('x\n'.repeat(40));
  expect(printed.replace(/ +\d\d:\d\d +/g, ' ')).toMatch(
    /FAILED a\nSKIPPED b\npassed c\nFAILED d\nFAILED in all\nfalse\n$/,
  );
});
