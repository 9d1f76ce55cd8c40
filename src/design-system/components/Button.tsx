import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { flow } from '../layout';
import { useMainButton } from '../mainButton';
import { usePalette } from '../palette';
import type { Shade } from '../tokens/colors';
import { corners } from '../tokens/corners';
import { sizes, space } from '../tokens/space';
import { Icon, type Glyph } from './Icon';
import { Touch } from './Touch';
import { Txt } from './Txt';

const variants = {
  blue: { ground: 'fill', rim: 'fill', ink: 'onFill' },
  gold: { ground: 'gold', rim: 'goldRim', ink: 'onGold' },
  outline: { ground: 'control', rim: 'controlLine', ink: 'ink' },
  text: { ground: 'clear', rim: 'clear', ink: 'link' },
  danger: { ground: 'dangerFill', rim: 'dangerFill', ink: 'onFill' },
  caution: { ground: 'clear', rim: 'clear', ink: 'dangerInk' },
} satisfies Record<string, Record<'ground' | 'rim' | 'ink', Shade>>;

export type ButtonVariant = keyof typeof variants;

/** A form's main button looks the same on every form, and what deletes is never the largest. */
const usualSizes: Partial<Record<ButtonVariant, Props['size']>> = {
  gold: 'large',
  caution: 'small',
};

interface Props {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'small' | 'medium' | 'large';
  glyph?: Glyph;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** See `Touch`. */
  quick?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: Props) {
  const { label, onPress, variant = 'blue', glyph, busy, disabled, style } = props;
  const size = props.size ?? usualSizes[variant] ?? 'medium';
  const palette = usePalette();
  const { ground, rim, ink } = variants[variant];
  const colors = { backgroundColor: palette[ground], borderColor: palette[rim] };
  return (
    <Touch
      {...useMainButton(variant === 'gold')}
      label={label}
      aria-busy={busy}
      quick={props.quick}
      disabled={disabled}
      onPress={() => !busy && onPress()}
      style={[flow.row, styles.button, styles[size], colors, style]}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[ink]} />}
      {!busy && glyph && <Icon glyph={glyph} shade={ink} size={18} />}
      <Txt
        type={({ small: 'label', medium: 'action', large: 'amount' } as const)[size]}
        shade={ink}
        align="center"
        style={styles.label}
      >
        {label}
      </Txt>
    </Touch>
  );
}

type IconButtonProps = Pick<Props, 'label' | 'onPress' | 'disabled'> & {
  glyph: Glyph;
  look?: 'well' | 'blue' | 'bare';
  shade?: Shade;
  /** For a button that folds and unfolds something. */
  'aria-expanded'?: boolean;
};

export function IconButton({ glyph, look = 'well', shade, onPress, ...rest }: IconButtonProps) {
  const palette = usePalette();
  const backgroundColor =
    palette[({ well: 'control', blue: 'fill', bare: 'clear' } as const)[look]];
  return (
    <Touch
      {...rest}
      onPress={() => onPress()}
      style={[flow.center, styles.icon, { backgroundColor }]}
    >
      <Icon glyph={glyph} shade={shade ?? (look === 'blue' ? 'onFill' : 'ink')} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', borderRadius: corners.control, borderWidth: sizes.border },
  small: { paddingVertical: space.sm, paddingHorizontal: 14 },
  medium: { paddingVertical: space.md, paddingHorizontal: 20 },
  large: { paddingVertical: 13, paddingHorizontal: space.xl, borderRadius: corners.card },
  label: { flexShrink: 1 },
  icon: { borderRadius: corners.small },
});
