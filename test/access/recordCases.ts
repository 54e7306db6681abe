import { offerDive } from '@sumbi/api/server/services/diveOffers/offerDive';
import { allEndpoints } from '@sumbi/core/contract/allEndpoints';
import { getDateAtOffset } from '@sumbi/core/time/calendar';
import type { MemberCaller } from '@sumbi/dev/server/apiCaller';
import { randomUUID } from 'node:crypto';
import { createTestImage, uploadTestImage } from '../support/mediaFixtures';
import type { Actors } from './actors';
import { allowOnResource, allowRoles, EVERYONE, MEMBERS, type EndpointCases } from './endpointCase';
import { PRIVATE_POSITION, PRIVATE_TEXT } from './privateValues';

export const DIVE = { date: '2026-03-01', bottomMin: 45, maxDepthM: 18 };
export const LICENSE = { agency: 'SSI', level: 'Open Water', number: 'A1', issuedOn: '2020-01-01' };
const image = await createTestImage();

/** The latest dive of a log, as a newly logged one usually is. */
function buildLatestDive({ server }: Actors) {
  const now = server.clock.now();
  return { ...DIVE, date: getDateAtOffset(now, 0), sequenceNo: now.getTime() };
}

async function createDive(actors: Actors): Promise<{ id: string; updatedAt: string }> {
  const body = { ...buildLatestDive(actors), ...PRIVATE_POSITION, notes: PRIVATE_TEXT };
  return actors.owner.call(allEndpoints.putDiveLog, { params: { id: randomUUID() }, body });
}

async function createDiveId(actors: Actors): Promise<string> {
  return (await createDive(actors)).id;
}

async function createOffer({ server, owner }: Actors): Promise<string> {
  const facts = { ...DIVE, placeName: PRIVATE_TEXT };
  await offerDive(server.db, {
    recipientId: owner.id,
    senderId: null,
    sourceId: randomUUID(),
    facts,
  });
  return (await owner.call(allEndpoints.listDiveOffers, { query: {} })).items[0]!.id;
}

async function createPendingMedia(
  { owner }: Actors,
  kind: 'image' | 'video',
): Promise<{ key: string }> {
  const contentType = kind === 'image' ? 'image/jpeg' : 'video/mp4';
  return owner.call(allEndpoints.createMedia, { body: { kind, contentType, bytes: image.length } });
}

async function createDivePhoto({ owner }: Actors): Promise<{ key: string }> {
  const photo = await uploadTestImage(owner);
  await owner.call(allEndpoints.putDiveLog, {
    params: { id: randomUUID() },
    body: { ...DIVE, media: [photo] },
  });
  return { key: photo.key };
}

async function buildObservation(member: MemberCaller, candidateLabel: string) {
  return {
    candidateLabel,
    photoKey: (await uploadTestImage(member)).key,
    observedAt: '2026-03-01T09:00:00Z',
  };
}

async function createObservation({ owner }: Actors): Promise<string> {
  const body = await buildObservation(owner, PRIVATE_TEXT);
  return (await owner.call(allEndpoints.putObservation, { params: { id: randomUUID() }, body })).id;
}

export async function createLicense({ owner }: Actors, number = PRIVATE_TEXT): Promise<string> {
  return (
    await owner.call(allEndpoints.putLicense, {
      params: { id: randomUUID() },
      body: { ...LICENSE, number },
    })
  ).id;
}

export const recordCases = {
  listDiveLogs: allowOnResource(MEMBERS, createDiveId),
  getDiveLog: allowOnResource(['owner'], createDiveId),
  putDiveLog: {
    allowed: ['owner'],
    async prepare(actors) {
      const { id, updatedAt } = await createDive(actors);
      return { params: { id }, body: { ...buildLatestDive(actors), updatedAt } };
    },
  },
  deleteDiveLog: allowOnResource(['owner'], createDiveId),
  pushDiveWrites: {
    allowed: MEMBERS,
    async prepare(actors) {
      const ids = [await createDiveId(actors), randomUUID()];
      return {
        body: {
          writes: ids.map((id) => ({
            id,
            updatedAt: null,
            editId: randomUUID(),
            fields: buildLatestDive(actors),
          })),
        },
      };
    },
  },
  pullDiveChanges: allowOnResource(MEMBERS, createDiveId),
  listDiveOffers: allowOnResource(MEMBERS, createOffer),
  dismissDiveOffer: allowOnResource(['owner'], createOffer),
  createMedia: {
    allowed: MEMBERS,
    prepare: () => ({ body: { kind: 'image', contentType: 'image/jpeg', bytes: 1000 } }),
  },
  uploadMedia: {
    allowed: ['owner'],
    prepare: async (actors) => ({ params: await createPendingMedia(actors, 'image'), file: image }),
  },
  uploadPoster: {
    allowed: ['owner'],
    prepare: async (actors) => ({ params: await createPendingMedia(actors, 'video'), file: image }),
  },
  getMedia: {
    allowed: ['owner'],
    prepare: async (actors) => ({ params: await createDivePhoto(actors), query: {} }),
  },
  getMediaAccess: {
    allowed: ['owner'],
    prepare: async (actors) => ({ params: await createDivePhoto(actors) }),
  },
  listGuides: allowRoles(EVERYONE),
  bookmarkGuide: { allowed: MEMBERS, prepare: () => ({ params: { slug: 'buoyancy' } }) },
  removeGuideBookmark: { allowed: MEMBERS, prepare: () => ({ params: { slug: 'buoyancy' } }) },
  listSpecies: allowRoles(EVERYONE),
  listObservations: allowOnResource(MEMBERS, createObservation),
  getObservation: allowOnResource(['owner'], createObservation),
  putObservation: {
    isRepeatable: true,
    allowed: ['owner'],
    async prepare(actors, account) {
      return {
        params: { id: await createObservation(actors) },
        body: await buildObservation(account, 'Goby'),
      };
    },
  },
  deleteObservation: allowOnResource(['owner'], createObservation),
  listLicenses: allowOnResource(MEMBERS, createLicense),
  putLicense: { ...allowOnResource(['owner'], createLicense, LICENSE), isRepeatable: true },
  deleteLicense: allowOnResource(['owner'], createLicense),
  listStamps: allowRoles(MEMBERS),
} satisfies EndpointCases;
