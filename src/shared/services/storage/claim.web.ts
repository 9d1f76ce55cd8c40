import { Refusal } from '../../utils/refusal';

const LOCK = 'card-shop-point/writer';

let claimed: Promise<void> | undefined;

/** Makes this tab the only writer. While another holds the lock, it calls `onWait` and waits. */
export async function claimStorage(onWait: () => void): Promise<void> {
  if (!isSecureContext) {
    throw new Refusal(
      'This address is plain HTTP, and a browser keeps records safely only over HTTPS. Open the app at an https:// address, or at localhost on the computer that serves it',
    );
  }
  claimed ??= new Promise((resolve, reject) => {
    const holdUntilClosed = () => {
      resolve();
      return new Promise<never>(() => {});
    };
    navigator.locks
      .request(LOCK, { ifAvailable: true }, lock => {
        if (lock) return holdUntilClosed();
        onWait();
        return navigator.locks.request(LOCK, holdUntilClosed);
      })
      .catch(reject);
  });
  return claimed;
}

/** Asks the browser never to clear the app's storage by itself, and gives its answer. */
export async function keepStorage(): Promise<boolean> {
  // Some WebKit browsers have no `navigator.storage`, and so make no promise.
  return (await navigator.storage?.persist().catch(() => false)) ?? false;
}
