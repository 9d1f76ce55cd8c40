import type { Flag } from '../../../design-system/components/Badge';
import type { Tone } from '../../../design-system/tokens/colors';
import type { Stock } from '../../../shared/ledger/costing/stock';
import { staleOn } from '../../../shared/ledger/reports/inventory';
import type { DayKey } from '../../../shared/utils/days';

/** An item's badges: its condition, what is left, and whatever needs the owner's eye. */
export function stockFlags(stock: Stock, today: DayKey): Flag[] {
  const { item, left, oversold } = stock;
  const flags: [shown: boolean | undefined, text: string, tone: Tone][] = [
    [true, item.condition, 'blue'],
    [left > 0, `${left} left`, 'success'],
    [left === 0, 'Sold', 'gold'],
    [staleOn(today)(stock), 'Stale', 'warning'],
    [oversold > 0, `Oversold by ${oversold}`, 'danger'],
    [item.costUnknown, 'cost unknown', 'warning'],
  ];
  return flags.filter(([shown]) => shown).map(([, text, tone]) => ({ text, tone }));
}
