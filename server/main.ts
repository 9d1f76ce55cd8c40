import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { exitWith } from './failure';
import { serve } from './serve';

const besideBundle = (path: string) => fileURLToPath(new URL(path, import.meta.url));

serve(process.env, {
  catalogFile: besideBundle('catalog.json'),
  pagesRoot: besideBundle('public'),
  webRoot: existsSync(besideBundle('../web/sw.js')) ? besideBundle('../web') : undefined,
}).then(({ app, url }) => {
  console.log(`Card Shop Point is running at ${url}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => app.close());
}, exitWith);
