import type { ResortService } from '@sumbi/core/places/resort';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';

interface ServiceBadgesProps {
  resort: { isBookable: boolean; services?: ResortService[] };
  maxCount?: number;
}

/** Whether the resort takes bookings, then its services. */
export function ServiceBadges({
  resort: { isBookable, services = [] },
  maxCount,
}: ServiceBadgesProps): ReactElement {
  const { t } = useTranslation('places');
  const listedServices = services.slice(0, maxCount);
  const omittedCount = services.length - listedServices.length;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {isBookable ? (
        <Badge icon="calendar-check-outline" tone="resort" label={t('status.bookable')} />
      ) : (
        <Badge icon="book-open-outline" label={t('status.directory')} />
      )}
      {listedServices.map((service) => (
        <Badge key={service} tone="accent" label={t(`services.${service}`)} />
      ))}
      {omittedCount > 0 && <Badge label={`+${omittedCount}`} />}
    </View>
  );
}
