/**
 * WebKit freezes a page that is left, to bring it back for the Back button. It takes the writer's
 * lock from that page, but not its open transactions, for which the next launch would wait for ever.
 * So leaving is made the same as being killed, which storage is built to survive.
 */
export function stayOutOfBackForwardCache() {
  const open = new Set<IDBTransaction>();
  // AsyncStorage keeps its transactions to itself, so they are heard of here.
  const { transaction } = IDBDatabase.prototype;
  IDBDatabase.prototype.transaction = function (...args) {
    const started = transaction.apply(this, args);
    open.add(started);
    for (const end of ['complete', 'abort']) {
      started.addEventListener(end, () => open.delete(started));
    }
    return started;
  };

  addEventListener('pagehide', ({ persisted }) => {
    for (const each of persisted ? open : []) {
      try {
        each.abort();
      } catch {
        // It is already committing, and needs no more from this page.
      }
    }
  });
  addEventListener('pageshow', ({ persisted }) => persisted && location.reload());
}
