import { accountEndpoints } from '@sumbi/core/accounts/endpoints';
import { profileSchema } from '@sumbi/core/accounts/profile';
import { CERT_LEVELS } from '@sumbi/core/accounts/user';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/fields/FormTextField';
import { PillGroup } from '../../components/PillGroup';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { callApi } from '../../services/api/api';
import { playSuccessHaptic } from '../../services/haptics';
import { saveCurrentUser } from '../../stores/sessionStore';
import { FormErrorNotice } from './FormErrorNotice';
import { useFormSubmit } from './useFormSubmit';

const setupSchema = profileSchema.pick({ handle: true, displayName: true, certLevel: true });

export function ProfileSetupForm(): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const form = useSchemaForm(setupSchema, { displayName: '', handle: '', certLevel: 'none' });
  const { field: certLevel } = useController({ control: form.control, name: 'certLevel' });
  const { submitForm, isPending, error } = useFormSubmit(form, async (body) => {
    await saveCurrentUser(await callApi(accountEndpoints.updateMe, { body }));
    playSuccessHaptic();
  });
  return (
    <>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('setup.displayName')}
        autoComplete="name"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('handle')}
      />
      <FormTextField
        control={form.control}
        name="handle"
        label={t('setup.handle')}
        hint={t('validation.invalid_handle')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
      />
      <PillGroup
        label={t('setup.certLevel')}
        options={CERT_LEVELS.map((value) => ({ value, label: t(`common:certLevels.${value}`) }))}
        value={certLevel.value}
        onChange={certLevel.onChange}
      />
      <FormErrorNotice error={error} />
      <Button label={t('setup.action')} loading={isPending} onPress={submitForm} />
    </>
  );
}
