import { expect, type Page } from '@playwright/test';
import type { StoredRecord } from '../../src/shared/ledger/model/records';
import { consign } from '../../test/charges';
import { link, Shop } from '../../test/shop';
import { button, dayKey, field, rows, swipeDelete } from './app';
import { photoRows, storedFiles } from './photos';
import { seedStorage, type Seed } from './seed';
import { chooseList } from './sync';

/** A small shop that has one of everything. */
function smallShop(): Seed {
  const shop = new Shop().on(dayKey(), '00:05');
  const gengar = shop.addItem({ name: 'Gengar', setName: 'Fossil', sellCents: 4500, left: 9 });
  const box = shop.addItem({ name: 'Dollar box', buyCents: 20, sellCents: 100, left: 500 });
  shop.buyIn(3000, { cardNames: ['Binder'] });
  shop.addCost(1500);
  consign(shop, { name: 'Zapdos' });
  shop.sell(4500);
  shop.sell(4500);
  const sale = shop.sell(4500, { links: [link(gengar)] });
  const photos = [1, 2].map((): StoredRecord => {
    const { createdAt, updatedAt, deviceId } = sale;
    const id = shop.newId();
    const stamps = { id, createdAt, updatedAt, deletedAt: null, deviceId, dayKey: sale.dayKey };
    const picture = { fileName: `${id}.jpg`, width: 1536, height: 2048 };
    return ['photos', { ...stamps, ...picture, ownerType: 'order', ownerId: sale.id }];
  });
  return {
    entries: [...shop.entries, ...photos],
    settings: { pinnedIds: [box.id] },
  };
}

/** The name of a control to tap, or anything else to do. */
type Step = string | RegExp | ((page: Page) => Promise<unknown>);

const type = (name: string, text: string) => (page: Page) => field(page, name).fill(text);
const swipe = (page: Page) => swipeDelete(page, rows(page).first());

const addPictures = (page: Page) =>
  storedFiles(
    page,
    'photos',
    photoRows(smallShop().entries).map(photo => photo.fileName),
  );

const previewList = async (page: Page) => {
  await chooseList(page, 'Name,Price,Kupno,Sztuk\nLugia,12,4.50,2\n');
  await expect(button(page, 'Apply')).toBeVisible();
};

/** Every screen, sheet and question: the place that it is reached from, and the steps from there. */
export const places: Record<string, [from?: string, ...steps: Step[]]> = {
  Sell: [],
  'the sale sheet': ['Sell', 'Complete Sale', '4', '5'],
  'a linked sale': ['the sale sheet', /^Gengar/],
  'a line’s editor': ['a linked sale', /^Change Gengar/],
  'a discount or another card': ['a linked sale', '5', 'Done'],
  suggestions: ['the sale sheet', type('Card names', 'gen')],
  'Browse stock': ['the sale sheet', 'Browse stock'],
  'the question on leaving': ['the sale sheet', 'Close'],
  'a held sale': ['Sell', 'Complete Sale', '4', 'Hold'],
  'a toast': ['Sell', 'Complete Sale', '4', 'Done'],
  'the buy-in sheet': ['Sell', 'Buy-in', '9'],
  'the trade sheet': ['the buy-in sheet', 'Trade-in'],
  'Price the cards': ['the buy-in sheet', 'Price the cards', '8', 'Add'],
  'a row’s details': ['Price the cards', /^Details of card 1/],
  'my side of a trade': ['the trade sheet', 'Price the cards', 'My cards', '4', '5'],
  'a deal’s cards': ['a deal', 'Add cards to inventory'],
  'Name the cards': ['Price the cards', 'Done', /^Buy-in, .*\$9\.00/, 'Name the cards'],
  'other ways to pay': ['the sale sheet', 'More ways to pay'],
  Split: ['other ways to pay', 'Split'],
  'Needs cost': ['Sell', /^Includes /],
  'a line’s cost': ['Needs cost', 'Type its cost'],
  'cost as a percentage': ['Needs cost', /^Cost as %/, '60%'],
  History: ['Sell', 'History'],
  'the delete question': ['History', swipe],
  'a sale': ['History', /^Sale, Gengar/],
  'a deal': ['History', 'Buy-ins', /^Buy-in, /],
  Refund: ['a sale', 'Refund'],
  'the photo viewer': ['a sale', addPictures, /^Photo 1 of/],
  Calendar: ['History', 'Calendar'],
  Inventory: ['Sell', 'Inventory'],
  'sorting stock': ['Inventory', 'Sort and more'],
  Reprice: ['Inventory', 'Reprice'],
  Losses: ['sorting stock', 'Losses'],
  'a card': ['Inventory', /Gengar/],
  'Bought more': ['a card', 'Bought more'],
  'Add a cost': ['a card', 'Add a cost'],
  'the card form': ['a card', 'Edit'],
  'the date picker': ['the card form', /^Acquired date/],
  'Import cards': ['Inventory', 'Import cards'],
  'a stock list': ['Import cards', previewList],
  Analytics: ['Sell', 'Analytics'],
  'untracked stock': ['Analytics', /^Spent on untracked/],
  'daily costs': ['Analytics', 'Daily costs'],
  'the cost form': ['daily costs', /Table/],
  'the records behind a figure': ['Analytics', /^Revenue, /],
  'the cash box': ['Sell', 'Cash box'],
  'Take out': ['the cash box', 'Take out'],
  Shows: ['Calendar', 'Shows'],
  'the show form': ['Shows', 'Name a show'],
  'a show': ['the show form', type('Name', 'Expo'), 'Done'],
  More: ['Sell', 'More'],
  'Tax and fees': ['More', 'Tax and fees', type('Sales tax', '8')],
  Owed: ['More', 'Owed'],
  'an owner': ['Owed', /^Friend, /],
  'a payout': ['an owner', 'Record a payout'],
  'the photo wall': ['More', /^Photo wall/],
  Sync: ['More', /^Sync/],
  'the card database': ['More', /^Card database/],
  'the Paywall': ['More', /^Premium, /, /^End /],
};

/** Goes from Sell to a place, and calls `onTheWay` at the place before it. */
export async function goTo(page: Page, place: string, onTheWay?: () => Promise<unknown>) {
  const [from, ...steps] = places[place];
  if (!from) return expect(button(page, 'Complete Sale')).toBeVisible();
  await goTo(page, from);
  await onTheWay?.();
  for (const step of steps) {
    const named = (role: 'button' | 'tab' | 'radio') =>
      page.getByRole(role, { name: step as string | RegExp, exact: true });
    if (typeof step === 'function') await step(page);
    else await named('button').or(named('tab')).or(named('radio')).last().click();
  }
}

/** Opens the small shop afresh, whatever the page held. */
export async function openSmallShop(page: Page, origin: string) {
  await page.goto('about:blank');
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('Storage.clearDataForOrigin', { origin, storageTypes: 'indexeddb' });
  await seedStorage(page, smallShop());
  await page.goto('/');
}
