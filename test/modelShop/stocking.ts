import range from 'lodash-es/range';
import sum from 'lodash-es/sum';
import sumBy from 'lodash-es/sumBy';
import { changeEach } from '../../src/shared/ledger/changes/bulk';
import { planRepricing, repriced } from '../../src/shared/ledger/changes/stock/prices';
import { batchReason } from '../../src/shared/ledger/changes/stock/purchases';
import { noRepricing, priceRuleOf } from '../../src/shared/ledger/stockForms/priceForm';
import { Shop } from '../shop';
import { dollars } from '../till';
import { World, type CardKind } from './world';

// Restocking, grading, losing and repricing.

const typed = (cents: number) => dollars.typed(cents);

/** The kinds that have a row on this phone's screen. */
export const listedOn = (world: World, phone: Shop) =>
  world.kinds.filter(({ id }) => id && phone.item({ id }) && phone.stockOf({ id }).listed);

const inStockOn = (world: World, phone: Shop) =>
  listedOn(world, phone).filter(({ id, onTable }) => onTable > 0 && phone.stockOf({ id }).left > 0);

const salesOf = (world: World, kind: CardKind) =>
  world.sales.flatMap(sale => sale.cards).filter(sold => sold.kind === kind);

export const awaitsLink = (world: World, kind: CardKind) =>
  salesOf(world, kind).some(sold => !sold.told);

/** What the books make these records' cards cost, of the kinds whose copies were bought at different prices. */
export function sharedCostIn(
  world: World,
  records,
  kinds = world.kinds.filter(kind => kind.eachPaid),
) {
  const isOf = ({ itemId }) => kinds.some(kind => kind.id === itemId);
  return sumBy(records, record => {
    const cents = sumBy((record.lines ?? [record]).filter(isOf), each => each.costCents ?? 0);
    return record.kind === 'refund' ? -cents : cents;
  });
}

/** Every cent that was paid for such a kind is in a sale, in a loss or on the table, and in no two. */
export function expectSharedCostsWhole(world: World, phone: Shop) {
  const records = phone.entries.flatMap(([list, record]) =>
    ['orders', 'refunds', 'stockChanges'].includes(list) && !record.deletedAt ? record : [],
  );
  for (const kind of world.kinds.filter(each => each.eachPaid)) {
    const { left, leftCents } = phone.stockOf({ id: kind.id });
    expect(sharedCostIn(world, records, [kind]) + leftCents).toBe(sum(kind.eachPaid));
    expect(leftCents).toBeGreaterThanOrEqual(left * Math.min(...kind.eachPaid));
    expect(leftCents).toBeLessThanOrEqual(left * Math.max(...kind.eachPaid));
  }
}

/** What has been paid for such kinds, and is no longer on the table. */
export const sharedCostGone = (world: World, phone: Shop) =>
  sumBy(world.kinds, ({ id, eachPaid }) =>
    eachPaid ? sum(eachPaid) - phone.stockOf({ id }).leftCents : 0,
  );

function pay(world: World, cents: number, fromBox: boolean) {
  if (fromBox) world.cashInBox -= cents;
}

export const stocking = {
  /** Sealed boxes, whose price moves from one delivery to the next. */
  stockBoxes(world: World) {
    const kind = world.newKind({ onTable: 1 + world.upTo(4) });
    const { name, sticker: sellCents, paid: buyCents, onTable: left } = kind;
    kind.id = world.phone().addItem({ name, sellCents, buyCents, left }).id;
    Object.assign(kind, { paid: 0, eachPaid: range(left).map(() => buyCents) });
  },

  restock(world: World) {
    const phone = world.phone();
    const kind = world.pick(listedOn(world, phone));
    if (!kind) return;
    const stock = phone.stockOf({ id: kind.id });
    const [copies, fromBox] = [1 + world.upTo(2), !world.upTo(1)];
    const condition = world.pick([stock.item.condition, stock.item.condition, 'MP']);
    // The form says when they become a new batch, which then gets a sticker of its own.
    const apart = batchReason(phone.ledger, stock, { condition, dayKey: phone.today });
    const joins = apart ? world.newKind({ rowName: kind.rowName ?? kind.name }) : kind;
    const paid = joins.eachPaid ? world.upTo(kind.sticker) : joins.paid;
    const fields = {
      quantity: `${copies}`,
      buy: typed(paid),
      sell: typed(joins.sticker),
      condition,
      fromBox,
    };
    const row = phone.buyMore({ id: kind.id }, fields);
    if (!world.upTo(5)) return world.upTo(1) ? phone.undo() : phone.undoInHistory({ id: kind.id });
    joins.id = row.id;
    joins.onTable += copies;
    joins.eachPaid?.push(...range(copies).map(() => paid));
    pay(world, copies * paid, fromBox);
  },

  async grade(world: World) {
    const phone = world.phone();
    const kind = world.pick(inStockOn(world, phone).filter(each => !each.eachPaid));
    if (!kind) return;
    const [fee, fromBox] = [1 + world.upTo(3000), !world.upTo(1)];
    // A row's only copy is graded in its row, which no other phone may then take for a raw card.
    const alone = phone.stockOf({ id: kind.id }).left === 1;
    if (alone) await world.swap();
    const slab = world.newKind({
      paid: kind.paid + fee,
      consigned: kind.consigned,
      rowName: kind.rowName ?? kind.name,
    });
    const fields = {
      amount: typed(fee),
      variant: `PSA ${slab.name}`,
      sell: typed(slab.sticker),
      fromBox,
    };
    const row = phone.addCardCost({ id: kind.id }, fields);
    if (!world.upTo(5)) return phone.undo();
    Object.assign(slab, { id: row.id, onTable: 1 });
    kind.onTable -= 1;
    pay(world, fee, fromBox);
    if (row.id !== kind.id) return;
    kind.id = undefined;
    await world.swap();
  },

  async lose(world: World) {
    const phone = world.phone();
    const kind = world.pick(
      inStockOn(world, phone).filter(each => !each.consigned && !each.eachPaid),
    );
    if (!kind) return;
    const ref = { id: kind.id };
    const record = (on: Shop) =>
      on.editItem(ref, { left: on.stockOf(ref).left - 1, reason: 'lost' });
    if (!world.upTo(3)) return record(phone) && phone.undoInHistory(ref);
    // Everyone sees that the last copy is gone, and may write it off.
    const isLast = kind.onTable === 1 && !awaitsLink(world, kind);
    if (isLast) await world.swap();
    (isLast ? world.phones : [phone]).forEach(record);
    kind.onTable -= 1;
    world.lost += kind.paid;
    if (isLast) await world.swap();
  },

  /** New stickers for a card that has yet to sell. */
  async reprice(world: World) {
    const phone = world.phone();
    const kind = world.pick(
      listedOn(world, phone).filter(each => salesOf(world, each).length === 0),
    );
    if (!kind) return;
    kind.sticker = world.newKind().sticker;
    const { rule } = priceRuleOf(
      {
        ...noRepricing,
        percent: '2.5',
        direction: 'lower',
        stepCents: 100,
        minimum: typed(kind.sticker),
      },
      dollars,
    );
    phone.bulk(changeEach(planRepricing([phone.stockOf({ id: kind.id })], rule).changes, repriced));
    await world.swap();
  },
};
