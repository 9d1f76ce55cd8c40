import difference from 'lodash-es/difference';
import sumBy from 'lodash-es/sumBy';
import { changeEach, type BulkChange } from '../src/shared/ledger/changes/bulk';
import { Change, deleteRecord, undoChange } from '../src/shared/ledger/changes/change';
import { saveMoney } from '../src/shared/ledger/changes/dayMoney';
import { itemIdsFor, stockDeal, theirLinesOf } from '../src/shared/ledger/changes/dealCards';
import { estimateSale } from '../src/shared/ledger/changes/estimates';
import { refundable, saveRefund, type RefundInput } from '../src/shared/ledger/changes/refunds';
import {
  deleteItem,
  saveItem,
  shownBuyCents,
  type ItemInput,
} from '../src/shared/ledger/changes/stock/items';
import { asTheyAre, planRepricing, repriced } from '../src/shared/ledger/changes/stock/prices';
import { addCost, buyMore, idsOfForm } from '../src/shared/ledger/changes/stock/purchases';
import { undoStockChange } from '../src/shared/ledger/changes/stock/stockUndo';
import { saveTransaction, type TransactionInput } from '../src/shared/ledger/changes/transactions';
import { profitOf } from '../src/shared/ledger/costing/bookEntries';
import { cashFlowOf } from '../src/shared/ledger/costing/profit';
import { recost } from '../src/shared/ledger/costing/recost';
import { scopesOf } from '../src/shared/ledger/costing/scopes';
import { settle } from '../src/shared/ledger/costing/settle';
import { stockOf } from '../src/shared/ledger/costing/stock/stock';
import { emptyLedger, type Ledger } from '../src/shared/ledger/model/ledger';
import { withRecords } from '../src/shared/ledger/model/ledgerEdit';
import {
  countedLines,
  linesOf,
  linkedLinesOf,
  typedCardsOf,
  withOtherCost,
} from '../src/shared/ledger/model/lines';
import { findTransaction, storedVersion } from '../src/shared/ledger/model/lookup';
import {
  asStored,
  isDeal,
  methodOf,
  type DailyCost,
  type Deal,
  type InventoryItem,
  type Kind,
  type Order,
  type Refund,
  type StockEvent,
  type StoredRecord,
  type TheirLine,
  type Transaction,
  type TransactionRef,
} from '../src/shared/ledger/model/records';
import type { Moment } from '../src/shared/ledger/model/stamps';
import { listStock } from '../src/shared/ledger/reports/stock/inventory';
import { salesNeedingCost } from '../src/shared/ledger/reports/stock/needsCost';
import { stockHistory } from '../src/shared/ledger/reports/stock/stockHistory';
import { totalsIn } from '../src/shared/ledger/reports/totals';
import {
  cardCostOf,
  newCardCost,
  newPurchase,
  purchaseOf,
  type CardCostValues,
  type PurchaseValues,
} from '../src/shared/ledger/stockForms/purchaseForms';
import { dayKeyAt } from '../src/shared/utils/dates/days';
import type { Steps } from '../src/shared/utils/steps';
import { seededRandom } from './generate';
import { dollars } from './till';

const seedOf = (seed: string | number) =>
  [...`${seed}`].reduce((hash, char) => (hash * 31 + char.charCodeAt(0)) % 2 ** 31, 7);

/** Long work, in one go. */
export function runSteps<T>(steps: Steps<T>): T {
  for (let step = steps.next(); ; step = steps.next()) if (step.done) return step.value;
}

/** So many units of an item, as `links` takes them. */
export const link = (item: { id: string }, units = 1) => ({ itemId: item.id, units });

/** A record's cards in the spec's terms, which a test may give in place of lines. */
interface Cards {
  cardCount: number;
  cardNames: string[];
  links: { itemId: string; units: number }[];
  otherCostCents: number | undefined;
}

type Fields = Partial<TransactionInput & Cards>;

/** A card that a deal brings. Without a sell price it has no value. */
type Row = Partial<Pick<TheirLine, 'name' | 'setName' | 'condition' | 'fixedCents'>> & {
  quantity?: number;
  sellCents?: number;
};

