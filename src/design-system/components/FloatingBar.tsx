import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { flow } from '../layout';
import { usePalette } from '../palette';
import { corners } from '../tokens/corners';
import { shadows } from '../tokens/shadows';
import { sizes, space } from '../tokens/space';
import { Touch } from './Touch';
import { Txt } from './Txt';

interface Props {
  message: string;
  urgent?: boolean;
  action?: { label: string; onPress: () => void };
}

/** A short message over the screen, with at most one action. */
export function FloatingBar({ message, urgent, action }: Props) {
  const { hero, outline, dangerFill } = usePalette();
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View
      style={[
        styles.bar,
        !action && styles.seeThrough,
        { backgroundColor: hero, borderColor: urgent ? dangerFill : outline },
      ]}
    >
      <Txt role={urgent ? 'alert' : 'status'} type="strong" shade="onHero" style={styles.message}>
        {message}
      </Txt>
      {action && (
        <Touch
          label={action.label}
          identity={message}
          floats
          onPress={action.onPress}
          style={styles.action}
        >
          <Txt type="action" shade="gold" maxScale={1.5}>
            {action.label}
          </Txt>
        </Touch>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...flow.row,
    width: '100%',
    maxWidth: sizes.sheet,
    paddingLeft: space.lg,
    borderRadius: corners.row,
    borderWidth: sizes.border,
    boxShadow: shadows.floating,
  },
  seeThrough: { pointerEvents: 'none' },
  message: { ...flow.fill, paddingVertical: 14 },
  action: { ...flow.center, alignSelf: 'stretch', paddingHorizontal: space.lg },
});
