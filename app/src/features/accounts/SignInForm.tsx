import {
  credentialsSchema,
  emailSchema,
  signUpCredentialsSchema,
  type PasswordCredentials,
} from '@sumbi/core/accounts/credentials';
import { accountEndpoints } from '@sumbi/core/accounts/endpoints';
import type { SignInResult } from '@sumbi/core/accounts/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { FormErrorNotice } from '../../components/fields/FormErrorNotice';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { Text } from '../../components/Text';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { callApi } from '../../services/api/api';
import { EmailField, PasswordField } from './CredentialFields';
import { getGuestPreferences, useCompleteSignIn } from './useAuthFlow';
import { getRedirectUri, useMailRequest } from './useMailRequest';

const SIGN_IN_MODES = ['signIn', 'signUp'] as const;
export type SignInMode = (typeof SIGN_IN_MODES)[number];

interface SignInFormProps {
  mode: SignInMode;
  onModeChange(mode: SignInMode): void;
}

async function sendCredentials(
  mode: SignInMode,
  credentials: PasswordCredentials,
): Promise<SignInResult> {
  if (mode === 'signIn') return callApi(accountEndpoints.signIn, { body: credentials });
  const redirectUri = await getRedirectUri('confirm_email');
  return callApi(accountEndpoints.signUp, {
    body: { ...credentials, ...getGuestPreferences(), redirectUri },
  });
}

export function SignInForm({ mode, onModeChange }: SignInFormProps): ReactElement {
  const { t } = useTranslation('accounts');
  const isSignUp = mode === 'signUp';
  const form = useSchemaForm(isSignUp ? signUpCredentialsSchema : credentialsSchema, {
    email: '',
    password: '',
  });
  const completeSignIn = useCompleteSignIn();
  const { submitForm, isPending, error } = useFormSubmit(form, async (credentials) =>
    completeSignIn(await sendCredentials(mode, credentials)),
  );
  const magicLink = useMailRequest('sign_in');
  const passwordReset = useMailRequest('reset_password');

  async function submitEmail(sendEmail: (email: string) => void): Promise<void> {
    form.clearErrors('password');
    const isValid = await form.trigger('email', { shouldFocus: true });
    if (isValid) sendEmail(emailSchema.parse(form.getValues('email')));
  }

  return (
    <>
      <SegmentedTabs
        options={SIGN_IN_MODES.map((value) => ({ value, label: t(`${value}.action`) }))}
        value={mode}
        onChange={(nextMode) => {
          form.clearErrors();
          onModeChange(nextMode);
        }}
        className="mb-1"
      />
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        isNew={isSignUp}
        onSubmitEditing={submitForm}
      />
      <FormErrorNotice error={error} />
      <Button
        label={t(`${mode}.action`)}
        loading={isPending}
        onPress={submitForm}
        className="mt-1"
      />
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-border" />
        <Text variant="caption">{t('signIn.or')}</Text>
        <View className="h-px flex-1 bg-border" />
      </View>
      <Button
        variant="secondary"
        icon="email-fast-outline"
        label={t('signIn.magicLink')}
        loading={magicLink.isPending}
        onPress={() => submitEmail(magicLink.mutate)}
      />
      {!isSignUp && (
        <Button
          variant="text"
          label={t('signIn.forgotPassword')}
          loading={passwordReset.isPending}
          onPress={() => submitEmail(passwordReset.mutate)}
          className="-my-2"
        />
      )}
    </>
  );
}
