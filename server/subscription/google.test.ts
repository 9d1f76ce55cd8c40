import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';
import { PREMIUM_PRODUCT_ID } from '../../src/config/product';
import { cleanUp, startBackend, startMock, subscriptionStatus } from '../test/support';

const TOKEN = 'opaque.AO-J1Oz_purchase';
const EMAIL = 'checker@example.com';
const [PAST, FUTURE] = ['2020-01-01T00:00:00.123456789Z', '2999-01-01T00:00:00Z'];
let keys;

beforeAll(async () => {
  keys = await generateKeyPair('RS256', { extractable: true });
});
beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
});
afterEach(cleanUp);

const purchase = (state, expiryTime = FUTURE, productId = PREMIUM_PRODUCT_ID) => ({
  kind: 'androidpublisher#subscriptionPurchaseV2',
  subscriptionState: `SUBSCRIPTION_STATE_${state}`,
  lineItems: [{ productId, expiryTime }],
});

/** Google's token and purchase endpoints. `answer` is a purchase, or an HTTP status to fail with. */
async function googlePlay(answer, { email = EMAIL, lifetime = 3599 } = {}) {
  const google = { signIns: 0, accessToken: '' };
  const address = await startMock(app => {
    app.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      async (_request, form) => Object.fromEntries(new URLSearchParams(form)),
    );
    app.post('/token', async ({ body }, reply) => {
      const grant = await jwtVerify(body.assertion, keys.publicKey, {
        issuer: EMAIL,
        audience: `${address}/token`,
        requiredClaims: ['iat', 'exp'],
      }).catch(() => undefined);
      if (
        body.grant_type !== 'urn:ietf:params:oauth:grant-type:jwt-bearer' ||
        grant?.payload.scope !== 'https://www.googleapis.com/auth/androidpublisher'
      ) {
        return reply.code(400).send({ error: 'invalid_grant' });
      }
      google.accessToken = `access-${++google.signIns}`;
      return { access_token: google.accessToken, expires_in: lifetime, token_type: 'Bearer' };
    });
    app.get(
      `/androidpublisher/v3/applications/com.cardshoppoint.app/purchases/subscriptionsv2/tokens/${TOKEN}`,
      async ({ headers }, reply) => {
        if (headers.authorization !== `Bearer ${google.accessToken}`) return reply.code(401).send();
        return typeof answer === 'number' ? reply.code(answer).send() : answer;
      },
    );
  });
  const url = await startBackend({
    GOOGLE_API_URL: address,
    GOOGLE_SERVICE_ACCOUNT: JSON.stringify({
      type: 'service_account',
      client_email: email,
      private_key: await exportPKCS8(keys.privateKey),
      token_uri: `${address}/token`,
    }),
  });
  return Object.assign(google, { check: () => subscriptionStatus(url, 'google', TOKEN) });
}

test.each([
  ['ACTIVE', FUTURE, 'active'],
  ['IN_GRACE_PERIOD', FUTURE, 'active'],
  ['CANCELED', FUTURE, 'active'],
  ['CANCELED', PAST, 'inactive'],
  ['CANCELED', '', 'unknown'],
  ['EXPIRED', PAST, 'inactive'],
  ['ON_HOLD', PAST, 'inactive'],
  ['PAUSED', PAST, 'inactive'],
  ['PENDING', FUTURE, 'inactive'],
  ['PENDING_PURCHASE_CANCELED', PAST, 'inactive'],
  ['UNSPECIFIED', FUTURE, 'unknown'],
])('%s until "%s" is %s', async (state, expiry, expected) => {
  expect(await (await googlePlay(purchase(state, expiry))).check()).toBe(expected);
});

test.each([
  [410, 'inactive'],
  [400, 'unknown'],
  [403, 'unknown'],
  [404, 'unknown'],
  [503, 'unknown'],
  ['<html>', 'unknown'],
  [purchase('ACTIVE', FUTURE, 'another.product'), 'unknown'],
])('the answer %j is %s', async (answer, expected) => {
  expect(await (await googlePlay(answer)).check()).toBe(expected);
});

test('is unknown when Google refuses the service account', async () => {
  const google = await googlePlay(purchase('ACTIVE'), { email: 'deleted@example.com' });
  expect(await google.check()).toBe('unknown');
});

test.each([
  [3599, 1],
  [30, 2],
])('with access that lasts %i s, two checks sign in %i time(s)', async (lifetime, signIns) => {
  const google = await googlePlay(purchase('ACTIVE'), { lifetime });
  expect([await google.check(), await google.check()]).toEqual(['active', 'active']);
  expect(google.signIns).toBe(signIns);
});

test('signs in again after its access is revoked', async () => {
  const google = await googlePlay(purchase('ACTIVE'));
  await google.check();
  google.accessToken = 'revoked';
  expect([await google.check(), await google.check()]).toEqual(['unknown', 'active']);
});
