import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { Card } from '../../../design-system/components/Card';
import { useDeleteShow } from '../../../hooks/useDeleteShow';
import { useDates, useMoney, useToday } from '../../../hooks/useLedger';
import { useAppNavigation } from '../../../navigation/routes';
import type { Ledger } from '../../../shared/ledger/model/ledger';
import type { Show } from '../../../shared/ledger/model/records';
import { periodOfShow } from '../../../shared/ledger/reports/periods';
import { busyDays } from '../../../shared/ledger/reports/shows';
import { clampDay } from '../../../shared/utils/dates/monthGrid';
import { EditAndDelete } from '../../elements/records/DetailParts';
import { FigureLink } from '../../elements/totals/FigureLink';

// What a period has only when it is a show.

export function AddShowCost({ show }: { show: Show }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const dayKey = today < show.from ? today : clampDay(today, show);
  return (
    <Button
      label="Add cost"
      glyph={Plus}
      variant="outline"
      size="small"
      onPress={() => navigation.navigate('CostForm', { dayKey, showId: show.id })}
    />
  );
}

/** Each day's part of a show's net profit. A cost that was paid ahead has its own day. */
export function ShowDays({ ledger, show }: { ledger: Ledger; show: Show }) {
  const navigation = useAppNavigation();
  const dates = useDates();
  const money = useMoney();
  const [most, setMost] = useState(FIRST_DAYS);
  const days = busyDays(ledger, periodOfShow(show));
  if (days.length === 0) return null;
  return (
    <Card title="Net profit by day">
      <View>
        {days.slice(0, most).map(({ dayKey, sum, counts }) => (
          <FigureLink
            key={dayKey}
            label={dates.withWeekday(dayKey)}
            value={money.show(sum.netCents)}
            note={[...counts, sum.revenueCents !== 0 && `revenue ${money.show(sum.revenueCents)}`]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => navigation.push('Calendar', { dayKey })}
          />
        ))}
      </View>
      {days.length > most && (
        <Button label="Show more" variant="text" onPress={() => setMost(most * 4)} />
      )}
    </Card>
  );
}

const FIRST_DAYS = 10;

export function ShowActions({ show, onDeleted }: { show: Show; onDeleted?: () => void }) {
  const navigation = useAppNavigation();
  const remove = useDeleteShow();
  return (
    <EditAndDelete
      onEdit={() => navigation.navigate('ShowForm', { id: show.id })}
      onDelete={async () => (await remove(show)) && onDeleted?.()}
    />
  );
}
