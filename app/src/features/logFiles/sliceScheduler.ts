import type { ProgressListener } from '@sumbi/core/logFiles/logFile';

/** Work runs this long before touches and rendering get their turn. */
const SLICE_DURATION_MS = 50;

export class TaskCancelledError extends Error {}

export function yieldToUi(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Returns a listener that yields after each slice, and throws once `signal` is aborted. */
export function createSliceScheduler(
  signal: AbortSignal,
  onYield: (fraction: number) => void,
): ProgressListener {
  let sliceStartMs = performance.now();
  return async (fraction) => {
    if (performance.now() - sliceStartMs < SLICE_DURATION_MS) return;
    onYield(fraction);
    await yieldToUi();
    if (signal.aborted) throw new TaskCancelledError();
    sliceStartMs = performance.now();
  };
}
