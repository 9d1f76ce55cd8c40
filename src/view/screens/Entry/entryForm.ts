import sumBy from 'lodash-es/sumBy';
import type { UseFormReturn } from 'react-hook-form';
import * as yup from 'yup';
import type { Link, TransactionInput } from '../../../shared/ledger/changes/transactions';
import { cashFlowOf } from '../../../shared/ledger/costing/profit';
import type { Ledger } from '../../../shared/ledger/model/ledger';
import { linkedLinesOf } from '../../../shared/ledger/model/lines';
import { findTransaction } from '../../../shared/ledger/model/lookup';
import {
  methodOf,
  type InventoryItem,
  type Kind,
  type Method,
  type Transaction,
} from '../../../shared/ledger/model/records';
import { directionOf, type Direction } from '../../../shared/ledger/reports/recordText';
import type { EntryRequest } from '../../../shared/redux/session/sessionSlice';
import { newId } from '../../../shared/services/ids';
import type { DayKey } from '../../../shared/utils/days';
import type { MoneyText } from '../../../shared/utils/moneyText';
import { counted, tidyText } from '../../../shared/utils/text';
import {
  countProblem,
  moneyProblem,
  optionalMoneyProblem,
  typedCents,
  typedCount,
} from '../../../shared/utils/typedText';
import { textRule } from '../../elements/forms/formRules';
import { pricedCount, pricedNames, type Pricing } from '../DealCards/pricing';
import { paymentsIn, splitOf, splitProblem, type Part } from './split';

export interface LinkedCard extends Link {
  name: string;
  sellCents: number;
  /** Its name is one of the sale's card names. An imported sale may call it something else. */
  named: boolean;
}

/** The fields that the keypad types into. */
export type Slot = 'amount' | 'count';

export interface EntryValues {
  id: string;
  /** The version being edited; null for a new record. */
  updatedAt: string | null;
  kind: Kind;
  amount: string;
  /** Until the seller sets the amount or the count, it follows the cards. */
  amountSet: boolean;
  count: string;
  countSet: boolean;
  slot: Slot;
  direction: Direction;
  method: Method;
  /** Empty unless the payment is split. */
  parts: Part[];
  names: string[];
  nameText: string;
  links: LinkedCard[];
  /** Typed into Cards given, and not yet linked. */
  givenText: string;
  /** Listed cards beyond the count when the sheet opened, as on a sale that was imported. */
  uncountedUnits: number;
  otherCost: string;
  notes: string;
  addToInventory: boolean;
  /** Null until a new deal's cards are priced. */
  pricing: Pricing | null;
}

/** The form, and the one way to change it that keeps the count and price following the cards. */
export interface EntryForm {
  form: UseFormReturn<EntryValues>;
  change: (patch: Partial<EntryValues>) => void;
}

type Cards = Pick<EntryValues, 'kind' | 'links' | 'names'>;

export const linkedUnits = ({ kind, links }: Cards) =>
  kind === 'sale' ? sumBy(links, link => link.units) : 0;

/** The cards in the count that the sheet names, linked or not. */
export const listedCards = (values: Cards & Pick<EntryValues, 'pricing'>) =>
  linkedUnits(values) + values.names.length + pricedCount(values);

export function withName({ names }: EntryValues, text: string): Partial<EntryValues> {
  const name = tidyText(text);
  return { nameText: '', names: name === '' ? names : [...names, name] };
}

export function withUnitOf(
  links: LinkedCard[],
  { id, name, sellCents }: InventoryItem,
): LinkedCard[] {
  if (!links.some(link => link.itemId === id)) {
    return [...links, { itemId: id, name, sellCents, units: 1, named: true }];
  }
  return links.map(link => (link.itemId === id ? { ...link, units: link.units + 1 } : link));
}

function valuesOf(ledger: Ledger, record: Transaction, money: MoneyText): EntryValues {
  const names = [...record.cardNames];
  const links = linkedLinesOf(ledger, record).map(({ itemId, units, name }) => {
    const at = record.kind === 'sale' ? names.indexOf(name) : -1;
    if (at >= 0) names.splice(at, 1);
    return {
      itemId,
      units,
      name,
      named: at >= 0,
      sellCents: ledger.items.get(itemId)?.sellCents ?? 0,
    };
  });
  const otherCost = record.otherCostCents;
  return {
    id: record.id,
    updatedAt: record.updatedAt,
    kind: record.kind,
    amount: money.typed(Math.abs(cashFlowOf(record))),
    amountSet: true,
    count: String(record.cardCount),
    countSet: true,
    slot: 'amount',
    direction: directionOf(cashFlowOf(record)),
    method: methodOf(record),
    parts: splitOf(record.payments ?? [], money),
    names,
    nameText: '',
    links,
    givenText: '',
    uncountedUnits: Math.max(
      0,
      listedCards({ ...record, links, names, pricing: null }) - record.cardCount,
    ),
    otherCost: otherCost === undefined ? '' : money.typed(otherCost),
    notes: record.notes,
    addToInventory: false,
    pricing: null,
  };
}

