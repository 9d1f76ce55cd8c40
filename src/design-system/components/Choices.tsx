import { StyleSheet, View } from 'react-native';
import { flow, useLayout } from '../layout';
import { usePalette } from '../palette';
import { corners } from '../tokens/corners';
import { space } from '../tokens/space';
import { Icon, type Glyph } from './Icon';
import { Touch } from './Touch';
import { Txt } from './Txt';

export interface Choice<T> {
  value: T;
  label: string;
  glyph?: Glyph;
  /** Said after the label, where the glyph carries meaning. */
  hint?: string;
}

interface Props<T> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<T>[];
  value: T;
  onChange: (value: T) => void;
  /** Equal chips, pills that hug their text, or segments in one well. */
  look?: 'chips' | 'pills' | 'segments';
}

/** Gives a chip's ground and border. */
export function useChipColors() {
  const { fill, control, controlLine } = usePalette();
  return (chosen: boolean) => ({
    backgroundColor: chosen ? fill : control,
    borderColor: chosen ? fill : controlLine,
  });
}

/** One choice out of a few, all in sight. */
export function Choices<T extends string>(props: Props<T>) {
  const { label, choices, value, onChange, look = 'chips' } = props;
  const colorsOf = useChipColors();
  const { textScale } = useLayout();
  const joined = look === 'segments';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[flow.wrap, joined && [styles.well, colorsOf(false)]]}
    >
      {choices.map(choice => {
        const chosen = choice.value === value;
        const ink = chosen ? 'onFill' : 'ink';
        return (
          <Touch
            key={choice.value}
            role="radio"
            label={choice.hint ? `${choice.label}, ${choice.hint}` : choice.label}
            aria-checked={chosen}
            onPress={() => onChange(choice.value)}
            style={[
              styles.choice,
              look === 'pills' ? styles.pill : textScale > 1.2 ? styles.roomy : styles.equal,
              joined && !chosen ? styles.bare : colorsOf(chosen),
            ]}
          >
            {choice.glyph && <Icon glyph={choice.glyph} shade={ink} size={14} />}
            <Txt type="label" shade={ink} align="center">
              {choice.label}
            </Txt>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  well: { gap: 0, padding: 2, borderWidth: 1, borderRadius: corners.small },
  choice: {
    ...flow.center,
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: corners.control,
    borderWidth: 1,
  },
  bare: { borderColor: 'transparent' },
  equal: { flexGrow: 1, flexBasis: 0 },
  roomy: { flexGrow: 1, paddingHorizontal: space.sm },
  pill: { borderRadius: corners.pill, paddingHorizontal: 14 },
});
