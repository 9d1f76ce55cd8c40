/** JSON with every character outside ASCII escaped, so that a cut can never split one. */
export function asciiJson(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u007f-\uffff]/g,
    char => `\\u${char.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** A line starts with its newline, so a torn line before it cannot swallow it. */
export function lineOf(value: unknown): string {
  return `\n${asciiJson(value)}`;
}

function parsed(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return undefined;
  }
}

/** The bad lines that are not the start of a later, longer line. They are given by index. */
function unhealed(lines: string[], bad: Set<number>): string[] {
  const textOf = (at: number) => lines[at] ?? '';
  // In sorted order, the lines that start with a line follow it directly.
  const sorted = [...lines.keys()].sort((a, b) =>
    textOf(a) === textOf(b) ? a - b : textOf(a) < textOf(b) ? -1 : 1,
  );
  /** Groups of lines that share a start, each with its last place in the file. Nearest on top. */
  const groups: { text: string; last: number; lastLonger: number }[] = [];
  const found: string[] = [];
  for (const at of sorted.reverse()) {
    const group = { text: textOf(at), last: at, lastLonger: -1 };
    for (let top = groups.at(-1); top?.text.startsWith(group.text); top = groups.at(-1)) {
      const longer = top.text === group.text ? top.lastLonger : top.last;
      group.lastLonger = Math.max(group.lastLonger, longer);
      group.last = Math.max(group.last, top.last);
      groups.pop();
    }
    groups.push(group);
    if (bad.has(at) && group.lastLonger < at) found.push(group.text);
  }
  return found;
}

/** Reads a file's lines as its text arrives. */
export class LineReader<T> {
  private readonly isValid: (value: unknown) => value is T;
  /** The start of a line that the last piece cut. */
  private rest = '';
  /** The lines from the first bad one on, since a later one may be that line written again. */
  private readonly doubtful: string[] = [];
  private readonly bad = new Set<number>();

  constructor(isValid: (value: unknown) => value is T) {
    this.isValid = isValid;
  }

  /** The values of the lines that this piece completes. */
  feed(piece: string): T[] {
    const lines = (this.rest + piece).split('\n');
    this.rest = lines.pop() ?? '';
    return this.valuesOf(lines);
  }

  /** The value of the last line. With `mayBeCut`, it is no damage if that cannot be read. */
  finish(mayBeCut = false): T[] {
    return mayBeCut && !this.isValid(parsed(this.rest)) ? [] : this.valuesOf([this.rest]);
  }

  /** The damaged lines. A torn line that was written again, or is about to be, is not one. */
  damaged(toCome: () => string[] = () => []): string[] {
    return this.bad.size > 0 ? unhealed(this.doubtful.concat(toCome()), this.bad) : [];
  }

  private valuesOf(lines: string[]): T[] {
    const values: T[] = [];
    lines.forEach(line => {
      if (line === '') return;
      const value = parsed(line);
      if (this.isValid(value)) values.push(value);
      else this.bad.add(this.doubtful.length);
      if (this.bad.size > 0) this.doubtful.push(line);
    });
    return values;
  }
}

/** A small file's values, and how many of its lines are damaged. */
export function readLines<T>(text: string | null, isValid: (value: unknown) => value is T) {
  const reader = new LineReader(isValid);
  const values = [...reader.feed(text ?? ''), ...reader.finish()];
  return { values, damaged: reader.damaged().length };
}
