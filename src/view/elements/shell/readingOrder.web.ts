import sortBy from 'lodash-es/sortBy';

const places = new WeakMap<Element, number>();
const unsorted = new Set<Element>();

function sortRows(list: Element) {
  unsorted.delete(list);
  const rows = sortBy([...list.children], row => places.get(row));
  // Moving a row takes the focus from it, so the others are moved around that one.
  const focused = rows.findIndex(row => row.contains(document.activeElement));
  const fixed = focused < 0 ? Math.floor(rows.length / 2) : focused;
  for (let at = fixed; at + 1 < rows.length; at += 1) {
    const [row, next] = [rows[at], rows[at + 1]];
    if (next && row?.nextElementSibling !== next) row?.after(next);
  }
  for (let at = fixed; at > 0; at -= 1) {
    const [row, previous] = [rows[at], rows[at - 1]];
    if (previous && row?.previousElementSibling !== previous) row?.before(previous);
  }
}

/** FlashList leaves a reused row where it was in the page, whose order Tab and screen readers follow. */
export function keepInReadingOrder(row: Element | null, index: number): void {
  const list = row?.parentElement;
  if (!list) return;
  places.set(row, index);
  if (!unsorted.has(list)) queueMicrotask(() => sortRows(list));
  unsorted.add(list);
}
