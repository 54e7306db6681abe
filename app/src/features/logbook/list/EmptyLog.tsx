import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/states/EmptyState';
import { routes } from '../../../config/routes';

export function EmptyLog(): ReactElement {
  const { t } = useTranslation('logbook');
  return (
    <EmptyState
      icon="diving-scuba"
      title={t('empty.title')}
      hint={t('empty.hint')}
      action={{
        icon: 'plus',
        label: t('actions.addDive'),
        onPress: () => router.push(routes.newDive()),
      }}
    >
      <Button
        variant="text"
        icon="tray-arrow-down"
        label={t('actions.import')}
        onPress={() => router.push(routes.importDives)}
      />
    </EmptyState>
  );
}
