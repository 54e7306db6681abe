import type { BookingDetail, Sharing } from '@sumbi/core/bookings/booking';
import { bookingEndpoints } from '@sumbi/core/bookings/endpoints';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FormSheet, useSheetDiscardGuard } from '../../../components/FormSheet';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { callApi } from '../../../services/api/api';
import { refreshBookings } from '../bookingQueries';
import { BLANK_CONTACT, sharingFormSchema } from './formSchemas';
import { SharingFields } from './SharingFields';

interface SharingSheetProps {
  booking: BookingDetail;
  onClose(): void;
}

function SharingForm({ booking, onClose }: SharingSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(sharingFormSchema, {
    emergencyContact: booking.emergencyContact ?? BLANK_CONTACT,
    licenseIds: booking.licenses.map((license) => license.id),
    sharesExperience: booking.sharesExperience,
  });
  useSheetDiscardGuard(form.formState.isDirty);
  const update = useMutation({
    mutationFn: (body: Sharing) =>
      callApi(bookingEndpoints.updateBookingSharing, { params: { id: booking.id }, body }),
    onSuccess: () => refreshBookings().then(onClose),
  });
  return (
    <FormProvider {...form}>
      <SharingFields />
      <Button
        label={t('actions.save')}
        loading={update.isPending}
        onPress={form.handleSubmit((sharing) => update.mutate(sharing))}
      />
    </FormProvider>
  );
}

export function SharingSheet(props: SharingSheetProps): ReactElement {
  const { t } = useTranslation('bookings');
  return (
    <FormSheet title={t('sharing.formTitle')} onClose={props.onClose}>
      <SharingForm {...props} />
    </FormSheet>
  );
}
