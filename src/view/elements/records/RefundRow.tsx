import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import type { Flag } from '../../../design-system/components/Badge';
import { IconDisc } from '../../../design-system/components/Icon';
import { ListRow } from '../../../design-system/components/ListRow';
import { useDelete } from '../../../hooks/useDelete';
import { useDates, useMoney } from '../../../hooks/useLedger';
import { useAppNavigation } from '../../../navigation/routes';
import { saleOf, saleRefOf } from '../../../shared/ledger/model/lookup';
import {
  methodLabels,
  type Refund,
  type Transaction,
  type TransactionRef,
} from '../../../shared/ledger/model/records';
import { refundedCents } from '../../../shared/ledger/reports/dayRecords';
import { refundedNames, titleOf } from '../../../shared/ledger/reports/recordText';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectLedger } from '../../../shared/redux/ledger/selectors';
import { counted } from '../../../shared/utils/text';

export const refundLook = { glyph: Undo2, tone: 'danger' } as const;

/** "2 cards back". */
export function returnedText(cards: number): string {
  return cards === 0 ? 'no cards back' : `${counted(cards, 'card')} back`;
}

export function useDeleteRefund() {
  const remove = useDelete();
  const { show } = useMoney();
  const dates = useDates();
  return (refund: Refund) => {
    const { amountCents, method, dayKey } = refund;
    const words = `${show(amountCents)}, ${methodLabels[method]}, on ${dates.short(dayKey)}.`;
    return remove.record(['refunds', refund], words);
  };
}

/** The badge of a sale that has refunds. */
export function useRefundFlag(record: Transaction): Flag | undefined {
  const cents = useAppSelector(state => refundedCents(selectLedger(state), record.id));
  if (cents === undefined || record.kind !== 'sale') return undefined;
  return { text: cents < record.totalCents ? 'partly refunded' : 'refunded', tone: 'danger' };
}

interface Props {
  refund: Refund;
  selected?: boolean;
  /** By default a press opens its sale. */
  onOpen?: (sale: TransactionRef) => void;
  /** Shows the day in place of the time, in a list that has no day headers. */
  dated?: boolean;
}

/** A refund in a list. Swiping deletes it. */
export const RefundRow = memo(function Row({ refund, selected, onOpen, dated }: Props) {
  const navigation = useAppNavigation();
  const remove = useDeleteRefund();
  const money = useMoney();
  const dates = useDates();
  const title = useAppSelector(state => {
    const sale = saleOf(selectLedger(state), refund);
    const cardNames = refundedNames(selectLedger(state), refund);
    return sale && titleOf({ cardNames, cardCount: refund.cardCount || sale.cardCount });
  });
  const saleRef = saleRefOf(refund);
  const when = dated ? dates.short(refund.dayKey) : dates.time(refund.createdAt);
  return (
    <ListRow
      id={refund.id}
      spoken={{ first: 'Refund' }}
      leading={<IconDisc {...refundLook} />}
      title={title ?? `A sale of ${dates.short(refund.orderDayKey)}`}
      caption={[when, methodLabels[refund.method], returnedText(refund.cardCount)].join(' · ')}
      amount={money.show(-refund.amountCents)}
      amountShade="dangerInk"
      aside="Refund"
      selected={selected}
      onPress={() => (onOpen ? onOpen(saleRef) : navigation.push('Record', saleRef))}
      onDelete={() => remove(refund)}
    />
  );
});
