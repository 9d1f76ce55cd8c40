import { useContext, useImperativeHandle, useLayoutEffect, useRef, type Ref } from 'react';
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
import { boxOf } from '../touch/boxOf';
import { controlCame, controlTouched, controlWent, type Control } from '../touch/doubleTap';
import { LayerContext } from '../touch/Layer';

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
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** Anything that can be tapped: named, large enough for a thumb, and visibly pressed. */
export function Touch(props: TouchProps) {
  const { label, identity = label, floats, role = 'button', style, disabled, ref, ...rest } = props;
  const view = useRef<View>(null);
  useImperativeHandle(ref, () => view.current as View, []);
  const layer = useContext(LayerContext);
  const control = useRef<Control>({ box: () => boxOf(view.current), layer, floats }).current;
  useLayoutEffect(() => {
    controlCame(control);
    return () => controlWent(control);
  }, [control, identity]);
  return (
    <Pressable
      ref={view}
      onStartShouldSetResponderCapture={() => {
        controlTouched(control);
        return false;
      }}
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
