import type { View } from 'react-native';
import type { Box } from './box';

/** Where a view is now. A browser's `measure` would answer a task later, after the next touch. */
export function boxOf(view: View | null | undefined): Box | null {
  if (!view) return null;
  const { left, top, width, height } = (view as unknown as Element).getBoundingClientRect();
  return { left, top, width, height };
}
