import { camera } from '../../fakes/phoneCamera';
import { sheets } from '../../fakes/phoneTransfer';
import type { App } from '../app';
import type { Name } from '../controls';
import { button, card, saved } from '../shop/steps';
import { choice, tab } from '../steps';
import { fullShop } from './fullShop';

/** The name of a control to tap, or anything else to do. */
type Step = Name | ((app: App) => unknown);

const fill = (name: string | RegExp, text: string) => (app: App) => app.fill(name, text);
const swipe = (row: Name) => async (app: App) => {
  await app.scrollTo(row);
  await app.swipe(app.pointOn(row), { x: -150, y: 0 });
};
const shoot =
  (...shots: typeof camera.shots) =>
  () =>
    (camera.shots = shots);
const DAMAGED = { name: 'blur', flaw: 'damaged' } as const;

const chooseList = () =>
  (sheets.chosen = 'Name,Quantity,Price,Shelf\nEmber Wyrm,2,12.50,A\nMoss Golem,many,3,B\n');

/** A small phone's calendar opens on one week. */
const wholeMonth = (app: App) => app.tap(...app.controls(/show the whole month$/));

/** The shop's own export, in which another phone has since deleted a sale. */
async function chooseExport(app: App) {
  const file = JSON.parse((await saved(app, 'Export')).text);
  Object.assign(file.orders[0], { updatedAt: file.exportedAt, deletedAt: file.exportedAt });
  sheets.chosen = JSON.stringify(file);
}

/** The places where the app opens, and what the phone holds then. */
export const starts = {
  Sell: fullShop(),
  Setup: { settings: { setupDone: false }, subscribed: false },
};

/** The place that it is reached from, and the steps from there. A start has neither. */
type Way = [from?: string, ...steps: Step[]];

