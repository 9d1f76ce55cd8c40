import maxBy from 'lodash-es/maxBy';
import { graders } from '../../../../../utils/graders';
import { conditions, type Condition } from '../../../../model/records';
import { grades, variantWords, wordKey, type Grade, type Source } from '../layouts';
import { cellLine, spelled } from './wording';

const SLABBED = new RegExp(`^(?:graded|(?:${graders.join('|')})(?![a-z]))`, 'i');
const BETWEEN = /\s*(?:[/–-]|\bto\b|\bor\b)\s*/i;
const MOST_WORDS = 6;

export interface ConditionReading {
  condition: Condition;
  variants: string[];
  /** What the cell was taken for: a grade, a slab's grade, a word for neither, or none of those. */
  kind: 'grade' | 'slab' | 'plain' | 'unknown';
}

/** Of two grades, as in "NM/LP", the card has the worse. */
function gradeOf(text: string, source: Source | undefined): Grade | undefined {
  const lookUp = (part: string) => source?.grades?.get(wordKey(part)) ?? grades.get(wordKey(part));
  const both = text.split(BETWEEN).map(lookUp);
  const worse = both.every(Boolean) && maxBy(both, grade => grade && conditions.indexOf(grade[0]));
  return lookUp(text) ?? (worse || undefined);
}

const variantsIn = (words: string[]) =>
  words
    .join(' ')
    .split(/(?:^| )[-–](?: |$)|, /)
    .filter(wordKey)
    .map(spelled);

/** A condition, and what else its cell says: "Near Mint Holofoil - Japanese", "Foil LP". */
export function readCondition(cell: string, source?: Source): ConditionReading {
  const text = cellLine(cell);
  const words = text.split(' ');
  const leading = variantWords.has(wordKey(words[0] ?? '')) ? 1 : 0;
  for (let end = Math.min(words.length, MOST_WORDS); end > leading; end -= 1) {
    const [condition, word = ''] = gradeOf(words.slice(leading, end).join(' '), source) ?? [];
    if (!condition) continue;
    const rest = [words.slice(0, leading), words.slice(end)].flatMap(variantsIn);
    return { condition, variants: [...rest, word], kind: 'grade' };
  }
  const key = wordKey(text);
  if (SLABBED.test(text)) return { condition: 'NM', variants: [text], kind: 'slab' };
  if (key === '' || variantWords.has(key)) {
    return { condition: 'NM', variants: [key && spelled(text)], kind: 'plain' };
  }
  const word = /^[\d.,]+$/.test(text) ? `Condition ${text}` : text;
  return { condition: 'NM', variants: [word], kind: 'unknown' };
}
