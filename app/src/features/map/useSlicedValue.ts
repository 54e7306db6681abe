import { useEffect, useMemo, useState } from 'react';

/** Steps run for this long before touches and rendering get their turn. */
const SLICE_DURATION_MS = 12;

/**
 * Returns the result of the generator, which restarts when `createSteps` changes. A result that takes
 * one step is returned in the same render. Longer work runs in slices, and meanwhile the previous
 * result is returned, or undefined at first.
 */
export function useSlicedValue<Value extends object>(
  createSteps: () => Generator<void, Value>,
): Value | undefined {
  const firstStep = useMemo(() => createSteps().next(), [createSteps]);
  const [value, setValue] = useState<Value>();
  if (firstStep.done && firstStep.value !== value) setValue(firstStep.value);

  useEffect(() => {
    if (firstStep.done) return undefined;
    // React can run an effect again, so each run needs its own generator.
    const steps = createSteps();
    let timer: ReturnType<typeof setTimeout>;
    function runSlice(): void {
      const deadlineMs = performance.now() + SLICE_DURATION_MS;
      let step = steps.next();
      while (!step.done && performance.now() < deadlineMs) step = steps.next();
      if (step.done) setValue(step.value);
      else timer = setTimeout(runSlice, 0);
    }
    timer = setTimeout(runSlice, 0);
    return () => clearTimeout(timer);
  }, [createSteps, firstStep]);

  return value;
}
