import type { Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Touch } from '../../../design-system/components/Touch';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { usePalette } from '../../../design-system/palette';
import { corners } from '../../../design-system/tokens/corners';
import { useDates } from '../../../hooks/useLedger';
import { SHADES, type DayMark } from '../../../shared/ledger/reports/calendarDays';
import type { DayKey } from '../../../shared/utils/days';
import { dayOfMonth } from '../../../shared/utils/monthGrid';
import { KindMark, MARK_SIZE } from './KindMark';

/** Seven columns must fit across a phone, whatever the reader's text size. */
export const MAX_GRID_SCALE = 1.8;
const DEEPEST_ALPHA = 0x48;

/** The tint of a day's revenue: the fill colour, more or less see-through. */
export function shadeColor(fill: string, shade: number): string {
  const alpha = Math.round((DEEPEST_ALPHA * shade) / SHADES);
  return fill + alpha.toString(16).padStart(2, '0');
}

/** What a day holds: its words for a screen reader, and its dots and shade. */
export interface DayNote {
  spoken?: string;
  mark?: DayMark;
  /** It is a day of a show, whose band may begin or end on it. */
  band?: { first: boolean; last: boolean };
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
  const { fill, link, gold, pieGold, clear } = usePalette();
  const spoken = [useDates().long(dayKey), note?.spoken, today && 'today'];
  const colors = {
    backgroundColor: selected ? fill : shadeColor(fill, note?.mark?.shade ?? 0),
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
      {note?.band && (
        <View
          testID="show-band"
          style={[
            styles.band,
            { backgroundColor: pieGold },
            note.band.first && styles.bandStart,
            note.band.last && styles.bandEnd,
          ]}
        />
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  face: {
    ...flow.center,
    flex: 1,
    margin: 1,
    gap: 2,
    borderWidth: 2,
    borderRadius: corners.control,
  },
  band: { position: 'absolute', top: 0, left: 0, right: 0, height: 4 },
  bandStart: { left: 6, borderTopLeftRadius: 2, borderBottomLeftRadius: 2 },
  bandEnd: { right: 6, borderTopRightRadius: 2, borderBottomRightRadius: 2 },
  marks: { flexDirection: 'row', alignItems: 'center', gap: 3, height: MARK_SIZE },
});
