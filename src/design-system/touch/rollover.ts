/**
 * The rule for two thumbs: fingers that overlap each act once, in the order that they landed. A
 * finger acts when it lifts or when the next one lands, whichever comes first.
 *
 * A `Pressable` follows one finger, and is pressed when any finger lifts. So while fingers overlap,
 * the controls that share this rule ignore their own presses and are pressed from here. They are
 * found by place, because Android sends every later finger to the first one's view.
 */
import { createContext } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { around, contains, pointOf, type Box, type Point } from './box';
import { FINGERTIP_RADIUS, isGuarded } from './doubleTap';
import { inFront, type LayerState } from './layers';

/** Around the controls that two fast thumbs may overlap on: `<Rollover value>`. */
export const Rollover = createContext(false);

export interface Member {
  /** The part of it that is not scrolled out of sight. */
  box(): Box | null;
  layer: LayerState | null;
  press(): void;
}

const members = new Set<Member>();
/** Where each finger that is down landed, by its id. */
const down = new Map<string, Point>();
/** The control that heard the last finger land, which is right for a finger that is alone. */
let heard: { member: Member; event: object } | undefined;
/** The control under the first of the fingers that are down. */
let first: Member | undefined;
/** The finger that has yet to act. */
let waiting: { id: string; member: Member } | undefined;
let overlapping = false;

function memberAt(point: Point): Member | undefined {
  if (isGuarded(point)) return undefined;
  return [...members].find(member => {
    const box = inFront(member.layer) && member.box();
    return box && contains(box, point);
  });
}

function act() {
  const member = waiting?.member;
  waiting = undefined;
  if (member && members.has(member) && inFront(member.layer)) member.press();
}

/** Whether a press or a lift is one that the rule has taken over. */
export const isOverlapped = ({ nativeEvent }: GestureResponderEvent) =>
  overlapping && 'changedTouches' in nativeEvent;

/** Puts a control under the rule, until the function that it returns is called. */
export function join(member: Member): () => void {
  members.add(member);
  return () => {
    members.delete(member);
    // Android reports no lift once the first finger's view has gone.
    if (member === first && overlapping) Promise.resolve().then(act);
  };
}

export function memberTouched(member: Member, { nativeEvent }: GestureResponderEvent) {
  heard = { member, event: nativeEvent };
}

/** The finger on this control has acted in another way, such as by a long press. */
export function memberActed(member: Member) {
  if (waiting?.member === member) waiting = undefined;
}

export function landed({ nativeEvent }: GestureResponderEvent) {
  overlapping = nativeEvent.touches.length > 1;
  if (!overlapping) {
    down.clear();
    waiting = undefined;
    first = heard?.event === nativeEvent ? heard.member : undefined;
  }
  for (const touch of Array.from(nativeEvent.changedTouches)) {
    const point = pointOf(touch);
    const known = down.get(touch.identifier);
    // iOS reports fingers that land together once for each of their views.
    if (known?.x === point.x && known.y === point.y) continue;
    down.set(touch.identifier, point);
    // Its control is the one that was there before the finger ahead of it acted.
    const member = overlapping ? memberAt(point) : first;
    act();
    waiting = member && { id: touch.identifier, member };
  }
}

/** A finger that slides away presses nothing. */
export function moved({ nativeEvent }: GestureResponderEvent) {
  for (const touch of Array.from(nativeEvent.changedTouches)) {
    const from = touch.identifier === waiting?.id && down.get(touch.identifier);
    if (from && !contains(around(from, FINGERTIP_RADIUS), pointOf(touch))) waiting = undefined;
  }
}

export function lifted({ nativeEvent }: GestureResponderEvent) {
  for (const { identifier } of Array.from(nativeEvent.changedTouches)) {
    down.delete(identifier);
    if (identifier !== waiting?.id) continue;
    if (overlapping) act();
    waiting = undefined;
  }
  if (nativeEvent.touches.length === 0) overlapping = false;
}

export function cancelled() {
  waiting = undefined;
}
