import difference from 'lodash-es/difference';
import sumBy from 'lodash-es/sumBy';
import { counted } from '../../utils/text';
import { movementOf, paidFromBox, type Figures } from '../costing/bookEntries';
import { costOfLines } from '../costing/lineCosts';
import { untrackedOf } from '../costing/profit';
import { settle } from '../costing/settle';
import { stockOf, type Stock } from '../costing/stock/stock';
import { eventsOn } from '../model/itemEvents';
import type { Ledger } from '../model/ledger';
import { storedVersion } from '../model/lookup';
import { isLive, type InventoryItem, type StoredRecord } from '../model/records';

/** What a change does besides storing its own records, from the ledger before and after it. */
export interface Effects {
  /** Units that come back to stock, and units that leave it. */
  returning: number;
  leaving: number;
  /** Units that are no longer sold or traded, and stay out as their row or deal is deleted. */
  notReturning: number;
  /** How many more units are oversold. Below zero for fewer. */
  oversold: number;
  /** How many other records get another cost. */
  recosted: { items: number; sales: number; trades: number; losses: number };
  /** How the net profit of those records moves. */
  profitCents: number;
  /** How their sales tax and their payment fees move. */
  taxCents: number;
  feeCents: number;
  /** How what is due to the owners of consigned cards moves, in all. */
  owedCents: number;
  /** How the net profit of a deal that it changes moves: a trade's gain, less its fee. */
  dealCents: number;
  /** Cost that is on no card afterwards, and was on one before. */
  untrackedCents: number;
  voidedRefunds: number;
  /** The cost of the units that it writes off. */
  lossCents: number;
  /** What its stock changes take from the cash box. Below zero for what they give back. */
  boxCents: number;
  /** What the cash box paid for the cards of a deal that it deletes. */
  stillPaidCents: number;
}

const figuresOf = (stored: StoredRecord | undefined) =>
  (stored && movementOf(stored))?.figures ?? {};

/** The cost that a record carries, as against its other caches. */
function costIn(stored: StoredRecord | undefined): number | undefined {
  if (stored?.[0] === 'inventory') return stored[1].lotCents;
  if (stored?.[0] === 'deals') return costOfLines(stored[1].lines ?? []);
  const { soldCostCents = 0, lossCents = 0 } = figuresOf(stored);
  return soldCostCents + lossCents;
}

function freedAndNotBack(was: Stock, now: Stock): number {
  if (isLive(now.item) && !now.dealDeleted) return 0;
  const out = ({ sold, traded, oversold }: Stock) => sold + traded - oversold;
  return Math.max(0, out(was) - out(now) - Math.max(0, now.left - was.left));
}

const paidOn = (ledger: Ledger, { id }: InventoryItem) =>
  sumBy(eventsOn(ledger.itemEvents.get(id)), event =>
    'itemId' in event && event.itemId === id ? paidFromBox(event) : 0,
  );

