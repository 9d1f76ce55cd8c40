import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { flow } from '../layout';
import { usePalette } from '../palette';
import type { Tone } from '../tokens/colors';
import { corners } from '../tokens/corners';
import { space } from '../tokens/space';
import { Icon } from './Icon';
import { Txt } from './Txt';

interface Props {
  message: string;
  tone?: Tone;
  /** Something is under way. */
  busy?: boolean;
  /** Buttons. */
  children?: ReactNode;
}

/** An inline message. */
export function Notice({ message, tone = 'blue', busy, children }: Props) {
  const palette = usePalette();
  const urgent = tone === 'danger' || tone === 'warning';
  return (
    <View style={[styles.notice, { backgroundColor: palette[`${tone}Tint`] }]}>
      <View style={flow.row}>
        {busy ? (
          <ActivityIndicator aria-hidden color={palette[`${tone}Ink`]} />
        ) : (
          <Icon glyph={urgent ? TriangleAlert : Info} shade={`${tone}Ink`} size={18} />
        )}
        <Txt
          role={urgent ? 'alert' : undefined}
          type="label"
          shade={`${tone}Ink`}
          style={flow.fill}
        >
          {message}
        </Txt>
      </View>
      {!!children && <View style={flow.wrap}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: corners.control, padding: space.md, gap: space.sm },
});
