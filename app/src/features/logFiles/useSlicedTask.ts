import type { ProgressListener } from '@sumbi/core/logFiles/logFile';
import { useEffect, useRef, useState } from 'react';
import { showErrorToast } from '../../services/toast';
import { createSliceScheduler, TaskCancelledError, yieldToUi } from './sliceScheduler';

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
    try {
      await yieldToUi();
      await work(
        createSliceScheduler(controller.signal, (fraction) => setStatus({ label, fraction })),
      );
    } catch (error) {
      if (!(error instanceof TaskCancelledError)) showErrorToast(error);
    }
    controllerRef.current = null;
    setStatus(null);
  };

  return { status, runTask, cancelTask: () => controllerRef.current?.abort() };
}
