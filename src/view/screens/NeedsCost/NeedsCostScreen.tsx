import Check from 'lucide-react-native/icons/check';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Blank } from '../../../design-system/components/Blank';
import { Button } from '../../../design-system/components/Button';
import { Txt } from '../../../design-system/components/Txt';
import { useLayout } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import { useDates, useHistoryReady, useLedger, useMoney } from '../../../hooks/useLedger';
import type { ScreenProps } from '../../../navigation/routes';
import { canBeEstimated } from '../../../shared/ledger/changes/estimates';
import type { Order } from '../../../shared/ledger/model/records';
import { salesNeedingCost } from '../../../shared/ledger/reports/stock/needsCost';
import { counted } from '../../../shared/utils/text';
import { LongList } from '../../elements/shell/LongList';
import { Screen, useScrollPadding } from '../../elements/shell/Screen';
import { WaitingNotice } from '../../elements/shell/StorageNotice';
import { RateSheet } from './RateSheet';
import { SaleCard } from './SaleCard';

/** The sales of a day or a range whose cost is unknown, each with the ways to give it one. */
export function NeedsCostScreen({ route, navigation }: ScreenProps<'NeedsCost'>) {
  const { from, to } = route.params;
  const ledger = useLedger();
  const complete = useHistoryReady();
  const money = useMoney();
  const dates = useDates();
  const { margin } = useLayout();
  const [tickedIds, setTickedIds] = useState<ReadonlySet<string>>(new Set());
  const [rating, setRating] = useState<Order[]>();
  const { sales, revenueCents } = useMemo(
    () => salesNeedingCost(ledger, from, to),
    [ledger, from, to],
  );
  const open = useMemo(() => sales.filter(sale => canBeEstimated(ledger, sale)), [ledger, sales]);
  const ticked = open.filter(sale => tickedIds.has(sale.id));
  const chosen = ticked.length > 0 ? ticked : open;
  const share =
    chosen.length < sales.length ? `${chosen.length} of ${sales.length}` : `all ${sales.length}`;
  const which = ticked.length > 0 ? `${chosen.length} ticked` : share;

  const tick = (id: string) =>
    setTickedIds(ids => {
      const next = new Set(ids);
      if (!next.delete(id)) next.add(id);
      return next;
    });

  const nothing = (
    <Blank glyph={Check} hint="Every sale has its cost">
      <Button label="Go back" variant="outline" onPress={navigation.goBack} />
    </Blank>
  );
  return (
    <Screen title="Needs cost" subtitle={dates.span({ from, to })}>
      {complete && sales.length > 0 && (
        <View style={[styles.summary, { marginHorizontal: margin }]}>
          <Txt type="small" shade="inkSoft" maxScale={1.3}>
            {`${counted(sales.length, 'sale')}, ${money.show(revenueCents)}. Tap the card that was sold, or:`}
          </Txt>
          <Button
            label={`Cost as % of price: ${which}`}
            variant="outline"
            size="small"
            disabled={chosen.length === 0}
            onPress={() => setRating(chosen)}
          />
        </View>
      )}
      <LongList
        data={complete ? sales : []}
        extraData={tickedIds}
        keyExtractor={sale => sale.id}
        contentContainerStyle={useScrollPadding()}
        ListEmptyComponent={complete ? nothing : <WaitingNotice />}
        renderItem={({ item: sale }) => (
          <SaleCard
            key={sale.id}
            sale={sale}
            dated={from !== to}
            ticked={tickedIds.has(sale.id)}
            onTick={tick}
          />
        )}
      />
      {rating && <RateSheet sales={rating} onClose={() => setRating(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { gap: space.sm, marginTop: space.md } });
