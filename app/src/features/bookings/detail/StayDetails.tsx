import type { Booking } from '@sumbi/core/bookings/booking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { EnrollmentControl } from '../../training/EnrollmentControl';
import { CoursePrice } from '../CoursePrice';
import { useBookingTexts } from '../useBookingTexts';
import { FactRow } from './FactRow';

interface StayDetailsProps {
  booking: Booking;
  enrollmentId: string | null;
}

/** The course, party and note, as far as the booking has them. */
export function StayDetails({ booking, enrollmentId }: StayDetailsProps): ReactElement {
  const { t } = useTranslation('bookings');
  const { formatPartyDetails } = useBookingTexts();
  const { course, party, note } = booking;
  return (
    <>
      {course && (
        <Card title={t('course.title')}>
          <FactRow icon="school-outline" text={course.name} caption={course.agency} />
          <CoursePrice course={course} divers={booking.divers} />
          {enrollmentId && booking.viewerRoles.includes('operator') && (
            <EnrollmentControl enrollmentId={enrollmentId} />
          )}
        </Card>
      )}
      {party.length > 0 && (
        <Card title={t('party.title')}>
          {party.map((member, index) => (
            <FactRow
              key={index}
              icon="account-outline"
              text={member.name}
              caption={formatPartyDetails(member)}
            />
          ))}
        </Card>
      )}
      {note !== '' && (
        <Card title={t('note')}>
          <Text selectable>{note}</Text>
        </Card>
      )}
    </>
  );
}
