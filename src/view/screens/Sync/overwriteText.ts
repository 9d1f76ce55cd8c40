import { linesOf } from '../../../shared/ledger/costing/lines';
import { cashFlowOf, paymentsOf } from '../../../shared/ledger/costing/profit';
import { fixedWhenStocked } from '../../../shared/ledger/costing/spread';
import type { Overwrite } from '../../../shared/ledger/exchange/merge';
import type { Ledger } from '../../../shared/ledger/model/ledger';
import { lists } from '../../../shared/ledger/model/lists';
import {
  isLive,
  kindLabels,
  methodLabels,
  type Line,
  type StoredRecord,
} from '../../../shared/ledger/model/records';
import { ownerOf } from '../../../shared/ledger/photos/photos';
import { titleOf } from '../../../shared/ledger/reports/recordText';
import type { dateText } from '../../../shared/utils/dateText';
import type { MoneyText } from '../../../shared/utils/moneyText';
import { kindLooks } from '../../elements/records/kindLooks';
import { stockChangeText } from '../../elements/records/stockText';

export interface Wording {
  /** For the names of cards. */
  ledger: Ledger;
  money: MoneyText;
  dates: ReturnType<typeof dateText>;
}

/** A record in a few words: its kind, what it holds and its day. */
export function nameOf(stored: StoredRecord, { ledger, dates }: Wording): string {
  const [list, record] = stored;
  const day = 'dayKey' in record ? `, ${dates.short(record.dayKey)}` : '';
  switch (list) {
    case 'orders':
    case 'deals':
      return `${kindLabels[record.kind]} of ${titleOf(record)}${day}`;
    case 'inventory':
      return `Card ${record.name}`;
    case 'shows':
      return `Show ${record.name}`;
    case 'dailyCosts':
      return `Daily cost ${record.label}${day}`;
    case 'stockChanges':
      return `Stock change of ${ledger.items.get(record.itemId)?.name ?? 'a card'}${day}`;
    case 'photos': {
      const owner = ownerOf(ledger, record);
      return `Photo${owner ? ` of ${'name' in owner ? owner.name : titleOf(owner)}` : ''}${day}`;
    }
    case 'refunds':
    case 'cashCounts':
      return lists[list].label + day;
  }
}

/** What the seller typed in a record, by the name of each field. */
function fieldsOf(stored: StoredRecord, { ledger, money, dates }: Wording) {
  const [list, record] = stored;
  const amount = (cents?: number | null) => (typeof cents === 'number' ? money.show(cents) : '');
  const cards = (lines: Line[]) => lines.map(line => `${line.units} × ${line.name}`).join(', ');
  switch (list) {
    case 'orders':
    case 'deals': {
      const flow = cashFlowOf(record);
      const parts = paymentsOf(record);
      return {
        [kindLooks[record.kind].amount]: amount(record.kind === 'buyin' ? record.paidCents : flow),
        'Payment method': parts
          .map(
            part => methodLabels[part.method] + (parts.length > 1 ? ` ${amount(part.cents)}` : ''),
          )
          .join(', '),
        'Card count': String(record.cardCount),
        'Card names': record.cardNames.join(', '),
        'Linked cards': cards(linesOf(ledger, record)),
        'Other cost': amount(record.otherCostCents),
        Notes: record.notes,
      };
    }
    case 'inventory':
      return {
        Name: record.name,
        Set: record.setName,
        Number: record.number,
        Variant: record.variant,
        Condition: record.condition,
        'Buy price': amount(record.dealId ? fixedWhenStocked(record) : record.buyCents),
        'Sell price': amount(record.sellCents),
        Quantity: String(record.quantity),
        Acquired: dates.short(record.acquiredAt),
        Notes: record.notes,
      };
    case 'stockChanges':
      return { Change: stockChangeText(stored, money) };
    case 'refunds':
      return {
        Amount: amount(record.amountCents),
        'Payment method': methodLabels[record.method],
        'Cards back': String(record.cardCount),
      };
    case 'dailyCosts':
      return {
        Label: record.label,
        Amount: amount(record.amountCents),
        'From the cash box': record.fromBox ? 'yes' : 'no',
      };
    case 'cashCounts':
      return { Float: amount(record.floatCents), Counted: amount(record.countedCents) };
    case 'shows':
      return { Name: record.name, From: dates.short(record.from), To: dates.short(record.to) };
    case 'photos':
      return {};
  }
}

/** What an import changes in a record, a line for each thing. */
export function changesIn({ was, now }: Overwrite, wording: Wording): string[] {
  const [before = {}, after = {}]: Record<string, string | null | undefined>[] = [was, now].map(
    stored => fieldsOf(stored, wording),
  );
  if (!isLive(now[1])) {
    const [first] = was[0] === 'inventory' || was[0] === 'shows' ? [] : Object.values(before);
    return [isLive(was[1]) ? `Will be deleted${first ? `: ${first}` : ''}` : 'Stays deleted'];
  }
  const lines = Object.keys(after)
    .filter(name => (before[name] || '') !== (after[name] || ''))
    .map(name => `${name}: ${before[name] || 'none'} → ${after[name] || 'none'}`);
  if (!isLive(was[1])) return ['Comes back, though it is deleted here', ...lines];
  return lines.length > 0 ? lines : ['Saved again, with nothing changed'];
}
