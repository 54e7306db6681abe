import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../hooks/useFormatters';
import { Icon, type IconName } from './Icon';

export const STAR_VALUES = [1, 2, 3, 4, 5];

function getStarIcon(rating: number, starValue: number): IconName {
  if (rating >= starValue - 0.25) return 'star';
  return rating >= starValue - 0.75 ? 'star-half-full' : 'star-outline';
}

export const Stars = memo(function Stars({
  rating,
  size = 16,
}: {
  rating: number;
  size?: number;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <View
      accessible
      role="img"
      aria-label={t('rating.outOfFive', { rating: formatNumber(rating, 1) })}
      className="flex-row"
    >
      {STAR_VALUES.map((starValue) => (
        <Icon key={starValue} name={getStarIcon(rating, starValue)} size={size} color="resort" />
      ))}
    </View>
  );
});
