import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Blank } from '../../../design-system/components/Blank';
import { Button } from '../../../design-system/components/Button';
import { Heading } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import { useHistoryReady, useDates, useLedger } from '../../../hooks/useLedger';
import { useOpenNew } from '../../../hooks/useOpenNew';
import { rankCards, type CardEarnings } from '../../../shared/ledger/reports/ranking';
import { totalsIn } from '../../../shared/ledger/reports/totals';
import { kindLooks } from '../../elements/records/kindLooks';
import { LongList } from '../../elements/shell/LongList';
import { Screen, useScrollPadding } from '../../elements/shell/Screen';
import { WaitingNotice } from '../../elements/shell/StorageNotice';
import { ProfitCard } from '../../elements/totals/ProfitCard';
import { RankRow } from '../../elements/totals/RankRow';
import { ShareReport } from '../../elements/totals/ShareReport';
import { TotalsHero } from '../../elements/totals/TotalsHero';
import { PaymentCard } from './PaymentCard';
import { RangePicker } from './RangePicker';
import { useRange } from './useRange';

const keyOf = (card: CardEarnings) => `card ${card.key}`;

const renderCard = ({ item, index }: { item: CardEarnings; index: number }) => (
  <RankRow card={item} place={index + 1} />
);

function NoSales() {
  const open = useOpenNew();
  const { glyph, action } = kindLooks.sale;
  return (
    <Blank glyph={glyph} hint={`No sales in this range — tap ${action}`}>
      <Button label={action} variant="gold" onPress={() => open.entry({ kind: 'sale' })} />
    </Blank>
  );
}

export function AnalyticsScreen() {
  const ledger = useLedger();
  const complete = useHistoryReady();
  const dates = useDates();
  const range = useRange(ledger);
  const { from, to } = range.span;
  const report = useMemo(
    () =>
      complete ? { totals: totalsIn(ledger, from, to), cards: rankCards(ledger, from, to) } : null,
    [complete, ledger, from, to],
  );
  const header = (
    <View style={styles.header}>
      <RangePicker range={range} />
      {report ? (
        <>
          <TotalsHero totals={report.totals} />
          <ProfitCard totals={report.totals} span={range.span} />
          <PaymentCard totals={report.totals} />
          <ShareReport span={range.span} />
          <Heading>Most profitable cards</Heading>
          {report.cards.length === 0 && <NoSales />}
        </>
      ) : (
        <WaitingNotice />
      )}
    </View>
  );
  return (
    <Screen
      title="Analytics"
      subtitle={from === to ? dates.withWeekday(to) : dates.span(range.span)}
    >
      <LongList
        data={report?.cards}
        keyExtractor={keyOf}
        renderItem={renderCard}
        ListHeaderComponent={header}
        contentContainerStyle={useScrollPadding()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { ...flow.stack, paddingBottom: space.sm } });
