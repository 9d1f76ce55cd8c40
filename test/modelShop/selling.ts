import range from 'lodash-es/range';
import sumBy from 'lodash-es/sumBy';
import uniqBy from 'lodash-es/uniqBy';
import { linesOf, type Line } from '../../src/shared/ledger/model/lines';
import type { Order } from '../../src/shared/ledger/model/records';
import { listStock } from '../../src/shared/ledger/reports/stock/inventory';
import { Shop } from '../shop';
import { dollars, refundAtTill, tidy, Till } from '../till';
import { out, withTax, World, type CardKind, type Sale, type Sold } from './world';

// What happens at the table, and what the seller then taps.

const typed = (cents: number) => dollars.typed(cents);

/** Whether a line on the screen is of these copies, as a seller would tell. */
function isLineOf({ kind, rung }: Sold, line: Line): boolean {
  if (line.itemId) return line.itemId === kind.id;
  if (rung === 'amount') return line.valueCents === kind.sticker;
  return rung === 'name' ? line.name === kind.name : !line.name && line.valueCents === undefined;
}

/** Rings these cards, each in a way that the phone allows. */
function ring(world: World, phone: Shop, kinds: CardKind[]) {
  const till = new Till(phone);
  // The friend is owed by the sticker, so such a sale is rung at its stickers.
  const exact = kinds.some(kind => kind.consigned);
  const cards = kinds.map((kind, at): Sold => {
    const last = at === kinds.length - 1;
    let rung = world.pick([
      'chip',
      'chip',
      'amount',
      ...(exact ? [] : ['name']),
      ...(last && !exact ? ['count', 'count'] : []),
    ]) as Sold['rung'];
    let copies = 1;
    if (rung === 'name') till.step('addName', 'mine', kind.name);
    else if (rung === 'count') {
      copies += world.upTo(Math.min(2, kind.onTable - 1));
      range(at === 0 ? copies - 1 : copies).forEach(() => till.step('stepCount', 1));
    } else {
      till.keys(typed(kind.sticker));
      if (rung === 'chip' && till.chips.some(item => item.id === kind.id)) {
        till.chip({ id: kind.id });
      } else {
        rung = 'amount';
        till.step('add');
      }
    }
    if (!world.upTo(5)) till.held();
    return { kind, copies, back: 0, rung, told: rung === 'chip' };
  });
  const stickers = sumBy(cards, sold => sold.copies * sold.kind.sticker);
  const price = stickers - (exact ? 0 : 100 * world.upTo(1) * world.upTo(3));
  const total = withTax(world, price);
  if (till.due !== total) {
    if (world.upTo(1)) till.total(typed(price));
    else if (till.keys(typed(price)).step('done').question) till.step('answer', 'total');
  }
  const cash = world.upTo(2) > 0;
  if (!cash) till.step('payBy', 'venmo');
  return { ref: till.done(), price, total, cash, cards };
}

const someKinds = (world: World) =>
  uniqBy(
    range(1 + world.upTo(2)).flatMap(
      () => world.pick(world.kinds.filter(kind => kind.onTable > 0)) ?? [],
    ),
    // A chip would be taken for the card that has just been named.
    kind => kind.rowName ?? kind.name,
  );

/** Tells the books what a card was: links it if it has a row, and otherwise types its cost. */
export function tell(world: World, phone: Shop, sale: Sale, sold: Sold) {
  const order = phone.record(sale.ref) as Order;
  const line = linesOf(phone.ledger, order).find(each => isLineOf(sold, each));
  const item = sold.kind.id && phone.item({ id: sold.kind.id });
  if (
    sold.kind.id &&
    (!item || phone.stockOf(item).left < sold.copies - (sale.refunds.has(phone) ? sold.back : 0))
  ) {
    return;
  }
  const step = item
    ? (['link', line.id, item, sold.copies] as const)
    : (['editLine', 'mine', line.id, { cost: typed(sold.copies * sold.kind.paid) }] as const);
  if (world.upTo(1)) tidy(phone, order, ...step);
  else new Till(phone, order).step(...step).done();
  sold.told = true;
  sale.edits = new Set([phone]);
}

