import { Refusal } from '../../utils/refusal';
import { searchFor } from '../../utils/search/search';
import { searchKey } from '../../utils/search/searchKey';
import type { Ledger } from '../model/ledger';
import { linkedLinesOf } from '../model/lines';
import { findTransaction } from '../model/lookup';
import { isLive, type Order, type TransactionRef } from '../model/records';
import type { Moment } from '../model/stamps';
import { uncostedPart } from '../reports/needsCost';
import { saveTransaction, type Link, type TransactionInput } from './transactions';

function liveSale(ledger: Ledger, ref: TransactionRef): Order | undefined {
  const record = findTransaction(ledger, ref);
  return record?.kind === 'sale' && isLive(record) ? record : undefined;
}

function inputOf(ledger: Ledger, sale: Order): TransactionInput {
  return { ...sale, amountCents: sale.totalCents, links: linkedLinesOf(ledger, sale) };
}

/** A linked card takes the place of the name typed for it, and no sale names more cards than it counts. */
function namesWith(sale: Order, linkedNames: string[], name: string, setName: string | null) {
  const { cardNames, cardCount } = sale;
  if (cardNames.includes(name)) return cardNames;
  const key = searchKey(name, setName);
  const typed = cardNames.filter(each => !linkedNames.includes(each));
  const full = cardNames.length >= cardCount;
  const replaced =
    typed.find(each => searchFor(each).matches(key)) ??
    (full && typed.length === 1 ? typed[0] : undefined);
  if (replaced === undefined) return full ? cardNames : [...cardNames, name];
  return cardNames.map((each, at) => (at === cardNames.indexOf(replaced) ? name : each));
}

/** Links more copies of a card to a stored sale. Its price and its count stay as they were rung. */
export function linkCopies(ledger: Ledger, ref: TransactionRef, link: Link, moment: Moment) {
  const sale = liveSale(ledger, ref);
  const item = ledger.items.get(link.itemId);
  if (!sale || !item) throw new Refusal('That sale has been deleted');
  if (link.units > (uncostedPart(ledger, sale)?.cards ?? 0)) {
    throw new Refusal('Every card of that sale has a cost already');
  }
  const lines = linkedLinesOf(ledger, sale);
  const cardNames = namesWith(
    sale,
    lines.map(line => line.name),
    item.name,
    item.setName,
  );
  return saveTransaction(
    ledger,
    { ...inputOf(ledger, sale), cardNames, links: [...lines, link] },
    moment,
  );
}

/** Takes a card off a stored sale, with its name. */
export function unlinkCard(ledger: Ledger, ref: TransactionRef, itemId: string, moment: Moment) {
  const sale = liveSale(ledger, ref);
  if (!sale) throw new Refusal('That sale has been deleted');
  const lines = linkedLinesOf(ledger, sale);
  const links = lines.filter(line => line.itemId !== itemId);
  const named = (all: typeof lines, name: string) => all.some(line => line.name === name);
  const cardNames = sale.cardNames.filter(name => named(links, name) || !named(lines, name));
  return saveTransaction(ledger, { ...inputOf(ledger, sale), cardNames, links }, moment);
}
