import { addMoney, consign, setRates } from '../charges';
import { FRIENDS_PART, World, type Sale } from './world';

// Tax, fees, a friend's cards and the bank.

const FEE = { rate: '2', fixed: '0.10' };

/** What the payment app keeps of a sale. */
export const feeOf = ({ cash, total }: Sale) => (cash ? 0 : Math.round(total / 50) + 10);

/** What the state is due of a sale. */
export function taxOf({ tax }: World, { total, refunded }: Sale) {
  const within = (cents: number) => Math.round((cents * tax.rate) / (100 + tax.rate));
  return within(total) - within(refunded);
}

/** The seller types the rates, from the first day. */
export function tellRates(world: World) {
  const { rate, added } = world.tax;
  setRates(world.phone(), {
    from: '2027-01-01',
    tax: { rate: String(rate), added },
    fees: { venmo: FEE },
  });
  world.tax.told = true;
}

/** Tax that is added must be set before the first sale. Any other can be set after the last. */
export async function openForBusiness(world: World) {
  world.tax = { rate: world.pick([0, 8, 8.25]), added: !world.upTo(2), told: false };
  if (!world.tax.added) return;
  tellRates(world);
  await world.swap();
}

export const charging = {
  tellRates,

  takeFriendsCards(world: World) {
    const kind = world.newKind({ onTable: 1 + world.upTo(2), paid: 0, consigned: true });
    const { name, sticker: sellCents, onTable: left } = kind;
    kind.id = consign(world.phone(), { name, sellCents, left, ownerRate: 100 * FRIENDS_PART }).id;
  },

  payFriend(world: World) {
    const [cents, method] = [100 * world.upTo(20), world.pick(['cash', 'zelle'])];
    addMoney(world.phone(), 'payouts', cents, { owner: 'Friend', method });
    world.owedBesidesSales -= cents;
    if (method === 'cash') world.cashInBox -= cents;
  },

  goToBank(world: World) {
    const [cents, kind] = [100 * world.upTo(50), world.pick(['takenOut', 'putIn'])];
    addMoney(world.phone(), 'cashMoves', cents, { kind, note: '' });
    world.cashInBox += kind === 'putIn' ? cents : -cents;
  },
};
