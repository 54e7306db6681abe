import type { BookingDetail } from '@sumbi/core/bookings/booking';
import { isLiveBooking } from '@sumbi/core/bookings/stateMachine';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { joinFacts } from '../../../lib/joinFacts';
import { SharedLicenseCard } from '../../training/SharedLicenseCard';
import { refreshBookings } from '../bookingQueries';
import { SharingSheet } from '../form/SharingSheet';
import { FactRow } from './FactRow';

/** What the guest shares with the resort. It exists only while the booking is live. */
export function SharedDetails({ booking }: { booking: BookingDetail }): ReactElement | null {
  const { t } = useTranslation('bookings');
  const { formatDate } = useFormatters();
  const isOnline = useIsOnline();
  const [isEditing, setIsEditing] = useState(false);
  if (!isLiveBooking(booking) || !booking.guest) return null;

  const { emergencyContact, experience, licenses } = booking;
  const isGuest = booking.viewerRoles.includes('guest');
  const sharesNothing = !emergencyContact && !experience && licenses.length === 0;
  return (
    <Card title={t(isGuest ? 'sharing.guestTitle' : 'sharing.operatorTitle')}>
      {sharesNothing && <Text color="muted">{t('sharing.nothing')}</Text>}
      {emergencyContact && (
        <FactRow
          icon="phone-alert-outline"
          text={emergencyContact.phone}
          caption={joinFacts([t('sharing.emergencyContact'), emergencyContact.name])}
        />
      )}
      {experience && (
        <FactRow
          icon="notebook-outline"
          text={t('sharing.diveCount', { count: experience.diveCount })}
          caption={
            experience.lastDiveDate
              ? t('sharing.lastDive', { date: formatDate(experience.lastDiveDate) })
              : undefined
          }
        />
      )}
      {licenses.map((license) =>
        isGuest ? (
          <FactRow
            key={license.id}
            icon="card-account-details-outline"
            text={license.level}
            caption={license.agency}
          />
        ) : (
          <SharedLicenseCard
            key={license.id}
            license={license}
            resortId={booking.resortId}
            onVerified={refreshBookings}
          />
        ),
      )}
      {isGuest && (
        <Button
          variant="secondary"
          label={t('sharing.edit')}
          disabled={!isOnline}
          onPress={() => setIsEditing(true)}
        />
      )}
      {isEditing && <SharingSheet booking={booking} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
