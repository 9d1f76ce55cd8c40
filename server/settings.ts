import { isIP } from 'node:net';
import * as v from 'valibot';

const notAPort = 'must be a whole number from 0 to 65535';
const flag = v.pipe(
  v.optional(v.picklist(['1', 'true', '0', 'false'], 'must be 1 or 0'), '0'),
  v.transform(value => value === '1' || value === 'true'),
);
const text = v.optional(v.string());
const address = (standard: string) =>
  v.optional(v.pipe(v.string(), v.url('must be an address')), standard);

const isRange = (range: string) => isIP(range.replace(/\/[1-9]\d*$/, '')) !== 0;
const ranges = v.pipe(
  v.string(),
  v.transform(list => list.split(/[\s,]+/).filter(Boolean)),
  v.check(list => list.every(isRange), 'must list addresses or ranges, such as 10.0.0.0/8'),
);

const schema = v.object({
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: v.pipe(
    v.optional(v.string(), '4545'),
    v.digits(notAPort),
    v.transform(Number),
    v.maxValue(65535, notAPort),
  ),
  TRUST_PROXY: v.optional(ranges),
  API_ONLY: flag,
  STAND_IN: flag,
  CATALOG_FILE: text,
  APP_ID: v.optional(v.string(), 'com.cardshoppoint.app'),
  APPLE_ISSUER_ID: text,
  APPLE_KEY_ID: text,
  APPLE_PRIVATE_KEY: text,
  APPLE_API_URL: address('https://api.storekit.apple.com'),
  APPLE_SANDBOX_API_URL: address('https://api.storekit-sandbox.apple.com'),
  GOOGLE_SERVICE_ACCOUNT: text,
  GOOGLE_API_URL: address('https://androidpublisher.googleapis.com'),
});

export type Settings = v.InferOutput<typeof schema>;

/** A blank variable counts as unset. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = v.safeParse(schema, Object.fromEntries(given));
  if (result.success) return result.output;
  const [issue] = result.issues;
  const name = v.getDotPath(issue) ?? '';
  throw new Error(`${name} ${issue.message}, not "${env[name]}".`);
}
