import type { LocalDive } from '@sumbi/core/dives/localDive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/states/EmptyState';
import { LoadingState } from '../../components/states/LoadingState';
import { routes } from '../../config/routes';
import { openTab } from '../../lib/navigation';
import type { ActiveLogbook } from './sync/activeLogbook';
import { useDive, useIsFirstSyncPending } from './useLogbook';

interface DiveGateProps {
  active: ActiveLogbook;
  id: string;
  children(dive: LocalDive): ReactNode;
}

/** Renders `children` once the dive with `id` is on this device. */
export function DiveGate({ active, id, children }: DiveGateProps): ReactNode {
  const { t } = useTranslation('logbook');
  const dive = useDive(id);
  const isFirstSyncPending = useIsFirstSyncPending(active);
  if (dive) return children(dive);
  if (isFirstSyncPending) return <LoadingState />;
  return (
    <EmptyState
      icon="notebook-remove-outline"
      title={t('detail.missingTitle')}
      hint={t('detail.missingHint')}
      action={{ label: t('actions.openLog'), onPress: () => openTab(routes.log) }}
    />
  );
}
