import { LOCALES } from '@sumbi/core/contract/fields';
import { getPlaceName } from '@sumbi/core/places/placeName';
import { RESORT_LANGUAGE_NAMES, RESORT_SERVICES } from '@sumbi/core/places/resort';
import { resortFieldsSchema, type ResortSettings } from '@sumbi/core/resorts/settings';
import { useState, type ReactElement } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/fields/FormTextField';
import { Pill } from '../../components/Pill';
import type { Option } from '../../components/PillGroup';
import { Text } from '../../components/Text';
import { routes } from '../../config/routes';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import {
  applyServerFieldErrors,
  reportInvalidInput,
  useSchemaForm,
} from '../../hooks/useSchemaForm';
import { goBack } from '../../lib/navigation';
import { toggleItem } from '../../lib/toggleItem';
import { showToast } from '../../services/toast';
import { PhotoFormContent } from '../media/PhotoFormContent';
import { useFormRecovery } from '../media/useFormRecovery';
import { PositionField } from './PositionField';
import { ResortPhotosCard } from './ResortPhotosCard';
import { useUpdateResort } from './resortQueries';

const pageFieldsSchema = resortFieldsSchema.omit({ dailyCapacity: true });
type PageValues = z.input<typeof pageFieldsSchema>;

/** A blank contact field means that the resort has none. */
const pageFormSchema = z
  .transform((values: PageValues): PageValues => ({
    ...values,
    phone: values.phone?.trim() || null,
    contactEmail: values.contactEmail?.trim() || null,
    website: values.website?.trim() || null,
  }))
  .pipe(pageFieldsSchema);

const LANGUAGE_OPTIONS = Object.entries(RESORT_LANGUAGE_NAMES).map(([value, label]) => ({
  value,
  label,
}));
const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;

/** A translation that repeats the name is left blank, so that it follows a later rename. */
function toPageValues(resort: ResortSettings): PageValues {
  const translations = LOCALES.map((locale) => {
    const translation = getPlaceName(resort, locale);
    return [locale, translation === resort.name ? '' : translation];
  });
  return {
    ...resort,
    names: Object.fromEntries(translations),
    photoKeys: resort.photos.map((photo) => photo.key),
  };
}

interface ChoicesCardProps {
  name: 'services' | 'languages';
  options: Option<string>[];
}

function ChoicesCard({ name, options }: ChoicesCardProps): ReactElement {
  const { t } = useTranslation('resorts');
  const { value: selectedValues, onChange } = useController<
    Record<typeof name, string[]>,
    typeof name
  >({ name }).field;
  return (
    <Card title={t(`page.${name}`)}>
      <View className="flex-row flex-wrap gap-x-2">
        {options.map(({ value, label }) => (
          <Pill
            key={value}
            role="checkbox"
            label={label}
            selected={selectedValues.includes(value)}
            onPress={() => onChange(toggleItem(selectedValues, value))}
          />
        ))}
      </View>
    </Card>
  );
}

export function ResortPageForm({ resort }: { resort: ResortSettings }): ReactElement {
  const { t } = useTranslation(['resorts', 'places']);
  const [isPhotoPending, setIsPhotoPending] = useState(false);
  const form = useSchemaForm(pageFormSchema, toPageValues(resort));
  const { control } = form;
  const updateStoredInput = useFormRecovery(`resort:${resort.id}`, form);
  const releaseGuard = useDiscardGuard(form.formState.isDirty || isPhotoPending);
  const update = useUpdateResort(resort.id);
  const submitForm = form.handleSubmit(
    (values) =>
      update.mutate(values, {
        onSuccess: () => {
          showToast(t('page.saved'));
          releaseGuard();
          goBack(routes.manageResort(resort.id));
        },
        onError: (error) => applyServerFieldErrors(form, error),
      }),
    reportInvalidInput,
  );
  return (
    <FormProvider {...form}>
      <PhotoFormContent
        isPhotoPending={isPhotoPending}
        isSaving={update.isPending}
        onSave={submitForm}
      >
        <Card>
          <FormTextField control={control} name="name" label={t('page.name')} />
          <FormTextField
            control={control}
            name="description"
            label={t('page.description')}
            multiline
            numberOfLines={7}
          />
        </Card>
        <ResortPhotosCard onPendingChange={setIsPhotoPending} onPickerToggle={updateStoredInput} />
        <ChoicesCard
          name="services"
          options={RESORT_SERVICES.map((value) => ({
            value,
            label: t(`places:services.${value}`),
          }))}
        />
        <ChoicesCard name="languages" options={LANGUAGE_OPTIONS} />
        <Card title={t('page.contact')}>
          <FormTextField control={control} name="phone" label={t('page.phone')} inputMode="tel" />
          <FormTextField
            control={control}
            name="contactEmail"
            label={t('page.email')}
            inputMode="email"
            {...VERBATIM_INPUT}
          />
          <FormTextField
            control={control}
            name="website"
            label={t('page.website')}
            inputMode="url"
            {...VERBATIM_INPUT}
          />
        </Card>
        <Card>
          <PositionField />
          <FormTextField
            control={control}
            name="timeZone"
            label={t('page.timeZone')}
            hint={t('page.timeZoneHint')}
            {...VERBATIM_INPUT}
          />
        </Card>
        <Card title={t('page.translations')}>
          <Text variant="caption">{t('page.translationsHint')}</Text>
          {LOCALES.map((locale) => (
            <FormTextField
              key={locale}
              control={control}
              name={`names.${locale}`}
              label={RESORT_LANGUAGE_NAMES[locale] ?? locale}
            />
          ))}
        </Card>
      </PhotoFormContent>
    </FormProvider>
  );
}
