import { enrollMember } from '@sumbi/api/server/services/training/enrollments';
import { allEndpoints } from '@sumbi/core/contract/allEndpoints';
import { addDays } from '@sumbi/core/time/calendar';
import { getDateInZone } from '@sumbi/core/time/timeZone';
import { randomUUID } from 'node:crypto';
import type { Actors } from './actors';
import { allowOnResource, allowRoles, MEMBERS, type EndpointCases } from './endpointCase';

const COURSE = { name: 'Nitrox', agency: 'SSI', priceMinor: 200_000, currency: 'KRW' };

export function getResortId({ resortId }: Actors): string {
  return resortId;
}

export function getResortDate({ server, resortTimeZone }: Actors, dayOffset: number): string {
  return addDays(getDateInZone(server.clock.now(), resortTimeZone), dayOffset);
}

async function createCourse({
  server,
  resortId,
}: Actors): Promise<{ id: string; courseId: string }> {
  const courseId = randomUUID();
  await server.db
    .insertInto('courses')
    .values({ ...COURSE, id: courseId, resortId })
    .execute();
  return { id: resortId, courseId };
}

async function createEnrollment(actors: Actors): Promise<string> {
  const { server, owner, resortId } = actors;
  const { courseId } = await createCourse(actors);
  await enrollMember(server.db, { userId: owner.id, courseId, resortId, bookingId: randomUUID() });
  return (await owner.call(allEndpoints.listEnrollments, { query: {} })).items[0]!.id;
}

function buildClosedDayRequest(actors: Actors) {
  return { params: { id: actors.resortId, date: getResortDate(actors, 60) } };
}

async function buildStaffRequest({ server, resortId }: Actors) {
  return { params: { id: resortId, userId: (await server.createMember()).id } };
}

function buildApplicationRequest() {
  return {
    body: {
      id: randomUUID(),
      listing: { name: 'Cove Divers', lat: 33.2, lng: 126.5 },
      evidence: 'Call us',
    },
  };
}

async function createApplication({ server }: Actors): Promise<string> {
  return (
    await (
      await server.createMember()
    ).call(allEndpoints.createResortApplication, buildApplicationRequest())
  ).id;
}

export const resortCases = {
  getResortSettings: allowOnResource(['operator'], getResortId),
  updateResort: allowOnResource(['operator'], getResortId, { description: 'Two boats a day' }),
  putCourse: {
    isRepeatable: true,
    allowed: ['operator'],
    prepare: async (actors) => ({ params: await createCourse(actors), body: COURSE }),
  },
  archiveCourse: {
    allowed: ['operator'],
    prepare: async (actors) => ({ params: await createCourse(actors) }),
  },
  addClosedDay: { allowed: ['operator'], prepare: buildClosedDayRequest },
  removeClosedDay: { allowed: ['operator'], prepare: buildClosedDayRequest },
  addStaffMember: { allowed: ['operator'], prepare: buildStaffRequest },
  removeStaffMember: { allowed: ['operator'], prepare: buildStaffRequest },
  createResortApplication: {
    allowed: MEMBERS,
    changesAccount: true,
    prepare: buildApplicationRequest,
  },
  listOwnResortApplications: allowRoles(MEMBERS),
  listOpenResortApplications: allowOnResource(['moderator'], createApplication),
  decideResortApplication: allowOnResource(['moderator'], createApplication, {
    decision: 'approved',
  }),
  listEnrollments: { allowed: ['operator'], prepare: ({ resortId }) => ({ query: { resortId } }) },
  getEnrollment: allowOnResource(['owner', 'operator'], createEnrollment),
  updateEnrollment: allowOnResource(['operator'], createEnrollment, { state: 'passed' }),
} satisfies EndpointCases;
