import type { Flag } from '../../../design-system/components/Badge';
import type { Tone } from '../../../design-system/tokens/colors';
import type { CountReason } from '../../../shared/ledger/changes/items';
import type { Stock } from '../../../shared/ledger/costing/stock';
import { staleOn } from '../../../shared/ledger/reports/inventory';
import type { StockHistoryRecord } from '../../../shared/ledger/reports/stockHistory';
import type { DayKey } from '../../../shared/utils/days';
import type { MoneyText } from '../../../shared/utils/moneyText';

/** Where the copies went, once none is left. */
function goneText({ item, sold, traded, lost }: Stock): string {
  const ways = Object.entries({ Sold: sold, Traded: traded, Lost: lost }).filter(([, n]) => n > 0);
  if (ways.length > 1) {
    return ways.map(([way, units]) => `${units} ${way.toLowerCase()}`).join(', ');
  }
  return ways[0]?.[0] ?? (item.status === 'sold' ? 'Sold' : 'None left');
}

/** An item's badges: its condition, what is left, and whatever needs the owner's eye. */
export function stockFlags(stock: Stock, today: DayKey): Flag[] {
  const { item, left, oversold } = stock;
  const flags: [shown: boolean | undefined, text: string, tone: Tone][] = [
    [true, item.condition, 'blue'],
    [left > 0, `${left} left`, 'success'],
    [left === 0, goneText(stock), 'gold'],
    [staleOn(today)(stock), 'Stale', 'warning'],
    [oversold > 0, `Oversold by ${oversold}`, 'danger'],
  ];
  return flags.filter(([shown]) => shown).map(([, text, tone]) => ({ text, tone }));
}

export const reasonLabels: Record<CountReason, string> = {
  bought: 'Bought more',
  lost: 'Lost or damaged',
  recount: 'Recount',
};

/** "Bought 8 more"; "Lost or damaged: 1, which cost $20.00". */
export function stockChangeText([list, record]: StockHistoryRecord, { show }: MoneyText): string {
  if (list === 'inventory') {
    const price = record.costUnknown ? '' : ` at ${show(record.buyCents)}`;
    return `Bought ${record.quantity} more${price}, as a new batch`;
  }
  switch (record.kind) {
    case 'bought':
      return `Bought ${record.units} more${record.paidCents === undefined ? '' : `, for ${show(record.paidCents)}`}`;
    case 'lost': {
      const cost = record.costUnknown
        ? 'of unknown cost'
        : `which cost ${show(record.costCents ?? 0)}`;
      return `${reasonLabels.lost}: ${record.units}, ${cost}`;
    }
    case 'recount':
      return `${reasonLabels.recount}: ${record.units} on hand`;
    case 'price':
      return `Buy price ${show(record.buyCents)}${record.correctsPast ? ', for past sales too' : ''}`;
  }
}
