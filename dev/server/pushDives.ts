import type { DiveFieldsInput } from '@sumbi/core/dives/dive';
import { diveEndpoints } from '@sumbi/core/dives/endpoints';
import type { DiveProfile } from '@sumbi/core/dives/profile';
import { MAX_SYNC_BATCH_DIVES } from '@sumbi/core/dives/sync';
import { randomUUID } from 'node:crypto';
import type { ApiCaller } from './apiCaller';

/** Adds dives to the member's log through the API and returns their ids. It throws on a refusal. */
export async function pushNewDives(
  member: ApiCaller,
  dives: { fields: DiveFieldsInput; profile?: DiveProfile }[],
): Promise<string[]> {
  const allWrites = dives.map((dive) => ({
    ...dive,
    id: randomUUID(),
    editId: randomUUID(),
    updatedAt: null,
  }));
  for (let start = 0; start < allWrites.length; start += MAX_SYNC_BATCH_DIVES) {
    const writes = allWrites.slice(start, start + MAX_SYNC_BATCH_DIVES);
    const { results } = await member.call(diveEndpoints.pushDiveWrites, { body: { writes } });
    const failure = results.find((result) => result.status !== 'saved');
    if (failure) throw new Error(`A dive was not saved: ${JSON.stringify(failure)}`);
  }
  return allWrites.map((write) => write.id);
}
