import { moneyReasonLabels } from '../costing/bookEntries';
import { certaintyLabels, certaintyOf } from '../costing/profit';
import type { Ledger } from '../model/ledger';
import { linesOf } from '../model/lines';
import { kindLabels, type StoredRecord } from '../model/records';
import { linesText, refundedNames } from './recordText';

/** What a record that moves the books is, in words. */
export interface Words {
  kind: string;
  cards?: string[];
  /** The cards that a trade gave. */
  given?: string[];
  /** Said of a cost that is wholly or partly unknown. */
  doubt?: string | null;
  notes?: string;
  /** It was not made at the time that its stamp says. */
  untimed?: boolean;
}

export function wordsOf(ledger: Ledger, [list, record]: StoredRecord): Words | undefined {
  const doubtIf = (unknown: unknown) => (unknown ? certaintyLabels.unknown : null);
  switch (list) {
    case 'orders':
    case 'deals':
      return {
        kind: kindLabels[record.kind],
        cards: record.cardNames,
        given: list === 'deals' ? linesText(linesOf(ledger, record)) : undefined,
        doubt: certaintyLabels[certaintyOf(record)],
        notes: record.notes,
        untimed: record.addedLater,
      };
    case 'refunds': {
      return {
        kind: 'Refund',
        cards: refundedNames(ledger, record),
        doubt: doubtIf(record.unknownBack),
        notes: `Of a sale on ${record.orderDayKey}`,
      };
    }
    case 'stockChanges':
      return {
        kind: record.kind === 'lost' ? 'Loss' : moneyReasonLabels.stock,
        cards: [ledger.items.get(record.itemId)?.name ?? ''],
        doubt: doubtIf(record.kind === 'lost' && record.costUnknown),
      };
    case 'dailyCosts':
      return { kind: 'Daily cost', notes: record.label, untimed: true };
    case 'cashMoves':
      return { kind: moneyReasonLabels[record.kind], notes: record.note };
    case 'payouts':
      return { kind: 'Payout', notes: record.owner };
    default:
      return undefined;
  }
}
