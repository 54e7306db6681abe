import { messageEndpoints, type Thread } from '@sumbi/core/messages/endpoints';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { routes } from '../../config/routes';
import { callApi } from '../../services/api/api';
import { queryClient } from '../../services/queryClient';
import { messageKeys } from './messageKeys';

type ShowThread = (threadId: string) => void;
type OpenThreadMutation = UseMutationResult<Thread, Error, string>;

function pushThreadScreen(threadId: string): void {
  router.push(routes.thread(threadId));
}

function useOpenThread(
  fetchThread: (id: string) => Promise<Thread>,
  showThread: ShowThread,
): OpenThreadMutation {
  return useMutation({
    mutationFn: fetchThread,
    onSuccess: (thread) => {
      queryClient.setQueryData(messageKeys.thread(thread.id), thread);
      showThread(thread.id);
    },
  });
}

/** `mutate(bookingId)` opens the conversation between the booking's guest and the resort. */
export function useOpenBookingThread(): OpenThreadMutation {
  return useOpenThread(
    (id) => callApi(messageEndpoints.openBookingThread, { params: { id } }),
    pushThreadScreen,
  );
}

/** `mutate(memberId)` opens the conversation with that member. */
export function useOpenDirectThread(showThread: ShowThread = pushThreadScreen): OpenThreadMutation {
  return useOpenThread(
    (memberId) => callApi(messageEndpoints.openDirectThread, { body: { memberId } }),
    showThread,
  );
}
