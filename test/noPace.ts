/** `services/pace` with no pauses, for tests that import and export thousands of times. */
export const pacer = () => async () => {};
export const yieldToUser = () => pacer();
export const markInteraction = () => {};

export async function paced(steps) {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
