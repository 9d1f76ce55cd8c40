import type { Listed } from '../../../shared/ledger/reports/dayRecords';
import { RefundRow } from './RefundRow';
import { TransactionRow } from './TransactionRow';

/** A sale, deal or refund, as a day lists it. */
export function ListedRow({ record, hideProfit }: { record: Listed; hideProfit?: boolean }) {
  return record.kind === 'refund' ? (
    <RefundRow refund={record} />
  ) : (
    <TransactionRow record={record} hideProfit={hideProfit} />
  );
}
