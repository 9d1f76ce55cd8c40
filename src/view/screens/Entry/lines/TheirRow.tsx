import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { FieldMessage, Input } from '../../../../design-system/components/Field';
import { KeptInSight } from '../../../../design-system/components/FormScroll';
import { Touch } from '../../../../design-system/components/Touch';
import { Txt } from '../../../../design-system/components/Txt';
import { flow, useLayout } from '../../../../design-system/layout';
import { sizes } from '../../../../design-system/tokens/space';
import { useFocusWithin } from '../../../../design-system/touch/useFocusWithin';
import { useCatalogNames } from '../../../../hooks/useCatalog';
import { useMoney } from '../../../../hooks/useLedger';
import { litSide } from '../../../../shared/ledger/entry/amounts';
import type { FormLine } from '../../../../shared/ledger/entry/state';
import { maxLengths } from '../../../elements/forms/formRules';
import { useEntry, useProblem, useSteps } from '../sheetStore';
import { NameStrip } from './NameStrip';
import { RowDetails } from './RowDetails';

interface Props {
  /** Absent for the empty row, which becomes a line as it is typed in. */
  line: FormLine | undefined;
  /** From 1. The rest of the cards have labels in its place. */
  place?: number;
  labels?: { name: string; value: string };
  /** The keypad's next value is this row's. */
  isNext?: boolean;
  /** The next row has its name, so Enter goes on to its value. */
  namedBelow?: boolean;
  /** The rest of the cards follow it, and stay in sight with it. */
  aboveRest?: boolean;
  /** Takes the place of its value and its details. */
  instead?: ReactNode;
  costCents: number | undefined;
  /** The rows' fields by label, for Enter to go on to the next. */
  inputs?: Map<string, TextInput | null>;
}

const labelsAt = (place: number) => ({ name: `Card name ${place}`, value: `Value ${place}` });

/** An error names its field, where that is behind the row's details. */
const partNames = { value: '', cost: 'Fixed cost: ', units: 'Quantity: ' };

function DetailsButton({
  line,
  place,
  costCents,
}: Pick<Props, 'place' | 'costCents'> & { line: FormLine }) {
  const money = useMoney();
  const [open, setOpen] = useState(false);
  const summary = `${line.condition ?? 'NM'} ×${line.units}`;
  const cost = costCents !== undefined && `cost ${money.show(costCents)}`;
  const name = `Details of ${line.rest ? 'the rest' : `card ${place}`}`;
  return (
    <>
      <Touch
        label={[name, summary, cost].filter(Boolean).join(', ')}
        identity={name}
        onPress={() => setOpen(true)}
        style={styles.details}
      >
        <Txt type="label" shade="link" align="right" maxScale={1.2} numberOfLines={1}>
          {`${summary} ›`}
        </Txt>
        {cost && (
          <Txt type="small" shade="inkSoft" align="right" maxScale={1.2} numberOfLines={1}>
            {cost}
          </Txt>
        )}
      </Touch>
      {open && <RowDetails line={line} onClose={() => setOpen(false)} />}
    </>
  );
}

/** One of the cards that come in: its name, its value, and a way to the rest. */
export const TheirRow = memo(function Row({
  line,
  place = 0,
  labels = labelsAt(place),
  isNext = false,
  namedBelow,
  aboveRest,
  instead,
  costCents,
  inputs,
}: Props) {
  const steps = useSteps();
  const { cramped } = useLayout();
  const [naming, setNaming] = useState(false);
  const [focused, watchFocus] = useFocusWithin();
  const lit = useEntry(entry => isNext && litSide(entry) === 'theirs' && entry.keysTo === 'amount');
  const keyed = useEntry(entry => (lit ? entry.keyed : null));
  const problem = useProblem(({ theirs }) => (line && theirs?.id === line.id ? theirs : undefined));
  const names = useCatalogNames(naming && focused ? (line?.name ?? '') : '');
  const edit = (changes: Partial<FormLine>) =>
    line ? steps.editLine('theirs', line.id, changes) : steps.addLine(changes);
  const goTo = (label: string) => inputs?.get(label)?.focus();
  const typable = (label: string, next: string) => ({
    label,
    ref: (input: TextInput | null) => {
      inputs?.set(label, input);
    },
    onSubmitEditing: () => goTo(next),
    submitBehavior: 'submit' as const,
    enterKeyHint: 'next' as const,
  });

  return (
    <KeptInSight
      place={lit ? place : undefined}
      below={aboveRest ? sizes.field : 0}
      whenGrowing={names.length > 0}
    >
      <View {...watchFocus} style={flow.tight}>
        <View style={[styles.row, cramped && styles.wrapped]}>
          <View style={cramped ? styles.wholeLine : flow.fill}>
            <Input
              {...typable(labels.name, labels.value)}
              placeholder={line?.rest ? 'The rest, together' : `Card ${place}`}
              autoCapitalize="words"
              autoCorrect={false}
              maxLength={maxLengths.name}
              value={line?.name ?? ''}
              onChangeText={name => {
                setNaming(true);
                edit({ name });
              }}
            />
          </View>
          {instead || (
            <>
              <View style={cramped ? flow.fill : styles.value}>
                <Input
                  {...typable(labels.value, labelsAt(place + 1)[namedBelow ? 'value' : 'name'])}
                  inputMode={line ? 'decimal' : 'none'}
                  placeholder="Value"
                  selectTextOnFocus={!!line?.value}
                  maxLength={maxLengths.amount}
                  value={keyed ?? line?.value ?? ''}
                  active={lit}
                  invalid={problem?.part === 'value'}
                  onFocus={() => {
                    setNaming(false);
                    if (isNext && !lit) steps.light('theirs');
                  }}
                  onChangeText={value => edit({ value })}
                />
              </View>
              {line ? (
                <DetailsButton line={line} place={place} costCents={costCents} />
              ) : (
                <View style={styles.details} />
              )}
            </>
          )}
        </View>
        {names.length > 0 && (
          <NameStrip
            names={names}
            onPick={name => {
              edit({ name });
              goTo(labels.value);
            }}
          />
        )}
        <FieldMessage error={problem && partNames[problem.part] + problem.message} />
      </View>
    </KeptInSight>
  );
});

const styles = StyleSheet.create({
  row: { ...flow.row, gap: 6 },
  wrapped: { flexWrap: 'wrap' },
  wholeLine: { width: '100%' },
  value: { width: 88 },
  details: { minWidth: 78, justifyContent: 'center' },
});
