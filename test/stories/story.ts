/** A case of the books as a seller meets it, which `phone/shop/stories.flow.ts` plays. */
import type { StoredRecord } from '../../src/shared/ledger/model/records';
import { Shop } from '../shop';

type Words = string | RegExp;

/** What a seller can do and see, by the names that a screen reader says. */
interface Seller {
  /** Taps each control in turn. */
  tap(...names: Words[]): Promise<void>;
  /** Taps a text box, and replaces what it holds. */
  fill(name: Words, text: string): Promise<void>;
  /** Each of these is among the texts and the names in front. */
  sees(...texts: Words[]): Promise<void>;
  /** Sell's strip: revenue, cards sold and profit. */
  seesToday(...figures: string[]): Promise<void>;
  /** The app stays as it is, while the clock moves on by a day. */
  waitADay(): Promise<void>;
}

export interface Story {
  name: string;
  /** Adds to the shop, on the day before. */
  before?: (shop: Shop) => unknown;
  play: (seller: Seller) => Promise<void>;
}

/** When every story starts: the morning of 6 January 2027 in New York. */
export const STORY_TIME = Date.parse('2027-01-06T15:00:00Z');

/** Mew costs $20, has a $40 sticker, and five are held. */
export function recordsFor({ before }: Story): StoredRecord[] {
  const shop = new Shop().on('2027-01-05');
  shop.addItem({ name: 'Mew', buyCents: 2000, sellCents: 4000, left: 5 });
  before?.(shop);
  return shop.entries;
}
