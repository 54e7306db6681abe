import { createStore, type StoreApi } from 'zustand/vanilla';
import { getBackoffDelayMs } from './backoff';

const MAX_RETRY_DELAY_MS = 60_000;

export interface TaskStatus {
  isRunning: boolean;
  /** The failure of the last run, or null. */
  error: unknown;
  hasSucceeded: boolean;
}

export interface RetryingTask {
  status: StoreApi<TaskStatus>;
  /** Starts a run, or one more after the current run. It resolves when idle and never rejects. */
  requestRun(): Promise<void>;
  /** Cancels retries and waits for the current run. */
  stop(): Promise<void>;
}

/** Runs a background job one run at a time, and retries a failed run with backoff. */
export function createRetryingTask(run: () => Promise<void>): RetryingTask {
  const status = createStore<TaskStatus>(() => ({
    isRunning: false,
    error: null,
    hasSucceeded: false,
  }));
  let currentLoop: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isRequested = false;
  let isStopped = false;
  let failureCount = 0;

  async function runWhileRequested(): Promise<void> {
    status.setState({ isRunning: true });
    while (isRequested && !isStopped) {
      isRequested = false;
      clearTimeout(retryTimer);
      try {
        await run();
        failureCount = 0;
        status.setState({ error: null, hasSucceeded: true });
      } catch (error) {
        status.setState({ error });
        retryTimer = setTimeout(requestRun, getBackoffDelayMs(failureCount++, MAX_RETRY_DELAY_MS));
      }
    }
    currentLoop = null;
    status.setState({ isRunning: false });
  }

  async function requestRun(): Promise<void> {
    if (isStopped) return;
    isRequested = true;
    currentLoop ??= runWhileRequested();
    await currentLoop;
  }

  async function stop(): Promise<void> {
    isStopped = true;
    await currentLoop;
    clearTimeout(retryTimer);
  }

  return { status, requestRun, stop };
}
