import type { FlashListRef } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { flow, useLayout } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import { useHistoryReady, useDates, useLedger, useMoney, useToday } from '../../../hooks/useLedger';
import type { Transaction } from '../../../shared/ledger/model/records';
import { countedKinds } from '../../../shared/ledger/reports/calendarDays';
import { unknownCostNote, type Totals } from '../../../shared/ledger/reports/totals';
import type { DayKey } from '../../../shared/utils/days';
import { allDays } from '../../../shared/utils/monthGrid';
import { useMonthCursor } from '../../elements/calendar/useMonthCursor';
import { Screen, ScreenScroll } from '../../elements/shell/Screen';
import { WaitingNotice } from '../../elements/shell/StorageNotice';
import { TotalsHero } from '../../elements/totals/TotalsHero';
import { DayBar } from './DayBar';
import { DayRecords } from './DayRecords';
import { DayTotals } from './DayTotals';
import { MonthCard } from './MonthCard';
import { useDay } from './useDay';

function DayHero({ totals }: { totals: Totals }) {
  const { show } = useMoney();
  const figures = [
    { label: 'Gross profit', value: show(totals.grossCents) },
    { label: 'Net cash', value: show(totals.netCashCents) },
  ];
  return <TotalsHero totals={totals} figures={figures} note={unknownCostNote(totals, show)} />;
}

export function CalendarScreen() {
  const ledger = useLedger();
  const today = useToday();
  const dates = useDates();
  const complete = useHistoryReady();
  const { tablet } = useLayout();
  const [selected, setSelected] = useState(today);
  const [unfolded, setUnfolded] = useState(false);
  const cursor = useMonthCursor(today, allDays);
  const day = useDay(ledger, selected);
  const { totals } = day;

  const list = useRef<FlashListRef<Transaction>>(null);

  // On a phone the grid is in the list, and must stay under the thumb that chose the day.
  function select(dayKey: DayKey, toTop = tablet) {
    setSelected(dayKey);
    cursor.moveTo(dayKey);
    if (toTop) list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const month = (
    <>
      <MonthCard ledger={ledger} cursor={cursor} selected={selected} onSelect={select} />
      {!complete && <WaitingNotice />}
    </>
  );
  const lines = totals && <DayTotals dayKey={selected} totals={totals} />;
  const caption = [
    ...(selected === today ? ['Today'] : []),
    ...(totals ? countedKinds(totals) : []),
  ];
  const story = (
    <DayRecords day={day} listRef={list}>
      {!tablet && month}
      <DayBar ledger={ledger} dayKey={selected} caption={caption.join(' · ')} onSelect={select} />
      {totals && <DayHero totals={totals} />}
      {!tablet && lines && (
        <Button
          label={unfolded ? 'Hide cash and profit' : 'Show cash and profit'}
          variant="outline"
          size="small"
          glyph={unfolded ? ChevronUp : ChevronDown}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
      {!tablet && unfolded && lines}
    </DayRecords>
  );
  return (
    <Screen
      title="Calendar"
      subtitle={dates.short(selected)}
      wide={tablet}
      actions={
        <Button label="Today" variant="text" size="small" onPress={() => select(today, true)} />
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
  panes: { flex: 1, flexDirection: 'row' },
  month: { ...flow.fill, marginRight: -space.xl },
});
