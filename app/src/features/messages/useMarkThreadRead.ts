import { messageEndpoints } from '@sumbi/core/messages/endpoints';
import { focusManager, useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { callApi } from '../../services/api/api';
import { refreshQueries } from '../../services/refreshQueries';
import { notificationKeys } from '../notifications/notificationKeys';
import { messageKeys } from './messageKeys';

/** Marks the thread as read up to `newestSequence`, while it is on screen in the foreground. */
export function useMarkThreadRead(threadId: string, newestSequence: number | undefined): void {
  const isScreenFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const canMarkRead = useIsOnline() && isScreenFocused && isInForeground;
  const { mutate: markRead } = useMutation({
    mutationFn: ({ id, sequence }: { id: string; sequence: number }) =>
      callApi(messageEndpoints.markThreadRead, { params: { id }, body: { sequence } }),
    onSuccess: () => {
      void refreshQueries(messageKeys.threadList);
      void refreshQueries(notificationKeys.all);
    },
    // After a failure the thread only stays unread.
    meta: { handlesError: true },
  });
  useEffect(() => {
    if (canMarkRead && newestSequence) markRead({ id: threadId, sequence: newestSequence });
  }, [canMarkRead, markRead, newestSequence, threadId]);
}
