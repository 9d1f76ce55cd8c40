const NOT_ASCII = /[^ -~]/;
const ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['`´‘’ʼ＇｀]/g;

/** What Unicode decomposition leaves alone, though nobody types it in a search. */
const PLAIN: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};
const UNDECOMPOSED = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

/** One line of text as it is stored: single spaces, none at the ends. */
export function tidyText(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** The form in which text is compared: case, accents, apostrophes and spacing are ignored. */
export function foldText(text: string): string {
  const bare = text.replace(APOSTROPHES, '');
  // On Android `normalize` calls into Java, so plain text skips it.
  if (!NOT_ASCII.test(bare)) return tidyText(bare.toLowerCase());
  return tidyText(
    bare
      .normalize('NFKD')
      .toLowerCase()
      .replace(ACCENTS, '')
      .replace(UNDECOMPOSED, letter => PLAIN[letter] ?? letter),
  );
}

export function sameName(a: string, b: string): boolean {
  return foldText(a) === foldText(b);
}

/** Orders folded text, day keys and ids. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

/** "1 card", "3 cards". `figure` is the count as it is written. */
export function counted(count: number, noun: string, figure = String(count)): string {
  return `${figure} ${noun}${count === 1 ? '' : 's'}`;
}