/**
 * One device's ledger, driven through the functions that the app calls. Amounts are cents. The
 * clock starts at local noon on 6 January 2027, and each change moves it on by a second.
 */
export class Shop {
  ledger: Ledger = emptyLedger;
  /** Every change so far, oldest first. */
  changes: StoredRecord[][] = [];
  /** What Undo would take back. */
  last = new Change([]);
  now = new Date(2027, 0, 6, 12).getTime();
  deviceId: string;
  random: () => number;

  /** Ids come from the seed, so two shops need different devices or seeds. */
  constructor(deviceId = 'device-a', seed: string | number = deviceId) {
    this.deviceId = deviceId;
    this.random = seededRandom(seedOf(seed));
  }

  get moment(): Moment {
    return { now: this.now, deviceId: this.deviceId, random: this.random };
  }

  get today() {
    return dayKeyAt(this.now);
  }

  /** The latest version of every record, deleted ones included. */
  get entries(): StoredRecord[] {
    const latest = new Map(this.changes.flat().map(entry => [entry[1].id, entry]));
    return [...latest.values()].flatMap(entry =>
      entry[0] === 'prices' ? [] : [storedVersion(this.ledger, entry) ?? entry],
    );
  }

  /** Sets the clock to a local time of a day. */
  on(dayKey: string, time = '12:00') {
    this.now = new Date(`${dayKey}T${time}`).getTime();
    return this;
  }

