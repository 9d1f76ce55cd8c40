import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** A press that follows the last finger's lift this closely belongs to it. */
const ECHO_MS = 80;

/**
 * Lets two fast thumbs overlap on a set of keys. A press follows one finger only, so while touches
 * overlap, each key acts as its own finger lifts.
 */
export function useRollover() {
  const touches = useRef({ down: 0, overlapping: false, liftedAt: 0 }).current;
  return (act: () => void) => ({
    onTouchStart({ nativeEvent }: GestureResponderEvent) {
      touches.down = Math.min(touches.down + 1, nativeEvent.touches.length);
      touches.overlapping = touches.down > 1;
    },
    onTouchEnd() {
      touches.down = Math.max(0, touches.down - 1);
      touches.liftedAt = Date.now();
      if (touches.overlapping) act();
    },
    onTouchCancel() {
      Object.assign(touches, { down: 0, overlapping: false });
    },
    onPress() {
      const lifting = touches.down > 0 || Date.now() - touches.liftedAt < ECHO_MS;
      if (!touches.overlapping || !lifting) act();
    },
  });
}
