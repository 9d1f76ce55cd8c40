import { useSyncExternalStore } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';
import { motion } from './tokens/motion';

let reduced = false;
const watchers = new Set<() => void>();
const follow = (enabled: boolean) => {
  reduced = enabled;
  watchers.forEach(watcher => watcher());
};
AccessibilityInfo.isReduceMotionEnabled().then(follow, () => undefined);
AccessibilityInfo.addEventListener('reduceMotionChanged', follow);

/** Whether the device is set to reduce motion. */
export const motionReduced = () => reduced;

function watch(watcher: () => void) {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
}

/** For what a library is told as it is drawn, which must follow a change of the setting. */
export const useMotionReduced = () => useSyncExternalStore(watch, motionReduced);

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
