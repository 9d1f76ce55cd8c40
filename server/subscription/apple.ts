import { decodeJwt, importPKCS8, SignJWT } from 'jose';
import * as v from 'valibot';
import { PREMIUM_PRODUCT_ID } from '../../src/config/product';
import type { Settings } from '../settings';
import { askStore, type Status, type StoreCheck, StoreRefusal, withBearer } from './store';

const statuses: Record<number, Status> = {
  1: 'active',
  2: 'inactive', // expired
  3: 'inactive', // billing retry, past any grace period
  4: 'active', // billing grace period
  5: 'inactive', // revoked
};

const statusResponse = v.object({
  data: v.array(
    v.object({
      lastTransactions: v.array(
        v.object({ status: v.number(), signedTransactionInfo: v.string() }),
      ),
    }),
  ),
});

function statusOf(answer: unknown): Status {
  const found = v
    .parse(statusResponse, answer)
    .data.flatMap(group => group.lastTransactions)
    // The signature goes unchecked: this came straight from Apple, over TLS.
    .filter(entry => decodeJwt(entry.signedTransactionInfo).productId === PREMIUM_PRODUCT_ID)
    .map(entry => statuses[entry.status]);
  if (found.includes('active')) return 'active';
  return found.length && found.every(status => status === 'inactive') ? 'inactive' : 'unknown';
}

/** The App Store Server API's Get All Subscription Statuses, or nothing without credentials. */
export async function appleCheck(settings: Settings): Promise<StoreCheck | undefined> {
  const { APPLE_ISSUER_ID: issuer, APPLE_KEY_ID: kid, APPLE_PRIVATE_KEY: pem } = settings;
  if (!issuer && !kid && !pem) return undefined;
  if (!issuer || !kid || !pem) {
    throw new Error('Set all of APPLE_ISSUER_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY, or none.');
  }
  // Many hosts keep a variable on one line, with \n for each line break.
  const key = await importPKCS8(pem.replaceAll('\\n', '\n'), 'ES256').catch(() => {
    throw new Error('APPLE_PRIVATE_KEY must hold the text of the .p8 file from App Store Connect.');
  });

  return async transactionId => {
    const token = await new SignJWT({ bid: settings.APP_ID })
      .setProtectedHeader({ alg: 'ES256', kid, typ: 'JWT' })
      .setIssuer(issuer)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(key);
    const path = `/inApps/v1/subscriptions/${encodeURIComponent(transactionId)}`;

    let response = await askStore(settings.APPLE_API_URL + path, withBearer(token));
    // TestFlight and App Review buy in the sandbox, whose purchases production does not know.
    // Until the app's first release, production answers 401 to everything.
    if (response.status === 404 || response.status === 401) {
      response = await askStore(settings.APPLE_SANDBOX_API_URL + path, withBearer(token));
    }
    if (!response.ok) throw new StoreRefusal(response);
    return statusOf(await response.json());
  };
}
