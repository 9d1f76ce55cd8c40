import partition from 'lodash-es/partition';
import uniqBy from 'lodash-es/uniqBy';
import { memo, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { Card } from '../../../design-system/components/Card';
import { Tick } from '../../../design-system/components/Tick';
import { Touch } from '../../../design-system/components/Touch';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
import { useDates, useLedger, useMoney } from '../../../hooks/useLedger';
import { useAppNavigation } from '../../../navigation/routes';
import { canBeEstimated } from '../../../shared/ledger/changes/estimates';
import { unitsOf } from '../../../shared/ledger/model/lines';
import type { Order } from '../../../shared/ledger/model/records';
import { photosOf } from '../../../shared/ledger/photos/photos';
import { titleOf } from '../../../shared/ledger/reports/recordText';
import { uncostedLines, uncostedTradeOf } from '../../../shared/ledger/reports/stock/needsCost';
import { counted } from '../../../shared/utils/text';
import { PhotoTile } from '../../elements/photos/PhotoTile';
import { methodsText } from '../../elements/records/TransactionRow';
import { LineToCost } from './LineToCost';

const PHOTO_SIDE = 96;

interface Props {
  sale: Order;
  /** Shows the day too. */
  dated: boolean;
  ticked: boolean;
  onTick: (id: string) => void;
}

/** What helps a seller remember a sale, and the cards in stock that it may have been. */
export const SaleCard = memo(function Sale({ sale, dated, ticked, onTick }: Props) {
  const navigation = useAppNavigation();
  const ledger = useLedger();
  const dates = useDates();
  const { id, dayKey } = sale;
  const price = useMoney().show(sale.totalCents);
  const lines = useMemo(() => uncostedLines(ledger, sale), [ledger, sale]);
  const [linked, unlisted] = partition(lines, line => line.itemId);
  const toGo = unitsOf(unlisted);
  const photos = photosOf(ledger, id);
  const when = sale.addedLater ? 'Added later' : dates.time(sale.createdAt);
  const missing = toGo > 0 && toGo < sale.cardCount && `${counted(toGo, 'card')} to go`;
  const facts = [dated && dates.short(dayKey), when, methodsText(sale), missing].filter(Boolean);
  const name = [titleOf(sale), price, when].join(', ');
  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <View style={flow.row}>
        {canBeEstimated(ledger, sale) && (
          <Tick label={name} ticked={ticked} onChange={() => onTick(id)} style={styles.tick} />
        )}
        <Touch
          label={['Sale', titleOf(sale), ...facts, price].join(', ')}
          onPress={() => navigation.push('Record', { id, dayKey })}
          style={[flow.row, flow.fill]}
        >
          <View style={flow.fill}>
            <Txt type="title" numberOfLines={2}>
              {titleOf(sale)}
            </Txt>
            <Txt type="small" shade="inkSoft">
              {facts.join(' · ')}
            </Txt>
          </View>
          <Txt type="amount" align="right" maxScale={1.3}>
            {price}
          </Txt>
        </Touch>
      </View>
      {sale.notes !== '' && (
        <Txt type="small" numberOfLines={2}>
          {sale.notes}
        </Txt>
      )}
      {photos.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={flow.row}>
          {photos.map((photo, at) => (
            <PhotoTile
              key={photo.id}
              photo={photo}
              label={`Photo ${at + 1} of ${photos.length}`}
              side={PHOTO_SIDE}
              onPress={() => navigation.push('PhotoViewer', { photoId: photo.id, ownerId: id })}
            />
          ))}
        </ScrollView>
      )}
      {unlisted.map(line => (
        <LineToCost
          key={line.id}
          sale={sale}
          line={line}
          alone={lines.length === 1 && toGo === sale.cardCount}
        />
      ))}
      {uniqBy(linked, 'itemId').map(({ itemId, name: card }) => {
        const trade = uncostedTradeOf(ledger, itemId);
        return (
          <Button
            key={itemId}
            label={trade ? `Give the trade for ${card} a cost` : `Give ${card} a buy price`}
            variant="outline"
            size="small"
            onPress={() =>
              trade
                ? navigation.push('Record', { id: trade.id, dayKey: trade.dayKey })
                : navigation.navigate('ItemForm', { id: itemId })
            }
          />
        );
      })}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm, marginBottom: space.sm },
  tick: { marginHorizontal: -space.sm },
});
