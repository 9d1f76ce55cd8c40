import type { Locator, Page } from '@playwright/test';
import { settle } from './audit';

export type Point = { x: number; y: number };

/**
 * Lets a test stop time between two taps, so that a busy machine cannot make two slow taps of them.
 * Timers of about a double tap's length stand still, and run out when time goes on. The app draws and
 * stores as ever. Call it before the app opens.
 */
export async function allowFreezing(page: Page) {
  await page.addInitScript(() => {
    const { setTimeout: later, clearTimeout: cancel } = window;
    const held = new Map<number, () => void>();
    const time = {
      frozen: false,
      thaw() {
        time.frozen = false;
        held.forEach(run => run());
        held.clear();
      },
    };
    Object.assign(window, {
      time,
      setTimeout(run: () => void, ms = 0) {
        const waits = time.frozen && ms >= 300 && ms <= 500;
        const id = later(waits ? () => {} : run, ms);
        if (waits) held.set(id, run);
        return id;
      },
      clearTimeout(id: number) {
        held.delete(id);
        cancel(id);
      },
    });
  });
}

const guardsGone = (page: Page) =>
  page.waitForFunction(() => !document.querySelector('[data-testid=tap-guard]'));

/** Runs these touches as if no time passed between them. */
export async function inOneMoment<Result>(page: Page, touches: () => Promise<Result>) {
  await guardsGone(page);
  await page.evaluate('time.frozen = true');
  const result = await touches();
  await page.evaluate('time.thaw()');
  return result;
}

/** A point of a control, once it can be tapped: its middle, or `across` its width. */
export async function pointOn(control: Locator, across = 0.5): Promise<Point> {
  await control.click({ trial: true });
  // That may have scrolled, and a scroll ends a press.
  await settle(control.page());
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width * across, y: y + height / 2 };
}

export const tapAt = (page: Page, { x, y }: Point) => page.touchscreen.tap(x, y);

/** Taps, waits until the first tap has had its effect, and taps again a few dp off. */
export function doubleTap(page: Page, at: Point, effect: () => Promise<unknown>) {
  return inOneMoment(page, async () => {
    await tapAt(page, at);
    await effect();
    await tapAt(page, { x: at.x + 3, y: at.y - 2 });
  });
}
