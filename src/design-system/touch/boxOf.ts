import type { View } from 'react-native';
import type { Box } from './box';

/** Where a view is now. The New Architecture calls back at once, with zeros for a hidden view. */
export function boxOf(view: View | null | undefined): Box | null {
  let box: Box | null = null;
  view?.measure((_x, _y, width, height, left, top) => (box = { left, top, width, height }));
  return box;
}
