import mapValues from 'lodash-es/mapValues';
import max from 'lodash-es/max';
import type { Stamped } from '../../model/records';

// Two phones that import one list make the same items, and the merge keeps the newer copy whole.
// So what a list writes is stamped years in the past, where any edit or delete beats it.

export const instantOf = (time: number) => new Date(time).toISOString();
export const justAfter = (time: string) => instantOf(Date.parse(time) + 1);

const MIRRORS = {
  buyIn: Date.UTC(2024, 0),
  costed: Date.UTC(2020, 0),
  uncosted: Date.UTC(2010, 0),
};

/**
 * The later an import, the further its stamp lies before a mirror date. So a copy in a buy-in wins,
 * then one with a cost, and then the earlier import, whose count the sales were made from.
 */
export const importStamps = (now: number) =>
  mapValues(MIRRORS, mirror => instantOf(mirror - Math.abs(now - mirror) / 2));

/** The stamp, or the first that replaces a stored record, and a card's price too. */
export function replacing(
  stored: { updatedAt: string; pricedAt?: string } | undefined,
  stamp: string,
): string {
  const latest = stored && max([stored.updatedAt, stored.pricedAt]);
  return latest && latest >= stamp ? justAfter(latest) : stamp;
}

/** A version of a record that loses to whatever the seller has done to it on another phone. */
export const justNewer = <T extends Stamped>(record: T, fields: Partial<T>): T => ({
  ...record,
  ...fields,
  updatedAt: justAfter(record.updatedAt),
});
