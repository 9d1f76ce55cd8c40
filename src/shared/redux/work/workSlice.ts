import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppState } from '../store';
import type { Task } from './tasks';

/** A piece of long work. The first is running, and the others wait for it. */
export interface Job {
  id: string;
  task: Task;
  fraction: number;
  cancelled: boolean;
}

export const workSlice = createSlice({
  name: 'jobs',
  initialState: [] as Job[],
  reducers: {
    jobQueued(jobs, { payload }: PayloadAction<Pick<Job, 'id' | 'task'>>) {
      jobs.push({ ...payload, fraction: 0, cancelled: false });
    },
    jobProgressed(jobs, { payload }: PayloadAction<Pick<Job, 'id' | 'fraction'>>) {
      for (const job of jobs) if (job.id === payload.id) job.fraction = payload.fraction;
    },
    jobsCancelled(jobs, { payload: cancelled }: PayloadAction<readonly Task[]>) {
      for (const job of jobs) job.cancelled ||= cancelled.includes(job.task);
    },
    jobEnded: (jobs, { payload: id }: PayloadAction<string>) => jobs.filter(job => job.id !== id),
  },
});

export const { jobQueued, jobProgressed, jobsCancelled, jobEnded } = workSlice.actions;

/** The first job of one of these kinds. */
export const selectJob = ({ jobs }: AppState, of: readonly Task[]) =>
  jobs.find(job => of.includes(job.task));
