import * as v from 'valibot';
import type { DayKey } from '../../utils/dates/days';
import type { MoneyText } from '../../utils/moneyText';
import { theirLinesOf, type IncomingLine } from '../changes/dealCards';
import { addedTaxOf } from '../costing/lineCosts';
import { cashFlowOf } from '../costing/profit';
import type { RateBook } from '../costing/rates';
import type { Ledger } from '../model/ledger';
import { BLANK_ID, linesOf, stickerOf, type Line } from '../model/lines';
import {
  conditions,
  isDeal,
  kinds,
  methodOf,
  methods,
  type Deal,
  type Kind,
  type Transaction,
} from '../model/records';
import { directionOf, type Direction } from '../reports/recordText';
import { splitOf } from './split';

// What the entry sheet holds, for a sale or either kind of deal. Amounts are text, as typed.

const maybeText = v.optional(v.string());
const maybeFlag = v.optional(v.boolean());

const lineSchema = v.object({
  id: v.string(),
  units: v.number(),
  name: v.string(),
  /** Of one copy. For the rest of a deal's cards, of them all together. */
  value: v.string(),
  /** Of all its copies: what my unlisted cards cost, or the fixed cost of theirs. */
  cost: v.string(),
  /** Mine is linked to it. Theirs is in inventory already. */
  itemId: maybeText,
  /** The name that was typed before it was linked. */
  typedName: maybeText,
  /** Its card's sell price when it was linked on this sheet. */
  listedCents: v.optional(v.number()),
  /** The cards that are only counted. Card count adds to these. */
  rest: maybeFlag,
  /** It was added by its amount, on top of a typed total. */
  onTop: maybeFlag,
  setName: maybeText,
  condition: v.optional(v.picklist(conditions)),
});

const entrySchema = v.object({
  id: v.string(),
  /** Minted when the sheet opens, so that no other edit gives a line the same id. */
  formId: v.string(),
  linesMade: v.number(),
  /** The version being edited; null for a new record. */
  updatedAt: v.nullable(v.string()),
  kind: v.picklist(kinds),

  /** The total or the deal's amount, once the seller has typed one. Until then it follows the lines. */
  total: v.nullable(v.string()),
  /** The amount being typed, which the next step makes a line or the total. */
  keyed: v.nullable(v.string()),
  /** `total` after a tap on its field. */
  keysTo: v.picklist(['amount', 'total', 'count']),
  /** The step that found the typed amount to be either a discount or another card. */
  asking: v.nullable(v.picklist(['step', 'done'])),
  /** Card count while it is being typed. */
  count: v.nullable(v.string()),
  /** Other cost while it is being typed. */
  otherCost: v.nullable(v.string()),

  /** The cards that a sale sells or a trade gives. */
  mine: v.array(lineSchema),
  /** The cards that a deal brings in. */
  theirs: v.array(lineSchema),
  /** A line whose quantity was the last thing to change, and its side's lines before that. */
  resizing: v.nullable(
    v.object({ side: v.picklist(['mine', 'theirs']), id: v.string(), lines: v.array(lineSchema) }),
  ),
  /** Names that are being typed, and are no lines yet. */
  nameText: v.object({ mine: v.string(), theirs: v.string() }),

  /** A deal's lines are in sight, and the keypad types values for `side`. */
  unfolded: v.boolean(),
  side: v.picklist(['mine', 'theirs']),
  rate: v.nullable(v.number()),
  /** Who pays a trade's typed amount. Null until that has been said or shown. */
  direction: v.nullable(v.picklist(['received', 'paid'])),
  /** A trade in which no money changes hands, until an amount is typed or a rate chosen. */
  even: v.boolean(),
  /** "Add cards to inventory", once the seller has set it for this deal. */
  stocking: v.nullable(v.boolean()),

  /** Null while a new sale follows the day's tax. */
  tax: v.nullable(v.picklist(['added', 'included', 'none'])),
  /** The rate that goes on top of the total, while tax is added. */
  addedRate: v.nullable(v.number()),
  feeOff: v.boolean(),
  method: v.picklist(methods),
  /** Empty unless the payment is split. */
  parts: v.array(v.object({ method: v.picklist(methods), amount: v.nullable(v.string()) })),
  notes: v.string(),

  /** Why the last step did nothing. */
  refusal: v.nullable(v.string()),
  /** Done has been tapped, so what is wrong is shown. */
  checked: v.boolean(),
});

export type FormLine = v.InferOutput<typeof lineSchema>;
export type Entry = v.InferOutput<typeof entrySchema>;
export type Side = Entry['side'];

