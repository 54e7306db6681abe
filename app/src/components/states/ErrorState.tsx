import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../lib/errorMessages';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="warning"
      title={t('states.errorTitle')}
      hint={describeError(error)}
      action={{ label: t('actions.retry'), variant: 'secondary', onPress: onRetry }}
    />
  );
}
