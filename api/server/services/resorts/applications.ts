import { ApiError } from '@sumbi/core/contract/errors';
import type { Page, PageQuery } from '@sumbi/core/contract/paging';
import type {
  ApplicationDecision,
  ResortApplication,
  ResortApplicationInput,
} from '@sumbi/core/resorts/application';
import type { SelectQueryBuilder } from 'kysely';
import type { Schema } from '../../../db/schema';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { fetchPage, orderByTime, type SortDirection } from '../../lib/paging';
import { selectMemberSummary } from '../accounts/users';
import { recordModerationAction } from '../moderation/moderationActions';
import { createNotification } from '../notifications/createNotification';
import { estimateGeography } from '../places/geography';
import { listOperatorIds } from './operators';
import { lockResort } from './resortLock';

type ApplicationQuery = SelectQueryBuilder<
  Schema,
  'resortApplications' | 'users',
  ResortApplication
>;
type ApplicationSubject = Pick<ResortApplication, 'name' | 'lat' | 'lng' | 'timeZone'>;

function selectApplications(db: Database): ApplicationQuery {
  return db
    .selectFrom('resortApplications')
    .innerJoin('users', 'users.id', 'resortApplications.applicantId')
    .select(['resortApplications.id', 'kind', 'resortId', 'name', 'lat', 'lng', 'timeZone'])
    .select(['evidence', 'state', 'decisionNote', 'resortApplications.createdAt'])
    .select(selectMemberSummary('users').as('applicant'))
    .where('users.deletedRequestedAt', 'is', null);
}

function fetchApplicationPage(
  applications: ApplicationQuery,
  direction: SortDirection,
  pageQuery: PageQuery,
): Promise<Page<ResortApplication>> {
  const order = orderByTime('resortApplications.createdAt', 'resortApplications.id', direction);
  return fetchPage(applications, order, pageQuery, (row) => [row.createdAt, row.id]);
}

export function listOwnApplications(
  db: Database,
  applicantId: string,
  query: PageQuery,
): Promise<Page<ResortApplication>> {
  const applications = selectApplications(db).where('applicantId', '=', applicantId);
  return fetchApplicationPage(applications, 'desc', query);
}

export function listOpenApplications(
  db: Database,
  query: PageQuery,
): Promise<Page<ResortApplication>> {
  return fetchApplicationPage(selectApplications(db).where('state', '=', 'open'), 'asc', query);
}

async function assertUnoperated(db: Database, resortId: string): Promise<void> {
  const operatorIds = await listOperatorIds(db, resortId);
  if (operatorIds.length > 0) throw new ApiError('resort_already_operated');
}

async function resolveSubject(
  db: Database,
  { listing, resortId = '' }: ResortApplicationInput,
): Promise<ApplicationSubject> {
  if (listing) {
    return { ...listing, timeZone: listing.timeZone ?? estimateGeography(listing).timeZone };
  }
  await assertUnoperated(db, resortId);
  return db
    .selectFrom('resorts')
    .select(['name', 'lat', 'lng', 'timeZone'])
    .where('id', '=', resortId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
}

async function findOwnApplication(
  db: Database,
  id: string,
  applicantId: string,
): Promise<ResortApplication | undefined> {
  const application = await selectApplications(db)
    .where('resortApplications.id', '=', id)
    .executeTakeFirst();
  if (application && application.applicant.id !== applicantId) throw new ApiError('id_taken');
  return application;
}

/** A repeat with the same `id` changes nothing and returns the stored application. */
export async function createApplication(
  { db, clock }: ServerContext,
  applicantId: string,
  input: ResortApplicationInput,
): Promise<ResortApplication> {
  const { id, resortId, evidence } = input;
  const repeated = await findOwnApplication(db, id, applicantId);
  if (repeated) return repeated;

  const subject = await resolveSubject(db, input);
  const kind = input.listing ? 'listing' : 'claim';
  await db
    .insertInto('resortApplications')
    .values({ ...subject, id, kind, applicantId, resortId, evidence, createdAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const application = await findOwnApplication(db, id, applicantId);
  if (!application) throw new ApiError('application_pending');
  return application;
}

/** Returns the id of the claimed resort, or of the resort that it creates for a listing. */
async function prepareResort(
  transaction: Database,
  application: ResortApplication,
): Promise<string> {
  const { resortId, name, lat, lng, timeZone } = application;
  if (resortId) {
    await lockResort(transaction, resortId);
    await assertUnoperated(transaction, resortId);
    await transaction
      .updateTable('resorts')
      .set({ followsSource: false })
      .where('id', '=', resortId)
      .execute();
    return resortId;
  }
  const resort = await transaction
    .insertInto('resorts')
    .values({ name, lat, lng, timeZone })
    .returning('id')
    .executeTakeFirstOrThrow();
  return resort.id;
}

export function decideApplication(
  { db, clock }: ServerContext,
  moderatorId: string,
  { id, decision, note }: ApplicationDecision & { id: string },
): Promise<ResortApplication> {
  return db.transaction().execute(async (transaction) => {
    const application = await selectApplications(transaction)
      .where('resortApplications.id', '=', id)
      .forUpdate('resortApplications')
      .executeTakeFirstOrThrow(() => new ApiError('not_found'));
    if (application.state !== 'open') throw new ApiError('application_decided');

    const userId = application.applicant.id;
    const grantedResortId =
      decision === 'approved' ? await prepareResort(transaction, application) : null;
    if (grantedResortId) {
      await transaction
        .insertInto('resortOperators')
        .values({ resortId: grantedResortId, userId })
        .execute();
    }
    const outcome = {
      state: decision,
      decisionNote: note,
      resortId: grantedResortId ?? application.resortId,
    };
    await transaction
      .updateTable('resortApplications')
      .set({ ...outcome, decidedBy: moderatorId, decidedAt: clock.now() })
      .where('id', '=', id)
      .execute();
    await recordModerationAction(transaction, {
      moderatorId,
      targetType: 'resort_application',
      targetId: id,
      action: decision === 'approved' ? 'approve' : 'reject',
      subjectName: application.name,
      createdAt: clock.now(),
    });
    await createNotification(transaction, {
      userId,
      actorId: null,
      kind: `resort_application_${decision}`,
      refId: grantedResortId ?? id,
      subjectName: application.name,
    });
    return { ...application, ...outcome };
  });
}
