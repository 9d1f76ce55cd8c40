import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { listStock } from '../src/shared/ledger/reports/inventory';
import { totalsIn } from '../src/shared/ledger/reports/totals';
import { exportFrom, importTo, ledgerOf, openDevice } from './device';
import { recordsOf } from './exports';
import { phone } from './fakes/phoneFiles';

jest.mock('@react-native-documents/picker', () => require('./fakes/phoneTransfer').picker);
jest.mock('react-native-share', () => require('./fakes/phoneTransfer').share);

// Version 1.0.0 wrote these files, and sellers hold ones like them. They are never to be remade.
const fixture = (...path: string[]) => join(__dirname, 'fixtures/format-1', ...path);
const exported = readFileSync(fixture('export.json'), 'utf8');

function openStored() {
  for (const name of readdirSync(fixture('ledger'))) {
    phone.put(`${phone.documents}/ledger/${name}`, readFileSync(fixture('ledger', name)));
  }
  return openDevice();
}

async function openImported() {
  await importTo(await openDevice(), exported);
  return openDevice();
}

const byId = (file: string) => {
  const { orders, deals, inventory, photos, dailyCosts } = JSON.parse(file);
  const records = [...orders, ...deals, ...inventory, ...photos, ...dailyCosts];
  return Object.fromEntries(records.map(record => [record.id, record]));
};

test.each([
  ['stored ledger', openStored],
  ['export', openImported],
])('the %s of format 1 opens whole', async (_, open) => {
  const app = await open();
  expect(app.getState().records).toMatchObject({
    loaded: true,
    unreadable: [],
    damagedLines: 0,
    currency: { code: 'USD', digits: 2 },
  });
  expect(Object.keys(recordsOf(ledgerOf(app)))).toHaveLength(24);
  expect(byId(await exportFrom(app))).toEqual(byId(exported));

  expect(totalsIn(ledgerOf(app), '2027-01-04', '2027-01-06')).toMatchObject({
    counts: { sale: 4, buyin: 2, tradein: 2 },
    revenueCents: 6000 + 3000 + 4500 + 4000,
    grossCents: 4500 + 1500 + 4500 + 2500,
    unknownRevenueCents: 3000 + 4500,
    costsCents: 7500,
    tradeGainCents: 5000 - 3333,
    untrackedCents: 900,
  });
  const stock = listStock(ledgerOf(app), {
    filter: 'all',
    sort: 'name',
    query: '',
    today: '2027-01-06',
  });
  expect(stock.map(({ item, left, leftCents }) => [item.name, left, leftCents])).toEqual([
    ['Black Lotus', 1, 4000],
    ['Charizard', 3, 3000],
    ['Flabébé', 0, 0],
    ['Lugia', 0, 0],
    ['Mew', 0, 0],
    ['Mewtwo', 0, 0],
    ['リザードン', 2, 6667],
  ]);
});
