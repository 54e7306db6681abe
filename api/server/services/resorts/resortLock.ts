import { ApiError } from '@sumbi/core/contract/errors';
import type { Database } from '../../lib/database';
import { assertOperator } from './operators';

/**
 * Serializes the resort's booking and settings writes until `transaction` ends. Read what a rule
 * depends on after this call, so that the previous writer's commit is visible.
 */
export async function lockResort(
  transaction: Database,
  resortId: string,
): Promise<{ timeZone: string }> {
  return transaction
    .selectFrom('resorts')
    .select('timeZone')
    .where('id', '=', resortId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
}

export interface OperatorScope {
  resortId: string;
  operatorId: string;
}

/** Runs `write` in a transaction that holds the resort's lock, if the member operates the resort. */
export function writeAsOperator<Result>(
  db: Database,
  { resortId, operatorId }: OperatorScope,
  write: (transaction: Database, resort: { timeZone: string }) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    const resort = await lockResort(transaction, resortId);
    await assertOperator(transaction, resortId, operatorId);
    return write(transaction, resort);
  });
}
