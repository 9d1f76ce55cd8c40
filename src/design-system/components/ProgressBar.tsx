import { StyleSheet, View } from 'react-native';
import { usePalette } from '../palette';
import { corners } from '../tokens/corners';

/** `fraction` is from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const { blueTint, link } = usePalette();
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, styles.track, { backgroundColor: blueTint }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: link }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: corners.pill },
  track: { alignSelf: 'stretch' },
});
