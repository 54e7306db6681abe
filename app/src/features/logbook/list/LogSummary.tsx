import { router, type Href } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { usePreference } from '../../../stores/preferenceStore';
import { logRoutes } from '../logRoutes';
import type { ActiveLogbook } from '../sync/activeLogbook';
import { useLogbookState } from '../useLogbook';
import { useUnsyncedDives } from '../useUnsyncedDives';
import { TotalsCard } from './TotalsCard';

const SYNC_ICONS = {
  running: 'cloud-sync-outline',
  waiting: 'cloud-upload-outline',
  complete: 'cloud-check-outline',
} as const;

function SyncSummary({ active }: { active: ActiveLogbook }): ReactElement {
  const { t } = useTranslation('logbook');
  const isRunning = useStore(active.sync.status, (status) => status.isRunning);
  const unsyncedCount = useUnsyncedDives().length;
  const idleState = unsyncedCount > 0 ? 'waiting' : 'complete';
  const state = isRunning ? 'running' : idleState;
  return (
    <View role="status" className="min-h-12 max-w-full grow flex-row items-center gap-1.5">
      <Icon name={SYNC_ICONS[state]} size={16} color="onMedia" />
      <Text variant="caption" color="onMedia" className="shrink">
        {t(`sync.${state}`, { count: unsyncedCount })}
      </Text>
    </View>
  );
}

function SummaryLink({
  icon,
  label,
  href,
}: {
  icon: IconName;
  label: string;
  href: Href;
}): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => router.push(href)}
      className="min-h-12 min-w-12 flex-row items-center gap-1"
    >
      <Icon name={icon} size={16} color="onMedia" />
      <Text variant="label" color="onMedia">
        {label}
      </Text>
    </Touchable>
  );
}

export const LogSummary = memo(function LogSummary({
  active,
}: {
  active: ActiveLogbook;
}): ReactElement {
  const { t } = useTranslation(['logbook', 'statistics']);
  const { orderedDives } = useLogbookState();
  const earlierDiveCount = usePreference('earlierDiveCount');
  return (
    <TotalsCard dives={orderedDives} earlierDiveCount={earlierDiveCount}>
      <View className="-my-3 flex-row flex-wrap items-center gap-x-3">
        <SyncSummary active={active} />
        <SummaryLink icon="bag-suitcase-outline" label={t('trips.title')} href={logRoutes.trips} />
        <SummaryLink icon="chart-bar" label={t('statistics:title')} href={logRoutes.statistics} />
      </View>
    </TotalsCard>
  );
});
