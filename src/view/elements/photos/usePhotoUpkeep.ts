import { useEffect } from 'react';
import { useToday } from '../../../hooks/useLedger';
import { useOnReturn } from '../../../hooks/useOnReturn';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import {
  selectNothingMissing,
  recoverAndCleanPhotos,
} from '../../../shared/redux/photos/photoUpkeep';
import { advance } from '../../../shared/redux/photos/photoWork';

/** Recovers and cleans up after launch, when the ledger becomes whole, and on each new day. */
export function usePhotoUpkeep(): void {
  const dispatch = useAppDispatch();
  const whole = useAppSelector(selectNothingMissing);
  const today = useToday();
  useEffect(() => {
    const timer = setTimeout(() => dispatch(recoverAndCleanPhotos()));
    return () => clearTimeout(timer);
  }, [dispatch, whole, today]);

  // The seller may have been away to free some space.
  useOnReturn(() => dispatch(advance()));
}
