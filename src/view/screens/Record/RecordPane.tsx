import { StyleSheet, View } from 'react-native';
import { Card, Hero } from '../../../design-system/components/Card';
import { FigureLine, HeroFigure } from '../../../design-system/components/Figures';
import { Touch } from '../../../design-system/components/Touch';
import { Txt } from '../../../design-system/components/Txt';
import { flow, useLayout } from '../../../design-system/layout';
import { useDelete } from '../../../hooks/useDelete';
import { useEditEntry } from '../../../hooks/useEditEntry';
import { useDates, useLedger, useMoney } from '../../../hooks/useLedger';
import { useProfitHidden } from '../../../hooks/useProfitHidden';
import { useAppNavigation } from '../../../navigation/routes';
import { cashFlowOf } from '../../../shared/ledger/costing/profit';
import { linesOf } from '../../../shared/ledger/model/lines';
import { findTransaction } from '../../../shared/ledger/model/lookup';
import {
  isLive,
  methodLabels,
  methodOf,
  type Transaction,
  type TransactionRef,
} from '../../../shared/ledger/model/records';
import { coverOf } from '../../../shared/ledger/photos/photos';
import { linesText } from '../../../shared/ledger/reports/recordText';
import { dayKeyAt } from '../../../shared/utils/dates/days';
import { PhotoStrip } from '../../elements/photos/PhotoStrip';
import { Picture, useMissing } from '../../elements/photos/Picture';
import { DeletedBlank, EditAndDelete, NotesText } from '../../elements/records/DetailParts';
import { amountLabelOf } from '../../elements/records/kindLooks';
import { ScreenScroll } from '../../elements/shell/Screen';
import { DealStock } from './DealStock';
import { RefundButton, SaleRefunds } from './SaleRefunds';
import { ItemsTaken, SaleWorking, TradeWorking } from './Working';

/** The record's first photo, or that of a card that it sold. */
function Cover({ record }: { record: Transaction }) {
  const navigation = useAppNavigation();
  const photo = coverOf(useLedger(), record);
  const [missing, onMissing] = useMissing(photo);
  if (!photo || missing) return null;
  const { id: photoId, ownerId } = photo;
  const borrowed = ownerId !== record.id;
  return (
    <Touch
      label={borrowed ? 'Open the card’s picture' : 'Open the first photo'}
      onPress={() => navigation.push('PhotoViewer', { photoId, ownerId, borrowed })}
      style={styles.cover}
    >
      <Picture photo={photo} rendition="thumbnail" onMissing={onMissing} />
    </Touch>
  );
}

function Headline({ record }: { record: Transaction }) {
  const dates = useDates();
  const money = useMoney();
  const { cramped } = useLayout();
  const cents = cashFlowOf(record);
  const when = record.addedLater
    ? `Added later, on ${dates.short(dayKeyAt(Date.parse(record.createdAt)))}`
    : dates.time(record.createdAt);
  return (
    <Hero>
      <View style={flow.row}>
        <View style={[flow.fill, flow.tight]}>
          <HeroFigure main label={amountLabelOf(record)} value={money.show(Math.abs(cents))} />
          <Txt type="label" shade="onHeroSoft">
            {[dates.withWeekday(record.dayKey), when].join(' · ')}
          </Txt>
        </View>
        {!cramped && <Cover record={record} />}
      </View>
    </Hero>
  );
}

/** The one method, or each part of a split. An even trade has neither. */
function Payments({ record }: { record: Transaction }) {
  const { show } = useMoney();
  if (record.kind === 'tradein' && cashFlowOf(record) === 0) return null;
  if (!record.payments) {
    return <FigureLine label="Payment method" value={methodLabels[methodOf(record)]} />;
  }
  return record.payments.map(({ method, cents }) => (
    <FigureLine key={method} label={`Paid by ${methodLabels[method]}`} value={show(cents)} />
  ));
}

export function RecordPane({ id, dayKey, onDeleted }: TransactionRef & { onDeleted: () => void }) {
  const edit = useEditEntry();
  const hidden = useProfitHidden();
  const remove = useDelete();
  const ledger = useLedger();
  const record = findTransaction(ledger, { id, dayKey });
  if (!record || !isLive(record)) return <DeletedBlank noun="record" onLeave={onDeleted} />;
  const { kind } = record;
  const mine = linesText(linesOf(ledger, record));
  const cardNames = kind === 'sale' && record.cardNames.length > 0 ? mine : record.cardNames;

  return (
    <ScreenScroll>
      <Headline record={record} />
      <EditAndDelete
        onEdit={() => edit(record)}
        onDelete={async () => (await remove.transaction(record)) && onDeleted()}
      >
        {record.kind === 'sale' && <RefundButton order={record} />}
      </EditAndDelete>
      {record.kind === 'sale' && <SaleRefunds order={record} />}
      <Card>
        <Payments record={record} />
        <FigureLine
          label={kind === 'sale' ? 'Card count' : 'Cards in'}
          value={String(record.cardCount)}
        />
        {cardNames.length > 0 && <FigureLine label="Card names" value={cardNames.join('\n')} />}
        {kind === 'tradein' && mine.length > 0 && (
          <FigureLine label="Cards given" value={mine.join('\n')} />
        )}
        <NotesText notes={record.notes} />
      </Card>
      {record.kind === 'sale' && !hidden && <SaleWorking order={record} />}
      {record.kind === 'tradein' && !hidden && <TradeWorking deal={record} />}
      <ItemsTaken record={record} />
      {record.kind !== 'sale' && <DealStock deal={record} />}
      <PhotoStrip ownerType={kind === 'sale' ? 'order' : 'deal'} ownerId={id} />
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  cover: { width: 63, height: 88, borderRadius: 8, overflow: 'hidden' },
});
