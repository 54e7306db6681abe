import type { RealtimeEvent } from '@sumbi/core/contract/realtime';
import { sql } from 'kysely';
import type { Database } from '../../lib/database';

export const REALTIME_CHANNEL = 'realtime_events';

// A NOTIFY payload is limited to 8,000 bytes.
const MAX_RECIPIENTS_PER_ENVELOPE = 150;

export type EventEnvelope =
  { userIds: string[]; event: RealtimeEvent } | { userId: string; endedSessionId: string };

async function publishEnvelope(db: Database, envelope: EventEnvelope): Promise<void> {
  await sql`SELECT pg_notify(${REALTIME_CHANNEL}, ${JSON.stringify(envelope)})`.execute(db);
}

/** Sends `event` to the members' sockets on every server process when the transaction commits. */
export async function publishEvent(
  db: Database,
  userIds: string[],
  event: RealtimeEvent,
): Promise<void> {
  const recipients = [...new Set(userIds)];
  for (let start = 0; start < recipients.length; start += MAX_RECIPIENTS_PER_ENVELOPE) {
    const batch = recipients.slice(start, start + MAX_RECIPIENTS_PER_ENVELOPE);
    await publishEnvelope(db, { userIds: batch, event });
  }
}

/** Closes the sockets of an ended session when the transaction commits. */
export async function publishSessionEnd(
  db: Database,
  userId: string,
  endedSessionId: string,
): Promise<void> {
  await publishEnvelope(db, { userId, endedSessionId });
}
