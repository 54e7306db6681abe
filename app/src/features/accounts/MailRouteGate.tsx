import { APP_LINK_PREFIX, MAIL_LINK_PATHS, type MailPurpose } from '@sumbi/core/accounts/mailLinks';
import { openURL } from 'expo-linking';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { routes } from '../../config/routes';
import { showErrorToast } from '../../services/toast';
import type { MailRouteParams } from './accountRoutes';
import { AuthPage } from './AuthPage';

/** A mail that was opened by its link, or whose code is about to be typed. */
export type MailSource =
  { token: string; email?: undefined } | { token?: undefined; email: string };

interface MailRouteGateProps {
  purpose: MailPurpose;
  children(source: MailSource): ReactNode;
}

/**
 * Reads the route's parameters. A link that the phone app requested opens in the browser first,
 * which offers to pass its token on to the app before anything consumes it.
 */
export function MailRouteGate({ purpose, children }: MailRouteGateProps): ReactNode {
  const { t } = useTranslation('accounts');
  const { token, email, client } = useLocalSearchParams<MailRouteParams>();
  const [staysInBrowser, setStaysInBrowser] = useState(false);
  if (!token) return email ? children({ email }) : <Redirect href={routes.signIn} />;
  if (client !== 'app' || staysInBrowser) return children({ token });
  const appLink = `${APP_LINK_PREFIX}${MAIL_LINK_PATHS[purpose]}?token=${encodeURIComponent(token)}`;
  return (
    <AuthPage title={t('handoff.title')} subtitle={t('handoff.subtitle')}>
      <Button
        icon="cellphone"
        label={t('handoff.openApp')}
        onPress={() => openURL(appLink).catch(showErrorToast)}
      />
      <Button
        variant="secondary"
        label={t('handoff.stay')}
        onPress={() => setStaysInBrowser(true)}
      />
    </AuthPage>
  );
}
