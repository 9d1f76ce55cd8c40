import range from 'lodash-es/range';
import sumBy from 'lodash-es/sumBy';
import { send } from '../exports';
import { seededRandom } from '../generate';
import { Shop } from '../shop';

// A real shop: each physical card, what was paid for it, and the cash in the box. It shares no code
// with the costing. Its books are kept on phones, through the forms' own steps. Amounts are cents.

/** One kind of card. Its copies are alike, and cost the same. */
export interface CardKind {
  name: string;
  /** What its row is called, where that is another kind's name too. */
  rowName?: string;
  sticker: number;
  paid: number;
  /** Its row in inventory. A card that was never entered has none. */
  id?: string;
  onTable: number;
  /** It is a friend's, who gets `FRIENDS_PART` of what it makes. */
  consigned?: boolean;
  /** What each copy ever cost, where they differ. `paid` is then 0, and the books may share these out as they like. */
  eachPaid?: number[];
}

/** Copies of one kind that a customer took. */
export interface Sold {
  kind: CardKind;
  copies: number;
  back: number;
  /** How the seller rang it. */
  rung: 'chip' | 'amount' | 'name' | 'count';
  /** Whether the books have been told which card it was, or what it cost. */
  told: boolean;
}

export interface Sale {
  ref: { id: string; dayKey: string };
  /** Before any tax that is added. */
  price: number;
  total: number;
  cash: boolean;
  cards: Sold[];
  refunded: number;
  rate?: number;
  /** The phones that have its latest edit, and those that have all its refunds. */
  edits: Set<Shop>;
  refunds: Set<Shop>;
}

export class World {
  kinds: CardKind[] = [];
  sales: Sale[] = [];
  cashInBox = 0;
  /** What the state and the payment app take, which the books may hear of late. */
  tax = { rate: 0, added: false, told: true };
  /** To the friend: for cards that were traded away, less what has been paid. */
  owedBesidesSales = 0;
  /** What the cards that were lost had cost, but for those with `eachPaid`. */
  lost = 0;
  phones: Shop[];
  random: () => number;
  private now = new Date(2027, 0, 6, 9).getTime();

  constructor(seed: number, phones: number) {
    this.random = seededRandom(seed);
    this.phones = range(phones).map(at => new Shop(`phone-${at}`, `${seed} ${at}`));
  }

  upTo = (most: number) => Math.floor(this.random() * (most + 1));
  pick = <T>(list: readonly T[]): T | undefined => list[this.upTo(list.length - 1)];

  /** A phone, a little later. */
  phone(hours = 0): Shop {
    this.now += 60_000 + hours * 3_600_000;
    for (const phone of this.phones) phone.now = this.now;
    return this.pick(this.phones);
  }

  /** Each kind has a sticker of its own, by which the seller tells its line. */
  newKind(fields: Partial<CardKind> = {}): CardKind {
    const sticker = 100 * (5 + 3 * this.kinds.length);
    const kind = {
      name: `Card ${this.kinds.length}x`,
      sticker,
      paid: this.upTo(sticker),
      onTable: 0,
      ...fields,
    };
    this.kinds.push(kind);
    return kind;
  }

  /** The phones swap exports until each has everything. */
  async swap() {
    const [first, ...others] = this.phones;
    for (const other of others) await send(other, first);
    for (const other of others) await send(first, other);
    for (const sale of this.sales) {
      sale.edits = new Set(this.phones);
      sale.refunds = new Set(this.phones);
    }
  }
}

export const out = (sold: Sold) => sold.copies - sold.back;

export const trueProfit = ({ total, refunded, cards }: Sale) =>
  total - refunded - sumBy(cards, sold => out(sold) * sold.kind.paid);

export const FRIENDS_PART = 0.8;

export const withTax = ({ tax }: World, price: number) =>
  price + (tax.added ? Math.round((price * tax.rate) / 100) : 0);

/** The friend's part of a sale. It is not rounded, so the books may differ by a cent for each line. */
export const dueToFriend = ({ tax }: World, { cards }: Sale) =>
  (sumBy(cards, sold => (sold.kind.consigned ? out(sold) * sold.kind.sticker : 0)) * FRIENDS_PART) /
  (tax.added ? 1 : 1 + tax.rate / 100);
