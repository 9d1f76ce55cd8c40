import { deleteRecord } from '../src/shared/ledger/changes/change';
import { itemsOfDeal } from '../src/shared/ledger/changes/dealCards';
import { spareUnits } from '../src/shared/ledger/changes/links';
import { feeMethods } from '../src/shared/ledger/changes/rates';
import { refundable } from '../src/shared/ledger/changes/refunds';
import { changeStock } from '../src/shared/ledger/changes/stock/stockChanges';
import { undoStockChange } from '../src/shared/ledger/changes/stock/stockUndo';
import { costToPlace } from '../src/shared/ledger/costing/profit';
import { isLive, methods } from '../src/shared/ledger/model/records';
import { addDays } from '../src/shared/utils/dates/days';
import { Refusal } from '../src/shared/utils/refusal';
import { addMoney, consign, nameShow, setRates } from './charges';
import { link, Shop } from './shop';
import { dollars } from './till';

/** A shop that does, at random, each thing that a seller can do to the books. */
export class Trader extends Shop {
  /** The stored records that the last move was aimed at. */
  aimedAt: string[] = [];

  private upTo = (most: number) => Math.floor(this.random() * (most + 1));
  private pick = <T>(list: readonly T[]): T | undefined => list[this.upTo(list.length - 1)];
  private price = () => this.upTo([0, 7, 999, 20000][this.upTo(3)]);

  private live(list: string) {
    return this.entries.flatMap(([name, record]) =>
      name === list && isLive(record) ? [record] : [],
    );
  }

  private links(ref = { id: '', dayKey: this.today }) {
    const most = item => spareUnits(this.ledger, ref, [], item.id);
    const items = this.ledger.items.values().filter(item => most(item) > 0);
    const chosen = new Set([0, 1, 2].slice(this.upTo(3)).flatMap(() => this.pick(items) ?? []));
    return [...chosen].map(item => link(item, 1 + this.upTo(Math.min(3, most(item) - 1))));
  }

  /** A new record of this kind, or new figures for an old one. */
  private ring(kind, old?, more = {}) {
    const amountCents = kind === 'tradein' ? this.price() - this.price() : this.price();
    const part = this.upTo(Math.abs(amountCents));
    const split = [part, Math.abs(amountCents) - part].map(cents => ({
      method: this.pick(methods),
      cents,
    }));
    const paid = { method: this.pick(methods), payments: this.upTo(3) ? undefined : split };
    const links = kind === 'buyin' ? [] : this.links(old);
    if (!old) this.save(this.input(kind, amountCents, { ...paid, links, ...more }));
    else this.edit(old, { amountCents, ...paid, ...(this.upTo(1) && { links }) });
  }

  private rows(deal) {
    const priced = Math.sign(this.upTo(3));
    return [0, 1, 2].slice(this.upTo(2)).map(() => ({
      name: this.pick(['Mew', 'Lugia', 'Pichu']),
      quantity: 1 + this.upTo(4),
      sellCents: priced ? this.price() : undefined,
      fixedCents: this.upTo(3) ? undefined : this.upTo(costToPlace(deal) / 2),
    }));
  }

  private withOne(list, act) {
    const chosen = this.pick(typeof list === 'string' ? this.live(list) : list);
    if (!chosen) return;
    this.aimedAt = [chosen.id];
    act(chosen);
  }

  /** A stock change is aimed at no stored record: it must leave the item's stamp alone. */
  private withStock(act) {
    this.withOne('inventory', item => act(item, this.stockOf(item).left));
    this.aimedAt = [];
  }

  /** A card, its stock changes and the rows that they made. */
  private aimAtCard(id: string) {
    const changes = this.live('stockChanges').filter(each =>
      [each.itemId, each.toItemId].includes(id),
    );
    this.aimedAt = [id, ...changes.flatMap(each => [each.id, each.toItemId])];
  }

  private deleteOne = (list: string) =>
    this.withOne(list, record =>
      this.apply(deleteRecord(this.ledger, [list, record], this.moment)),
    );

  private refundPart(sale) {
    const left = refundable(this.ledger, sale);
    const some = most => this.upTo(Math.max(0, most));
    const returned = left.lines.map(line => ({ lineId: line.id, units: some(line.left) }));
    const fields = { amountCents: some(left.cents), returned };
    this.refund(sale, { ...fields, method: this.pick(methods) });
  }

