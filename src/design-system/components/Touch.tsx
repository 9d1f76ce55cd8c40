import { useImperativeHandle, type Ref } from 'react';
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
import { pressesOnLift } from '../touch/pressesOnLift';
import { useControl } from '../touch/useControl';

export interface TouchProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. Nothing can be tapped without one. */
  label: string;
  /**
   * When this changes, the double-tap rule sees a new control. It is the label unless given: give it
   * to a control that is tapped again and again while its label counts.
   */
  identity?: string;
  /** It lies over other controls, as a toast's action does. */
  floats?: boolean;
  /** It is on a sale’s fast path, where even a browser’s wait for its click is felt. */
  quick?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** Anything that can be tapped: named, large enough for a thumb, and visibly pressed. */
export function Touch(props: TouchProps) {
  const {
    label,
    identity = label,
    floats,
    quick,
    role = 'button',
    style,
    disabled,
    ref,
    ...rest
  } = props;
  const control = useControl(identity, floats);
  useImperativeHandle(ref, () => control.ref.current as View, [control.ref]);
  return (
    <Pressable
      {...control}
      {...(quick && !disabled && pressesOnLift)}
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
