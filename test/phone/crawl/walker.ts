import { CannotTap, type App } from '../app';
import { nameOf } from '../controls';
import type { Fixtures } from '../fixture';
import type { Screen } from '../native/device';
import { headings, withRole } from '../sight';
import { tab } from '../steps';
import { places, starts, wayTo } from './places';

const WAYS_BACK = ['Discard', 'Cancel', 'Dismiss', 'Close', 'Back', tab('Sell')];
const MOST_STEPS_BACK = 6;

/** The routes that the controls in front are on. */
export function routesInFront(app: App): string[] {
  const names = new Set<string>();
  for (let fiber = app.controls()[0].fiber; fiber; fiber = fiber.return) {
    names.add(fiber.memoizedProps?.route?.name);
  }
  return [...names].filter(Boolean);
}

/** Tells the screen, sheet or question in front from the others, whatever has been typed in it. */
function frameOf(app: App) {
  const names = [...routesInFront(app), ...withRole(app, 'dialog').map(nameOf)];
  return names.join() || headings(app)[0];
}

/** Whether the taps could all be made. Any other fault is thrown. */
export async function managed(taps: () => Promise<unknown>) {
  try {
    await taps();
    return true;
  } catch (error) {
    if (error instanceof CannotTap) return false;
    throw error;
  }
}

/** Takes the app from place to place, and launches it again only where stepping back will not do. */
export class Walker {
  app: App;
  /** Called before the last steps to a place. */
  onTheWay?: () => void;
  private readonly frames = new Map<string, string>();
  private readonly sheets = new Set<string>();

  constructor(
    private readonly launch: Fixtures['launch'],
    private readonly screen: Screen,
  ) {}

  private async walk(way: string[]) {
    for (const place of way) {
      this.onTheWay?.();
      const [, ...steps] = places[place];
      for (const step of steps) {
        await (typeof step === 'function' ? step(this.app) : this.app.tap(step));
      }
      const frame = frameOf(this.app);
      if (withRole(this.app, 'dialog').length > 0) this.sheets.add(place);
      if (!this.frames.has(place)) this.frames.set(place, frame);
      if (this.frames.get(place) !== frame) throw new CannotTap(`The way to ${place} has changed`);
    }
  }

  /** Leaves what is in front until a place of this way is, and gives the furthest such. */
  private async backTo(way: string[]) {
    for (let step = 0; step < MOST_STEPS_BACK; step += 1) {
      const frame = frameOf(this.app);
      const place = way.findLast(each => this.frames.get(each) === frame);
      if (place) return place;
      const back = WAYS_BACK.find(name => this.app.controls(name).length > 0);
      if (!back || !(await managed(() => this.app.tap(back)))) return undefined;
    }
  }

  /** Closes whatever has opened over a place, unless the place itself has been left. */
  async uncover(place: string) {
    return (await this.backTo(wayTo(place))) === place;
  }

  /** Goes to a place on a fresh phone. */
  async launchAt(place: string) {
    const [start, ...way] = wayTo(place);
    this.app = await this.launch({ ...starts[start], screen: this.screen });
    this.frames.set(start, frameOf(this.app));
    await this.walk(way);
  }

  /** Opens a place anew, from the nearest one before it. */
  async goTo(place: string) {
    const way = wayTo(place);
    // On a first visit no sheet is taken as it was left, with whatever was typed in it.
    const frame = this.frames.get(place);
    const before = way.filter(each =>
      frame ? this.frames.get(each) !== frame : this.frames.has(each) && !this.sheets.has(each),
    );
    const from = before.length > 0 && (await this.backTo(before));
    const arrived = from && (await managed(() => this.walk(way.slice(way.indexOf(from) + 1))));
    if (!arrived) await this.launchAt(place);
  }
}
