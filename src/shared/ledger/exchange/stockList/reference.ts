import { derivedId } from '../../../utils/derivedId';
import { foldText } from '../../../utils/text';
import { numberKey } from './identity';
import { cellLine, readNumber } from './reading/cells/wording';

// The last column of a shared list. It names a row's card, and seals each cell as it was shared, so
// that a cell which the seller has edited can be told from one that the shop has since left behind.

export const factNames = [
  'name',
  'setName',
  'number',
  'variant',
  'condition',
  'left',
  'sellCents',
  'buyCents',
  'totalCents',
  'acquiredAt',
  'notes',
] as const;

export type FactName = (typeof factNames)[number];
export type Facts = Partial<Record<FactName, string | number | null>>;

const SEAL_LENGTH = 5;
const SEALS = 36 ** SEAL_LENGTH;

/** Reading a list cuts a longer text. */
const COMPARED = { name: 190, notes: 1900 };

export function sealOf(text: string): string {
  let hash = 7;
  for (let at = 0; at < text.length; at += 1) {
    hash = (hash * 65_599 + text.charCodeAt(at) + 1) % (SEALS - 7);
  }
  return hash.toString(36).padStart(SEAL_LENGTH, '0');
}

/** A cell without what a spreadsheet, or reading it, may change. */
export function plainly(facts: Facts, name: FactName): string {
  const value = facts[name] ?? '';
  if (typeof value === 'number' || value === '') return `${value}`;
  if (name === 'number') return numberKey(readNumber(value));
  return cellLine(value).slice(0, name === 'notes' ? COMPARED.notes : COMPARED.name);
}

/** When and where a list was shared, and how many rows it had. */
export interface Sharing {
  time: number;
  device: string;
  rows: number;
}

export function referenceTo(itemId: string, facts: Facts, { time, device, rows }: Sharing): string {
  const seals = factNames.map(name => sealOf(plainly(facts, name))).join('');
  return `${itemId}/${[time.toString(36), device, rows.toString(36), seals].join('-')}`;
}

export interface Reference {
  itemId: string;
  /** Absent in a list that format 2 shared, which sealed the name alone. */
  sharing?: Sharing;
  /** Whether a cell is not as it was shared. Undefined where that cannot be told. */
  edited(facts: Facts, name: FactName): boolean | undefined;
}

const FORM = new RegExp(
  `^(.{1,200})/(?:([\\da-f]{4})|([\\da-z]{1,9})-([\\da-z]+)-([\\da-z]{1,4})-([\\da-z]{${SEAL_LENGTH * factNames.length}}))$`,
);

export function readReference(text: string): Reference | undefined {
  const [, itemId, oldSeal, time = '', device = '', rows = '', seals = ''] = FORM.exec(text) ?? [];
  if (itemId === undefined) return undefined;
  if (oldSeal) {
    const renamed = (facts: Facts) =>
      !derivedId(itemId, foldText(`${facts.name}`)).startsWith(oldSeal);
    return { itemId, edited: (facts, name) => (name === 'name' ? renamed(facts) : undefined) };
  }
  return {
    itemId,
    sharing: { time: parseInt(time, 36), device, rows: parseInt(rows, 36) },
    edited: (facts, name) =>
      !seals.startsWith(sealOf(plainly(facts, name)), factNames.indexOf(name) * SEAL_LENGTH),
  };
}