  newId() {
    const digit = () => Math.floor(this.random() * 16).toString(16);
    return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, digit);
  }

  /** Stores a change as the app does, and gives its records, then those whose costs it moved. */
  apply(change: StoredRecord[]) {
    this.last = Change.to(this.ledger, change);
    const { ledger, records } = settle(this.ledger, this.last.records);
    this.ledger = ledger;
    this.changes.push(records);
    this.now += 1000;
    return records;
  }

  /** Stores records as an import does. */
  merge(records: StoredRecord[]) {
    const before = this.ledger;
    this.ledger = withRecords(before, records);
    this.changes.push(records);
    for (const scope of scopesOf(before, this.ledger, records)) {
      const { ledger, refreshed } = recost(this.ledger, scope);
      this.ledger = ledger;
      if (refreshed.length > 0) this.changes.push(refreshed);
    }
    this.now += 1000;
  }

  /** Stores a change to many records as the runner does, and gives its records. */
  bulk(change: BulkChange) {
    this.last = Change.to(this.ledger, runSteps(change(this.ledger, this.moment)));
    this.merge(this.last.records);
    return this.last.records;
  }

  /** Reprice, for every card that is listed. */
  reprice(rate: number, rule = {}) {
    const rows = listStock(this.ledger, {
      filter: 'all',
      sort: 'name',
      query: '',
      today: this.today,
    });
    return this.bulk(
      changeEach(planRepricing(rows, { ...asTheyAre, rate, ...rule }).changes, repriced),
    );
  }

  /** Cost as %, for every sale that needs a cost unless they are given. */
  estimate(rate: number, sales: Order[] = salesNeedingCost(this.ledger, '', '9999').sales) {
    return this.bulk(
      changeEach(sales, (ledger, sale, moment) => estimateSale(ledger, sale, rate, moment)),
    );
  }

  undo(change = this.last) {
    return this.apply(undoChange(this.ledger, change, this.moment));
  }

  /** One Charizard bought at $10 to sell at $25, unless the fields say otherwise. */
  addItem(fields: Partial<ItemInput> = {}) {
    const input: ItemInput = {
      id: this.newId(),
      formId: this.newId(),
      name: 'Charizard',
      setName: null,
      condition: 'NM',
      buyCents: 1000,
      sellCents: 2500,
      left: 1,
      acquiredAt: this.today,
      notes: '',
      ...fields,
    };
    this.apply(saveItem(this.ledger, input, this.moment));
    return this.item(input);
  }

  /** Opens the item's form, changes these fields and saves. */
  editItem(ref: { id: string }, fields: Partial<ItemInput>) {
    const stock = this.stockOf(ref);
    const { id, name, setName, number, variant, condition, sellCents, acquiredAt, notes } =
      stock.item;
    const details = { id, name, setName, number, variant, condition, sellCents, acquiredAt, notes };
    return this.addItem({
      ...details,
      owner: stock.item.owner,
      ownerRate: stock.item.ownerRate,
      buyCents: shownBuyCents(stock),
      left: stock.left,
      ...fields,
    });
  }

  /** Bought more, with these fields typed. Gives the row that the copies are in. */
  buyMore(ref: { id: string }, fields: Partial<PurchaseValues>) {
    const opened = newPurchase(this.stockOf(ref), this.newId(), dollars, this.today);
    this.apply(buyMore(this.ledger, purchaseOf({ ...opened, ...fields }, dollars), this.moment));
    return this.item({ id: idsOfForm(opened.formId).rowId }) ?? this.item(ref);
  }

  /** Add a cost, with these fields typed. Gives the row that the copies are in. */
  addCardCost(ref: { id: string }, fields: Partial<CardCostValues>) {
    const opened = newCardCost(this.stockOf(ref), this.newId(), dollars);
    this.apply(addCost(this.ledger, cardCostOf({ ...opened, ...fields }, dollars), this.moment));
    return this.item({ id: idsOfForm(opened.formId).rowId }) ?? this.item(ref);
  }

  /** Undo, beside an entry of a card's history: the newest, unless another is named. */
  undoInHistory(ref: { id: string }, at = 0) {
    const row = stockHistory(this.ledger, this.item(ref))[at];
    return this.apply(row ? undoStockChange(this.ledger, row.stored, this.moment) : []);
  }

  /** Deletes an item as entered by mistake, unless its units were lost. */
  removeItem({ id }: { id: string }, lost = false) {
    const lossId = lost ? this.newId() : undefined;
    return this.apply(deleteItem(this.ledger, { id, lossId }, this.moment));
  }

  private linesFor(
    kind: Kind,
    { cardCount: count, cardNames: names, links, otherCostCents }: Cards,
  ) {
    const linked = links.map(({ itemId, units }) => {
      const { name, sellCents } = this.item({ id: itemId }) ?? {};
      return { id: itemId, itemId, units, name, valueCents: sellCents || undefined };
    });
    const counted = countedLines({ count, names }, kind === 'sale' ? linked : []);
    if (kind === 'sale') return { lines: [...linked, ...withOtherCost(counted, otherCostCents)] };
    const theirs = counted.map(line => (line.name ? line : { ...line, together: true }));
    return { lines: [...linked, ...withOtherCost([], otherCostCents)], theirs };
  }

  /** A filled-in sheet, not yet saved. A sale's count and names follow its links. */
  input(kind: Kind, amountCents: number, fields: Fields = {}): TransactionInput {
    const { links = [], otherCostCents, cardCount, cardNames, ...rest } = fields;
    const sold = kind === 'sale' ? links : [];
    const cards = {
      links,
      otherCostCents,
      cardCount: cardCount ?? (sumBy(sold, 'units') || 1),
      cardNames: cardNames ?? sold.map(({ itemId }) => this.item({ id: itemId })?.name),
    };
    const [id, dayKey] = [this.newId(), this.today];
    return {
      id,
      dayKey,
      kind,
      amountCents,
      method: 'cash',
      notes: '',
      ...this.linesFor(kind, cards),
      ...rest,
    };
  }

  save(input: TransactionInput) {
    this.apply(saveTransaction(this.ledger, input, this.moment));
    return this.record(input);
  }

  sell(totalCents: number, fields?: Fields) {
    return this.save(this.input('sale', totalCents, fields)) as Order;
  }

  buyIn(paidCents: number, fields?: Fields) {
    return this.save(this.input('buyin', paidCents, fields)) as Deal;
  }

  /** The difference is positive when the seller receives it. `links` are the cards given. */
  trade(differenceCents: number, fields?: Fields) {
    return this.save(this.input('tradein', differenceCents, fields)) as Deal;
  }

  /** Opens the record's sheet, changes these fields and saves. */
  edit<T extends Transaction>(ref: T, fields: Fields) {
    const record = this.record(ref);
    const { id, dayKey, kind, notes, otherCostCents } = record;
    const links = linkedLinesOf(this.ledger, record);
    const typed = isDeal(record)
      ? typedCardsOf(record)
      : {
          count: record.cardCount,
          names: difference(record.cardNames, fields.links ? links.map(line => line.name) : []),
        };
    const cards = {
      cardCount: typed.count,
      cardNames: typed.names,
      links,
      otherCostCents,
      ...fields,
    };
    const stored = {
      lines: linesOf(this.ledger, record),
      theirs: isDeal(record) ? theirLinesOf(this.ledger, record) : undefined,
    };
    const changes = (...names: string[]) => names.some(name => name in fields);
    const lined = this.linesFor(kind, cards);
    const counts = changes('cardCount', 'cardNames');
    return this.save({
      id,
      dayKey,
      kind,
      notes,
      amountCents: record.kind === 'buyin' ? record.paidCents : cashFlowOf(record),
      method: methodOf(record),
      payments: 'amountCents' in fields ? undefined : record.payments,
      lines: counts || changes('links', 'otherCostCents') ? lined.lines : stored.lines,
      theirs: counts ? lined.theirs : stored.theirs,
      ...fields,
    }) as T;
  }

  remove(record: StockEvent) {
    return this.apply(deleteRecord(this.ledger, asStored(record), this.moment));
  }

  /** All that is left of a sale comes back, by its method, unless the fields say otherwise. */
  refund(
    sale: Order,
    fields: Partial<RefundInput & { links: Cards['links']; otherCards: number }> = {},
  ) {
    const { cents, lines } = refundable(this.ledger, this.record(sale));
    let { otherCards = Infinity } = fields;
    const returned = lines.map(({ id: lineId, itemId, left }) => {
      const linked = fields.links
        ? (fields.links.find(each => each.itemId === itemId)?.units ?? 0)
        : left;
      const units = itemId ? linked : Math.min(left, otherCards);
      if (!itemId) otherCards -= units;
      return { lineId, units };
    });
    const whole = { amountCents: Math.max(0, cents), returned, method: sale.method, order: sale };
    const input = { id: this.newId(), dayKey: this.today, ...whole, ...fields };
    return this.apply(saveRefund(this.ledger, input, this.moment))[0]?.[1] as Refund;
  }

  /** "Add cards to inventory": each row is one card with no value, unless it says otherwise. */
  stock(deal: Deal, rows: Row[]) {
    const theirs = rows.map(({ quantity = 1, sellCents, ...row }, at) => ({
      id: this.newId(),
      name: `Card ${at + 1}`,
      units: quantity,
      valueCents: sellCents,
      ...row,
    }));
    const input = { id: deal.id, theirs, stocking: { batchId: this.newId(), dealName: 'deal' } };
    const items = stockDeal(this.ledger, input, itemIdsFor(this.ledger, input), this.moment);
    this.apply(items);
    return items.map(([, item]) => this.item(item));
  }

  addCost(amountCents: number, label = 'Table', dayKey = this.today) {
    const input = { id: this.newId(), dayKey, label, amountCents };
    return this.apply(
      saveMoney(this.ledger, ['dailyCosts', input], this.moment),
    )[0]?.[1] as DailyCost;
  }

  item({ id }: { id: string }) {
    return this.ledger.items.get(id) as InventoryItem;
  }

  /** The record as it is now. */
  record<T extends TransactionRef>(ref: T) {
    return findTransaction(this.ledger, ref) as T extends Transaction ? T : Transaction;
  }

  stockOf(ref: { id: string }) {
    return stockOf(this.ledger, this.item(ref));
  }

  profit(order: Order) {
    return profitOf(this.record(order));
  }

  /** Of all days, or of a range. */
  totals(from = '0000-01-01', to = '9999-12-31') {
    return totalsIn(this.ledger, from, to);
  }
}
