import { derivedId } from '../../../utils/derivedId';
import { perText } from '../../../utils/memo';
import { foldText } from '../../../utils/text';
import type { Condition, InventoryItem } from '../../model/records';

/** What tells one card from another, in a list and in stock. */
export interface Identity {
  name: string;
  setName: string | null;
  number?: string;
  variant?: string;
  condition: Condition;
}

/** A spreadsheet drops the zeros that lead a number. */
const numberKey = (number: string) => foldText(number).replace(/(^|\D)0+(?=\d)/g, '$1');

/** The same words in any order, since columns come in any order. */
const variantKey = (variant: string) => foldText(variant).split(/[ ,]+/).sort().join(' ');

/** Gives equal keys to the same card, however it is spelled. Lists repeat themselves, so it remembers. */
export function keyMaker(): (card: Identity) => string {
  const [set, number, variant] = [perText(foldText), perText(numberKey), perText(variantKey)];
  return card =>
    `${foldText(card.name)}\n${set(card.setName ?? '')}\n${number(card.number ?? '')}\n${variant(card.variant ?? '')}\n${card.condition}`;
}

/** The id that every phone gives to a listed card's first batch, its second, and so on. */
export const batchItemId = (key: string, index: number) => derivedId('list', key, index);

/** Tells a row that a spreadsheet user has given to another card. */
const seal = (id: string, name: string) => derivedId(id, foldText(name)).slice(0, 4);

/** How a shared list names an item, so that it is the same item wherever the list is imported. */
export const referenceTo = ({ id, name }: InventoryItem) => `${id}/${seal(id, name)}`;

export function referencedId(reference: string, name: string): string | undefined {
  const id = reference.slice(0, -'/0000'.length);
  return id !== '' && reference === `${id}/${seal(id, name)}` ? id : undefined;
}
