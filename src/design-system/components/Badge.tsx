import { StyleSheet, View } from 'react-native';
import { usePalette } from '../palette';
import type { Tone } from '../tokens/colors';
import { corners } from '../tokens/corners';
import { Txt } from './Txt';

export function Badge({ text, tone }: { text: string; tone: Tone }) {
  return (
    <View style={[styles.badge, { backgroundColor: usePalette()[`${tone}Tint`] }]}>
      <Txt type="caption" shade={`${tone}Ink`}>
        {text}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: corners.badge, paddingVertical: 2, paddingHorizontal: 6, flexShrink: 1 },
});
