import { AccessibilityInfo, Animated, Easing } from 'react-native';
import { motion } from './tokens/motion';

let reduced = false;
const follow = (enabled: boolean) => {
  reduced = enabled;
};
AccessibilityInfo.isReduceMotionEnabled().then(follow, () => undefined);
AccessibilityInfo.addEventListener('reduceMotionChanged', follow);

/** Whether the device is set to reduce motion. */
export const motionReduced = () => reduced;

/** Moves a value to its place, or puts it there at once where motion is reduced. */
export function glide(value: Animated.Value, toValue: number, spring?: typeof motion.pillSpring) {
  const { quickMs: duration, useNativeDriver } = motion;
  if (reduced) return value.setValue(toValue);
  const animation = spring
    ? Animated.spring(value, { toValue, ...spring, useNativeDriver })
    : Animated.timing(value, {
        toValue,
        duration,
        easing: Easing.out(Easing.cubic),
        useNativeDriver,
      });
  animation.start();
}
