import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../../design-system/components/Button';
import { useAsk } from '../../../design-system/components/Dialog';
import { useDates, useToday } from '../../../hooks/useLedger';
import { useOpenNew } from '../../../hooks/useOpenNew';
import { kindLabels, kinds } from '../../../shared/ledger/model/records';
import type { DayKey } from '../../../shared/utils/days';

/** Asks which kind of record was forgotten, and opens its sheet on this day. */
export function AddToDay({ dayKey, main }: { dayKey: DayKey; main?: boolean }) {
  const ask = useAsk();
  const open = useOpenNew();
  const dates = useDates();
  const today = useToday();
  if (dayKey > today) return null;
  const past = dayKey < today;

  async function add() {
    const answer = await ask({
      title: `Add to ${past ? dates.withWeekday(dayKey) : 'today'}`,
      message: past
        ? 'The record will count on that day, marked as added later.'
        : 'Which kind of record is it?',
      answers: kinds.map(kind => ({ label: kindLabels[kind] })),
    });
    const kind = kinds.find(each => kindLabels[each] === answer);
    if (kind) await open.entry({ kind, ...(past && { forDay: dayKey }) });
  }

  return (
    <Button
      label="Add to this day"
      glyph={Plus}
      variant={main ? 'blue' : 'text'}
      size={main ? 'medium' : 'small'}
      onPress={add}
    />
  );
}
