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

/** A file's values, and how many lines are damaged. A torn line that was written again is not. */
export function readLines<T>(text: string | null, isValid: (value: unknown) => value is T) {
  const lines = text?.split('\n') ?? [];
  const values: T[] = [];
  let damaged = 0;
  lines.forEach((line, at) => {
    if (line === '') return;
    const value = parsed(line);
    if (isValid(value)) values.push(value);
    else if (!lines.slice(at + 1).some(later => later !== line && later.startsWith(line))) {
      damaged += 1;
    }
  });
  return { values, damaged };
}
