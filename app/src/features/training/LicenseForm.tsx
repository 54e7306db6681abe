import { licenseInputSchema, type License } from '@sumbi/core/training/license';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { FormTextField } from '../../components/fields/FormTextField';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { routes } from '../../config/routes';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import {
  applyServerFieldErrors,
  reportInvalidInput,
  useSchemaForm,
} from '../../hooks/useSchemaForm';
import { getDeviceDate } from '../../lib/deviceDate';
import { goBack } from '../../lib/navigation';
import { playSuccessHaptic } from '../../services/haptics';
import { PhotoField } from '../media/PhotoField';
import { PhotoFormContent } from '../media/PhotoFormContent';
import { useFormRecovery } from '../media/useFormRecovery';
import { useSaveLicense } from './licenseQueries';

const COMMON_AGENCIES = ['PADI', 'SSI', 'NAUI', 'SDI', 'CMAS'];

/** `license` is a stored license to edit, or the values that a new one starts with. */
export function LicenseForm({ license }: { license: Partial<License> }): ReactElement {
  const { t } = useTranslation(['training', 'common']);
  const [isPhotoPending, setIsPhotoPending] = useState(false);
  const [id] = useState(() => license.id ?? randomUUID());
  const { agency = '', level = '', number = '', issuedOn = '', photoKey = null } = license;
  const form = useSchemaForm(licenseInputSchema, { agency, level, number, issuedOn, photoKey });
  const { control } = form;
  const selectedAgency = useWatch({ control, name: 'agency' });
  const issueDate = useController({ control, name: 'issuedOn' });
  const { field: photo } = useController({ control, name: 'photoKey' });
  const updateStoredInput = useFormRecovery(`license:${license.id ?? 'new'}`, form);
  const releaseGuard = useDiscardGuard(form.formState.isDirty || isPhotoPending);
  const save = useSaveLicense(id);

  const submitForm = form.handleSubmit(
    (input) =>
      save.mutate(input, {
        onError: (error) => applyServerFieldErrors(form, error),
        onSuccess: () => {
          playSuccessHaptic();
          releaseGuard();
          goBack(routes.training);
        },
      }),
    reportInvalidInput,
  );

  const dateError = issueDate.fieldState.error;
  return (
    <PhotoFormContent isPhotoPending={isPhotoPending} isSaving={save.isPending} onSave={submitForm}>
      {license.verified && <Notice tone="warning" message={t('licenses.editClearsCheck')} />}
      <Card>
        <FormTextField
          control={control}
          name="agency"
          label={t('licenses.agency')}
          autoCapitalize="characters"
        />
        <View className="-mt-2 flex-row flex-wrap gap-x-1.5">
          {COMMON_AGENCIES.map((name) => (
            <Pill
              key={name}
              label={name}
              selected={name === selectedAgency}
              onPress={() =>
                form.setValue('agency', name, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </View>
        <FormTextField
          control={control}
          name="level"
          label={t('licenses.level')}
          placeholder={t('licenses.levelExample')}
        />
        <FormTextField
          control={control}
          name="number"
          label={t('licenses.number')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <DateTimeField
          mode="date"
          label={t('licenses.issuedOn')}
          value={issueDate.field.value || null}
          maxDate={getDeviceDate()}
          onChange={issueDate.field.onChange}
          error={
            dateError && !issueDate.field.value
              ? t('common:validation.required')
              : dateError?.message
          }
        />
      </Card>
      <Card>
        <PhotoField
          onPendingChange={setIsPhotoPending}
          label={t('licenses.photo')}
          value={photo.value ? { key: photo.value } : null}
          onChange={(newPhoto) => photo.onChange(newPhoto?.key ?? null)}
          onPickerToggle={updateStoredInput}
        />
        <Notice tone="neutral" icon="lock-outline" message={t('licenses.privacy')} />
      </Card>
    </PhotoFormContent>
  );
}