  readonly moves = {
    nextDay: () => this.on(addDays(this.today, 1)),
    addItem: () =>
      this.addItem({ buyCents: this.upTo(7) ? this.price() : null, left: 1 + this.upTo(5) }),
    addCost: () => this.addCost(this.price()),
    sell: () => this.ring('sale'),
    sellYesterday: () =>
      this.ring('sale', undefined, { dayKey: addDays(this.today, -1), addedLater: true }),
    buyIn: () => this.ring('buyin'),
    trade: () => this.ring('tradein'),
    stock: () =>
      this.withOne(
        this.live('deals').filter(deal => itemsOfDeal(this.ledger, deal).length < 3),
        deal => {
          this.aimedAt = [];
          this.stock(deal, this.rows(deal));
        },
      ),
    editSale: () => this.withOne('orders', sale => this.ring('sale', sale)),
    editDeal: () => this.withOne('deals', deal => this.ring(deal.kind, deal)),
    editItem: () =>
      this.withOne('inventory', item => this.editItem(item, { sellCents: this.price() })),
    refund: () => {
      this.withOne('orders', sale => (this.upTo(1) ? this.refund(sale) : this.refundPart(sale)));
      this.aimedAt = [];
    },
    reprice: () =>
      this.withStock(item =>
        this.editItem(item, { buyCents: this.price(), correctPast: !this.upTo(1) }),
      ),
    buyMore: () =>
      this.withStock(item =>
        this.buyMore(item, {
          quantity: `${1 + this.upTo(3)}`,
          buy: dollars.typed(this.price()),
          dayKey: addDays(this.today, -this.upTo(1)),
          fromBox: !this.upTo(2),
        }),
      ),
    addCardCost: () =>
      this.withStock(item =>
        this.addCardCost(item, {
          quantity: `${1 + this.upTo(1)}`,
          amount: dollars.typed(this.price()),
          fromBox: !this.upTo(2),
        }),
      ),
    lose: () =>
      this.withStock((item, left) =>
        this.editItem(item, { left: this.upTo(left), reason: 'lost' }),
      ),
    recount: () =>
      this.withStock(item => this.editItem(item, { left: this.upTo(4), reason: 'recount' })),
    recountNone: () =>
      this.withStock(item =>
        this.apply(
          changeStock(
            this.ledger,
            item,
            { id: this.newId(), kind: 'recount', units: 0 },
            this.moment,
          ),
        ),
      ),
    setRates: () => {
      const rate = () => this.pick(['', '2.5', '8', '12.5']);
      const fees = { [this.pick(feeMethods)]: { rate: rate(), fixed: this.pick(['', '0.15']) } };
      this.aimedAt = this.ledger.settings.values().map(setting => setting.id);
      setRates(this, {
        from: addDays(this.today, -this.upTo(3)),
        tax: { rate: rate(), added: false },
        fees,
      });
    },
    nameShow: () =>
      nameShow(this, {
        from: addDays(this.today, -this.upTo(2)),
        taxRate: this.pick([undefined, 0, 10]),
      }),
    sellOddly: () =>
      this.ring(
        'sale',
        undefined,
        this.pick([{ addedRate: 6.25 }, { taxFree: true }, { feeOff: true }]),
      ),
    consign: () => consign(this, { sellCents: this.price(), left: 1 + this.upTo(5) }),
    changeTerms: () =>
      this.withOne('inventory', item => {
        const terms = this.pick([
          { owner: 'Club', ownerRate: 62.5, buyCents: 0 },
          { owner: undefined, ownerRate: undefined },
        ]);
        this.editItem(item, { ...terms, correctPast: !this.upTo(1) });
      }),
    payOwner: () =>
      addMoney(this, 'payouts', this.price(), { owner: 'Club', method: this.pick(methods) }),
    moveCash: () =>
      addMoney(this, 'cashMoves', this.price(), {
        kind: this.pick(['takenOut', 'putIn']),
        note: '',
      }),
    deleteRate: () => this.deleteOne('shopSettings'),
    deleteShow: () => this.deleteOne('shows'),
    repriceAll: () => this.reprice(this.upTo(40) - 20),
    deleteSale: () => this.deleteOne('orders'),
    deleteDeal: () => this.deleteOne('deals'),
    deleteRefund: () => this.deleteOne('refunds'),
    deleteCost: () => this.deleteOne('dailyCosts'),
    undoStockChange: () =>
      this.withOne('stockChanges', change => {
        this.aimAtCard(change.itemId);
        this.apply(undoStockChange(this.ledger, ['stockChanges', change], this.moment));
      }),
    deleteItem: () =>
      this.withOne('inventory', item => {
        this.aimAtCard(item.id);
        this.removeItem(item, !this.upTo(1));
      }),
    undo: () => {
      this.aimedAt = this.last.steps.map(step => step.now[1].id);
      this.undo();
    },
  };

  /** Makes a move. One that the rules refuse changes nothing, as on a screen. */
  make(move: Move) {
    this.aimedAt = [];
    try {
      this.moves[move]();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
}

export type Move = keyof Trader['moves'];

/** Every move, the everyday ones more often. */
export const everyMove = [
  ...Object.keys(new Trader().moves),
  ...['addItem', 'buyIn', 'trade', 'stock', 'stock', 'stock', 'sell', 'sell', 'sell', 'refund'],
] as Move[];
