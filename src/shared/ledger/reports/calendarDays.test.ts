import groupBy from 'lodash-es/groupBy';
import mapValues from 'lodash-es/mapValues';
import { generateRecords } from '../../../../test/generate';
import { Shop } from '../../../../test/shop';
import { showWeek, sumsOfExport } from '../../../../test/showWeek';
import { monthOf } from '../../utils/dates/monthGrid';
import { emptyLedger } from '../model/ledger';
import { withRecords } from '../model/ledgerEdit';
import { daysIn } from '../model/lookup';
import { marksIn, nearestRecordedDay } from './calendarDays';
import { bookOf } from './dayBook';
import { totalsIn } from './totals';

const january = monthOf('2027-01-01');

test('a day is marked by its kinds, and shaded against the best day of its month', () => {
  const shop = new Shop();
  shop.on('2026-12-31').sell(900_000);
  shop.on('2027-01-01').sell(1);
  shop.on('2027-01-02').trade(500);
  shop.sell(60_000);
  shop.sell(30_000);
  shop.on('2027-01-03').sell(50_000);
  shop.on('2027-01-31').buyIn(4000);
  const marks = marksIn(shop.ledger, january);
  expect([...marks].map(([day, mark]) => [day, mark.kinds, mark.shade])).toEqual([
    ['2027-01-01', ['sale'], 1],
    ['2027-01-02', ['sale', 'tradein'], 3],
    ['2027-01-03', ['sale'], 2],
    ['2027-01-31', ['buyin'], 0],
  ]);
  expect(marks.get('2027-01-02').counts).toEqual(['2 sales', '1 trade-in']);
});

test('a day with only a new card or deleted records has no mark, and is stepped over', () => {
  const shop = new Shop();
  shop.on('2025-03-01').sell(100);
  shop.on('2027-01-02').addItem();
  shop.remove(shop.on('2027-01-03').sell(100));
  shop.on('2027-01-05').buyIn(100);
  expect([...marksIn(shop.ledger, january).keys()]).toEqual(['2027-01-05']);
  const around = day => [-1, 1].map(step => nearestRecordedDay(shop.ledger, day, step));
  expect(around('2027-01-05')).toEqual(['2025-03-01', undefined]);
  expect(around('2025-03-01')).toEqual([undefined, '2027-01-05']);
  expect(around('2027-01-04')).toEqual(['2025-03-01', '2027-01-05']);
});

test('a day with only costs and losses is marked, counted and stepped to', () => {
  const shop = new Shop().on('2027-01-02');
  for (const card of [shop.addItem(), shop.addItem()]) shop.removeItem(card, true);
  shop.addCost(500);
  expect(marksIn(shop.ledger, january).get('2027-01-02')).toMatchObject({
    kinds: ['other'],
    counts: ['1 daily cost', '2 losses'],
    shade: 0,
  });
  expect(nearestRecordedDay(shop.ledger, '2027-01-06', -1)).toBe('2027-01-02');
});

test.each([1, 2, 3])('on random week %i, a day lists every record of its export', seed => {
  const shop = showWeek(seed);
  const text = JSON.stringify(mapValues(groupBy(shop.entries, 0), rows => rows.map(row => row[1])));
  for (const day of daysIn(shop.ledger, '2026-12-31', '2027-01-06')) {
    const book = bookOf(day).map(([, record]) => record.createdAt);
    expect(book).toHaveLength(sumsOfExport(text, day.dayKey).rows);
    expect(book).toEqual([...book].sort());
  }
});

test('with 100,000 orders, a month reads its own days and a day reads itself', () => {
  const ledger = withRecords(
    emptyLedger,
    generateRecords({ orders: 100_000, today: '2027-01-06' }),
  );
  const reads = jest.spyOn(ledger.days, 'get');
  expect(marksIn(ledger, monthOf('2025-06-15')).size).toBe(30);
  expect(reads).toHaveBeenCalledTimes(30);
  reads.mockClear();
  expect(totalsIn(ledger, '2025-06-15', '2025-06-15').counts.sale).toBe(100);
  expect(nearestRecordedDay(ledger, '2025-06-15', 1)).toBe('2025-06-16');
  expect(reads.mock.calls.flat()).toEqual(['2025-06-15', '2025-06-16']);
});
