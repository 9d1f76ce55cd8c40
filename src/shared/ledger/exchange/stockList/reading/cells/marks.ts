import { wishWords, wordKey, words } from '../layouts';
import { isNothing, roughAmount } from './amounts';

const YES = new Set(words('true yes y x 1 ja oui si wahr vrai'));
const NO = new Set(words('false no n 0 nein non falsch faux'));
const SOLD =
  /^(?:sold|traded|shipped|gone|lost|gifted|givenaway|outofstock|notowned|verkauft|vend[ui])/;
const HELD = new RegExp(
  `^(?:instock|stock|available|active|draft|listed|unlisted|unsold|notsold|forsale|onsale|owned|have
    |onhand|inhand|inventory|ininventory|hold|keep|collection|pc$)`.replace(/\s/g, ''),
);

/** True for a yes, false for a no, and undefined for anything else. */
export function readTick(cell: string): boolean | undefined {
  if (/^\s*[✓✔☑✅]/.test(cell)) return true;
  const key = /\d/.test(cell) ? cell.trim().replace(/[.,]0$/, '') : wordKey(cell);
  return YES.has(key) || (NO.has(key) || cell.includes('☐') ? false : undefined);
}

/** True when a status says that the card has gone, false when it is held, or else undefined. */
export function readStatus(cell: string): boolean | undefined {
  const key = wordKey(cell);
  return SOLD.test(key) || (HELD.test(key) || key === '' ? false : undefined);
}

/** Under a header such as "Sold for" or "Date sold", whatever is written says that it was. */
export function readSale(cell: string): boolean {
  if (isNothing(cell) || roughAmount(cell) === 0) return false;
  return readTick(cell) ?? readStatus(cell) ?? true;
}

export const isWished = (cell: string) => readTick(cell) ?? wishWords.has(wordKey(cell));
