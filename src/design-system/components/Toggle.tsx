import { StyleSheet, View } from 'react-native';
import { flow } from '../layout';
import { usePalette } from '../palette';
import { corners } from '../tokens/corners';
import { Touch } from './Touch';
import { Txt } from './Txt';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row is the target. */
export function Toggle({ label, value, onChange }: Props) {
  const { fill, outline, onFill } = usePalette();
  return (
    <Touch
      role="switch"
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={flow.row}
    >
      <Txt type="title" style={flow.fill}>
        {label}
      </Txt>
      <View style={[styles.track, value && styles.on, { backgroundColor: value ? fill : outline }]}>
        <View style={[styles.thumb, { backgroundColor: onFill }]} />
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: corners.pill },
  on: { alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: corners.pill },
});
