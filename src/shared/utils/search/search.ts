import { foldText } from '../text';

const PLAIN = /^[ -~]*$/;
const PLAIN_GAPS = /[^a-z0-9]+/g;
/** Spaces and punctuation. Signs that are part of a name, such as ♀ and ☆, count as letters. */
const GAPS = /[\p{Z}\p{P}\p{Cc}\p{Sm}\p{Sc}\p{Sk}]+/gu;
/** Joiners, and the selector that an emoji keyboard puts after ♀. */
const UNSEEN = /[\p{Cf}\ufe00-\ufe0f]/gu;
const HIRAGANA = /[\u3041-\u3096\u309d\u309e]/g;
const TO_KATAKANA = 0x60;
/** "4/102" and "100,000" are one word each. */
const WITHIN_NUMBER = /(\d)[.,/-](?=\d)/g;

function folded(text: string): string {
  if (PLAIN.test(text)) return text.toLowerCase();
  return foldText(text)
    .replace(UNSEEN, '')
    .replace(HIRAGANA, kana => String.fromCharCode(kana.charCodeAt(0) + TO_KATAKANA));
}

const gapsIn = (text: string) => (PLAIN.test(text) ? PLAIN_GAPS : GAPS);
const NOT_A_SIGN = /[ '`]/g;

/**
 * The form in which a record is searched, to be worked out once and kept: each field's letters,
 * then the punctuation of them all, with spaces between. Give the name first.
 */
export function searchKey(...fields: (string | null | undefined)[]): string {
  const parts: string[] = [];
  let signs = '';
  for (const field of fields) {
    if (!field) continue;
    const text = folded(field);
    const gaps = gapsIn(text);
    parts.push(text.replace(gaps, ''));
    signs += text.match(gaps)?.join('') ?? '';
  }
  parts.push(signs.replace(NOT_A_SIGN, ''));
  return parts.join(' ').trim();
}

export interface Search {
  /** What a key must hold. None when nothing is typed, and then every key matches. */
  words: string[];
  /** The words run together, as a field that holds them in this order has them. */
  whole: string;
  /** Every word is somewhere in the key, in any order. */
  matches(key: string): boolean;
  /** The key's first field starts with what was typed. */
  starts(key: string): boolean;
}

/** What was typed, ready to try on keys. Punctuation is looked for only when it stands alone. */
export function searchFor(typed: string): Search {
  const text = folded(typed).replace(/['`]/g, '');
  const spelled = text.replace(WITHIN_NUMBER, '$1').split(gapsIn(text)).filter(Boolean);
  const words = spelled.length > 0 ? spelled : text.split(' ').filter(Boolean);
  const whole = words.join('');
  return {
    words,
    whole,
    matches(key) {
      // Hermes runs a counted loop several times faster than `every` or `for…of`.
      for (let at = 0; at < words.length; at += 1) if (!key.includes(words[at] ?? '')) return false;
      return true;
    },
    starts: key => key.startsWith(whole),
  };
}
