/** What sellers do, by the names of the controls. A changed screen changes one step here. */
import { keys } from '../keys';
import type { App } from './app';
import type { Name } from './controls';

export const DAY_MS = 86_400_000;

export const tab = (name: string): Name => ({ role: 'tab', name });
export const choice = (name: string | RegExp): Name => ({ role: 'radio', name });
export const option = (name: RegExp): Name => ({ role: 'option', name });

/** The rows of sales, buy-ins and trade-ins in front. */
export const RECORD = /^(Sale|Buy-in|Trade-in), /;

/** Types an amount or a count on the app's own keypad. */
export const keyIn = (app: App, typed: string) => app.tap(...keys(typed));

/** Records a sale from Sell. */
export async function ringSale(app: App, price: string, method?: string) {
  await app.tap('Complete Sale');
  await keyIn(app, price);
  if (method) await app.tap(choice(method));
  await app.tap('Done');
}

/** Links one copy of a card in stock to the entry sheet that is open. */
export async function linkCard(app: App, name: string, field = 'Card names') {
  await app.fill(field, name);
  await app.tap(option(/ left, /));
}

/** Adds a card through the Inventory tab, and stays there. */
export async function addCard(app: App, name: string, buy: string, sell: string, quantity = '1') {
  await app.tap(tab('Inventory'), 'Add card');
  await app.fill('Name', name);
  await app.fill('Buy price', buy);
  await app.fill('Sell price', sell);
  await app.fill('Quantity', quantity);
  await app.tap('Done');
}

/** Swipes a row to the left, taps the Delete behind it, and answers the question. */
export async function swipeDelete(app: App, row: Name) {
  await app.scrollTo(row);
  await app.swipe(app.pointOn(row), { x: -150, y: 0 });
  await app.tap('Delete', 'Delete');
}

export const openSync = (app: App) => app.tap(tab('More'), /^Sync/);

/** Long enough for a toast to go. */
export const outwaitToast = (app: App) => app.wait(5000);
