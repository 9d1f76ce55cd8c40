import { useContext, useEffect, useLayoutEffect, useState } from 'react';
import { Keyboard, TextInput } from 'react-native';
import { LayerContext } from './touch/Layer';
import { inFront } from './touch/layers';

/**
 * For a layer that opens over a form: it lowers a keyboard that is already up. KeyboardAvoidingView
 * hears only later events, so the layer would open under it. A field of its own keeps the focus.
 */
export function useKeyboardLowered(): void {
  const [typedIn] = useState(() =>
    Keyboard.isVisible() ? TextInput.State.currentlyFocusedInput() : undefined,
  );
  useLayoutEffect(() => typedIn?.blur(), [typedIn]);
}

/** Less than this is only the bar that goes with a hardware keyboard, or with a field that has no keys. */
const LEAST_KEYS_HEIGHT = 120;

const hasKeys = (metrics?: { height: number }) => (metrics?.height ?? 0) >= LEAST_KEYS_HEIGHT;

/**
 * Whether the system's keyboard is up for this layer, and not for an overlay above it. A browser
 * never says that it is.
 */
export function useKeyboardShown(): boolean {
  const layer = useContext(LayerContext);
  const [shown, setShown] = useState(() => Keyboard.isVisible() && hasKeys(Keyboard.metrics()));
  useEffect(() => {
    const watches = [
      Keyboard.addListener('keyboardDidShow', event =>
        setShown(hasKeys(event.endCoordinates) && inFront(layer)),
      ),
      Keyboard.addListener('keyboardDidHide', () => setShown(false)),
    ];
    return () => watches.forEach(watch => watch.remove());
  }, [layer]);
  return shown;
}

const changes = [
  'keyboardWillShow',
  'keyboardDidShow',
  'keyboardWillHide',
  'keyboardDidHide',
] as const;

/**
 * The top of a keyboard that was up before this was mounted, until it moves. It stays up, with no
 * event, when a new sheet's own field takes the focus.
 */
export function useEarlierKeyboardTop(): number | undefined {
  const [top, setTop] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined,
  );
  useLayoutEffect(() => {
    if (top === undefined) return;
    const watches = changes.map(change => Keyboard.addListener(change, () => setTop(undefined)));
    return () => watches.forEach(watch => watch.remove());
  }, [top]);
  return top;
}
