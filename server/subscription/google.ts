import { importPKCS8, SignJWT } from 'jose';
import * as v from 'valibot';
import { PREMIUM_PRODUCT_ID } from '../../src/config/product';
import type { Settings } from '../settings';
import { askStore, type Status, type StoreCheck, StoreRefusal, withBearer } from './store';

const RENEW_EARLY_SECONDS = 60;

const serviceAccount = v.object({
  client_email: v.string(),
  private_key: v.string(),
  token_uri: v.pipe(v.string(), v.url()),
});
const tokenResponse = v.object({ access_token: v.string(), expires_in: v.number() });
const purchase = v.object({
  subscriptionState: v.string(),
  lineItems: v.array(v.object({ productId: v.string(), expiryTime: v.optional(v.string()) })),
});

function statusOf(answer: unknown): Status {
  const { subscriptionState, lineItems } = v.parse(purchase, answer);
  const premium = lineItems.find(item => item.productId === PREMIUM_PRODUCT_ID);
  if (!premium) return 'unknown';

  switch (subscriptionState) {
    case 'SUBSCRIPTION_STATE_ACTIVE':
    case 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD':
      return 'active';
    // Cancelling only stops renewal: the paid period runs to its end.
    case 'SUBSCRIPTION_STATE_CANCELED': {
      const expiry = Date.parse(premium.expiryTime ?? '');
      if (Number.isNaN(expiry)) return 'unknown';
      return expiry > Date.now() ? 'active' : 'inactive';
    }
    case 'SUBSCRIPTION_STATE_EXPIRED':
    case 'SUBSCRIPTION_STATE_ON_HOLD':
    case 'SUBSCRIPTION_STATE_PAUSED':
    case 'SUBSCRIPTION_STATE_PENDING':
    case 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED':
      return 'inactive';
    default:
      return 'unknown';
  }
}

async function readAccount(json: string) {
  try {
    const account = v.parse(serviceAccount, JSON.parse(json));
    return { ...account, key: await importPKCS8(account.private_key, 'RS256') };
  } catch {
    // The cause is dropped, because it can quote the key.
    throw new Error('GOOGLE_SERVICE_ACCOUNT must hold the text of a service account’s JSON key.');
  }
}

async function signIn(account: Awaited<ReturnType<typeof readAccount>>) {
  const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.client_email)
    .setAudience(account.token_uri)
    .setIssuedAt()
    .setExpirationTime('1h')
    .sign(account.key);
  const response = await askStore(account.token_uri, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
  });
  if (!response.ok) throw new StoreRefusal(response);
  const { access_token: token, expires_in: seconds } = v.parse(
    tokenResponse,
    await response.json(),
  );
  return { token, renewAt: Date.now() + (seconds - RENEW_EARLY_SECONDS) * 1000 };
}

/** The Google Play Developer API's purchases.subscriptionsv2.get, or nothing without credentials. */
export async function googleCheck(settings: Settings): Promise<StoreCheck | undefined> {
  if (!settings.GOOGLE_SERVICE_ACCOUNT) return undefined;
  const account = await readAccount(settings.GOOGLE_SERVICE_ACCOUNT);
  const app = `${settings.GOOGLE_API_URL}/androidpublisher/v3/applications/${settings.APP_ID}`;
  let access: Awaited<ReturnType<typeof signIn>> | undefined;

  return async purchaseToken => {
    if (!access || access.renewAt <= Date.now()) access = await signIn(account);
    const response = await askStore(
      `${app}/purchases/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`,
      withBearer(access.token),
    );
    // Google forgets a subscription 60 days after it expires.
    if (response.status === 410) return 'inactive';
    if (response.status === 401) access = undefined;
    if (!response.ok) throw new StoreRefusal(response);
    return statusOf(await response.json());
  };
}
