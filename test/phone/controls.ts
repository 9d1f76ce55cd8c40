/** What a screen reader finds on the screen, and whether a finger can get at it. */
import { boxOf, middleOf } from './native/geometry';
import type { AppProcess } from './native/process';
import {
  ancestry,
  isField,
  isGone,
  isScroller,
  isWindow,
  textOf,
  within,
  type Point,
  type View,
} from './native/view';

/** A control's accessible name, with its role where that tells it apart, or the control itself. */
export type Name = string | RegExp | { role: string; name: string | RegExp } | View;

const isHidden = (view: View) =>
  isGone(view) ||
  isWindow(view) ||
  view.props.accessibilityElementsHidden === true ||
  view.props.importantForAccessibility === 'no-hide-descendants';

export const viewsInFront = ({ windows }: AppProcess) => within(windows.front, isHidden);

/** What closes a sheet from beside it. A screen reader is not told of it. */
export const isScrim = (view: View) =>
  view.props.accessible === true && view.props.position === 'absolute' && isHidden(view);

export const nameOf = (view: View) =>
  view.props.accessibilityLabel ?? (isScrim(view) ? 'the scrim' : textOf(view));

const roleOf = (view: View) =>
  isField(view) ? 'textbox' : (view.props.role ?? view.props.accessibilityRole);

const CONTROL = /^(button|checkbox|link|option|radio|switch|tab|textbox)$/;

export const isControl = (view: View) => CONTROL.test(String(roleOf(view)));

export function isNamed(view: View, wanted: Name): boolean {
  if (typeof wanted === 'string') return nameOf(view) === wanted;
  if (wanted instanceof RegExp) return wanted.test(nameOf(view));
  if ('tag' in wanted) return view === wanted;
  return roleOf(view) === wanted.role && isNamed(view, wanted.name);
}

/** The control or scrim that a finger would reach at a point, if any. A guard is none. */
export function controlAt(point: Point, { windows }: AppProcess): View | undefined {
  const touched = windows.viewAt(point);
  return touched && ancestry(touched).find(view => isControl(view) || isScrim(view));
}

/** Why a touch on the middle of a control would miss it, if it would. */
export function obstacleTo(control: View, { host, windows, keyboard }: AppProcess) {
  const { width, height, top, bottom, keyboard: keys } = host.device.screen;
  const box = boxOf(control);
  const point = middleOf(box);
  if (!(box.width >= 1 && box.height >= 1)) return 'has no size';
  if (point.x < 0 || point.x > width || point.y < 0 || point.y > height) return 'is off screen';
  if (keyboard.shown && point.y > height - keys) return 'is under the keyboard';
  if (point.y < top || point.y > height - bottom) return 'is under a system bar';
  const touched = windows.viewAt(point);
  if (touched && ancestry(touched).includes(control)) return undefined;
  const cover = touched && ancestry(touched).find(view => nameOf(view) || view.props.testID);
  return `is covered by "${cover ? nameOf(cover).slice(0, 80) || cover.props.testID : ''}"`;
}

/** Brings a control as near to the middle of each scroll view around it as that will go. */
export function scrollTo(control: View, { scrolling }: AppProcess) {
  for (const view of ancestry(control)) {
    if (isWindow(view)) return;
    if (!isScroller(view) || view.props.scrollEnabled === false) continue;
    const [from, to] = [middleOf(boxOf(view)), middleOf(boxOf(control))];
    const { x, y } = view.scrolled;
    scrolling.scrollTo(view, { x: x + to.x - from.x, y: y + to.y - from.y });
  }
}

/** The controls in front that no scrolling brings into reach, each with its obstacle. */
export function outOfReach(process: AppProcess): string[] {
  const views = viewsInFront(process);
  const offsets = views.filter(isScroller).map(view => [view, view.scrolled] as const);
  return views.filter(isControl).flatMap(control => {
    if (!obstacleTo(control, process)) return [];
    scrollTo(control, process);
    const obstacle = obstacleTo(control, process);
    for (const [view, scrolled] of offsets) view.scrolled = scrolled;
    return obstacle ? `"${nameOf(control)}" ${obstacle}` : [];
  });
}
