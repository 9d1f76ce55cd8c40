import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { flow } from '../layout';
import { usePalette } from '../palette';
import type { Shade, Tone } from '../tokens/colors';

export type Glyph = LucideIcon;

export function Icon(props: { glyph: Glyph; shade?: Shade; size?: number }) {
  const { glyph: Drawing, shade = 'ink', size = 20 } = props;
  return <Drawing aria-hidden color={usePalette()[shade]} size={size} />;
}

export function IconDisc({ glyph, tone, size = 40 }: { glyph: Glyph; tone: Tone; size?: number }) {
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <View style={[flow.center, { width: size, height: size, borderRadius: size, backgroundColor }]}>
      <Icon glyph={glyph} shade={`${tone}Ink`} size={size / 2} />
    </View>
  );
}
