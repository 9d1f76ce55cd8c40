/** Long work that stops often to say how far it is, from 0 to 1, so that its caller can draw. */
export type Steps<Result> = Generator<number, Result, void>;

const STEP = 500;

/** Visits a list a slice at a time, while the work as a whole goes from `from` to `to`. */
export function* inSlices<T>(
  list: readonly T[],
  [from, to]: [number, number],
  visit: (slice: T[], start: number) => void,
): Steps<void> {
  for (let start = 0; start < list.length; start += STEP) {
    yield from + ((to - from) * start) / list.length;
    visit(list.slice(start, start + STEP), start);
  }
}
