import type { Page } from '@sumbi/core/contract/paging';
import { messageEndpoints, type Message, type Thread } from '@sumbi/core/messages/endpoints';
import {
  appendEarlierPage,
  mergeNewestPage,
  type MessageHistory,
} from '@sumbi/core/messages/history';
import {
  useMutation,
  useQuery,
  type InfiniteData,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRef } from 'react';
import { usePagedQuery, type PagedQuery } from '../../hooks/usePagedQuery';
import { callApi } from '../../services/api/api';
import { PERSISTED_QUERY, queryClient } from '../../services/queryClient';
import { useCurrentUser } from '../../stores/sessionStore';
import { messageKeys } from './messageKeys';

const HISTORY_PAGE_SIZE = 40;

export function useThreads(): PagedQuery<Thread> {
  return usePagedQuery({
    queryKey: messageKeys.threadList,
    fetchPage: (cursor) => callApi(messageEndpoints.listThreads, { query: { cursor } }),
    persisted: true,
  });
}

function findListedThread(threadId: string): Thread | undefined {
  const list = queryClient.getQueryData<InfiniteData<Page<Thread>>>(messageKeys.threadList);
  return list?.pages.flatMap((page) => page.items).find((thread) => thread.id === threadId);
}

export function useThread(threadId: string): UseQueryResult<Thread> {
  return useQuery({
    queryKey: messageKeys.thread(threadId),
    queryFn: () => callApi(messageEndpoints.getThread, { params: { id: threadId } }),
    placeholderData: () => findListedThread(threadId),
    enabled: useCurrentUser() !== null,
    ...PERSISTED_QUERY,
  });
}

function fetchMessagePage(threadId: string, cursor?: string): Promise<Page<Message>> {
  return callApi(messageEndpoints.listMessages, {
    params: { id: threadId },
    query: { cursor, limit: HISTORY_PAGE_SIZE },
  });
}

/** The first response replaces the cached history, which can hold messages that were hidden since. */
export function useMessageHistory(threadId: string): UseQueryResult<MessageHistory> {
  const fetchedThreadId = useRef<string>(undefined);
  return useQuery({
    queryKey: messageKeys.history(threadId),
    queryFn: async ({ queryKey }) => {
      const newestPage = await fetchMessagePage(threadId);
      if (fetchedThreadId.current !== threadId) {
        fetchedThreadId.current = threadId;
        return newestPage;
      }
      return mergeNewestPage(queryClient.getQueryData<MessageHistory>(queryKey), newestPage);
    },
    staleTime: 0,
    ...PERSISTED_QUERY,
  });
}

export function updateMessageHistory(
  threadId: string,
  update: (history: MessageHistory) => MessageHistory,
): void {
  queryClient.setQueryData<MessageHistory>(
    messageKeys.history(threadId),
    (history) => history && update(history),
  );
}

/** `mutate(cursor)` adds the page before the loaded history. */
export function useLoadEarlierMessages(
  threadId: string,
): UseMutationResult<Page<Message>, Error, string> {
  return useMutation({
    mutationFn: (cursor: string) => fetchMessagePage(threadId, cursor),
    onSuccess: (page, cursor) =>
      updateMessageHistory(threadId, (history) => appendEarlierPage(history, cursor, page)),
  });
}
