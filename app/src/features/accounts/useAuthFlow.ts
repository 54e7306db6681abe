import type { GuestPreferences } from '@sumbi/core/accounts/endpoints';
import type { SignInResult } from '@sumbi/core/accounts/user';
import { router, useNavigation } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { routes } from '../../config/routes';
import { playSuccessHaptic } from '../../services/haptics';
import { readCredentials } from '../../services/storage/credentialStorage';
import { showToast } from '../../services/toast';
import { usePreferenceStore } from '../../stores/preferenceStore';
import { saveSession } from '../../stores/sessionStore';
import { accountRoutes } from './accountRoutes';
import { queueSessionRevocation, sendSessionRevocations } from './sessionRevocation';

export function getGuestPreferences(): GuestPreferences {
  const { locale, theme, units } = usePreferenceStore.getState().preferences;
  return { locale, theme, units };
}

/** Returns a function that closes every sign-in screen, back to the screen that opened them. */
export function useCloseAuthFlow(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    // A response can arrive after the user has left.
    if (!navigation.isFocused()) return;
    const rootNavigation = navigation.getParent();
    Keyboard.dismiss();
    if (rootNavigation?.canGoBack()) rootNavigation.goBack();
    else router.replace(routes.home);
  }, [navigation]);
}

/** Returns a function that stores a new session, then opens Profile setup or closes the flow. */
export function useCompleteSignIn(): (result: SignInResult) => Promise<void> {
  const { t } = useTranslation('accounts');
  const closeAuthFlow = useCloseAuthFlow();
  return async (result) => {
    const replacedCredentials = await readCredentials();
    await saveSession(result);
    playSuccessHaptic();
    if (result.deletionCancelled) showToast(t('signIn.deletionCancelled'));
    if (result.user.profileComplete) closeAuthFlow();
    else router.navigate(accountRoutes.profileSetup);
    if (replacedCredentials) {
      await queueSessionRevocation(replacedCredentials.accessToken);
      void sendSessionRevocations();
    }
  };
}
