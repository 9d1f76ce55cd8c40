import sumBy from 'lodash-es/sumBy';
import { perObject } from '../../utils/memo';
import { share } from '../../utils/money';
import type { MoneyText } from '../../utils/moneyText';
import { tidyText } from '../../utils/text';
import { typedCents } from '../../utils/typedText';
import { lineWorthOf, type IncomingLine } from '../changes/dealCards';
import { sharesOf, worthOf } from '../costing/lineCosts';
import {
  BLANK_ID,
  namedId,
  OTHER_COST_ID,
  otherCostOf,
  splitPrefixOf,
  unitsOf,
  withOtherCost,
  type Line,
} from '../model/lines';
import { blankLine, countedSide, restLine, type Entry, type FormLine, type Side } from './state';

// The lines of one side of the sheet: reading them, and changing them.

const readersFor = perObject((money: MoneyText) => {
  const centsIn = (text: string) => (text === '' ? undefined : typedCents(money, text));
  const nameOf = (line: FormLine) => tidyText(line.name) || undefined;
  const mine = perObject((line: FormLine): Line => ({
    id: line.id,
    units: line.units,
    name: nameOf(line),
    itemId: line.itemId,
    typedName: line.typedName,
    valueCents: centsIn(line.value),
    typedCents: line.itemId === undefined ? centsIn(line.cost) : undefined,
  }));
  const theirs = perObject((line: FormLine): IncomingLine => ({
    id: line.id,
    units: line.units,
    name: nameOf(line),
    itemId: line.itemId,
    setName: tidyText(line.setName ?? '') || undefined,
    condition: line.condition,
    valueCents: centsIn(line.value),
    together: line.rest,
    fixedCents: centsIn(line.cost),
  }));
  // What is remembered of a list lasts until a line changes, so a key costs the same however long it is.
  return {
    mine: perObject((lines: FormLine[]) => {
      const read = lines.map(mine);
      return {
        lines: read,
        units: unitsOf(read),
        worthCents: worthOf(read),
        onTopCents: worthOf(read.filter((_, at) => lines[at]?.onTop)),
        valued: read.some(line => line.valueCents !== undefined),
      };
    }),
    theirs: perObject((lines: FormLine[]) => {
      const read = lines.map(theirs);
      return {
        lines: read,
        units: unitsOf(read),
        worthCents: sumBy(read, line => lineWorthOf(line) ?? 0),
        valued: read.some(line => line.valueCents !== undefined || line.fixedCents !== undefined),
        stocked: read.some(line => line.itemId !== undefined),
        /** The copies that are not in inventory yet, and have neither a value nor a fixed cost. */
        unvalued: unitsOf(
          read.filter(line => (line.itemId ?? line.valueCents ?? line.fixedCents) === undefined),
        ),
      };
    }),
  };
});

/** What my lines say so far. A field that is empty or wrong counts as nothing. */
export const readMine = ({ mine }: Pick<Entry, 'mine'>, money: MoneyText) =>
  readersFor(money).mine(mine);

export const readTheirs = ({ theirs }: Pick<Entry, 'theirs'>, money: MoneyText) =>
  readersFor(money).theirs(theirs);

const withSide = (entry: Entry, side: Side, lines: FormLine[]): Entry => ({
  ...entry,
  [side]: lines,
});

export function withLine(entry: Entry, side: Side, id: string, changes: Partial<FormLine>): Entry {
  return withSide(
    entry,
    side,
    entry[side].map(line => (line.id === id ? { ...line, ...changes } : line)),
  );
}

export const withoutLine = (entry: Entry, side: Side, id: string) =>
  withSide(
    entry,
    side,
    entry[side].filter(line => line.id !== id),
  );

/** The counted cards that nothing more has been said of, which the next card takes the place of. */
export const blanksOf = (entry: Entry, side: Side) =>
  entry[side].find(line => line.rest && line.value === '' && line.name === '');

/**
 * Adds a line above the cards that are only counted. It has the id that its record would imply, where
 * that is free, and otherwise one that no other edit can make.
 */
export function withNewLine(
  entry: Entry,
  side: Side,
  line: Omit<FormLine, 'id'>,
  wanted?: string,
  prefix = '',
): Entry {
  const lines = entry[side];
  const taken =
    wanted === undefined ||
    lines.some(({ id }) => id === wanted || id.startsWith(splitPrefixOf(wanted)));
  const linesMade = entry.linesMade + 1;
  const id = taken ? `${prefix}${entry.formId.slice(0, 8)}.${linesMade}` : wanted;
  const at = lines.at(-1)?.rest ? lines.length - 1 : lines.length;
  return {
    ...withSide(entry, side, [...lines.slice(0, at), { ...line, id }, ...lines.slice(at)]),
    linesMade,
  };
}

