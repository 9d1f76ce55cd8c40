import { useContext, useLayoutEffect, useRef } from 'react';
import type { View } from 'react-native';
import { boxOf } from './boxOf';
import { controlCame, controlTouched, controlWent, type Control } from './doubleTap';
import { LayerContext } from './Layer';

/** Props that put a view under the double-tap rule. A new `identity` makes it a new control. */
export function useControl(identity: string, floats?: boolean) {
  const ref = useRef<View>(null);
  const layer = useContext(LayerContext);
  const control = useRef<Control>({ box: () => boxOf(ref.current), layer, floats }).current;
  useLayoutEffect(() => {
    controlCame(control);
    return () => controlWent(control);
  }, [control, identity]);
  return {
    ref,
    onStartShouldSetResponderCapture() {
      controlTouched(control);
      return false;
    },
  };
}
