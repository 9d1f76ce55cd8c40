import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';
import { appleCheck } from './apple';
import { googleCheck } from './google';
import { type Status, StoreRefusal } from './store';

/** A phone asks at launch and on each return, and goes by its own store when it is refused. */
const CHECKS_PER_MINUTE = 20;

const bodySchema = {
  type: 'object',
  required: ['store', 'reference'],
  properties: {
    store: { enum: ['apple', 'google'] },
    // Printable ASCII, but not dots alone, which a URL would read as a step up the store's path.
    reference: { type: 'string', pattern: '^(?!\\.+$)[!-~]+$' },
  },
};

/** Answers `POST /subscription`. Anything short of a store's definite answer is unknown. */
export async function addSubscriptionCheck(app: FastifyInstance, settings: Settings) {
  const checks = { apple: await appleCheck(settings), google: await googleCheck(settings) };
  await app.register(rateLimit, { global: false });

  app.post<{ Body: { store: keyof typeof checks; reference: string } }>(
    '/subscription',
    {
      schema: { body: bodySchema },
      // Each check spends the stores' quota.
      config: { rateLimit: { max: CHECKS_PER_MINUTE, timeWindow: '1 minute' } },
    },
    async ({ body: { store, reference } }): Promise<{ status: Status }> => {
      try {
        return { status: (await checks[store]?.(reference)) ?? 'unknown' };
      } catch (error) {
        // Other errors can quote the reference or the store's answer, so their text is not logged.
        const cause = error instanceof StoreRefusal ? error.message : 'no usable answer';
        console.warn(`A subscription check with ${store} failed: ${cause}.`);
        return { status: 'unknown' };
      }
    },
  );
}
