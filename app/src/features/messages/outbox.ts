import { messageEndpoints, type Message } from '@sumbi/core/messages/endpoints';
import { createSerialQueue } from '../../lib/serialQueue';
import { callApi } from '../../services/api/api';
import { deleteLocalMedia, type LocalMedia } from '../../services/media/localMedia';
import { uploadMedia } from '../../services/media/uploadMedia';
import { queryClient } from '../../services/queryClient';
import { createAccountValue, type StoredValue } from '../../services/storage/storedValue';

/** A message that the server has not acknowledged. It keeps its id across retries and restarts. */
export interface OutgoingMessage {
  id: string;
  threadId: string;
  senderId: string;
  text: string;
  photo: LocalMedia | null;
  createdAt: string;
}

const runInOrder = createSerialQueue();

function getStoredOutbox(userId: string): StoredValue<OutgoingMessage[]> {
  return createAccountValue(userId, 'messageOutbox');
}

export function getOutboxKey(userId: string): string[] {
  return ['messageOutbox', userId];
}

export async function readOutbox(userId: string): Promise<OutgoingMessage[]> {
  return (await getStoredOutbox(userId).read()) ?? [];
}

function replaceOutboxEntry(
  { id, senderId }: OutgoingMessage,
  replacement: OutgoingMessage[],
): Promise<void> {
  return runInOrder(async () => {
    const otherMessages = (await readOutbox(senderId)).filter((message) => message.id !== id);
    const messages = [...otherMessages, ...replacement];
    await getStoredOutbox(senderId).write(messages);
    queryClient.setQueryData(getOutboxKey(senderId), messages);
  });
}

export function saveOutgoingMessage(message: OutgoingMessage): Promise<void> {
  return replaceOutboxEntry(message, [message]);
}

export async function removeOutgoingMessage(message: OutgoingMessage): Promise<void> {
  await replaceOutboxEntry(message, []);
  if (message.photo) await deleteLocalMedia(message.photo);
}

/** Safe to repeat: the server recognizes both the photo and the message by their ids. */
export async function deliverMessage(message: OutgoingMessage): Promise<Message> {
  const { id, threadId, senderId, text, photo } = message;
  const photoKey = photo && (await uploadMedia(photo, { userId: senderId })).key;
  return callApi(
    messageEndpoints.sendMessage,
    { params: { id: threadId }, body: { id, text, photoKey } },
    { asUserId: senderId },
  );
}
