import type { Platform } from './device';
import {
  ancestry,
  isGone,
  isScroller,
  isWindow,
  type Box,
  type Point,
  type Props,
  type View,
} from './view';

export const middleOf = ({ x, y, width, height }: Box): Point => ({
  x: x + width / 2,
  y: y + height / 2,
});

export const contains = (box: Box, { x, y }: Point) =>
  x >= box.x && x < box.x + box.width && y >= box.y && y < box.y + box.height;

const drawnProps = (view: View): Props =>
  view.animated ? { ...view.props, ...view.animated() } : view.props;

/** Moves and scales a box as a view's transform does. Nothing in the app turns. */
function transformed(box: Box, { frame }: View, { transform }: Props): Box {
  if (!transform) return box;
  let { x, y, width, height } = box;
  for (const step of [...transform].reverse()) {
    const across = Number(step.scaleX ?? step.scale ?? 1);
    const down = Number(step.scaleY ?? step.scale ?? 1);
    x = (x - frame.width / 2) * across + frame.width / 2 + Number(step.translateX ?? 0);
    y = (y - frame.height / 2) * down + frame.height / 2 + Number(step.translateY ?? 0);
    [width, height] = [width * across, height * down];
  }
  return { x, y, width, height };
}

function placeOf(view: View, propsOf: (view: View) => Props): Box {
  let box = { x: 0, y: 0, width: view.frame.width, height: view.frame.height };
  for (let each: View | undefined = view; each && !isWindow(each); each = each.parent) {
    box = transformed(box, each, propsOf(each));
    box.x += each.frame.x - (each.parent?.scrolled.x ?? 0);
    box.y += each.frame.y - (each.parent?.scrolled.y ?? 0);
  }
  return box;
}

/** Where a view is on the screen. */
export const boxOf = (view: View) => placeOf(view, drawnProps);

/** Where JavaScript is told that a view is: all zeros if it is not laid out (DOM.cpp). */
export function measure(view: View): Box {
  const shown = view.mounted && ancestry(view).every(each => each.props.display !== 'none');
  return shown ? placeOf(view, each => each.props) : { x: 0, y: 0, width: 0, height: 0 };
}

/** A view's native children, from back to front (sliceChildShadowNodeViewPairs.cpp). */
function drawnChildren(parent: View): View[] {
  const drawn: View[] = [];
  (function flatten({ children }: View) {
    for (const view of children) {
      if (!view.yoga || isGone(view) || isWindow(view)) continue;
      if (view.drawn) drawn.push(view);
      if (!view.holdsChildren) flatten(view);
    }
  })(parent);
  return drawn.sort((a, b) => (a.props.zIndex ?? 0) - (b.props.zIndex ?? 0));
}

const UNIT = { x: 0, y: 0, width: 1, height: 1 };

/** A point of a view, as measured from the corner of one of its native children. */
function pointIn(child: View, parent: View, point: Point): Point {
  let [x, y] = [point.x + parent.scrolled.x, point.y + parent.scrolled.y];
  for (let each: View | undefined = child; each && each !== parent; each = each.parent) {
    x -= each.frame.x;
    y -= each.frame.y;
  }
  const unit = transformed(UNIT, child, drawnProps(child));
  return { x: (x - unit.x) / unit.width, y: (y - unit.y) / unit.height };
}

/**
 * The view that takes a touch, as in RCTViewComponentView.mm and TouchTargetHelper.kt. The point is
 * measured from the corner of `view`.
 */
export function viewAt(view: View, point: Point, platform: Platform): View | undefined {
  const { pointerEvents, opacity = 1, overflow = 'visible' } = drawnProps(view);
  if (pointerEvents === 'none' || (platform === 'ios' && opacity < 0.01)) return undefined;
  const { width, height } = view.frame;
  const inside = contains({ x: 0, y: 0, width, height }, point);
  const clipped = !inside && (overflow !== 'visible' || isScroller(view));
  if (!clipped && pointerEvents !== 'box-only' && view.holdsChildren) {
    for (const child of drawnChildren(view).reverse()) {
      const found = viewAt(child, pointIn(child, view, point), platform);
      if (found) return found;
    }
  }
  return inside && pointerEvents !== 'box-none' ? view : undefined;
}
