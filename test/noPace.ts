/** `services/pace` with no pauses, for tests that import and export thousands of times. */
export const pacer = onProgress => async fraction => onProgress(fraction);
export const yieldToUser = () => async () => {};
export const markInteraction = () => {};
export const setInSight = () => {};
export const within = onProgress => onProgress;

export async function paced(steps) {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

export const rest = async () => {};
