import type { CsvCell } from '../../../utils/csv';
import type { Stock } from '../../costing/stock/stock';
import { eventsOn } from '../../model/itemEvents';
import type { Ledger } from '../../model/ledger';
import { momentAfter, type Moment } from '../../model/stamps';
import type { Role } from './reading/layouts';
import { factNames, referenceTo, sealOf, type FactName, type Facts } from './reference';

/** What a shared list says of a card. A customer's has no cost, date or notes. */
export function factsOf(stock: Stock, withCosts: boolean): Facts {
  const { name, setName, number, variant, condition, sellCents, notes } = stock.item;
  const open = {
    name,
    setName,
    number,
    variant,
    condition,
    left: stock.left,
    sellCents: sellCents || null,
  };
  if (!withCosts) return open;
  const costs = !stock.costUnknown && {
    buyCents: stock.buyCents,
    totalCents: stock.leftCents,
  };
  return { ...open, ...costs, acquiredAt: stock.heldSince, notes };
}

/** Each fact's column, and the role in which a list is read. */
export const factColumns: Record<FactName, [header: string, role: Role]> = {
  name: ['Name', 'name'],
  setName: ['Set', 'set'],
  number: ['Number', 'number'],
  variant: ['Variant', 'variant'],
  condition: ['Condition', 'condition'],
  left: ['Quantity', 'quantity'],
  sellCents: ['Sell price', 'price'],
  buyCents: ['Buy price', 'cost'],
  // The copies of a lot may not cost a whole number of cents each.
  totalCents: ['Total cost', 'totalCost'],
  acquiredAt: ['Acquired', 'acquired'],
  notes: ['Notes', 'notes'],
};

const PRIVATE: readonly FactName[] = ['buyCents', 'totalCents', 'acquiredAt', 'notes'];

interface Options {
  withCosts: boolean;
  currency: string;
  moment: Moment;
}

/** The header of a list of these cards, and the function that gives each one's row. */
export function sharedList(
  ledger: Ledger,
  rows: readonly Stock[],
  { withCosts, currency, moment }: Options,
) {
  const names = factNames.filter(name => withCosts || !PRIVATE.includes(name));
  const device = sealOf(moment.deviceId);
  function rowOf(stock: Stock): CsvCell[] {
    const facts = factsOf(stock, withCosts);
    // The count is later than all that it knew of, though another phone's clock ran fast.
    const time = momentAfter(moment, eventsOn(ledger.itemEvents.get(stock.item.id))).now;
    const cells = names.map(name => {
      const value = facts[name];
      return typeof value === 'number' && name !== 'left' ? { cents: value } : value;
    });
    return [
      ...cells,
      currency,
      referenceTo(stock.item.id, facts, { time, device, rows: rows.length }),
    ];
  }
  const header = [...names.map(name => factColumns[name][0]), 'Currency', 'Card Shop Point id'];
  return { header, rowOf };
}
