import { wallTime } from './zone';

/** A calendar day, `YYYY-MM-DD`. */
export type DayKey = string;

const DAY_MS = 86_400_000;

/** The day that the device's own clock and time zone show at an instant. */
export function dayKeyAt(time: number): DayKey {
  return dayKeyOfUtc(wallTime(time));
}

/** The time of day that the device shows at an instant, as `HH:MM`. */
export function clockAt(time: number): string {
  return new Date(wallTime(time)).toISOString().slice(11, 16);
}

/** A day's start in UTC, where no day is short, long or skipped. Day arithmetic is done there. */
export function utcOf(dayKey: DayKey): number {
  return Date.parse(`${dayKey.slice(0, 10)}T00:00:00.000Z`);
}

export function dayKeyOfUtc(time: number): DayKey {
  return new Date(time).toISOString().slice(0, 10);
}

export function isDayKey(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && !isNaN(utcOf(text)) && dayKeyOfUtc(utcOf(text)) === text;
}

export function addDays(dayKey: DayKey, days: number): DayKey {
  return dayKeyOfUtc(utcOf(dayKey) + days * DAY_MS);
}

export function daysBetween(from: DayKey, to: DayKey): number {
  return (utcOf(to) - utcOf(from)) / DAY_MS;
}

export function msUntilTomorrow(time: number): number {
  const tomorrow = addDays(dayKeyAt(time), 1);
  const steady = utcOf(tomorrow) - wallTime(time);
  // The clocks may change before then. Where they skip midnight, the day starts as they do.
  const changed = steady + utcOf(tomorrow) - wallTime(time + steady);
  return dayKeyAt(time + changed) === tomorrow ? changed : steady;
}
