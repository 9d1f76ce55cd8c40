import type { Behaviour, Fabric } from './fabric';
import type { Host } from './host';
import { isScroller, type Point, type View } from './view';

const clamp = (value: number, most: number) => Math.max(0, Math.min(value, most));
const contentOf = (view: View) => (view.children.at(-1) ?? view).frame;

/** Scroll views, which get where they are sent at once. */
export class Scrolling implements Behaviour {
  /** The offset that JavaScript last heard of. */
  private readonly reported = new WeakMap<View, Point>();

  constructor(
    private readonly host: Host,
    private readonly fabric: Fabric,
  ) {}

  scrollTo(view: View, to: Point) {
    const { frame } = view;
    const { width, height } = contentOf(view);
    const x = clamp(to.x, width - frame.width);
    const y = clamp(to.y, height - frame.height);
    if (x === view.scrolled.x && y === view.scrolled.y) return;
    view.scrolled = { x, y };
    this.host.loop.add(() => this.report(view));
  }

  /** Scroll events that wait for JavaScript are merged into the last. */
  private report(view: View) {
    const { frame, scrolled } = view;
    const { width, height } = contentOf(view);
    const last = this.reported.get(view) ?? { x: 0, y: 0 };
    if (last.x === scrolled.x && last.y === scrolled.y) return;
    this.reported.set(view, scrolled);
    this.fabric.emit(view, 'topScroll', {
      contentOffset: scrolled,
      contentSize: { width, height },
      contentInset: { top: 0, left: 0, bottom: 0, right: 0 },
      layoutMeasurement: { width: frame.width, height: frame.height },
      zoomScale: 1,
      responderIgnoreScroll: true,
    });
  }

  /** Content that has shrunk leaves no empty space at its end. */
  laidOut(view: View) {
    for (const each of [view, view.parent]) {
      if (each && isScroller(each)) this.scrollTo(each, each.scrolled);
    }
  }

  command(view: View, name: string, args: unknown[]) {
    if (!isScroller(view)) return false;
    const [x, y] = args;
    if (args.at(-1) === true) this.host.device.animations += 1;
    if (name === 'scrollTo') this.scrollTo(view, { x: Number(x), y: Number(y) });
    else if (name === 'scrollToEnd') this.scrollTo(view, { x: Infinity, y: Infinity });
    else return false;
    return true;
  }
}
