import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';

/** Replaces a screen that threw while rendering. The menu and the other screens keep working. */
export default function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('appName')}>
      <EmptyState
        icon="lifebuoy"
        tone="warning"
        title={t('states.crashTitle')}
        hint={t('states.crashHint')}
        action={{ label: t('actions.retry'), onPress: retry }}
      />
    </Screen>
  );
}
