import sumBy from 'lodash-es/sumBy';
import { counted } from '../../utils/text';
import { linesOf, stockOf } from '../costing/stock';
import type { Ledger } from '../model/ledger';
import { isLive, type StoredRecord, type Transaction } from '../model/records';
import { itemsOfDeal } from './items';

/** What deleting a record does to stock, in sentences for its confirmation. */
export function deletionEffects(ledger: Ledger, record: Transaction): string[] {
  const returned = sumBy(linesOf(ledger, record), line => line.units);
  const items = record.kind === 'sale' ? [] : itemsOfDeal(ledger, record).items;
  const stocks = items.map(item => stockOf(ledger, item));
  const leaving = sumBy(stocks, stock => stock.left);
  const gone = sumBy(stocks, stock => stock.taken);
  return [
    returned > 0 && `${counted(returned, 'card')} will return to stock.`,
    leaving > 0 && `${counted(leaving, 'unsold card')} will leave inventory.`,
    gone > 0 && `The cost and profit of the ${gone} already sold or traded will not change.`,
  ].filter(sentence => sentence !== false);
}

/** What an edit changes besides its own record, which is the first entry. Null when nothing. */
export function correctionEffects([, ...others]: readonly StoredRecord[]): string | null {
  const parts = (
    [
      ['inventory', 'inventory item'],
      ['orders', 'past sale'],
      ['deals', 'past trade'],
    ] as const
  ).flatMap(([list, noun]) => {
    const count = others.filter(entry => entry[0] === list && isLive(entry[1])).length;
    return count > 0 ? [counted(count, noun)] : [];
  });
  return parts.length > 0
    ? `This corrects the cost of ${parts.join(', ').replace(/, ([^,]*)$/, ' and $1')}.`
    : null;
}
