import { derivedId } from '../../../utils/derivedId';
import { perText } from '../../../utils/memo';
import { foldText } from '../../../utils/text';
import { isLive, type Condition, type InventoryItem } from '../../model/records';

/** What tells one card from another, in a list and in stock. */
export interface Identity {
  name: string;
  setName: string | null;
  number?: string;
  variant?: string;
  condition: Condition;
  /** A consigned card is never the seller's own, or another owner's. */
  owner?: string;
}

/** A spreadsheet drops the zeros that lead a number. */
export const numberKey = (number: string) => foldText(number).replace(/(^|\D)0+(?=\d)/g, '$1');

/** The same words in any order, since columns come in any order. */
const variantKey = (variant: string) => foldText(variant).split(/[ ,]+/).sort().join(' ');

/** The key of a card that is held for this owner, from that of the seller's own. */
export const ownersKey = (key: string, owner: string | undefined) =>
  owner === undefined ? key : `${key}\n${foldText(owner)}`;

/** Gives equal keys to the same card, however it is spelled. Lists repeat themselves, so it remembers. */
export function keyMaker(): (card: Identity) => string {
  const [set, number, variant] = [perText(foldText), perText(numberKey), perText(variantKey)];
  return card =>
    ownersKey(
      `${foldText(card.name)}\n${set(card.setName ?? '')}\n${number(card.number ?? '')}\n${variant(card.variant ?? '')}\n${card.condition}`,
      card.owner,
    );
}

/** The id that every phone gives to a listed card's first batch, its second, and so on. */
export const batchItemId = (key: string, index: number) => derivedId('list', key, index);

/** The same for a card that was bought, which is no other purchase's. */
export const boughtItemId = (purchase: string, key: string, index: number) =>
  derivedId('bought', purchase, key, index);

const ROWS_HASHED = 200;
const LIST_ID_LENGTH = 18;

/** Names a file by what it holds and whose it is, whatever its columns are taken for. A long one is sampled. */
export function listIdOf(
  rows: readonly { cells: readonly string[] }[],
  owner: string | undefined,
): string {
  const every = Math.ceil(rows.length / ROWS_HASHED);
  const sampled = rows.filter((_, at) => at % every === 0 || at === rows.length - 1);
  const text = sampled.map(({ cells }) => cells.join('\t').trim()).join('\n');
  return derivedId(rows.length, ownersKey(text, owner)).slice(0, LIST_ID_LENGTH);
}

/** An import's id starts with its list's, so a card says which list it came from. */
export const importIdOf = (listId: string, freshId: string) =>
  listId + freshId.slice(LIST_ID_LENGTH);

export const cameFromList = (item: InventoryItem, listId: string) =>
  !!item.batchId?.startsWith(listId);

/** An item whose import was undone might as well never have been. */
export const stands = (item: InventoryItem | undefined): item is InventoryItem =>
  item !== undefined && (isLive(item) || !item.undone);
