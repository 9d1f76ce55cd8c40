import { saveMoney, type MoneyRecord } from '../src/shared/ledger/changes/dayMoney';
import { saveRates, type RatesValues } from '../src/shared/ledger/changes/rates';
import { saveShow, type ShowInput } from '../src/shared/ledger/changes/shows';
import type { ItemInput } from '../src/shared/ledger/changes/stock/items';
import { ownersOf } from '../src/shared/ledger/reports/owed';
import { daysOf, periodOfShow } from '../src/shared/ledger/reports/periods';
import { totalsOf } from '../src/shared/ledger/reports/totals';
import { Shop } from './shop';
import { dollars } from './till';

// What comes off profit, entered through the forms' own logic.

/** The Tax and fees form. Rates are as typed. */
export function setRates(shop: Shop, values: Partial<RatesValues>) {
  return shop.apply(
    saveRates(shop.ledger, { from: shop.today, fees: {}, ...values }, dollars, shop.moment),
  );
}

export const setTax = (shop: Shop, rate: number, added = false, from = shop.today) =>
  setRates(shop, { from, tax: { rate: String(rate), added } });

export function nameShow(shop: Shop, fields: Partial<ShowInput>) {
  const input = { id: shop.newId(), name: 'Expo', from: shop.today, to: shop.today, ...fields };
  shop.apply(saveShow(shop.ledger, input, shop.moment));
  return shop.ledger.shows.get(input.id);
}

export const totalsOfShow = (shop: Shop, { id }: { id: string }) =>
  totalsOf(shop.ledger, daysOf(shop.ledger, periodOfShow(shop.ledger.shows.get(id))));

/** A cost, a cash move or a payout, today unless the fields say otherwise. */
export function addMoney(shop: Shop, list: MoneyRecord[0], amountCents: number, fields: object) {
  const input = { id: shop.newId(), dayKey: shop.today, amountCents, ...fields };
  return shop.apply(saveMoney(shop.ledger, [list, input] as MoneyRecord, shop.moment))[0];
}

export const consign = (shop: Shop, fields: Partial<ItemInput> = {}) =>
  shop.addItem({
    name: 'Lugia',
    sellCents: 20_000,
    buyCents: 0,
    owner: 'Friend',
    ownerRate: 80,
    ...fields,
  });

/** By owner's name. */
export const balances = (shop: Shop) =>
  Object.fromEntries(ownersOf(shop.ledger).map(owner => [owner.name, owner.balanceCents]));
