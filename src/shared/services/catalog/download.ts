import { backendUrl } from '../../../config/backend';
import { Refusal } from '../../utils/refusal';

const MAX_MB = 64;
/** How long the server may stay silent. A download that keeps moving may take any time. */
const STALL_MS = 60_000;

const UNREACHABLE = 'The server could not be reached. Check your connection';
const CUT_OFF = 'The download was cut off. Check your connection';
const STALLED = 'The download stalled. Check your connection';
const OVERSIZED = `The card database is over the limit of ${MAX_MB} MB`;

/**
 * The text of `GET /catalog`, or a `Refusal` that names the cause. It uses XMLHttpRequest because
 * React Native's `fetch` reports no progress.
 */
export function downloadCatalog(onProgress: (fraction: number) => void): Promise<string> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    let stall: ReturnType<typeof setTimeout> | undefined;
    let received = 0;

    function refuse(cause: string) {
      clearTimeout(stall);
      request.onreadystatechange = null;
      request.onabort = null;
      request.abort();
      reject(new Refusal(cause));
    }

    function watch() {
      clearTimeout(stall);
      stall = setTimeout(() => refuse(STALLED), STALL_MS);
    }

    function advance() {
      const { readyState, status } = request;
      if (readyState !== request.HEADERS_RECEIVED && readyState !== request.LOADING) return;
      if (status !== 200) return refuse(`The server refused the download (error ${status})`);
      // The event's own count is of compressed bytes on some platforms, and stands still on Android.
      received = request.responseText.length;
      const total = Number(request.getResponseHeader('X-Catalog-Bytes'));
      if (Math.max(received, total || 0) > MAX_MB * 1024 * 1024) return refuse(OVERSIZED);
      watch();
      if (total > 0) onProgress(Math.min(1, received / total));
    }

    request.open('GET', backendUrl('/catalog'));
    request.withCredentials = false;
    request.onreadystatechange = advance;
    request.onerror = () => refuse(received > 0 ? CUT_OFF : UNREACHABLE);
    request.onabort = () => refuse(CUT_OFF);
    request.onload = () => {
      clearTimeout(stall);
      resolve(request.responseText);
    };
    watch();
    request.send();
  });
}
