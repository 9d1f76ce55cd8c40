// Every sort of control in every place is tapped, and each tap fails if a second would stray.
import findKey from 'lodash-es/findKey';
import type { App } from '../app';
import { controlAt, isScrim, nameOf, outOfReach } from '../controls';
import { parts } from '../crawl/places';
import { managed, Walker } from '../crawl/walker';
import { expect, test } from '../fixture';
import { screens } from '../native/device';
import type { View } from '../native/view';

/** Overlays differ by platform and layouts by size, so each platform takes one size. */
const sizes = { android: screens.small, ios: screens.uprightTablet };
const SCRIM = 'the scrim';

/** Controls that count as one sort, beside those that differ by a number, such as keys and days. */
const ALIKE = {
  'a month': /^(February|March|April|May|June|July|August|September|October|November|December)\b/,
  'a currency': / \([A-Z]{3}\)$/,
  'a condition': /^(NM|LP|MP|HP)$/,
  'a payment app': /^(Venmo|Zelle|PayPal|Cash App)$/,
};

function sortOf(control: View) {
  const [name] = nameOf(control).split(',');
  return findKey(ALIKE, alike => alike.test(name)) ?? name.replace(/\b\d{1,3}\b/g, '#');
}

const enabled = (app: App) =>
  app.controls().filter(({ props }) => !props.accessibilityState?.disabled);

/** A point of the scrim that the sheet leaves bare, beside it or above it. */
function bareScrim({ device: { screen }, process }: App) {
  for (const y of [screen.height / 2, screen.top + 4]) {
    const point = { x: 30, y };
    const view = controlAt(point, process);
    if (view && isScrim(view)) return { point, view };
  }
}

/** Whether a control of this sort could be tapped. */
async function tapped(app: App, sort: string) {
  if (sort === SCRIM) {
    const scrim = bareScrim(app);
    return scrim !== undefined && managed(() => app.tapAt(scrim.point, scrim.view));
  }
  const control = enabled(app).find(each => sortOf(each) === sort);
  return control !== undefined && managed(() => app.tap(control));
}

/** Goes to a place, and gives its sorts of control in the order to try them. */
async function arrive(walker: Walker, place: string) {
  // What is in front at the place before, such as the tab bar, has been tried there.
  let passed = new Map<View, string>();
  walker.onTheWay = () => {
    passed = new Map(enabled(walker.app).map(control => [control, nameOf(control)]));
  };
  await walker.goTo(place);
  walker.onTheWay = undefined;
  const own = enabled(walker.app).filter(control => passed.get(control) !== nameOf(control));
  // The ways out are tried last, and tend to come first on the screen.
  const sorts = [...new Set(own.map(sortOf))].reverse();
  return sorts.includes('Close') && bareScrim(walker.app) ? [...sorts, SCRIM] : sorts;
}

async function crawl(walker: Walker, place: string) {
  const sorts = await arrive(walker, place);
  expect(sorts).not.toEqual([]);
  expect(outOfReach(walker.app.process)).toEqual([]);
  for (const sort of sorts) {
    if ((await walker.uncover(place)) && (await tapped(walker.app, sort))) continue;
    await walker.goTo(place);
    if (await tapped(walker.app, sort)) continue;
    await walker.launchAt(place);
    expect(await tapped(walker.app, sort), `"${sort}" can be tapped`).toBe(true);
  }
}

for (const [part, places] of Object.entries(parts)) {
  test(`no double tap strays in ${part}`, async ({ launch, platform }) => {
    const walker = new Walker(launch, sizes[platform]);
    for (const place of Object.keys(places)) await test.step(place, () => crawl(walker, place));
  });
}