/** Takes copies off an unlisted line, and gives the part of its typed cost that goes with them. */
export function takeCopies(
  entry: Entry,
  side: Side,
  from: FormLine,
  units: number,
  money: MoneyText,
) {
  const cents = typedCents(money, from.cost);
  const left = from.units - units;
  if (left <= 0) return { entry: withoutLine(entry, side, from.id), cost: from.cost };
  const taken = cents === undefined ? undefined : share(cents, units, from.units);
  const cost = cents === undefined ? from.cost : money.typed(cents - (taken ?? 0));
  return {
    entry: withLine(entry, side, from.id, { units: left, cost }),
    cost: taken === undefined ? '' : money.typed(taken),
  };
}

/** One more unlisted card, which is one of the counted ones while there are any. */
export function withUnlisted(
  entry: Entry,
  side: Side,
  fields: Partial<FormLine>,
  money: MoneyText,
): Entry {
  // A stored sale's cards are paid for, so an amount that is added to it is another card.
  const adds = side === 'mine' && entry.updatedAt !== null && fields.value !== undefined;
  const blanks = adds ? undefined : blanksOf(entry, side);
  const filled = blanks ? takeCopies(entry, side, blanks, 1, money) : { entry, cost: '' };
  const line = { ...blankLine(''), cost: filled.cost, ...fields };
  const name = tidyText(line.name);
  const copy = entry[side].filter(other => !other.itemId && other.name === name).length + 1;
  // A refund of a counted card follows it.
  const prefix =
    blanks && entry.updatedAt !== null && side === 'mine' ? splitPrefixOf(blanks.id) : '';
  const wanted = name !== '' && prefix === '' ? namedId(name, copy) : undefined;
  return withNewLine(filled.entry, side, line, wanted, prefix);
}

/** So many cards that are only counted. */
export function withRest(entry: Entry, side: Side, units: number): Entry {
  const rest = entry[side].findLast(line => line.rest);
  if (!rest) return units > 0 ? withNewLine(entry, side, restLine(units), BLANK_ID) : entry;
  // Their cost stays, for as long as the count may be only half typed.
  if (units > 0 || rest.cost !== '' || rest.value !== '') {
    return withLine(entry, side, rest.id, { units });
  }
  return withoutLine(entry, side, rest.id);
}

/** So many of the counted cards turn out to be copies of a line. A stocked card's cost replaces that of the last. */
export function withBlanksFilled(entry: Entry, side: Side, units: number, stocked: boolean): Entry {
  // A stored sale's cards are paid for, so a copy that is added to it is another card.
  const blanks = side === 'mine' && entry.updatedAt !== null ? undefined : blanksOf(entry, side);
  if (!blanks?.units || units <= 0) return entry;
  const left = Math.max(0, blanks.units - units);
  return left === 0 && stocked ? withoutLine(entry, side, blanks.id) : withRest(entry, side, left);
}

/** One cost for all my unlisted cards, shared as the total is. With no such card, it is a line itself. */
export function withCostOfUnlisted(
  entry: Entry,
  cents: number | undefined,
  money: MoneyText,
): Entry {
  const cleared = entry.mine.flatMap(line =>
    line.units === 0 && line.name === '' && !line.itemId
      ? []
      : line.cost === ''
        ? line
        : { ...line, cost: '' },
  );
  const read = readMine({ mine: cleared }, money).lines;
  const unlisted = read.filter(line => line.itemId === undefined);
  const byValue =
    cents !== undefined && unlisted.length > 0 && unlisted.every(line => line.valueCents);
  const costed = byValue
    ? sharesOf(cents, unlisted).map((part, at) => ({ id: unlisted[at]?.id, typedCents: part }))
    : withOtherCost(unlisted, cents);
  const costs = new Map(
    costed.map(line => [
      line.id,
      line.typedCents === undefined ? '' : money.typed(line.typedCents),
    ]),
  );
  const mine = cleared.map(line => ({
    ...line,
    cost: (line.units > 0 && !line.itemId && costs.get(line.id)) || '',
  }));
  const next = { ...entry, mine };
  if (cents === undefined || unitsOf(unlisted) > 0) return next;
  return withNewLine(
    next,
    'mine',
    { ...blankLine('', 0), cost: money.typed(cents) },
    OTHER_COST_ID,
  );
}

/** Keeps a card in the count, and gives a cost that is on no card to the unlisted cards that have none. */
export function tidied(entry: Entry, money: MoneyText): Entry {
  const side = countedSide(entry);
  const empty = entry[side].every(
    line => line.units === 0 && !line.itemId && line.name === '' && line.value === '',
  );
  const counted = empty ? withRest(entry, side, 1) : entry;
  const spare = counted.mine.find(line => line.units === 0 && line.cost !== '' && line.name === '');
  const uncosted = counted.mine.some(line => !line.itemId && line.units > 0 && line.cost === '');
  if (!spare || !uncosted) return counted;
  return withCostOfUnlisted(counted, otherCostOf(readMine(counted, money).lines), money);
}

/** What Card count is. */
export const countOf = (entry: Entry, money: MoneyText) =>
  (entry.kind === 'sale' ? readMine : readTheirs)(entry, money).units;
