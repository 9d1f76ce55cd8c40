import { perObject } from '../../../utils/memo';
import { withSorted } from '../../../utils/sorted';
import { inSlices, type Steps } from '../../../utils/steps';
import { Table } from '../../../utils/table';
import { compareText, foldText } from '../../../utils/text';
import { mayBeListed } from '../../costing/stock/stock';
import type { InventoryItem } from '../../model/records';

export const byAge = (a: InventoryItem, b: InventoryItem) =>
  compareText(a.acquiredAt, b.acquiredAt) ||
  compareText(a.createdAt, b.createdAt) ||
  compareText(a.id, b.id);

const keyed = perObject((item: InventoryItem) => ({ item, key: foldText(item.name) }));
type Keyed = ReturnType<typeof keyed>;

/** The older batch of a name comes first. */
const inNameOrder = (a: Keyed, b: Keyed) => compareText(a.key, b.key) || byAge(a.item, b.item);

/** The last order that was worked out. The next starts from it, so an edit sorts one card. */
let lastOrder: readonly Keyed[] = [];

/** Live items by name. A sale leaves this as it is. */
export const byName = perObject((items: Table<InventoryItem>) => {
  const unplaced = new Set(items.values().filter(mayBeListed).map(keyed));
  const kept = lastOrder.filter(card => unplaced.delete(card));
  lastOrder = withSorted(kept, [...unplaced], inNameOrder);
  return lastOrder.map(({ item }) => item);
});

/** Does the first `byName`'s work ahead, in slices. Each item is also passed to `alongside`. */
export function* sortByName(
  items: Table<InventoryItem>,
  progress: [from: number, to: number],
  alongside: (item: InventoryItem) => void,
): Steps<void> {
  let order: Keyed[] = [];
  yield* inSlices(items.values().filter(mayBeListed), progress, slice => {
    order = withSorted(order, slice.map(keyed), inNameOrder);
    slice.forEach(alongside);
  });
  lastOrder = order;
}
