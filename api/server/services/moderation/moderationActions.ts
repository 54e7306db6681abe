import type { Page, PageQuery } from '@sumbi/core/contract/paging';
import type { ModerationAction } from '@sumbi/core/moderation/endpoints';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Schema } from '../../../db/schema';
import type { Database } from '../../lib/database';
import { fetchPage, orderByTime } from '../../lib/paging';
import { selectMemberSummary } from '../accounts/users';

interface NewModerationAction extends Pick<ModerationAction, 'targetType' | 'targetId' | 'action'> {
  /** Null when the server acts by rule. */
  moderatorId: string | null;
  /** The author of the reported content. */
  authorId?: string;
  /** The name of the proposed site or of the resort. */
  subjectName?: string;
  createdAt: Date;
}

/** Records who decided what and when. Pass the transaction of the decision. */
export async function recordModerationAction(
  db: Database,
  action: NewModerationAction,
): Promise<void> {
  await db.insertInto('moderationActions').values(action).execute();
}

function selectActions(
  db: Database,
): SelectQueryBuilder<Schema, 'moderationActions', ModerationAction> {
  return db
    .selectFrom('moderationActions')
    .select((eb) => [
      'id',
      'targetType',
      'targetId',
      'action',
      'createdAt',
      eb.fn
        .coalesce(
          'subjectName',
          eb.selectFrom('users').select('displayName').whereRef('users.id', '=', 'authorId'),
        )
        .as('subjectName'),
      eb
        .selectFrom('users')
        .select(selectMemberSummary('users').as('summary'))
        .whereRef('users.id', '=', 'moderatorId')
        .as('moderator'),
    ]);
}

export function listModerationActions(
  db: Database,
  pageQuery: PageQuery,
): Promise<Page<ModerationAction>> {
  const order = orderByTime('createdAt', 'id');
  return fetchPage(selectActions(db), order, pageQuery, (action) => [action.createdAt, action.id]);
}

/** Returns the latest action on each of `targetIds` that has one. */
export function listLatestActions(db: Database, targetIds: string[]): Promise<ModerationAction[]> {
  return selectActions(db)
    .distinctOn(['targetId', 'targetType'])
    .where(sql<boolean>`target_id = ANY(${targetIds})`)
    .orderBy('targetId')
    .orderBy('targetType')
    .orderBy('createdAt', 'desc')
    .execute();
}
