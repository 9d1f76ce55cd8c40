import { useContext, useLayoutEffect, useRef, type RefObject } from 'react';
import type { GestureResponderEvent, View } from 'react-native';
import { LayerContext } from './Layer';
import { mayAct } from './layers';
import { pressOnLift } from './pressOnLift';
import { isOverlapped, join, memberActed, memberTouched, Rollover, type Member } from './rollover';
import { ScrollFrames, seenPart } from './ScrollFrame';

export interface Presses {
  onPress?: () => void;
  onLongPress?: () => void;
  /** It is on a sale’s fast path, where even a browser’s wait for its click is felt. */
  quick?: boolean;
  disabled?: boolean;
}

/** A `Pressable`'s handlers, under the rule for two thumbs where that is in force. */
export function usePresses(view: RefObject<View | null>, identity: string, presses: Presses) {
  const { onPress, onLongPress, quick, disabled } = presses;
  const shared = useContext(Rollover) && !disabled;
  const frames = useContext(ScrollFrames);
  const layer = useContext(LayerContext);
  const press = useRef(onPress);
  const member = useRef<Member>(null);
  useLayoutEffect(() => {
    press.current = onPress;
  });
  useLayoutEffect(() => {
    if (!shared) return;
    const box = () => seenPart(view.current, frames);
    member.current = { box, layer, press: () => press.current?.() };
    return join(member.current);
    // With a new identity it is a new control, which a finger that is already down did not choose.
  }, [frames, identity, layer, shared, view]);

  const counts = (event: GestureResponderEvent) =>
    mayAct(layer) && !(shared && isOverlapped(event));
  return {
    onPress: (event: GestureResponderEvent) => counts(event) && onPress?.(),
    onLongPress:
      onLongPress &&
      ((event: GestureResponderEvent) => {
        if (!counts(event)) return;
        if (member.current) memberActed(member.current);
        onLongPress();
      }),
    onTouchStart: shared
      ? (event: GestureResponderEvent) => member.current && memberTouched(member.current, event)
      : undefined,
    onTouchEnd:
      quick && !disabled
        ? (event: GestureResponderEvent) => counts(event) && pressOnLift(event)
        : undefined,
  };
}
