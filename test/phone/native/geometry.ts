import type { Platform } from './device';
import {
  ancestry,
  holdsChildren,
  isDrawn,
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
  let box = { ...view.frame, x: 0, y: 0 };
  for (const each of ancestry(view)) {
    if (isWindow(each)) break;
    const { x: left = 0, y: top = 0 } = each.parent?.scrolled ?? {};
    box = transformed(box, each, propsOf(each));
    box.x += each.frame.x - left;
    box.y += each.frame.y - top;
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
function drawnChildren(parent: View, platform: Platform): View[] {
  const flatten = (view: View): View[] => {
    if (!view.yoga || isGone(view) || isWindow(view)) return [];
    if (holdsChildren(view, platform)) return [view];
    return [...(isDrawn(view, platform) ? [view] : []), ...view.children.flatMap(flatten)];
  };
  return parent.children
    .flatMap(flatten)
    .map((view, at) => ({ view, at, level: view.props.zIndex ?? 0 }))
    .sort((a, b) => a.level - b.level || a.at - b.at)
    .map(({ view }) => view);
}

/** The view that takes a touch, as in RCTViewComponentView.mm and TouchTargetHelper.kt. */
export function viewAt(view: View, point: Point, platform: Platform): View | undefined {
  const { pointerEvents, opacity = 1, overflow = 'visible' } = drawnProps(view);
  if (pointerEvents === 'none' || (platform === 'ios' && opacity < 0.01)) return undefined;
  const inside = contains(boxOf(view), point);
  const clipped = !inside && (overflow !== 'visible' || isScroller(view));
  if (!clipped && pointerEvents !== 'box-only' && holdsChildren(view, platform)) {
    for (const child of drawnChildren(view, platform).reverse()) {
      const found = viewAt(child, point, platform);
      if (found) return found;
    }
  }
  return inside && pointerEvents !== 'box-none' ? view : undefined;
}
