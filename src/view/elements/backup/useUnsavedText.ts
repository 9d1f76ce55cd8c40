import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { countUnsaved } from '../../../shared/redux/backup/backupSlice';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { many } from '../records/countText';

/** "12 records and 3 photos in no backup". It is counted afresh while its screen is in front. */
export function useUnsavedText(): string | undefined {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const unsaved = useAppSelector(state => state.backups.unsaved);
  const stale = useAppSelector(state => focused && state.backups.changedSince);
  useEffect(() => {
    if (stale) dispatch(countUnsaved());
  }, [dispatch, stale, unsaved]);
  if (!unsaved) return undefined;
  const { records, photos, parked } = unsaved;
  const parts = [
    records > 0 && many(records, 'record'),
    photos > 0 && many(photos, 'photo'),
    parked > 0 && `${parked} on hold`,
  ];
  const what = parts.filter(Boolean).join(' and ');
  return what ? `${what} in no backup` : 'Nothing new to back up';
}
