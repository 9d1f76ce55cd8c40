import { perObject, perText } from '../memo';
import { foldText } from '../text';

/** Starts every key, so text that begins with it is found only at the start of a name. */
export const KEY_START = '\n';
export const FIELD_END = '\t';

/** ASCII with no apostrophe. */
const PLAIN = /^[ -&(-_a-~]*$/;
/** Most fields are this, and need no more than lower case. */
const BARE_WORDS = /^[A-Za-z0-9]+(?: [A-Za-z0-9]+)*$/;
const PLAIN_GAPS = /[^a-z0-9]+/g;
/** Spaces and punctuation. Signs that are part of a name, such as ♀ and ☆, count as letters. */
const GAPS = /[\p{Z}\p{P}\p{Cc}\p{Sm}\p{Sc}\p{Sk}]+/gu;
/** Joiners, and the selector that an emoji keyboard puts after ♀. */
const UNSEEN = /[\p{Cf}\ufe00-\ufe0f]/gu;
const HIRAGANA = /[\u3041-\u3096\u309d\u309e]/g;
const TO_KATAKANA = 0x60;

/** Text without the differences that a search ignores, and a pattern for what parts its words. */
export function fold(text: string): { folded: string; gaps: RegExp } {
  if (PLAIN.test(text)) return { folded: text.toLowerCase(), gaps: PLAIN_GAPS };
  const unaccented = foldText(text);
  if (PLAIN.test(unaccented)) return { folded: unaccented, gaps: PLAIN_GAPS };
  const folded = unaccented
    .replace(UNSEEN, '')
    .replace(HIRAGANA, kana => String.fromCharCode(kana.charCodeAt(0) + TO_KATAKANA));
  return { folded, gaps: GAPS };
}

/** The form in which a record is searched, to be worked out once and kept. */
export interface SearchKey {
  /** Each field's words, with a space before and after every word. Punctuation is a last field. */
  spaced: string;
  /** The same with no spaces. One look at it rules most keys out, however a word was spaced. */
  letters: string;
}

const withoutSpaces = (text: string) => text.split(' ').join('');

export const keyFromSpaced = (spaced: string): SearchKey => ({
  spaced,
  letters: withoutSpaces(spaced),
});

type Field = string | null | undefined;

/** The key of a record with these fields. Give the name first. */
export function searchKey(...fields: Field[]): SearchKey {
  const parts: string[] = [];
  let signs = '';
  for (let at = 0; at < fields.length; at += 1) {
    const field = fields[at];
    if (!field) continue;
    if (BARE_WORDS.test(field)) {
      parts.push(field.toLowerCase());
      continue;
    }
    const { folded, gaps } = fold(field);
    const words = folded.replace(gaps, ' ').trim();
    if (words) parts.push(words);
    if (words !== folded) signs += withoutSpaces(folded.match(gaps)?.join('') ?? '');
  }
  if (signs) parts.push(signs);
  return keyFromSpaced(`${KEY_START} ${parts.join(` ${FIELD_END} `)} `);
}

/** The key of a name. Names recur, so each is worked out once. */
export const nameKey = perText(name => searchKey(name));

/** The key of a record whose fields are those of these keys. */
export function mergedKey(keys: readonly SearchKey[]): SearchKey {
  let [spaced, letters] = [KEY_START, KEY_START];
  for (const key of keys) {
    spaced += key.spaced.slice(KEY_START.length) + FIELD_END;
    letters += key.letters.slice(KEY_START.length) + FIELD_END;
  }
  return { spaced, letters };
}

/** Many keys as one, which `Search.placesIn` searches far faster than one by one. */
export const keyList = (keys: readonly SearchKey[]): SearchKey => ({
  spaced: keys.map(key => key.spaced).join(''),
  letters: keys.map(key => key.letters).join(''),
});

function startsIn(text: string): number[] {
  const starts: number[] = [];
  for (let at = text.indexOf(KEY_START); at >= 0; at = text.indexOf(KEY_START, at + 1)) {
    starts.push(at);
  }
  return starts;
}

/** Where each key of a `keyList` starts, in each form. */
export const keyStarts = perObject((list: SearchKey) => ({
  spaced: startsIn(list.spaced),
  letters: startsIn(list.letters),
}));
