import { messageEndpoints, type Message, type MessageInput } from '@sumbi/core/messages/endpoints';
import { moderationEndpoints, type Report } from '@sumbi/core/moderation/endpoints';
import type { ReportTargetType } from '@sumbi/core/moderation/report';
import type { ApiCaller } from '@sumbi/dev/server/apiCaller';
import { randomUUID } from 'node:crypto';

/** Returns the id of the thread between the two members. */
export async function openTestThread(member: ApiCaller, peer: { id: string }): Promise<string> {
  const body = { memberId: peer.id };
  return (await member.call(messageEndpoints.openDirectThread, { body })).id;
}

export function sendTestMessage(
  sender: ApiCaller,
  threadId: string,
  text: string,
  values: Partial<MessageInput> = {},
): Promise<Message> {
  return sender.call(messageEndpoints.sendMessage, {
    params: { id: threadId },
    body: { id: randomUUID(), text, ...values },
  });
}

export function reportAsSpam(
  reporter: ApiCaller,
  targetType: ReportTargetType,
  targetId: string,
): Promise<Report> {
  return reporter.call(moderationEndpoints.createReport, {
    body: { targetType, targetId, reason: 'spam' },
  });
}
