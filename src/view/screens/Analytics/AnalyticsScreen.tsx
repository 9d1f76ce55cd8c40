import Flag from 'lucide-react-native/icons/flag';
import { Button } from '../../../design-system/components/Button';
import { useLayout } from '../../../design-system/layout';
import { useDates, useLedger } from '../../../hooks/useLedger';
import { useAppNavigation } from '../../../navigation/routes';
import { showsOf } from '../../../shared/ledger/reports/shows';
import { Screen } from '../../elements/shell/Screen';
import { PeriodPage } from './PeriodPage';
import { RangePicker } from './RangePicker';
import { useRange } from './useRange';

export function AnalyticsScreen() {
  const navigation = useAppNavigation();
  const ledger = useLedger();
  const dates = useDates();
  const range = useRange(ledger);
  const { period } = range;
  const days = period.from === period.to ? dates.withWeekday(period.to) : dates.span(period);
  const shows = showsOf(ledger).length > 0 && (
    <Button
      label="Shows"
      glyph={Flag}
      variant="text"
      size="small"
      onPress={() => navigation.navigate('Shows')}
    />
  );
  return (
    <Screen title="Analytics" subtitle={days} wide={useLayout().tablet} actions={shows}>
      <PeriodPage period={period} picker={<RangePicker range={range} />} />
    </Screen>
  );
}
