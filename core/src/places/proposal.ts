import { z } from 'zod';
import { memberSummarySchema } from '../accounts/user';
import {
  createTextSchema,
  idSchema,
  localeSchema,
  timestampSchema,
  type Locale,
} from '../contract/fields';
import { getSiteFields, siteFieldsSchema, siteSchema, type Site, type SiteFields } from './site';

const siteChangesSchema = siteFieldsSchema.partial();
export type SiteChanges = z.infer<typeof siteChangesSchema>;

export const proposalNoteSchema = createTextSchema(500);

export const siteProposalInputSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  /** The language of the name and the description in `changes`. */
  locale: localeSchema.default('en'),
  /** Ignored for a private site, which is proposed as it stands. */
  changes: siteChangesSchema.default({}),
  note: proposalNoteSchema.default(''),
});
export type SiteProposalInput = z.output<typeof siteProposalInputSchema>;

export const siteProposalSchema = z.object({
  id: idSchema,
  kind: z.enum(['new_site', 'correction']),
  proposer: memberSummarySchema,
  /** The site to correct. Null for a new site, of which only `changes` is disclosed. */
  site: siteSchema.nullable(),
  locale: localeSchema,
  changes: siteChangesSchema,
  note: z.string(),
  createdAt: timestampSchema,
});
export type SiteProposal = z.infer<typeof siteProposalSchema>;

export function diffSiteFields(before: SiteFields, after: SiteFields): SiteChanges {
  return Object.fromEntries(
    Object.entries(after).filter(([field, value]) => value !== before[field as keyof SiteFields]),
  );
}

/**
 * Applies `changes`, whose texts are in `locale`. The untranslated name or description changes
 * only if it is the text that the proposer saw.
 */
export function applySiteChanges(site: Site, changes: SiteChanges, locale: Locale): Site {
  const { name, description, ...facts } = changes;
  const displayed = getSiteFields(site, locale);
  const result = { ...site, ...facts };
  if (name !== undefined) {
    result.names = { ...site.names, [locale]: name };
    if (displayed.name === site.name) result.name = name;
  }
  if (description !== undefined) {
    result.descriptions = { ...site.descriptions, [locale]: description || undefined };
    if (displayed.description === site.description) result.description = description || null;
  }
  return result;
}
