import noop from 'lodash-es/noop';
import type { Steps } from '../utils/steps';

/** Hears how far a task is, from 0 to 1. If it throws, the task stops. */
export type OnProgress = (fraction: number) => void;

/** For a step that takes a task from `from` to `to`. */
export const within =
  (onProgress: OnProgress, from: number, to: number): OnProgress =>
  fraction =>
    onProgress(from + fraction * (to - from));

const BUSY_MS = 30;

export const rest = (ms: number) => new Promise<void>(resolve => setTimeout(resolve, ms));

/** How long work that nobody waits for stands back, so that the seller's answer is drawn first. */
const ANSWER_MS = 200;
let acts = 0;

/** Tells such work of a touch, a key or a change. */
export function markInteraction() {
  acts += 1;
}

/** Resolves once there has been none of those for this long. */
export async function leftAlone(ms: number): Promise<void> {
  const seen = acts;
  await rest(ms);
  if (seen !== acts) await leftAlone(ms);
}

/** Something for such work to await between its steps. It waits only if the seller has acted. */
export function yieldToUser(): () => Promise<void> {
  let seen = acts;
  return async () => {
    if (seen !== acts) await leftAlone(ANSWER_MS);
    seen = acts;
  };
}

let inSight = true;
const drawing = new Set<() => void>();

/** Tells whether the app is on the screen. Off it, phones stop timers and browsers slow them. */
export function setInSight(now: boolean) {
  inSight = now;
  if (!now) drawing.forEach(goOn => goOn());
}

/** Waits for no timer while there is nothing to draw, so work goes on behind the lock screen. */
function letScreenDraw(): Promise<void> {
  return new Promise(resolve => {
    if (!inSight) return resolve();
    function goOn() {
      drawing.delete(goOn);
      resolve();
    }
    drawing.add(goOn);
    setTimeout(goOn, 0);
  });
}

/** Something to await between steps, which reports and lets the screen draw when it is due to. */
export function pacer(
  onProgress: OnProgress,
  pause = letScreenDraw,
): (fraction: number) => Promise<void> {
  let restedAt = -Infinity;
  return async fraction => {
    if (Math.abs(Date.now() - restedAt) < BUSY_MS) return;
    onProgress(fraction);
    await pause();
    restedAt = Date.now();
  };
}

/** With no `onProgress`, nobody is waiting: the work stands back for the seller, and stops out of sight. */
export async function paced<Result>(
  steps: Steps<Result>,
  onProgress?: OnProgress,
): Promise<Result> {
  const pause = onProgress ? pacer(onProgress) : pacer(noop, () => rest(0));
  const giveWay = yieldToUser();
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    await pause(step.value);
    if (!onProgress) await giveWay();
  }
}
