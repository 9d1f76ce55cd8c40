import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Blank } from '../../../design-system/components/Blank';
import { Button } from '../../../design-system/components/Button';
import { IconDisc } from '../../../design-system/components/Icon';
import { ListRow } from '../../../design-system/components/ListRow';
import { Heading } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { useDates, useHistoryReady, useLedger, useMoney } from '../../../hooks/useLedger';
import { usePaywall } from '../../../hooks/usePaywall';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { FREE_ANALYTICS_DAYS } from '../../../shared/ledger/changes/limits';
import type { Ledger } from '../../../shared/ledger/model/ledger';
import { isLive, type Show } from '../../../shared/ledger/model/records';
import { countedKinds } from '../../../shared/ledger/reports/calendarDays';
import { rankCards } from '../../../shared/ledger/reports/ranking';
import { busyDays, spentOnStock } from '../../../shared/ledger/reports/shows';
import { totalsIn } from '../../../shared/ledger/reports/totals';
import { DeletedBlank, EditAndDelete } from '../../elements/records/DetailParts';
import { Screen, ScreenScroll } from '../../elements/shell/Screen';
import { WaitingNotice } from '../../elements/shell/StorageNotice';
import { ProfitCard } from '../../elements/totals/ProfitCard';
import { RankRow } from '../../elements/totals/RankRow';
import { ShareReport } from '../../elements/totals/ShareReport';
import { TotalsHero } from '../../elements/totals/TotalsHero';
import { useRangeLock } from '../../elements/totals/useRangeLock';
import { profitRowFigures } from './profitRowFigures';
import { useDeleteShow } from './useDeleteShow';

const BEST_CARDS = 5;

function ShowFigures({ ledger, show }: { ledger: Ledger; show: Show }) {
  const navigation = useAppNavigation();
  const dates = useDates();
  const money = useMoney();
  const { totals, best, days } = useMemo(
    () => ({
      totals: totalsIn(ledger, show.from, show.to),
      best: rankCards(ledger, show.from, show.to)
        .filter(card => card.name !== '')
        .slice(0, BEST_CARDS),
      days: busyDays(ledger, show),
    }),
    [ledger, show],
  );
  const spent = { label: 'Spent on stock', value: money.show(spentOnStock(totals)) };
  return (
    <>
      <TotalsHero totals={totals} figures={[spent]} />
      <ProfitCard totals={totals} span={show} />
      {best.length > 0 && (
        <View style={flow.tight}>
          <Heading>Best cards</Heading>
          <View>
            {best.map((card, at) => (
              <RankRow key={card.key} card={card} place={at + 1} />
            ))}
          </View>
        </View>
      )}
      {days.length > 0 && (
        <View style={flow.tight}>
          <Heading>Days</Heading>
          {days.map(day => (
            <ListRow
              key={day.dayKey}
              leading={<IconDisc glyph={CalendarDays} tone="blue" />}
              title={dates.withWeekday(day.dayKey)}
              caption={countedKinds(day.totals).join(' · ')}
              {...profitRowFigures(day.totals, money)}
              onPress={() => navigation.push('Calendar', { dayKey: day.dayKey })}
            />
          ))}
        </View>
      )}
      <ShareReport span={show} />
    </>
  );
}

function Locked() {
  const offerPremium = usePaywall();
  return (
    <Blank glyph={Lock} hint={`The free plan adds up the last ${FREE_ANALYTICS_DAYS} days`}>
      <Button label="See Premium" onPress={() => offerPremium({ reason: 'analytics' })} />
    </Blank>
  );
}

export function ShowScreen({ navigation, route }: ScreenProps<'Show'>) {
  const ledger = useLedger();
  const dates = useDates();
  const complete = useHistoryReady();
  const isLocked = useRangeLock();
  const remove = useDeleteShow();
  const show = ledger.shows.get(route.params.id);
  if (!show || !isLive(show)) {
    return (
      <Screen title="Show">
        <DeletedBlank noun="show" onLeave={navigation.goBack} />
      </Screen>
    );
  }
  const figures = complete ? <ShowFigures ledger={ledger} show={show} /> : <WaitingNotice />;
  return (
    <Screen title={show.name} subtitle={dates.span(show)}>
      <ScreenScroll>
        {isLocked(show) ? <Locked /> : figures}
        <EditAndDelete
          onEdit={() => navigation.navigate('ShowForm', { id: show.id })}
          onDelete={async () => (await remove(show)) && navigation.goBack()}
        />
      </ScreenScroll>
    </Screen>
  );
}
