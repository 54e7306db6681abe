import {
  getStay,
  stayInputSchema,
  type Booking,
  type ChangeRequest,
} from '@sumbi/core/bookings/booking';
import { bookingEndpoints } from '@sumbi/core/bookings/endpoints';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { FormTextField } from '../../../components/fields/FormTextField';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { Notice } from '../../../components/Notice';
import { routes } from '../../../config/routes';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { applyServerFieldErrors, useSchemaForm } from '../../../hooks/useSchemaForm';
import { goBack } from '../../../lib/navigation';
import { callApi } from '../../../services/api/api';
import { showToast } from '../../../services/toast';
import { refreshBookings } from '../bookingQueries';
import { useBookingTexts } from '../useBookingTexts';
import { StayFields } from './StayFields';
import { StaySubmitBar } from './StaySubmitBar';

export function ChangeRequestForm({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation('bookings');
  const { formatStay } = useBookingTexts();
  const [changeId] = useState(() => randomUUID());
  const form = useSchemaForm(
    stayInputSchema,
    booking.pendingChange ?? { ...getStay(booking), party: booking.party, note: '' },
  );
  const { isDirty } = form.formState;
  const releaseGuard = useDiscardGuard(isDirty);
  const request = useMutation({
    mutationFn: (body: ChangeRequest) =>
      callApi(bookingEndpoints.requestBookingChange, { params: { id: booking.id }, body }),
    onSuccess: () => {
      showToast(t('change.sent'));
      releaseGuard();
      goBack(routes.booking(booking.id));
    },
    onError: (error) => applyServerFieldErrors(form, error),
    onSettled: refreshBookings,
  });
  const submitForm = form.handleSubmit((change) => request.mutate({ ...change, id: changeId }));
  return (
    <FormProvider {...form}>
      <ScrollContent
        footer={
          <StaySubmitBar
            label={t('change.submit')}
            disabled={!isDirty}
            loading={request.isPending}
            onPress={submitForm}
          />
        }
      >
        <Notice message={t('change.hint', { stay: formatStay(booking) })} />
        <StayFields
          resortId={booking.resortId}
          heldStay={booking.state === 'confirmed' ? booking : undefined}
        />
        <Card>
          <FormTextField control={form.control} name="note" label={t('noteToResort')} multiline />
        </Card>
      </ScrollContent>
    </FormProvider>
  );
}
