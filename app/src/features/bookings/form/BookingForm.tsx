import type { BookingInput } from '@sumbi/core/bookings/booking';
import type { Resort } from '@sumbi/core/places/resort';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { FormTextField } from '../../../components/fields/FormTextField';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { Notice } from '../../../components/Notice';
import { routes } from '../../../config/routes';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import {
  applyServerFieldErrors,
  reportInvalidInput,
  useSchemaForm,
} from '../../../hooks/useSchemaForm';
import { playSuccessHaptic } from '../../../services/haptics';
import { showErrorToast } from '../../../services/toast';
import { refreshBookings } from '../bookingQueries';
import { CourseField } from './CourseField';
import { BLANK_CONTACT, bookingFormSchema } from './formSchemas';
import { getRequestFingerprint, sendBookingRequest } from './sendBookingRequest';
import { SharingFields } from './SharingFields';
import { StayFields } from './StayFields';
import { StaySubmitBar } from './StaySubmitBar';

interface BookingFormProps {
  userId: string;
  resort: Pick<Resort, 'id' | 'courses'>;
  initialCourseId?: string;
}

export function BookingForm({ userId, resort, initialCourseId }: BookingFormProps): ReactElement {
  const { t } = useTranslation('bookings');
  const [id] = useState(() => randomUUID());
  const form = useSchemaForm(bookingFormSchema, {
    resortId: resort.id,
    courseId: resort.courses.find((course) => course.id === initialCourseId)?.id ?? null,
    startDate: '',
    endDate: '',
    divers: 1,
    party: [],
    note: '',
    emergencyContact: BLANK_CONTACT,
    licenseIds: [],
    sharesExperience: false,
  });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);
  const request = useMutation({
    mutationFn: (input: BookingInput) => sendBookingRequest(userId, { ...input, id }),
    onSuccess: (booking, input) => {
      // After a lost response, the server answers with the request that it stored first.
      if (getRequestFingerprint(booking) !== getRequestFingerprint(input))
        showErrorToast(t('form.alreadySent'));

      playSuccessHaptic();
      releaseGuard();
      router.replace(routes.booking(booking.id));
    },
    onError: (error) => applyServerFieldErrors(form, error),
    onSettled: refreshBookings,
  });
  const submitForm = form.handleSubmit((input) => request.mutate(input), reportInvalidInput);
  return (
    <FormProvider {...form}>
      <ScrollContent
        footer={
          <StaySubmitBar
            label={t('form.submit')}
            loading={request.isPending}
            onPress={submitForm}
          />
        }
      >
        <StayFields resortId={resort.id} />
        {resort.courses.length > 0 && <CourseField courses={resort.courses} />}
        <Card title={t('sharing.formTitle')}>
          <SharingFields onAddLicense={() => router.push(routes.newLicense)} />
        </Card>
        <Card>
          <FormTextField
            control={form.control}
            name="note"
            label={t('noteToResort')}
            placeholder={t('form.notePlaceholder')}
            multiline
          />
        </Card>
        <Notice icon="cash" message={t('form.terms')} />
      </ScrollContent>
    </FormProvider>
  );
}
