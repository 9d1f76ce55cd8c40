import type { Steps } from '../utils/steps';

/** Hears how far a task is, from 0 to 1. If it throws, the task stops. */
export type Report = (fraction: number) => void;

/** For a step that takes a task from `from` to `to`. */
export const within =
  (report: Report, from: number, to: number): Report =>
  fraction =>
    report(from + fraction * (to - from));

const BUSY_MS = 30;

export const rest = (ms: number) => new Promise<void>(resolve => setTimeout(resolve, ms));

/** Something to await between steps, which reports and lets the screen draw when it is due to. */
export function pacer(report: Report): (fraction: number) => Promise<void> {
  let restedAt = -Infinity;
  return async fraction => {
    if (Math.abs(Date.now() - restedAt) < BUSY_MS) return;
    report(fraction);
    await rest(0);
    restedAt = Date.now();
  };
}

export async function paced<Result>(steps: Steps<Result>, report: Report): Promise<Result> {
  const pause = pacer(report);
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    await pause(step.value);
  }
}
