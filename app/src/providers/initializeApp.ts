import { activateLocale } from '../locales/i18n';
import { startConnectivityMonitor } from '../services/connectivity/connectivity';
import { registerFonts } from '../services/fonts';
import { cacheAppForOffline } from '../services/offlineShell';
import { startQueryPersistence } from '../services/queryClient';
import { showErrorToast } from '../services/toast';
import { restorePreferences, usePreferenceStore } from '../stores/preferenceStore';
import { restoreSession } from '../stores/sessionStore';
import { startAccountCleanup } from './accountCleanup';

let initialization: Promise<void> | undefined;

// Unreadable storage must not keep the app on its splash screen.
function logRestoreFailure(error: unknown): void {
  console.warn('Stored state could not be restored', error);
}

async function runInitialization(): Promise<void> {
  registerFonts();
  startConnectivityMonitor();
  await restoreSession().catch(logRestoreFailure);
  await restorePreferences();
  await Promise.all([
    activateLocale(usePreferenceStore.getState().preferences.locale),
    startQueryPersistence(),
  ]);
  usePreferenceStore.subscribe(({ preferences }) =>
    activateLocale(preferences.locale).catch(showErrorToast),
  );
  startAccountCleanup();
  cacheAppForOffline();
}

/** Restores the device's state, once. It makes no API call, so the app starts without a signal. */
export function initializeApp(): Promise<void> {
  initialization ??= runInitialization();
  return initialization;
}
