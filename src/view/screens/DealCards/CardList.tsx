import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FieldMessage } from '../../../design-system/components/Field';
import { flow } from '../../../design-system/layout';
import { sizes, space } from '../../../design-system/tokens/space';
import { useCatalogNames } from '../../../hooks/useCatalog';
import { useMoney } from '../../../hooks/useLedger';
import { CardLine, ColumnHeads, useLineShape } from './CardLine';
import { blankRow, isPriced, problemOf, type CardRow, type Needs } from './cardRows';
import { NameStrip } from './NameStrip';
import { RowDetails } from './RowDetails';
import { useCursor } from './useCursor';
import { useLineWindow } from './useLineWindow';
import { useRowCosts, type CostsOf } from './useRowCosts';

export interface CardListHandle {
  /** Scrolls to what comes after the last row. */
  showEnd(): void;
}

interface Props {
  rows: readonly CardRow[];
  onChange: (rows: CardRow[]) => void;
  /** Keep it the same function while its answer stays the same. */
  costsOf: CostsOf;
  needs: Needs;
  /** How often Done has found a row wrong. Each time, the list goes to the first such row. */
  refusals: number;
  /** Stays below the list, but for while card names are suggested in its place. */
  tools: ReactNode;
  /** Scrolls, after the last row. */
  children?: ReactNode;
  ref?: Ref<CardListHandle>;
}

/** One line a card, with a blank line to go on in. It costs the same however long it is. */
export function CardList(props: Props) {
  const { rows, onChange, costsOf, needs, refusals, tools, children, ref } = props;
  const money = useMoney();
  const shape = useLineShape();
  const costs = useRowCosts(rows, costsOf);
  const { cursor, stage, opened, events, edit, jumpTo, closeDetails } = useCursor(rows, onChange);
  // A line that is emptied stays for as long as the cursor is in it.
  const count = Math.max(rows.length, stage === 'away' ? 0 : cursor.index) + 1;
  const { scroll, scrollProps, lines } = useLineWindow(
    count,
    shape.height,
    cursor.index,
    stage !== 'away',
  );
  const rowAt = (index: number) => rows[index] ?? blankRow;
  const naming = stage === 'typing' && cursor.field === 'name';
  const names = useCatalogNames(naming ? rowAt(cursor.index).name : '');

  const [flagged, setFlagged] = useState(-1);
  const [messageHeight, setMessageHeight] = useState<number>(space.xl);
  const problem = problemOf(rowAt(flagged), needs, money);
  if (flagged >= 0 && !problem) setFlagged(-1);
  const showFirstProblem = useEffectEvent(() => {
    const index = rows.findIndex(row => problemOf(row, needs, money));
    const part = problemOf(rowAt(index), needs, money)?.part;
    setFlagged(index);
    if (part) jumpTo({ index, field: part === 'name' ? 'name' : 'value' });
  });
  useEffect(() => {
    if (refusals > 0) showFirstProblem();
  }, [refusals]);

  const topOf = (index: number) =>
    index * shape.height + (problem && index > flagged ? messageHeight : 0);

  useImperativeHandle(ref, () => ({
    showEnd: () => scroll.current?.scrollTo({ y: topOf(count), animated: false }),
  }));

  function pickName(name: string) {
    edit(cursor.index, { name });
    events.submitted(cursor);
  }

  return (
    <View style={styles.list}>
      <ColumnHeads shape={shape} />
      <ScrollView ref={scroll} keyboardShouldPersistTaps="handled" {...scrollProps}>
        <View style={{ height: topOf(count) }}>
          {lines.map(index => {
            const cents = needs.value && !isPriced(rowAt(index)) ? undefined : costs[index];
            return (
              <CardLine
                key={index}
                {...{ index, shape, events }}
                row={rowAt(index)}
                cost={cents === undefined ? undefined : money.show(cents)}
                wrong={index === flagged ? problem?.part : undefined}
                top={topOf(index)}
                symbol={money.symbol}
              />
            );
          })}
          {problem && (
            <View
              style={[styles.message, { top: (flagged + 1) * shape.height }]}
              onLayout={event => setMessageHeight(event.nativeEvent.layout.height)}
            >
              <FieldMessage error={problem.message} />
            </View>
          )}
        </View>
        {!!children && <View style={styles.after}>{children}</View>}
      </ScrollView>
      <View style={styles.tools}>
        {names.length > 0 ? <NameStrip names={names} onPick={pickName} /> : tools}
      </View>
      {opened !== undefined && (
        <RowDetails
          row={rowAt(opened)}
          onChange={patch => edit(opened, patch)}
          onRemove={() => onChange(rows.filter((_, index) => index !== opened))}
          onClose={closeDetails}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { ...flow.fill, gap: space.xs, paddingBottom: space.xs },
  message: { position: 'absolute', left: 0, right: 0, paddingBottom: space.sm },
  after: { ...flow.stack, paddingVertical: space.sm, paddingHorizontal: 1 },
  tools: { minHeight: sizes.field, justifyContent: 'center' },
});
