import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { usePalette } from '../palette';
import type { Tone } from '../tokens/colors';

/** A trading card is 63 by 88 mm. */
export const cardSize = { width: 34, height: 48, borderRadius: 5 };

const tones: Tone[] = ['blue', 'gold', 'success'];

/** A card with no photo. Cards of one `family`, such as a set, share a colour. */
export function CardShape({ family }: { family: string }) {
  const palette = usePalette();
  const sum = [...family].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  const tone = tones[sum % tones.length] ?? 'blue';
  const ink = palette[`${tone}Ink`];
  return (
    <View
      aria-hidden
      style={[styles.card, { backgroundColor: palette[`${tone}Tint`], borderColor: ink }]}
    >
      <View style={[styles.art, { backgroundColor: ink }]} />
      <View style={[styles.rules, { borderColor: ink }]} />
    </View>
  );
}

/** The app's icon: three cards, fanned. */
export const ShopMark = memo(function Mark() {
  const { fill, gold, onGold, raised } = usePalette();
  const back = { x: 14, y: 9, width: 16, height: 24, rx: 2.5, fill };
  return (
    <Svg aria-hidden viewBox="0 0 44 40" width={44} height={40}>
      <Rect {...back} transform="rotate(-21 22 42)" />
      <Rect {...back} transform="rotate(21 22 42)" />
      <Rect
        x={12}
        y={5}
        width={20}
        height={29}
        rx={3}
        fill={gold}
        stroke={raised}
        strokeWidth={1.5}
      />
      <Path d="M15 8h14v15H15zM15 25.5h14v1.7H15zM15 29h9v1.7h-9z" fill={onGold} />
      <Path d="M22 10q.8 4.7 5 5.5q-4.2.8-5 5.5q-.8-4.7-5-5.5q4.2-.8 5-5.5z" fill={gold} />
    </Svg>
  );
});

const styles = StyleSheet.create({
  card: { ...cardSize, gap: 4, padding: 3, borderWidth: 1.5 },
  art: { height: 22, borderRadius: 2, opacity: 0.35 },
  rules: { height: 8, borderTopWidth: 2, borderBottomWidth: 2, opacity: 0.35 },
});
