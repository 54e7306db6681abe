import { mailProofSchema, newPasswordSchema } from '@sumbi/core/accounts/credentials';
import {
  accountEndpoints,
  type PasswordReset as ResetRequest,
} from '@sumbi/core/accounts/endpoints';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormErrorNotice } from '../../components/fields/FormErrorNotice';
import { Text } from '../../components/Text';
import { routes } from '../../config/routes';
import { useServerFieldErrors } from '../../hooks/useFormSubmit';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { callApi } from '../../services/api/api';
import { hasErrorCode } from '../../services/api/apiClient';
import { showToast } from '../../services/toast';
import { useCurrentUser } from '../../stores/sessionStore';
import { accountRoutes } from './accountRoutes';
import { AddressClaimPage } from './AddressClaimPage';
import { AuthPage } from './AuthPage';
import { MailCodeField, NewPasswordField } from './CredentialFields';
import type { MailSource } from './MailRouteGate';
import { ResendMailButton } from './ResendMailButton';
import { signOut } from './sessionRevocation';
import { getGuestPreferences, useCompleteSignIn } from './useAuthFlow';
import { useMailVerification } from './useMailVerification';

const resetFormSchema = mailProofSchema.safeExtend({ newPassword: newPasswordSchema });

export function PasswordReset({ source }: { source: MailSource }): ReactElement {
  const { t } = useTranslation('accounts');
  const user = useCurrentUser();
  const completeSignIn = useCompleteSignIn();
  const verification = useMailVerification(async (request: ResetRequest) => {
    const body = { ...request, ...getGuestPreferences() };
    const result = await callApi(accountEndpoints.resetPassword, { body });
    if (user && user.id !== result.user.id) await signOut();
    showToast(t('password.saved'));
    await completeSignIn(result);
  });
  const { email } = source;
  const proof = email === undefined ? source : { email, code: '' };
  const form = useSchemaForm(resetFormSchema, { ...proof, newPassword: '' });
  const formError = useServerFieldErrors(form, verification.error);
  const submitForm = form.handleSubmit((values) => verification.submitRequest(values));

  if (verification.needsAddressClaim) return <AddressClaimPage {...verification} />;
  return (
    <AuthPage title={t('reset.title')}>
      {email !== undefined && (
        <>
          <Text>{t('reset.sent', { email })}</Text>
          <MailCodeField
            control={form.control}
            name="code"
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('newPassword')}
          />
        </>
      )}
      <NewPasswordField control={form.control} name="newPassword" onSubmitEditing={submitForm} />
      <FormErrorNotice error={formError} />
      {hasErrorCode(formError, 'mail_link_rejected') ? (
        <Button
          label={t('link.requestAnother')}
          onPress={() => router.replace(user ? accountRoutes.password : routes.signIn)}
        />
      ) : (
        <Button label={t('password.save')} loading={verification.isPending} onPress={submitForm} />
      )}
      {email !== undefined && <ResendMailButton purpose="reset_password" email={email} />}
    </AuthPage>
  );
}
