import { useEffect } from 'react';
import { transfer } from '../../../shared/services/sync/transfer';

/** Removes the export files that earlier launches left for other apps to read. */
export function useSyncUpkeep(): void {
  useEffect(() => {
    transfer.sweep();
  }, []);
}
