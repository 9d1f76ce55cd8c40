import { exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from 'jose';
import { PREMIUM_PRODUCT_ID } from '../../src/config/product';
import { cleanUp, startBackend, startMock, subscriptionStatus } from '../test/support';

const ID = '2000000123456789';
let keys;
let warnings;

beforeAll(async () => {
  keys = await generateKeyPair('ES256', { extractable: true });
});
beforeEach(() => {
  warnings = jest.spyOn(console, 'warn').mockImplementation();
});
afterEach(cleanUp);

const subscription = async (status, productId = PREMIUM_PRODUCT_ID) => ({
  subscriptionGroupIdentifier: '21000000',
  lastTransactions: [
    {
      status,
      originalTransactionId: ID,
      signedTransactionInfo: await new SignJWT({ productId })
        .setProtectedHeader({ alg: 'ES256' })
        .sign(keys.privateKey),
    },
  ],
});

/** One environment of the App Store Server API, which knows the purchase only if given `data`. */
const appStore = (data?) =>
  startMock(app =>
    app.get('/inApps/v1/subscriptions/:id', async (request, reply) => {
      const token = await jwtVerify(request.headers.authorization.split(' ')[1], keys.publicKey, {
        issuer: 'issuer',
        audience: 'appstoreconnect-v1',
        typ: 'JWT',
        requiredClaims: ['iat', 'exp'],
      }).catch(() => undefined);
      if (token?.protectedHeader.kid !== 'KEY' || token.payload.bid !== 'com.cardshoppoint.app') {
        return reply.code(401).send();
      }
      if (!data || request.params.id !== ID) return reply.code(404).send({ errorCode: 4040010 });
      return { bundleId: token.payload.bid, data };
    }),
  );

async function backend({ production, sandbox, env }) {
  return startBackend({
    APPLE_ISSUER_ID: 'issuer',
    APPLE_KEY_ID: 'KEY',
    APPLE_PRIVATE_KEY: await exportPKCS8(keys.privateKey),
    APPLE_API_URL: await appStore(production),
    APPLE_SANDBOX_API_URL: await appStore(sandbox),
    ...env,
  });
}

const check = async ({ reference = ID, ...stores }) =>
  subscriptionStatus(await backend(stores), 'apple', reference);

test.each([
  [1, 'active'],
  [2, 'inactive'],
  [3, 'inactive'],
  [4, 'active'],
  [5, 'inactive'],
  [99, 'unknown'],
])('status %i is %s', async (status, expected) => {
  expect(await check({ production: [await subscription(status)] })).toBe(expected);
});

test('counts Premium alone, and any one active subscription to it', async () => {
  const [other, lapsed] = [await subscription(1, 'another.product'), await subscription(2)];
  expect(await check({ production: [other] })).toBe('unknown');
  expect(await check({ production: [other, lapsed] })).toBe('inactive');
  expect(await check({ production: [lapsed, await subscription(1)] })).toBe('active');
});

test('finds a test purchase in the sandbox, also before the app is released', async () => {
  const sandbox = [await subscription(1)];
  const locked = await startMock(app => app.get('/*', (_request, reply) => reply.code(401).send()));
  expect(await check({ sandbox })).toBe('active');
  expect(await check({ sandbox, env: { APPLE_API_URL: locked } })).toBe('active');
});

test('takes a key written on one line', async () => {
  const env = { APPLE_PRIVATE_KEY: (await exportPKCS8(keys.privateKey)).replaceAll('\n', '\\n') };
  expect(await check({ production: [await subscription(1)], env })).toBe('active');
});

test('keeps the reference as one piece of the path', async () => {
  expect(await check({ production: [await subscription(1)], reference: `${ID}?` })).toBe('unknown');
});

test('200 requests from one address make 40 calls to the store, and log no address', async () => {
  let calls = 0;
  const store = await startMock(app =>
    app.get('/*', (_request, reply) => {
      calls++;
      reply.code(404).send();
    }),
  );
  const url = await backend({ env: { APPLE_API_URL: store, APPLE_SANDBOX_API_URL: store } });
  await Promise.all(Array.from({ length: 200 }, () => subscriptionStatus(url, 'apple', ID)));
  expect(calls).toBe(40);
  expect(warnings.mock.calls).toEqual(
    Array(20).fill(['A subscription check with apple failed: HTTP 404.']),
  );
});

test('is unknown without a definite answer, and logs nothing of the purchase', async () => {
  const hangsUp = await startMock(app => app.get('/*', request => request.socket.destroy()));
  expect(await check({})).toBe('unknown');
  expect(await check({ env: { APPLE_KEY_ID: 'REVOKED' } })).toBe('unknown');
  expect(await check({ production: ID })).toBe('unknown');
  expect(await check({ env: { APPLE_API_URL: hangsUp } })).toBe('unknown');
  expect(warnings.mock.calls).toEqual(
    ['HTTP 404', 'HTTP 401', 'no usable answer', 'no usable answer'].map(cause => [
      `A subscription check with apple failed: ${cause}.`,
    ]),
  );
});
