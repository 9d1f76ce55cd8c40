import sum from 'lodash-es/sum';

/** The notes that people hand over, in whole units of a currency that has cents. */
const NOTES = [5, 10, 20, 50, 100];
const MOST = 3;

/** The next round sums above an amount, with the change from each. Yen count as cents do. */
export function changeFrom(dueCents: number, digits: number) {
  if (dueCents <= 0) return [];
  const unit = 10 ** Math.max(2, digits);
  const sums = NOTES.map(note => Math.ceil(dueCents / (note * unit)) * note * unit);
  return [...new Set(sums)]
    .filter(givenCents => givenCents > dueCents)
    .sort((a, b) => a - b)
    .slice(0, MOST)
    .map(givenCents => ({ givenCents, changeCents: givenCents - dueCents }));
}

/** What is still to be paid after these parts. Below zero when they come to too much. */
export const remainderOf = (dueCents: number, partCents: readonly number[]) =>
  dueCents - sum(partCents);
