import type { MapMarker } from '@sumbi/core/places/clustering';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { layout } from '../../../config/tokens';
import { PLACE_KIND_STYLES } from '../../places/placeKinds';
import { PinShape } from './PinShape';

export const PIN_FRAME_SIZE = layout.touchTarget;
const MAX_DISPLAYED_COUNT = 999;

// Android draws a marker's view into a bitmap, so nothing may overflow this frame.
const FRAME_STYLE = {
  width: PIN_FRAME_SIZE,
  height: PIN_FRAME_SIZE,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

interface MapPinProps {
  marker: MapMarker;
  isSelected: boolean;
}

function PinCount({ count }: { count: number }): ReactElement {
  const isCapped = count > MAX_DISPLAYED_COUNT;
  return (
    <Text variant={isCapped ? 'micro' : 'label'} color="onAccent" allowFontScaling={false}>
      {isCapped ? `${MAX_DISPLAYED_COUNT}+` : count}
    </Text>
  );
}

function ClusterPin({ marker: { counts } }: Pick<MapPinProps, 'marker'>): ReactElement {
  const hasOnlyResorts = counts.resorts === counts.items;
  const kindWithoutDives = hasOnlyResorts ? 'resort' : 'site';
  return (
    <>
      <PinShape
        kind={counts.dives > 0 ? 'dives' : kindWithoutDives}
        size={counts.items < 100 ? 34 : 40}
      >
        <PinCount count={counts.items} />
      </PinShape>
      {counts.resorts > 0 && !hasOnlyResorts && (
        <View style={{ position: 'absolute', right: 3, top: 4 }}>
          <PinShape kind="resort" size={14} />
        </View>
      )}
    </>
  );
}

function Pin({ marker, isSelected }: MapPinProps): ReactElement {
  const { firstItem, counts } = marker;
  return (
    <View collapsable={false} style={FRAME_STYLE}>
      {counts.items > 1 ? (
        <ClusterPin marker={marker} />
      ) : (
        <PinShape kind={firstItem.kind} size={isSelected ? 42 : 30}>
          <Icon
            name={
              firstItem.kind === 'dives' ? 'diving-scuba' : PLACE_KIND_STYLES[firstItem.kind].icon
            }
            size={isSelected ? 22 : 16}
            color="onAccent"
          />
        </PinShape>
      )}
    </View>
  );
}

/** Markers are rebuilt after every pan, but equal ids look alike. */
export const MapPin = memo(
  Pin,
  (previous, next) =>
    previous.marker.id === next.marker.id && previous.isSelected === next.isSelected,
);

export function UserPositionPin(): ReactElement {
  return (
    <View collapsable={false} style={FRAME_STYLE}>
      <View className="absolute h-10 w-10 rounded-full bg-highlight opacity-25" />
      <View className="h-[18px] w-[18px] rounded-full border-[3px] border-onMedia bg-highlight" />
    </View>
  );
}
