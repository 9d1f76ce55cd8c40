import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ownTextScale } from './textScale';
import { sizes, space } from './tokens/space';

/** The most that the reader's size enlarges text inside it, for controls that must all stay in sight. */
export const TextCap = createContext(Infinity);

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const tablet = width >= sizes.tablet;
  const textScale = Math.min(fontScale * ownTextScale, useContext(TextCap));
  return {
    width,
    height,
    tablet,
    /** A phone on its side, where height is scarce. */
    low: height < sizes.low && width >= sizes.sheet,
    textScale,
    /** Text is so large for this width, or a tablet's pane, that things side by side should stack. */
    cramped: (tablet ? width / 2 : width) / textScale < 280,
    /** There is width to spare for a picture that only decorates. */
    roomy: width / textScale >= 360,
    margin: tablet ? space.xl : width < 375 ? space.md : space.lg,
  };
}

/** The few arrangements that nearly every screen needs. */
export const flow = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: space.sm },
  /** Side by side, with their tops level. */
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  stack: { gap: space.md },
  tight: { gap: 6 },
  center: { alignItems: 'center', justifyContent: 'center' },
});
