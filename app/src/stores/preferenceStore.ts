import { DEFAULT_MENU_ORDER } from '@sumbi/core/accounts/menu';
import type { Preferences, User } from '@sumbi/core/accounts/user';
import { LOCALES, type Locale } from '@sumbi/core/contract/fields';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createStoredValue } from '../services/storage/storedValue';
import { showErrorToast } from '../services/toast';
import { useSessionStore } from './sessionStore';

interface PreferenceState {
  preferences: Preferences;
  /** Changes that the server has not acknowledged, by member id. */
  unsyncedChanges: Record<string, Partial<Preferences> | undefined>;
}

const ACCOUNT_DEFAULTS = {
  menuOrder: DEFAULT_MENU_ORDER,
  mutedNotifications: [],
  earlierDiveCount: 0,
};

const storedState = createStoredValue<PreferenceState>('preferences');

function getDeviceLocale(): Locale {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find((code): code is Locale => LOCALES.includes(code as Locale)) ?? 'en';
}

export const usePreferenceStore = create<PreferenceState>(() => ({
  preferences: { locale: getDeviceLocale(), theme: 'system', units: 'metric', ...ACCOUNT_DEFAULTS },
  unsyncedChanges: {},
}));

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return usePreferenceStore((state) => state.preferences[name]);
}

/** Applies `changes` at once, offline too. They reach the account with the next sync. */
export function updatePreferences(changes: Partial<Preferences>): void {
  const userId = useSessionStore.getState().user?.id;
  usePreferenceStore.setState(({ preferences, unsyncedChanges }) => ({
    preferences: { ...preferences, ...changes },
    unsyncedChanges: userId
      ? { ...unsyncedChanges, [userId]: { ...unsyncedChanges[userId], ...changes } }
      : unsyncedChanges,
  }));
}

/** Forgets `sentChanges`, unless the member changed more while they were being sent. */
export function acknowledgePreferences(userId: string, sentChanges: Partial<Preferences>): void {
  const { [userId]: currentChanges, ...otherChanges } =
    usePreferenceStore.getState().unsyncedChanges;
  if (currentChanges === sentChanges)
    usePreferenceStore.setState({ unsyncedChanges: otherChanges });
}

function adoptAccountPreferences(user: User | null): void {
  usePreferenceStore.setState(({ preferences, unsyncedChanges }) => {
    if (!user) return { preferences: { ...preferences, ...ACCOUNT_DEFAULTS } };
    const { locale, theme, units, menuOrder, mutedNotifications, earlierDiveCount } = user;
    const stored = { locale, theme, units, menuOrder, mutedNotifications, earlierDiveCount };
    return { preferences: { ...stored, ...unsyncedChanges[user.id] } };
  });
}

/** Call after the session is restored. */
export async function restorePreferences(): Promise<void> {
  // An unreadable value must not stop later changes from being stored.
  const state = await storedState.read().catch(() => null);
  if (state) usePreferenceStore.setState(state);
  adoptAccountPreferences(useSessionStore.getState().user);
  useSessionStore.subscribe(({ user }) => adoptAccountPreferences(user));
  usePreferenceStore.subscribe((nextState) => storedState.write(nextState).catch(showErrorToast));
}
