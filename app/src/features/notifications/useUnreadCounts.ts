export interface UnreadCounts {
  notifications: number;
  messages: number;
}

export function useUnreadCounts(): UnreadCounts {
  return { notifications: 0, messages: 0 };
}
