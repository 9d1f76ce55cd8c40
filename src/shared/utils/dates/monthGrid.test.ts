import fc from 'fast-check';
import { runInThisContext } from 'node:vm';
import { dateText } from './dateText';
import { dayKeyAt } from './days';
import { addMonths, bandsOver, monthOf, monthsOfYear, weekOf, weeksOf } from './monthGrid';
import { firstWeekday } from './weekStart';

// Jest gives tests a copy of `process.env`. Only the real one changes the time zone.
const { env } = runInThisContext('process');
const ownZone = env.TZ;
afterEach(() => {
  if (ownZone === undefined) delete env.TZ;
  else env.TZ = ownZone;
});

// The first five have changed their clocks at midnight, and Apia and Kiritimati skipped a day.
const zones = [
  'America/Sao_Paulo',
  'America/Havana',
  'America/Santiago',
  'Asia/Beirut',
  'Africa/Cairo',
  'Pacific/Apia',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Australia/Lord_Howe',
  'America/New_York',
  'UTC',
];
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const keyOf = (...parts) => parts.map(part => String(part).padStart(2, '0')).join('-');

/** Sakamoto's rule, which needs no `Date`. Sunday is 0. */
function weekdayOf(year, month, date) {
  const y = month < 3 ? year - 1 : year;
  const leaps = Math.floor(y / 4) - Math.floor(y / 100) + Math.floor(y / 400);
  return (y + leaps + [0, 3, 2, 5, 0, 3, 5, 1, 4, 6, 2, 4][month - 1] + date) % 7;
}

function lengthOf(year, month) {
  const leap = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  return [31, leap ? 29 : 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31][month - 1];
}

test('every date is in its month once, under its weekday, in any year and time zone', () => {
  const year = fc.oneof(fc.integer({ min: 1990, max: 2040 }), fc.integer({ min: 1900, max: 2999 }));
  fc.assert(
    fc.property(fc.constantFrom(...zones), year, fc.nat(6), (zone, y, start) => {
      env.TZ = zone;
      const dates = dateText('en-US');
      for (let month = 1; month <= 12; month += 1) {
        const weeks = weeksOf(keyOf(y, month, 15), start);
        const found = weeks.flatMap(week =>
          week.flatMap((day, column) => (day ? [[day, (start + column) % 7]] : [])),
        );
        const expected = Array.from({ length: lengthOf(y, month) }, (_, at) => [
          keyOf(y, month, at + 1),
          weekdayOf(y, month, at + 1),
        ]);
        expect(found).toEqual(expected);
        expect(weeks.every(week => week.length === 7 && week.some(Boolean))).toBe(true);
        expect(weekOf(keyOf(y, month, 1), start).map(dates.weekday)).toEqual([
          ...WEEKDAYS.slice(start),
          ...WEEKDAYS.slice(0, start),
        ]);
      }
    }),
    {
      seed: 1,
      numRuns: 200,
      examples: [
        ['America/Sao_Paulo', 2018, 0],
        ['America/Havana', 2027, 1],
        ['Pacific/Apia', 2011, 0],
        ['Pacific/Kiritimati', 1994, 1],
        ['UTC', 2100, 6],
      ],
    },
  );
});

test('the first instant of a day with no midnight is on that day, under its own name', () => {
  env.TZ = 'America/Sao_Paulo';
  const day = dayKeyAt(Date.parse('2018-11-04T03:00:00Z'));
  expect(dateText('en-US').withWeekday(day)).toBe('Sun, Nov 4, 2018');
});

test('a step of months keeps the date where the month has it', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
  expect(addMonths('2028-03-31', -1)).toBe('2028-02-29');
  expect(addMonths('2027-01-06', -13)).toBe('2025-12-06');
  expect(monthOf('2026-12-31', 1)).toEqual({ from: '2027-01-01', to: '2027-01-31' });
  expect(monthsOfYear(2028)[1]).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test.each([
  ['en-US', 0],
  ['pt-BR', 0],
  ['zh-Hant-TW', 0],
  ['en-GB', 1],
  ['zh-Hans-CN', 1],
  ['de', 1],
  ['dv-MV', 5],
  ['ar-EG', 6],
])('the week of %s starts on day %i', (locale, weekday) => {
  expect(firstWeekday(locale)).toBe(weekday);
});

test('months are named as the grid shows them where the locale has another calendar', () => {
  expect(dateText('th-TH').month('2027-01-06')).toContain('2027');
  expect(dateText('en-US-u-ca-persian').month('2027-01-06')).toBe('January 2027');
});

test('a span is cut to its row and month, and takes a lane of its own where it crosses another', () => {
  const row = [null, null, null, '2027-09-01', '2027-09-02', '2027-09-03', '2027-09-04'];
  const spans = [
    { from: '2027-08-28', to: '2027-08-31' },
    { from: '2027-08-30', to: '2027-09-02' },
    { from: '2027-09-02', to: '2027-09-02' },
    { from: '2027-09-04', to: '2027-09-06' },
  ];
  expect(bandsOver(row, spans)).toEqual([
    { span: spans[1], first: 3, last: 4, lane: 0 },
    { span: spans[2], first: 4, last: 4, lane: 1 },
    { span: spans[3], first: 6, last: 6, lane: 0 },
  ]);
});
