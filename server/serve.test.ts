import { truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { buildCatalog } from './catalog/catalog';
import { cleanUp, folderOf, sendJson, startBackend, subscriptionStatus } from './test/support';

afterEach(cleanUp);

describe('GET /catalog', () => {
  const { body, version } = buildCatalog([{ name: 'Flabébé', game: 'Pokémon', setName: 'XY' }]);
  const serveFile = async content => {
    const folder = await folderOf({ 'catalog.json': content });
    return startBackend({ STAND_IN: '', CATALOG_FILE: join(folder, 'catalog.json') });
  };

  test.each([
    ['gzip, br', 'gzip'],
    ['identity', null],
    ['gzip;q=0', null],
  ])('gives the same cards and true size for Accept-Encoding: %s', async (accepted, encoding) => {
    const url = await serveFile(body);
    const response = await fetch(`${url}/catalog`, { headers: { 'accept-encoding': accepted } });
    const text = await response.text();

    expect(response.headers.get('content-encoding')).toBe(encoding);
    expect(Number(response.headers.get('x-catalog-bytes'))).toBe(Buffer.byteLength(text));
    expect(JSON.parse(text)).toEqual({
      version,
      cards: [{ id: '1', name: 'Flabébé', game: 'Pokémon', setName: 'XY', normalized: 'flabebe' }],
    });
  });

  test('answers 304 only for the ETag of the catalog that it serves', async () => {
    const [url, other] = [await serveFile(body), await startBackend()];
    const headers = { 'if-none-match': (await fetch(`${url}/catalog`)).headers.get('etag') };
    expect((await fetch(`${url}/catalog`, { headers })).status).toBe(304);
    expect((await fetch(`${other}/catalog`, { headers })).status).toBe(200);
  });

  test('is not started on a file that the app would refuse', async () => {
    await expect(serveFile([{ name: 'N' }])).rejects.toThrow('It is not a catalog');
    await expect(serveFile(body.subarray(0, 40))).rejects.toThrow(/Cannot serve .*catalog\.json/);

    const huge = join(await folderOf({ 'huge.json': '' }), 'huge.json');
    await truncate(huge, 64 * 1024 * 1024 + 1);
    await expect(startBackend({ STAND_IN: '', CATALOG_FILE: huge })).rejects.toThrow('over 64 MB');
  });

  test('cannot be made to fail outside stand-in mode', async () => {
    const url = await serveFile(body);
    expect((await sendJson('PUT', `${url}/stand-in`, { fail: true })).status).toBe(404);
  });
});

describe('the stand-in', () => {
  test('fails on demand, and then recovers', async () => {
    const url = await startBackend();
    await sendJson('PUT', `${url}/stand-in`, { fail: true });
    expect((await fetch(`${url}/catalog`)).status).toBe(503);

    await sendJson('PUT', `${url}/stand-in`, {});
    const { cards } = await (await fetch(`${url}/catalog`)).json();
    expect(cards.map(card => card.name)).toEqual(
      expect.arrayContaining(['Charizard', 'Charmander', 'Charmeleon', 'リザードンex']),
    );
  });

  test('holds the catalog back on demand', async () => {
    const url = await startBackend();
    await sendJson('PUT', `${url}/stand-in`, { delayMs: 600_000 });
    await expect(
      fetch(`${url}/catalog`, { signal: AbortSignal.timeout(200) }),
    ).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  test('refuses a misspelt instruction', async () => {
    const url = await startBackend();
    expect((await sendJson('PUT', `${url}/stand-in`, { delay: 5 })).status).toBe(400);
  });
});

describe('POST /subscription', () => {
  test.each(['apple', 'google'])('asks nobody without %s credentials', async store => {
    const url = await startBackend();
    const requests = jest.spyOn(globalThis, 'fetch');
    expect(await subscriptionStatus(url, store, '1000')).toBe('unknown');
    expect(requests.mock.calls.map(([address]) => address)).toEqual([`${url}/subscription`]);
  });

  test.each([
    [400, { store: 'amazon', reference: '1' }],
    [400, { store: 'apple' }],
    [400, { store: 'apple', reference: 1000 }],
    [400, { store: 'apple', reference: '' }],
    [400, { store: 'google', reference: '..' }],
    [400, null],
    [413, { store: 'google', reference: 'x'.repeat(16 * 1024) }],
  ])('answers %i to bad request %#', async (status, request) => {
    const url = await startBackend();
    expect((await sendJson('POST', `${url}/subscription`, request)).status).toBe(status);
  });
});

describe('the rate limit', () => {
  async function statuses(url, count, forwardedFor) {
    const found = [];
    for (let at = 0; at < count; at++) {
      const response = await fetch(`${url}/subscription`, {
        method: 'POST',
        headers: { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor(at) },
        body: JSON.stringify({ store: 'apple', reference: '1' }),
      });
      found.push(response.status);
    }
    return found;
  }
  const limited = [...Array(20).fill(200), 429];

  test('counts by the connection, whatever a client says of itself, and spares the catalog', async () => {
    const url = await startBackend();
    expect(await statuses(url, 21, at => `192.0.2.${at}`)).toEqual(limited);
    expect((await fetch(`${url}/catalog`)).status).toBe(200);
  });

  test('counts each phone apart behind a trusted proxy', async () => {
    const url = await startBackend({ TRUST_PROXY: '127.0.0.1, 10.0.0.0/8' });
    expect(await statuses(url, 21, () => '192.0.2.1')).toEqual(limited);
    expect(await statuses(url, 1, () => '192.0.2.2')).toEqual([200]);
  });
});

test.each(['/catalog', '/privacy.html', '/missing'])('%s has the security headers', async path => {
  const { headers } = await fetch((await startBackend()) + path);
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-security-policy': expect.stringContaining("default-src 'self';"),
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'SAMEORIGIN',
  });
  expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
});

test('deployed alone, it still serves the pages that the phone app links to', async () => {
  const url = await startBackend();
  expect(await (await fetch(`${url}/privacy.html`)).text()).toBe('Privacy');
  expect((await fetch(url)).status).toBe(404);
});

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535, not "eighty".'],
  [{ PORT: '65536' }, 'PORT must be a whole number'],
  [{ PORT: '80.5' }, 'PORT must be a whole number'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must list addresses or ranges'],
  [{ STAND_IN: 'maybe' }, 'STAND_IN must be 1 or 0'],
  [{ APPLE_KEY_ID: 'K' }, 'Set all of APPLE_ISSUER_ID'],
  [{ APPLE_KEY_ID: 'K', APPLE_ISSUER_ID: 'I', APPLE_PRIVATE_KEY: 'key.p8' }, 'text of the .p8'],
  [{ GOOGLE_SERVICE_ACCOUNT: 'key.json' }, 'GOOGLE_SERVICE_ACCOUNT must hold the text'],
])('refuses to start with %j', async (env, message) => {
  await expect(startBackend(env)).rejects.toThrow(message);
});
