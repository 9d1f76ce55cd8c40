import { unguarded } from '../../../../../utils/csv';
import { graders } from '../../../../../utils/graders';
import { tidyText } from '../../../../../utils/text';
import { namesGrade, namesLanguage, wordsIn } from '../headerWords';
import { variantWords, wordKey, type Source } from '../layouts';
import { readTick } from './marks';

// eslint-disable-next-line no-control-regex
const CONTROLS = /\x1b\[[\d;]*m|[\x00-\x08\x0e-\x1f\x7f\u200b\ufeff]/g;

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

export const spelled = (text: string) => variantWords.get(wordKey(text)) ?? text;

const GRADE = /^(?:10|[1-9])(?:[.,]\d)?$/;

/** Makes the function that says what a cell adds to the variant. A yes stands for the header. */
export function variantReader(header: string, source: Source | undefined) {
  const label = spelled(cellLine(header).replace(/^is(?=[A-Z])|^is[ _]/, ''));
  const grader = wordsIn(header).find(word => graders.includes(word));
  const isLanguage = namesLanguage(header);
  // Under "Graded" a 1 is a yes, and under "Grade" it is the lowest grade.
  const numbered = isLanguage || (namesGrade(header) && !wordsIn(header).includes('graded'));
  return (cell: string): string => {
    const text = cellLine(cell);
    const language = isLanguage && source?.languages?.[Number(text) - 1];
    if (language) return spelled(language);
    if (numbered && GRADE.test(text)) return grader ? `${grader.toUpperCase()} ${text}` : text;
    // Among languages, "ja" is Japanese.
    const tick = isLanguage && variantWords.has(wordKey(text)) ? undefined : readTick(text);
    if (tick !== undefined) return tick ? label : '';
    return wordKey(text) === '' ? '' : spelled(text);
  };
}

/** The parts of a variant as one text. A grader and a grade from two columns are one part. */
export function variantFrom(all: string[]): string {
  const parts = [...new Set(all)].filter(Boolean);
  const grader = parts.find(part => graders.includes(wordKey(part)));
  if (!grader) return parts.join(', ');
  const rest = parts.filter(part => part !== grader);
  if (rest.some(part => wordKey(part).startsWith(wordKey(grader)))) return rest.join(', ');
  const grade = rest.find(part => GRADE.test(part));
  if (!grade) return parts.join(', ');
  return rest.map(part => (part === grade ? `${grader} ${grade}` : part)).join(', ');
}
