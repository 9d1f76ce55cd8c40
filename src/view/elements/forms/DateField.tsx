import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Labelled } from '../../../design-system/components/Field';
import { Icon } from '../../../design-system/components/Icon';
import { Touch } from '../../../design-system/components/Touch';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { usePalette } from '../../../design-system/palette';
import { corners } from '../../../design-system/tokens/corners';
import { sizes, space } from '../../../design-system/tokens/space';
import { useDates } from '../../../hooks/useLedger';
import type { DayKey } from '../../../shared/utils/dates/days';
import { allDays } from '../../../shared/utils/dates/monthGrid';
import { DatePicker } from '../calendar/DatePicker';

interface Props {
  label: string;
  value: DayKey;
  onChange: (dayKey: DayKey) => void;
  /** The first and last day that can be chosen. */
  min?: DayKey;
  max?: DayKey;
}

/** A date that opens the month grid. */
export function DateField({ label, value, onChange, min = allDays.from, max = allDays.to }: Props) {
  const dates = useDates();
  const { well, outline } = usePalette();
  const [picker, setPicker] = useState<'unused' | 'open' | 'closed'>('unused');
  const opener = useRef<View>(null);
  useEffect(() => {
    if (picker === 'closed') opener.current?.focus();
  }, [picker]);

  function open() {
    Keyboard.dismiss();
    setPicker('open');
  }

  function pick(dayKey: DayKey) {
    setPicker('closed');
    onChange(dayKey);
  }

  return (
    <View>
      <Labelled label={label}>
        <Touch
          ref={opener}
          label={`${label}, ${dates.short(value)}`}
          onPress={open}
          style={[styles.field, { backgroundColor: well, borderColor: outline }]}
        >
          <Txt type="input" style={flow.fill}>
            {dates.short(value)}
          </Txt>
          <Icon glyph={CalendarDays} shade="link" size={18} />
        </Touch>
      </Labelled>
      {picker === 'open' && (
        <DatePicker
          title={label}
          value={value}
          within={{ from: min, to: max }}
          onPick={pick}
          onClose={() => setPicker('closed')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    ...flow.row,
    minHeight: sizes.field,
    paddingHorizontal: space.md,
    borderRadius: corners.control,
    borderWidth: sizes.border,
  },
});
