import { expect, test } from '@playwright/test';
import { Shop } from '../../test/shop';
import { button, choice, dayKey, field, figure, openApp, openTab, screen } from '../support/app';
import { axeProblems, layoutProblems, settle } from '../support/audit';
import { apply, chooseList } from '../support/sync';

test('a friend’s list comes in beside the seller’s own cards, and is known when it comes again', async ({
  page,
}) => {
  const shop = new Shop().on(dayKey(3));
  shop.addItem({ name: 'Lugia', buyCents: 9000, sellCents: 15_000 });
  await openApp(page, { entries: shop.entries });
  await openTab(page, 'Inventory');
  await button(page, 'Import cards').click();
  await chooseList(page, 'Name,Price,Cost\nLugia,200,120');
  await button(page, 'I sell them for someone else').click();
  await field(page, 'Owner').pressSequentially('Sam');
  await choice(page, 'New cards from Sam. Adds 1 card.').click();
  await button(page, 'Apply').click();
  await expect(screen(page)).toContainText('Check the owner’s percentage');
  await field(page, 'Owner’s percentage').fill('80');
  await expect(screen(page)).not.toContainText('Check the owner’s percentage');
  await apply(page);

  await chooseList(page, 'Name,Price,Cost\nLugia,250,120\nMew,10,');
  await button(page, 'I sell them for someone else').click();
  await expect(screen(page)).toContainText('You hold some of these cards for Sam');
  await settle(page);
  expect([...(await axeProblems(page)), ...(await layoutProblems(page))]).toEqual([]);
  await button(page, 'Sam, 80%').click();
  await choice(page, /^An update of Sam’s cards/).click();
  await expect(screen(page)).toContainText('Lugia: $200.00 to $250.00');
  await apply(page);
  await button(page, 'See inventory').click();
  await expect(button(page, /^Lugia, /)).toContainText(['$150.00Buy $90.00', '$250.00Consigned']);
  await expect(figure(page, 'Potential profit', '$112.00')).toBeVisible();
  // A card with no photo has no stand-in for one.
  await expect(button(page, /^Lugia, /).locator('svg, img')).toHaveCount(0);
});
