import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

// The fixture's README tells the story that these files and figures come from.
const ROOT = join(__dirname, 'fixtures/shop-2.0.0');

/** The afternoon of the shop's last day, after all that it stored. */
export const LAST_AFTERNOON = Date.parse('2027-01-10T16:00-05:00');

export const releasedFile = (path: string) => readFileSync(join(ROOT, path));

export const releasedFolder = (folder: string) =>
  readdirSync(join(ROOT, folder)).map(name => [name, releasedFile(`${folder}/${name}`)] as const);

/** What AsyncStorage held, as keys and their text. */
export const releasedValues = () =>
  releasedFolder('values').map(([name, bytes]) => [name.replace('.json', ''), String(bytes)]);
