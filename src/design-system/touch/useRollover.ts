import { useRef } from 'react';
import type { GestureResponderEvent, NativeTouchEvent, View } from 'react-native';
import { holds, pointOf } from './box';
import { boxOf } from './boxOf';

/** A press that follows the last finger's lift this closely belongs to it. */
const ECHO_MS = 80;

/**
 * Lets two fast thumbs overlap on a set of keys. A press follows one finger only, and Android sends
 * every later finger to the first one's view. So while touches overlap, each types the key at the
 * place where it landed, when it lifts or the next one lands, whichever is first.
 */
export function useRollover(onKey: (key: string) => void) {
  const state = useRef({
    views: new Map<string, View | null>(),
    /** The finger whose key is not typed yet. */
    waiting: undefined as Pick<NativeTouchEvent, 'identifier' | 'pageX' | 'pageY'> | undefined,
    overlapping: false,
    /** The fingers that the pad has heard land and not lift. */
    down: [] as string[],
    liftedAt: 0,
  }).current;

  function typeWaiting() {
    const { waiting } = state;
    state.waiting = undefined;
    if (!waiting) return;
    for (const [key, view] of state.views) {
      const box = boxOf(view);
      if (box && holds(box, pointOf(waiting))) return onKey(key);
    }
  }

  /** Key presses of a screen reader or a keyboard come with no touch, and always count. */
  const alone = () =>
    !state.overlapping || (state.down.length === 0 && Date.now() - state.liftedAt >= ECHO_MS);

  return {
    /** For the view around the keys. */
    pad: {
      onTouchStart({ nativeEvent: { touches, changedTouches } }: GestureResponderEvent) {
        state.overlapping = touches.length > 1;
        if (!state.overlapping) state.down = [];
        for (const { identifier, pageX, pageY } of Array.from(changedTouches)) {
          // iOS reports fingers that land together once for each of their views.
          if (state.overlapping && identifier !== state.waiting?.identifier) typeWaiting();
          state.waiting = { identifier, pageX, pageY };
          state.down.push(identifier);
        }
      },
      onTouchEnd({ nativeEvent: { touches, changedTouches } }: GestureResponderEvent) {
        state.overlapping ||= touches.length > 0;
        state.liftedAt = Date.now();
        const lifted = Array.from(changedTouches).map(touch => touch.identifier);
        state.down = state.down.filter(identifier => !lifted.includes(identifier));
        if (!state.waiting || !lifted.includes(state.waiting.identifier)) return;
        if (state.overlapping) typeWaiting();
        state.waiting = undefined;
      },
      onTouchCancel() {
        Object.assign(state, { waiting: undefined, overlapping: false, down: [] });
      },
    },
    /** For one key, which types `held` when it is held down. */
    key: (key: string, held?: string) => ({
      ref(view: View | null) {
        state.views.set(key, view);
      },
      onPress: () => alone() && onKey(key),
      onLongPress: held === undefined ? undefined : () => alone() && onKey(held),
    }),
  };
}
