import { emptyLedger } from '../../../shared/ledger/model/ledger';
import { moneyText } from '../../../shared/utils/moneyText';
import { inputOf, newValues, type EntryValues } from '../Entry/entryForm';
import { afterChange } from '../Entry/followCards';
import { packRows, withRow, type CardRow } from './cardRows';
import {
  dealLine,
  listToStock,
  rowsOf,
  withListClosed,
  withListOpen,
  withRate,
  withRowRefused,
} from './pricing';

const money = moneyText('en-US', { code: 'USD', digits: 2 });
const around = { money, most: () => 9, addToInventory: { buyin: false, tradein: false } };
const mine = (sellCents: number) => ({
  links: [{ itemId: 'mine', name: 'Blastoise', units: 1, named: true, sellCents }],
});

/** An entry sheet, changed as its screens change it. */
class Sheet {
  values: EntryValues;

  constructor(kind: 'buyin' | 'tradein') {
    this.values = newValues(emptyLedger, { kind });
  }

  change(patch: Partial<EntryValues> | null) {
    this.values = afterChange(this.values, patch ?? {}, around);
    return this;
  }

  open = () => this.change(withListOpen(this.values));
  close = () => this.change(withListClosed(this.values));
  rate = (rate: number) => this.change(withRate(this.values, rate));

  row(index: number, patch: Partial<CardRow>) {
    const rows = packRows(withRow(rowsOf(this.values), index, patch));
    return this.change({ pricing: this.values.pricing && { ...this.values.pricing, rows } });
  }

  get input() {
    return inputOf(this.values, '2027-01-06', money);
  }
}

test('a look at the list leaves the sheet as it was', () => {
  const sheet = new Sheet('buyin')
    .change({ amount: '60', amountSet: true, names: ['Mew', 'Mew', 'Eevee'] })
    .change({ count: '10' });
  const before = sheet.values;
  expect(sheet.open().row(0, { value: '5' }).row(0, { value: '' }).close().values).toEqual(before);
});

test('a buy-in has no amount until a rate is chosen, and then follows its rows', () => {
  const sheet = new Sheet('buyin').open().row(0, { name: 'Mew', value: '$1,000', quantity: '2' });
  expect(sheet.values.amount).toBe('');
  expect(sheet.rate(70).input).toMatchObject({ amountCents: 140_000, cardCount: 2 });
  expect(sheet.row(2, { name: 'Eevee', value: '0,05' }).input).toMatchObject({
    amountCents: 140_004,
    cardCount: 3,
    cardNames: ['Mew', 'Eevee'],
  });
});

test('an amount that was typed stays until a rate is chosen again', () => {
  const sheet = new Sheet('buyin').change({ amount: '50', amountSet: true }).open();
  sheet.row(0, { name: 'Mew', value: '80' });
  expect(dealLine(sheet.values, money)).toBe('62.5% of $80.00');
  expect(sheet.rate(60).values.amount).toBe('48');
});

test.each([
  [12_000, 'received', 4000],
  [8000, 'even', 0],
  [5000, 'paid', -3000],
])('their $100 at 80%% for my %i cents is %s', (sellCents, direction, amountCents) => {
  const sheet = new Sheet('tradein').rate(80).row(0, { name: 'Mew', value: '100' });
  sheet.change(mine(sellCents));
  expect([sheet.values.direction, sheet.input.amountCents]).toEqual([direction, amountCents]);
});

test('a trade counts cards at full value until then, and as a buy-in forgets my side', () => {
  const sheet = new Sheet('tradein').change(mine(12_000)).open();
  expect(sheet.row(0, { name: 'Mew', value: '100' }).input.amountCents).toBe(2000);
  sheet.rate(80).close().change({ kind: 'buyin' });
  expect(sheet.input.amountCents).toBe(8000);
  expect(listToStock(sheet.values, money)?.rows).toHaveLength(1);
});

test('rows need names only if they go into stock', () => {
  const sheet = new Sheet('buyin').rate(70).row(0, { value: '100' }).close();
  expect(withRowRefused(sheet.values, money)?.pricing?.open).toBe(true);
  sheet.change({ addToInventory: false });
  expect(withRowRefused(sheet.values, money)).toBeNull();
  expect(listToStock(sheet.values, money)).toBeUndefined();
});

test('a name typed on the sheet after the pricing is not left out of stock', () => {
  const sheet = new Sheet('buyin').rate(70).row(0, { name: 'Mew', value: '100' }).close();
  sheet.change({ names: ['Eevee'] });
  sheet.change(withRowRefused(sheet.values, money));
  expect(rowsOf(sheet.values).map(row => row.name)).toEqual(['Mew', 'Eevee']);
  expect(sheet.input.cardCount).toBe(2);
});

test('a key reads only its own row, however long the list is', () => {
  const names = Array.from({ length: 500 }, (_, at) => `Card ${at}`);
  const sheet = new Sheet('buyin').change({ names }).rate(70);
  names.forEach((_, at) => sheet.row(at, { value: '10' }));
  const read = jest.spyOn(money, 'read');
  sheet.row(250, { value: '104' }).row(250, { value: '1045' });
  expect(read.mock.calls).toEqual([['104'], ['1045']]);
  read.mockRestore();
  expect(sheet.values.amount).toBe('4224.50');
});
