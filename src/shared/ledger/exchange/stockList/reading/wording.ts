import { unguarded } from '../../../../utils/csv';
import { tidyText } from '../../../../utils/text';
import type { Condition } from '../../../model/records';
import { Fault } from './amounts';
import { wordKey } from './columns';
import { grades, noWords, variantWords, wishWords, yesWords, type Source } from './layouts';

// eslint-disable-next-line no-control-regex
const CONTROLS = /\x1b\[[\d;]*m|[\x00-\x08\x0e-\x1f\x7f\u200b\ufeff]/g;
const GRADED = /^(?:psa|bgs|cgc|sgc|tag|ace|graded)/;

/** A cell's text, with accents composed as a keyboard types them. */
export function cellText(cell: string): string {
  const text = unguarded(cell);
  return (/[^ -~]/.test(text) ? text.replace(CONTROLS, '').normalize('NFC') : text).trim();
}

/** Words of plain letters with single spaces between, as most cells are. */
const TIDY = /^[!-&(-~](?: ?[!-~])*$/;

export const cellLine = (cell: string) => (TIDY.test(cell) ? cell : tidyText(cellText(cell)));

/** A card's number, without what a spreadsheet adds when it takes one for an amount. */
export const readNumber = (cell: string) =>
  cellLine(cell)
    .replace(/^#\s*|[.,]0$/g, '')
    .replace(/^([1-9]\d?)[., ](\d{3})$/, '$1$2');

const spelled = (text: string) => variantWords.get(wordKey(text)) ?? text;

/** What a cell adds to the variant. A yes stands for its column's header. */
export function readVariant(cell: string, header: string): string {
  const text = cellLine(cell);
  const key = wordKey(text);
  if (key === '' || noWords.has(key)) return '';
  return spelled(yesWords.has(key) ? cellLine(header) : text);
}

/** A condition, and what else its cell says: "Near Mint Holofoil - Japanese". */
export function readCondition(
  cell: string,
  source: Source | undefined,
): { condition: Condition; variants: string[] } | Fault {
  const text = cellLine(cell);
  const words = text.split(' ');
  for (let length = Math.min(words.length, 4); length > 0; length -= 1) {
    const key = wordKey(words.slice(0, length).join(' '));
    const [condition, word = ''] = source?.grades?.get(key) ?? grades.get(key) ?? [];
    if (!condition) continue;
    const rest = words
      .slice(length)
      .join(' ')
      .split(/(?:^| )[-–] |, /);
    return { condition, variants: [...rest.filter(wordKey).map(spelled), word] };
  }
  if (wordKey(text) === '') return { condition: 'NM', variants: [] };
  if (GRADED.test(wordKey(text))) return { condition: 'NM', variants: [text] };
  return new Fault('is not one that this app knows. Use NM, LP, MP or HP');
}

export function isWished(cell: string): boolean {
  const key = wordKey(cell);
  return yesWords.has(key) || wishWords.has(key);
}
