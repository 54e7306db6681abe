import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { routes } from '../../config/routes';
import { AuthPage } from '../../features/accounts/AuthPage';
import { SignInForm, type SignInMode } from '../../features/accounts/SignInForm';
import { useSessionStore } from '../../stores/sessionStore';

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation('accounts');
  const [mode, setMode] = useState<SignInMode>('signIn');
  const [initialSession] = useState(useSessionStore.getState);
  if (initialSession.user) return <Redirect href={routes.home} />;
  return (
    <AuthPage title={t(`${mode}.title`)} subtitle={t(`${mode}.subtitle`)}>
      {initialSession.endReason === 'expired' && <Notice message={t('signIn.expired')} />}
      <SignInForm mode={mode} onModeChange={setMode} />
    </AuthPage>
  );
}