/** The values that the sheet opens with, if it opens on something that exists. */
export function savedValues(ledger: Ledger, params: EntryRequest, money: MoneyText) {
  if (params.restored) return params.restored as EntryValues;
  const record = params.edit && findTransaction(ledger, params.edit);
  return record && valuesOf(ledger, record, money);
}

export function newValues(ledger: Ledger, params: EntryRequest): EntryValues {
  const item = params.itemId === undefined ? undefined : ledger.items.get(params.itemId);
  return {
    id: newId(),
    updatedAt: null,
    kind: params.kind,
    amount: '',
    amountSet: false,
    count: '1',
    countSet: false,
    slot: 'amount',
    direction: 'received',
    method: 'cash',
    parts: [],
    names: [],
    nameText: '',
    links: item ? withUnitOf([], item) : [],
    givenText: '',
    uncountedUnits: 0,
    otherCost: '',
    notes: '',
    addToInventory: false,
    pricing: null,
  };
}

export const isEven = (values: Pick<EntryValues, 'kind' | 'direction'>) =>
  values.kind === 'tradein' && values.direction === 'even';

/** The money that changes hands, whichever way. */
export const dueCents = (values: EntryValues, money: MoneyText) =>
  isEven(values) ? 0 : (typedCents(money, values.amount) ?? 0);

export function entrySchema(money: MoneyText) {
  return yup.object({
    amount: textRule<EntryValues>((text, values) =>
      isEven(values) ? undefined : moneyProblem(money, text),
    ),
    count: textRule<EntryValues>((text, values) => {
      const listed = listedCards(values);
      const tooFew = (typedCount(text) ?? 0) < listed - values.uncountedUnits;
      const how = listed === linkedUnits(values) ? 'linked' : 'named';
      return countProblem(text) ?? (tooFew ? `${counted(listed, 'card')} are ${how}` : undefined);
    }),
    parts: yup.array().test((_, { parent, createError }) => {
      const values: EntryValues = parent;
      const due = dueCents(values, money);
      const problem = due > 0 && splitProblem(values.parts, due, money);
      return !problem || createError({ message: () => problem });
    }),
    // A field that the kind does not show is not checked, as its message could not be seen.
    otherCost: textRule<EntryValues>((text, { kind }) =>
      kind === 'buyin' ? undefined : optionalMoneyProblem(money, text),
    ),
    givenText: textRule<EntryValues>((text, { kind }) =>
      kind === 'tradein' && text.trim() !== ''
        ? 'Tap the card to link it. If it is not in stock, clear this and enter Other cost'
        : undefined,
    ),
    links: yup
      .array()
      .test(
        'units',
        'Enter how many of each card',
        (links: LinkedCard[] = [], { parent }) =>
          parent.kind === 'buyin' || links.every(link => link.units > 0),
      ),
  });
}

/** What the values say so far. A field that is empty or wrong counts as nothing. */
export function inputOf(values: EntryValues, dayKey: DayKey, money: MoneyText): TransactionInput {
  const { id, kind, method } = values;
  const cents = dueCents(values, money);
  const split = cents > 0 && values.parts.length > 0;
  const links = values.links.filter(link => link.units > 0);
  const linkedNames = links.filter(link => kind === 'sale' && link.named).map(link => link.name);
  return {
    id,
    dayKey,
    kind,
    method,
    payments: split ? paymentsIn(values.parts, cents, money) : undefined,
    cardCount: typedCount(values.count) ?? 1,
    amountCents: kind === 'tradein' && values.direction === 'paid' ? 0 - cents : cents,
    cardNames: [...linkedNames, ...pricedNames(values), ...values.names],
    links: links.map(({ itemId, units }) => ({ itemId, units })),
    otherCostCents: typedCents(money, values.otherCost),
    notes: values.notes.trim(),
  };
}
