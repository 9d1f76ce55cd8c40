import { graders } from '../graders';
import { FIELD_END, fold, KEY_START, keyStarts, type SearchKey } from './searchKey';

/** "4/102" and "100,000" are one word each. */
const WITHIN_NUMBER = /\d[.,/-]\d/;
/** Chinese, Japanese and Korean names have words with no space before them. */
const UNSPACED_SCRIPT = /^[\u2e80-\uffff]/;
/** How many of the first tiers have the typed letters in one run. */
export const TIERS_IN_ORDER = 6;
const GRADE = '(?:10|[1-9])(?: 5)?';

/** A way to match: one of a key's two forms holds some texts, of which `lead` is the longest. */
export interface Tier {
  form: keyof SearchKey;
  lead: string;
  rest: string[];
}

export function tierOf(form: Tier['form'], texts: string[]): Tier {
  const sorted = texts.slice().sort((a, b) => b.length - a.length);
  return { form, lead: sorted[0] ?? '', rest: sorted.slice(1) };
}

export interface Search {
  /** What a key must hold. None when nothing is typed, and then every key matches. */
  words: string[];
  /** Every word is somewhere in the key, in any order. One that runs over a gap starts at a word. */
  matches(key: SearchKey): boolean;
  /** The ways to match, the best first. */
  tiers: Tier[];
  /**
   * The place in `tiers` of a key that matches, or `worst` if it is no better than that. For a
   * `keyList`, none of its keys has a better rank.
   */
  rank(key: SearchKey, worst?: number): number;
  /** The places in a `keyList` of the keys that match, or of those that match in one way. */
  placesIn(list: SearchKey, tier?: Tier): number[];
}

type SpacedTest = (spaced: string) => boolean;

function holdsAll(text: string, parts: readonly string[]): boolean {
  // Hermes runs a counted loop several times faster than `every` or `for…of`.
  for (let at = 0; at < parts.length; at += 1) if (!text.includes(parts[at] ?? '')) return false;
  return true;
}

/** "hooh" is in Ho-Oh, but "mew" is not in Time Warp. It is tried on keys that have the letters. */
function wordTest(term: string): SpacedTest {
  let fromWordStart: RegExp | undefined;
  return spaced => {
    if (spaced.includes(term)) return true;
    fromWordStart ??= new RegExp(` ${[...term.replace(/ /g, '')].join(' ?')}`);
    return fromWordStart.test(spaced);
  };
}

/** In "psa 9" the number is the grade, so a 9 elsewhere does not find a PSA 10. */
function gradeTests(terms: string[]): SpacedTest[] {
  return terms.flatMap((grader, at) => {
    const grade = terms[at + 1] ?? '';
    if (!graders.includes(grader) || !new RegExp(`^${GRADE}$`).test(grade)) return [];
    const words = `[^\\d${FIELD_END}]*`;
    const anyGrade = new RegExp(` ${grader}(?: ${words})?${GRADE} `);
    const thisGrade = new RegExp(grader + words + grade);
    return spaced => thisGrade.test(spaced) || !anyGrade.test(spaced);
  });
}

/** The spec's prefixes, its substrings, then other spacings and orders. Whole words lead each. */
function tiersOf(terms: string[], words: string[]): Tier[] {
  if (terms.length === 0) return [tierOf('letters', [])];
  const phrase = terms.join(' ');
  const inOrder = [
    `${KEY_START} ${phrase} `,
    `${KEY_START} ${phrase}`,
    ` ${phrase} `,
    ` ${phrase}`,
    phrase,
  ];
  const wholeWords = terms.map(term => ` ${term} `);
  return inOrder
    .map((lead): Tier => ({ form: 'spaced', lead, rest: [] }))
    .concat(
      tierOf('letters', [KEY_START + words.join('')]),
      terms.length > 1 ? tierOf('spaced', wholeWords) : [],
      tierOf('letters', words),
    );
}

/** The typed words, spaced as a key has them. Punctuation is looked for only when it stands alone. */
function termsIn(typed: string): string[] {
  const { folded, gaps } = fold(typed);
  const parted = folded.replace(gaps, (gap, at: number) =>
    gap.length === 1 && WITHIN_NUMBER.test(folded.substring(at - 1, at + 2)) ? ' ' : FIELD_END,
  );
  const terms = parted.split(FIELD_END).filter(Boolean);
  return terms.length > 0 ? terms : folded.split(' ').filter(Boolean);
}

/** What was typed, ready to try on keys. */
export function searchFor(typed: string): Search {
  const terms = termsIn(typed);
  const words = terms.map(term => term.replace(/ /g, ''));
  const tiers = tiersOf(terms, words);
  const tests = terms
    .filter(term => term.length > 1 && !UNSPACED_SCRIPT.test(term))
    .map(wordTest)
    .concat(gradeTests(terms));

  function passes(spaced: string): boolean {
    for (let at = 0; at < tests.length; at += 1) if (!tests[at]?.(spaced)) return false;
    return true;
  }

  const anyWay = tierOf('letters', words);
  return {
    words,
    tiers,
    matches: key => holdsAll(key.letters, words) && passes(key.spaced),

    rank(key, worst = tiers.length - 1) {
      for (let at = 0; at < worst; at += 1) {
        const { form, lead, rest } = tiers[at] ?? anyWay;
        if (key[form].includes(lead) && holdsAll(key[form], rest)) return at;
      }
      return worst;
    },

    placesIn(list, { form, lead, rest } = anyWay) {
      const places: number[] = [];
      const text = list[form];
      let hit = text.indexOf(lead);
      if (hit < 0 || text === '' || !holdsAll(text, rest)) return places;
      const { [form]: starts, spaced } = keyStarts(list);
      for (let place = 0; hit >= 0; place += 1) {
        const end = starts[place + 1];
        if (end !== undefined && end <= hit) continue;
        const fits =
          (rest.length === 0 || holdsAll(text.slice(starts[place], end), rest)) &&
          (tests.length === 0 || passes(list.spaced.slice(spaced[place], spaced[place + 1])));
        if (fits) places.push(place);
        hit = end === undefined ? -1 : text.indexOf(lead, end);
      }
      return places;
    },
  };
}
