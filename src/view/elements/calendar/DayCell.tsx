import type { Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Touch } from '../../../design-system/components/Touch';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { usePalette } from '../../../design-system/palette';
import { corners } from '../../../design-system/tokens/corners';
import { useDates } from '../../../hooks/useLedger';
import type { DayMark } from '../../../shared/ledger/reports/calendarDays';
import type { DayKey } from '../../../shared/utils/dates/days';
import { dayOfMonth } from '../../../shared/utils/dates/monthGrid';
import { KindMark, MARK_SIZE } from './KindMark';

/** Seven columns must fit across a phone, whatever the reader's text size. */
export const MAX_GRID_SCALE = 1.8;

/** The grounds of a day's revenue, from the least to the month's best. */
export const heats = ['heat1', 'heat2', 'heat3'] as const;

/** What a day holds: its words for a screen reader, and its dots and shade. */
export interface DayNote {
  spoken?: string;
  mark?: DayMark;
}

interface Props {
  dayKey: DayKey;
  note?: DayNote;
  today: boolean;
  selected: boolean;
  disabled: boolean;
  /** Only on the day that the keyboard is at, which is the grid's one tab stop. */
  cursorRef?: Ref<View>;
  onPress: () => void;
}

export function DayCell({ dayKey, note, today, selected, disabled, cursorRef, onPress }: Props) {
  const palette = usePalette();
  const { fill, link, gold, clear } = palette;
  const spoken = [useDates().long(dayKey), note?.spoken, today && 'today'];
  const colors = {
    backgroundColor: selected ? fill : palette[heats[(note?.mark?.shade ?? 0) - 1] ?? 'clear'],
    borderColor: today ? (selected ? gold : link) : clear,
  };
  // A browser's button cannot be "selected". Phones report no arrow keys, so need every tab stop.
  const state: object =
    Platform.OS === 'web'
      ? { 'aria-pressed': selected, 'aria-current': today && 'date', tabIndex: cursorRef ? 0 : -1 }
      : { 'aria-selected': selected };
  return (
    <Touch
      ref={cursorRef}
      label={spoken.filter(Boolean).join(', ')}
      {...state}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.cell}
    >
      <View style={[styles.face, colors]}>
        <Txt
          type={today || selected || note?.mark ? 'strong' : 'body'}
          shade={selected ? 'onFill' : 'ink'}
          maxScale={MAX_GRID_SCALE}
        >
          {dayOfMonth(dayKey)}
        </Txt>
        {note && (
          <View style={styles.marks}>
            {note.mark?.kinds.map(kind => (
              <KindMark key={kind} kind={kind} onFill={selected} />
            ))}
          </View>
        )}
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  face: {
    ...flow.center,
    flex: 1,
    margin: 2,
    gap: 2,
    borderWidth: 2,
    borderRadius: corners.control,
  },
  marks: { flexDirection: 'row', alignItems: 'center', gap: 2, height: MARK_SIZE },
});
