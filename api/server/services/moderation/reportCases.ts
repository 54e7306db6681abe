import { ApiError } from '@sumbi/core/contract/errors';
import type { Page, PageQuery } from '@sumbi/core/contract/paging';
import { mediaRefSchema } from '@sumbi/core/media/mediaRef';
import type { ReportCase, ReportCaseState } from '@sumbi/core/moderation/endpoints';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Schema } from '../../../db/schema';
import type { Database } from '../../lib/database';
import { buildPage, orderByTime, selectPage, type SortDirection } from '../../lib/paging';
import { selectMemberSummary } from '../accounts/users';
import { buildMemberVisibility } from '../members/memberVisibility';
import { listLatestActions } from './moderationActions';

const MAX_SHOWN_REPORTS = 10;

type CaseQuery = SelectQueryBuilder<Schema, 'reportCases', unknown>;

function selectCases(db: Database): CaseQuery {
  return db.selectFrom('reportCases').selectAll().where(buildMemberVisibility('authorId', null));
}

/** Adds the reported content, reports and last action to the cases that `caseQuery` selects. */
async function loadCases(
  db: Database,
  caseQuery: CaseQuery,
  direction: SortDirection = 'asc',
): Promise<ReportCase[]> {
  const avatarMedia = sql`(
    SELECT json_agg(json_build_object('key', key, 'kind', kind, 'width', width, 'height', height,
      'durationSec', duration_sec, 'thumbhash', thumbhash))
    FROM media WHERE key = users.avatar_key AND cases.target_type = 'member')`;
  const messageMedia = sql`CASE WHEN messages.photo IS NOT NULL THEN json_build_array(messages.photo) END`;
  // An open case shows only the reports that await a decision.
  const caseReports = sql`FROM reports WHERE case_id = cases.id AND (state = 'open' OR NOT cases.is_open)`;
  const { rows } = await sql<Omit<ReportCase, 'lastAction'>>`
    SELECT cases.id, cases.target_type, cases.target_id, cases.is_open, cases.updated_at,
      ${selectMemberSummary('users')} AS author,
      coalesce(coalesce(posts.status, comments.status, messages.status) = 'hidden',
        cases.hidden_profile IS NOT NULL) AS is_hidden,
      coalesce(posts.text, comments.text, messages.text, cases.hidden_profile->>'bio', users.bio) AS text,
      coalesce(posts.media, ${messageMedia}, ${avatarMedia}, '[]') AS media,
      (SELECT count(*) ${caseReports}) AS report_count,
      (SELECT coalesce(json_agg(latest), '[]') FROM (
        SELECT id, reason, note ${caseReports} ORDER BY created_at DESC LIMIT ${MAX_SHOWN_REPORTS}
      ) AS latest) AS reports
    FROM ${caseQuery} AS cases
    JOIN users ON users.id = cases.author_id
    LEFT JOIN posts ON posts.id = cases.post_id
    LEFT JOIN comments ON comments.id = cases.comment_id
    LEFT JOIN messages ON messages.id = cases.message_id
    ORDER BY (cases.updated_at, cases.id) ${sql.raw(direction)}`.execute(db);
  const latestActions = await listLatestActions(
    db,
    rows.map((row) => row.targetId),
  );
  return rows.map((row) => {
    const lastAction = latestActions.find(
      ({ targetId, targetType }) => targetId === row.targetId && targetType === row.targetType,
    );
    // Parsing drops the alt texts of a post, which a case does not declare.
    const media = row.media.map((item) => mediaRefSchema.parse(item));
    return { ...row, media, lastAction: lastAction ?? null };
  });
}

export async function listReportCases(
  db: Database,
  { state, ...pageQuery }: PageQuery & { state: ReportCaseState },
): Promise<Page<ReportCase>> {
  const isOpen = state === 'open';
  const order = orderByTime('updatedAt', 'id', isOpen ? 'asc' : 'desc');
  const query = selectPage(selectCases(db).where('isOpen', '=', isOpen), order, pageQuery);
  const cases = await loadCases(db, query, order.direction);
  return buildPage(cases, pageQuery.limit, (reportCase) => [reportCase.updatedAt, reportCase.id]);
}

export async function getReportCase(db: Database, caseId: string): Promise<ReportCase> {
  const [reportCase] = await loadCases(db, selectCases(db).where('id', '=', caseId));
  if (!reportCase) throw new ApiError('not_found');
  return reportCase;
}
