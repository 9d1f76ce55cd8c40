import type { Flag } from '../../../design-system/components/Badge';
import type { Tone } from '../../../design-system/tokens/colors';
import type { CountReason } from '../../../shared/ledger/changes/stock/items';
import type { StockHistoryRecord } from '../../../shared/ledger/changes/stock/stockUndo';
import { paidFromBox } from '../../../shared/ledger/costing/bookEntries';
import type { Stock } from '../../../shared/ledger/costing/stock/stock';
import { unitsTakenBy } from '../../../shared/ledger/costing/stock/stockMoves';
import type { CardCost, StockChange } from '../../../shared/ledger/model/records';
import { staleOn } from '../../../shared/ledger/reports/stock/inventory';
import type { DayKey } from '../../../shared/utils/dates/days';
import type { MoneyText } from '../../../shared/utils/moneyText';
import { counted } from '../../../shared/utils/text';
import { gradeText } from './cardText';

/** Where the copies went, once none is left. */
function goneText({ item, sold, traded, lost, moved }: Stock): string {
  const ways = Object.entries({ Sold: sold, Traded: traded, Lost: lost, Moved: moved }).filter(
    ([, n]) => n > 0,
  );
  if (ways.length > 1) {
    return ways.map(([way, units]) => `${units} ${way.toLowerCase()}`).join(', ');
  }
  return ways[0]?.[0] ?? (item.status === 'sold' ? 'Sold' : 'None left');
}

/** An item's badges: its grade, what is left, and whatever needs the owner's eye. */
export function stockFlags(stock: Stock, today: DayKey): Flag[] {
  const { item, left, oversold } = stock;
  const flags: [shown: boolean | undefined, text: string, tone: Tone][] = [
    [true, gradeText(item), 'blue'],
    [left > 0, `${left} left`, 'success'],
    [left === 0, goneText(stock), 'gold'],
    [staleOn(today)(stock), 'Stale', 'warning'],
    [oversold > 0, `Oversold by ${oversold}`, 'danger'],
  ];
  return flags.filter(([shown]) => shown).map(([, text, tone]) => ({ text, tone }));
}

export const reasonLabels: Record<CountReason, string> = {
  lost: 'Lost or damaged',
  recount: 'Recount',
};

function lossText(loss: Extract<StockChange, { kind: 'lost' }>, show: MoneyText['show']): string {
  const { units, takenUnits = units, costCents = 0, costUnknown } = loss;
  const cost = costUnknown ? 'of unknown cost' : `which cost ${show(costCents)}`;
  const rest = units > takenUnits && `${units - takenUnits} already sold or lost, and not counted`;
  const parts = [takenUnits > 0 && `${takenUnits}, ${cost}`, rest];
  return `${reasonLabels.lost}: ${parts.filter(Boolean).join('; ')}`;
}

function costText(cost: CardCost, show: MoneyText['show']): string {
  const copies = counted(cost.units, 'card');
  const moved = cost.toItemId !== undefined && unitsTakenBy(cost) > 0 ? ', moved to a new row' : '';
  if (cost.amountCents === 0 && moved) return copies + moved;
  return `${cost.label || 'Added cost'}: ${show(cost.amountCents)} for ${copies}${moved}`;
}

/** "Bought 8 more, for $24.00"; "Lost or damaged: 1, which cost $20.00". */
export function stockChangeText([list, record]: StockHistoryRecord, { show }: MoneyText): string {
  if (list === 'inventory') {
    const price = record.costUnknown ? '' : ` at ${show(record.buyCents)}`;
    return `Bought ${record.quantity} more${price}, as a new batch`;
  }
  const box = paidFromBox(record) > 0 ? ', from the cash box' : '';
  switch (record.kind) {
    case 'bought':
      return `Bought ${record.units} more${record.paidCents === undefined ? '' : `, for ${show(record.paidCents)}`}${box}`;
    case 'paid':
      return `Paid ${show(record.paidCents)}${box}`;
    case 'cost':
      return costText(record, show) + box;
    case 'lost':
      return lossText(record, show);
    case 'recount':
      return `${reasonLabels.recount}: ${record.units} on hand`;
    case 'price':
      return `Buy price ${show(record.buyCents)}${record.correctsPast ? ', for past sales too' : ''}`;
  }
}
