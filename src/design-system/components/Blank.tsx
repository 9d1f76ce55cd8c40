import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { flow, useLayout } from '../layout';
import { usePalette } from '../palette';
import { space } from '../tokens/space';
import { Icon, type Glyph } from './Icon';
import { Txt } from './Txt';

/** Three fanned cards, with a glyph on the front one. */
export function CardFan({ glyph, size = 140 }: { glyph: Glyph; size?: number }) {
  const { blueTint, card, gold, fill, link } = usePalette();
  const face = { x: 54, y: 42, width: 52, height: 74, rx: 8 };
  return (
    <View aria-hidden style={[flow.center, { width: size, height: size }]}>
      <Svg viewBox="0 0 160 160" width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle cx={80} cy={80} r={76} fill={blueTint} />
        <Rect {...face} fill={card} stroke={link} strokeWidth={2} transform="rotate(-20 80 140)" />
        <Rect {...face} fill={gold} transform="rotate(20 80 140)" />
        <Rect {...face} fill={fill} />
      </Svg>
      <View>
        <Icon glyph={glyph} shade="onFill" size={size / 5} />
      </View>
    </View>
  );
}

/** What an empty list shows: a one-line hint, and the button that fills it. */
export function Blank(props: { glyph?: Glyph; hint: string; children?: ReactNode }) {
  // On a low screen the picture would push the button out of sight.
  const glyph = useLayout().low ? undefined : props.glyph;
  return (
    <View style={[styles.blank, !glyph && styles.tight]}>
      {glyph && <CardFan glyph={glyph} />}
      <Txt type="title" align="center" style={styles.hint}>
        {props.hint}
      </Txt>
      {!!props.children && <View style={styles.action}>{props.children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  blank: { alignItems: 'center', gap: space.lg, paddingVertical: space.xl },
  tight: { gap: space.sm, paddingVertical: space.md },
  hint: { maxWidth: 320 },
  action: { minWidth: 180, maxWidth: '100%', gap: space.sm },
});
