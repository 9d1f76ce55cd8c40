import type { Stamped } from './records';

/** When and where a change is made. */
export interface Moment {
  now: number;
  deviceId: string;
  /** In [0, 1). */
  random: () => number;
}

/**
 * The stamps of a new or edited record. An edit is always later than the version it replaces, even
 * on a slow clock; the step is random, so that two phones seldom make the same stamp.
 */
export function stamp(id: string, previous: Stamped | undefined, moment: Moment): Stamped {
  const earliest = previous
    ? Date.parse(previous.updatedAt) + 1 + Math.floor(moment.random() * 1000)
    : 0;
  const updatedAt = new Date(Math.max(moment.now, earliest)).toISOString();
  return {
    id,
    createdAt: previous?.createdAt ?? updatedAt,
    updatedAt,
    deletedAt: null,
    deviceId: moment.deviceId,
  };
}

export function revised<T extends Stamped>(record: T, fields: Partial<T>, moment: Moment): T {
  return { ...record, ...fields, ...stamp(record.id, record, moment) };
}

/** `deletedAt` is by this device's clock, so it tells which of the device's own records came first. */
export function tombstone<T extends Stamped>(record: T, moment: Moment): T {
  const deletedAt = new Date(moment.now).toISOString();
  return { ...record, ...stamp(record.id, record, moment), deletedAt };
}

/** The moment, moved past these records where a slow clock would put it before one of them. */
export function momentAfter(moment: Moment, records: readonly Stamped[]): Moment {
  const now = records.reduce(
    (latest, record) => Math.max(latest, Date.parse(record.createdAt) + 1),
    moment.now,
  );
  return { ...moment, now };
}
