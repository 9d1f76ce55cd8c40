import { useContext, useState, type ReactNode, type Ref } from 'react';
import { Keyboard, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { inBrowser } from '../inBrowser';
import { flow } from '../layout';
import { usePalette } from '../palette';
import { corners } from '../tokens/corners';
import { sizes, space } from '../tokens/space';
import type { TypeName } from '../tokens/type';
import { ErrorSpot, useKeptInSight } from './FormScroll';
import { LayerContext } from '../touch/Layer';
import { mayAct } from '../touch/layers';
import { useControl } from '../touch/useControl';
import { KeyboardReady } from './Overlay';
import { fontOf, Txt, useMaxScale } from './Txt';

interface LabelledProps {
  label: string;
  error?: string;
  /** Shown below while there is no error. */
  warning?: string;
  hint?: string;
  children: ReactNode;
}

/** A control with its label above and its message below. */
export function Labelled({ label, error, warning, hint, children }: LabelledProps) {
  return (
    <View style={flow.tight}>
      <Txt type="label" shade="inkSoft">
        {label}
      </Txt>
      {children}
      <FieldMessage error={error} warning={warning} hint={hint} />
    </View>
  );
}

export function FieldMessage({ error, warning, hint }: Omit<LabelledProps, 'label' | 'children'>) {
  const message = error ?? warning ?? hint;
  if (!message) return null;
  const text = (
    <Txt
      type="small"
      role={error || warning ? 'alert' : undefined}
      shade={error ? 'dangerInk' : warning ? 'warningInk' : 'inkSoft'}
    >
      {message}
    </Txt>
  );
  return error ? <ErrorSpot>{text}</ErrorSpot> : text;
}

export interface InputProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name. */
  label: string;
  invalid?: boolean;
  /** Looks focused, as when the app's own keypad is typing into it. */
  active?: boolean;
  type?: TypeName;
  align?: 'center';
  pill?: boolean;
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A text box in its well. */
export function Input(props: InputProps) {
  const { label, invalid, active, type = 'input', align, pill, before, after, ...input } = props;
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  // A search box is known by its magnifier, and needs no strong edge.
  const idle = pill ? palette.controlLine : palette.outline;
  const rim = invalid ? palette.dangerInk : focused || active ? palette.link : idle;
  const maxScale = useMaxScale(type === 'input' ? undefined : 1.3);
  const control = useControl(label);
  const sight = useKeptInSight(control.ref);
  const layer = useContext(LayerContext);
  // It is made anew once its keyboard can come, and takes the focus then.
  const early = !useContext(KeyboardReady) && input.autoFocus;

  /** Out of sight it takes nothing, and gives up the focus. */
  function refuses() {
    if (mayAct(layer)) return false;
    Keyboard.dismiss();
    return true;
  }

  return (
    <View
      {...control}
      onLayout={input.multiline ? sight.resized : undefined}
      style={[
        styles.well,
        pill && styles.pill,
        { backgroundColor: pill ? palette.card : palette.well, borderColor: rim },
        (focused || active) && { boxShadow: `0 0 0 1px ${rim}` },
      ]}
    >
      {before && <View style={!align && styles.before}>{before}</View>}
      <TextInput
        key={early ? 'early' : 'ready'}
        aria-label={label}
        {...inBrowser({ 'aria-invalid': invalid })}
        placeholderTextColor={palette.placeholder}
        autoComplete="off"
        maxFontSizeMultiplier={maxScale}
        {...input}
        autoFocus={input.autoFocus && !early}
        onChangeText={text => refuses() || input.onChangeText?.(text)}
        onSubmitEditing={event => refuses() || input.onSubmitEditing?.(event)}
        onFocus={event => {
          if (refuses()) return;
          setFocused(true);
          sight.focused();
          input.onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          sight.blurred();
          input.onBlur?.(event);
        }}
        style={[
          styles.input,
          // A line height pushes one-line text off centre on iOS.
          { ...fontOf(type, maxScale), lineHeight: undefined },
          { color: palette.ink, textAlign: align },
          !!before && styles.afterPrefix,
          align && styles.centered,
          input.multiline && styles.tall,
        ]}
      />
      {after}
    </View>
  );
}

export type FieldProps = InputProps & Pick<LabelledProps, 'error' | 'warning' | 'hint'>;

export function Field({ error, warning, hint, ...input }: FieldProps) {
  return (
    <Labelled label={input.label} error={error} warning={warning} hint={hint}>
      <Input invalid={error !== undefined} {...input} />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  well: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corners.control,
    borderWidth: sizes.border,
  },
  pill: { borderRadius: corners.pill },
  before: { paddingLeft: space.md },
  input: {
    ...flow.fill,
    minHeight: sizes.field - 2 * sizes.border,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
  },
  centered: { paddingLeft: 0, paddingRight: 0 },
  afterPrefix: { paddingLeft: 6 },
  tall: { minHeight: 68, paddingVertical: space.md, textAlignVertical: 'top' },
});
