import type { Message } from '@sumbi/core/messages/endpoints';
import { addMessages } from '@sumbi/core/messages/history';
import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { refreshQueries } from '../../services/refreshQueries';
import { showErrorToast } from '../../services/toast';
import { updateMessageDraft } from './draftStore';
import { messageKeys } from './messageKeys';
import {
  deliverMessage,
  getOutboxKey,
  readOutbox,
  removeOutgoingMessage,
  saveOutgoingMessage,
  type OutgoingMessage,
} from './outbox';
import { updateMessageHistory } from './threadQueries';

const SEND_MUTATION_KEY = ['sendMessage'];

/** If the device cannot store the message, it returns to the composer. */
async function storeBeforeSending(message: OutgoingMessage): Promise<void> {
  try {
    await saveOutgoingMessage(message);
  } catch (error) {
    updateMessageDraft(message, { text: message.text, photo: message.photo });
    throw error;
  }
}

export function discardOutgoingMessage(message: OutgoingMessage): void {
  removeOutgoingMessage(message).catch(showErrorToast);
}

/** Returns the function that sends a new or failed message. A thread's messages go out in order. */
export function useSendMessage(threadId: string): (message: OutgoingMessage) => void {
  return useMutation({
    mutationKey: SEND_MUTATION_KEY,
    scope: { id: threadId },
    onMutate: storeBeforeSending,
    mutationFn: deliverMessage,
    onSuccess: async (delivered, outgoing) => {
      updateMessageHistory(threadId, (history) => addMessages(history, [delivered]));
      void refreshQueries(messageKeys.history(threadId));
      await removeOutgoingMessage(outgoing);
    },
  }).mutate;
}

export function useIsSending(messageId: string): boolean {
  const mutationCount = useIsMutating({
    mutationKey: SEND_MUTATION_KEY,
    predicate: ({ state }) => (state.variables as OutgoingMessage).id === messageId,
  });
  return mutationCount > 0;
}

/** Returns the thread's messages that are sending or have failed, newest first. */
export function useOutgoingMessages(
  senderId: string,
  threadId: string,
  deliveredMessages: Message[],
): OutgoingMessage[] {
  const { data: outbox } = useQuery({
    queryKey: getOutboxKey(senderId),
    queryFn: () => readOutbox(senderId),
    networkMode: 'always',
    staleTime: Infinity,
  });
  const deliveredIds = useMemo(
    () => new Set(deliveredMessages.map(({ id }) => id)),
    [deliveredMessages],
  );
  // A message whose response was lost shows up in the history.
  useEffect(() => {
    outbox?.filter(({ id }) => deliveredIds.has(id)).forEach(discardOutgoingMessage);
  }, [outbox, deliveredIds]);
  return (outbox ?? [])
    .filter((message) => message.threadId === threadId && !deliveredIds.has(message.id))
    .sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt));
}
