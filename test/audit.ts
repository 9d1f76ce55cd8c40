import sortBy from 'lodash-es/sortBy';
import sumBy from 'lodash-es/sumBy';

// An accountant's reading of an exported file. It shares no code with the app.

const live = records => (records ?? []).filter(record => record.deletedAt === null);
const cost = lines => sumBy(lines ?? [], 'costCents');
const flowOf = deal => (deal.kind === 'buyin' ? -deal.paidCents : deal.tradeDiffCents);
const placeOf = record => `${record.dayKey} ${record.createdAt} ${record.id}`;

/** What a trade brought in beyond the cost of the cards given, where that cost is known. */
export function knownGainOf({ lines = [], tradeDiffCents }) {
  const known = lines.length > 0 && lines.every(line => !line.costUnknown);
  return known ? Math.max(0, tradeDiffCents - sumBy(lines, 'costCents')) : 0;
}

/** The latest of the file's rates that pass a test and had begun by a day. */
const inForce = (rates, dayKey, passes) =>
  sortBy(
    live(rates).filter(each => passes(each) && each.from <= dayKey),
    ['from', 'createdAt', 'id'],
  ).at(-1);

/** The sales tax and the payment fees, from the rates as they were typed. */
function chargesOf(file, orders, deals, refunds) {
  const taxCents = sumBy(orders, sale => {
    const show = inForce(
      file.shows,
      sale.dayKey,
      each => each.taxRate >= 0 && each.to >= sale.dayKey,
    );
    const shop = inForce(file.shopSettings, sale.dayKey, each => each.kind === 'tax');
    const rate = sale.taxFree ? 0 : (sale.addedRate ?? show?.taxRate ?? shop?.rate ?? 0);
    const within = cents => Math.round((cents * rate) / (100 + rate));
    return (
      within(sale.totalCents) -
      within(sumBy(refunds, each => (each.orderId === sale.id ? each.amountCents : 0)))
    );
  });
  const feeCents = sumBy([...orders, ...deals], record => {
    const received = record.totalCents ?? flowOf(record);
    if (record.feeOff || received <= 0) return 0;
    return sumBy(
      record.payments ?? [{ method: record.method, cents: received }],
      ({ method, cents }) => {
        const fee = inForce(file.shopSettings, record.dayKey, each => each.method === method);
        return fee ? Math.round((cents * fee.rate) / 100) + fee.fixedCents : 0;
      },
    );
  });
  return { taxCents, feeCents };
}

/** Counts one item through the file, and prices each of its units at the buy price of its time. */
function follow(item, records, deleted) {
  const mine = record => record.lines?.find(line => line.itemId === item.id);
  const sales = new Map(records.map(record => [record.id, record]));
  const events = sortBy(
    records.filter(record => record.itemId === item.id || mine(record)),
    event => {
      const sale = event.kind === 'refund' ? placeOf(sales.get(event.orderId)) : '';
      return sale > placeOf(event) ? `${sale} ${placeOf(event)}` : placeOf(event);
    },
  );
  const correction = events.findLastIndex(event => event.correctsPast);
  let price = events[correction]?.buyCents ?? item.firstBuyCents ?? item.buyCents;
  const split = records.find(record => record.toItemId === item.id);
  const typed = item.splitFrom ? 0 : (item.firstQuantity ?? item.quantity);
  let onHand = split?.takenUnits ?? split?.units ?? typed;
  // The copies of a split row cost whatever they did in the row that they came from.
  const prices = new Set(item.splitFrom ? [0, Number.MAX_SAFE_INTEGER] : [price]);
  const isNews = ({ id, createdAt }) =>
    deleted && !(deleted.arrivalsSeen?.includes(id) ?? createdAt <= deleted.deletedAt);
  const out = new Map();
  let [gone, mostGone] = [0, 0];
  const sums = { outCents: 0, outAtPrice: 0, averaged: !!item.splitFrom, backSinceDeleted: 0 };
  events.forEach((event, at) => {
    const {
      takenUnits,
      units: all,
      costCents: wholeCents = 0,
      owedCents = 0,
    } = mine(event) ?? event;
    const [units, costCents] = [takenUnits ?? all, wholeCents - owedCents];
    if (event.kind === 'paid' || (event.kind === 'cost' && !event.toItemId)) return;
    if (event.kind === 'price') {
      if (at > correction) prices.add((price = event.buyCents));
    } else if (event.kind === 'recount') onHand = units;
    else if (event.kind === 'bought') {
      onHand += units;
      if (at > correction) prices.add((price = event.paidCents / units));
      sums.averaged = true;
      if (isNews(event)) sums.backSinceDeleted += units;
    } else if (event.kind === 'refund') {
      const sale = out.get(event.orderId) ?? { units: 0, price: 0 };
      const back = Math.min(units, sale.units);
      sale.units -= back;
      onHand += back;
      gone -= back;
      sums.outCents -= costCents;
      sums.outAtPrice -= back * sale.price;
      sums.averaged ||= back > 0;
      if (isNews(event)) sums.backSinceDeleted += back;
    } else {
      out.set(event.id, { units, price });
      onHand -= units;
      mostGone = Math.max(mostGone, (gone += units));
      const ofOldCopies =
        event.deviceId === deleted?.deviceId && event.createdAt <= deleted.deletedAt;
      if (!ofOldCopies) sums.backSinceDeleted = Math.max(0, sums.backSinceDeleted - units);
      sums.outCents += costCents;
      sums.outAtPrice += units * price;
    }
  });
  const leastOnHand = onHand + gone - mostGone;
  return { ...sums, onHand, leastOnHand, price, prices: [...prices] };
}

