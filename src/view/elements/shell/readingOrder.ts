import noop from 'lodash-es/noop';
import type { View } from 'react-native';

/** A phone's screen reader goes by where views are drawn, so their order does not matter. */
export const keepInReadingOrder: (row: View | null, index: number) => void = noop;
