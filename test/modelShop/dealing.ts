import range from 'lodash-es/range';
import sumBy from 'lodash-es/sumBy';
import { Shop } from '../shop';
import { dollars, Till } from '../till';
import { FRIENDS_PART, World, type CardKind } from './world';

/** Prices their cards by the keypad, and names them in their rows. */
function priceTheirs(till: Till, kinds: CardKind[]) {
  for (const { sticker, name } of kinds) {
    till
      .keys(`${dollars.typed(sticker)}+`)
      .step('editLine', 'theirs', till.entry.theirs.at(-1).id, { name });
  }
}

function shelve(phone: Shop, kinds: CardKind[]) {
  for (const kind of kinds) {
    kind.id = phone.ledger.items.values().find(item => item.name === kind.name).id;
    kind.onTable = 1;
  }
}

export const dealing = {
  buyIn(world: World) {
    const phone = world.phone();
    const rate = world.pick([60, 70, 80]);
    const kinds = range(1 + world.upTo(2)).map(() => world.newKind());
    for (const kind of kinds) kind.paid = (kind.sticker * rate) / 100;
    const till = new Till(phone, 'buyin').step('unfold', true);
    priceTheirs(till, kinds);
    const later = !world.upTo(2);
    const deal = till.step('offer', rate).step('setStocking', !later).held().done();
    if (later) new Till(phone, deal).step('setStocking', true).done();
    world.cashInBox -= sumBy(kinds, 'paid');
    shelve(phone, kinds);
  },

  /** One of my cards and some cash for one of theirs, which is worth more. */
  trade(world: World) {
    const phone = world.phone();
    const inBooks = ({ id }: CardKind) =>
      !id || (phone.item({ id }) && phone.stockOf({ id }).left > 0);
    const mine = world.pick(
      world.kinds.filter(kind => kind.onTable > 0 && !kind.eachPaid && inBooks(kind)),
    );
    if (!mine) return;
    const theirs = world.newKind();
    const till = new Till(phone, 'tradein').step('unfold', true);
    priceTheirs(till, [theirs]);
    till.step('light', 'mine').keys(dollars.typed(mine.sticker));
    if (mine.id) till.chip({ id: mine.id });
    else till.step('add').step('otherCostTyped', dollars.typed(mine.paid));
    const haggled = theirs.sticker > mine.sticker && !world.upTo(2) ? 100 : 0;
    const cash = theirs.sticker - mine.sticker + haggled;
    if (haggled) till.total(dollars.typed(cash));
    till.done();
    const owed = mine.consigned ? mine.sticker * FRIENDS_PART : 0;
    world.owedBesidesSales += owed;
    theirs.paid = mine.paid + owed + cash;
    mine.onTable -= 1;
    world.cashInBox -= cash;
    shelve(phone, [theirs]);
  },
};
