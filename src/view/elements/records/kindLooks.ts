import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { Glyph } from '../../../design-system/components/Icon';
import type { Tone } from '../../../design-system/tokens/colors';
import type { Kind } from '../../../shared/ledger/model/records';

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
