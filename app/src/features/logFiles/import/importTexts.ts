import type { LogProblem } from '@sumbi/core/logFiles/logFile';
import { LogFileError } from '@sumbi/core/logFiles/logFileError';
import { joinFacts } from '../../../lib/joinFacts';
import { i18n } from '../../../locales/i18n';

export function describeFileError(error: unknown): string {
  if (!(error instanceof LogFileError)) return i18n.t('logFiles:fileErrors.unreadable');
  const message = i18n.t(`logFiles:fileErrors.${error.code}`);
  return error.detail ? `${message} (${error.detail})` : message;
}

export function describeProblem({ code, row, field, value }: LogProblem): string {
  const message = i18n.t(`logFiles:problems.${code}`, {
    field: field && i18n.t(`logFiles:fields.${field}`),
    value,
  });
  return row ? i18n.t('logFiles:problemInRow', { row, message }) : message;
}

export function describeChanges(addedCount: number, mergedCount: number): string {
  return joinFacts([
    addedCount > 0 && i18n.t('logFiles:result.added', { count: addedCount }),
    mergedCount > 0 && i18n.t('logFiles:result.merged', { count: mergedCount }),
  ]);
}
