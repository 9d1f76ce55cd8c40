import {
  countedSide,
  myFormLine,
  theirFormLine,
  whoPays,
  type Entry,
  type FormLine,
} from '../ledger/entry/state';
import { BLANK_ID, countedLines, unitsOf, withOtherCost } from '../ledger/model/lines';
import type { Condition } from '../ledger/model/records';
import type { Direction } from '../ledger/reports/recordText';
import type { MoneyText } from '../utils/moneyText';
import { typedCents, typedCount } from '../utils/typedText';

// Version 2 of a draft held a sale as a count, names, links and one Other cost, and a deal's cards as rows.

interface Row {
  name: string;
  setName: string;
  condition: Condition;
  quantity: string;
  value: string;
  cost: string;
}

interface OldEntry extends Pick<Entry, 'id' | 'updatedAt' | 'kind' | 'method' | 'parts' | 'notes'> {
  amount: string;
  amountSet: boolean;
  count: string;
  direction: Direction;
  names: string[];
  nameText: string;
  links: { itemId: string; name: string; units: number; sellCents: number }[];
  givenText?: string;
  otherCost: string;
  addToInventory: boolean;
  pricing: { rows: string; rate: number | null; open: boolean } | null;
}

function linesOfRows(text: string): FormLine[] {
  return (JSON.parse(text) as Row[])
    .filter(row => `${row.name}${row.value}${row.cost}`.trim() !== '')
    .map(({ quantity, ...row }, at) => ({
      ...row,
      id: `row ${at}`,
      units: typedCount(quantity) ?? 1,
    }));
}

export function entryOfVersion2(values: object, money: MoneyText): Partial<Entry> {
  const old = values as OldEntry;
  const { id, updatedAt, kind, method, parts, notes, pricing } = old;
  const linked = old.links.map(({ itemId, name, units, sellCents }) => ({
    ...myFormLine({ id: itemId, itemId, name, units, valueCents: sellCents || undefined }, money),
    listedCents: updatedAt === null ? sellCents : undefined,
  }));
  const rows = pricing ? linesOfRows(pricing.rows) : [];
  const listed = kind === 'sale' ? linked : rows;
  const count = Math.max(0, (typedCount(old.count) ?? 1) - unitsOf(listed));
  const others = countedLines({ count, names: old.names }, []);
  const otherCost = typedCents(money, old.otherCost);
  const unlisted = withOtherCost(kind === 'sale' ? others : [], otherCost);
  const theirs = others.map(line =>
    theirFormLine({ ...line, together: line.id === BLANK_ID || undefined }, money),
  );
  const typing = { mine: old.givenText ?? '', theirs: '', [countedSide(old)]: old.nameText };
  return {
    id,
    updatedAt,
    kind,
    method,
    parts,
    notes,
    total: old.amountSet && old.amount !== '' ? old.amount : null,
    otherCost: otherCost === undefined ? old.otherCost : null,
    mine: [...linked, ...unlisted.map(line => myFormLine(line, money))],
    theirs: kind === 'sale' ? [] : [...rows, ...theirs],
    nameText: typing,
    unfolded: pricing?.open ?? false,
    rate: pricing?.rate ?? null,
    ...((old.amountSet || old.direction !== 'even') && whoPays(old.direction)),
    stocking: old.addToInventory,
  };
}

export function dealCardsOfVersion2({ batchId, rows }: Record<string, unknown>): Partial<Entry> {
  return { formId: String(batchId), theirs: linesOfRows(String(rows)) };
}
