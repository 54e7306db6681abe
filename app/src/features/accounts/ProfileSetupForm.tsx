import { accountEndpoints } from '@sumbi/core/accounts/endpoints';
import { profileSchema } from '@sumbi/core/accounts/profile';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormErrorNotice } from '../../components/fields/FormErrorNotice';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { callApi } from '../../services/api/api';
import { playSuccessHaptic } from '../../services/haptics';
import { saveCurrentUser } from '../../stores/sessionStore';
import { IdentityFields } from '../members/IdentityFields';

const setupSchema = profileSchema.pick({ handle: true, displayName: true, certLevel: true });

export function ProfileSetupForm(): ReactElement {
  const { t } = useTranslation('accounts');
  const form = useSchemaForm(setupSchema, { displayName: '', handle: '', certLevel: 'none' });
  const { submitForm, isPending, error } = useFormSubmit(form, async (body) => {
    await saveCurrentUser(await callApi(accountEndpoints.updateMe, { body }));
    playSuccessHaptic();
  });
  return (
    <FormProvider {...form}>
      <IdentityFields />
      <FormErrorNotice error={error} />
      <Button label={t('setup.action')} loading={isPending} onPress={submitForm} />
    </FormProvider>
  );
}
