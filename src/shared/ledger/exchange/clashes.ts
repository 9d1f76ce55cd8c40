import differenceBy from 'lodash-es/differenceBy';
import partition from 'lodash-es/partition';
import uniq from 'lodash-es/uniq';
import { overlaps } from '../../utils/dates/monthGrid';
import { inSlices, type Steps } from '../../utils/steps';
import { foldText, sameName } from '../../utils/text';
import { itemsOfDeal } from '../changes/dealCards';
import { isOverRefunded } from '../changes/refunds';
import { dealOf, holdingOf } from '../costing/stock/holding';
import { stockOf, type Stock } from '../costing/stock/stock';
import { eventsOn } from '../model/itemEvents';
import type { Ledger } from '../model/ledger';
import { findTransaction, payoutsIn, refundedSales, refundsOf } from '../model/lookup';
import {
  isLive,
  type Deal,
  type InventoryItem,
  type Order,
  type Payout,
  type Show,
} from '../model/records';
import { showsOf } from '../reports/shows';

/** What two devices' work comes to together, and did not before the import. */
export interface Clashes {
  oversold: Stock[];
  /** Cards that one device recorded as lost, and that had gone on the other too. */
  notLost: Stock[];
  /** Sales of cards whose deal is deleted. */
  fromDeletedDeals: Order[];
  /** Sales whose refunds hold more money, or other cards, than they do. */
  overRefunded: Order[];
  /** Deleted sales whose refunds therefore stop counting. */
  refundsVoided: Order[];
  /** Deals to which each device added cards that the other lacked. */
  stockedOnBoth: Deal[];
  /** New shows that have the name of one that is here, and a day in common with it. */
  namedOnBoth: Show[];
  /** Payouts to a name that no card has, as when one device renamed the owner. */
  strayPayouts: Payout[];
}

function salesOfDeletedDeal(ledger: Ledger, item: InventoryItem | undefined): Order[] {
  if (!item || !dealOf(ledger, item)?.deletedAt) return [];
  return eventsOn(ledger.itemEvents.get(item.id)).filter(event => event.kind === 'sale');
}

/** Whether the imported file has a record. */
type InFile = (id: string) => boolean;

function refundClashes(before: Ledger, after: Ledger, inFile: InFile) {
  const [live, deleted] = partition(refundedSales(after), isLive);
  return {
    overRefunded: live
      .filter(sale => isOverRefunded(after, sale))
      .filter(sale => {
        const old = findTransaction(before, sale);
        return old?.kind !== 'sale' || !isOverRefunded(before, old);
      }),
    refundsVoided: deleted.filter(sale => {
      const [old, known] = [findTransaction(before, sale), refundsOf(before, sale.id)];
      if (!old) return false;
      return isLive(old)
        ? known.some(({ id }) => !inFile(id))
        : known.length < refundsOf(after, sale.id).length;
    }),
  };
}

function namedOnBoth(before: Ledger, after: Ledger): Show[] {
  const [known, added] = partition(showsOf(after), show => before.shows.get(show.id));
  return added.filter(show =>
    known.some(other => sameName(show.name, other.name) && overlaps(show, other)),
  );
}

function stockedOnBoth(before: Ledger, after: Ledger, inFile: InFile): Deal[] {
  return before.deals.values().filter(deal => {
    const items = isLive(deal) ? itemsOfDeal(after, deal) : [];
    return items.some(({ id }) => !inFile(id)) && items.some(({ id }) => !before.items.get(id));
  });
}

function strayPayoutsIn(ledger: Ledger): Payout[] {
  const payouts = payoutsIn(ledger);
  if (payouts.length === 0) return [];
  const terms = ledger.items.values().flatMap(item => [item, ...(item.earlierTerms ?? [])]);
  const owners = new Set(uniq(terms.flatMap(each => each.owner ?? [])).map(foldText));
  return payouts.filter(payout => !owners.has(foldText(payout.owner)));
}

export function* clashesBetween(
  before: Ledger,
  after: Ledger,
  inFile: InFile,
  span: [number, number],
): Steps<Clashes> {
  const oversold: Stock[] = [];
  const notLost: Stock[] = [];
  const fromDeletedDeals = new Set<Order>();
  yield* inSlices(after.items.values(), span, items => {
    for (const item of items.filter(({ id }) => after.itemEvents.get(id))) {
      const old = before.items.get(item.id);
      const stock = stockOf(after, item);
      const known = stock.oversold > 0 && old ? stockOf(before, old).oversold : 0;
      if (stock.listed && stock.oversold > known) oversold.push(stock);
      const overLost = holdingOf(after, item).count.notLost;
      if (overLost > 0 && overLost > (old ? holdingOf(before, old).count.notLost : 0)) {
        notLost.push(stock);
      }
      const seen = new Set(salesOfDeletedDeal(before, old).map(sale => sale.id));
      for (const sale of salesOfDeletedDeal(after, item)) {
        if (!seen.has(sale.id)) fromDeletedDeals.add(sale);
      }
    }
  });
  return {
    oversold,
    notLost,
    fromDeletedDeals: [...fromDeletedDeals],
    ...refundClashes(before, after, inFile),
    stockedOnBoth: stockedOnBoth(before, after, inFile),
    namedOnBoth: namedOnBoth(before, after),
    strayPayouts: differenceBy(strayPayoutsIn(after), strayPayoutsIn(before), 'id'),
  };
}
