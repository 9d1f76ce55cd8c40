import once from 'lodash-es/once';
import { addDays, utcOf, type DayKey } from './days';
import type { Span } from './monthGrid';
import { wallTime } from './zone';

/**
 * The month grid is Gregorian, so its dates are too where the locale has another calendar. That
 * goes in the tag, because Hermes hands iOS the `calendar` option under a name that it ignores.
 */
const gregorian = (locale: string) => `${locale.replace(/-[a-z]-.*$/i, '')}-u-ca-gregory`;

/** Prints days and times in one locale. Formatters are slow to make, so each is made on first use. */
export function dateText(locale: string) {
  const inUtc = (tag: string, options: Intl.DateTimeFormatOptions) =>
    once(() => new Intl.DateTimeFormat(tag, { ...options, timeZone: 'UTC' }));
  function dayFormat(options: Intl.DateTimeFormatOptions) {
    const format = inUtc(gregorian(locale), options);
    return (dayKey: DayKey) => format().format(utcOf(dayKey));
  }
  const clock = inUtc(locale, { hour: 'numeric', minute: '2-digit' });
  const withWeekday = dayFormat({
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    year: 'numeric',
  });
  const short = dayFormat({ month: 'short', day: 'numeric', year: 'numeric' });
  return {
    /** "January 6, 2027". */
    long: dayFormat({ month: 'long', day: 'numeric', year: 'numeric' }),
    /** "Jan 6, 2027". */
    short,
    /** "Jan 6". */
    monthDay: dayFormat({ month: 'short', day: 'numeric' }),
    /** "Jan 1, 2027 – Jan 3, 2027", or as `short` for one day. */
    span: ({ from, to }: Span) => (from === to ? short(to) : `${short(from)} – ${short(to)}`),
    /** "Wed, Jan 6, 2027". */
    withWeekday,
    /** "January 2027". */
    month: dayFormat({ month: 'long', year: 'numeric' }),
    /** "January". */
    monthName: dayFormat({ month: 'long' }),
    /** "Wed". */
    weekday: dayFormat({ weekday: 'short' }),
    /** "W". */
    weekdayLetter: dayFormat({ weekday: 'narrow' }),
    /** "Today", "Yesterday", or as `withWeekday`. */
    heading(dayKey: DayKey, today: DayKey) {
      if (dayKey === today) return 'Today';
      return dayKey === addDays(today, -1) ? 'Yesterday' : withWeekday(dayKey);
    },
    /** "2:14 PM", in the device's time zone. */
    time: (instant: string) => clock().format(wallTime(Date.parse(instant))),
  };
}
