import { passwordChangeSchema } from '@sumbi/core/accounts/credentials';
import { accountEndpoints } from '@sumbi/core/accounts/endpoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormErrorNotice } from '../../components/fields/FormErrorNotice';
import { routes } from '../../config/routes';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { goBack } from '../../lib/navigation';
import { callApi } from '../../services/api/api';
import { playSuccessHaptic } from '../../services/haptics';
import { showToast } from '../../services/toast';
import { NewPasswordField, PasswordField } from './CredentialFields';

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
      <NewPasswordField control={form.control} name="newPassword" onSubmitEditing={submitForm} />
      <FormErrorNotice error={error} />
      <Button label={t('password.save')} loading={isPending} onPress={submitForm} />
    </>
  );
}
