import { z } from 'zod';
import { countCharacters } from '../text/characters';

export const LOCALES = ['ko', 'en', 'ja', 'zh'] as const;
export const localeSchema = z.enum(LOCALES);
export type Locale = z.infer<typeof localeSchema>;

/** Text by locale. A missing locale falls back to English. */
export const localizedTextSchema = z.partialRecord(localeSchema, z.string());
export type LocalizedText = z.infer<typeof localizedTextSchema>;

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export const MIN_DATE = '1900-01-01';
export const dateSchema = z.iso.date().refine((date) => date >= MIN_DATE, 'too_small');
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine((timestamp) => timestamp >= MIN_DATE, 'too_small')
  // ISO 8601 allows offsets up to 23:59, which no time zone has and PostgreSQL rejects.
  .refine((timestamp) => !/[+-](1[5-9]|2\d):\d\d$/.test(timestamp), 'invalid');

/** An ISO 4217 code. */
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

export function hasNoDuplicates(items: unknown[]): boolean {
  return new Set(items).size === items.length;
}

/** The response of an action that returns no data. */
export const emptyResponseSchema = z.object({});

// One grapheme cluster can hold any number of combining marks, so code units are bounded too.
const MAX_CODE_UNITS_PER_CHARACTER = 16;
// PostgreSQL rejects NUL in text, and unpaired surrogates in jsonb.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

function isWithinLength(text: string, maxCharacters: number): boolean {
  if (text.length <= maxCharacters) return true;
  if (text.length > maxCharacters * MAX_CODE_UNITS_PER_CHARACTER) return false;
  return countCharacters(text) <= maxCharacters;
}

/** Trimmed user text of at most `maxCharacters` grapheme clusters. Use it for all free text. */
export function createTextSchema(maxCharacters: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'invalid_characters')
    .refine((text) => isWithinLength(text, maxCharacters), {
      error: 'too_long',
      params: { max: maxCharacters },
    })
    .meta({ maxLength: maxCharacters });
}

export function createRequiredTextSchema(maxCharacters: number): z.ZodString {
  return createTextSchema(maxCharacters).refine((text) => text !== '', 'required');
}
