import { ApiError } from '@sumbi/core/contract/errors';
import { getIssueReason } from '@sumbi/core/contract/fieldErrors';
import type { z } from 'zod';
import { findTranslation, i18n } from '../locales/i18n';
import { ConnectionError } from '../services/api/apiClient';
import { StorageError } from '../services/storage/storageError';

/** Returns the reason of a field error from the server in the user's language. */
export function describeFieldReason(reason: string): string {
  return (
    findTranslation(`validation.${reason}`) ??
    findTranslation(`errors.${reason}`) ??
    i18n.t('validation.invalid')
  );
}

/** Returns the reason of a failure in the user's language. It never shows an error code. */
export function describeError(error: unknown): string {
  if (error instanceof ConnectionError) return i18n.t('errors.connection');
  if (error instanceof StorageError) return i18n.t('errors.storage');
  if (!(error instanceof ApiError)) return i18n.t('errors.unexpected');
  const [fieldReason] = Object.values(error.fields ?? {});
  if (error.code === 'invalid_input' && fieldReason) return describeFieldReason(fieldReason);
  return findTranslation(`errors.${error.code}`) ?? i18n.t('errors.unexpected');
}

/** Returns a local validation issue in the user's language, with its limit. */
export function describeIssue(issue: z.core.$ZodIssue): string {
  if (issue.code === 'too_big') {
    const max = Number(issue.maximum);
    return i18n.t(issue.origin === 'string' ? 'limits.maxCharacters' : 'limits.maxValue', { max });
  }
  if (issue.code === 'too_small') {
    const min = Number(issue.minimum);
    return i18n.t(issue.origin === 'string' ? 'limits.minCharacters' : 'limits.minValue', { min });
  }
  if (issue.code === 'custom' && issue.message === 'too_long') {
    return i18n.t('limits.maxCharacters', { max: issue.params?.max });
  }
  return describeFieldReason(getIssueReason(issue));
}
