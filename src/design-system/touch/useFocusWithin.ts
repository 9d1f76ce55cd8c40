import { useRef, useState } from 'react';
import { afterFinger } from './finger';

/**
 * Whether the focus is inside the view that takes the props, such as a field with its suggestions.
 * It turns false only once the touch that took the focus away is over.
 */
export function useFocusWithin() {
  const [within, setWithin] = useState(false);
  const focused = useRef(false);
  const props = {
    onFocus() {
      focused.current = true;
      setWithin(true);
    },
    onBlur() {
      focused.current = false;
      afterFinger(() => setWithin(focused.current));
    },
  };
  return [within, props] as const;
}
