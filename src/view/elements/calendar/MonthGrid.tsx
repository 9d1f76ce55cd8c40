import sumBy from 'lodash-es/sumBy';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Txt } from '../../../design-system/components/Txt';
import { onKeys } from '../../../design-system/keys';
import { flow, useLayout } from '../../../design-system/layout';
import { sizes, space } from '../../../design-system/tokens/space';
import { typeScale } from '../../../design-system/tokens/type';
import { useDates, useToday } from '../../../hooks/useLedger';
import { addDays, type DayKey } from '../../../shared/utils/dates/days';
import {
  addMonths,
  clampDay,
  monthOf,
  overlaps,
  weekOf,
  weeksOf,
} from '../../../shared/utils/dates/monthGrid';
import { DayCell, MAX_GRID_SCALE, type DayNote } from './DayCell';
import { MonthBar } from './MonthBar';
import { MonthJump } from './MonthJump';
import { MonthSwipe } from './MonthSwipe';
import type { MonthCursor } from './useMonthCursor';
import { bandsOf, namesHeight, WeekRow, type NamedSpan } from './WeekRow';

/** On the narrowest phones, seven thumb-sized days need most of the page's margin too. */
export function useGridBleed() {
  return useLayout().width < 360 && styles.bleed;
}

interface Props {
  cursor: MonthCursor;
  selected: DayKey;
  onSelect: (dayKey: DayKey) => void;
  noteOf?: (dayKey: DayKey) => DayNote;
  /** Each is drawn as a band, earliest first. */
  spans?: readonly NamedSpan[];
  /** Takes the keyboard's focus when it appears. */
  autoFocus?: boolean;
}

/** A month or a week of days to choose from: the calendar's, and the date picker's. */
export function MonthGrid(props: Props) {
  const { cursor, selected, onSelect, noteOf, spans = [], autoFocus = false } = props;
  const { day, view, within, weekStart, moveTo } = cursor;
  const dates = useDates();
  const today = useToday();
  const { textScale } = useLayout();
  const folded = view === 'week';
  const jumping = view === 'year';
  const cursorCell = useRef<View>(null);
  const wantsFocus = useRef(autoFocus);
  useEffect(() => {
    if (wantsFocus.current) cursorCell.current?.focus();
    wantsFocus.current = false;
  });

  const week = weekOf(day, weekStart);
  const canTurn = (step: number) => overlaps(monthOf(day, step), within);

  function turn(step: number) {
    if (canTurn(step)) moveTo(addMonths(day, step), 'month');
    return canTurn(step);
  }

  function turnWeek(step: number) {
    const next = clampDay(addDays(day, 7 * step), within);
    moveTo(next, 'week');
    return next !== day;
  }

  function focus(dayKey: DayKey = day) {
    wantsFocus.current = jumping || clampDay(dayKey, within) !== day;
    moveTo(dayKey, folded ? 'week' : 'month');
  }

  const keys = onKeys({
    ArrowLeft: () => focus(addDays(day, -1)),
    ArrowRight: () => focus(addDays(day, 1)),
    ArrowUp: () => focus(addDays(day, -7)),
    ArrowDown: () => focus(addDays(day, 7)),
    Home: () => focus(week[0]),
    End: () => focus(week[6]),
    PageUp: () => focus(addMonths(day, -1)),
    PageDown: () => focus(addMonths(day, 1)),
  });

  const cell = (dayKey: DayKey, column: number) => (
    <DayCell
      key={column}
      dayKey={dayKey}
      note={noteOf?.(dayKey)}
      today={dayKey === today}
      selected={dayKey === selected}
      disabled={clampDay(dayKey, within) !== dayKey}
      cursorRef={dayKey === day ? cursorCell : undefined}
      onPress={() => onSelect(dayKey)}
    />
  );

  // Shorter months stretch to the height of six weeks, so that nothing moves under the thumb.
  const growth = typeScale.body.line * (Math.min(textScale, MAX_GRID_SCALE) - 1);
  const rowHeight = sizes.target + Math.max(0, growth);
  const weeks = weeksOf(day, weekStart);
  // Rows and days are keyed by place, so another month reuses their views, and folding keeps the focus.
  const firstRow = folded ? weeks.findIndex(days => days.includes(day)) : 0;
  const rows = (folded ? [week] : weeks).map(days => ({ days, bands: bandsOf(days, spans) }));
  const needed = sumBy(rows, row => rowHeight + namesHeight(row.bands, textScale));
  const height = Math.max(needed, folded ? 0 : 6 * rowHeight) + WEEKDAYS_HEIGHT;
  const title = dates.month(day);
  // Some languages' short weekdays are whole words.
  const letters = textScale > 1.3 || week.some(dayKey => dates.weekday(dayKey).length > 4);
  return (
    <View style={!folded && styles.grid}>
      <MonthBar
        title={title}
        view={view}
        onView={next => moveTo(day, next)}
        canTurn={canTurn}
        onTurn={turn}
      />
      {jumping ? (
        <View style={{ minHeight: height }}>
          <MonthJump shown={monthOf(day)} within={within} onJump={month => focus(month.from)} />
        </View>
      ) : (
        <View role="group" aria-label={title} style={{ height }} {...keys}>
          <View aria-hidden style={styles.weekdays}>
            {week.map((dayKey, column) => (
              <Txt
                key={column}
                type="caption"
                shade="inkSoft"
                align="center"
                maxScale={1.5}
                style={flow.fill}
              >
                {letters ? dates.weekdayLetter(dayKey) : dates.weekday(dayKey)}
              </Txt>
            ))}
          </View>
          <MonthSwipe onTurn={folded ? turnWeek : turn}>
            {rows.map(({ days, bands }, at) => (
              <WeekRow key={firstRow + at} days={days} bands={bands} cell={cell} />
            ))}
          </MonthSwipe>
        </View>
      )}
    </View>
  );
}

const WEEKDAYS_HEIGHT = 20;

const styles = StyleSheet.create({
  grid: { gap: space.xs },
  bleed: { marginHorizontal: -space.sm, paddingHorizontal: 0 },
  weekdays: { flexDirection: 'row', alignItems: 'center', height: WEEKDAYS_HEIGHT },
});
