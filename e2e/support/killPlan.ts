import type { Page } from '@playwright/test';
import { Shop } from '../../test/shop';
import { button, choice, dayKey, dollars, field, fillEntry, linkCard, openTab } from './app';
import { typeRows } from './deals';

export const CARD = { name: 'Charizard', buyCents: 1000, sellCents: 2500, left: 1000 };
/** What the sale that the refunds come off took, which is more than they can add up to. */
export const BIG_SALE_CENTS = 90_000_000;

/** `cents` and `name` are unique, so that a toast confirms this record and no other. */
export interface Planned {
  kind: keyof typeof kinds;
  cents: number;
  name: string;
  method: string;
  linked: boolean;
  /** From just before the tap that saves until after the save is filed. */
  killAfterMs?: number;
  /** How long the seller waits before that tap. A draft is written at such a pause. */
  pauseMs: number;
  confirmed: boolean;
}

interface Kind {
  /** Goes from Sell to the last tap, which is on `save`, or else on Done. */
  fill(page: Page, record: Planned): Promise<unknown>;
  save?: string;
  toast(record: Planned): string;
  /** Its copies in an export: one list for each record that the one change stores. */
  copies(file, record: Planned): unknown[][];
}

const typed = (cents: number) => (cents / 100).toFixed(2);
const noted = (list, { name }: Planned) => list.filter(({ notes }) => notes === name);

const entry = (action: string, list: string, linkField?: string): Kind => ({
  async fill(page, { cents, method, name, linked }) {
    await button(page, action).click();
    await fillEntry(page, { amount: typed(cents), method, notes: name });
    if (linked) await linkCard(page, CARD.name, linkField);
  },
  toast: ({ cents }) => `${dollars(cents)},`,
  copies: (file, record) => [noted(file[list], record)],
});

const sale = entry('Complete Sale', 'orders');

export const kinds = {
  sale,
  buyIn: entry('Buy-in', 'deals'),
  trade: entry('Trade-in', 'deals', 'Cards given'),
  split: {
    ...sale,
    async fill(page, record) {
      await sale.fill(page, { ...record, method: 'Cash' });
      await button(page, 'More ways to pay').click();
      await choice(page, 'Split').click();
      await field(page, 'Cash').fill('1');
      await button(page, 'Use this split').click();
    },
  },
  pricedLot: {
    async fill(page, { cents, name }) {
      await button(page, 'Buy-in').click();
      await button(page, 'Price the cards').click();
      await typeRows(page, [[name, '5']]);
      await fillEntry(page, { amount: typed(cents) });
    },
    toast: sale.toast,
    copies: (file, { cents, name }) => [
      file.deals.filter(({ paidCents }) => paidCents === cents),
      file.inventory.filter(item => item.name === name),
    ],
  },
  refund: {
    async fill(page, { cents }) {
      await openTab(page, 'History');
      await field(page, 'Search').fill('collection');
      await button(page, /^Sale, Collection/).click();
      await button(page, 'Refund').click();
      await field(page, 'Amount').fill(typed(cents));
    },
    toast: ({ cents }) => `Refunded ${dollars(cents)}`,
    copies: (file, { cents }) => [(file.refunds ?? []).filter(one => one.amountCents === cents)],
  },
  loss: {
    async fill(page, { name }) {
      await openTab(page, 'Inventory');
      await field(page, 'Search inventory').fill(name);
      await button(page, new RegExp(`^${name}, `)).click();
      await button(page, 'Edit').click();
      await field(page, 'Quantity').fill('0');
      await button(page, 'Done').click();
    },
    save: 'Lost or damaged',
    toast: ({ name }) => `${name} saved`,
    copies(file, { name }) {
      const { id } = file.inventory.find(item => item.name === name);
      return [(file.stockChanges ?? []).filter(({ itemId }) => itemId === id)];
    },
  },
  show: {
    async fill(page, { name }) {
      await openTab(page, 'History');
      for (const step of ['Calendar', 'Shows']) await button(page, step).click();
      await button(page, 'Name a show').first().click();
      await field(page, 'Name').fill(name);
    },
    toast: () => 'Show saved',
    copies: (file, { name }) => [(file.shows ?? []).filter(show => show.name === name)],
  },
} satisfies Record<string, Kind>;

/**
 * Each kind in turn, so that a short run has them all. Each third record meets a kill after a pause,
 * and from the second round on the other sales meet one in a rush, with none.
 */
export function plan(length: number, random: () => number): Planned[] {
  const names = Object.keys(kinds) as Planned['kind'][];
  return Array.from({ length }, (_, index) => {
    const kind = names[index % names.length];
    const pauses = index % 3 === 1;
    const rushes = !pauses && index >= names.length && ['sale', 'split'].includes(kind);
    return {
      kind,
      cents: 101 * (index + 1),
      name: `Record ${1000 + index}`,
      method: ['Cash', 'Venmo', 'Zelle', 'PayPal'][Math.floor(random() * 4)],
      linked: ['sale', 'split', 'trade'].includes(kind) && random() < 0.5,
      killAfterMs: pauses || rushes ? random() * 300 : undefined,
      pauseMs: pauses ? 400 : 0,
      confirmed: false,
    };
  });
}

/** What the plan needs beforehand: the card that it links, a sale to refund, and cards to lose. */
export function shopFor(records: Planned[]) {
  const shop = new Shop().on(dayKey(), '00:00');
  shop.addItem(CARD);
  shop.sell(BIG_SALE_CENTS, { cardNames: ['Collection'] });
  for (const { kind, name } of records) if (kind === 'loss') shop.addItem({ name });
  return shop;
}
