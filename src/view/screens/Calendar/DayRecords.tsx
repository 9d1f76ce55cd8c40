import { FlashList, type FlashListRef } from '@shopify/flash-list';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useDeferredValue, useMemo, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Blank } from '../../../design-system/components/Blank';
import { Choices, type Choice } from '../../../design-system/components/Choices';
import { Heading, Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import { useToday } from '../../../hooks/useLedger';
import {
  kindLabels,
  kinds,
  type Kind,
  type Transaction,
} from '../../../shared/ledger/model/records';
import { TransactionRow } from '../../elements/records/TransactionRow';
import { useScrollPadding } from '../../elements/shell/Screen';
import { AddToDay } from './AddToDay';
import type { DayStory } from './useDay';

/** The first rows lie below the grid and the totals, and should be there before a scroll. */
const DRAW_AHEAD_DP = 600;

type Filter = Kind | 'all';

const filters: Choice<Filter>[] = [
  { value: 'all', label: 'All' },
  ...kinds.map(kind => ({ value: kind, label: `${kindLabels[kind]}s` })),
];

const keyOf = (record: Transaction) => record.id;

const renderRecord = ({ item }: { item: Transaction }) => (
  <View style={styles.row}>
    <TransactionRow record={item} />
  </View>
);

interface Props {
  day: DayStory;
  listRef: Ref<FlashListRef<Transaction>>;
  children: ReactNode;
}

/** A day's records in time order, below `children`, with which they scroll. */
export function DayRecords({ day, listRef, children }: Props) {
  const { dayKey, known, records } = day;
  const future = dayKey > useToday();
  const [filter, setFilter] = useState<Filter>('all');
  const shown = useMemo(
    () => (filter === 'all' ? records : records.filter(record => record.kind === filter)),
    [records, filter],
  );

  // The grid and the totals answer a tap at once, and the rows follow.
  const rows = useDeferredValue(shown);

  const header = (
    <View style={styles.header}>
      {children}
      {records.length > 0 && (
        <View style={flow.tight}>
          <View style={styles.title}>
            <Heading type="action">Records</Heading>
            <AddToDay dayKey={dayKey} />
          </View>
          <Choices
            label="Kind of record"
            look="segments"
            choices={filters}
            value={filter}
            onChange={setFilter}
          />
        </View>
      )}
      {filter !== 'all' && records.length > 0 && shown.length === 0 && (
        <Txt shade="inkSoft" align="center">
          No {kindLabels[filter].toLowerCase()}s on this day
        </Txt>
      )}
      {known && records.length === 0 && (
        <Blank
          glyph={CalendarDays}
          hint={future ? 'This day is still to come' : 'No sales or deals on this day'}
        >
          {!future && <AddToDay main dayKey={dayKey} />}
        </Blank>
      )}
    </View>
  );
  return (
    <FlashList
      ref={listRef}
      drawDistance={DRAW_AHEAD_DP}
      data={rows}
      keyExtractor={keyOf}
      renderItem={renderRecord}
      ListHeaderComponent={header}
      contentContainerStyle={useScrollPadding()}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  header: { ...flow.stack, paddingBottom: space.sm },
  title: { ...flow.wrap, justifyContent: 'space-between', rowGap: 0 },
  row: { paddingBottom: space.sm },
});
