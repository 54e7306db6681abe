import { passwordChangeSchema } from '@sumbi/core/accounts/credentials';
import { accountEndpoints } from '@sumbi/core/accounts/endpoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { routes } from '../../config/routes';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { goBack } from '../../lib/navigation';
import { callApi } from '../../services/api/api';
import { playSuccessHaptic } from '../../services/haptics';
import { showToast } from '../../services/toast';
import { PasswordField } from './CredentialFields';
import { FormErrorNotice } from './FormErrorNotice';
import { useFormSubmit } from './useFormSubmit';

export function ChangePasswordForm(): ReactElement {
  const { t } = useTranslation('accounts');
  const form = useSchemaForm(passwordChangeSchema, { password: '', newPassword: '' });
  const { submitForm, isPending, error } = useFormSubmit(form, async (body) => {
    await callApi(accountEndpoints.changePassword, { body });
    playSuccessHaptic();
    showToast(t('password.saved'));
    goBack(routes.settings);
  });
  return (
    <>
      <PasswordField
        control={form.control}
        name="password"
        label={t('fields.currentPassword')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={t('fields.newPassword')}
        onSubmitEditing={submitForm}
      />
      <FormErrorNotice error={error} />
      <Button label={t('password.save')} loading={isPending} onPress={submitForm} />
    </>
  );
}
