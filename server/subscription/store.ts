const STORE_TIMEOUT_MS = 8000;

export type Status = 'active' | 'inactive' | 'unknown';

/** Asks one store about one purchase. Rejects when the store gives no usable answer. */
export type StoreCheck = (reference: string) => Promise<Status>;

/** Holds nothing but an HTTP status, so it is safe to log. */
export class StoreRefusal extends Error {
  constructor(response: Response) {
    super(`HTTP ${response.status}`);
  }
}

export const askStore = (url: string, request: RequestInit) =>
  fetch(url, { ...request, redirect: 'error', signal: AbortSignal.timeout(STORE_TIMEOUT_MS) });

export const withBearer = (token: string) => ({ headers: { authorization: `Bearer ${token}` } });