/** A stored draft may lack any field, which then has the value that the sheet opens with. */
export const isEntryDraft = (values: unknown): values is Partial<Entry> =>
  v.is(v.partial(entrySchema), values);

/** What a step may need to know besides the sheet. */
export interface EntryContext {
  /** Null until stock can be told from it. */
  ledger: Ledger | null;
  rates: RateBook;
  money: MoneyText;
  dayKey: DayKey;
  /** "Add cards to inventory", as the seller last set it for each kind of deal. */
  addsToInventory: Record<Deal['kind'], boolean>;
  /** "Jan 9". */
  dayText: (dayKey: DayKey) => string;
}

/** The context for a record of another day than today, where it has one. */
export const onDay = (context: EntryContext, dayKey: DayKey | undefined) =>
  dayKey ? { ...context, dayKey } : context;

export const blankLine = (id: string, units = 1): FormLine => ({
  id,
  units,
  name: '',
  value: '',
  cost: '',
});

export const restLine = (units: number, id = BLANK_ID): FormLine => ({
  ...blankLine(id, units),
  rest: true,
});

/** The side that Card count and Card names are of. */
export const countedSide = ({ kind }: Pick<Entry, 'kind'>): Side =>
  kind === 'sale' ? 'mine' : 'theirs';

/** A new record: one card, in cash. */
export function newEntry(kind: Kind, id: string, formId = id): Entry {
  return {
    id,
    formId,
    linesMade: 0,
    updatedAt: null,
    kind,
    total: null,
    keyed: null,
    keysTo: 'amount',
    asking: null,
    count: null,
    otherCost: null,
    mine: kind === 'sale' ? [restLine(1)] : [],
    theirs: kind === 'sale' ? [] : [restLine(1)],
    nameText: { mine: '', theirs: '' },
    resizing: null,
    unfolded: false,
    side: countedSide({ kind }),
    rate: null,
    direction: null,
    even: false,
    stocking: null,
    tax: null,
    addedRate: null,
    feeOff: false,
    method: 'cash',
    parts: [],
    notes: '',
    refusal: null,
    checked: false,
  };
}

export const whoPays = (direction: Direction): Pick<Entry, 'direction' | 'even'> =>
  direction === 'even' ? { direction: null, even: true } : { direction, even: false };

const textOf = (cents: number | undefined, money: MoneyText) =>
  cents === undefined ? '' : money.typed(cents);

export function myFormLine(line: Line, money: MoneyText): FormLine {
  const { id, units, name = '', itemId, typedName, valueCents, typedCents } = line;
  const rest = (name === '' && valueCents === undefined && units > 0) || undefined;
  return {
    id,
    units,
    name,
    itemId,
    typedName,
    rest,
    value: textOf(valueCents, money),
    cost: textOf(typedCents, money),
  };
}

export function theirFormLine(line: IncomingLine, money: MoneyText): FormLine {
  const { id, units, name = '', itemId, setName, condition, together: rest } = line;
  const [value, cost] = [textOf(line.valueCents, money), textOf(line.fixedCents, money)];
  return { id, units, name, itemId, setName, condition, rest, value, cost };
}

/** A stored record, to edit. */
export function entryOfRecord(
  ledger: Ledger,
  record: Transaction,
  formId: string,
  money: MoneyText,
): Entry {
  const sale = record.kind === 'sale' ? record : undefined;
  const flow = cashFlowOf(record) - (sale ? addedTaxOf(sale) : 0);
  // A linked line of an older format has no value, so today's sticker stands in.
  const mine = linesOf(ledger, record).map(line => ({
    ...line,
    valueCents: line.valueCents ?? stickerOf(ledger, line),
  }));
  return {
    ...newEntry(record.kind, record.id, formId),
    updatedAt: record.updatedAt,
    total: money.typed(Math.abs(flow)),
    mine: mine.map(line => myFormLine(line, money)),
    theirs: isDeal(record)
      ? theirLinesOf(ledger, record).map(line => theirFormLine(line, money))
      : [],
    ...whoPays(directionOf(flow)),
    // Lines that were priced and left out of inventory stay out until the seller says otherwise.
    stocking: isDeal(record) && record.theirs ? false : null,
    tax: sale?.taxFree ? 'none' : sale?.addedRate === undefined ? 'included' : 'added',
    addedRate: sale?.addedRate ?? null,
    feeOff: record.feeOff === true,
    method: methodOf(record),
    parts: splitOf(record.payments ?? [], money),
    notes: record.notes,
  };
}
