export const messageKeys = {
  all: ['messages'],
  threadList: ['messages', 'threadList'],
  thread: (threadId: string): string[] => ['messages', 'thread', threadId],
  history: (threadId: string): string[] => ['messages', 'history', threadId],
};
