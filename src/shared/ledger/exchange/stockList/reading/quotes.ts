/** A quoted cell that is still open after this much text was never meant as one. */
const MAX_QUOTED_CHARS = 200_000;

export interface Quoting {
  delimiter: string;
  /** Whether a quotation mark alone in a cell may stand for "the same as above". */
  dittos: boolean;
}

/** Whether a text has quotes that Papa Parse would misread with no error. */
export const hasLooseQuotes = (text: string, { delimiter, dittos }: Quoting) =>
  text.includes(' "') ||
  (dittos && new RegExp(`(?:^|[${delimiter}\\n])"[${delimiter}\\n]`).test(text));

/** Where the quoted cell that opens at `open` has its closing quote, or -1. */
function closingQuote(text: string, open: number): number {
  let at = text.indexOf('"', open + 1);
  while (at >= 0 && text[at + 1] === '"') at = text.indexOf('"', at + 2);
  return at;
}

/**
 * The text with every cell well formed. Spaces before an opening quote go, and a quote that opens
 * no proper cell becomes text, so that it cannot swallow the rows below it. Unless the text is the
 * file's `last`, a quote near its end is left open for the next piece to close.
 */
export function withSoundQuotes(text: string, { delimiter, dittos }: Quoting, last: boolean) {
  const opening = new RegExp(`(^|[${delimiter}\\n]) *"`, 'g');
  const cellEnd = new RegExp(`[${delimiter}\\n]|$`, 'g');
  const afterQuote = new RegExp(` *(?:[${delimiter}\\n]|$)`, 'y');
  const endsCell = (at: number) => text[at] === delimiter || text[at] === '\n';
  const parts: string[] = [];
  let done = 0;
  for (let found = opening.exec(text); found; found = opening.exec(text)) {
    const open = opening.lastIndex - 1;
    parts.push(text.slice(done, found.index), found[1] ?? '');
    const close = closingQuote(text, open);
    if (close < 0 && !last && text.length - open < MAX_QUOTED_CHARS) {
      done = open;
      break;
    }
    afterQuote.lastIndex = close + 1;
    const twoDittos =
      dittos &&
      endsCell(open + 1) &&
      (text[close - 1] === delimiter || (text[close - 1] === '\n' && found[1] !== delimiter));
    if (close >= 0 && afterQuote.test(text) && !twoDittos) {
      done = close + 1;
      parts.push(text.slice(open, done));
    } else {
      cellEnd.lastIndex = open;
      done = cellEnd.exec(text)?.index ?? text.length;
      parts.push(`"${text.slice(open, done).replace(/"/g, '""')}"`);
    }
    opening.lastIndex = done;
  }
  return parts.join('') + text.slice(done);
}
