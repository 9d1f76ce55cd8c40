import range from 'lodash-es/range';
import sumBy from 'lodash-es/sumBy';
import { planUndo } from '../../src/shared/ledger/exchange/stockList/undoImport';
import { applyAsTyped, shareList, withCells } from '../listImports';
import { dollars } from '../till';
import { selling } from './selling';
import { awaitsLink, listedOn } from './stocking';
import { FRIENDS_PART, World } from './world';

// Lists that come in, and lists that go out and come back.

const typed = (cents: number) => dollars.typed(cents);

export const listing = {
  /** A collection that comes with its own list, which may have a card that is in stock. */
  buyList(world: World) {
    const phone = world.phone();
    const rate = world.pick([50, 60, 70]);
    const kinds = range(1 + world.upTo(2)).map(() => world.newKind());
    const names = kinds.map(kind => kind.name);
    const held = world.pick(listedOn(world, phone));
    if (held) names[0] = kinds[0].rowName = held.rowName ?? held.name;
    for (const kind of kinds) {
      Object.assign(kind, { onTable: 1 + world.upTo(2), paid: (kind.sticker * rate) / 100 });
    }
    const rows = kinds.map((kind, at) => [names[at], kind.onTable, typed(kind.sticker)].join());
    const text = ['Name,Quantity,Price', ...rows].join('\n');
    const total = sumBy(kinds, kind => kind.onTable * kind.paid);
    const values = {
      intent: 'purchase',
      costBy: 'total',
      total: typed(total),
      buyIn: !world.upTo(1),
    } as const;
    if (!world.upTo(3)) {
      const { receipt } = applyAsTyped(phone, text, values);
      phone.bulk(planUndo(phone.ledger, receipt).change);
    }
    const { stored } = applyAsTyped(phone, text, values);
    // The helper may import it too, and so may the seller once more.
    if (!world.upTo(2)) applyAsTyped(world.phone(), text, values);
    for (const kind of kinds) {
      kind.id = stored.find(([, item]) => item.sellCents === kind.sticker)[1].id;
    }
    if (values.buyIn) world.cashInBox -= total;
  },

  /** A friend's cards come with a list, which may have a card that the seller has too. */
  takeFriendsList(world: World) {
    const phone = world.phone();
    const held = world.pick(listedOn(world, phone));
    const kind = world.newKind({ onTable: 1 + world.upTo(2), paid: 0, consigned: true });
    kind.rowName = held && (held.rowName ?? held.name);
    const row = [kind.rowName ?? kind.name, kind.onTable, typed(kind.sticker), '1'].join();
    const values = {
      intent: 'purchase',
      owner: 'Friend',
      ownerRate: `${100 * FRIENDS_PART}`,
    } as const;
    const { stored } = applyAsTyped(phone, `Name,Quantity,Price,Cost\n${row}`, values);
    kind.id = stored[0][1].id;
  },

  /** The seller's other app has the same stock, and may not have heard of what has left. */
  updateFromList(world: World) {
    const phone = world.phone();
    const rows = listedOn(world, phone).map(({ id }) => {
      const { item, left, acquired } = phone.stockOf({ id });
      return [
        item.name,
        item.variant,
        item.condition,
        world.pick([left, acquired]),
        typed(item.sellCents),
      ].join();
    });
    if (rows.length === 0) return;
    const text = ['Name,Variant,Condition,Quantity,Price', ...rows.reverse()].join('\n');
    const { outcome } = applyAsTyped(phone, text, { intent: 'update', recount: true });
    expect(outcome.additions).toEqual([]);
  },

  /** Stocktaking in a spreadsheet finds one more copy, and sales go on before the list comes back. */
  async countInSharedList(world: World) {
    const phone = world.phone();
    const byHand = ({ id }) =>
      world.phones.every(each => !each.item({ id })?.deletedAt) &&
      !phone.item({ id }).dealId &&
      !phone.item({ id }).splitFrom;
    const kind = world.pick(
      listedOn(world, phone).filter(
        each => each.onTable > 0 && byHand(each) && !each.eachPaid && !awaitsLink(world, each),
      ),
    );
    const stock = kind && phone.stockOf({ id: kind.id });
    if (!stock || stock.left === kind.onTable + 1 || stock.addedCents > 0) return;
    kind.onTable += 1;
    const cells = { Quantity: `${kind.onTable}`, Name: `${stock.item.name} b` };
    const text = withCells(shareList(phone, !world.upTo(1), [stock]), { [stock.item.name]: cells });
    range(world.upTo(2)).forEach(() => selling.sell(world));
    world.phone();
    applyAsTyped(phone, text);
    // No count brings back a row that another phone has cleared.
    await world.swap();
  },
};
