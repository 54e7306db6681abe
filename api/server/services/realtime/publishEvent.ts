import type { RealtimeEvent } from '@sumbi/core/contract/realtime';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../lib/database';

export const REALTIME_CHANNEL = 'realtime_events';

// A NOTIFY payload is limited to 8,000 bytes.
const MAX_RECIPIENTS_PER_ENVELOPE = 150;

export type EventEnvelope =
  { userIds: string[]; event: RealtimeEvent } | { userId: string; endedSessionId: string };

function buildNotifyCall(envelope: EventEnvelope): RawBuilder<unknown> {
  return sql`pg_notify(${REALTIME_CHANNEL}, ${JSON.stringify(envelope)})`;
}

/** An SQL expression that publishes `event`. In a RETURNING clause it saves a round trip. */
export function buildPublication(userIds: string[], event: RealtimeEvent): RawBuilder<unknown> {
  const recipients = [...new Set(userIds)];
  const calls: RawBuilder<unknown>[] = [];
  for (let start = 0; start < recipients.length; start += MAX_RECIPIENTS_PER_ENVELOPE) {
    const batch = recipients.slice(start, start + MAX_RECIPIENTS_PER_ENVELOPE);
    calls.push(buildNotifyCall({ userIds: batch, event }));
  }
  return calls.length > 0 ? sql`ROW(${sql.join(calls)})` : sql`NULL`;
}

/** Sends `event` to the members' sockets on every server process when the transaction commits. */
export async function publishEvent(
  db: Database,
  userIds: string[],
  event: RealtimeEvent,
): Promise<void> {
  await sql`SELECT ${buildPublication(userIds, event)}`.execute(db);
}

/** Closes the sockets of an ended session when the transaction commits. */
export async function publishSessionEnd(
  db: Database,
  userId: string,
  endedSessionId: string,
): Promise<void> {
  await sql`SELECT ${buildNotifyCall({ userId, endedSessionId })}`.execute(db);
}
