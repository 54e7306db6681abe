import type { MediaRef } from '@sumbi/core/media/mediaRef';
import type { Position } from '@sumbi/core/places/distance';
import type { PlaceSummary, RatingSummary } from '@sumbi/core/places/place';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../../components/IconTile';
import { MediaImage } from '../../../components/media/MediaImage';
import { Stars } from '../../../components/Stars';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinFacts } from '../../../lib/joinFacts';
import { PLACE_KIND_STYLES } from '../placeKinds';
import { usePlaceText } from '../usePlaceText';

const TILE_SIZE = 64;
const PHOTO_STYLE = { width: TILE_SIZE, height: TILE_SIZE, borderRadius: 20 };

interface PlaceIdentityProps {
  place: PlaceSummary;
  rating: RatingSummary | undefined;
  photo?: MediaRef;
  /** The position from which the distance is shown. */
  origin?: Position | null;
  accessory?: ReactNode;
  /** Sets the name smaller, for a card in a list. */
  compact?: boolean;
}

function RatingLine({
  rating: { average, count },
}: {
  rating: RatingSummary;
}): ReactElement | null {
  const { t } = useTranslation('places');
  const { formatNumber } = useFormatters();
  if (average === null) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5">
      <Stars rating={average} size={15} />
      <Text variant="label">{formatNumber(average, 1)}</Text>
      <Text variant="caption">{t('reviews.count', { count })}</Text>
    </View>
  );
}

/** A place's tile or photo, name, location and rating. */
export function PlaceIdentity({
  place,
  rating,
  photo,
  origin,
  accessory,
  compact,
}: PlaceIdentityProps): ReactElement {
  const { getName, getLocation, formatDistance } = usePlaceText();
  const name = getName(place);
  const captions = [
    !compact && name !== place.name && place.name,
    getLocation(place),
    origin && formatDistance(origin, place),
  ];
  return (
    <View className="flex-row items-center gap-3">
      {photo ? (
        <MediaImage media={photo} width={TILE_SIZE} style={PHOTO_STYLE} />
      ) : (
        <IconTile {...PLACE_KIND_STYLES[place.kind]} size={TILE_SIZE} />
      )}
      <View className="flex-1 gap-0.5">
        <Text variant={compact ? 'heading' : 'title'}>{name}</Text>
        <Text variant="caption">{joinFacts(captions)}</Text>
        {rating && <RatingLine rating={rating} />}
      </View>
      {accessory}
    </View>
  );
}
