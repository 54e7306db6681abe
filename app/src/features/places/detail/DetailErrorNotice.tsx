import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { describeError } from '../../../lib/errorMessages';

/** Says why a screen shows only the summary that the device holds. */
export function DetailErrorNotice({ query }: { query: UseQueryResult }): ReactElement | null {
  const { t } = useTranslation(['places', 'common']);
  const isOnline = useIsOnline();
  if (query.data) return null;
  if (!isOnline) return <Notice icon="wifi-off" message={t('offlineSummary')} />;
  if (!query.error) return null;
  return (
    <Notice
      tone="warning"
      message={describeError(query.error)}
      action={{ label: t('common:actions.retry'), onPress: query.refetch }}
    />
  );
}
