import type { Booking } from '@sumbi/core/bookings/booking';
import { listDayBookings, type Board } from '@sumbi/core/bookings/desk';
import { bookingEndpoints } from '@sumbi/core/bookings/endpoints';
import { findCancellingAction } from '@sumbi/core/bookings/stateMachine';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/fields/FormTextField';
import { FormSheet, useSheetDiscardGuard } from '../../components/FormSheet';
import { EmptyState } from '../../components/states/EmptyState';
import { Text } from '../../components/Text';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { callApi } from '../../services/api/api';
import { showToast } from '../../services/toast';
import { refreshBookings } from '../bookings/bookingQueries';
import { joinFacts } from '../bookings/useBookingTexts';
import { GuestChecklist } from './GuestChecklist';

interface WeatherSheetProps {
  board: Board;
  onClose(): void;
}

/** One day's weather rarely ends a longer stay, so only stays that end on `date` start selected. */
function listDefaultIds(bookings: Booking[], date: string): string[] {
  return bookings.filter((booking) => booking.endDate === date).map((booking) => booking.id);
}

function WeatherForm({ board, onClose }: WeatherSheetProps): ReactElement {
  const { t } = useTranslation(['desk', 'bookings']);
  const bookings = listDayBookings(board).filter(findCancellingAction);
  const { control, formState, handleSubmit } = useSchemaForm(
    bookingEndpoints.cancelForWeather.body,
    {
      bookingIds: listDefaultIds(bookings, board.date),
      note: '',
    },
  );
  const { value: selectedIds, onChange: setSelectedIds } = useController({
    control,
    name: 'bookingIds',
  }).field;
  useSheetDiscardGuard(formState.dirtyFields.note === true);
  const cancellation = useMutation({
    mutationFn: (body: { bookingIds: string[]; note: string }) =>
      callApi(bookingEndpoints.cancelForWeather, { params: { id: board.resortId }, body }),
    onSuccess: ({ cancelledIds, skippedIds }) => {
      showToast(
        joinFacts([
          t('weather.cancelled', { count: cancelledIds.length }),
          skippedIds.length > 0 && t('weather.skipped', { skipped: skippedIds.length }),
        ]),
      );
      onClose();
    },
    onSettled: refreshBookings,
  });

  if (bookings.length === 0) {
    return (
      <EmptyState
        icon="weather-windy"
        title={t('weather.emptyTitle')}
        hint={t('weather.checkedInHint')}
      />
    );
  }
  return (
    <>
      <Text>{t('weather.hint')}</Text>
      <GuestChecklist bookings={bookings} selectedIds={selectedIds} onChange={setSelectedIds} />
      <Text variant="caption">{t('weather.checkedInHint')}</Text>
      <FormTextField control={control} name="note" label={t('bookings:noteToGuest')} multiline />
      <Button
        variant="danger"
        label={t('weather.submit', { count: selectedIds.length })}
        disabled={selectedIds.length === 0}
        loading={cancellation.isPending}
        onPress={handleSubmit((values) => cancellation.mutate(values))}
      />
    </>
  );
}

export function WeatherSheet(props: WeatherSheetProps): ReactElement {
  const { t } = useTranslation('desk');
  return (
    <FormSheet title={t('weather.title')} onClose={props.onClose}>
      <WeatherForm {...props} />
    </FormSheet>
  );
}
