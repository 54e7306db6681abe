import {
  getObservationDate,
  getObservationName,
  type Observation,
} from '@sumbi/core/marineLife/observation';
import { getPlaceName } from '@sumbi/core/places/placeName';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { MediaImage } from '../../components/media/MediaImage';
import { Text } from '../../components/Text';
import { radii } from '../../config/tokens';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocale } from '../../hooks/useLocale';
import { joinFacts } from '../../lib/joinFacts';
import { usePlace } from '../places/placeStore';

const PHOTO_SIZE = 68;

export function ObservationRow({ observation }: { observation: Observation }): ReactElement {
  const locale = useLocale();
  const { formatDate, formatNumber } = useFormatters();
  const site = usePlace(observation.siteId);
  const facts = [formatDate(getObservationDate(observation)), site && getPlaceName(site, locale)];
  return (
    <View className="flex-row items-center gap-3">
      <MediaImage
        isPrivate
        media={observation.photo}
        width={PHOTO_SIZE}
        style={{ width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radii.control }}
      />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="strong" className="flex-1">
            {getObservationName(observation, locale)}
          </Text>
          {observation.count > 1 && (
            <Badge tone="accent" label={`×${formatNumber(observation.count)}`} />
          )}
        </View>
        {observation.species && (
          <Text variant="caption" className="italic">
            {observation.species.scientificName}
          </Text>
        )}
        <Text variant="caption">{joinFacts(facts)}</Text>
      </View>
    </View>
  );
}
