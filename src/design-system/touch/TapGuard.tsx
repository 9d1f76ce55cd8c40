import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { keepsFocus } from '../keys';
import { flow } from '../layout';
import { pointOf, type Point } from './box';
import {
  currentGuards,
  forgetTouch,
  onGuardsChange,
  touchBegan,
  touchMoved,
  type Guard,
} from './doubleTap';
import { fingerLanded, fingerLifted } from './finger';
import * as rollover from './rollover';

function Guards() {
  const guards = useSyncExternalStore(onGuardsChange, currentGuards);
  // A browser aims its click when the finger lifts, so a guard outlasts a finger that is on it.
  const [held, setHeld] = useState<Guard>();
  const release = () => setHeld(undefined);
  return (held && !guards.includes(held) ? [...guards, held] : guards).map(guard => (
    <View
      key={guard.id}
      testID="tap-guard"
      collapsable={false}
      {...keepsFocus}
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => setHeld(guard)}
      onResponderRelease={release}
      onResponderTerminate={release}
      onTouchEnd={event => event.cancelable && event.preventDefault()}
      style={[styles.guard, guard.box]}
    />
  ));
}

/** Hears of a touch on its way down to the control, and leaves it to that control. */
const overhear = (tell: (point: Point) => void) => (event: GestureResponderEvent) => {
  tell(pointOf(event.nativeEvent));
  return false;
};

function begin(point: Point) {
  fingerLanded();
  touchBegan(point);
}

function end(event: GestureResponderEvent) {
  rollover.lifted(event);
  fingerLifted();
}

function cancel() {
  rollover.cancelled();
  fingerLifted();
  forgetTouch();
}

/** Applies the rules for double taps and two thumbs. It goes around the app, and each overlay. */
export function TapGuard({ children }: { children: ReactNode }) {
  return (
    <View
      style={flow.fill}
      onStartShouldSetResponderCapture={overhear(begin)}
      onMoveShouldSetResponderCapture={overhear(touchMoved)}
      onTouchStart={rollover.landed}
      onTouchMove={rollover.moved}
      onTouchEnd={end}
      onTouchCancel={cancel}
      // A mouse sends no touch events.
      onPointerUp={fingerLifted}
    >
      <View collapsable={false} style={styles.app}>
        {children}
      </View>
      <Guards />
    </View>
  );
}

const styles = StyleSheet.create({
  // A stacking context of its own, so that no `zIndex` inside it rises over a guard.
  app: { flex: 1, zIndex: 0 },
  guard: { position: 'absolute' },
});
