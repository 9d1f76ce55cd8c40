/** `services/pace` with no pauses, for tests that import and export thousands of times. */
export const pacer = () => async () => {};
export const standingBack = () => pacer();
export const noteAct = () => {};

export async function paced(steps) {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
