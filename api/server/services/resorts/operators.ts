import { ApiError } from '@sumbi/core/contract/errors';
import type { Database } from '../../lib/database';

/** Lists the resort's operators, without those who await deletion. */
export async function listOperatorIds(db: Database, resortId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('resortOperators')
    .innerJoin('users', 'users.id', 'resortOperators.userId')
    .select('userId')
    .where('resortId', '=', resortId)
    .where('users.deletedRequestedAt', 'is', null)
    .execute();
  return rows.map((row) => row.userId);
}

export async function isOperator(db: Database, resortId: string, userId: string): Promise<boolean> {
  return (await listOperatorIds(db, resortId)).includes(userId);
}

export async function assertOperator(
  db: Database,
  resortId: string,
  userId: string,
): Promise<void> {
  if (!(await isOperator(db, resortId, userId))) throw new ApiError('forbidden');
}
