/**
 * The double-tap rule: a second touch within a fingertip of the first does not reach a control that
 * was not there at the first, until that control has been in sight for 400 ms.
 *
 * Controls and layers say here when they come and go. Whatever changes under the last touch's
 * fingertip is covered by a guard, which `TapGuard` draws. A guard is a real view, so it also stops
 * what React Native cannot refuse from JavaScript, such as a text box's focus or a native gesture.
 */
import { around, contains, overlap, type Box, type Point } from './box';
import { inSight, isWithin, type LayerState } from './layers';

const IN_SIGHT_MS = 400;
export const FINGERTIP_RADIUS = 24;
/** A view is not told when its parent moves, so a touched control is watched for this long. */
const WATCHED_FRAMES = 45;
/** A press may end this far outside a control, which also shrinks while it is pressed. */
const SLACK = 6;

export interface Control {
  box(): Box | null;
  layer: LayerState | null;
  /** It lies over the other controls of its layer, as a toast does. */
  floats?: boolean;
}

export interface Guard {
  id: number;
  box: Box;
}

interface LastTouch {
  point: Point;
  /** The control that it landed on, for as long as that stays under it. */
  target?: { control: Control; box: Box };
  /** The layer of that control, which is kept after the control has gone. */
  layer?: LayerState | null;
}

let last: LastTouch | null = null;
let guards: readonly Guard[] = [];
let guardCount = 0;
let arrivals: Control[] = [];
let framesLeft = 0;
const listeners = new Set<() => void>();

export const currentGuards = () => guards;

export const isGuarded = (point: Point) => guards.some(({ box }) => contains(box, point));

export function onGuardsChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function setGuards(next: readonly Guard[]) {
  if (next.length === guards.length) return;
  guards = next;
  listeners.forEach(listener => listener());
}

const fingertip = ({ point }: LastTouch) => around(point, FINGERTIP_RADIUS);

/** Guards the part of the fingertip that an area takes. The time runs from its first frame. */
function guard(touch: LastTouch, area: Box) {
  const box = overlap(fingertip(touch), area);
  if (!box) return;
  guardCount += 1;
  const id = guardCount;
  setGuards([...guards, { id, box }]);
  const lift = () => setGuards(guards.filter(other => other.id !== id));
  requestAnimationFrame(() => setTimeout(lift, IN_SIGHT_MS));
}

/** Whatever takes the touched control's place was not there. */
function loseTarget(touch: LastTouch) {
  if (touch.target) guard(touch, touch.target.box);
  touch.target = undefined;
}

function checkTarget(touch: LastTouch) {
  if (!touch.target) return;
  const box = touch.target.control.box();
  if (!box || !overlap(box, around(touch.point, SLACK))) loseTarget(touch);
}

function checkArrivals() {
  const controls = arrivals;
  arrivals = [];
  const touch = last;
  if (!touch) return;
  checkTarget(touch);
  for (const control of controls) {
    const box = inSight(control.layer) && control.box();
    if (!box) continue;
    // One that shares a place with a control that is still in front is scrolled out of sight.
    const behind = !control.floats && touch.target && overlap(box, touch.target.box);
    if (!behind) guard(touch, box);
  }
}

function watchTarget() {
  if (last) checkTarget(last);
  framesLeft = last?.target ? framesLeft - 1 : 0;
  if (framesLeft > 0) requestAnimationFrame(watchTarget);
}

/** A drag is no first half of a double tap. */
export function forgetTouch() {
  last = null;
  setGuards([]);
}

/** Every touch, before any control hears of it. */
export function touchBegan(point: Point) {
  if (isGuarded(point)) return;
  touchMoved(point);
  last = { point };
}

export function touchMoved(point: Point) {
  if (last && !contains(fingertip(last), point)) forgetTouch();
}

export function controlTouched(control: Control) {
  const box = control.box();
  if (!last || !box) return;
  last.target = { control, box };
  last.layer = control.layer;
  if (framesLeft === 0) requestAnimationFrame(watchTarget);
  framesLeft = WATCHED_FRAMES;
}

/** Controls are measured together once React is done, which is still before the next touch. */
export function controlCame(control: Control) {
  if (last && arrivals.push(control) === 1) Promise.resolve().then(checkArrivals);
}

export function controlWent(control: Control) {
  if (last?.target?.control === control) loseTarget(last);
}

/** A layer came or went. A `partial` one leaves controls outside it, such as the tabs, in sight. */
export function layerChanged(layer: LayerState, partial?: boolean) {
  if (!last || !inSight(layer.parent) || (partial && !isWithin(last.layer, layer))) return;
  last.target = undefined;
  guard(last, fingertip(last));
}
