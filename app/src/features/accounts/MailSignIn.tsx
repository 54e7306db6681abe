import {
  mailCodeSchema,
  type AddressClaim,
  type MailProof,
} from '@sumbi/core/accounts/credentials';
import { accountEndpoints } from '@sumbi/core/accounts/endpoints';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, type ButtonProps } from '../../components/Button';
import { FormErrorNotice } from '../../components/fields/FormErrorNotice';
import { Notice } from '../../components/Notice';
import { LoadingState } from '../../components/states/LoadingState';
import { Text } from '../../components/Text';
import { routes } from '../../config/routes';
import { useServerFieldErrors } from '../../hooks/useFormSubmit';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { describeError } from '../../lib/errorMessages';
import { callApi } from '../../services/api/api';
import { hasErrorCode } from '../../services/api/apiClient';
import { showToast } from '../../services/toast';
import { saveCurrentUser, useCurrentUser, useSessionStore } from '../../stores/sessionStore';
import { accountRoutes } from './accountRoutes';
import { AddressClaimPage } from './AddressClaimPage';
import { AuthPage } from './AuthPage';
import { MailCodeField } from './CredentialFields';
import type { MailSource } from './MailRouteGate';
import { ResendMailButton } from './ResendMailButton';
import { getGuestPreferences, useCloseAuthFlow, useCompleteSignIn } from './useAuthFlow';
import { useMailVerification, type MailVerification } from './useMailVerification';
import { useSignOutPrompt } from './useSignOutPrompt';

type Verification = MailVerification<MailProof>;

const codeFormSchema = z.object({ code: mailCodeSchema });

function CodePage({
  email,
  verification,
}: {
  email: string;
  verification: Verification;
}): ReactElement {
  const { t } = useTranslation('accounts');
  const purpose = useCurrentUser() ? 'confirm_email' : 'sign_in';
  const form = useSchemaForm(codeFormSchema, { code: '' });
  const formError = useServerFieldErrors(form, verification.error);
  const submitCode = form.handleSubmit(({ code }) => verification.submitRequest({ email, code }));
  return (
    <AuthPage title={t('mail.title')}>
      <Text>{t('mail.sent', { email })}</Text>
      <MailCodeField control={form.control} name="code" onSubmitEditing={submitCode} />
      <FormErrorNotice error={formError} />
      <Button label={t('mail.continue')} loading={verification.isPending} onPress={submitCode} />
      <ResendMailButton purpose={purpose} email={email} />
    </AuthPage>
  );
}

function LinkPage({
  token,
  verification,
}: {
  token: string;
  verification: Verification;
}): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const user = useCurrentUser();
  const promptSignOut = useSignOutPrompt();
  const { submitRequest, error } = verification;
  useEffect(() => submitRequest({ token }), [submitRequest, token]);

  async function switchAccount(): Promise<void> {
    await promptSignOut();
    if (!useSessionStore.getState().user) submitRequest({ token });
  }

  function getRecoveryAction(): ButtonProps {
    if (hasErrorCode(error, 'address_mismatch')) {
      return { label: t('link.switchAccount'), onPress: switchAccount };
    }
    if (hasErrorCode(error, 'mail_link_rejected')) {
      const href = user ? accountRoutes.email : routes.signIn;
      return { label: t('link.requestAnother'), onPress: () => router.replace(href) };
    }
    return { label: t('common:actions.retry'), onPress: () => submitRequest({ token }) };
  }

  return (
    <AuthPage title={t(error ? 'link.failed' : 'link.title')}>
      {error ? (
        <>
          <Notice tone="warning" icon="link-variant-off" message={describeError(error)} />
          <Button {...getRecoveryAction()} />
        </>
      ) : (
        <LoadingState />
      )}
    </AuthPage>
  );
}

/** Uses a mail to sign a guest in, or to confirm the address of the signed-in member. */
export function MailSignIn({ source }: { source: MailSource }): ReactElement {
  const { t } = useTranslation('accounts');
  const completeSignIn = useCompleteSignIn();
  const closeAuthFlow = useCloseAuthFlow();

  async function confirmAddress(proof: MailProof): Promise<void> {
    await saveCurrentUser(await callApi(accountEndpoints.confirmEmail, { body: proof }));
    showToast(t('email.confirmedToast'));
    closeAuthFlow();
  }

  async function signIn(request: MailProof & AddressClaim): Promise<void> {
    const body = { ...request, ...getGuestPreferences() };
    await completeSignIn(await callApi(accountEndpoints.verifyMagicLink, { body }));
  }

  const verification = useMailVerification((request) =>
    useSessionStore.getState().user ? confirmAddress(request) : signIn(request),
  );
  if (verification.needsAddressClaim) return <AddressClaimPage {...verification} />;
  if (source.token === undefined)
    return <CodePage email={source.email} verification={verification} />;
  return <LinkPage token={source.token} verification={verification} />;
}
