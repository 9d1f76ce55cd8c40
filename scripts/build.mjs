import { build as bundle } from 'esbuild';
import { existsSync } from 'node:fs';
import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { build as vite } from 'vite';
import { root, run } from './run.mjs';

process.chdir(root);

async function buildServer() {
  await bundle({
    absWorkingDir: root,
    entryPoints: { index: 'server/main.ts' },
    outdir: 'dist/server',
    outExtension: { '.js': '.mjs' },
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    // Fastify is CommonJS, and loads Node's own modules with require.
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
  });
  if (existsSync('web/public')) await cp('web/public', 'dist/server/public', { recursive: true });
  // Inherited from whoever ran npm, INIT_CWD would send the catalog to their folder.
  process.env.INIT_CWD = root;
  run('npx tsx server/catalog/cli.ts --default --out dist/server/catalog.json');
}

async function buildWeb() {
  await vite({ configFile: 'vite.config.mts', logLevel: 'warn' });
  const files = await readdir('dist/web', { recursive: true });
  await Promise.all(
    files
      .filter(file => /\.(html|js|css|svg|ttf|webmanifest)$/.test(file))
      .map(file => join('dist/web', file))
      .map(async path => writeFile(`${path}.gz`, await promisify(gzip)(await readFile(path)))),
  );
}

await rm('dist', { recursive: true, force: true });
await buildServer();
await buildWeb();
