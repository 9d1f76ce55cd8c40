import sumBy from 'lodash-es/sumBy';
import { saveMoney } from '../src/shared/ledger/changes/dayMoney';
import { refundable } from '../src/shared/ledger/changes/refunds';
import { methods, type Order } from '../src/shared/ledger/model/records';
import { addDays } from '../src/shared/utils/dates/days';
import { knownGainOf } from './audit';
import { link, Shop } from './shop';

const NAMES = ['Flabébé', 'Mew', '=1+1', 'Jace, the "Mind" Sculptor', 'Eevee'];

/** Seven random days up to `today`, with every kind of record that moves money or stock. */
export function showWeek(seed: number, today = '2027-01-06', movesPerDay = 9): Shop {
  const shop = new Shop('device-a', seed).on(addDays(today, -7));
  const upTo = (most: number) => Math.floor(shop.random() * (most + 1));
  const pick = <T>(list: readonly T[]) => list[upTo(list.length - 1)] as T;
  const items = NAMES.map(name => shop.addItem({ name, buyCents: upTo(3000), left: 200 }));
  const sales: Order[] = [];

  function paid(cents: number) {
    const method = pick(methods);
    const part = upTo(cents - 1);
    if (method === 'cash' || part === 0 || upTo(2) > 0) {
      return { method: pick(['cash', method] as const) };
    }
    return {
      payments: [
        { method: 'cash' as const, cents: part },
        { method, cents: cents - part },
      ],
    };
  }

  function sell() {
    const cents = 100 + upTo(20_000);
    const loose = { cardNames: [pick(NAMES)], cardCount: 1 + upTo(3), notes: '@ the door\n+1' };
    const cards = pick([
      { links: [link(pick(items), 1 + upTo(2))] },
      loose,
      { ...loose, otherCostCents: upTo(900) },
    ]);
    sales.push(shop.sell(cents, { ...paid(cents), ...cards }));
  }

  function refund() {
    const sale = pick(sales);
    const { cents } = refundable(shop.ledger, shop.record(sale));
    const part = {
      amountCents: 1 + upTo(cents - 1),
      links: [],
      otherCards: 0,
      method: pick(methods),
    };
    if (cents > 0) shop.refund(sale, pick([{}, part]));
  }

  const moves = [
    sell,
    sell,
    refund,
    refund,
    () => shop.buyIn(5000, { ...paid(5000), cardCount: 1 + upTo(40) }),
    () => shop.trade(upTo(8000) - 4000, { method: pick(methods), links: [link(pick(items))] }),
    () => {
      const lost = shop.addItem({ name: pick(NAMES), buyCents: upTo(5000), left: 1 + upTo(1) });
      shop.removeItem(lost, true);
    },
    () => {
      const cost = {
        id: shop.newId(),
        dayKey: shop.today,
        label: '-Café',
        amountCents: upTo(4000),
      };
      shop.apply(
        saveMoney(
          shop.ledger,
          ['dailyCosts', { ...cost, fromBox: pick([true, undefined]) }],
          shop.moment,
        ),
      );
    },
    () => sales.length > 2 && shop.remove(sales.splice(upTo(sales.length - 2), 1)[0] as Order),
  ];
  for (let back = 6; back >= 0; back -= 1) {
    shop.on(addDays(today, -back), '09:00');
    sell();
    for (let move = 0; move < movesPerDay; move += 1) pick(moves)();
  }
  return shop;
}

interface Row {
  id: string;
  dayKey: string;
  deletedAt: string | null;
  kind?: string;
  orderId?: string;
  method?: string;
  payments?: { method: string; cents: number }[];
  fromBox?: boolean;
  [figure: string]: unknown;
}

/** The figures of a run of days, added up from an export's text without the app's help. */
export function sumsOfExport(text: string, from: string, to = from) {
  const file = JSON.parse(text) as Record<string, Row[] | undefined>;
  const live = (list: string) => (file[list] ?? []).filter(row => row.deletedAt === null);
  const within = (list: string) => live(list).filter(row => row.dayKey >= from && row.dayKey <= to);
  const sum = (rows: Row[], field: string) => sumBy(rows, row => Number(row[field] ?? 0));
  const [sales, deals, costs] = [within('orders'), within('deals'), within('dailyCosts')];
  const refunds = within('refunds').filter(row =>
    live('orders').some(({ id }) => id === row.orderId),
  );
  const losses = within('stockChanges').filter(row => row.kind === 'lost');
  const by = (method: string, rows: Row[], centsOf: (row: Row) => number) =>
    sumBy(rows, row => {
      const parts = row.payments ?? [{ method: row.method, cents: Math.abs(centsOf(row)) }];
      return (
        Math.sign(centsOf(row)) * sumBy(parts, part => (part.method === method ? part.cents : 0))
      );
    }) + 0;
  const takings = (method: string) =>
    by(method, sales, row => Number(row.totalCents)) -
    by(method, refunds, row => Number(row.amountCents));
  const fromBox = sum(
    costs.filter(cost => cost.fromBox),
    'amountCents',
  );
  const revenue = sum(sales, 'totalCents') - sum(refunds, 'amountCents');
  const soldCost = sum(sales, 'costBasisCents') - sum(refunds, 'costBasisCents');
  return {
    rows: sales.length + deals.length + refunds.length + losses.length + costs.length,
    sold: sales.length + refunds.length > 0,
    cardsSold: sum(sales, 'cardCount') - sum(refunds, 'cardCount'),
    takings,
    moved: (method: string) =>
      takings(method) +
      by(method, deals, row => Number(row.tradeDiffCents) - Number(row.paidCents)) -
      (method === 'cash' ? fromBox : 0),
    /** By their names on screen and in the report. */
    cents: {
      Revenue: revenue,
      'Cost of cards sold': soldCost,
      'Gross profit': revenue - soldCost,
      'Daily costs': sum(costs, 'amountCents'),
      Losses: sum(losses, 'costCents'),
      'Net profit':
        revenue -
        soldCost +
        sumBy(deals, knownGainOf) -
        sum(costs, 'amountCents') -
        sum(losses, 'costCents'),
      'Paid for buy-ins': sum(deals, 'paidCents'),
      'Trade differences': sum(deals, 'tradeDiffCents'),
    },
  };
}
