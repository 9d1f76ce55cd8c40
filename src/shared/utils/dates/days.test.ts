import { runInThisContext } from 'node:vm';
import { Shop } from '../../../../test/shop';
import { staleOn } from '../../ledger/reports/stock/inventory';
import { addDays, dayKeyAt, daysBetween, isDayKey, msUntilTomorrow } from './days';

// Jest gives tests a copy of `process.env`. Only the real one changes the time zone.
const { env } = runInThisContext('process');
const ownZone = env.TZ;
afterEach(() => {
  if (ownZone === undefined) delete env.TZ;
  else env.TZ = ownZone;
});

const HOUR = 3_600_000;

test.each([
  ['America/New_York', '2027-01-07T04:59:59Z', '2027-01-06'],
  ['America/New_York', '2027-01-07T05:00:00Z', '2027-01-07'],
  ['Asia/Kathmandu', '2026-12-31T18:15:00Z', '2027-01-01'],
  ['Pacific/Kiritimati', '2027-01-06T10:00:00Z', '2027-01-07'],
  ['Pacific/Pago_Pago', '2027-01-06T10:00:00Z', '2027-01-05'],
])('in %s, %s is on %s', (zone, instant, dayKey) => {
  env.TZ = zone;
  expect(dayKeyAt(Date.parse(instant))).toBe(dayKey);
});

test.each([
  ['America/New_York', '2027-03-14T05:00:00Z', 23],
  ['America/New_York', '2026-11-01T04:00:00Z', 25],
  // The next day has no midnight: its clocks start at one.
  ['America/Sao_Paulo', '2018-11-03T03:00:00Z', 24],
])('in %s, the day that starts at %s lasts %i hours', (zone, start, hours) => {
  env.TZ = zone;
  const time = Date.parse(start);
  expect(msUntilTomorrow(time)).toBe(hours * HOUR);
  expect(dayKeyAt(time + hours * HOUR)).toBe(addDays(dayKeyAt(time), 1));
});

describe.each(['America/New_York', 'Pacific/Auckland', 'UTC'])(
  'across clock changes in %s',
  zone => {
    test.each([
      ['2027-01-30', '2027-04-01', 61, true],
      ['2026-10-01', '2026-11-30', 60, false],
    ])('%s to %s is %i days, and stale is %s', (acquiredAt, today, days, stale) => {
      env.TZ = zone;
      expect(daysBetween(acquiredAt, today)).toBe(days);
      for (const time of ['00:00', '23:59']) {
        const shop = new Shop().on(today, time);
        expect(staleOn(shop.today)(shop.stockOf(shop.addItem({ acquiredAt })))).toBe(stale);
      }
    });
  },
);

test('a sale stays on its day after a flight', () => {
  env.TZ = 'America/Los_Angeles';
  const shop = new Shop().on('2027-01-06', '22:00');
  const sale = shop.sell(100);
  env.TZ = 'Asia/Tokyo';
  expect([shop.today, shop.edit(sale, { notes: 'x' }).dayKey]).toEqual([
    '2027-01-07',
    '2027-01-06',
  ]);
});

test('a day key is a real date, written in full', () => {
  const keys = ['2028-02-29', '2027-02-29', '2027-13-01', '2027-1-6', '2027-01-06T00', '../x', ''];
  expect(keys.filter(isDayKey)).toEqual(['2028-02-29']);
  expect([addDays('2028-02-28', 2), addDays('2027-01-01', -1)]).toEqual([
    '2028-03-01',
    '2026-12-31',
  ]);
});
