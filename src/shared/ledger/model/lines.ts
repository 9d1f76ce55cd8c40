import sumBy from 'lodash-es/sumBy';
import uniq from 'lodash-es/uniq';
import { sameJson } from '../../utils/json';
import { allocate, share } from '../../utils/money';
import { itemIdsOf } from './itemEvents';
import type { Ledger } from './ledger';
import type { Deal, Kind, LinkedLine, Transaction, UnlistedLine } from './records';

// A sale is a list of lines, and so are the cards that a trade gives. A record keeps the linked ones
// in `lines`. It keeps the others in `unlisted`, unless the spec's fields already say them.

/** Copies of one card: linked to an item, or else unlisted. */
export interface Line extends UnlistedLine {
  itemId?: string;
  /** For a linked line: the name that was typed before it was linked. */
  typedName?: string;
}

/** The id of the cards that a sale only counts. */
export const BLANK_ID = 'blank';

/** The id of an Other cost that is on no card. */
export const OTHER_COST_ID = 'other';

/** The id of a card that a sale only names: the first of that name, the second, and so on. */
export const namedId = (name: string, copy: number) => `name ${copy} ${name}`;

/** Whether a line is of cards that its sale only counted or named at first. */
export const wasOnlyCounted = ({ id }: Line) => id.startsWith(BLANK_ID) || id.startsWith('name ');

/** Copies that are linked one at a time leave their line for one whose id starts like this. */
export const splitPrefixOf = (id: string) => `${id}/`;

export const idOfLinked = (line: LinkedLine) => line.id ?? line.itemId;

export const unitsOf = (lines: readonly { units: number }[]) => sumBy(lines, 'units');

/** The typed costs together, or undefined where no line has one. */
export function otherCostOf(lines: readonly UnlistedLine[]): number | undefined {
  const costed = lines.filter(line => line.typedCents !== undefined);
  return costed.length > 0 ? sumBy(costed, 'typedCents') : undefined;
}

/** The lines with one cost shared equally by their copies. With no copies, it is a line itself. */
export function withOtherCost(lines: UnlistedLine[], cents: number | undefined): UnlistedLine[] {
  const units = unitsOf(lines);
  if (cents === undefined) return lines;
  if (units === 0) return [...lines, { id: OTHER_COST_ID, units: 0, typedCents: cents }];
  let before = 0;
  return lines.map(line => {
    const typedCents = share(cents, before + line.units, units) - share(cents, before, units);
    before += line.units;
    return line.units > 0 ? { ...line, typedCents } : line;
  });
}

/** The lines that a count and some names imply, beside the linked cards that they include. */
export function countedLines(
  { count, names: all }: { count: number; names: readonly string[] },
  linked: readonly { name?: string; units: number }[],
): UnlistedLine[] {
  const names = [...all];
  for (const { name = '' } of linked) {
    if (names.includes(name)) names.splice(names.indexOf(name), 1);
  }
  const copies = Math.max(0, count - unitsOf(linked));
  const seen = new Map<string, number>();
  const lines = names.map((name, at): UnlistedLine => {
    const copy = (seen.get(name) ?? 0) + 1;
    seen.set(name, copy);
    return { id: namedId(name, copy), units: at < copies ? 1 : 0, name };
  });
  return copies > names.length ? [...lines, { id: BLANK_ID, units: copies - names.length }] : lines;
}

/** The unlisted lines that a record's own fields imply. A deal's count and names are of the other side. */
function impliedLines(record: Transaction, linked: readonly LinkedLine[]): UnlistedLine[] {
  const cards = { count: record.cardCount, names: record.cardNames };
  return withOtherCost(
    record.kind === 'sale' ? countedLines(cards, linked) : [],
    record.otherCostCents,
  );
}

export function unlistedOf(record: Transaction, linked = record.lines ?? []): UnlistedLine[] {
  return record.unlisted ?? impliedLines(record, linked);
}

/** What a record took from stock. An imported order with no lines takes its items whole. */
export function linkedLinesOf(ledger: Ledger, record: Transaction): LinkedLine[] {
  if (record.lines) return record.lines;
  if (record.kind !== 'sale' || record.inventoryItemIds.length === 0) return [];
  const linked = itemIdsOf(record).map(id => ({ id, ...ledger.items.get(id) }));
  const costs = allocate(
    record.costBasisCents,
    linked.map(item => item.buyCents ?? 0),
  );
  return linked.map((item, index) => ({
    itemId: item.id,
    name: item.name ?? 'Card not on this device',
    units: item.quantity ?? 1,
    costCents: costs[index] ?? 0,
  }));
}

export function asLine(linked: LinkedLine): Line {
  const { itemId, units, name, typedName, valueCents } = linked;
  return { id: idOfLinked(linked), itemId, units, name, typedName, valueCents };
}

/** All of a record's lines, the linked ones first. */
export function linesOf(ledger: Ledger, record: Transaction): Line[] {
  const linked = linkedLinesOf(ledger, record);
  return [...linked.map(asLine), ...unlistedOf(record, linked)];
}

/** The spec's fields as they follow from lines. */
function summaryOfLines(kind: Kind, linked: LinkedLine[], unlisted: UnlistedLine[]) {
  const otherCostCents = otherCostOf(unlisted);
  if (kind !== 'sale') return { otherCostCents };
  const lines = [...linked, ...unlisted];
  return {
    otherCostCents,
    cardCount: unitsOf(lines),
    cardNames: lines.flatMap(line => line.name ?? []),
    inventoryItemIds: uniq(linked.map(line => line.itemId)),
  };
}

export function agreesWithLines(record: Transaction): boolean {
  const summary = summaryOfLines(record.kind, record.lines ?? [], unlistedOf(record));
  return Object.entries(summary).every(([name, value]) =>
    sameJson(record[name as keyof Transaction], value),
  );
}

/** The record with these lines, and the spec's fields to match. */
export function withLines<T extends Transaction>(
  record: T,
  linked: LinkedLine[],
  unlisted: UnlistedLine[],
): T {
  const plain: T = {
    ...record,
    ...summaryOfLines(record.kind, linked, unlisted),
    lines: linked.length > 0 ? linked : undefined,
    unlisted: undefined,
  };
  return sameJson(impliedLines(plain, linked), unlisted) ? plain : { ...plain, unlisted };
}

/** A deal's count and names as the seller typed them. */
export const typedCardsOf = (deal: Deal) =>
  deal.typedCards ?? { count: deal.cardCount, names: deal.cardNames };

/** The sell price that a linked line's card has now, if it has one. */
export const stickerOf = (ledger: Ledger, { itemId = '' }: { itemId?: string }) =>
  ledger.items.get(itemId)?.sellCents || undefined;
