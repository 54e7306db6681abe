import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function CrashState({ retry }: Pick<ErrorBoundaryProps, 'retry'>): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lifebuoy"
      tone="warning"
      title={t('states.crashTitle')}
      hint={t('states.crashHint')}
      action={{ label: t('actions.retry'), onPress: retry }}
    />
  );
}
