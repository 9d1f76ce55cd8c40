import once from 'lodash-es/once';
import { useEffect } from 'react';
import { transfer } from '../../../shared/services/sync/transfer';

// Not again at a later mount, when another app may still be reading one of this run's files.
const sweep = once(() => transfer.sweep());

/** Removes the export files that earlier launches left for other apps to read. */
export function useSyncUpkeep(): void {
  useEffect(() => {
    sweep();
  }, []);
}
