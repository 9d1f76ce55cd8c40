import fc from 'fast-check';
import { clockAt, dayKeyAt, msUntilTomorrow } from './days';
import { followZone } from './zone';

afterEach(() => {
  followZone(undefined);
  jest.restoreAllMocks();
});

const { DateTimeFormat } = Intl;
const shown = (time: number) => `${dayKeyAt(time)} ${clockAt(time)}`;
const zones = [
  'America/New_York',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'UTC',
];

test.each(['h12', 'h23'] as const)('a followed zone gives its own clock, set to %s', hourCycle => {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((tag, options) => new DateTimeFormat(tag, { ...options, hourCycle }));
  const times = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2035, 0) });
  fc.assert(
    fc.property(fc.constantFrom(...zones), times, (timeZone, time) => {
      followZone(timeZone);
      expect(shown(time)).toBe(new Date(time).toLocaleString('sv', { timeZone }).slice(0, 16));
    }),
    { seed: 17, numRuns: 200 },
  );
});

test('a followed zone changes its clocks on the minute', () => {
  followZone('America/New_York');
  const change = Date.parse('2027-03-14T07:00:00Z');
  expect([change - 1, change].map(shown)).toEqual(['2027-03-14 01:59', '2027-03-14 03:00']);
  expect(msUntilTomorrow(Date.parse('2027-03-14T05:00:00Z'))).toBe(23 * 3_600_000);
});

test('a zone that Intl refuses by name is taken to be the system’s', () => {
  const time = Date.parse('2027-01-06T23:30:00Z');
  const own = shown(time);
  followZone('GMT+08:00');
  expect(shown(time)).toBe(own);
});
