import { z } from 'zod';
import { createRequiredTextSchema, LOCALES, type LocalizedText } from '../contract/fields';
import { convertToMetric } from '../dives/units';
import {
  DIFFICULTIES,
  latitudeSchema,
  longitudeSchema,
  type Difficulty,
  type PlaceKind,
} from './place';
import type { ResortService } from './resort';
import { siteFieldsSchema, type SiteFields } from './site';

const OPENSTREETMAP_CREDIT = '© OpenStreetMap contributors, ODbL 1.0';

const SERVICE_TAGS: [ResortService, string][] = [
  ['courses', 'scuba_diving:courses'],
  ['rental', 'scuba_diving:rental'],
  ['air_fills', 'scuba_diving:air_filling'],
  ['nitrox', 'scuba_diving:nitrox_filling'],
  ['trimix', 'scuba_diving:trimix_filling'],
  ['repair', 'scuba_diving:repair'],
];

const collectionSchema = z.object({
  type: z.literal('FeatureCollection'),
  copyright: createRequiredTextSchema(200).catch(OPENSTREETMAP_CREDIT),
  features: z.array(z.unknown()),
});

const featureSchema = z.object({
  id: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()),
  geometry: z.object({
    type: z.literal('Point'),
    coordinates: z.tuple([longitudeSchema, latitudeSchema], z.number()),
  }),
});

type Tags = Record<string, unknown>;

export interface ImportedPlace extends SiteFields {
  kind: PlaceKind;
  sourceId: string;
  names: LocalizedText;
  services: ResortService[];
}

export interface OsmImport {
  places: ImportedPlace[];
  credit: string;
  /** One line for each skipped feature. */
  problems: string[];
}

function readText(
  value: unknown,
  schema: z.ZodType<string | null> = siteFieldsSchema.shape.name,
): string | null {
  return schema.safeParse(typeof value === 'number' ? String(value) : value).data || null;
}

/** OpenStreetMap separates several values of one tag with semicolons. */
function readFirstName(value: unknown): string | null {
  return readText(typeof value === 'string' ? value.split(';')[0] : value);
}

/** Returns the largest number of a value such as `18`, `5-30`, `2;3` or `16,5 m`, or 0. */
function readLargestNumber(value: unknown): number {
  const numbers = readText(value)?.match(/\d+([.,]\d+)?/g) ?? [];
  return Math.max(0, ...numbers.map((text) => Number(text.replace(',', '.'))));
}

function readDepthM(value: unknown): number | null {
  const units = /ft|feet|foot|['’′]/i.test(readText(value) ?? '') ? 'imperial' : 'metric';
  const depthM = convertToMetric(readLargestNumber(value), 'length', units);
  return siteFieldsSchema.shape.maxDepthM.safeParse(depthM).data ?? null;
}

/** A site with several grades gets the hardest. OpenStreetMap's grades above 3 are `advanced`. */
function readDifficulty(value: unknown): Difficulty | null {
  return DIFFICULTIES[Math.min(readLargestNumber(value), DIFFICULTIES.length) - 1] ?? null;
}

function readKind(tags: Tags): PlaceKind | null {
  if (tags.amenity === 'dive_centre') return 'resort';
  const isBusiness = tags.shop !== undefined || tags.club !== undefined;
  return !isBusiness && readText(tags.sport)?.includes('scuba_diving') ? 'site' : null;
}

function readNames(tags: Tags): LocalizedText {
  const names: LocalizedText = {};
  for (const locale of LOCALES) {
    const name = readFirstName((locale === 'zh' && tags['name:zh-Hans']) || tags[`name:${locale}`]);
    if (name) names[locale] = name;
  }
  return names;
}

/** Returns the place, or the reason to skip the feature. */
function readFeature(input: unknown): ImportedPlace | string {
  const feature = featureSchema.safeParse(input);
  if (!feature.success) return 'not a Point with properties and valid coordinates';
  const tags = feature.data.properties;
  const kind = readKind(tags);
  if (!kind) return 'neither a sport=scuba_diving site nor an amenity=dive_centre';
  const names = readNames(tags);
  const name = readFirstName(tags.name) ?? names.en ?? Object.values(names)[0];
  if (!name) return 'no valid name';

  const [lng, lat] = feature.data.geometry.coordinates;
  return {
    kind,
    name,
    names,
    lat,
    lng,
    sourceId: readText(tags['@id']) ?? readText(feature.data.id) ?? `${lat},${lng},${name}`,
    // scuba_diving:depth is the typical depth, so it is not a substitute.
    maxDepthM: readDepthM(tags['scuba_diving:maxdepth']),
    difficulty: readDifficulty(tags['scuba_diving:difficulty']),
    description: readText(tags.description, siteFieldsSchema.shape.description),
    services: SERVICE_TAGS.filter(([, tag]) => tags[tag] === 'yes').map(([service]) => service),
  };
}

/** Reads GeoJSON with OpenStreetMap tags. Returns null if `document` is not a FeatureCollection. */
export function readOsmFeatures(document: unknown): OsmImport | null {
  const collection = collectionSchema.safeParse(document);
  if (!collection.success) return null;

  const placesBySourceId = new Map<string, ImportedPlace>();
  const problems: string[] = [];
  for (const [index, feature] of collection.data.features.entries()) {
    const place = readFeature(feature);
    if (typeof place === 'string') problems.push(`Feature ${index + 1}: ${place}`);
    else if (placesBySourceId.has(place.sourceId))
      problems.push(`Feature ${index + 1}: duplicate id ${place.sourceId}`);
    else placesBySourceId.set(place.sourceId, place);
  }
  return { places: [...placesBySourceId.values()], credit: collection.data.copyright, problems };
}
