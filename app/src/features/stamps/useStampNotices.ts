import type { Stamp } from '@sumbi/core/stamps/stamp';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { routes } from '../../config/routes';
import { useRealtime } from '../../hooks/useRealtime';
import { i18n } from '../../locales/i18n';
import { playSuccessHaptic } from '../../services/haptics';
import { queryClient } from '../../services/queryClient';
import { showToast } from '../../services/toast';
import { useCurrentUser } from '../../stores/sessionStore';
import { useActiveLogbookStore } from '../logbook/sync/activeLogbook';
import { stampsQuery, useStamps } from './stampQueries';

function announceStamps(stamps: Stamp[]): void {
  if (stamps.length === 0) return;
  playSuccessHaptic();
  showToast(i18n.t('stamps:earnedNotice', { count: stamps.length }), {
    label: i18n.t('stamps:view'),
    onPress: () => router.push(routes.stamps),
  });
}

/** Shows one notice for the stamps of a sync, and one for the stamp of a check-in. */
export function useStampNotices(): void {
  const user = useCurrentUser();
  const { data: knownStamps, refetch } = useStamps();
  const syncedStamps = useActiveLogbookStore((state) => state.earnedStamps);

  useEffect(() => {
    if (syncedStamps.length === 0) return;
    announceStamps(syncedStamps);
    void queryClient.invalidateQueries({ queryKey: stampsQuery.queryKey });
  }, [syncedStamps]);

  useRealtime(async (frame) => {
    // An operator receives an event for every guest of their resort.
    if (frame.type !== 'booking.updated' || user?.operatedResortIds.includes(frame.resortId))
      return;
    const isOfResort = (stamp: Stamp): boolean => stamp.refId === frame.resortId;
    const { data: stamps = [] } = await refetch();
    if (knownStamps && !knownStamps.some(isOfResort)) announceStamps(stamps.filter(isOfResort));
  });
}
