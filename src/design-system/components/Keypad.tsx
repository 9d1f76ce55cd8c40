import Delete from 'lucide-react-native/icons/delete';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { flow } from '../layout';
import { usePalette } from '../palette';
import { corners } from '../tokens/corners';
import { Icon } from './Icon';
import { Touch } from './Touch';
import { Txt } from './Txt';

interface Props {
  /** Null where there are no decimals; the key then types two zeros. */
  decimalMark: string | null;
  keyHeight: number;
  /** A digit, the decimal mark, `00`, `add`, `backspace`, or `clear` when that is held. */
  onKey: (key: string) => void;
}

/** Put it in a `Rollover`, so that thumbs may overlap on it. */
export function Keypad({ decimalMark, keyHeight, onKey }: Props) {
  const { control, blueTint } = usePalette();
  const rows = [[...'123'], [...'456'], [...'789'], [decimalMark ?? '00', '0', 'backspace']];
  return (
    <View role="group" aria-label="Keypad" style={styles.row}>
      <View style={styles.digits}>
        {rows.map(row => (
          <View key={row[1]} style={styles.row}>
            {row.map(key => {
              const erases = key === 'backspace';
              return (
                <Touch
                  key={key}
                  label={erases ? 'Backspace' : key === decimalMark ? 'Decimal point' : key}
                  quick
                  onPress={() => onKey(key)}
                  onLongPress={erases ? () => onKey('clear') : undefined}
                  style={[
                    styles.key,
                    { height: keyHeight, backgroundColor: /\d/.test(key) ? blueTint : control },
                  ]}
                >
                  {erases ? (
                    <Icon glyph={Delete} size={24} />
                  ) : (
                    <Txt type="figure" maxScale={1.2}>
                      {key}
                    </Txt>
                  )}
                </Touch>
              );
            })}
          </View>
        ))}
      </View>
      <Touch
        label="Add"
        quick
        onPress={() => onKey('add')}
        style={[styles.key, styles.add, { backgroundColor: blueTint }]}
      >
        <Icon glyph={Plus} size={24} shade="blueInk" />
        <Txt type="label" shade="blueInk" maxScale={1.2}>
          Add
        </Txt>
      </Touch>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...flow.tight, flexDirection: 'row' },
  digits: { ...flow.tight, flex: 3 },
  add: { flex: 0.7 },
  key: { ...flow.center, flex: 1, borderRadius: corners.small },
});
