import { mkdir, readdir, stat, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { BULK_FILE_NAME, readBulkFile } from './bulkFile';
import { buildCatalog, type CardRow } from './catalog';
import { defaultRows } from './defaultRows';
import { KNOWN_FORMATS } from './formats';

const usage = `Usage: npm run catalog -- --out CATALOG.json [--default] FILE_OR_FOLDER...

Builds a catalog from ${KNOWN_FORMATS}.
A file is .json or .jsonl, or either with .gz. A folder stands for those directly in it.

  --out      the file to write; serve it by setting CATALOG_FILE
  --default  add the default catalog's cards`;

async function filesAt(path: string) {
  if (!(await stat(path)).isDirectory()) return [path];
  const names = (await readdir(path)).filter(name => BULK_FILE_NAME.test(name));
  if (!names.length) throw new Error(`${path} holds no .json or .jsonl files.`);
  return names.map(name => join(path, name));
}

/** Runs `npm run catalog`, and returns what to print. A failed run writes nothing. */
export async function catalogCommand(args: string[], folder: string) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { out: { type: 'string' }, default: { type: 'boolean' }, help: { type: 'boolean' } },
  });
  if (values.help) return usage;
  if (!values.out || !(positionals.length || values.default)) throw new Error(usage);

  const out = resolve(folder, values.out);
  const parts: CardRow[][] = values.default ? [defaultRows()] : [];
  for (const path of positionals) {
    for (const file of await filesAt(resolve(folder, path))) {
      if (file === out) throw new Error(`${out} is also an input. Choose another --out.`);
      parts.push(await readBulkFile(file));
    }
  }

  const { body, count, version } = buildCatalog(parts.flat());
  if (!count) throw new Error('These files hold no printed cards.');
  await mkdir(dirname(out), { recursive: true });
  await writeFile(out, body);
  const megabytes = (body.length / 1024 / 1024).toFixed(1);
  return `Wrote ${count.toLocaleString('en-US')} cards (${megabytes} MB, version ${version}) to ${out}`;
}
