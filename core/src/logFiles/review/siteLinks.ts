import type { DiveFields } from '../../dives/dive';
import { findNearest, type Position } from '../../places/distance';
import { listPlaceNames, type NamedPlace } from '../../places/placeName';
import { normalizeSearchText } from '../../text/normalize';
import type { ProgressListener } from '../logFile';
import { mapInSlices } from '../slices';

/** Neighbouring sites can be half a kilometre apart, so a position alone must be closer. */
const MAX_UNNAMED_DISTANCE_KM = 0.3;
const MAX_NAMED_DISTANCE_KM = 5;
/** Half a band of latitude must exceed MAX_UNNAMED_DISTANCE_KM. */
const BANDS_PER_DEGREE = 100;

export type LinkableSite = NamedPlace & Position & { id: string };

/** A catalogue site for one place of the imported dives. */
export interface SiteLink {
  placeKey: string;
  /** The first dive at the place. */
  fields: DiveFields;
  diveCount: number;
  site: LinkableSite;
  /** False if only the name agrees. The world has many a Blue Hole, so the diver must confirm. */
  isNearby: boolean;
}

function getPlaceKey({ placeName, lat, lng }: DiveFields): string {
  return JSON.stringify([placeName, lat?.toFixed(3), lng?.toFixed(3)]);
}

type SiteFinder = (fields: DiveFields) => Pick<SiteLink, 'site' | 'isNearby'> | null;

function addToGroup<Key>(groups: Map<Key, LinkableSite[]>, key: Key, site: LinkableSite): void {
  const group = groups.get(key) ?? [];
  if (group.at(-1) !== site) group.push(site);
  groups.set(key, group);
}

/** Indexes `sites` by name and by band of latitude. */
export function createSiteFinder(sites: readonly LinkableSite[]): SiteFinder {
  const sitesByName = new Map<string, LinkableSite[]>();
  const sitesByLatitude = new Map<number, LinkableSite[]>();
  for (const site of sites) {
    for (const name of listPlaceNames(site))
      addToGroup(sitesByName, normalizeSearchText(name), site);
    addToGroup(sitesByLatitude, Math.floor(site.lat * BANDS_PER_DEGREE), site);
    addToGroup(sitesByLatitude, Math.ceil(site.lat * BANDS_PER_DEGREE), site);
  }
  return ({ placeName, lat, lng }) => {
    const namesakes = (placeName ? sitesByName.get(normalizeSearchText(placeName)) : null) ?? [];
    if (lat === null || lng === null) {
      return namesakes.length === 1 ? { site: namesakes[0]!, isNearby: false } : null;
    }
    const site =
      findNearest(namesakes, { lat, lng }, MAX_NAMED_DISTANCE_KM) ??
      findNearest(
        sitesByLatitude.get(Math.round(lat * BANDS_PER_DEGREE)) ?? [],
        { lat, lng },
        MAX_UNNAMED_DISTANCE_KM,
      );
    return site && { site, isNearby: true };
  };
}

/** Suggests a site for each distinct place of the dives that have none. */
export async function suggestSiteLinks(
  dives: readonly { fields: DiveFields }[],
  findSite: SiteFinder,
  onProgress?: ProgressListener,
): Promise<SiteLink[]> {
  const linksByPlaceKey = new Map<string, SiteLink | null>();
  function addDive({ fields }: { fields: DiveFields }): void {
    if (fields.siteId !== null) return;
    const placeKey = getPlaceKey(fields);
    if (!linksByPlaceKey.has(placeKey)) {
      const found = findSite(fields);
      linksByPlaceKey.set(placeKey, found && { ...found, placeKey, fields, diveCount: 0 });
    }
    const link = linksByPlaceKey.get(placeKey);
    if (link) link.diveCount += 1;
  }
  await mapInSlices(dives, addDive, onProgress);
  return [...linksByPlaceKey.values()].filter((link) => link !== null);
}

/** Sets `siteId` of the dives at the linked places. A dive keeps the name and position it had. */
export function applySiteLinks<Dive extends { fields: DiveFields }>(
  dives: readonly Dive[],
  links: readonly SiteLink[],
): Dive[] {
  const sitesByPlaceKey = new Map(links.map(({ placeKey, site }) => [placeKey, site]));
  return dives.map((dive) => {
    const { fields } = dive;
    const site = fields.siteId === null && sitesByPlaceKey.get(getPlaceKey(fields));
    if (!site) return dive;
    const placeName = fields.placeName ?? site.name;
    return { ...dive, fields: { ...fields, siteId: site.id, placeName } };
  });
}
