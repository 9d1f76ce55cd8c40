import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { glide } from '../../../design-system/glide';
import { flow } from '../../../design-system/layout';

const START_DP = 12;
const TURN_DP = 48;
/** How much of the finger's travel the grid follows. */
const FOLLOW = 0.4;

interface Props {
  /** Turns to the previous (-1) or next (1) page, and says whether there was one. */
  onTurn: (step: 1 | -1) => boolean;
  children: ReactNode;
}

/** A sideways swipe turns the month or week. An upward one is left to the page. */
export function MonthSwipe({ onTurn, children }: Props) {
  const [shift] = useState(() => new Animated.Value(0));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-START_DP, START_DP])
    .failOffsetY([-START_DP, START_DP])
    .onUpdate(({ translationX }) => shift.setValue(translationX * FOLLOW))
    .onEnd(({ translationX }, completed) => {
      const step = translationX < 0 ? 1 : -1;
      const turned = completed && Math.abs(translationX) >= TURN_DP && onTurn(step);
      if (turned) shift.setValue(step * TURN_DP);
      glide(shift, 0);
    });
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={styles.window}>
        <Animated.View style={[flow.fill, { transform: [{ translateX: shift }] }]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ window: { flex: 1, overflow: 'hidden' } });
