import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { routes } from '../../config/routes';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('appName')}>
      <EmptyState
        icon="compass-off-outline"
        title={t('states.notFoundTitle')}
        hint={t('states.notFoundHint')}
        action={{ label: t('actions.goHome'), onPress: () => router.replace(routes.home) }}
      />
    </Screen>
  );
}
