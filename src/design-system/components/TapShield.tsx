import { useEffect, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { keepsFocus } from '../keys';

const DOUBLE_TAP_MS = 400;
const REACH = 24;

export interface Point {
  x: number;
  y: number;
}

/** The area in which a finger that taps twice lands the second time. */
export function around({ x, y }: Point): ViewStyle {
  return { left: x - REACH, top: y - REACH, width: 2 * REACH, height: 2 * REACH };
}

/** Takes the second half of a double tap, which would hit whatever the first half uncovered. */
export function TapShield({ area }: { area: StyleProp<ViewStyle> }) {
  const [up, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return up ? <View collapsable={false} {...keepsFocus} style={[styles.shield, area]} /> : null;
}

const styles = StyleSheet.create({ shield: { position: 'absolute' } });
