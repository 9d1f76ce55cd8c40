import { backendUrl } from '../../../config/backend';
import type { PremiumStatus } from './types';

const TIMEOUT_MS = 8000;

/** Asks the backend about one purchase. Anything short of its definite answer is 'unknown'. */
export async function checkSubscription(
  store: 'apple' | 'google',
  reference: string,
): Promise<PremiumStatus> {
  const request = new AbortController();
  const timer = setTimeout(() => request.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(backendUrl('/subscription'), {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ store, reference }),
      signal: request.signal,
    });
    if (!response.ok) return 'unknown';
    const { status }: { status?: unknown } = await response.json();
    return status === 'active' || status === 'inactive' ? status : 'unknown';
  } catch {
    return 'unknown';
  } finally {
    clearTimeout(timer);
  }
}
