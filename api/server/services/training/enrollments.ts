import { ApiError } from '@sumbi/core/contract/errors';
import type { Page, PageQuery } from '@sumbi/core/contract/paging';
import type { Enrollment, EnrollmentState } from '@sumbi/core/training/enrollment';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Schema } from '../../../db/schema';
import type { Database } from '../../lib/database';
import { fetchPage, orderByTime } from '../../lib/paging';
import { selectMemberSummary } from '../accounts/users';
import { createNotification } from '../notifications/createNotification';
import { assertOperator, isOperator } from '../resorts/operators';

interface NewEnrollment {
  userId: string;
  courseId: string;
  resortId: string;
  bookingId: string;
}

function selectEnrollments(
  db: Database,
): SelectQueryBuilder<Schema, 'enrollments' | 'courses' | 'resorts' | 'users', Enrollment> {
  return db
    .selectFrom('enrollments')
    .innerJoin('courses', 'courses.id', 'enrollments.courseId')
    .innerJoin('resorts', 'resorts.id', 'enrollments.resortId')
    .innerJoin('users', 'users.id', 'enrollments.userId')
    .select([
      'enrollments.id',
      'enrollments.userId',
      'enrollments.courseId',
      'enrollments.resortId',
      'enrollments.state',
      'enrollments.createdAt',
      'courses.name as courseName',
      'courses.agency',
      selectMemberSummary('users').as('student'),
      sql<Enrollment['resort']>`json_build_object('name', resorts.name, 'names', resorts.names)`.as(
        'resort',
      ),
    ])
    .where('users.deletedRequestedAt', 'is', null);
}

/** Creates the booking's enrollment, once. */
export async function enrollMember(db: Database, enrollment: NewEnrollment): Promise<void> {
  await db
    .insertInto('enrollments')
    .values(enrollment)
    .onConflict((conflict) => conflict.column('bookingId').doNothing())
    .execute();
}

/** Removes the enrollment of a cancelled booking, unless the course has begun. */
export async function withdrawEnrollment(db: Database, bookingId: string): Promise<void> {
  await db
    .deleteFrom('enrollments')
    .where('bookingId', '=', bookingId)
    .where('state', '=', 'enrolled')
    .execute();
}

export async function listEnrollments(
  db: Database,
  viewerId: string,
  { resortId, ...pageQuery }: PageQuery & { resortId?: string },
): Promise<Page<Enrollment>> {
  if (resortId) await assertOperator(db, resortId, viewerId);
  const query = selectEnrollments(db).where(
    resortId ? 'enrollments.resortId' : 'enrollments.userId',
    '=',
    resortId ?? viewerId,
  );
  const order = orderByTime('enrollments.createdAt', 'enrollments.id');
  return fetchPage(query, order, pageQuery, (row) => [row.createdAt, row.id]);
}

export async function getEnrollment(
  db: Database,
  viewerId: string,
  id: string,
): Promise<Enrollment> {
  const enrollment = await selectEnrollments(db)
    .where('enrollments.id', '=', id)
    .executeTakeFirst();
  const mayView =
    enrollment &&
    (enrollment.userId === viewerId || (await isOperator(db, enrollment.resortId, viewerId)));
  if (!mayView) throw new ApiError('not_found');
  return enrollment;
}

export async function updateEnrollment(
  db: Database,
  operatorId: string,
  id: string,
  state: EnrollmentState,
): Promise<Enrollment> {
  return db.transaction().execute(async (transaction) => {
    const enrollment = await getEnrollment(transaction, operatorId, id);
    await assertOperator(transaction, enrollment.resortId, operatorId);
    const { numUpdatedRows } = await transaction
      .updateTable('enrollments')
      .set({ state })
      .where('id', '=', id)
      .where('state', '!=', state)
      .executeTakeFirst();
    if (numUpdatedRows > 0) {
      await createNotification(transaction, {
        userId: enrollment.userId,
        actorId: null,
        kind: 'enrollment_updated',
        refId: id,
        subjectName: enrollment.courseName,
      });
    }
    return { ...enrollment, state };
  });
}
