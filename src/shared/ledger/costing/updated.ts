/** The record with these caches, or the very same record while they are right. */
export function updated<T extends object>(record: T, caches: Partial<T>): T {
  const stale = (Object.keys(caches) as (keyof T)[]).some(name => record[name] !== caches[name]);
  return stale ? { ...record, ...caches } : record;
}
