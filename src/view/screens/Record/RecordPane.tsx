import { Card, Hero } from '../../../design-system/components/Card';
import { FigureLine, HeroFigure } from '../../../design-system/components/Figures';
import { Txt } from '../../../design-system/components/Txt';
import { useDelete } from '../../../hooks/useDelete';
import { useDates, useLedger, useMoney } from '../../../hooks/useLedger';
import { openEntry } from '../../../shared/redux/session/sessionSlice';
import { cashFlowOf } from '../../../shared/ledger/costing/profit';
import { findTransaction } from '../../../shared/ledger/model/lookup';
import {
  isLive,
  methodLabels,
  methodOf,
  type Transaction,
  type TransactionRef,
} from '../../../shared/ledger/model/records';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { loadHistory } from '../../../shared/redux/session/launch';
import { dayKeyAt } from '../../../shared/utils/days';
import { PhotoStrip } from '../../elements/photos/PhotoStrip';
import { DeletedBlank, EditAndDelete, NotesText } from '../../elements/records/DetailParts';
import { directionLabels, directionOf, kindLooks } from '../../elements/records/transactionText';
import { ScreenScroll } from '../../elements/shell/Screen';
import { DealStock } from './DealStock';
import { ItemsTaken, SaleWorking, TradeWorking } from './Working';

function Headline({ record }: { record: Transaction }) {
  const dates = useDates();
  const money = useMoney();
  const flow = cashFlowOf(record);
  const label =
    record.kind === 'tradein' ? directionLabels[directionOf(flow)] : kindLooks[record.kind].amount;
  const when = record.addedLater
    ? `Added later, on ${dates.short(dayKeyAt(Date.parse(record.createdAt)))}`
    : dates.time(record.createdAt);
  return (
    <Hero>
      <HeroFigure main label={label} value={money.show(Math.abs(flow))} />
      <Txt type="label" shade="onHeroSoft">
        {dates.withWeekday(record.dayKey)} · {when}
      </Txt>
    </Hero>
  );
}

export function RecordPane({ id, dayKey, onDeleted }: TransactionRef & { onDeleted: () => void }) {
  const dispatch = useAppDispatch();
  const remove = useDelete();
  const record = findTransaction(useLedger(), { id, dayKey });
  if (!record || !isLive(record)) return <DeletedBlank noun="record" onLeave={onDeleted} />;
  const { kind, cardNames } = record;

  async function edit() {
    // The sheet starts from the linked items, which an imported sale knows only by id.
    if (record?.kind === 'sale' && record.inventoryItemIds.length > 0) {
      await dispatch(loadHistory());
    }
    dispatch(openEntry({ kind, edit: { id, dayKey } }));
  }

  return (
    <ScreenScroll>
      <Headline record={record} />
      <EditAndDelete
        onEdit={edit}
        onDelete={async () => (await remove.transaction(record)) && onDeleted()}
      />
      <Card title="Details">
        <FigureLine label="Payment method" value={methodLabels[methodOf(record)]} />
        <FigureLine
          label={kind === 'sale' ? 'Card count' : 'Cards in'}
          value={String(record.cardCount)}
        />
        {cardNames.length > 0 && <FigureLine label="Card names" value={cardNames.join('\n')} />}
        <NotesText notes={record.notes} />
      </Card>
      {record.kind === 'sale' && <SaleWorking order={record} />}
      {record.kind === 'tradein' && <TradeWorking deal={record} />}
      <ItemsTaken record={record} />
      {record.kind !== 'sale' && <DealStock deal={record} />}
      <PhotoStrip ownerType={kind === 'sale' ? 'order' : 'deal'} ownerId={id} />
    </ScreenScroll>
  );
}
