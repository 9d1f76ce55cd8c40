import { expect, test, type Page } from '@playwright/test';
import { button } from './support/app';
import { settle } from './support/audit';
import { allowFreezing, doubleTap, guardsGone, inOneMoment, type Point } from './support/doubleTap';
import { goTo, openSmallShop, places } from './support/places';

// Every control of every screen is tapped twice. The second touch may reach that control again, or
// nothing. It is judged by the click that arrives, whatever the app does to stop it.

test.use({ serviceWorkers: 'block' });

const sizes = { phone: { width: 360, height: 640 }, tablet: { width: 744, height: 1133 } };
const ROLES = ['button', 'tab', 'radio', 'option', 'switch', 'checkbox', 'link'];
const SCRIM = '[tabindex="-1"][aria-hidden]';
const CONTROLS = ['input:not([type=file])', 'textarea', SCRIM, ...ROLES.map(r => `[role=${r}]`)];

/** Runs in the page, as `probe`. */
function installProbe(selector: string) {
  const nameOf = (control: Element) => control.ariaLabel?.split(',')[0] ?? 'the scrim';
  let earlier = new Map<Element, string>();
  const own = new Map<string, HTMLElement>();
  let aimed: { control: Element; name: string } | undefined;
  let strays: string[] = [];

  function inFront() {
    const live = (element: Element) => !element.closest('[inert]');
    const layer = [...document.querySelectorAll('[aria-modal=true]')].findLast(live) ?? document;
    return [...layer.querySelectorAll<HTMLElement>(selector)].filter(
      control => control.ariaLabel && control.offsetWidth > 0 && live(control),
    );
  }

  window.addEventListener(
    'click',
    ({ target }) => {
      const hit = aimed && (target as Element).closest(selector);
      if (hit && (hit !== aimed.control || nameOf(hit) !== aimed.name)) strays.push(nameOf(hit));
    },
    true,
  );

  const probe = {
    /** What is in front at the place before, such as the tab bar, is tried by that place's test. */
    passBy() {
      earlier = new Map(inFront().map(control => [control, control.ariaLabel]));
    },
    /** One name for each sort of control here: a keypad's digits and a month's days count once. */
    arrive() {
      for (const control of inFront().filter(each => earlier.get(each) !== each.ariaLabel)) {
        const sort = nameOf(control).replace(/\d+/g, '#');
        if (!own.has(sort)) own.set(sort, control);
      }
      return [...own.keys()];
    },
    /** Brings the last of these that can be tapped into view. The way out tends to come first. */
    aim(sorts: string[]) {
      const front = inFront();
      for (const sort of [...sorts].reverse()) {
        const control = own.get(sort);
        if (!front.includes(control)) continue;
        control.scrollIntoView({ block: 'center' });
        const { left, top, width, height } = control.getBoundingClientRect();
        const point = { x: left + width / 2, y: top + height / 2 };
        if (!control.contains(document.elementFromPoint(point.x, point.y))) continue;
        aimed = { control, name: nameOf(control) };
        return { sort, point };
      }
      return null;
    },
    takeStrays() {
      const taken = strays;
      [aimed, strays] = [undefined, []];
      return taken;
    },
    /** The way back from whatever has opened over the place. */
    wayBack() {
      const front = inFront();
      const covered = [...own.values()].some(each => each.isConnected && !front.includes(each));
      const ways = front.filter(each => ![...own.values()].includes(each) && !earlier.has(each));
      const names = ways
        .map(nameOf)
        .filter(name => /^(Back|Close|Cancel|Keep editing)$/.test(name));
      return covered ? names.at(-1) : undefined;
    },
  };
  Object.assign(window, { probe });
}

async function aim(page: Page, sorts: Set<string>): Promise<{ sort: string; point: Point } | null> {
  await guardsGone(page);
  return page.evaluate(names => window.probe.aim(names), [...sorts]);
}

async function stepBack(page: Page) {
  const way: string | undefined = await page.evaluate('probe.wayBack()');
  if (way === undefined) return;
  await inOneMoment(page, async () => {
    await button(page, way).last().click();
    await settle(page);
  });
}

for (const [size, viewport] of Object.entries(sizes)) {
  for (const place of Object.keys(places)) {
    test(`a double tap on ${place} reaches nothing else, on a ${size}`, async ({
      page,
      baseURL,
    }) => {
      test.slow();
      await page.setViewportSize(viewport);
      if (size === 'phone') await page.emulateMedia({ reducedMotion: 'no-preference' });
      await allowFreezing(page);
      await page.addInitScript(installProbe, CONTROLS.join());
      page.on('filechooser', () => {});
      page.on('popup', popup => popup.close());
      async function arrive(): Promise<string[]> {
        await openSmallShop(page, baseURL);
        await goTo(page, place, () => settle(page).then(() => page.evaluate('probe.passBy()')));
        await settle(page);
        return page.evaluate('probe.arrive()');
      }

      const waiting = new Set(await arrive());
      expect(waiting.size).toBeGreaterThan(0);
      const strays: string[] = [];
      while (waiting.size > 0) {
        const next =
          (await aim(page, waiting)) ??
          (await stepBack(page).then(() => aim(page, waiting))) ??
          (await arrive().then(() => aim(page, waiting)));
        expect(next, `One of ${[...waiting]} can be tapped`).not.toBeNull();
        await doubleTap(page, next.point, () => settle(page));
        const reached: string[] = await page.evaluate('probe.takeStrays()');
        strays.push(...reached.map(name => `${next.sort} → ${name}`));
        waiting.delete(next.sort);
      }
      expect(strays).toEqual([]);
    });
  }
}
