import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { usePalette } from '../palette';
import { corners } from '../tokens/corners';
import { shadows } from '../tokens/shadows';
import { sizes, space } from '../tokens/space';
import { Heading } from './Txt';

/** The ground and border that cards, rows and tiles share. */
export function useSurface(ground: 'card' | 'raised' = 'card'): ViewStyle {
  const palette = usePalette();
  return { backgroundColor: palette[ground], borderColor: palette.line, borderWidth: sizes.border };
}

export function Card({ title, style, children, ...rest }: ViewProps & { title?: string }) {
  return (
    <View style={[styles.card, useSurface(), style]} {...rest}>
      {title !== undefined && <Heading>{title}</Heading>}
      {children}
    </View>
  );
}

/** The navy card that holds a screen's headline figure. Its text is `onHero` or `onHeroSoft`. */
export function Hero({ children }: { children: ReactNode }) {
  const { hero, heroLine } = usePalette();
  return (
    <View style={[styles.hero, { backgroundColor: hero, borderColor: heroLine }]}>{children}</View>
  );
}

export function Rule({ onHero }: { onHero?: boolean }) {
  const backgroundColor = usePalette()[onHero ? 'heroLine' : 'line'];
  return <View style={[styles.rule, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: corners.card, padding: space.lg, gap: space.md, boxShadow: shadows.card },
  hero: {
    borderRadius: corners.hero,
    borderWidth: sizes.border,
    paddingVertical: space.lg,
    paddingHorizontal: 20,
    gap: space.md,
    boxShadow: shadows.floating,
  },
  rule: { height: 1 },
});
