import type { Locale } from '@sumbi/core/contract/fields';
import type { Course } from '@sumbi/core/places/resort';
import { resortEndpoints } from '@sumbi/core/resorts/endpoints';
import type { CourseInput, ResortSettings } from '@sumbi/core/resorts/settings';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { confirmAction } from '../../components/ConfirmHost';
import { FormTextField } from '../../components/fields/FormTextField';
import { FormSheet, useSheetDiscardGuard } from '../../components/FormSheet';
import { PillGroup } from '../../components/PillGroup';
import { useLocale } from '../../hooks/useLocale';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { callApi } from '../../services/api/api';
import { courseFormSchema, toCourseFormValues } from './courseForm';
import { refreshResorts } from './resortQueries';

const CURRENCIES = ['KRW', 'JPY', 'CNY', 'USD', 'EUR', 'TWD', 'PHP', 'IDR', 'THB', 'MYR', 'AUD'];
const DEFAULT_CURRENCIES: Record<Locale, string> = { ko: 'KRW', en: 'USD', ja: 'JPY', zh: 'CNY' };

interface CourseSheetProps {
  resort: ResortSettings;
  /** Null for a new course. */
  course: Course | null;
  onClose(): void;
}

function CourseForm({ resort, course, onClose }: CourseSheetProps): ReactElement {
  const { t } = useTranslation(['resorts', 'common']);
  const locale = useLocale();
  const [params] = useState(() => ({ id: resort.id, courseId: course?.id ?? randomUUID() }));
  const defaultCurrency = resort.courses[0]?.currency ?? DEFAULT_CURRENCIES[locale];
  const { control, formState, handleSubmit } = useSchemaForm(
    courseFormSchema,
    course
      ? toCourseFormValues(course)
      : { name: '', agency: '', priceMinor: '', currency: defaultCurrency },
  );
  const { value: currency, onChange: setCurrency } = useController({
    control,
    name: 'currency',
  }).field;
  useSheetDiscardGuard(formState.isDirty);
  const save = useMutation({
    mutationFn: (body: CourseInput) => callApi(resortEndpoints.putCourse, { params, body }),
    onSuccess: () => refreshResorts().then(onClose),
  });
  const archive = useMutation({
    mutationFn: () => callApi(resortEndpoints.archiveCourse, { params }),
    onSuccess: () => refreshResorts().then(onClose),
  });

  async function confirmArchive(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('courses.removeTitle'),
      message: t('courses.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      destructive: true,
    });
    if (isConfirmed) archive.mutate();
  }

  return (
    <>
      <FormTextField control={control} name="name" label={t('courses.name')} />
      <FormTextField
        control={control}
        name="agency"
        label={t('courses.agency')}
        autoCapitalize="characters"
      />
      <FormTextField
        control={control}
        name="priceMinor"
        label={t('courses.price')}
        hint={course ? t('courses.priceHint') : undefined}
        suffix={currency}
        keyboardType="decimal-pad"
      />
      <PillGroup
        label={t('courses.currency')}
        options={CURRENCIES.map((code) => ({ value: code, label: code }))}
        value={currency}
        onChange={setCurrency}
      />
      <Button
        label={t('common:actions.save')}
        loading={save.isPending}
        onPress={handleSubmit((values) => save.mutate(values))}
      />
      {course && (
        <Button
          variant="danger"
          label={t('courses.remove')}
          loading={archive.isPending}
          onPress={confirmArchive}
        />
      )}
    </>
  );
}

export function CourseSheet(props: CourseSheetProps): ReactElement {
  const { t } = useTranslation('resorts');
  return (
    <FormSheet title={t(props.course ? 'courses.edit' : 'courses.add')} onClose={props.onClose}>
      <CourseForm {...props} />
    </FormSheet>
  );
}
