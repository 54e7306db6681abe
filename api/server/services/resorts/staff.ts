import type { MemberSummary } from '@sumbi/core/accounts/user';
import { ApiError } from '@sumbi/core/contract/errors';
import { MAX_STAFF } from '@sumbi/core/resorts/settings';
import type { Database } from '../../lib/database';
import { selectMemberSummary } from '../accounts/users';
import { buildBlockCondition } from '../members/blockRule';
import { createNotification } from '../notifications/createNotification';
import { listOperatorIds } from './operators';
import { writeAsOperator, type OperatorScope } from './resortLock';

export async function listStaff(db: Database, resortId: string): Promise<MemberSummary[]> {
  const rows = await db
    .selectFrom('resortOperators')
    .innerJoin('users', 'users.id', 'resortOperators.userId')
    .select(selectMemberSummary('users').as('member'))
    .where('resortId', '=', resortId)
    .where('users.deletedRequestedAt', 'is', null)
    .orderBy('users.handle')
    .execute();
  return rows.map((row) => row.member);
}

export function addStaffMember(db: Database, scope: OperatorScope, userId: string): Promise<void> {
  const { resortId, operatorId } = scope;
  return writeAsOperator(db, scope, async (transaction) => {
    const operatorIds = await listOperatorIds(transaction, resortId);
    if (operatorIds.includes(userId)) return;
    if (operatorIds.length >= MAX_STAFF) throw new ApiError('too_many_staff');
    const { resortName } = await transaction
      .selectFrom(['users', 'resorts'])
      .select('resorts.name as resortName')
      .where('resorts.id', '=', resortId)
      .where('users.id', '=', userId)
      .where('users.deletedRequestedAt', 'is', null)
      .where((eb) => eb.not(buildBlockCondition(operatorId, userId)))
      .executeTakeFirstOrThrow(() => new ApiError('not_found'));
    await transaction.insertInto('resortOperators').values({ resortId, userId }).execute();
    await createNotification(transaction, {
      userId,
      actorId: operatorId,
      kind: 'resort_staff_added',
      refId: resortId,
      subjectName: resortName,
    });
  });
}

export function removeStaffMember(
  db: Database,
  scope: OperatorScope,
  userId: string,
): Promise<void> {
  return writeAsOperator(db, scope, async (transaction) => {
    const operatorIds = await listOperatorIds(transaction, scope.resortId);
    if (operatorIds.every((id) => id === userId)) throw new ApiError('last_operator');
    await transaction
      .deleteFrom('resortOperators')
      .where('resortId', '=', scope.resortId)
      .where('userId', '=', userId)
      .execute();
  });
}
