import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Blank } from '../../../design-system/components/Blank';
import { Button } from '../../../design-system/components/Button';
import { IconDisc } from '../../../design-system/components/Icon';
import { ListRow } from '../../../design-system/components/ListRow';
import { Heading } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import { useDates, useHistoryReady, useLedger, useMoney } from '../../../hooks/useLedger';
import { usePaywall } from '../../../hooks/usePaywall';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { FREE_ANALYTICS_DAYS } from '../../../shared/ledger/changes/limits';
import type { Ledger } from '../../../shared/ledger/model/ledger';
import { isLive, type Show } from '../../../shared/ledger/model/records';
import { countedKinds } from '../../../shared/ledger/reports/calendarDays';
import { rankCards } from '../../../shared/ledger/reports/ranking';
import { busyDays } from '../../../shared/ledger/reports/shows';
import { totalsIn } from '../../../shared/ledger/reports/totals';
import { DeletedBlank, EditAndDelete } from '../../elements/records/DetailParts';
import { LongList } from '../../elements/shell/LongList';
import { Screen, ScreenScroll, useScrollPadding } from '../../elements/shell/Screen';
import { WaitingNotice } from '../../elements/shell/StorageNotice';
import { ProfitCard } from '../../elements/totals/ProfitCard';
import { RankRow } from '../../elements/totals/RankRow';
import { ShareReport } from '../../elements/totals/ShareReport';
import { TotalsHero } from '../../elements/totals/TotalsHero';
import { useRangeLock } from '../../elements/totals/useRangeLock';
import { profitRowFigures } from './profitRowFigures';
import { useDeleteShow } from './useDeleteShow';

const BEST_CARDS = 5;

type BusyDay = ReturnType<typeof busyDays>[number];

function DayRow({ dayKey, totals }: BusyDay) {
  const navigation = useAppNavigation();
  return (
    <View style={styles.row}>
      <ListRow
        leading={<IconDisc glyph={CalendarDays} tone="blue" />}
        title={useDates().withWeekday(dayKey)}
        caption={countedKinds(totals).join(' · ')}
        {...profitRowFigures(totals, useMoney())}
        onPress={() => navigation.push('Calendar', { dayKey })}
      />
    </View>
  );
}

function ShowFigures({
  ledger,
  show,
  footer,
}: {
  ledger: Ledger;
  show: Show;
  footer: ReactElement;
}) {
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
  const spent = { label: 'Spent on stock', value: money.show(totals.stockSpendCents) };
  const header = (
    <View style={styles.header}>
      <TotalsHero totals={totals} figures={[spent]} />
      <ProfitCard totals={totals} span={show} />
      <ShareReport span={show} />
      {best.length > 0 && <Heading>Best cards</Heading>}
      <View>
        {best.map((card, at) => (
          <RankRow key={card.key} card={card} place={at + 1} />
        ))}
        {days.length > 0 && <Heading>Days</Heading>}
      </View>
    </View>
  );
  return (
    <LongList
      data={days}
      keyExtractor={day => day.dayKey}
      renderItem={({ item }) => <DayRow {...item} />}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={useScrollPadding()}
    />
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
  const actions = (
    <EditAndDelete
      onEdit={() => navigation.navigate('ShowForm', { id: show.id })}
      onDelete={async () => (await remove(show)) && navigation.goBack()}
    />
  );
  return (
    <Screen title={show.name} subtitle={dates.span(show)}>
      {complete && !isLocked(show) ? (
        <ShowFigures ledger={ledger} show={show} footer={actions} />
      ) : (
        <ScreenScroll>
          {isLocked(show) ? <Locked /> : <WaitingNotice />}
          {actions}
        </ScreenScroll>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { ...flow.stack, paddingBottom: space.sm },
  row: { paddingBottom: space.sm },
});
