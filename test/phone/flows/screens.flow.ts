import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { outOfReach } from '../controls';
import { places } from '../crawl/places';
import { routesInFront, Walker } from '../crawl/walker';
import { expect, test } from '../fixture';
import { screens } from '../native/device';
import { outwaitToast } from '../steps';

const NAVIGATION = join(__dirname, '../../../src/navigation');
const routes = readdirSync(NAVIGATION).flatMap(file =>
  [...readFileSync(join(NAVIGATION, file), 'utf8').matchAll(/\.Screen\s+name="(\w+)"/g)].map(
    match => match[1],
  ),
);

test('the places take in every route, and a small phone has each control in reach', async ({
  launch,
  platform,
}) => {
  test.skip(platform === 'android', 'The double taps go to each place on a small Android phone');
  const walker = new Walker(launch, screens.small);
  const visited = new Set();
  for (const place of Object.keys(places)) {
    await walker.goTo(place);
    await outwaitToast(walker.app);
    expect.soft(outOfReach(walker.app.process), `On ${place}`).toEqual([]);
    for (const route of routesInFront(walker.app)) visited.add(route);
  }
  expect(routes.filter(route => !visited.has(route))).toEqual([]);
});
