import type { Message } from '@sumbi/core/messages/endpoints';
import { sql, type RawBuilder } from 'kysely';
import { selectMemberSummary } from '../accounts/users';

/** Selects the current `messages` row as a Message. A hidden one has no text or photo. */
export function selectMessage(): RawBuilder<Message> {
  return sql`json_build_object(
    'id', messages.id,
    'threadId', messages.thread_id,
    'sequence', messages.sequence,
    'sender', (SELECT ${selectMemberSummary('users')} FROM users WHERE id = messages.sender_id),
    'status', messages.status,
    'text', CASE messages.status WHEN 'active' THEN messages.text ELSE '' END,
    'photo', CASE messages.status WHEN 'active' THEN messages.photo END,
    'createdAt', to_char(messages.created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))`;
}
