import type { BookedCourse } from '@sumbi/core/bookings/booking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';

export function CoursePrice({
  course,
  divers,
}: {
  course: BookedCourse;
  divers: number;
}): ReactElement {
  const { t } = useTranslation('bookings');
  const { formatMoney } = useFormatters();
  const { priceMinor, currency } = course;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 rounded-control bg-inset p-3">
      <View>
        <Text variant="label">{t('course.total')}</Text>
        <Text variant="caption">{`${formatMoney(priceMinor, currency)} × ${t('diverCount', { count: divers })}`}</Text>
      </View>
      <Text variant="heading" color="accent">
        {formatMoney(priceMinor * divers, currency)}
      </Text>
    </View>
  );
}
