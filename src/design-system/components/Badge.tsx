import { StyleSheet, View } from 'react-native';
import { usePalette } from '../palette';
import type { Tone } from '../tokens/colors';
import { corners } from '../tokens/corners';
import { space } from '../tokens/space';
import { Txt } from './Txt';

export interface Flag {
  text: string;
  tone: Tone;
}

export function Badge({ text, tone }: Flag) {
  return (
    <View style={[styles.badge, { backgroundColor: usePalette()[`${tone}Tint`] }]}>
      <Txt type="caption" shade={`${tone}Ink`}>
        {text}
      </Txt>
    </View>
  );
}

export function Badges({ flags }: { flags: readonly Flag[] }) {
  if (flags.length === 0) return null;
  return (
    <View style={styles.badges}>
      {flags.map(flag => (
        <Badge key={flag.text} {...flag} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  badge: { borderRadius: corners.badge, paddingVertical: 2, paddingHorizontal: 6, flexShrink: 1 },
});
