import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../design-system/components/Card';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { usePalette } from '../../../design-system/palette';
import { corners } from '../../../design-system/tokens/corners';
import { space } from '../../../design-system/tokens/space';
import { useHistoryReady, useMoney } from '../../../hooks/useLedger';
import type { Ledger } from '../../../shared/ledger/model/ledger';
import { marksIn, prepareMarks, type DayMark } from '../../../shared/ledger/reports/calendarDays';
import { dayKindLabels, dayKinds } from '../../../shared/ledger/reports/dayBook';
import { showsIn } from '../../../shared/ledger/reports/shows';
import { paced } from '../../../shared/services/pace';
import type { DayKey } from '../../../shared/utils/dates/days';
import { clampDay, monthOf } from '../../../shared/utils/dates/monthGrid';
import { heats, type DayNote } from '../../elements/calendar/DayCell';
import { KindMark } from '../../elements/calendar/KindMark';
import { MonthGrid, useGridBleed } from '../../elements/calendar/MonthGrid';
import { spanShown, type MonthCursor } from '../../elements/calendar/useMonthCursor';

/** The day's rows are drawn before the previous month is readied. */
const READY_AFTER_MS = 300;

/** It explains only the marks that the month has. */
function Legend({ marks }: { marks: DayMark[] }) {
  const palette = usePalette();
  const present = dayKinds.filter(kind => marks.some(mark => mark.kinds.includes(kind)));
  if (present.length === 0) return null;
  return (
    <View style={styles.legend}>
      {present.map(kind => (
        <View key={kind} style={styles.key}>
          <KindMark kind={kind} />
          <Txt type="small" shade="inkSoft">
            {dayKindLabels[kind].one}
          </Txt>
        </View>
      ))}
      <View style={styles.key}>
        <View style={styles.shades}>
          {heats.map(heat => (
            <View key={heat} style={[styles.shade, { backgroundColor: palette[heat] }]} />
          ))}
        </View>
        <Txt type="small" shade="inkSoft">
          Revenue
        </Txt>
      </View>
    </View>
  );
}

interface Props {
  ledger: Ledger;
  cursor: MonthCursor;
  selected: DayKey;
  onSelect: (dayKey: DayKey) => void;
}

/** The month grid with each day's dots, shade and band, over its legend. */
export function MonthCard({ ledger, ...grid }: Props) {
  const money = useMoney();
  const complete = useHistoryReady();
  const folded = grid.cursor.view === 'week';
  const shown = spanShown(grid.cursor);
  const marks = marksIn(ledger, shown);
  const shows = showsIn(ledger, shown);

  const { from: previous } = monthOf(grid.cursor.day, -1);
  useEffect(() => {
    const timer = setTimeout(() => paced(prepareMarks(ledger, monthOf(previous))), READY_AFTER_MS);
    return () => clearTimeout(timer);
  }, [ledger, previous]);

  function heldBy(mark: DayMark | undefined): string[] {
    if (!mark) return complete ? ['no records'] : [];
    const { tally } = mark;
    const sold = tally.counts.sale + tally.refunds > 0;
    return [...mark.counts, ...(sold ? [`revenue ${money.show(tally.revenueCents)}`] : [])];
  }

  function noteOf(dayKey: DayKey): DayNote {
    const mark = marks.get(dayKey);
    const its = shows.filter(show => clampDay(dayKey, show) === dayKey);
    const spoken = [...its.map(show => show.name), ...heldBy(mark)].join(', ');
    return { mark, spoken };
  }

  return (
    <Card style={[styles.card, folded && styles.folded, useGridBleed()]}>
      <MonthGrid {...grid} noteOf={noteOf} spans={shows} />
      {!folded && <Legend marks={[...marks.values()]} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: 0,
    paddingTop: space.xs,
    paddingBottom: space.md,
    paddingHorizontal: space.sm,
    gap: space.sm,
  },
  folded: { paddingTop: 0, paddingBottom: 6 },
  legend: { ...flow.wrap, justifyContent: 'center', columnGap: space.md, rowGap: space.xs },
  key: { ...flow.row, gap: 6 },
  shades: { flexDirection: 'row', borderRadius: corners.badge, overflow: 'hidden' },
  shade: { width: 10, height: 12 },
});
