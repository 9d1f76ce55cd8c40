import { moneyReasonLabels } from '../../../shared/ledger/costing/bookEntries';
import { isRate, rateName } from '../../../shared/ledger/costing/rates';
import type { Overwrite } from '../../../shared/ledger/exchange/merge';
import { labelledFields } from '../../../shared/ledger/model/describe';
import type { About } from '../../../shared/ledger/model/fields';
import type { Ledger } from '../../../shared/ledger/model/ledger';
import { lists } from '../../../shared/ledger/model/lists';
import {
  isLive,
  kindLabels,
  methodLabels,
  type Method,
  type StoredRecord,
} from '../../../shared/ledger/model/records';
import { ownerOf } from '../../../shared/ledger/photos/photos';
import { titleOf } from '../../../shared/ledger/reports/recordText';
import type { dateText } from '../../../shared/utils/dates/dateText';
import type { MoneyText } from '../../../shared/utils/moneyText';
import { percentText } from '../../elements/records/percentText';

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
    case 'prices':
      return `Sell price of ${ledger.items.get(record.itemId)?.name ?? 'a card'}`;
    case 'shopSettings':
      if (isRate(record)) return `${rateName(record)} from ${dates.short(record.from)}`;
      return record.kind === 'pin'
        ? `Pin of ${ledger.items.get(record.itemId)?.name ?? 'a card'}`
        : 'My own rate';
    case 'cashMoves':
      return moneyReasonLabels[record.kind] + day;
    case 'payouts':
      return `Payout to ${record.owner}${day}`;
    case 'photos': {
      const owner = ownerOf(ledger, record);
      return `Photo${owner ? ` of ${'name' in owner ? owner.name : titleOf(owner)}` : ''}${day}`;
    }
    default:
      return lists[list].label + day;
  }
}

function valueText(about: About, value: unknown, wording: Wording): string {
  if (value === undefined || value === null) return '';
  if (Array.isArray(value)) return value.map(each => valueText(about, each, wording)).join(', ');
  if (typeof value === 'object') {
    return Object.values(textsOf(about, value, wording))
      .filter(Boolean)
      .join(' ');
  }
  switch (about.unit) {
    case 'money':
      return wording.money.show(Number(value));
    case 'percent':
      return percentText(Number(value));
    case 'day':
      return wording.dates.short(String(value));
    case 'method':
      return methodLabels[value as Method];
    case 'flag':
      return value ? 'yes' : '';
    default:
      return String(value);
  }
}

/** What the seller typed in an object, by the label of each field. */
function textsOf(about: About, record: object, wording: Wording): Record<string, string> {
  return Object.fromEntries(
    labelledFields(about, record).map(field => [
      field.label,
      valueText(field.about, field.value, wording),
    ]),
  );
}

/** The first thing typed in a record that its name does not say, which is mostly its amount. */
export function detailOf(stored: StoredRecord, wording: Wording): string | undefined {
  const name = nameOf(stored, wording);
  const texts = Object.values(textsOf(lists[stored[0]].schema.about, stored[1], wording));
  return texts.find(text => !name.includes(text));
}

/** What an import changes in a record, a line for each thing. */
export function changesIn({ was, now }: Overwrite, wording: Wording): string[] {
  const [before = {}, after = {}] = [was, now].map(([list, record]) =>
    textsOf(lists[list].schema.about, record, wording),
  );
  if (!isLive(now[1])) {
    const first = detailOf(was, wording);
    return [isLive(was[1]) ? `Will be deleted${first ? `: ${first}` : ''}` : 'Stays deleted'];
  }
  const lines = Object.keys(after)
    .filter(name => (before[name] || '') !== (after[name] || ''))
    .map(name => `${name}: ${before[name] || 'none'} → ${after[name] || 'none'}`);
  if (!isLive(was[1])) return ['Comes back, though it is deleted here', ...lines];
  return lines.length > 0 ? lines : ['Saved again, with nothing changed'];
}
