/** The longer steps of running a shop, beside those in `../steps`. */
import { camera } from '../../fakes/phoneCamera';
import { phone } from '../../fakes/phoneFiles';
import { sheets } from '../../fakes/phoneTransfer';
import { jpegOf } from '../../pictures';
import { openReport } from '../../reportFile';
import { Shop } from '../../shop';
import type { App } from '../app';
import type { Name } from '../controls';
import { expect } from '../fixture';
import type { Scene } from '../install';
import { screens } from '../native/device';
import { ancestry } from '../native/view';
import { textIn, withRole } from '../sight';
import { choice, linkCard, openSync, tab } from '../steps';

export * from '../steps';

/** The day on which a phone starts, unless a flow sets `startedAt`. */
export const TODAY = '2027-01-06';

/** A time in the phone's zone, such as `2027-01-09T12:00`. */
export const at = (time: string) => Date.parse(`${time}-05:00`);

/** A shop whose records are made early today. */
export const shopToday = () => new Shop().on(TODAY, '00:05');

export const button = (name: string | RegExp): Name => ({ role: 'button', name });
export const box = (name: string | RegExp): Name => ({ role: 'textbox', name });
export const card = (name: string) => button(new RegExp(`^${name}, `));
export const day = (date: string) => new RegExp(`^${date}(,|$)`);

/** Taps a control of the group that has this name, such as one sale's part of a list. */
export async function tapIn(app: App, group: RegExp, name: Name) {
  const inGroup = app
    .controls(name)
    .find(control =>
      ancestry(control).some(({ props }) => group.test(props.accessibilityLabel ?? '')),
    );
  expect(inGroup, `${name} in ${group}`).toBeDefined();
  await app.tap(inGroup);
}

export async function fillAll(app: App, texts: Record<string, string>) {
  for (const [name, text] of Object.entries(texts)) await app.fill(name, text);
}

export function expectNoSheet(app: App) {
  expect(withRole(app, 'dialog').length, app.text()).toBe(0);
}

/** Saves the sheet that is open, and gives these answers to what it asks. */
export async function done(app: App, ...answers: Name[]) {
  await app.tap('Done', ...answers);
  expectNoSheet(app);
}

interface SheetValues {
  amount?: string;
  count?: string;
  method?: string;
  direction?: 'They paid me' | 'I paid them' | 'Even';
  names?: string[];
  notes?: string;
}

/** Fills the entry sheet that is open. */
export async function fillEntry(app: App, values: SheetValues) {
  if (values.direction) await app.tap(choice(values.direction));
  if (values.amount) await app.fill(/Total price|Amount paid|Trade difference/, values.amount);
  if (values.count) await app.fill('Card count', values.count);
  if (values.method) await app.tap(choice(values.method));
  for (const name of values.names ?? []) {
    await app.fill('Card names', name);
    await app.type('\n');
  }
  if (values.notes) await app.fill('Notes', values.notes);
}

/** Records a sale or a deal from Sell. */
export async function ring(app: App, action: string, values: SheetValues) {
  await app.tap(action);
  await fillEntry(app, values);
  await done(app);
}

/** Sells one copy of a card in stock at its price. */
export async function sellCard(app: App, name: string) {
  await app.tap(tab('Sell'), 'Complete Sale');
  await linkCard(app, name);
  await done(app);
}

/** Opens a deal's list from Sell, and types a row for each card, with Return between them. */
export async function priceCards(app: App, action: string, values: [string, string][]) {
  await app.tap(action, 'Price the cards');
  await typeRows(app, values);
}

export async function typeRows(app: App, values: [name: string, value: string][]) {
  await app.tap(app.names(box(/^Card name \d/)).at(-1));
  await app.type(values.map(row => `${row.join('\n')}\n`).join(''));
  // The rates come back with the keypad, in place of the keyboard that a name has.
  await app.tap(app.names(box(/^Value \d/)).at(-1));
}

export const LOT: [string, string][] = [
  ['Lugia', '100'],
  ['Ho-Oh', '60'],
  ['Celebi', '40'],
];

/** What the deal that is open says its cards cost. */
export function expectCosts(app: App, costs: Record<string, string>) {
  for (const [name, cost] of Object.entries(costs)) {
    expect(textIn(app, card(name))).toContain(`cost $${cost}`);
  }
}

/** Chooses a picture for each name from the library, and gives what each then shows. */
export async function addPhotos(app: App, ...names: string[]) {
  camera.shots = names.map(name => ({ name, bytes: jpegOf(name) }));
  await app.tap('Library');
  return names.map(name => jpegOf(name).toString('latin1'));
}

export const THUMBNAIL = /^Photo \d+ of \d+$/;

/** Taps a control that offers a file, and gives the text that is saved. */
export async function saved(app: App, name: string) {
  const before = sheets.sent.length;
  await app.tap(name);
  if (sheets.sent.length === before) await app.tap('Save to device');
  const { name: fileName, bytes } = sheets.sent[before];
  return { fileName, text: String(bytes) };
}

export const sharedReport = async (app: App, name = 'Share report') =>
  openReport((await saved(app, name)).text);

export async function exportFrom(app: App) {
  await openSync(app);
  const { text } = await saved(app, 'Export');
  await app.tap('Back');
  return text;
}

export async function importTo(app: App, text: string, checkSummary?: () => unknown) {
  await openSync(app);
  sheets.chosen = text;
  await app.tap('Import');
  await checkSummary?.();
  await app.tap('Apply');
  expect(app.text()).toContain('Import complete');
  await app.tap('Back');
}

/** What a kill at this moment would leave on the phone, as a scene to launch again. */
export function snapshot(app: App): Scene {
  const { subscribed } = app.device;
  const values = new Map(app.device.values);
  const startedAt = app.device.startedAt + app.process.host.loop.now;
  const files = [...phone.files]
    .filter(([path]) => path.startsWith(phone.documents))
    .map(([path, bytes]) => [path.slice(phone.documents.length + 1), Buffer.from(bytes, 'latin1')]);
  const settings = JSON.parse(values.get('settings'));
  return { values, startedAt, subscribed, settings, files: Object.fromEntries(files) };
}

/** Opens the app again at a later time. */
export async function launchAt(app: App, time: string) {
  app.kill();
  app.device.startedAt = at(time);
  await app.launch();
}

/** Opens the app again with this form left open, as a kill would leave it. */
export async function launchWithDraft(app: App, draft: string) {
  app.device.values.set('draft', draft);
  await app.launch();
}

export const storedDraft = (app: App) => app.device.values.get('draft');

export const dollars = (cents: number) =>
  (cents / 100 + 0).toLocaleString('en-US', { style: 'currency', currency: 'USD' });

/** A screen with room to draw all of a list at once. */
export const tall = (height: number) => ({ ...screens.phone, width: 420, height });
