import { credentialsSchema } from '@sumbi/core/accounts/credentials';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { confirmAction } from '../../components/ConfirmHost';
import { FormErrorNotice } from '../../components/fields/FormErrorNotice';
import { Text } from '../../components/Text';
import { useServerFieldErrors } from '../../hooks/useFormSubmit';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { AuthPage } from './AuthPage';
import { PasswordField } from './CredentialFields';
import type { AddressClaimState } from './useMailVerification';

const passwordFormSchema = credentialsSchema.pick({ password: true });

/** Asks the reader of a mail whether the unconfirmed account at their address is theirs. */
export function AddressClaimPage({
  submitClaim,
  isPending,
  error,
}: AddressClaimState): ReactElement {
  const { t } = useTranslation('accounts');
  const form = useSchemaForm(passwordFormSchema, { password: '' });
  const submitPassword = form.handleSubmit((claim) => submitClaim(claim));
  const formError = useServerFieldErrors(form, error);

  async function takeAddress(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('claim.takeTitle'),
      message: t('claim.takeMessage'),
      confirmLabel: t('signUp.action'),
    });
    if (isConfirmed) submitClaim({ takeAddress: true });
  }

  return (
    <AuthPage title={t('claim.title')}>
      <Text>{t('claim.explanation')}</Text>
      <PasswordField control={form.control} name="password" onSubmitEditing={submitPassword} />
      <FormErrorNotice error={formError} />
      <Button label={t('claim.confirm')} loading={isPending} onPress={submitPassword} />
      <View className="my-1 h-px bg-border" />
      <Text variant="caption">{t('claim.takeHint')}</Text>
      <Button
        variant="secondary"
        label={t('claim.take')}
        disabled={isPending}
        onPress={takeAddress}
      />
    </AuthPage>
  );
}
