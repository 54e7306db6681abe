import type { Stamp } from '@sumbi/core/stamps/stamp';
import type { Database } from '../../lib/database';

export type StampSubject = Pick<Stamp, 'kind' | 'refId'>;

/** Awards the stamps that the member does not have yet, and returns only those. */
export async function awardStamps(
  db: Database,
  userId: string,
  subjects: StampSubject[],
  earnedAt: Date,
): Promise<Stamp[]> {
  if (subjects.length === 0) return [];
  return db
    .insertInto('stamps')
    .values(subjects.map((subject) => ({ ...subject, userId, earnedAt })))
    .onConflict((conflict) => conflict.columns(['userId', 'kind', 'refId']).doNothing())
    .returningAll()
    .execute();
}
