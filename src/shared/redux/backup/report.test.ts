import sumBy from 'lodash-es/sumBy';
import { exportFrom, importTo, ledgerOf, openDevice } from '../../../../test/device';
import { phone } from '../../../../test/fakes/phoneFiles';
import { sheets } from '../../../../test/fakes/phoneTransfer';
import { generateRecords } from '../../../../test/generate';
import { openReport } from '../../../../test/reportFile';
import { link, Shop } from '../../../../test/shop';
import { showWeek, sumsOfExport } from '../../../../test/showWeek';
import { methodLabels, methods } from '../../ledger/model/records';
import { boxLines, typedInBox } from '../../ledger/reports/cashBox';
import { rankCards } from '../../ledger/reports/ranking';
import { showsOf } from '../../ledger/reports/shows';
import { totalsIn } from '../../ledger/reports/totals';
import { storeBoxField, storeShow } from '../ledger/dayThunks';
import type { AppStore } from '../store';
import { shareReport } from './report';

async function reportOf(app: AppStore, from: string, to = from) {
  await app.dispatch(shareReport({ from, to }, 'share'));
  return phone.text(sheets.shared.at(-1) ?? '') ?? '';
}

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'week %i: the report, the totals and the export agree',
  async seed => {
    const app = await openDevice(showWeek(seed).entries);
    const exported = await exportFrom(app);
    const ledger = ledgerOf(app);
    for (const [from, to] of [
      ['2026-12-31', '2027-01-06'],
      ['2027-01-03', '2027-01-03'],
    ] as const) {
      const sums = sumsOfExport(exported, from, to);
      const totals = totalsIn(ledger, from, to);
      const report = openReport(await reportOf(app, from, to));
      expect(report.rows).toHaveLength(sums.rows);
      expect(report.cents('Cards sold')).toBe(100 * sums.cardsSold);
      for (const [name, cents] of Object.entries(sums.cents)) {
        expect([name, report.cents(name)]).toEqual([name, cents]);
      }
      for (const method of methods) {
        expect(report.cents(methodLabels[method])).toBe(sums.moved(method));
        expect(totals.byMethod[method].netCents).toBe(sums.moved(method));
        expect(totals.byMethod[method].revenueCents).toBe(sums.takings(method));
      }
      expect(totals.netCents).toBe(sums.cents['Net profit']);
      expect(report.cents('Trade gains')).toBe(totals.tradeGainCents);
      expect(report.cents('Spent on untracked stock')).toBe(totals.untrackedCents);
      expect(sumBy(rankCards(ledger, from, to), 'profitCents')).toBe(sums.cents['Gross profit']);
      expect(sumBy(boxLines(totalsIn(ledger, to, to)), 'cents')).toBe(
        sumsOfExport(exported, to).moved('cash'),
      );
    }
  },
);

test('a trade’s row has its money and the cards that were given', async () => {
  const shop = new Shop();
  shop.trade(29_000, { links: [link(shop.addItem({ name: 'Lugia', left: 2 }), 2)] });
  const { rows } = openReport(await reportOf(await openDevice(shop.entries), shop.today));
  expect(rows).toMatchObject([
    { Cash: '290.00', 'Cards given': '2', 'Names of cards given': '2 × Lugia' },
  ]);
});

test('a report keeps accents, runs no text as a formula, and has its amounts as numbers', async () => {
  const shop = new Shop().on('2027-01-02', '09:05');
  const card = shop.addItem({ name: 'Flabébé, "Red"', buyCents: 4000 });
  const sale = shop.sell(6500, { links: [link(card)], notes: '=HYPERLINK("x")\nnext' });
  shop.on('2027-01-03', '14:30').refund(sale, { method: 'venmo' });
  shop.addCost(1500, '@Lunch');
  const text = await reportOf(await openDevice(shop.entries), '2027-01-01', '2027-01-03');
  expect(sheets.shared.at(-1)).toMatch(/report-2027-01-01-to-2027-01-03\.csv$/);
  expect(text.charCodeAt(0)).toBe(0xfeff);
  expect(openReport(text).rows).toMatchObject([
    {
      Date: '2027-01-02',
      Time: '09:05',
      Kind: 'Sale',
      Cards: card.name,
      Cash: '65.00',
      'Gross profit': '25.00',
      Notes: `'${sale.notes}`,
    },
    {
      Date: '2027-01-03',
      Kind: 'Refund',
      Cash: '',
      Venmo: '-65.00',
      'Cards sold': '-1',
      'Cost of cards sold': '-40.00',
      'Net profit': '-25.00',
    },
    { Time: '', Kind: 'Daily cost', 'Net profit': '-15.00', Notes: "'@Lunch" },
  ]);
});

test('a long report is written in parts and loses no row, and an empty one has its headings', async () => {
  const app = await openDevice(generateRecords({ orders: 3000, today: '2027-01-06' }));
  const shown = [];
  app.subscribe(() => shown.push(...app.getState().jobs.map(job => job.fraction)));
  const report = openReport(await reportOf(app, '2026-01-01', '2027-01-06'));
  expect(report.rows).toHaveLength(3000 + 150 + 30);
  expect([shown[0], shown.at(-1)]).toEqual([0, 1]);
  expect(await reportOf(app, '2020-01-01')).toMatch(
    /^\ufeffDate,Time,Kind,.*,Notes,Cards given,Names of cards given\r\n$/,
  );
});

test('refunds, costs from the box, the count and a show reach another phone', async () => {
  const shop = showWeek(1);
  const show = { id: shop.newId(), name: 'Café Con', from: '2027-01-01', to: '2027-01-06' };
  const first = await openDevice(shop.entries);
  await first.dispatch(storeShow(show));
  await first.dispatch(storeBoxField({ dayKey: show.to, field: 'countedCents', cents: 57_000 }));
  const report = await reportOf(first, show.from, show.to);
  const exported = await exportFrom(first);
  expect(report).toContain(',Refund,');

  phone.reset();
  const second = await openDevice();
  await importTo(second, exported);
  expect(showsOf(ledgerOf(second))).toMatchObject([show]);
  expect(typedInBox(ledgerOf(second).days.get(show.to), 'countedCents')).toBe(57_000);
  expect(await reportOf(second, show.from, show.to)).toBe(report);
});
