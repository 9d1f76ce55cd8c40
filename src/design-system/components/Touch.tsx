import type { Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { motion } from '../tokens/motion';
import { sizes } from '../tokens/space';

export interface TouchProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. Nothing can be tapped without one. */
  label: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** Anything that can be tapped: named, large enough for a thumb, and visibly pressed. */
export function Touch({ label, role = 'button', style, disabled, ...rest }: TouchProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      // Browsers wait 50 ms before they show a press, which a quick tap outruns.
      {...{ delayPressIn: 0 }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target },
  pressed: { opacity: motion.pressedOpacity, transform: [{ scale: 0.98 }] },
  disabled: { opacity: motion.disabledOpacity },
});
