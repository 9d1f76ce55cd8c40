import StepBack from 'lucide-react-native/icons/chevrons-left';
import StepOn from 'lucide-react-native/icons/chevrons-right';
import { View } from 'react-native';
import { IconButton } from '../../../design-system/components/Button';
import { Heading, Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { useHistoryReady, useDates } from '../../../hooks/useLedger';
import type { Ledger } from '../../../shared/ledger/model/ledger';
import { nearestRecordedDay } from '../../../shared/ledger/reports/calendarDays';
import type { DayKey } from '../../../shared/utils/days';

interface Props {
  ledger: Ledger;
  dayKey: DayKey;
  caption: string;
  onSelect: (dayKey: DayKey) => void;
}

/** The chosen day, between the steps to the nearest days that have records. */
export function DayBar({ ledger, dayKey, caption, onSelect }: Props) {
  const dates = useDates();
  // With part of history unread, a step could pass over a day.
  const complete = useHistoryReady();

  function step(by: 1 | -1) {
    const target = complete ? nearestRecordedDay(ledger, dayKey, by) : undefined;
    return { disabled: !target, shade: 'link', onPress: () => target && onSelect(target) } as const;
  }

  return (
    <View style={flow.columns}>
      <IconButton label="Previous day with records" glyph={StepBack} {...step(-1)} />
      <View aria-live="polite" style={flow.fill}>
        <Heading align="center" maxScale={1.5}>
          {dates.withWeekday(dayKey)}
        </Heading>
        <Txt type="small" shade="inkSoft" align="center">
          {caption}
        </Txt>
      </View>
      <IconButton label="Next day with records" glyph={StepOn} {...step(1)} />
    </View>
  );
}