/** The terms of the closing law, and each item's units and cost left. */
export function audit(text: string) {
  const file = JSON.parse(text);
  const [orders, deals, changes] = [file.orders, file.deals, file.stockChanges].map(live);
  const refunds = live(file.refunds).filter(({ orderId }) =>
    orders.some(({ id }) => id === orderId),
  );
  const dailyCents = sumBy(live(file.dailyCosts), 'amountCents');
  const revenueCents = sumBy(orders, 'totalCents') - sumBy(refunds, 'amountCents');
  const netCostOf = deal => cost(deal.lines) - flowOf(deal);

  const firstRow = item =>
    item.splitFrom ? firstRow(file.inventory.find(({ id }) => id === item.splitFrom)) : item;
  const costOfChanges = kind => sumBy(changes, each => (each.kind === kind && each.costCents) || 0);

  const items = file.inventory.map(item => {
    const deal = file.deals.find(each => each.id === firstRow(item).dealId);
    const deleted = [item, deal].find(each => each?.deletedAt);
    const run = follow(item, [...orders, ...deals, ...refunds, ...changes], deleted);
    const inLiveDeal = deals.includes(deal);
    const left = Math.max(0, deleted ? Math.min(run.backSinceDeleted, run.onHand) : run.onHand);
    // Of a deleted lot, only the copies that came back are in stock, at their share of what it has left.
    const partial = deleted && item.dealId && left > 0;
    // A copy that came back or was bought later has its own price, so the item has no one price.
    const mixed = !item.dealId && run.averaged && run.prices.length > 1;
    const mistaken = item.deletedAt && !(deal?.deletedAt <= item.deletedAt);
    const neverThere = mistaken ? Math.max(0, Math.min(run.leastOnHand, run.onHand - left)) : 0;
    const lotLeft = partial
      ? Math.round(((item.lotCents - run.outCents) * left) / (run.onHand - neverThere))
      : item.lotCents - run.outCents;
    const leftCents = item.dealId ? (left > 0 ? lotLeft : 0) : left * run.price;
    const byHandCents = item.dealId
      ? inLiveDeal
        ? 0
        : run.outCents + leftCents
      : leftCents + (mixed ? run.outCents : run.outAtPrice);
    return { ...run, id: item.id, dealId: item.dealId, left, leftCents, byHandCents, mixed };
  });

  const { taxCents, feeCents } = chargesOf(file, orders, deals, refunds);
  const payoutCents = sumBy(live(file.payouts), 'amountCents');
  // What a sale costs beyond its stock is due to an owner.
  const dueOn = record => record.costBasisCents - cost(record.lines);
  const dueCents =
    sumBy(orders, dueOn) -
    sumBy(refunds, dueOn) +
    sumBy([...deals.flatMap(deal => deal.lines ?? []), ...changes], each => each.owedCents ?? 0);

  return {
    items,
    revenueCents,
    taxCents,
    feeCents,
    owedCents: dueCents - payoutCents,
    netCents:
      revenueCents -
      sumBy(orders, 'costBasisCents') +
      sumBy(refunds, 'costBasisCents') -
      costOfChanges('lost') +
      sumBy(deals, knownGainOf) -
      dailyCents -
      taxCents -
      feeCents,
    tradeGainCents: sumBy(deals, deal => Math.max(0, -netCostOf(deal))),
    /** For each deal. */
    untracked: deals.map(
      deal =>
        Math.max(0, netCostOf(deal)) -
        sumBy(items, item => (item.dealId === deal.id ? item.outCents + item.leftCents : 0)),
    ),
    moneyCents: revenueCents + sumBy(deals, flowOf) - dailyCents - payoutCents,
    leftCents: sumBy(items, 'leftCents'),
    byHandCents: sumBy(items, 'byHandCents') - costOfChanges('cost'),
  };
}

/** The file with every worked-out cost wiped, as though nothing had ever been costed. */
export function withoutCaches(text: string) {
  const file = JSON.parse(text);
  const fromDeal = new Set(file.inventory.filter(item => item.dealId).map(item => item.id));
  for (const item of file.inventory.filter(each => each.dealId)) {
    if (item.lotWeight === undefined) item.fixedCents ??= item.lotCents;
    Object.assign(item, { lotCents: 1, buyCents: 1, costUnknown: null });
  }
  for (const record of live([...file.orders, ...file.deals, ...(file.refunds ?? [])])) {
    for (const line of record.lines ?? []) {
      if (!fromDeal.has(line.itemId) && record.kind !== 'refund') {
        line.savedCents ??= line.costCents;
      }
      Object.assign(line, { costCents: 1, costUnknown: null, circular: null, owner: null });
    }
    if (record.kind === 'sale') Object.assign(record, { taxCents: 1, taxRate: 1 });
    Object.assign(
      record,
      record.kind === 'refund' ? { taxCents: 1, owedCents: 1 } : { feeCents: 1 },
    );
    if (record.kind === 'refund') Object.assign(record, { costBasisCents: 1, voided: null });
  }
  for (const change of live(file.stockChanges)) {
    if (change.kind !== 'lost' && !change.toItemId) continue;
    Object.assign(change, { costCents: 1, takenUnits: null, costUnknown: null });
    if (change.toItemId) change.addedCents = null;
  }
  return file;
}
