import type { Position } from '@sumbi/core/places/distance';
import type { PlaceSummary } from '@sumbi/core/places/place';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import type { Tone } from '../../components/tones';
import { Touchable } from '../../components/Touchable';
import { PLACE_KIND_STYLES } from './placeKinds';
import { usePlaceText } from './usePlaceText';

interface DistanceRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  /** Replaces the chevron. */
  distance?: string | null;
  onPress(): void;
}

/** A list row whose distance is part of the touch target and of the accessible name. */
export function DistanceRow({
  icon,
  tone,
  title,
  subtitle,
  distance,
  onPress,
}: DistanceRowProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} className="min-h-14 flex-row items-center gap-3 px-4 py-2">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2} className="text-left">
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {distance ? (
        <Text variant="label" color="muted">
          {distance}
        </Text>
      ) : (
        <Icon name="chevron-right" color="muted" />
      )}
    </Touchable>
  );
}

interface PlaceRowProps {
  place: PlaceSummary;
  /** The position from which the distance is shown. */
  origin?: Position | null;
  onPress(place: PlaceSummary): void;
}

export function PlaceRow({ place, origin, onPress }: PlaceRowProps): ReactElement {
  const { getName, getSubtitle, formatDistance } = usePlaceText();
  return (
    <DistanceRow
      {...PLACE_KIND_STYLES[place.kind]}
      title={getName(place)}
      subtitle={getSubtitle(place)}
      distance={origin && formatDistance(origin, place)}
      onPress={() => onPress(place)}
    />
  );
}
