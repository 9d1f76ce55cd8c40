/** A sorted list with more values put in their places. It compares only to place the new ones. */
export function withSorted<T>(
  sorted: readonly T[],
  more: readonly T[],
  compare: (a: T, b: T) => number,
): T[] {
  const merged: T[] = [];
  let taken = 0;
  function takeUpTo(end: number) {
    while (taken < end) merged.push(sorted[taken++] as T);
  }
  for (const value of [...more].sort(compare)) {
    let [low, high] = [taken, sorted.length];
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (compare(sorted[middle] as T, value) <= 0) low = middle + 1;
      else high = middle;
    }
    takeUpTo(low);
    merged.push(value);
  }
  takeUpTo(sorted.length);
  return merged;
}
