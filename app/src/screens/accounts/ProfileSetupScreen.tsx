import { useFocusEffect } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { AuthPage } from '../../features/accounts/AuthPage';
import { ProfileSetupForm } from '../../features/accounts/ProfileSetupForm';
import { useCloseAuthFlow } from '../../features/accounts/useAuthFlow';
import { useSignOutPrompt } from '../../features/accounts/useSignOutPrompt';
import { useCurrentUser } from '../../stores/sessionStore';

/** It closes once the profile is complete. The only other way out is to sign out. */
export default function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation('accounts');
  const user = useCurrentUser();
  const promptSignOut = useSignOutPrompt();
  const closeAuthFlow = useCloseAuthFlow();
  const needsProfile = user?.profileComplete === false;
  usePreventRemove(needsProfile, promptSignOut);
  useFocusEffect(
    useCallback(() => {
      if (!needsProfile) closeAuthFlow();
    }, [needsProfile, closeAuthFlow]),
  );
  return (
    <AuthPage title={t('setup.title')} subtitle={t('setup.subtitle')} onBack={promptSignOut}>
      <ProfileSetupForm />
      {user?.email && !user.emailConfirmed ? (
        <Text variant="caption" className="text-center">
          {t('setup.confirmationSent', { email: user.email })}
        </Text>
      ) : null}
    </AuthPage>
  );
}
