import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../shared/redux/hooks';
import type { Task } from '../shared/redux/work/tasks';
import { jobsCancelled, selectJob } from '../shared/redux/work/workSlice';

/** Whether long work of these kinds is running or waiting. */
export const useWorking = (of: readonly Task[]) => useAppSelector(state => !!selectJob(state, of));

/** Leaving the screen cancels this work, so that no share sheet opens in the middle of a sale. */
export function useCancelOnLeave(of: readonly Task[]): void {
  const dispatch = useAppDispatch();
  useEffect(
    () => () => {
      dispatch(jobsCancelled(of));
    },
    [dispatch, of],
  );
}
