import once from 'lodash-es/once';
import { useEffect } from 'react';
import { useOnReturn } from '../../../hooks/useOnReturn';
import { askToKeepStorage, countUnsaved } from '../../../shared/redux/backup/backupSlice';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { transfer } from '../../../shared/services/sync/transfer';

// Not again at a later mount, when another app may still be reading one of this run's files.
const sweep = once(() => transfer.sweep());

/** Records become a day old while the app stays open. */
const RECOUNT_MS = 3_600_000;

/** Removes the files that earlier launches left, and keeps track of what is in no backup. */
export function useSyncUpkeep(): void {
  const dispatch = useAppDispatch();
  const loaded = useAppSelector(state => state.records.loaded);
  useEffect(() => {
    sweep();
    dispatch(askToKeepStorage());
  }, [dispatch]);

  useEffect(() => {
    if (!loaded) return;
    dispatch(countUnsaved());
    const timer = setInterval(() => dispatch(countUnsaved()), RECOUNT_MS);
    return () => clearInterval(timer);
  }, [dispatch, loaded]);
  useOnReturn(() => dispatch(countUnsaved()));
}
