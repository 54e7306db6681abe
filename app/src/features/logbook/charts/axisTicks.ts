const STEP_FACTORS = [1, 2, 5, 10];

/** Returns the smallest step of 1, 2, 5, 10, 20, … that covers `span` in `maxStepCount` steps. */
export function getAxisStep(span: number, maxStepCount: number): number {
  const minimumStep = Math.max(1, span / maxStepCount);
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  return magnitude * (STEP_FACTORS.find((factor) => magnitude * factor >= minimumStep) ?? 10);
}

/** Returns round values from 0 to the first one at or above `maxValue`. */
export function listAxisTicks(maxValue: number, maxStepCount: number): number[] {
  const step = getAxisStep(maxValue, maxStepCount);
  const stepCount = Math.max(1, Math.ceil(maxValue / step));
  return Array.from({ length: stepCount + 1 }, (_, index) => index * step);
}
