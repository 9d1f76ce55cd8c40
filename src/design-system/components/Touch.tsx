import { useImperativeHandle, type Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { inBrowser } from '../inBrowser';
import { motion } from '../tokens/motion';
import { sizes } from '../tokens/space';
import { useControl } from '../touch/useControl';
import { usePresses, type Presses } from '../touch/usePresses';

export interface TouchProps extends Presses, Omit<PressableProps, 'style' | keyof Presses> {
  /** What a screen reader says. Nothing can be tapped without one. */
  label: string;
  /**
   * When this changes, the double-tap rule sees a new control. It is the label unless given: give it
   * to a control that is tapped again and again while its label counts.
   */
  identity?: string;
  /** It lies over other controls, as a toast's action does. */
  floats?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** Browsers wait 50 ms before they show a press, which a quick tap outruns. */
const AT_ONCE = inBrowser({ delayPressIn: 0 });

/** Anything that can be tapped: named, large enough for a thumb, and visibly pressed. */
export function Touch(props: TouchProps) {
  const {
    label,
    identity = label,
    floats,
    quick,
    onPress,
    onLongPress,
    role = 'button',
    style,
    disabled,
    ref,
    ...rest
  } = props;
  const control = useControl(identity, floats);
  const presses = usePresses(control.ref, identity, { onPress, onLongPress, quick, disabled });
  useImperativeHandle(ref, () => control.ref.current as View, [control.ref]);
  return (
    <Pressable
      {...control}
      {...presses}
      role={role}
      aria-label={label}
      disabled={disabled}
      {...AT_ONCE}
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
