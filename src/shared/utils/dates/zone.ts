const MINUTE_MS = 60_000;
const WEEK_MINUTES = 7 * 24 * 60;
/** Clocks change only on the quarter hour. */
const STEADY_MS = 15 * MINUTE_MS;
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** How many minutes a zone's clocks are ahead of UTC at an instant. */
type Offsets = (time: number) => number;

const engineOffsets: Offsets = time => -new Date(time).getTimezoneOffset();

/** Reads "Wed 2:14 PM". An iPhone that is set to 24 hours can make that "Wed 14:14". */
function minuteOfWeek(text: string): number {
  const [, hours, minutes, half] = /(\d+)\D(\d+)\s*([AP]M)?/.exec(text) ?? [];
  const hour = half ? (Number(hours) % 12) + (half === 'PM' ? 12 : 0) : Number(hours);
  return (WEEKDAYS.findIndex(day => text.includes(day)) * 24 + hour) * 60 + Number(minutes);
}

function clockOf(timeZone: string) {
  const fields = { weekday: 'short', hour: 'numeric', minute: '2-digit' } as const;
  try {
    return new Intl.DateTimeFormat('en-US', { ...fields, timeZone });
  } catch {
    // Android can be in a zone such as "GMT+08:00", which Hermes refuses by name. A new
    // formatter's default is that same zone.
    return new Intl.DateTimeFormat('en-US', fields);
  }
}

function offsetsOf(timeZone: string): Offsets {
  const clock = clockOf(timeZone);
  let last = { start: NaN, offset: 0 };
  return time => {
    const start = Math.floor(time / STEADY_MS) * STEADY_MS;
    if (start !== last.start) {
      const utc = new Date(start);
      const inUtc = (utc.getUTCDay() * 24 + utc.getUTCHours()) * 60 + utc.getUTCMinutes();
      const ahead = minuteOfWeek(clock.format(start)) - inUtc;
      last = { start, offset: ahead - Math.round(ahead / WEEK_MINUTES) * WEEK_MINUTES };
    }
    return last.offset;
  };
}

let followed: { name?: string; offsets: Offsets } = { offsets: engineOffsets };

/**
 * Makes local time that of the named zone, or with no name the engine's own. Hermes's `Date` keeps
 * the offset that it started with, whatever happens to the phone's zone; its Intl asks the system.
 */
export function followZone(name: string | undefined): void {
  if (name !== followed.name) followed = { name, offsets: name ? offsetsOf(name) : engineOffsets };
}

/** What the device's clock shows at an instant, as the instant at which UTC shows the same. */
export function wallTime(time: number): number {
  return time + followed.offsets(time) * MINUTE_MS;
}
