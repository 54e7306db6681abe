import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { MemberOnly } from '../../components/MemberOnly';
import { QueryContent } from '../../components/states/QueryContent';
import { routes } from '../../config/routes';
import { useBooking } from '../../features/bookings/bookingQueries';
import { ChangeRequestForm } from '../../features/bookings/form/ChangeRequestForm';
import { goBack } from '../../lib/navigation';

function ChangeRequestContent({ id }: { id: string }): ReactElement {
  return (
    <QueryContent query={useBooking(id)}>
      {(booking) => <ChangeRequestForm booking={booking} />}
    </QueryContent>
  );
}

export default function ChangeRequestScreen(): ReactElement {
  const { t } = useTranslation('bookings');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('change.title')} onBack={() => goBack(routes.booking(id))}>
      <MemberOnly>{() => <ChangeRequestContent id={id} />}</MemberOnly>
    </Screen>
  );
}
