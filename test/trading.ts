import fc from 'fast-check';
import { itemsOfDeal } from '../src/shared/ledger/changes/items';
import { linkableUnits } from '../src/shared/ledger/changes/transactions';
import { costToPlace } from '../src/shared/ledger/costing/profit';
import { isLive, methods } from '../src/shared/ledger/model/records';
import { addDays } from '../src/shared/utils/days';
import { Refusal } from '../src/shared/utils/refusal';
import { link, Shop } from './shop';

/** A shop that makes random moves, and keeps its own count of money without the ledger's help. */
export class Trader extends Shop {
  /** Money in less money out, by live record. */
  readonly money = new Map<string, number>();
  addedByHandCents = 0;

  private upTo = (most: number) => Math.floor(this.random() * (most + 1));
  private pick = <T>(list: readonly T[]): T | undefined => list[this.upTo(list.length - 1)];
  private price = () => this.upTo([0, 7, 999, 20000][this.upTo(3)]);

  private live(...lists: string[]) {
    return this.entries.flatMap(([list, record]) =>
      lists.includes(list) && isLive(record) ? [record] : [],
    );
  }

  private links(ref = { id: '', dayKey: this.today }) {
    const most = item => linkableUnits(this.ledger, ref, item.id);
    const items = this.ledger.items.values().filter(item => most(item) > 0);
    const chosen = new Set([0, 1, 2].slice(this.upTo(3)).flatMap(() => this.pick(items) ?? []));
    return [...chosen].map(item => link(item, 1 + this.upTo(most(item) - 1)));
  }

  /** A new record of this kind, or new figures for an old one. */
  private ring(kind, old?) {
    const amountCents = kind === 'tradein' ? this.price() - this.price() : this.price();
    const fields = { method: this.pick(methods), links: kind === 'buyin' ? [] : this.links(old) };
    const record = old
      ? this.edit(old, { amountCents, ...(this.upTo(1) && fields) })
      : this.save(this.input(kind, amountCents, fields));
    this.money.set(record.id, kind === 'buyin' ? -amountCents : amountCents);
  }

  private rows(deal) {
    const priced = this.upTo(1);
    return [0, 1, 2].slice(this.upTo(2)).map(() => ({
      quantity: 1 + this.upTo(6),
      sellCents: priced * (1 + this.price()),
      fixedCents: this.upTo(3) ? undefined : this.upTo(costToPlace(deal) / 2),
    }));
  }

  private withOne(list, act) {
    const chosen = this.pick(list);
    if (chosen) act(chosen);
  }

  private dealItems = () => this.live('inventory').filter(item => item.dealId);

  readonly moves = {
    nextDay: () => this.on(addDays(this.today, 1)),
    addItem: () => {
      const item = this.addItem({ buyCents: this.price(), left: 1 + this.upTo(5) });
      this.addedByHandCents += item.buyCents * item.quantity;
    },
    addCost: () => {
      const cost = this.addCost(this.price());
      this.money.set(cost.id, -cost.amountCents);
    },
    sell: () => this.ring('sale'),
    buyIn: () => this.ring('buyin'),
    trade: () => this.ring('tradein'),
    stock: () =>
      this.withOne(
        this.live('deals').filter(deal => itemsOfDeal(this.ledger, deal).items.length === 0),
        deal => this.stock(deal, this.rows(deal)),
      ),
    deleteSale: () =>
      this.withOne(this.live('orders'), sale => {
        this.remove(sale);
        this.money.delete(sale.id);
      }),
    editSale: () => this.withOne(this.live('orders'), sale => this.ring('sale', sale)),
    editDeal: () => this.withOne(this.live('deals'), deal => this.ring(deal.kind, deal)),
    correctBuyPrice: () =>
      this.withOne(
        this.live('inventory').filter(item => !item.dealId),
        item => {
          const { buyCents } = this.editItem(item, { buyCents: this.price(), correctPast: true });
          this.addedByHandCents += (buyCents - item.buyCents) * item.quantity;
        },
      ),
    recountLot: () =>
      this.withOne(
        this.dealItems().filter(item => this.stockOf(item).left > 0),
        item => this.editItem(item, { left: this.upTo(4) }),
      ),
    deleteLot: () => this.withOne(this.dealItems(), item => this.removeItem(item)),
    deleteDeal: () => this.withOne(this.live('deals'), deal => this.remove(deal)),
  };
}

export type Move = keyof Trader['moves'];

/** Runs `check` after each move of many random runs. A move that the rules refuse is skipped. */
export function afterEveryMove(moves: Move[], check: (trader: Trader) => void, numRuns = 100) {
  const run = fc.array(fc.constantFrom(...moves), { maxLength: 50, size: 'max' });
  const property = fc.property(fc.nat(), run, (seed, names) => {
    const trader = new Trader('device-a', seed);
    for (const name of names) {
      try {
        trader.moves[name]();
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
      check(trader);
    }
  });
  fc.assert(property, { seed: 2027, numRuns });
}
