import { diveEndpoints, type DiveLog, type DiveLogInput } from '@sumbi/core/dives/endpoints';
import type { ApiCaller } from '@sumbi/dev/server/apiCaller';
import { randomUUID } from 'node:crypto';

/** Creates a dive of 18 m and 45 minutes. Given a returned dive with changes, it edits that dive. */
export function putTestDive(
  member: ApiCaller,
  { id = randomUUID(), ...fields }: Partial<DiveLogInput> & { id?: string } = {},
): Promise<DiveLog> {
  return member.call(diveEndpoints.putDiveLog, {
    params: { id },
    body: { date: '2026-03-01', bottomMin: 45, maxDepthM: 18, ...fields },
  });
}

/** Returns the member's latest 200 dives on the server, newest first. */
export async function listServerDives(member: ApiCaller): Promise<DiveLog[]> {
  return (await member.call(diveEndpoints.listDiveLogs, { query: { limit: 200 } })).items;
}
