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

/** How many of the bad lines are not the start of a later, longer line. They are given by index. */
function countUnhealed(lines: string[], bad: Set<number>): number {
  const textOf = (at: number) => lines[at] ?? '';
  // In sorted order, the lines that start with a line follow it directly.
  const sorted = [...lines.keys()].sort((a, b) =>
    textOf(a) === textOf(b) ? a - b : textOf(a) < textOf(b) ? -1 : 1,
  );
  /** Groups of lines that share a start, each with its last place in the file. Nearest on top. */
  const groups: { text: string; last: number; lastLonger: number }[] = [];
  let count = 0;
  for (const at of sorted.reverse()) {
    const group = { text: textOf(at), last: at, lastLonger: -1 };
    for (let top = groups.at(-1); top?.text.startsWith(group.text); top = groups.at(-1)) {
      const longer = top.text === group.text ? top.lastLonger : top.last;
      group.lastLonger = Math.max(group.lastLonger, longer);
      group.last = Math.max(group.last, top.last);
      groups.pop();
    }
    groups.push(group);
    if (bad.has(at) && group.lastLonger < at) count += 1;
  }
  return count;
}

/** A file's values, and how many lines are damaged. A torn line that was written again is not. */
export function readLines<T>(text: string | null, isValid: (value: unknown) => value is T) {
  const lines = text?.split('\n') ?? [];
  const values: T[] = [];
  const bad = new Set<number>();
  lines.forEach((line, at) => {
    if (line === '') return;
    const value = parsed(line);
    if (isValid(value)) values.push(value);
    else bad.add(at);
  });
  return { values, damaged: bad.size > 0 ? countUnhealed(lines, bad) : 0 };
}
