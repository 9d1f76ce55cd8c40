// A short run in WebKit, the engine of every browser on an iPhone: `npm run test:webkit`.
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { startServer } from '../support/server';
import { eventually, openWebKit, type WebKit } from './driver';

const DRAW_CARD = `const canvas = Object.assign(document.createElement('canvas'), { width: 300, height: 420 });
  canvas.getContext('2d').fillRect(20, 20, 260, 380);
  return canvas.toDataURL('image/jpeg').split(',')[1]`;

async function expectSaleWithPhoto(browser: WebKit) {
  await browser.see('$45.00');
  await browser.tap('Sale', 'Photo 1 of 1');
  await eventually('the photo in the viewer', () =>
    browser.run(`return document.querySelector('[role=dialog] img')?.naturalHeight === 420`),
  );
  await browser.tap('Close');
}

test('a sale and its photo outlast a restart, and reach another browser in a backup', async t => {
  const server = await startServer();
  const folder = await mkdtemp(join(tmpdir(), 'card-shop-webkit-'));
  t.after(() => Promise.all([server.stop(), rm(folder, { recursive: true })]));
  const [photo, backup] = [join(folder, 'card.jpg'), join(folder, 'backup.zip')];

  async function inBrowser(LC_ALL: string, steps: (browser: WebKit) => Promise<void>) {
    const browser = await openWebKit({ LC_ALL, LANGUAGE: '' });
    try {
      await browser.open(server.url);
      await steps(browser);
    } finally {
      await browser.close();
    }
  }

  await inBrowser('en_US.UTF-8', async browser => {
    await writeFile(photo, await browser.run(DRAW_CARD), 'base64');
    await browser.tap('Complete Sale', '4', '5');
    await browser.choose('Library', photo);
    await browser.tap('Photo 1 of 1', 'Close', 'Done');
    await browser.see('Sale saved');

    // The page is left while it is still writing, and is then both opened anew and gone back to.
    await browser.run('window.isFirstLaunch = true');
    await browser.open('about:blank');
    await browser.open(server.url);
    await expectSaleWithPhoto(browser);
    await browser.run('history.go(-2)');
    await eventually('a fresh launch', () =>
      browser.run(
        'return !window.isFirstLaunch && document.body.innerText.includes("Complete Sale")',
      ),
    );
    await browser.open(server.url);
    await browser.tap('More', 'Sync');
    await writeFile(backup, await browser.download('Back up with photos'));
    await browser.see('Backed up every record and 1 photo');
  });

  await inBrowser('C.UTF-8', async browser => {
    await browser.tap('More', 'Sync');
    await browser.choose('Import', backup);
    await browser.tap('Apply');
    await browser.see('Import complete');
    await browser.open(server.url);
    await expectSaleWithPhoto(browser);
  });
});
