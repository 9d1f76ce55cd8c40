import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { Glyph } from '../../../design-system/components/Icon';
import type { Tone } from '../../../design-system/tokens/colors';
import { cashFlowOf } from '../../../shared/ledger/costing/profit';
import type { Kind, Transaction } from '../../../shared/ledger/model/records';
import { directionLabels, directionOf } from '../../../shared/ledger/reports/recordText';

/** How each kind looks, and the names of its button and its amount. */
export const kindLooks: Record<Kind, { glyph: Glyph; tone: Tone; action: string; amount: string }> =
  {
    sale: { glyph: ShoppingBag, tone: 'success', action: 'Complete Sale', amount: 'Total price' },
    buyin: { glyph: ArrowDownToLine, tone: 'blue', action: 'Buy-in', amount: 'Amount paid' },
    tradein: {
      glyph: ArrowLeftRight,
      tone: 'gold',
      action: 'Trade-in',
      amount: 'Trade difference',
    },
  };

/** What a stored record's amount is called. The sheet's Total price is before a tax that was added. */
export function amountLabelOf(record: Transaction): string {
  if (record.kind === 'tradein') return directionLabels[directionOf(cashFlowOf(record))];
  return record.kind === 'sale' && record.addedRate
    ? 'Total with tax'
    : kindLooks[record.kind].amount;
}
