import type { Resort } from '@sumbi/core/places/resort';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { MemberOnly } from '../../components/MemberOnly';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryContent } from '../../components/states/QueryContent';
import { routes } from '../../config/routes';
import { useAvailability } from '../../features/bookings/bookingQueries';
import { BookingForm } from '../../features/bookings/form/BookingForm';
import { useBookingTexts } from '../../features/bookings/useBookingTexts';
import { useResortDetail } from '../../features/places/placeQueries';
import { goBack } from '../../lib/navigation';

export default function BookResortScreen(): ReactElement {
  const { t } = useTranslation(['bookings', 'places']);
  const { getResortName } = useBookingTexts();
  const { id, courseId } = useLocalSearchParams<{ id: string; courseId?: string }>();
  const resortQuery = useResortDetail(id);
  // The calendar's first month loads in parallel with the resort.
  useAvailability(id, undefined);

  function renderForm(resort: Resort): ReactElement {
    if (!resort.isBookable) {
      return (
        <EmptyState
          icon="calendar-remove-outline"
          title={t('places:resort.notBookableTitle')}
          hint={t('form.notBookableHint')}
          action={{
            label: t('places:viewDetails'),
            onPress: () => router.replace(routes.resort(id)),
          }}
        />
      );
    }
    return (
      <MemberOnly icon="calendar-check-outline" hint={t('signInHint')}>
        {(user) => <BookingForm userId={user.id} resort={resort} initialCourseId={courseId} />}
      </MemberOnly>
    );
  }

  return (
    <Screen
      title={t('form.title')}
      subtitle={resortQuery.data && getResortName(resortQuery.data)}
      onBack={() => goBack(routes.resort(id))}
    >
      <QueryContent query={resortQuery}>{renderForm}</QueryContent>
    </Screen>
  );
}
