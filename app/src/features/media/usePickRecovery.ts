import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { create } from 'zustand';
import { routes } from '../../config/routes';
import { i18n } from '../../locales/i18n';
import type { PickOrigin, RecoveredPick } from '../../services/media/interruptedPick';
import { showErrorToast } from '../../services/toast';
import { useCurrentUser } from '../../stores/sessionStore';

/** Holds a recovered pick until the picker on its screen takes it. */
export const useRecoveredPickStore = create<{ pick: RecoveredPick | null }>(() => ({ pick: null }));

export function usePickOrigin(): PickOrigin {
  return { userId: useCurrentUser()?.id, pathname: usePathname(), params: useGlobalSearchParams() };
}

async function recoverPick(userId: string): Promise<void> {
  try {
    const { takeInterruptedPick } = await import('../../services/media/interruptedPick');
    const pick = await takeInterruptedPick(userId);
    if (!pick) return;
    useRecoveredPickStore.setState({ pick });
    router.navigate({ pathname: pick.origin.pathname, params: pick.origin.params });
  } catch {
    showErrorToast(i18n.t('media:picker.failed.library'));
  }
}

/** Returns to the screen whose camera or picker was open when Android destroyed the activity. */
export function usePickRecovery(): void {
  const userId = useCurrentUser()?.id;
  // Home's redirect would replace the screen that this opens.
  const isRedirecting = usePathname() === routes.home;
  useEffect(() => {
    if (Platform.OS !== 'android' || !userId || isRedirecting) return;
    void recoverPick(userId);
    // Expo delivers the result when the activity resumes, which can be after the first render.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void recoverPick(userId);
    });
    return () => subscription.remove();
  }, [userId, isRedirecting]);
}
