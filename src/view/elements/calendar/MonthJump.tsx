import chunk from 'lodash-es/chunk';
import clamp from 'lodash-es/clamp';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldMessage } from '../../../design-system/components/Field';
import { Stepper } from '../../../design-system/components/Stepper';
import { Touch } from '../../../design-system/components/Touch';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { usePalette } from '../../../design-system/palette';
import { corners } from '../../../design-system/tokens/corners';
import { space } from '../../../design-system/tokens/space';
import { useDates } from '../../../hooks/useLedger';
import type { DayKey } from '../../../shared/utils/dates/days';
import { monthsOfYear, overlaps, type Span } from '../../../shared/utils/dates/monthGrid';
import { typedCount } from '../../../shared/utils/typedText';

const yearOf = (dayKey: DayKey) => Number(dayKey.slice(0, 4));

interface Props {
  shown: Span;
  within: Span;
  onJump: (month: Span) => void;
}

/** A year to step or type, and its twelve months. */
export function MonthJump({ shown, within, onJump }: Props) {
  const dates = useDates();
  const { fill, control } = usePalette();
  const [text, setText] = useState(String(yearOf(shown.from)));
  const [first, last] = [yearOf(within.from), yearOf(within.to)];
  const typed = typedCount(text) ?? 0;
  const valid = typed >= first && typed <= last;
  const year = valid ? typed : yearOf(shown.from);
  const wrong = !valid && text.length >= 4;
  return (
    <View style={styles.jump}>
      <Stepper
        label="Year"
        value={text}
        onChangeText={setText}
        maxLength={4}
        invalid={wrong}
        stepLabels={['Previous year', 'Next year']}
        onStep={by => setText(String(clamp(year + by, first, last)))}
      />
      <FieldMessage error={wrong ? `Enter a year from ${first} to ${last}` : undefined} />
      {chunk(monthsOfYear(year), 3).map((months, row) => (
        <View key={row} style={styles.months}>
          {months.map((month, column) => {
            const current = month.from === shown.from;
            return (
              <Touch
                key={column}
                label={dates.month(month.from)}
                disabled={!valid || !overlaps(month, within)}
                onPress={() => onJump(month)}
                style={[styles.month, { backgroundColor: current ? fill : control }]}
              >
                <Txt type="strong" shade={current ? 'onFill' : 'ink'} align="center" maxScale={1.2}>
                  {dates.monthName(month.from)}
                </Txt>
              </Touch>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  jump: { flexGrow: 1, gap: 6, padding: space.xs },
  months: { flexGrow: 1, flexDirection: 'row', gap: 6 },
  month: { ...flow.center, flex: 1, borderRadius: corners.control },
});
