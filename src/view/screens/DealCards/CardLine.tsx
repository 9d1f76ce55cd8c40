import { memo, useMemo } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Input } from '../../../design-system/components/Field';
import { Touch } from '../../../design-system/components/Touch';
import { Txt } from '../../../design-system/components/Txt';
import { flow, useLayout } from '../../../design-system/layout';
import { sizes, space } from '../../../design-system/tokens/space';
import { typeScale } from '../../../design-system/tokens/type';
import { maxLengths } from '../../elements/forms/formRules';
import type { CardRow, RowPart } from './cardRows';

export interface Cell {
  index: number;
  field: 'name' | 'value';
}

/** What a line reports to its list. The object must stay the same, or every line is redrawn. */
export interface LineEvents {
  mounted(cell: Cell, input: TextInput | null): void;
  typed(cell: Cell, text: string): void;
  focused(cell: Cell): void;
  left(): void;
  submitted(cell: Cell): void;
  opened(index: number): void;
}

const VALUE_WIDTH = 84;
const COST_WIDTH = 74;
const LARGEST_CAPTION = 1.3;

/** Every line is as high as the next, so the list can tell where any of them is. */
export function useLineShape() {
  const { textScale, cramped } = useLayout();
  return useMemo(() => {
    const text = typeScale.input.line * textScale + 2 * (space.xs + sizes.border);
    const field = Math.max(sizes.field, Math.ceil(text)) + space.xs;
    return {
      height: cramped ? 2 * field + space.sm : field,
      name: cramped ? styles.whole : flow.fill,
      value: cramped ? flow.fill : { width: VALUE_WIDTH * textScale },
      cost: { width: COST_WIDTH * Math.min(textScale, LARGEST_CAPTION) },
      stacked: cramped,
    };
  }, [cramped, textScale]);
}

type Shape = ReturnType<typeof useLineShape>;

/** Says that a value is for one copy and a cost for all of them, however far the list scrolls. */
export function ColumnHeads({ shape }: { shape: Shape }) {
  const head = { type: 'caption', shade: 'inkSoft', maxScale: LARGEST_CAPTION } as const;
  return (
    <View style={styles.line}>
      {!shape.stacked && (
        <Txt {...head} style={shape.name}>
          Card
        </Txt>
      )}
      <Txt {...head} style={shape.value}>
        Value each
      </Txt>
      <Txt {...head} align="right" style={shape.cost}>
        Cost for all
      </Txt>
    </View>
  );
}

interface Props {
  index: number;
  row: CardRow;
  /** What all its copies cost, once that is known. */
  cost: string | undefined;
  wrong: RowPart | undefined;
  top: number;
  symbol: string;
  shape: Shape;
  events: LineEvents;
}

const Entry = memo(function LineEntry(
  props: Cell & { text: string; invalid: boolean; placeholder: string; events: LineEvents },
) {
  const { index, field, text, invalid, placeholder, events } = props;
  const cell = { index, field };
  const kind =
    field === 'name'
      ? ({ label: `Card name ${index + 1}`, ...nameEntry } as const)
      : ({ label: `Value ${index + 1}`, ...valueEntry } as const);
  return (
    <Input
      {...kind}
      ref={input => events.mounted(cell, input)}
      value={text}
      invalid={invalid}
      placeholder={placeholder}
      // On iOS this also gives the number pad, which has no Enter, a Next button.
      enterKeyHint="next"
      submitBehavior="submit"
      onChangeText={typed => events.typed(cell, typed)}
      onFocus={() => events.focused(cell)}
      onBlur={events.left}
      onSubmitEditing={() => events.submitted(cell)}
    />
  );
});

const nameEntry = {
  autoCapitalize: 'words',
  autoCorrect: false,
  maxLength: maxLengths.name,
} as const;

// No `selectTextOnFocus`: a browser selects a moment late, and takes the first keys with it.
const valueEntry = {
  inputMode: 'decimal',
  maxLength: maxLengths.amount,
} as const;

/** One card: its name, its value, and its cost on the button that opens the rest. */
export const CardLine = memo(function Line(props: Props) {
  const { index, row, cost, wrong, top, symbol, shape, events } = props;
  const fixed = row.cost.trim() !== '';
  const copies = `${fixed ? 'Fixed,' : row.condition} ×${row.quantity}`;
  const spoken = [
    `Details of row ${index + 1}`,
    cost && `cost ${cost}`,
    copies,
    fixed && row.condition,
  ];
  const entry = (field: Cell['field'], placeholder: string) => (
    <View style={shape[field]}>
      <Entry
        {...{ index, field, placeholder, events }}
        text={row[field]}
        invalid={wrong === field}
      />
    </View>
  );
  return (
    <View style={[styles.line, styles.placed, { top }]}>
      {entry('name', 'Card name')}
      {entry('value', symbol)}
      <Touch
        label={spoken.filter(Boolean).join(', ')}
        identity="details"
        onPress={() => events.opened(index)}
        style={[styles.details, shape.cost]}
      >
        {!!cost && (
          <Txt type="label" numberOfLines={1} maxScale={LARGEST_CAPTION}>
            {cost}
          </Txt>
        )}
        <Txt
          type="caption"
          shade={wrong === 'details' ? 'dangerInk' : 'link'}
          numberOfLines={1}
          maxScale={LARGEST_CAPTION}
        >
          {`${copies} ›`}
        </Txt>
      </Touch>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { ...flow.wrap, gap: space.xs },
  // A field's focus ring lies just outside it.
  placed: { position: 'absolute', left: 1, right: 1, marginTop: 1 },
  whole: { width: '100%' },
  details: { alignItems: 'flex-end', justifyContent: 'center' },
});
