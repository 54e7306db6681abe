import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../../components/Notice';
import { routes } from '../../../config/routes';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { describeError } from '../../../lib/errorMessages';
import { ConnectionError } from '../../../services/api/apiClient';
import { useDiveOffers } from '../../diveOffers/diveOfferQueries';
import { logRoutes } from '../logRoutes';
import type { ActiveLogbook } from '../sync/activeLogbook';
import { useUnsyncedDives } from '../useUnsyncedDives';

/** Whatever needs the diver's attention: conflicts, refused dives, a failing sync and offers. */
export function LogNotices({ active: { sync } }: { active: ActiveLogbook }): ReactElement {
  const { t } = useTranslation(['logbook', 'common', 'diveOffers']);
  const isOnline = useIsOnline();
  // The error from being offline is out of date once the device has reconnected and syncs again.
  const syncError = useStore(sync.status, ({ isRunning, error }) =>
    isRunning && error instanceof ConnectionError ? null : error,
  );
  const { openOffers } = useDiveOffers();
  const unsyncedDives = useUnsyncedDives();
  const conflicts = unsyncedDives.filter((dive) => dive.syncState === 'conflict');
  const refusedDives = unsyncedDives.filter((dive) => dive.refusal && !dive.deletedAt);
  const [firstConflict] = conflicts;
  const [firstRefusedDive] = refusedDives;
  return (
    <>
      {firstConflict && (
        <Notice
          tone="danger"
          icon="call-split"
          message={t('sync.conflictCount', { count: conflicts.length })}
          action={{
            label: t('actions.resolve'),
            onPress: () => router.push(logRoutes.conflict(firstConflict.id)),
          }}
        />
      )}
      {firstRefusedDive && (
        <Notice
          tone="danger"
          message={t('sync.refusedCount', { count: refusedDives.length })}
          action={{
            label: t('actions.view'),
            onPress: () => router.push(routes.dive(firstRefusedDive.id)),
          }}
        />
      )}
      {isOnline && syncError !== null && (
        <Notice
          tone="warning"
          icon="cloud-alert-outline"
          message={t('sync.failed', { reason: describeError(syncError) })}
          action={{ label: t('common:actions.retry'), onPress: sync.requestRun }}
        />
      )}
      {openOffers.length > 0 && (
        <Notice
          icon="account-multiple-outline"
          message={t('diveOffers:offerCount', { count: openOffers.length })}
          action={{ label: t('actions.view'), onPress: () => router.push(routes.diveOffers) }}
        />
      )}
    </>
  );
}
