import type { ProgressListener } from '@sumbi/core/logFiles/logFile';
import { useEffect, useRef, useState } from 'react';
import { showErrorToast } from '../../services/toast';

/** Work runs this long before touches and rendering get their turn. */
const SLICE_DURATION_MS = 50;

export class TaskCancelledError extends Error {}

export interface TaskStatus {
  label: string;
  /** Null until the work reports progress. Work that never does cannot be cancelled. */
  fraction: number | null;
}

export interface SlicedTask {
  status: TaskStatus | null;
  /** Runs `work` unless a task is running. A failure is shown as a toast. */
  runTask(label: string, work: (onProgress: ProgressListener) => Promise<void>): Promise<void>;
  cancelTask(): void;
}

function yieldToUi(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs long work on the JavaScript thread without freezing the screen. */
export function useSlicedTask(): SlicedTask {
  const [status, setStatus] = useState<TaskStatus | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const runTask: SlicedTask['runTask'] = async (label, work) => {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    setStatus({ label, fraction: null });
    let sliceStartMs = 0;
    try {
      await yieldToUi();
      await work(async (fraction) => {
        if (performance.now() - sliceStartMs < SLICE_DURATION_MS) return;
        setStatus({ label, fraction });
        await yieldToUi();
        if (controller.signal.aborted) throw new TaskCancelledError();
        sliceStartMs = performance.now();
      });
    } catch (error) {
      if (!(error instanceof TaskCancelledError)) showErrorToast(error);
    }
    controllerRef.current = null;
    setStatus(null);
  };

  return { status, runTask, cancelTask: () => controllerRef.current?.abort() };
}
