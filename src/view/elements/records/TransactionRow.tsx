import compact from 'lodash-es/compact';
import { memo } from 'react';
import { IconDisc } from '../../../design-system/components/Icon';
import { ListRow } from '../../../design-system/components/ListRow';
import { useDelete } from '../../../hooks/useDelete';
import { useDates, useMoney } from '../../../hooks/useLedger';
import { useProfitHidden } from '../../../hooks/useProfitHidden';
import { useAppNavigation } from '../../../navigation/routes';
import { profitOf } from '../../../shared/ledger/costing/bookEntries';
import {
  cashFlowOf,
  certaintyLabels,
  certaintyOf,
  paymentsOf,
} from '../../../shared/ledger/costing/profit';
import { kindLabels, methodLabels, type Transaction } from '../../../shared/ledger/model/records';
import { titleOf } from '../../../shared/ledger/reports/recordText';
import { counted } from '../../../shared/utils/text';
import { RecordThumb, usePhotoWords } from '../photos/RowThumb';
import { kindLooks } from './kindLooks';
import { useRefundFlag } from './RefundRow';

/** "Cash"; "Cash + Venmo". */
export const methodsText = (record: Transaction) =>
  paymentsOf(record)
    .map(({ method }) => methodLabels[method])
    .join(' + ');

interface Props {
  record: Transaction;
  selected?: boolean;
  /** By default a press opens Record detail. */
  onOpen?: (record: Transaction) => void;
  /** Leaves out the profit even while it is not hidden. */
  hideProfit?: boolean;
  /** Shows the day in place of the time, in a list that has no day headers. */
  dated?: boolean;
}

/** A sale, buy-in or trade-in in a list. Swiping deletes it. */
export const TransactionRow = memo(function Row(props: Props) {
  const { record, selected, onOpen, dated } = props;
  const hideProfit = useProfitHidden() || props.hideProfit;
  const refunded = useRefundFlag(record);
  const navigation = useAppNavigation();
  const remove = useDelete();
  const money = useMoney();
  const dates = useDates();
  const { id, dayKey, kind } = record;
  const { glyph, tone } = kindLooks[kind];
  const photos = usePhotoWords(id);
  const flowCents = cashFlowOf(record);
  const even = kind === 'tradein' && flowCents === 0;
  const time = record.addedLater ? 'Added later' : dates.time(record.createdAt);
  const when = dated ? dates.short(dayKey) : time;
  const count = record.cardNames.length > 0 && counted(record.cardCount, 'card');
  const certainty = certaintyOf(record);
  // With no cost at all, the profit would only repeat the price.
  const profit =
    kind === 'sale' && certainty !== 'unknown' && `Profit ${money.show(profitOf(record))}`;
  const doubt = certaintyLabels[certainty];
  const asides = [kind !== 'sale' && kindLabels[kind], ...(hideProfit ? [] : [profit, doubt])];
  return (
    <ListRow
      id={id}
      spoken={{ first: kindLabels[kind], last: photos }}
      leading={<RecordThumb record={record} fallback={<IconDisc glyph={glyph} tone={tone} />} />}
      title={titleOf(record)}
      caption={[when, !even && methodsText(record), count].filter(Boolean).join(' · ')}
      amount={even ? 'Even' : kind === 'sale' ? money.show(flowCents) : money.signed(flowCents)}
      amountShade={flowCents > 0 ? 'successInk' : 'ink'}
      aside={compact(asides).join('\n')}
      selected={selected}
      onPress={() => (onOpen ? onOpen(record) : navigation.push('Record', { id, dayKey }))}
      onDelete={() => remove.transaction(record)}
      flags={refunded && [refunded]}
    />
  );
});
