import { create } from 'zustand';

/** The thread in which the member is choosing a message to report. */
const useReportingThreadStore = create<{ threadId: string | null }>(() => ({ threadId: null }));

export function setReportingThread(threadId: string | null): void {
  useReportingThreadStore.setState({ threadId });
}

export function useIsReportingThread(threadId: string): boolean {
  return useReportingThreadStore((state) => state.threadId === threadId);
}
