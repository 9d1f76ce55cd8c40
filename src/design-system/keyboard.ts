import { useLayoutEffect, useState } from 'react';
import { Keyboard, TextInput } from 'react-native';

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
