import Check from 'lucide-react-native/icons/check';
import Layers from 'lucide-react-native/icons/layers';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Blank } from '../../../design-system/components/Blank';
import { Button } from '../../../design-system/components/Button';
import { Card, Hero } from '../../../design-system/components/Card';
import { HeroFigure } from '../../../design-system/components/Figures';
import { IconDisc } from '../../../design-system/components/Icon';
import { Touch } from '../../../design-system/components/Touch';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import { useDates, useHistoryReady, useLedger, useMoney } from '../../../hooks/useLedger';
import { useOpenNew } from '../../../hooks/useOpenNew';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { costToPlace } from '../../../shared/ledger/costing/profit';
import { kindLabels } from '../../../shared/ledger/model/records';
import { titleOf } from '../../../shared/ledger/reports/recordText';
import { untrackedIn, type UntrackedDeal } from '../../../shared/ledger/reports/stock/untracked';
import { kindLooks } from '../../elements/records/kindLooks';
import { LongList } from '../../elements/shell/LongList';
import { Screen, useScrollPadding } from '../../elements/shell/Screen';
import { WaitingNotice } from '../../elements/shell/StorageNotice';

function DealCard({ deal, cents }: UntrackedDeal) {
  const navigation = useAppNavigation();
  const open = useOpenNew();
  const money = useMoney();
  const { id, dayKey, kind } = deal;
  const whole = costToPlace(deal);
  const part = cents < whole && `of ${money.show(whole)}`;
  const day = useDates().short(dayKey);
  const label = [titleOf(deal), kindLabels[kind], day, money.show(cents), part];
  return (
    <Card role="group" aria-label={titleOf(deal)} style={styles.deal}>
      <Touch
        label={label.filter(Boolean).join(', ')}
        onPress={() => navigation.push('Record', { id, dayKey })}
        style={flow.row}
      >
        <IconDisc glyph={kindLooks[kind].glyph} tone={kindLooks[kind].tone} />
        <View style={flow.fill}>
          <Txt type="title" numberOfLines={2}>
            {titleOf(deal)}
          </Txt>
          <Txt type="small" shade="inkSoft">
            {kindLabels[kind]} · {day}
          </Txt>
        </View>
        <View>
          <Txt type="amount" align="right" maxScale={1.3}>
            {money.show(cents)}
          </Txt>
          {part && (
            <Txt type="small" shade="inkSoft" align="right" maxScale={1.3}>
              {part}
            </Txt>
          )}
        </View>
      </Touch>
      <Button
        label="Add cards to inventory"
        glyph={Layers}
        variant="outline"
        size="small"
        onPress={() => open.dealCards(deal)}
      />
    </Card>
  );
}

/** The deals of a day or a range whose cost landed on no card, each with the way to put it right. */
export function UntrackedScreen({ route, navigation }: ScreenProps<'Untracked'>) {
  const { from, to } = route.params;
  const ledger = useLedger();
  const complete = useHistoryReady();
  const money = useMoney();
  const dates = useDates();
  const { deals, cents } = useMemo(() => untrackedIn(ledger, from, to), [ledger, from, to]);
  const summary = deals.length > 0 && (
    <View style={styles.summary}>
      <Hero>
        <HeroFigure main label="Spent on untracked stock" value={money.show(cents)} />
        <Txt type="small" shade="onHeroSoft">
          No card in inventory carries this cost, so it is in no sale’s profit.
        </Txt>
      </Hero>
    </View>
  );
  const nothing = (
    <Blank glyph={Check} hint="Every deal’s cost is on its cards">
      <Button label="Go back" variant="outline" onPress={navigation.goBack} />
    </Blank>
  );
  return (
    <Screen
      title="Untracked stock"
      subtitle={from === to ? dates.long(from) : `${dates.short(from)} to ${dates.short(to)}`}
    >
      <LongList
        data={complete ? deals : []}
        keyExtractor={({ deal }) => deal.id}
        contentContainerStyle={useScrollPadding()}
        ListHeaderComponent={(complete && summary) || null}
        ListEmptyComponent={complete ? nothing : <WaitingNotice />}
        renderItem={({ item }) => <DealCard {...item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: space.md },
  deal: { padding: space.md, gap: space.sm, marginBottom: space.sm },
});
