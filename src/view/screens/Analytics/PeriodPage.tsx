import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Blank } from '../../../design-system/components/Blank';
import { Button } from '../../../design-system/components/Button';
import { Card } from '../../../design-system/components/Card';
import { Heading } from '../../../design-system/components/Txt';
import { flow, useLayout } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import { useDates, useHistoryReady, useLedger, useToday } from '../../../hooks/useLedger';
import { useOpenNew } from '../../../hooks/useOpenNew';
import { useTrailing } from '../../../hooks/useTrailing';
import { daysOf, type Period } from '../../../shared/ledger/reports/periods';
import { rankCards, type CardEarnings } from '../../../shared/ledger/reports/ranking';
import { totalsOf } from '../../../shared/ledger/reports/totals';
import { shareReport } from '../../../shared/redux/backup/report';
import { kindLooks } from '../../elements/records/kindLooks';
import { LongList } from '../../elements/shell/LongList';
import { useScrollPadding } from '../../elements/shell/Screen';
import { WaitingNotice } from '../../elements/shell/StorageNotice';
import { BesidesProfit, DailyCostsButton, ProfitSteps } from '../../elements/totals/ProfitCard';
import { RankRow } from '../../elements/totals/RankRow';
import { ShareFile } from '../../elements/totals/ShareFile';
import { NetHero } from './NetHero';
import { PaymentCard } from './PaymentCard';
import { AddShowCost, ShowActions, ShowDays } from './ShowParts';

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

interface Props {
  period: Period;
  /** Goes above the figures. */
  picker?: ReactNode;
  onShowDeleted?: () => void;
}

/** What a run of days or a show made, and how. */
export function PeriodPage({ period: { from, to, showId }, picker, onShowDeleted }: Props) {
  const ledger = useLedger();
  const complete = useHistoryReady();
  const dates = useDates();
  const today = useToday();
  const { tablet } = useLayout();
  const period = useMemo(() => ({ from, to, showId }), [from, to, showId]);
  const totals = useMemo(
    () => (complete ? totalsOf(ledger, daysOf(ledger, period)) : null),
    [complete, ledger, period],
  );
  // What a phone has to scroll to is drawn a frame after the figures.
  const figures = useMemo(() => totals && { ledger, period, totals }, [ledger, period, totals]);
  const later = useTrailing(figures, null);
  const cards = useMemo(
    () => (later ? rankCards(later.ledger, later.period.from, later.period.to) : undefined),
    [later],
  );
  const rest = tablet ? figures : later;
  const show = ledger.shows.get(showId ?? '');
  const column = [flow.stack, tablet && flow.fill];

  const header = (
    <View style={styles.header}>
      {picker}
      {totals ? (
        <>
          <View style={tablet ? flow.columns : flow.stack}>
            <View style={column}>
              <NetHero totals={totals} period={period} />
              <Card>
                <ProfitSteps totals={totals} span={period} />
                {show ? <AddShowCost show={show} /> : <DailyCostsButton span={period} />}
              </Card>
            </View>
            {rest && (
              <View style={column}>
                {rest.period.from <= today && <PaymentCard totals={rest.totals} />}
                <BesidesProfit totals={rest.totals} span={rest.period} />
                {show && <ShowDays ledger={rest.ledger} show={show} />}
                <ShareFile
                  noun="report"
                  subject={dates.span(rest.period)}
                  share={destination => shareReport(rest.period, destination)}
                />
                {show && <ShowActions show={show} onDeleted={onShowDeleted} />}
              </View>
            )}
          </View>
          {cards && cards.length > 0 && <Heading>Most profitable cards</Heading>}
          {cards?.length === 0 && !show && <NoSales />}
        </>
      ) : (
        <WaitingNotice />
      )}
    </View>
  );
  return (
    <LongList
      data={cards}
      keyExtractor={keyOf}
      renderItem={renderCard}
      ListHeaderComponent={header}
      contentContainerStyle={useScrollPadding()}
    />
  );
}

const styles = StyleSheet.create({ header: { ...flow.stack, paddingBottom: space.sm } });
