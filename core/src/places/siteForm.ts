import { z } from 'zod';
import { convertFromMetric, convertToMetric, type UnitSystem } from '../dives/units';
import { parseDecimal } from '../text/decimal';
import { proposalNoteSchema } from './proposal';
import { MAX_SITE_DEPTH_M, MIN_SITE_DEPTH_M, siteFieldsSchema, type SiteFields } from './site';

/** The site editor's inputs as typed. The depth is in the member's units. */
export type SiteFormValues = Record<
  'name' | 'lat' | 'lng' | 'maxDepth' | 'description' | 'note',
  string
> &
  Pick<SiteFields, 'difficulty'>;

export interface SiteFormResult {
  fields: SiteFields;
  note: string;
}

const requiredDecimalSchema = z
  .string()
  .refine((text) => text.trim() !== '', 'required')
  .transform(parseDecimal);

export function buildSiteFormValues(fields: SiteFields | null, units: UnitSystem): SiteFormValues {
  return {
    name: fields?.name ?? '',
    lat: String(fields?.lat ?? ''),
    lng: String(fields?.lng ?? ''),
    maxDepth: fields?.maxDepthM ? String(convertFromMetric(fields.maxDepthM, 'length', units)) : '',
    difficulty: fields?.difficulty ?? null,
    description: fields?.description ?? '',
    note: '',
  };
}

/** Validates the editor by the rules of `siteFieldsSchema`, with the depth limits in `units`. */
export function createSiteFormSchema(
  original: SiteFields | null,
  units: UnitSystem,
): z.ZodType<SiteFormResult, SiteFormValues> {
  const { name, lat, lng, difficulty, description } = siteFieldsSchema.shape;
  const convertDepth = (depthM: number): number => convertFromMetric(depthM, 'length', units);
  const depthSchema = z
    .number()
    .min(Math.ceil(convertDepth(MIN_SITE_DEPTH_M)))
    .max(Math.floor(convertDepth(MAX_SITE_DEPTH_M)));

  function getDepthM(depth: number | null): number | null {
    // An untouched depth keeps its stored value, which converting back from feet would alter.
    if (original?.maxDepthM && depth === convertDepth(original.maxDepthM))
      return original.maxDepthM;
    return depth === null ? null : convertToMetric(depth, 'length', units);
  }

  return z
    .object({
      name,
      difficulty,
      lat: requiredDecimalSchema.pipe(lat),
      lng: requiredDecimalSchema.pipe(lng),
      maxDepth: z.string().transform(parseDecimal).pipe(depthSchema.nullable()),
      description: description.unwrap(),
      note: proposalNoteSchema,
    })
    .transform(({ note, maxDepth, ...fields }) => ({
      note,
      fields: {
        ...fields,
        maxDepthM: getDepthM(maxDepth),
        description: fields.description || null,
      },
    }));
}
