import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { MemberOnly } from '../../components/MemberOnly';
import { routes } from '../../config/routes';
import { BookingActionProvider } from '../../features/bookings/actions/BookingActionProvider';
import { BookingView } from '../../features/bookings/detail/BookingView';
import { goBack } from '../../lib/navigation';

export default function BookingScreen(): ReactElement {
  const { t } = useTranslation('bookings');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('detail.title')} onBack={() => goBack(routes.bookings)}>
      <BookingActionProvider>
        <MemberOnly icon="calendar-check-outline" hint={t('signInHint')}>
          {() => <BookingView id={id} />}
        </MemberOnly>
      </BookingActionProvider>
    </Screen>
  );
}