/** Every screen, sheet and question, by the part of the app that it is in. */
export const parts: Record<string, Record<string, Way>> = {
  'a new shop': {
    Setup: [],
    'an empty shop': ['Setup', 'Skip'],
    'an empty Inventory': ['an empty shop', tab('Inventory')],
    'locked Analytics': ['an empty shop', tab('Analytics')],
    'More on the free plan': ['an empty shop', tab('More')],
    Currency: ['More on the free plan', /^Currency/],
    'the Paywall': ['More on the free plan', /^Free plan|^Upgrade|^Premium/],
  },
  'a sale': {
    Sell: [],
    'the sale sheet': ['Sell', 'Complete Sale', '4', '5'],
    'the question on leaving': ['the sale sheet', 'Close'],
    'other ways to pay': ['the sale sheet', 'More ways to pay'],
    Split: ['other ways to pay', choice('Split')],
    'Browse stock': ['the sale sheet', 'Browse stock'],
    'a linked sale': ['the sale sheet', /^Gengar/],
    'the line editor': ['a linked sale', /^Change Gengar/],
    'a discount or another card': ['a linked sale', '9', choice('Zelle')],
    suggestions: ['the sale sheet', fill('Card names', 'gen')],
    'a sale with a photo': ['the sale sheet', shoot({ name: 'table' }), 'Camera'],
    'photos that failed': ['a sale with a photo', shoot(DAMAGED, DAMAGED), 'Library', 'Show'],
  },
  'a deal': {
    'the buy-in sheet': ['Sell', 'Buy-in', '9'],
    'the trade sheet': ['Sell', 'Trade-in'],
    'Price the cards': ['the trade sheet', 'Price the cards', '9', '70%'],
    'a row’s details': ['Price the cards', /^Details of card 1/],
    'my own rate': ['Price the cards', 'My own rate', fill('Percent of value', '65')],
    'my side of a trade': ['Price the cards', choice('My cards'), '4', '5', /^Gengar, /],
  },
  'the day': {
    'Needs cost': ['Sell', /^Includes /],
    'a line’s cost': ['Needs cost', 'Type its cost'],
    'cost as a percentage': ['Needs cost', /^Cost as %/, '60%'],
    'the cash box': ['Sell', 'Cash box'],
    'Take out': ['the cash box', 'Take out'],
    'a held sale': ['Sell', 'Complete Sale', '4', 'Hold'],
    'a toast': ['Sell', 'Complete Sale', '4', 'Done'],
  },
  History: {
    History: ['Sell', tab('History')],
    'a sale': ['History', /^Sale, Gengar/],
    'the photo viewer': ['a sale', /^Photo 1 of/],
    'the question on a photo': ['a sale', /^Remove photo 1/],
    Refund: ['a sale', 'Refund'],
    'editing a sale': ['a sale', 'Edit'],
    'a swiped row': ['History', swipe(/^Sale, Gengar/)],
    'the delete question': ['a swiped row', 'Delete'],
    'a buy-in': ['History', choice('Buy-ins'), /^Buy-in, /],
    'a buy-in’s cards': ['a buy-in', 'Add cards to inventory'],
    'a trade': ['History', choice('Trade-ins'), /^Trade-in, /],
    'Name the cards': ['a trade', 'Name the cards'],
    'the question on leaving the names': ['Name the cards', fill(/^Card 2, /, 'Onix'), 'Close'],
    'the question on deleting a trade': ['a trade', 'Delete'],
    'the question on costs': ['a trade', 'Edit', fill('Trade difference', '1'), 'Done'],
  },
  'the calendar': {
    Calendar: ['History', 'Calendar'],
    'Add to this day': ['Calendar', 'Add to this day'],
    'the month and year': ['Calendar', wholeMonth, /choose month and year$/],
    'the calendar’s filter': ['Calendar', 'Filter'],
    Shows: ['Calendar', 'Shows'],
    'the show form': ['Shows', 'Name a show'],
    'a show': ['Shows', /^Expo, /],
    'a show’s tax': ['a show', 'Edit', 'Its own sales tax', fill('Sales tax', '8')],
    'the question on past tax': ['a show’s tax', 'Done'],
  },
  Inventory: {
    Inventory: ['Sell', tab('Inventory')],
    'a new card': ['Inventory', 'Add card'],
    'someone else’s card': ['a new card', 'It is someone else’s'],
    'a card': ['Inventory', card('Gengar')],
    'Bought more': ['a card', 'Bought more'],
    'Add a cost': ['a card', 'Add a cost'],
    'the question on a stock change': ['a card', /^Undo/],
    'the question on deleting a card': ['a card', 'Delete'],
    'the card form': ['a card', 'Edit'],
    'the date picker': ['the card form', /^Acquired date/],
    'the question on a count': ['a card', 'Edit', fill('Quantity', '5'), 'Done'],
    'the question on past sales': ['a card', 'Edit', fill('Buy price', '12'), 'Done'],
    'the question on an owner': [
      'Inventory',
      card('Lugia'),
      'Edit',
      fill('Owner', 'Ana'),
      'Done',
      'Correct past sales',
    ],
  },
  'stock lists': {
    'sorting stock': ['Inventory', 'Sort and more'],
    Reprice: ['sorting stock', 'Reprice'],
    Losses: ['sorting stock', 'Losses'],
    'Import cards': ['sorting stock', 'Import cards'],
    'a stock list': ['Import cards', chooseList, 'Choose file'],
    'a column’s use': ['a stock list', /^Price, /],
    'an imported list': ['a stock list', 'Apply'],
    'the question on an import': ['an imported list', /^Undo/],
  },
  Analytics: {
    Analytics: ['Sell', tab('Analytics')],
    'the records behind a figure': ['Analytics', /^Revenue, /],
    'untracked stock': ['Analytics', /^Spent on untracked stock/],
    'daily costs': ['Analytics', 'Daily costs'],
    'the cost form': ['daily costs', button(/Table/)],
    'a custom period': ['Analytics', choice('Custom')],
  },
  More: {
    More: ['Sell', tab('More')],
    'Tax and fees': ['More', /^Tax and fees/],
    Owed: ['More', 'Owed'],
    'an owner’s statement': ['Owed', /^Friend, /],
    'a payout': ['an owner’s statement', 'Record a payout'],
    'the photo wall': ['More', /^Photo wall/],
    'the card database': ['More', /^Card database/],
    'the plan': ['More', /^Premium, /],
    Sync: ['More', /^Sync/],
    'the question on a backup': ['Sync', 'Back up with photos'],
    'an import’s summary': ['Sync', chooseExport, 'Import'],
  },
};

export const places: Record<string, Way> = Object.assign({}, ...Object.values(parts));

/** The places from where the app opens to this one. */
export const wayTo = (place: string): string[] =>
  place in starts ? [place] : [...wayTo(places[place][0]), place];
