import { credentialsSchema } from '@sumbi/core/accounts/credentials';
import { accountEndpoints } from '@sumbi/core/accounts/endpoints';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormErrorNotice } from '../../components/fields/FormErrorNotice';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { callApi } from '../../services/api/api';
import { saveCurrentUser } from '../../stores/sessionStore';
import { accountRoutes } from './accountRoutes';
import { EmailField, PasswordField } from './CredentialFields';
import { getRedirectUri } from './useMailRequest';

export function ChangeEmailForm({ title }: { title: string }): ReactElement {
  const { t } = useTranslation('accounts');
  const form = useSchemaForm(credentialsSchema, { email: '', password: '' });
  const { submitForm, isPending, error } = useFormSubmit(form, async (credentials) => {
    const body = { ...credentials, redirectUri: await getRedirectUri('confirm_email') };
    const user = await callApi(accountEndpoints.changeEmail, { body });
    await saveCurrentUser(user);
    form.reset();
    if (!user.emailConfirmed)
      router.push(accountRoutes.mailCode('confirm_email', credentials.email));
  });
  return (
    <Card title={title}>
      <EmailField
        control={form.control}
        name="email"
        label={t('fields.newEmail')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} name="password" onSubmitEditing={submitForm} />
      <FormErrorNotice error={error} />
      <Button variant="secondary" label={title} loading={isPending} onPress={submitForm} />
    </Card>
  );
}
