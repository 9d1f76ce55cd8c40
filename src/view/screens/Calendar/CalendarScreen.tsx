import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../design-system/components/Button';
import { flow, useLayout } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import { useDates, useHistoryReady, useLedger, useToday } from '../../../hooks/useLedger';
import type { ScreenProps } from '../../../navigation/routes';
import type { StoredRecord } from '../../../shared/ledger/model/records';
import type { DayKey } from '../../../shared/utils/dates/days';
import { allDays } from '../../../shared/utils/dates/monthGrid';
import { useMonthCursor } from '../../elements/calendar/useMonthCursor';
import type { LongListRef } from '../../elements/shell/LongList';
import { Screen, ScreenScroll } from '../../elements/shell/Screen';
import { WaitingNotice } from '../../elements/shell/StorageNotice';
import { AddToDay } from './AddToDay';
import { DayHero } from './DayHero';
import { DayRecords } from './DayRecords';
import { DayTotals } from './DayTotals';
import { MonthCard } from './MonthCard';
import { useDay } from './useDay';

export function CalendarScreen({ route }: ScreenProps<'Calendar'>) {
  const ledger = useLedger();
  const today = useToday();
  const dates = useDates();
  const complete = useHistoryReady();
  const { tablet, cramped } = useLayout();
  const [selected, setSelected] = useState(route.params?.dayKey ?? today);

  const day = useDay(ledger, selected);
  const { totals, records } = day;
  const cursor = useMonthCursor(selected, allDays, totals ? 'week' : 'month');
  // A tablet has room for the month beside the day.
  const view = tablet && cursor.view === 'week' ? 'month' : cursor.view;
  const list = useRef<LongListRef<StoredRecord>>(null);

  function select(dayKey: DayKey) {
    setSelected(dayKey);
    cursor.moveTo(dayKey, 'week');
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const month = (
    <>
      <MonthCard
        ledger={ledger}
        cursor={{ ...cursor, view }}
        selected={selected}
        onSelect={select}
      />
      {!complete && <WaitingNotice />}
    </>
  );
  const lines = totals && <DayTotals dayKey={selected} totals={totals} />;
  const toToday = { label: 'Today', onPress: () => select(today) };
  const empty = records.length === 0;
  const add = <AddToDay main={empty} dayKey={selected} onAdding={() => select(selected)} />;
  const story = (
    <DayRecords day={day} listRef={list} add={add} totals={!tablet && lines}>
      {!tablet && month}
      <DayHero ledger={ledger} day={day} onSelect={select} />
    </DayRecords>
  );
  return (
    <Screen
      title="Calendar"
      subtitle={dates.short(selected)}
      wide={tablet}
      actions={
        <View style={styles.actions}>
          {cramped ? (
            <IconButton {...toToday} glyph={CalendarCheck} look="bare" shade="link" />
          ) : (
            <Button {...toToday} variant="text" size="small" />
          )}
          {!empty && add}
        </View>
      }
    >
      <View style={styles.panes}>
        {tablet && (
          <View style={styles.month}>
            <ScreenScroll>
              {month}
              {lines}
            </ScreenScroll>
          </View>
        )}
        <View style={flow.fill}>{story}</View>
      </View>
    </Screen>
  );
}

// Not `Panes`: here it is the right side that a phone keeps, and that must outlast a rotation.
const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  panes: { flex: 1, flexDirection: 'row' },
  month: { ...flow.fill, marginRight: -space.xl },
});
