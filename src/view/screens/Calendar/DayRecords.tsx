import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Blank } from '../../../design-system/components/Blank';
import { Choices, type Choice } from '../../../design-system/components/Choices';
import { flow, useLayout } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import { useToday } from '../../../hooks/useLedger';
import { useTrailing } from '../../../hooks/useTrailing';
import { listedLabels, type Listed } from '../../../shared/ledger/reports/dayRecords';
import { ListedRow } from '../../elements/records/ListedRow';
import { LongList, type LongListRef } from '../../elements/shell/LongList';
import { useScrollPadding } from '../../elements/shell/Screen';
import { SideScroll } from '../../elements/shell/SideScroll';
import type { DayStory } from './useDay';
import { useKindFilter, type KindFilter } from './useKindFilter';

/** The width that a kind's name needs in the filter, with its share of the margins. */
const SEGMENT_DP = 75;

/** Rows that a fling skipped have guessed heights. Measuring them must not move those in sight. */
const anchored = { disabled: false };

const renderRecord = ({ item }: { item: Listed }) => (
  <View style={styles.row}>
    <ListedRow record={item} />
  </View>
);

interface Props {
  day: DayStory;
  listRef: Ref<LongListRef<Listed>>;
  /** The button that fills an empty day. */
  add: ReactNode;
  children: ReactNode;
}

/** A day's records in time order, below `children`, with which they scroll. */
export function DayRecords({ day, listRef, add, children }: Props) {
  const { dayKey, known, records } = day;
  const future = dayKey > useToday();
  const { filter, choose, present, shown } = useKindFilter(records);
  const choices: Choice<KindFilter>[] = [
    { value: 'all', label: 'All' },
    ...present.map(kind => ({ value: kind, label: `${listedLabels[kind]}s` })),
  ];
  const picker = { label: 'Kind of record', choices, value: filter, onChange: choose };
  const fits = useLayout().width >= choices.length * SEGMENT_DP;

  // The grid and the totals answer a tap at once, and the rows follow.
  const list = useTrailing(useMemo(() => ({ rows: shown, filter }), [shown, filter]));

  const header = (
    <View style={styles.header}>
      {children}
      {present.length > 1 &&
        (fits ? (
          <Choices look="segments" {...picker} />
        ) : (
          <SideScroll>
            <Choices look="pills" {...picker} />
          </SideScroll>
        ))}
      {known && records.length === 0 && (
        <Blank
          glyph={CalendarDays}
          hint={future ? 'This day is still to come' : 'No sales or deals on this day'}
        >
          {!future && add}
        </Blank>
      )}
    </View>
  );
  return (
    <LongList
      ref={listRef}
      data={list.rows}
      // With the filter in the key, the list does not follow a row from one filter to the next.
      keyExtractor={record => `${list.filter} ${record.id}`}
      renderItem={renderRecord}
      ListHeaderComponent={header}
      contentContainerStyle={useScrollPadding()}
      maintainVisibleContentPosition={anchored}
    />
  );
}

const styles = StyleSheet.create({
  header: { ...flow.tight, paddingBottom: 6 },
  row: { paddingBottom: space.sm },
});
