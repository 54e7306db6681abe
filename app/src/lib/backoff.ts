const INITIAL_DELAY_MS = 1000;

/** Returns an exponential delay with jitter for the 0-based `attempt`. */
export function getBackoffDelayMs(attempt: number, maxDelayMs: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** attempt, maxDelayMs);
  return delayMs * (0.5 + Math.random() / 2);
}
