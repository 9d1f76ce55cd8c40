type Fields = Record<string, unknown>;

/** Equal as JSON would have them, in any order of fields. */
export function sameJson(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || !a || !b) return false;
  const [first, second] = [a as Fields, b as Fields];
  for (const name in first) if (!sameJson(first[name], second[name])) return false;
  for (const name in second) {
    if (first[name] === undefined && second[name] !== undefined) return false;
  }
  return true;
}
