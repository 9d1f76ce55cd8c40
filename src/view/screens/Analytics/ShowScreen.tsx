import Lock from 'lucide-react-native/icons/lock';
import { Blank } from '../../../design-system/components/Blank';
import { Button } from '../../../design-system/components/Button';
import { useLayout } from '../../../design-system/layout';
import { useDates, useLedger } from '../../../hooks/useLedger';
import { usePaywall } from '../../../hooks/usePaywall';
import type { ScreenProps } from '../../../navigation/routes';
import { FREE_ANALYTICS_DAYS } from '../../../shared/ledger/changes/limits';
import { isLive } from '../../../shared/ledger/model/records';
import { periodOfShow } from '../../../shared/ledger/reports/periods';
import { DeletedBlank } from '../../elements/records/DetailParts';
import { Screen, ScreenScroll } from '../../elements/shell/Screen';
import { useRangeLock } from '../../elements/totals/useRangeLock';
import { PeriodPage } from './PeriodPage';
import { AddShowCost, ShowActions } from './ShowParts';

function Locked() {
  const offerPremium = usePaywall();
  return (
    <Blank glyph={Lock} hint={`The free plan adds up the last ${FREE_ANALYTICS_DAYS} days`}>
      <Button label="See Premium" onPress={() => offerPremium({ reason: 'analytics' })} />
    </Blank>
  );
}

/** Analytics with one show as its range, opened from a list or the calendar. */
export function ShowScreen({ navigation, route }: ScreenProps<'Show'>) {
  const dates = useDates();
  const isLocked = useRangeLock();
  const { tablet } = useLayout();
  const show = useLedger().shows.get(route.params.id);
  if (!show || !isLive(show)) {
    return (
      <Screen title="Show">
        <DeletedBlank noun="show" onLeave={navigation.goBack} />
      </Screen>
    );
  }
  return (
    <Screen title={show.name} subtitle={dates.span(show)} wide={tablet}>
      {isLocked(show) ? (
        <ScreenScroll>
          <Locked />
          <AddShowCost show={show} />
          <ShowActions show={show} onDeleted={navigation.goBack} />
        </ScreenScroll>
      ) : (
        <PeriodPage period={periodOfShow(show)} onShowDeleted={navigation.goBack} />
      )}
    </Screen>
  );
}
