import { CERT_LEVELS, type User } from '@sumbi/core/accounts/user';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/fields/FormTextField';
import { PillGroup } from '../../components/PillGroup';

type IdentityValues = Pick<User, 'displayName' | 'handle' | 'certLevel'>;

/** The display name, handle and certification level of the surrounding FormProvider. */
export function IdentityFields(): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const { control, setFocus } = useFormContext<IdentityValues>();
  const { field: certLevel } = useController({ control, name: 'certLevel' });
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('setup.displayName')}
        autoComplete="name"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('handle')}
      />
      <FormTextField
        control={control}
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
    </>
  );
}