export const selling = {
  stockUp(world: World) {
    const kind = world.newKind({ onTable: 1 + world.upTo(4) });
    if (!world.upTo(3)) return;
    const { name, sticker, paid, onTable } = kind;
    kind.id = world.phone().addItem({ name, sellCents: sticker, buyCents: paid, left: onTable }).id;
  },

  sell(world: World) {
    const [phone, kinds] = [world.phone(), someKinds(world)];
    if (kinds.length === 0) return;
    const rung = ring(world, phone, kinds);
    for (const sold of rung.cards) sold.kind.onTable -= sold.copies;
    if (rung.cash) world.cashInBox += rung.total;
    world.sales.push({ ...rung, refunded: 0, edits: new Set([phone]), refunds: new Set([phone]) });
  },

  /** The customer walks away after all. */
  ringByMistake(world: World) {
    const [phone, kinds] = [world.phone(), someKinds(world)];
    if (kinds.length === 0) return;
    const { ref } = ring(world, phone, kinds);
    if (world.upTo(1)) phone.undo();
    else phone.remove(ref);
  },

  correctTotal(world: World) {
    const phone = world.phone();
    const sale = world.pick(
      world.sales.filter(
        each =>
          each.edits.has(phone) &&
          each.refunded === 0 &&
          !each.cards.some(sold => sold.kind.consigned),
      ),
    );
    if (!sale) return;
    sale.price += 100 * world.upTo(3);
    const more = withTax(world, sale.price) - sale.total;
    sale.total += more;
    if (sale.cash) world.cashInBox += more;
    new Till(phone, sale.ref).total(typed(sale.price)).done();
    sale.edits = new Set([phone]);
  },

  tidyUp(world: World) {
    const phone = world.phone();
    const sale = world.pick(
      world.sales.filter(each => each.edits.has(phone) && each.cards.some(sold => !sold.told)),
    );
    if (sale) tell(world, phone, sale, world.pick(sale.cards.filter(sold => !sold.told)));
  },

  estimate(world: World) {
    const phone = world.phone();
    const stored = phone.estimate(60).map(([, estimate]) => estimate.orderId);
    if (!world.upTo(3)) return phone.undo();
    for (const sale of world.sales) if (stored.includes(sale.ref.id)) sale.rate = 60;
  },

  refund(world: World) {
    const phone = world.phone();
    const sale = world.pick(
      world.sales.filter(each => each.refunds.has(phone) && each.cards.some(out)),
    );
    if (!sale) return;
    const sold = world.pick(sale.cards.filter(out));
    const copies = 1 + world.upTo(out(sold) - 1);
    const lines = linesOf(phone.ledger, phone.record(sale.ref));
    const mine = lines.find(line => isLineOf(sold, line));
    // The seller hands back whatever the sheet says.
    const { amountCents } = refundAtTill(phone, sale.ref as Order, line =>
      line.id === mine.id ? copies : 0,
    );
    if (!world.upTo(5)) return phone.undo();
    sold.back += copies;
    sold.kind.onTable += copies;
    sale.refunded += amountCents;
    if (sale.cash) world.cashInBox -= amountCents;
    sale.refunds = new Set([phone]);
  },

  clearSoldOutRow(world: World) {
    const phone = world.phone();
    const rows = listStock(phone.ledger, {
      filter: 'sold',
      sort: 'name',
      query: '',
      today: phone.today,
    });
    // A row stays while a sale of its card has yet to be linked to it.
    const awaited = world.sales.flatMap(sale =>
      sale.cards.filter(sold => !sold.told).map(sold => sold.kind.id),
    );
    const row = world.pick(rows.filter(({ item }) => !awaited.includes(item.id)));
    if (row) phone.removeItem(row.item);
  },

  nextDay: (world: World) => world.phone(24),

  swap: (world: World) => world.swap(),
};
