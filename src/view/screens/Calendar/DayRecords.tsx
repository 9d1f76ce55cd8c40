import { useMemo, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Blank } from '../../../design-system/components/Blank';
import { flow } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import { useToday } from '../../../hooks/useLedger';
import { useTrailing } from '../../../hooks/useTrailing';
import type { StoredRecord } from '../../../shared/ledger/model/records';
import { LongList, type LongListRef } from '../../elements/shell/LongList';
import { useScrollPadding } from '../../elements/shell/Screen';
import { BookRow } from './BookRow';
import { DayActions } from './DayActions';
import type { DayStory } from './useDay';
import { useKindFilter, type KindFilter } from './useKindFilter';

/** Rows that a fling skipped have guessed heights. Measuring them must not move those in sight. */
const anchored = { disabled: false };

const NO_ROWS: { rows: StoredRecord[]; filter: KindFilter } = { rows: [], filter: 'all' };

const renderRecord = ({ item }: { item: StoredRecord }) => (
  <View style={styles.row}>
    <BookRow stored={item} />
  </View>
);

interface Props {
  day: DayStory;
  listRef: Ref<LongListRef<StoredRecord>>;
  /** The button that fills an empty day. */
  add: ReactNode;
  /** For `DayActions`. */
  totals?: ReactNode;
  children: ReactNode;
}

/** A day's records in time order, below `children`, with which they scroll. */
export function DayRecords({ day, listRef, add, totals, children }: Props) {
  const { dayKey, known, records } = day;
  const future = dayKey > useToday();
  const { filter, choose, shown } = useKindFilter(day);

  // The grid and the totals answer a tap at once, and the rows follow.
  const list = useTrailing(
    useMemo(() => ({ rows: shown, filter }), [shown, filter]),
    NO_ROWS,
  );

  const header = (
    <View>
      <View style={flow.tight}>{children}</View>
      {known && records.length === 0 && (
        <Blank hint={future ? 'This day is still to come' : 'No records on this day'}>
          {!future && add}
        </Blank>
      )}
      <DayActions day={day} filter={filter} onFilter={choose} totals={totals} />
    </View>
  );
  return (
    <LongList
      ref={listRef}
      data={list.rows}
      // With the filter in the key, the list does not follow a row from one filter to the next.
      keyExtractor={([, record]) => `${list.filter} ${record.id}`}
      renderItem={renderRecord}
      ListHeaderComponent={header}
      contentContainerStyle={useScrollPadding()}
      maintainVisibleContentPosition={anchored}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.sm },
});
