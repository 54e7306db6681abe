import type { DayOccupancy } from '@sumbi/core/bookings/availability';
import { resortEndpoints } from '@sumbi/core/resorts/endpoints';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../components/ConfirmHost';
import { Text } from '../../components/Text';
import { callApi } from '../../services/api/api';
import { playSelectionHaptic } from '../../services/haptics';
import { refreshBookings } from '../bookings/bookingQueries';
import { CalendarCard } from '../bookings/CalendarCard';
import { OccupancyCalendar } from '../desk/OccupancyCalendar';

export function ClosedDaysCard({ resortId }: { resortId: string }): ReactElement {
  const { t } = useTranslation('resorts');
  const toggle = useMutation({
    mutationFn: ({ date, isClosed }: DayOccupancy) =>
      callApi(isClosed ? resortEndpoints.removeClosedDay : resortEndpoints.addClosedDay, {
        params: { id: resortId, date },
      }),
    onSettled: refreshBookings,
  });

  async function toggleDay(day: DayOccupancy): Promise<void> {
    playSelectionHaptic();
    const closesBookedDay = !day.isClosed && day.bookedDivers > 0;
    const confirmation = {
      title: t('closedDays.confirmTitle'),
      message: t('closedDays.confirmMessage'),
      confirmLabel: t('closedDays.confirm'),
    };
    if (!closesBookedDay || (await confirmAction(confirmation))) toggle.mutate(day);
  }

  return (
    <CalendarCard title={t('closedDays.title')}>
      <Text variant="caption">{t('closedDays.hint')}</Text>
      <OccupancyCalendar resortId={resortId} onDayPress={toggleDay} />
    </CalendarCard>
  );
}
