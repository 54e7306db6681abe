import { getStarterSiteId } from '@sumbi/api/server/services/places/starterSites';
import { placeEndpoints } from '@sumbi/core/places/endpoints';
import { randomUUID } from 'node:crypto';
import type { SampleContext } from '../loadSampleContent';
import { SAMPLE_PRIVATE_SITE_ID } from '../places';

const WISH_LIST_SLUGS = ['mikomoto', 'cape-kri', 'darwin-arch', 'wangdolcho'];

/** A wish list and a private site for `diver`, and two proposals for the moderators' queue. */
export default async function loadMemberSites({ members }: SampleContext): Promise<void> {
  const { diver, marco, freya } = members;
  for (const slug of WISH_LIST_SLUGS) {
    await diver.call(placeEndpoints.addWishListSite, { params: { id: getStarterSiteId(slug) } });
  }
  await diver.call(placeEndpoints.putPrivateSite, {
    params: { id: SAMPLE_PRIVATE_SITE_ID },
    body: {
      name: 'Seahorse ledge',
      lat: 33.2335,
      lng: 126.5832,
      maxDepthM: 16,
      description: 'Two seahorses on the third sea fan east of the mooring.',
    },
  });

  const proposedSite = await marco.call(placeEndpoints.putPrivateSite, {
    params: { id: randomUUID() },
    body: {
      name: 'Lantern Wall',
      lat: 9.968,
      lng: 123.367,
      maxDepthM: 32,
      difficulty: 'moderate',
      description: 'A wall with flashlight fish after dark.',
    },
  });
  await marco.call(placeEndpoints.createSiteProposal, {
    body: { id: randomUUID(), siteId: proposedSite.id },
  });
  await freya.call(placeEndpoints.createSiteProposal, {
    body: {
      id: randomUUID(),
      siteId: getStarterSiteId('pescador'),
      changes: { maxDepthM: 40 },
      note: 'From the briefing map at the dive centre.',
    },
  });
}
