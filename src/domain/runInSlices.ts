const SLICE_DURATION_MS = 25;

/** Runs steps to the end, and lets the event loop handle input and rendering between slices. */
export async function runInSlices<Result>(steps: Iterator<unknown, Result>): Promise<Result> {
  let sliceEndMs = 0;
  for (;;) {
    if (performance.now() >= sliceEndMs) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceEndMs = performance.now() + SLICE_DURATION_MS;
    }
    const step = steps.next();
    if (step.done) return step.value;
  }
}
