import { recost, type Scope } from '../../ledger/costing/recost';
import type { LiveLedger } from './liveLedger';

/** Works these costs out again, in short slices, and stores the caches that were out of date. */
export async function recostInSlices(
  live: LiveLedger,
  scopes: Scope[],
  pause: (fraction: number) => Promise<void>,
): Promise<void> {
  if (live.snapshot.unreadable.length > 0) return;
  for (const scope of scopes) {
    await pause(0);
    await live
      .inTurn(before => {
        const { ledger, refreshed } = recost(before, scope);
        return live.write(refreshed, ledger);
      })
      // On a full disk the figures are right all the same, and the next launch stores them.
      .catch(() => live.enqueue(async () => live.show(recost(live.ledger, scope).ledger, [])));
  }
}
