import type { Booking } from '@sumbi/core/bookings/booking';
import { listDayBookings, type Board } from '@sumbi/core/bookings/desk';
import { bookingEndpoints } from '@sumbi/core/bookings/endpoints';
import { findWeatherAction } from '@sumbi/core/bookings/stateMachine';
import { resortEndpoints } from '@sumbi/core/resorts/endpoints';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { confirmDiscard } from '../../components/confirmDiscard';
import { FormTextField } from '../../components/fields/FormTextField';
import { Sheet } from '../../components/Sheet';
import { EmptyState } from '../../components/states/EmptyState';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { joinFacts } from '../../lib/joinFacts';
import { callApi } from '../../services/api/api';
import { showToast } from '../../services/toast';
import { refreshBookings } from '../bookings/bookingQueries';
import { GuestChecklist } from './GuestChecklist';

interface WeatherSheetProps {
  board: Board;
  onClose(): void;
}

/** One day's weather rarely ends a longer stay, so only stays that end on `date` start selected. */
function listDefaultIds(bookings: Booking[], date: string): string[] {
  return bookings.filter((booking) => booking.endDate === date).map((booking) => booking.id);
}

export function WeatherSheet({ board, onClose }: WeatherSheetProps): ReactElement {
  const { t } = useTranslation(['desk', 'bookings']);
  const { formatDate } = useFormatters();
  const { resortId: id, date } = board;
  const bookings = listDayBookings(board).filter(findWeatherAction);
  const [closesDay, setClosesDay] = useState(false);
  const { control, getValues, handleSubmit } = useSchemaForm(
    bookingEndpoints.cancelForWeather.body,
    { bookingIds: listDefaultIds(bookings, date), note: '' },
  );
  const { value: selectedIds, onChange: setSelectedIds } = useController({
    control,
    name: 'bookingIds',
  }).field;
  const cancellation = useMutation({
    mutationFn: async (body: { bookingIds: string[]; note: string }) => {
      // Closing first keeps new requests out of the freed capacity, and is safe to repeat.
      if (closesDay) await callApi(resortEndpoints.addClosedDay, { params: { id, date } });
      return callApi(bookingEndpoints.cancelForWeather, { params: { id }, body });
    },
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

  async function requestClose(): Promise<void> {
    if (!getValues('note') || (await confirmDiscard())) onClose();
  }

  if (bookings.length === 0) {
    return (
      <Sheet visible title={t('weather.title')} onClose={onClose}>
        <EmptyState
          icon="weather-windy"
          title={t('weather.emptyTitle')}
          hint={t('weather.earlierCheckInHint')}
        />
      </Sheet>
    );
  }
  const submitButton = (
    <Button
      variant="danger"
      label={t('weather.submit', { count: selectedIds.length })}
      disabled={selectedIds.length === 0}
      loading={cancellation.isPending}
      onPress={handleSubmit((values) => cancellation.mutate(values))}
    />
  );
  return (
    <Sheet visible title={t('weather.title')} onClose={requestClose} footer={submitButton}>
      <View>
        <Text variant="strong">{formatDate(date, 'weekday')}</Text>
        <Text variant="caption">{t('weather.hint')}</Text>
      </View>
      <FormTextField
        control={control}
        name="note"
        label={t('bookings:noteToGuest')}
        placeholder={t('weather.notePlaceholder')}
      />
      {!board.isClosed && date >= board.today && (
        <SwitchRow label={t('weather.closeDay')} value={closesDay} onChange={setClosesDay} />
      )}
      <GuestChecklist
        showsState
        bookings={bookings}
        selectedIds={selectedIds}
        onChange={setSelectedIds}
      />
      <Text variant="caption">{t('weather.earlierCheckInHint')}</Text>
    </Sheet>
  );
}
