import { ApiError } from '@sumbi/core/contract/errors';
import type { LocalizedText } from '@sumbi/core/contract/fields';
import type { Resort } from '@sumbi/core/places/resort';
import {
  MAX_COURSES,
  type CourseInput,
  type ResortSettings,
  type ResortUpdate,
} from '@sumbi/core/resorts/settings';
import type { Database } from '../../lib/database';
import { attachMedia } from '../media/attachments';
import { convertResortRow, selectResorts } from '../places/resortQueries';
import { assertOperator } from './operators';
import { writeAsOperator, type OperatorScope } from './resortLock';
import { listStaff } from './staff';

async function readResort(db: Database, resortId: string): Promise<Resort> {
  const row = await selectResorts(db).where('id', '=', resortId).executeTakeFirstOrThrow();
  return convertResortRow(row);
}

export async function getResortSettings(
  db: Database,
  { resortId, operatorId }: OperatorScope,
): Promise<ResortSettings> {
  await assertOperator(db, resortId, operatorId);
  const [resort, staff] = await Promise.all([readResort(db, resortId), listStaff(db, resortId)]);
  return { ...resort, staff };
}

function removeBlankNames(names: LocalizedText): LocalizedText {
  return Object.fromEntries(Object.entries(names).filter(([, name]) => name));
}

export function updateResort(
  db: Database,
  scope: OperatorScope,
  { photoKeys, names, ...fields }: ResortUpdate,
): Promise<void> {
  return writeAsOperator(db, scope, async (transaction) => {
    const photos =
      photoKeys &&
      (await attachMedia(transaction, {
        ownerId: scope.operatorId,
        keys: photoKeys,
        target: { type: 'resort', id: scope.resortId },
      }));
    await transaction
      .updateTable('resorts')
      .set({
        ...fields,
        names: names && JSON.stringify(removeBlankNames(names)),
        photos: photos && JSON.stringify(photos),
        followsSource: false,
      })
      .where('id', '=', scope.resortId)
      .execute();
  });
}

export function putCourse(
  db: Database,
  scope: OperatorScope,
  { id, ...input }: CourseInput & { id: string },
): Promise<void> {
  const { resortId } = scope;
  return writeAsOperator(db, scope, async (transaction) => {
    const { courses } = await readResort(transaction, resortId);
    const otherCourses = courses.filter((course) => course.id !== id);
    if (otherCourses.length >= MAX_COURSES) throw new ApiError('too_many_courses');
    await transaction
      .insertInto('courses')
      .values({ ...input, id, resortId })
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet({ ...input, archived: false })
          .where('courses.resortId', '=', resortId),
      )
      .returning('id')
      .executeTakeFirstOrThrow(() => new ApiError('id_taken'));
  });
}

export function archiveCourse(db: Database, scope: OperatorScope, courseId: string): Promise<void> {
  return writeAsOperator(db, scope, async (transaction) => {
    await transaction
      .updateTable('courses')
      .set({ archived: true })
      .where('id', '=', courseId)
      .where('resortId', '=', scope.resortId)
      .returning('id')
      .executeTakeFirstOrThrow(() => new ApiError('not_found'));
  });
}

export function addClosedDay(db: Database, scope: OperatorScope, date: string): Promise<void> {
  return writeAsOperator(db, scope, async (transaction) => {
    await transaction
      .insertInto('resortClosedDays')
      .values({ resortId: scope.resortId, date })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export function removeClosedDay(db: Database, scope: OperatorScope, date: string): Promise<void> {
  return writeAsOperator(db, scope, async (transaction) => {
    await transaction
      .deleteFrom('resortClosedDays')
      .where('resortId', '=', scope.resortId)
      .where('date', '=', date)
      .execute();
  });
}
