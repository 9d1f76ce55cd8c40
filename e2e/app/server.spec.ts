import { expect, test } from '@playwright/test';
import { openApp } from '../support/app';
import { startServer } from '../support/server';

test.use({ serviceWorkers: 'allow' });

test('serves the real default catalog beside the app', async ({ request }) => {
  const { cards } = await (await request.get('/catalog')).json();
  expect(cards.length).toBeGreaterThan(5000);
  expect(cards).toContainEqual(expect.objectContaining({ name: 'Flabébé', game: 'Pokémon' }));
  expect(cards).toContainEqual(expect.objectContaining({ game: 'Flesh and Blood' }));
});

test('lets browsers keep hashed assets, and makes them check the page and worker', async ({
  request,
}) => {
  const page = await request.get('/');
  expect(page.headers()['cache-control']).toBe('no-cache');
  expect((await request.get('/sw.js')).headers()['cache-control']).toBe('no-cache');

  const [script] = /\/assets\/[^"]+\.js/.exec(await page.text());
  expect((await request.get(script)).headers()).toMatchObject({
    'cache-control': 'public, max-age=31536000, immutable',
    'content-encoding': 'gzip',
    'content-type': expect.stringContaining('javascript'),
  });
  expect((await request.get('/assets/gone.js')).status()).toBe(404);
});

test('the service worker installs from this server', async ({ page }) => {
  await page.goto('/');
  const scope = await page.evaluate(async () => (await navigator.serviceWorker.ready).scope);
  expect(new URL(scope).pathname).toBe('/');
});

test('the app keeps within its content security policy', async ({ page }) => {
  const refused: string[] = [];
  page.on('console', message => {
    if (/Content.Security.Policy/i.test(message.text())) refused.push(message.text());
  });
  await openApp(page);
  await expect(page.locator('html')).toHaveAttribute('data-appearance', 'system');
  await page.evaluate(() => Promise.all([document.fonts.ready, navigator.serviceWorker.ready]));
  expect(refused).toEqual([]);

  await expect(page.addScriptTag({ content: 'document.title = "ran"' })).rejects.toThrow(
    /Content.Security.Policy/i,
  );
});

test('fails on a busy port instead of moving to another', async ({ baseURL }) => {
  const { port } = new URL(baseURL);
  await expect(startServer({ PORT: port })).rejects.toThrow(
    `code 1: Port ${port} is already in use`,
  );
});

test('runs as an API alone, here with a stand-in that fails and recovers', async ({ request }) => {
  const server = await startServer({ API_ONLY: '1', STAND_IN: '1' });
  try {
    expect((await request.get(server.url)).status()).toBe(404);
    await server.setStandIn({ fail: true });
    expect((await request.get(`${server.url}/catalog`)).status()).toBe(503);
    await server.setStandIn({});
    expect((await request.get(`${server.url}/catalog`)).status()).toBe(200);
  } finally {
    await server.stop();
  }
});
