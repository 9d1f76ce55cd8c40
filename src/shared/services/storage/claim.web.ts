const LOCK = 'card-shop-point/writer';

let claimed: Promise<void> | undefined;

/** Makes this tab the only writer. While another holds the lock, it calls `onWait` and waits. */
export function claimStorage(onWait: () => void): Promise<void> {
  claimed ??= new Promise((resolve, reject) => {
    const holdUntilClosed = () => {
      resolve();
      navigator.storage.persist();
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