export function effectsOf(ledger: Ledger, change: readonly StoredRecord[]): Effects {
  const { ledger: after, records, reached } = settle(ledger, change);
  const own = new Set(change.map(stored => stored[1].id));
  const stocks = [...reached].flatMap(id => {
    const [was, now] = [ledger.items.get(id), after.items.get(id)];
    return was && now ? [{ was: stockOf(ledger, was), now: stockOf(after, now) }] : [];
  });
  const growth = (of: (stock: Stock) => number) => stocks.map(({ was, now }) => of(now) - of(was));
  const others = records.filter(([, record]) => !own.has(record.id) && isLive(record));
  const voided = others.filter(([list, record]) => list === 'refunds' && record.voided);
  const recosted = others.filter(
    stored => !voided.includes(stored) && costIn(stored) !== costIn(storedVersion(ledger, stored)),
  );
  const counting = difference(others, voided);
  const rise = (some: StoredRecord[], figure: keyof Figures) =>
    sumBy(
      some,
      stored =>
        (figuresOf(stored)[figure] ?? 0) - (figuresOf(storedVersion(ledger, stored))[figure] ?? 0),
    );
  const ownDeals = records.filter(([list, record]) => list === 'deals' && own.has(record.id));
  const countOf = (name: StoredRecord[0]) => recosted.filter(([list]) => list === name).length;
  const recostedSplits = stocks.filter(
    ({ was, now }) =>
      now.item.splitFrom !== undefined &&
      !change.some(([, record]) => 'itemId' in record && record.itemId === now.item.id) &&
      now.left === was.left &&
      now.leftCents !== was.leftCents,
  );
  const fromBox = (stored: StoredRecord | undefined) =>
    stored?.[0] === 'stockChanges' && isLive(stored[1]) ? paidFromBox(stored[1]) : 0;
  const dealIds = new Set(stocks.flatMap(({ now }) => now.item.dealId ?? []));
  const untrackedIn = (each: Ledger, id: string) => {
    const deal = each.deals.get(id);
    return deal && isLive(deal) && !own.has(id) ? untrackedOf(each, deal) : 0;
  };
  return {
    returning: sumBy(
      growth(stock => stock.left),
      units => Math.max(0, units),
    ),
    leaving: sumBy(
      growth(stock => stock.left),
      units => Math.max(0, -units),
    ),
    notReturning: sumBy(stocks, ({ was, now }) => freedAndNotBack(was, now)),
    oversold: sumBy(growth(stock => stock.oversold)),
    recosted: {
      items:
        recosted.filter(([list, record]) => list === 'inventory' && stockOf(after, record).listed)
          .length + recostedSplits.length,
      sales: countOf('orders'),
      trades: countOf('deals'),
      losses: countOf('stockChanges'),
    },
    profitCents: rise(counting, 'netCents'),
    taxCents: rise(counting, 'taxCents'),
    feeCents: rise(counting, 'feeCents'),
    owedCents: rise(records, 'owedCents'),
    dealCents: rise(ownDeals, 'netCents'),
    untrackedCents: sumBy([...dealIds], id => untrackedIn(after, id) - untrackedIn(ledger, id)),
    voidedRefunds: voided.length,
    boxCents: sumBy(change, stored => fromBox(stored) - fromBox(storedVersion(ledger, stored))),
    stillPaidCents: sumBy(stocks, ({ was, now }) =>
      now.dealDeleted && !was.dealDeleted ? paidOn(after, now.item) : 0,
    ),
    lossCents: sumBy(
      records,
      stored => (own.has(stored[1].id) && movementOf(stored)?.figures.lossCents) || 0,
    ),
  };
}

type Show = (cents: number) => string;

const sentences = (all: (string | false)[]) => all.filter(sentence => sentence !== false);

/** What a change does to other records' costs, in sentences. */
export function costSentences(effects: Effects, show: Show): string[] {
  const { recosted, profitCents, taxCents, feeCents, untrackedCents } = effects;
  const moves = (what: string, cents: number) =>
    cents !== 0 && `${what} ${cents > 0 ? 'rises' : 'falls'} by ${show(Math.abs(cents))}.`;
  const parts = sentences([
    recosted.items > 0 && counted(recosted.items, 'inventory item'),
    recosted.sales > 0 && counted(recosted.sales, 'past sale'),
    recosted.trades > 0 && counted(recosted.trades, 'past trade'),
    recosted.losses > 0 && counted(recosted.losses, 'write-off'),
  ]);
  return sentences([
    parts.length > 0 &&
      `This corrects the cost of ${parts.join(', ').replace(/, ([^,]*)$/, ' and $1')}.`,
    moves('Sales tax', taxCents),
    moves('The total of payment fees', feeCents),
    moves('What you owe for consigned cards', effects.owedCents),
    moves('Past profit', profitCents + effects.dealCents),
    untrackedCents > 0 && `${show(untrackedCents)} will count as spent on untracked stock.`,
    effects.boxCents < 0 &&
      `${show(-effects.boxCents)} no longer counts as paid from the cash box.`,
    effects.stillPaidCents > 0 &&
      `${show(effects.stillPaidCents)} that the cash box paid for added costs stays paid.`,
  ]);
}

/** What a change does to stock and to refunds, in sentences. */
export function stockSentences(effects: Effects): string[] {
  const { returning, notReturning, leaving, oversold, voidedRefunds } = effects;
  return sentences([
    returning > 0 && `${counted(returning, 'card')} will return to stock.`,
    notReturning > 0 &&
      `${counted(notReturning, 'card')} will not return to stock, as the row or its deal was deleted.`,
    leaving > 0 && `${counted(leaving, 'unsold card')} will leave inventory.`,
    oversold > 0 && `${counted(oversold, 'card')} will be oversold.`,
    oversold < 0 && `${counted(-oversold, 'card')} will no longer be oversold.`,
    voidedRefunds > 0 && `Its ${voidedRefunds === 1 ? 'refund' : 'refunds'} will no longer count.`,
  ]);
}

/** What writing off copies of a card does to profit. A consigned card costs what its owner is then due. */
export function lossSentence({ lossCents }: Effects, stock: Stock, show: Show): string {
  if (stock.costUnknown) return 'Their cost is not known.';
  const owed = stock.item.owner === undefined ? '' : `, and ${stock.item.owner} is owed their part`;
  return `${show(lossCents)} comes off today’s profit${owed}.`;
}
