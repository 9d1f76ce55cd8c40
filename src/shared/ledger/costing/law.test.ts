import sum from 'lodash-es/sum';
import sumBy from 'lodash-es/sumBy';
import { afterEveryMove, type Move, type Trader } from '../../../../test/trading';
import { withRecords, emptyLedger } from '../model/ledger';
import { rankCards } from '../reports/ranking';

const trading: Move[] = [
  ...['nextDay', 'addItem', 'addCost', 'sell', 'sell', 'deleteSale'],
  ...['buyIn', 'trade', 'stock', 'stock'],
];
const correcting: Move[] = [...trading, 'editSale', 'editDeal', 'editDeal', 'correctBuyPrice'];
const recounting: Move[] = [...correcting, 'recountLot', 'deleteLot'];

function booksClose(trader: Trader) {
  const totals = trader.totals();
  const stocks = trader.ledger.items.values().map(item => trader.stockOf(item));
  expect(totals.netCents + totals.tradeGainCents - totals.untrackedCents + 0).toBe(
    sum([...trader.money.values(), 0]) + sumBy(stocks, 'leftCents') - trader.addedByHandCents,
  );
  expect(stocks.filter(stock => stock.oversold > 0 || stock.leftCents < 0)).toEqual([]);
}

describe('net + trade gains − untracked = money kept + stock left − stock added by hand', () => {
  test('over days of trading', () => afterEveryMove(trading, booksClose));
  test('with edited sales and corrected costs', () => afterEveryMove(correcting, booksClose));
  test('with recounted and deleted lots', () => afterEveryMove(recounting, booksClose));
});

test('the ranking adds up to gross profit', () => {
  const addsUp = (trader: Trader) => {
    const rows = rankCards(trader.ledger, '2027-01-01', trader.today);
    expect(sumBy(rows, 'profitCents')).toBe(trader.totals().grossCents);
  };
  afterEveryMove(correcting, addsUp, 30);
});

/** What the indexes answer, with no regard to order. */
function answers(ledger, entries) {
  const versions = list => (list ?? []).map(record => record.id + record.updatedAt).sort();
  return JSON.stringify({
    counts: ledger.liveCounts,
    days: ledger.dayKeys.map(key => [
      key,
      versions([...ledger.days.get(key).transactions.values()]),
    ]),
    items: versions(ledger.items.values()),
    deals: versions(ledger.deals.values()),
    byId: entries.map(([, { id }]) =>
      [ledger.takers.get(id), ledger.dealItems.get(id)].map(versions),
    ),
  });
}

test('the indexes equal a rebuild in any order, and earlier ledgers do not change', () => {
  let earlier = { ledger: emptyLedger, entries: [], answers: answers(emptyLedger, []) };
  const matchesRebuild = ({ ledger, entries, changes }: Trader) => {
    const now = answers(ledger, entries);
    expect(answers(withRecords(emptyLedger, [...entries].reverse()), entries)).toBe(now);
    expect(answers(withRecords(emptyLedger, changes.flat()), entries)).toBe(now);
    expect(answers(earlier.ledger, earlier.entries)).toBe(earlier.answers);
    earlier = { ledger, entries, answers: now };
  };
  afterEveryMove([...recounting, 'deleteDeal'], matchesRebuild, 25);
});
