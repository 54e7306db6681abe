import type { LocalDive } from '@sumbi/core/dives/localDive';
import { router } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FloatingButton } from '../../../components/FloatingButton';
import { EmptyState } from '../../../components/states/EmptyState';
import { routes } from '../../../config/routes';
import { useLogbookState } from '../useLogbook';
import { DiveList } from './DiveList';
import { TotalsCard } from './TotalsCard';

export function LogList(): ReactElement {
  const { t } = useTranslation('logbook');
  const { orderedDives } = useLogbookState();
  const openDive = useCallback((dive: LocalDive) => router.push(routes.dive(dive.id)), []);
  const addAction = { label: t('actions.addDive'), onPress: () => router.push(routes.newDive()) };
  if (orderedDives.length === 0) {
    return (
      <EmptyState
        icon="diving-scuba-mask"
        title={t('empty.title')}
        hint={t('empty.hint')}
        action={addAction}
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
  return (
    <>
      <DiveList
        dives={orderedDives}
        onOpen={openDive}
        header={<TotalsCard dives={orderedDives} />}
      />
      <FloatingButton icon="plus" {...addAction} />
    </>
  );
}
