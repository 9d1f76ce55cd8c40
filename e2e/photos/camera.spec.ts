import { expect, test } from '@playwright/test';
import { button, done, openApp, rows, sheet } from '../support/app';
import { chooseFiles, imageFile, startSale, thumbnails, withCamera } from '../support/photos';

test.use({ launchOptions: withCamera });

test('acceptance 11: a denied camera says so, and the sale still saves', async ({ page }) => {
  await openApp(page);
  await page.context().grantPermissions([]);
  await startSale(page);
  await button(page, 'Camera').click();
  await expect(sheet(page).getByRole('alert')).toContainText('Camera access is off');
  await expect(button(page, 'Open Settings')).toBeInViewport({ ratio: 1 });
  await button(page, 'Open Settings').click();
  await expect(sheet(page).getByRole('alert')).toContainText('set Camera to Allow');
  await done(page);
  await expect(page.getByTestId('today-revenue')).toContainText('$45');
});

test('the message clears once the camera is allowed, and each shot is one tap', async ({
  page,
}) => {
  await openApp(page);
  await page.context().grantPermissions([]);
  await startSale(page);
  await button(page, 'Camera').click();
  await expect(button(page, 'Open Settings')).toBeVisible();
  await page.context().grantPermissions(['camera']);
  await expect(button(page, 'Open Settings')).toBeHidden();

  await button(page, 'Camera').click();
  for (const text of ['1 photo attached', '2 photos attached']) {
    await button(page, 'Take photo').click();
    await expect(page.getByText(text)).toBeVisible();
  }
  const stream = await page.locator('video').evaluateHandle(video => video.srcObject);
  await button(page, 'Close camera').click();
  await expect.poll(() => stream.evaluate(feed => feed.active)).toBe(false);
  await expect(thumbnails(sheet(page))).toHaveCount(2);
  await done(page);
  await expect(rows(page).first()).toHaveAccessibleName(/2 photos$/);
});

test('an unanswered camera question holds up nothing, and leaves no camera on', async ({
  page,
}) => {
  await openApp(page);
  await page.context().grantPermissions(['camera']);
  await page.evaluate(async () => {
    window.stream = await navigator.mediaDevices.getUserMedia({ video: true });
    const answered = new Promise(resolve => (window.allow = () => resolve(window.stream)));
    window.asked = new Promise(resolve => {
      navigator.mediaDevices.getUserMedia = () => {
        resolve(true);
        return answered;
      };
    });
  });
  await startSale(page);
  await button(page, 'Camera').click();
  await page.evaluate(() => window.asked);
  await chooseFiles(page, sheet(page), [await imageFile(page, 'a.jpg')]);
  await done(page);
  await expect(rows(page).first()).toHaveAccessibleName(/1 photo$/);
  await page.evaluate(() => window.allow());
  await expect.poll(() => page.evaluate(() => window.stream.active)).toBe(false);
});
