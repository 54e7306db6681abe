import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { confirmAction } from '../../components/ConfirmHost';
import { routes } from '../../config/routes';
import { i18n } from '../../locales/i18n';
import { useCurrentUser, useSessionStore } from '../../stores/sessionStore';
import { accountRoutes, AUTH_PATH_PREFIX } from './accountRoutes';

async function promptForAddress(): Promise<void> {
  const isConfirmed = await confirmAction({
    title: i18n.t('accounts:email.missingTitle'),
    message: i18n.t('accounts:email.missing'),
    confirmLabel: i18n.t('accounts:email.add'),
    cancelLabel: i18n.t('accounts:email.later'),
  });
  if (isConfirmed) router.navigate(accountRoutes.email);
}

/** Leads to the step that the account needs: Sign-in, Profile setup or another address. */
export function useAccountRedirects(): void {
  const user = useCurrentUser();
  const hasExpired = useSessionStore((state) => state.endReason === 'expired');
  const pathname = usePathname();
  // Home is about to redirect, and the sign-in screens open Profile setup themselves.
  const isRedirecting = pathname === routes.home || pathname.startsWith(AUTH_PATH_PREFIX);
  const needsProfileSetup = user?.profileComplete === false && !isRedirecting;
  const needsAddress = user?.profileComplete === true && user.email === null;

  useEffect(() => {
    if (hasExpired) router.navigate(routes.signIn);
  }, [hasExpired]);
  useEffect(() => {
    if (needsProfileSetup) router.navigate(accountRoutes.profileSetup);
  }, [needsProfileSetup]);
  useEffect(() => {
    if (needsAddress) void promptForAddress();
  }, [needsAddress]);
}
